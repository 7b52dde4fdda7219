import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockWarning } from './LockWarning';
import { RecordButton } from './RecordButton';
import { RecordingPanel } from './RecordingPanel';
import { RecordingPill } from './RecordingPill';
import { useAppStore } from '../../contexts/AppContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { spacing } from '../../theme';
import { SpeedBadge } from '../map/SpeedBadge';
import { Notice } from '../ui';

interface DrivingControlsProps {
  /** Whether a recording's overlay begins as the panel or as the pill. */
  isInitiallyExpanded: boolean;
}

/** Live speed with Record or the recording overlay, on Map and on Navigation. */
export function DrivingControls({ isInitiallyExpanded }: DrivingControlsProps): ReactElement {
  const { status, liveDrive } = useAppStore('recording', (state) => state);
  const retrySave = useStopRecording();
  const isGuarded = useDoubleTapGuard(liveDrive === null ? 'record' : 'stop');

  if (status === 'saveFailed') {
    return (
      <>
        <SpeedRow />
        <Notice
          icon="alert-circle-outline"
          tone="error"
          {...messages.recordingControls.saveFailed}
          action={{ label: messages.common.retry, onPress: retrySave }}
        />
      </>
    );
  }
  return (
    <View style={[styles.controls, isGuarded && styles.guarded]}>
      {liveDrive === null ? (
        <SpeedRow>
          <RecordButton />
        </SpeedRow>
      ) : (
        <RecordingOverlay liveDrive={liveDrive} isInitiallyExpanded={isInitiallyExpanded} />
      )}
    </View>
  );
}

function RecordingOverlay({
  liveDrive,
  isInitiallyExpanded,
}: DrivingControlsProps & { liveDrive: LiveDrive }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <>
      <LockWarning />
      {isExpanded ? (
        <RecordingPanel liveDrive={liveDrive} onCollapse={() => setIsExpanded(false)} />
      ) : (
        <SpeedRow>
          <RecordingPill stats={liveDrive.stats} onExpand={() => setIsExpanded(true)} />
        </SpeedRow>
      )}
    </>
  );
}

function SpeedRow({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.speedRow}>
      <SpeedBadge />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, pointerEvents: 'box-none' },
  guarded: { pointerEvents: 'box-only' },
  speedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
