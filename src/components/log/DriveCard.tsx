import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatColumns } from './StatColumns';
import { useApp } from '../../contexts/AppContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { messages } from '../../i18n';
import { spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import {
  formatDuration,
  formatKilometers,
  formatMiles,
  formatQuantity,
  formatSpeed,
  formatZeroToHundred,
} from '../../utils/format';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/formatDate';
import { Card, Label, QuantityText, Text, Touchable } from '../ui';

interface DriveCardProps {
  drive: Drive;
  todayMs: number;
  onPress: () => void;
  /** Offered as a screen-reader action, in place of the swipe. */
  onDelete: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: messages.log.delete }];

export function DriveCard({ drive, todayMs, onPress, onDelete }: DriveCardProps): ReactElement {
  const { operatingSystem } = useApp();
  const speedUnit = useSpeedUnit();
  const labels = messages.log.stats;
  const startTime = formatTimeOfDay(drive.startedAt, operatingSystem.uses24HourClock());
  const title = `${formatRelativeDay(drive.startedAt, todayMs)}, ${startTime}`;
  const kilometers = formatQuantity(formatKilometers(drive.distanceM));
  const miles = formatQuantity(formatMiles(drive.distanceM));
  const stats = [
    { label: labels.topSpeed, quantity: formatSpeed(drive.topSpeedKmh, speedUnit) },
    { label: labels.duration, quantity: formatDuration(drive.durationS) },
    { label: labels.stoppage, quantity: formatDuration(drive.stoppedS) },
    { label: labels.zeroToHundredShort, quantity: formatZeroToHundred(drive.zeroToHundredS) },
  ];
  const statTexts = stats.map(({ label, quantity }) => `${label} ${formatQuantity(quantity)}`);

  return (
    <Touchable
      aria-label={[title, kilometers, miles, ...statTexts].join(', ')}
      accessibilityHint={messages.log.rowHint}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="subtitle">{title}</Text>
          <View style={styles.distances}>
            <Text variant="subtitle" weight="bold" color="primaryLabel">
              {kilometers}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {miles}
            </Text>
          </View>
        </View>
        <StatColumns>
          {stats.map(({ label, quantity }) => (
            <View key={label}>
              <Label>{label}</Label>
              <QuantityText quantity={quantity} variant="body" weight="semibold" />
            </View>
          ))}
        </StatColumns>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  distances: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
