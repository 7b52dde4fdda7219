import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthBars } from './MonthBars';
import { useAppStore } from '../../contexts/AppContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';
import type { Quantity } from '../../types/quantity';
import { formatDistances, formatNumber, formatQuantity, formatRunTime } from '../../utils/format';
import { Card, Stat, Text } from '../ui';

const MISSING_QUANTITY: Quantity = { value: messages.common.missingValue };

/** Has the same height while `totals` is null, so loading causes no layout shift. */
export function TotalsCard({ todayMs }: { todayMs: number }): ReactElement {
  const totals = useAppStore('driveLog', (state) => state.totals);
  const speedUnit = useSpeedUnit();
  const { stats } = messages.log;
  const [distance, secondaryDistance] = totals
    ? formatDistances(totals.distanceM, speedUnit)
    : [MISSING_QUANTITY, MISSING_QUANTITY];

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.stats}>
        <View style={styles.distance}>
          <Stat label={stats.totalDistance} quantity={distance} />
          <Text variant="caption" color="onSurfaceVariant">
            {formatQuantity(secondaryDistance)}
          </Text>
        </View>
        <View style={[styles.stats, styles.secondaryStats]}>
          <Stat
            label={stats.driveCount}
            quantity={totals ? { value: formatNumber(totals.driveCount) } : MISSING_QUANTITY}
          />
          <Stat
            label={stats.bestZeroToHundred}
            quantity={formatRunTime(totals?.bestZeroToHundredS ?? null)}
          />
          {speedUnit === 'mph' && (
            <Stat
              label={stats.bestZeroToSixty}
              quantity={formatRunTime(totals?.bestZeroToSixtyMphS ?? null)}
            />
          )}
        </View>
      </View>
      <MonthBars todayMs={todayMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.xs,
  },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  distance: { flexGrow: 1 },
  secondaryStats: { flexGrow: 1, maxWidth: '100%' },
});
