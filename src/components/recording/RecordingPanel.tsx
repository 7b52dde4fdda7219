import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordingStatus } from './RecordingStatus';
import { ZeroToHundredStatus } from './ZeroToHundredStatus';
import { useAppStore } from '../../contexts/AppContext';
import {
  useIsCompactLayout,
  useIsLandscape,
  useIsShortLayout,
} from '../../contexts/CompactLayoutContext';
import { useSpeedReading } from '../../hooks/useSpeedReading';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { spacing, touchTarget } from '../../theme';
import { formatDistances, formatDuration, formatQuantity } from '../../utils/format';
import { SpeedLimitSign } from '../map/SpeedLimitSign';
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
  const isLandscape = useIsLandscape();
  const isShort = useIsShortLayout();
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  // During a trip, the panel shares the screen with the turn banner and the trip bar.
  const isCompact = useIsCompactLayout() || hasTrip;
  const isSaving = useAppStore('recording', (state) => state.status === 'saving');
  const stopRecording = useStopRecording();
  const text = messages.recordingControls;
  const [distance, secondaryDistance] = formatDistances(stats.distanceM, useSpeedUnit());
  const durations = [
    [text.elapsed, stats.durationS],
    [text.moving, stats.movingS],
    [text.stopped, stats.stoppedS],
  ] as const;
  const rowStyle = [styles.row, isCompact && styles.compactRow, isShort && styles.shortRow];

  return (
    <FadeInView>
      <Card variant="floating" style={[styles.panel, isShort && styles.shortPanel]}>
        <Touchable
          aria-label={text.collapse}
          onPress={onCollapse}
          style={[styles.header, isShort && styles.shortHeader]}
        >
          <RecordingStatus />
          <Icon name="chevron-down" color="onSurfaceVariant" />
        </Touchable>
        <View style={[styles.headline, isCompact && styles.compactHeadline]}>
          {!isLandscape && <LiveSpeed isCompact={isCompact} />}
          <View style={isLandscape ? styles.distanceRow : styles.distances}>
            <QuantityText
              quantity={distance}
              variant={isCompact ? 'title' : 'headline'}
              adjustsFontSizeToFit
            />
            <QuantityText
              quantity={secondaryDistance}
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
          <ZeroToHundredStatus phase={zeroToHundredPhase} stats={stats} />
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

/** In landscape the speed badge stays on screen instead. */
function LiveSpeed({ isCompact }: { isCompact: boolean }): ReactElement {
  const { speed, limit, isOverLimit } = useSpeedReading();

  return (
    <>
      <QuantityText
        // Three digits, the unit and the sign would leave no width for the distance.
        quantity={limit ? { value: speed.value } : speed}
        aria-label={formatQuantity(speed)}
        variant={isCompact ? 'display' : 'speed'}
        color={isOverLimit ? 'error' : 'onSurface'}
        style={styles.speed}
      />
      {limit && <SpeedLimitSign limit={limit} isExceeded={isOverLimit} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0 },
  shortPanel: { paddingHorizontal: spacing.md, paddingBottom: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: touchTarget.minimum,
    zIndex: 1,
  },
  shortHeader: { marginTop: -6 },
  // The numerals' line box has empty space at its top, which the header overlaps.
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.lg,
  },
  compactHeadline: { marginTop: -spacing.md, marginBottom: spacing.xs },
  speed: { flexShrink: 0 },
  distances: { flex: 1, alignItems: 'flex-end' },
  distanceRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  compactRow: { marginTop: spacing.sm },
  shortRow: { marginTop: 2 },
  fill: { flex: 1 },
  stopButton: { paddingHorizontal: 20 },
});
