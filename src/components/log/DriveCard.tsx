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
  formatDistances,
  formatQuantity,
  formatSpeed,
  formatRunTime,
} from '../../utils/format';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/formatDate';
import { formatDriveTitle } from '../../utils/formatDrive';
import { Card, Label, QuantityText, Text, Touchable } from '../ui';

interface DriveCardProps {
  drive: Drive;
  todayMs: number;
  onPress: () => void;
  /** The screen-reader action that is equivalent to the swipe. */
  onDelete: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: messages.log.delete }];

export function DriveCard({ drive, todayMs, onPress, onDelete }: DriveCardProps): ReactElement {
  const { operatingSystem } = useApp();
  const speedUnit = useSpeedUnit();
  const labels = messages.log.stats;
  const startTime = formatTimeOfDay(drive.startedAt, operatingSystem.uses24HourClock());
  const title = formatDriveTitle(drive);
  const date = `${formatRelativeDay(drive.startedAt, todayMs)}, ${startTime}`;
  const distances = formatDistances(drive.distanceM, speedUnit).map(formatQuantity);
  const stats = [
    { label: labels.topSpeed, quantity: formatSpeed(drive.topSpeedKmh, speedUnit) },
    { label: labels.duration, quantity: formatDuration(drive.durationS) },
    { label: labels.stoppage, quantity: formatDuration(drive.stoppedS) },
    { label: labels.zeroToHundredShort, quantity: formatRunTime(drive.zeroToHundredS) },
  ];
  if (speedUnit === 'mph') {
    stats.push({ label: labels.zeroToSixtyShort, quantity: formatRunTime(drive.zeroToSixtyMphS) });
  }
  const statTexts = stats.map(({ label, quantity }) => `${label} ${formatQuantity(quantity)}`);

  return (
    <Touchable
      aria-label={[title, date, ...distances, ...statTexts].join(', ')}
      accessibilityHint={messages.log.rowHint}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View>
          <View style={styles.line}>
            <Text variant="subtitle" numberOfLines={2} style={styles.leading}>
              {title}
            </Text>
            <Text variant="subtitle" weight="bold" color="primaryLabel">
              {distances[0]}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="onSurfaceVariant" style={styles.leading}>
              {date}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {distances[1]}
            </Text>
          </View>
        </View>
        <StatColumns key={speedUnit}>
          {stats.map(({ label, quantity }) => (
            <View key={label}>
              <Label>{label}</Label>
              <QuantityText quantity={quantity} variant="subtitle" />
            </View>
          ))}
        </StatColumns>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  leading: { flex: 1 },
});
