import type { ReactElement } from 'react';

import { LockWarning } from './LockWarning';
import { useAppStore } from '../../contexts/AppContext';
import { useLockWarning } from '../../contexts/LockWarningContext';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import { Notice } from '../ui';

/** The most urgent of the recording's notices. */
export function RecordingNotices(): ReactElement | null {
  const hasSaveFailed = useAppStore('recording', (state) => state.status === 'saveFailed');
  const lockWarning = useLockWarning();
  const retrySave = useStopRecording();

  if (hasSaveFailed) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        {...messages.recordingControls.saveFailed}
        action={{ label: messages.common.retry, onPress: retrySave }}
      />
    );
  }
  return lockWarning.isVisible ? <LockWarning onDismiss={lockWarning.dismissWarning} /> : null;
}
