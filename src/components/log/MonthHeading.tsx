import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../contexts/AppContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { formatQuantity, formatTravelTime } from '../../utils/format';
import { formatMonth } from '../../utils/formatDate';
import { formatMonthDistance } from '../../utils/formatDrive';
import { Label, Text } from '../ui';

export function MonthHeading({ monthStartMs }: { monthStartMs: number }): ReactElement {
  const totals = useAppStore('driveLog', (state) => state.monthTotals.get(monthStartMs));
  const speedUnit = useSpeedUnit();

  return (
    <View style={styles.heading}>
      <Label role="heading">{formatMonth(monthStartMs)}</Label>
      {totals && totals.driveCount > 0 && (
        <Text variant="small" color="onSurfaceVariant">
          {[
            messages.log.countDrives(totals.driveCount),
            formatQuantity(formatMonthDistance(totals.distanceM, speedUnit)),
            formatQuantity(formatTravelTime(totals.durationS)),
          ].join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
