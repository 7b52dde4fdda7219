import { useState } from 'react';

import { useLocationBlockerAction } from './useLocationBlockerAction';
import { useApp } from '../contexts/AppContext';
import { messages } from '../i18n';

interface StartRecordingFlow {
  requestRecording: () => Promise<void>;
  isBackgroundPromptVisible: boolean;
  /** Recording starts for either value of `isAccepted`. */
  resolveBackgroundPrompt: (isAccepted: boolean) => Promise<void>;
}

/** Starts a recording after any pending permission requests. */
export function useStartRecording(): StartRecordingFlow {
  const { locationService, recordingService, settingsService, stores, toastService } = useApp();
  const getBlockerAction = useLocationBlockerAction();
  const [isBackgroundPromptVisible, setIsBackgroundPromptVisible] = useState(false);

  async function requestRecording(): Promise<void> {
    if (stores.location.getState().blocker === 'undetermined') {
      await locationService.requestForegroundPermission();
    }
    const { access, blocker } = stores.location.getState();
    const { hasRequestedBackgroundLocation } = stores.settings.getState();

    if (blocker !== null) {
      const message = messages.map.locationBlockers[blocker].title;
      toastService.showToast({ message, tone: 'error', action: getBlockerAction(blocker) });
    } else if (access?.permission === 'whileUsing' && !hasRequestedBackgroundLocation) {
      setIsBackgroundPromptVisible(true);
    } else {
      await recordingService.startRecording();
    }
  }

  async function resolveBackgroundPrompt(isAccepted: boolean): Promise<void> {
    setIsBackgroundPromptVisible(false);
    await settingsService.updateSetting('hasRequestedBackgroundLocation', true);
    if (isAccepted) await locationService.requestBackgroundPermission();
    await recordingService.startRecording();
  }

  return { requestRecording, isBackgroundPromptVisible, resolveBackgroundPrompt };
}
