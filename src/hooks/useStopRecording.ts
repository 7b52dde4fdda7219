import { useRouter } from 'expo-router';

import { useApp } from '../contexts/AppContext';

/** Stops the recording, or retries a failed save, and opens the summary of the saved drive. */
export function useStopRecording(): () => Promise<void> {
  const { recordingService } = useApp();
  const router = useRouter();

  return async () => {
    const result = await recordingService.stopRecording();
    if (result?.outcome === 'saved') router.push(`/drive/${result.drive.id}`);
  };
}
