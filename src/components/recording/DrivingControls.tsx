import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from './RecordButton';
import { RecordingPanel } from './RecordingPanel';
import { RecordingPill } from './RecordingPill';
import { SpeedRow } from './SpeedRow';
import { useAppStore } from '../../contexts/AppContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { RecordingPanelState } from '../../hooks/useRecordingPanel';

interface DrivingControlsProps {
  panel: RecordingPanelState;
}

/** Live speed with Record or the recording overlay, on Map and on Navigation. */
export function DrivingControls({ panel }: DrivingControlsProps): ReactElement {
  const { status, liveDrive } = useAppStore('recording', (state) => state);
  const areTouchesBlocked = useDoubleTapGuard(liveDrive === null ? 'record' : 'stop');

  if (status === 'saveFailed') return <SpeedRow />;
  return (
    <View style={areTouchesBlocked ? styles.touchesBlocked : styles.controls}>
      {liveDrive && panel.isExpanded ? (
        <RecordingPanel liveDrive={liveDrive} onCollapse={() => panel.setExpanded(false)} />
      ) : (
        <SpeedRow>
          {liveDrive ? (
            <RecordingPill stats={liveDrive.stats} onExpand={() => panel.setExpanded(true)} />
          ) : (
            <RecordButton />
          )}
        </SpeedRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  touchesBlocked: { pointerEvents: 'box-only' },
});
