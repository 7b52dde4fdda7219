import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingDot } from './RecordingDot';
import { ZeroToHundredStatus } from './ZeroToHundredStatus';
import { useAppStore } from '../../contexts/AppContext';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { spacing, touchTarget } from '../../theme';
import { formatDuration, formatKilometers, formatMiles, formatSpeed } from '../../utils/format';
import {
  Button,
  Card,
  Divider,
  FadeInView,
  Icon,
  Label,
  QuantityText,
  Stat,
  Touchable,
} from '../ui';

interface RecordingPanelProps {
  liveDrive: LiveDrive;
  onCollapse: () => void;
}

/** The expanded recording overlay. */
export function RecordingPanel({
  liveDrive: { stats, zeroToHundredPhase },
  onCollapse,
}: RecordingPanelProps): ReactElement {
  const speedKmh = useAppStore('location', (state) => state.speedKmh);
  const isSaving = useAppStore('recording', (state) => state.status === 'saving');
  const stopRecording = useStopRecording();
  const hasGpsSignal = speedKmh !== null;
  const text = messages.recordingControls;

  return (
    <FadeInView>
      <Card variant="floating" style={styles.panel}>
        <Touchable aria-label={text.collapse} onPress={onCollapse} style={styles.header}>
          <RecordingDot hasGpsSignal={hasGpsSignal} />
          <Label color={hasGpsSignal ? 'error' : 'warning'} style={styles.fill}>
            {hasGpsSignal ? text.recording : text.waitingForGps}
          </Label>
          <Icon name="chevron-down" color="onSurfaceVariant" />
        </Touchable>
        <View style={styles.headline}>
          <QuantityText quantity={formatSpeed(speedKmh)} variant="speed" />
          <View style={styles.distances}>
            <QuantityText quantity={formatKilometers(stats.distanceM)} variant="headline" />
            <QuantityText
              quantity={formatMiles(stats.distanceM)}
              variant="subtitle"
              color="onSurfaceVariant"
            />
          </View>
        </View>
        <Divider />
        <View style={styles.row}>
          <Stat
            label={text.elapsed}
            quantity={formatDuration(stats.durationS)}
            style={styles.fill}
          />
          <Stat label={text.moving} quantity={formatDuration(stats.movingS)} style={styles.fill} />
          <Stat
            label={text.stopped}
            quantity={formatDuration(stats.stoppedS)}
            style={styles.fill}
          />
        </View>
        <View style={styles.row}>
          <ZeroToHundredStatus phase={zeroToHundredPhase} bestTimeS={stats.zeroToHundredS} />
          <Button
            label={text.stop}
            icon="stop"
            variant="destructive"
            size="large"
            isLoading={isSaving}
            onPress={stopRecording}
            style={styles.stopButton}
          />
        </View>
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: touchTarget.minimum,
    zIndex: 1,
  },
  // The numerals' line box has empty space at its top, which the header overlaps.
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.lg,
  },
  distances: { alignItems: 'flex-end', flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  fill: { flex: 1 },
  stopButton: { paddingHorizontal: 20 },
});
