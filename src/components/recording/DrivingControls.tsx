import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockWarning } from './LockWarning';
import { RecordButton } from './RecordButton';
import { RecordingPanel } from './RecordingPanel';
import { RecordingPill } from './RecordingPill';
import { useAppStore } from '../../contexts/AppContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useLockWarning } from '../../contexts/LockWarningContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import type { LiveDrive } from '../../stores/recordingState';
import { spacing } from '../../theme';
import { SpeedBadge } from '../map/SpeedBadge';
import { Notice } from '../ui';

interface DrivingControlsProps {
  /** Whether a recording's overlay is the panel or the pill until the driver chooses. */
  isExpandedByDefault: boolean;
}

/** Live speed with Record or the recording overlay, on Map and on Navigation. */
export function DrivingControls({ isExpandedByDefault }: DrivingControlsProps): ReactElement {
  const { status, liveDrive } = useAppStore('recording', (state) => state);
  const retrySave = useStopRecording();
  const areTouchesBlocked = useDoubleTapGuard(liveDrive === null ? 'record' : 'stop');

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
    <View style={[styles.controls, areTouchesBlocked && styles.touchesBlocked]}>
      {liveDrive === null ? (
        <SpeedRow>
          <RecordButton />
        </SpeedRow>
      ) : (
        <RecordingOverlay liveDrive={liveDrive} isExpandedByDefault={isExpandedByDefault} />
      )}
    </View>
  );
}

function RecordingOverlay({
  liveDrive,
  isExpandedByDefault,
}: DrivingControlsProps & { liveDrive: LiveDrive }): ReactElement {
  const lockWarning = useLockWarning();
  // A short screen has room for the panel or the warning, not both.
  const isSpaceLimited = useIsCompactLayout() && lockWarning.isVisible;
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const isExpanded = isExpandedByUser ?? (isExpandedByDefault && !isSpaceLimited);

  return (
    <>
      {lockWarning.isVisible && !(isExpanded && isSpaceLimited) && (
        <LockWarning onDismiss={lockWarning.dismissWarning} />
      )}
      {isExpanded ? (
        <RecordingPanel liveDrive={liveDrive} onCollapse={() => setIsExpandedByUser(false)} />
      ) : (
        <SpeedRow>
          <RecordingPill stats={liveDrive.stats} onExpand={() => setIsExpandedByUser(true)} />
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
  touchesBlocked: { pointerEvents: 'box-only' },
  speedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
