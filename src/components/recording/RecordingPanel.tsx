import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingStatus } from './RecordingStatus';
import { ZeroToHundredStatus } from './ZeroToHundredStatus';
import { useAppStore } from '../../contexts/AppContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useLiveSpeed } from '../../hooks/useLiveSpeed';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { spacing, touchTarget } from '../../theme';
import { formatDuration, formatKilometers, formatMiles } from '../../utils/format';
import { Button, Card, Divider, FadeInView, Icon, QuantityText, Stat, Touchable } from '../ui';

interface RecordingPanelProps {
  liveDrive: LiveDrive;
  onCollapse: () => void;
}

/** The expanded recording overlay. */
export function RecordingPanel({
  liveDrive: { stats, zeroToHundredPhase },
  onCollapse,
}: RecordingPanelProps): ReactElement {
  const speed = useLiveSpeed();
  const isCompact = useIsCompactLayout();
  const isSaving = useAppStore('recording', (state) => state.status === 'saving');
  const stopRecording = useStopRecording();
  const text = messages.recordingControls;
  const durations = [
    [text.elapsed, stats.durationS],
    [text.moving, stats.movingS],
    [text.stopped, stats.stoppedS],
  ] as const;
  const rowStyle = [styles.row, { marginTop: isCompact ? spacing.sm : spacing.md }];

  return (
    <FadeInView>
      <Card variant="floating" style={styles.panel}>
        <Touchable aria-label={text.collapse} onPress={onCollapse} style={styles.header}>
          <RecordingStatus />
          <Icon name="chevron-down" color="onSurfaceVariant" />
        </Touchable>
        <View style={[styles.headline, isCompact && styles.compactHeadline]}>
          <QuantityText quantity={speed} variant={isCompact ? 'display' : 'speed'} />
          <View style={styles.distances}>
            <QuantityText
              quantity={formatKilometers(stats.distanceM)}
              variant={isCompact ? 'title' : 'headline'}
              adjustsFontSizeToFit
            />
            <QuantityText
              quantity={formatMiles(stats.distanceM)}
              variant={isCompact ? 'small' : 'subtitle'}
              color="onSurfaceVariant"
            />
          </View>
        </View>
        <Divider />
        <View style={rowStyle}>
          {durations.map(([label, durationS]) => (
            <Stat
              key={label}
              label={label}
              quantity={formatDuration(durationS)}
              variant={isCompact ? 'body' : 'title'}
              weight="bold"
              style={styles.fill}
            />
          ))}
        </View>
        <View style={rowStyle}>
          <ZeroToHundredStatus phase={zeroToHundredPhase} bestTimeS={stats.zeroToHundredS} />
          <Button
            label={text.stop}
            icon={isCompact ? undefined : 'stop'}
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
  compactHeadline: { marginTop: -spacing.md, marginBottom: spacing.xs },
  distances: { alignItems: 'flex-end', flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  stopButton: { paddingHorizontal: 20 },
});
