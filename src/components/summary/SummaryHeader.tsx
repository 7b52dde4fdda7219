import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DriveTitle } from './DriveTitle';
import { useApp } from '../../contexts/AppContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import type { DriveSummary } from '../../services/driveLog/driveLogService';
import { spacing } from '../../theme';
import { formatDistances, formatQuantity } from '../../utils/format';
import { formatDateWithWeekday, formatTimeOfDay } from '../../utils/formatDate';
import { Chip, Label, QuantityText, Text } from '../ui';

export function SummaryHeader({ drive, personalBests }: DriveSummary): ReactElement {
  const is24Hour = useApp().operatingSystem.uses24HourClock();
  const speedUnit = useSpeedUnit();
  const { summary, stats } = messages.log;
  const startTime = formatTimeOfDay(drive.startedAt, is24Hour);
  const endTime = formatTimeOfDay(drive.endedAt, is24Hour);
  const [distance, secondaryDistance] = formatDistances(drive.distanceM, speedUnit);

  return (
    <View>
      <Label>{summary.title}</Label>
      <DriveTitle key={drive.id} initialDrive={drive} />
      <View style={styles.date}>
        <Text weight="semibold" color="onSurfaceVariant">
          {formatDateWithWeekday(drive.startedAt)}
        </Text>
        <Text color="onSurfaceVariant">{`${startTime}–${endTime}`}</Text>
      </View>
      <QuantityText
        aria-label={`${stats.distance}: ${formatQuantity(distance)}`}
        quantity={distance}
        variant="hero"
        color="primaryLabel"
        unitColor="primaryLabel"
        maxFontSizeMultiplier={1}
        style={styles.distance}
      />
      <View style={styles.details}>
        <Text variant="subtitle" color="onSurfaceVariant">
          {formatQuantity(secondaryDistance)}
        </Text>
        <View style={styles.chips}>
          {personalBests.isLongest && <Chip icon="trophy-outline" label={summary.longestDrive} />}
          {personalBests.isQuickestToHundred && (
            <Chip icon="flash-outline" label={summary.quickestZeroToHundred} />
          )}
          {speedUnit === 'mph' && personalBests.isQuickestToSixtyMph && (
            <Chip icon="flash-outline" label={summary.quickestZeroToSixty} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  distance: { marginTop: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
