import type { ReactElement } from 'react';

import { RecordButton } from './RecordButton';
import { RecordingPanel } from './RecordingPanel';
import { RecordingPill } from './RecordingPill';
import { SpeedRow } from './SpeedRow';
import { useAppStore } from '../../contexts/AppContext';
import type { RecordingPanelState } from '../../hooks/useRecordingPanel';

interface DrivingControlsProps {
  panel: RecordingPanelState;
}

/** Live speed with Record or the recording overlay, on Map and on Navigation. */
export function DrivingControls({ panel }: DrivingControlsProps): ReactElement {
  const { status, liveDrive } = useAppStore('recording', (state) => state);

  if (status === 'saveFailed') return <SpeedRow />;
  if (liveDrive && panel.isExpanded) {
    return <RecordingPanel liveDrive={liveDrive} onCollapse={() => panel.setExpanded(false)} />;
  }
  return (
    <SpeedRow>
      {liveDrive ? (
        <RecordingPill stats={liveDrive.stats} onExpand={() => panel.setExpanded(true)} />
      ) : (
        <RecordButton />
      )}
    </SpeedRow>
  );
}
