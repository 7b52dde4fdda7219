import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';
import {
  formatKilometers,
  formatMiles,
  formatQuantity,
  formatZeroToHundred,
  type Quantity,
} from '../../utils/format';
import { Card, Stat, Text } from '../ui';

const MISSING_QUANTITY: Quantity = { value: messages.common.missingValue };

/** Has its final height before the totals arrive, so the rows under it do not move. */
export function TotalsCard(): ReactElement {
  const totals = useAppStore('driveLog', (state) => state.totals);
  const { stats } = messages.log;

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.column}>
        <Stat
          label={stats.totalDistance}
          quantity={totals ? formatKilometers(totals.distanceM) : MISSING_QUANTITY}
          variant="headline"
        />
        <Text variant="caption" color="onSurfaceVariant">
          {formatQuantity(totals ? formatMiles(totals.distanceM) : MISSING_QUANTITY)}
        </Text>
      </View>
      <View style={[styles.column, styles.pair]}>
        <Stat
          label={stats.driveCount}
          quantity={totals ? { value: String(totals.driveCount) } : MISSING_QUANTITY}
          variant="headline"
          style={styles.column}
        />
        <Stat
          label={stats.bestZeroToHundred}
          quantity={formatZeroToHundred(totals?.bestZeroToHundredS ?? null)}
          variant="headline"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
  },
  column: { flexGrow: 1 },
  pair: { flexDirection: 'row', gap: spacing.md },
});
