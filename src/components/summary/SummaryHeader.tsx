import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import type { DriveSummary } from '../../services/driveLog/driveLogService';
import { spacing } from '../../theme';
import { formatKilometers, formatMiles, formatQuantity } from '../../utils/format';
import { formatDateWithWeekday, formatTimeOfDay } from '../../utils/formatDate';
import { Chip, QuantityText, Text } from '../ui';

export function SummaryHeader({ drive, personalBests }: DriveSummary): ReactElement {
  const is24Hour = useApp().operatingSystem.uses24HourClock();
  const { summary, stats } = messages.log;
  const startTime = formatTimeOfDay(drive.startedAt, is24Hour);
  const endTime = formatTimeOfDay(drive.endedAt, is24Hour);
  const kilometers = formatKilometers(drive.distanceM);

  return (
    <View>
      <Text variant="headline" role="heading">
        {summary.title}
      </Text>
      <View style={styles.date}>
        <Text weight="semibold" color="onSurfaceVariant">
          {formatDateWithWeekday(drive.startedAt)}
        </Text>
        <Text color="onSurfaceVariant">{`${startTime}–${endTime}`}</Text>
      </View>
      <QuantityText
        aria-label={`${stats.distance}: ${formatQuantity(kilometers)}`}
        quantity={kilometers}
        variant="hero"
        color="primaryLabel"
        unitColor="primaryLabel"
        maxFontSizeMultiplier={1}
        style={styles.kilometers}
      />
      <View style={styles.details}>
        <Text variant="subtitle" color="onSurfaceVariant">
          {formatQuantity(formatMiles(drive.distanceM))}
        </Text>
        <View style={styles.chips}>
          {personalBests.isLongest && <Chip icon="trophy-outline" label={summary.longestDrive} />}
          {personalBests.isQuickest && (
            <Chip icon="flash-outline" label={summary.quickestZeroToHundred} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  kilometers: { marginTop: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
