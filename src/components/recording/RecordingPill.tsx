import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingDot } from './RecordingDot';
import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { radius, spacing, touchTarget } from '../../theme';
import type { DriveStats } from '../../types/drive';
import { formatDuration, formatKilometers, formatMiles, formatQuantity } from '../../utils/format';
import { Card, Icon, Text, Touchable } from '../ui';

interface RecordingPillProps {
  stats: DriveStats;
  onExpand: () => void;
}

/** The collapsed recording overlay. */
export function RecordingPill({ stats, onExpand }: RecordingPillProps): ReactElement {
  const hasGpsSignal = useAppStore('location', (state) => state.speedKmh !== null);
  const details = [formatMiles(stats.distanceM), formatDuration(stats.durationS)]
    .map(formatQuantity)
    .join(' · ');

  return (
    <Touchable aria-label={messages.recordingControls.expand} onPress={onExpand}>
      <Card variant="floating" style={styles.pill}>
        <RecordingDot hasGpsSignal={hasGpsSignal} />
        <View>
          <Text variant="subtitle" weight="bold">
            {formatQuantity(formatKilometers(stats.distanceM))}
          </Text>
          <Text variant="small" color={hasGpsSignal ? 'onSurfaceVariant' : 'warning'}>
            {hasGpsSignal ? details : messages.recordingControls.waitingForGps}
          </Text>
        </View>
        <Icon name="chevron-up" size={18} color="onSurfaceVariant" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touchTarget.driving,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
