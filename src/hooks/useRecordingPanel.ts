import { useState } from 'react';

import { useAppStore } from '../contexts/AppContext';

export interface RecordingPanelState {
  /** False without a recording. */
  isExpanded: boolean;
  setExpanded: (isExpanded: boolean) => void;
}

/** Whether a recording shows as the panel or the pill. The driver's choice lasts for one drive. */
export function useRecordingPanel(isExpandedByDefault: boolean): RecordingPanelState {
  const isRecording = useAppStore(
    'recording',
    ({ liveDrive, status }) => liveDrive !== null && status !== 'saveFailed',
  );
  const [isExpandedByUser, setExpanded] = useState<boolean | null>(null);
  if (!isRecording && isExpandedByUser !== null) setExpanded(null);

  return { isExpanded: isRecording && (isExpandedByUser ?? isExpandedByDefault), setExpanded };
}
