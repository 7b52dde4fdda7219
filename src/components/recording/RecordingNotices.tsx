import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { LockWarning } from './LockWarning';
import { useAppStore } from '../../contexts/AppContext';
import { useLockWarning } from '../../contexts/LockWarningContext';
import { useSpeedUnit } from '../../hooks/useSpeedUnit';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import { getRecordingWarning } from '../../services/recording/recordingWarning';
import { Notice } from '../ui';

/** The highest-priority notice of the recording. */
export function RecordingNotices(): ReactElement | null {
  const speedUnit = useSpeedUnit();
  const warning = useAppStore(
    'recording',
    useShallow((state) => getRecordingWarning(state, speedUnit)),
  );
  const lockWarning = useLockWarning();
  const retrySave = useStopRecording();

  if (warning) {
    const { kind, title, body } = warning;
    return (
      <Notice
        icon={kind === 'noSignal' ? 'locate-outline' : 'alert-circle-outline'}
        tone={kind === 'noSignal' ? 'warning' : 'error'}
        title={title}
        body={body}
        action={
          kind === 'saveFailed' ? { label: messages.common.retry, onPress: retrySave } : undefined
        }
      />
    );
  }
  return lockWarning.isVisible ? <LockWarning onDismiss={lockWarning.dismissWarning} /> : null;
}
