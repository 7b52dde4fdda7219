import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useApp, useAppStore } from '../../contexts/AppContext';
import { useStopRecording } from '../../hooks/useStopRecording';
import { messages } from '../../i18n';
import { Button } from '../ui';

interface StopRecordingButtonProps {
  isGuidanceFinished: boolean;
}

/** Shown on the arrival card while a recording is running. */
export function StopRecordingButton({
  isGuidanceFinished,
}: StopRecordingButtonProps): ReactElement | null {
  const { navigationService } = useApp();
  const status = useAppStore('recording', (state) => state.status);
  const stopRecording = useStopRecording();
  const isFocused = useIsFocused();
  const [wasPressed, setWasPressed] = useState(false);

  // Ends a finished trip once Drive Summary has focus. Ending it earlier would dismiss to Map.
  const shouldEndTrip = wasPressed && isGuidanceFinished && !isFocused;
  useEffect(() => {
    if (shouldEndTrip) void navigationService.endTrip();
  }, [navigationService, shouldEndTrip]);

  function handlePress(): void {
    setWasPressed(true);
    void stopRecording();
  }

  if (status !== 'recording' && status !== 'saving') return null;
  return (
    <Button
      label={messages.navigation.stopRecording}
      icon="stop"
      variant="destructive"
      size="large"
      isLoading={status === 'saving'}
      onPress={handlePress}
    />
  );
}
