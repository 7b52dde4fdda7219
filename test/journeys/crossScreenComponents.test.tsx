import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, longPressMap, openTab, simulateDriving } from '../screens/actions';
import { DESTINATION, renderLocatedApp } from '../screens/journeys';

it.each([
  ['Log', () => openTab('Log')],
  ['Settings', () => openTab('Settings')],
  ['the Destination sheet', () => longPressMap(DESTINATION)],
])(
  'shows the upgrade prompt on %s when a non-subscriber connects a car',
  async (_screenName, openScreen) => {
    const app = await renderLocatedApp();
    await openScreen();

    act(() => app.carSurface.setConnected(true));
    await advanceTime(0);

    expect(screen.getByText('Your car is connected')).toBeOnTheScreen();
  },
);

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
