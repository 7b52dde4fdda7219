import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { simulateDriving } from '../screens/actions';
import { renderLocatedApp } from '../screens/journeys';

it.each(['/search', '/log', '/drive/older', '/paywall', '/privacy'])(
  'shows live speed on %s during a recording',
  async (path) => {
    const app = await renderLocatedApp();
    await act(() => app.recordingService.startRecording());
    act(() => router.navigate(path));

    await simulateDriving(app, [47]);

    expect(screen.getByHintText('Opens the map')).toHaveTextContent(/47 km\/h/);
  },
);
