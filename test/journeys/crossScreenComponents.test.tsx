import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  longPressMap,
  openTab,
  pressButton,
  simulateDriving,
} from '../screens/actions';
import { DESTINATION, renderLocatedApp, startTrip } from '../screens/journeys';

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

describe('a storage failure during a recorded trip', () => {
  async function renderStorageFailure() {
    const app = await renderLocatedApp();
    await startTrip();
    await pressButton('Record');
    jest.spyOn(app.sqlConnection, 'runStatement').mockRejectedValue(new Error('disk full'));
    await simulateDriving(app, [30, 30, 30]);
    return app;
  }

  it('takes priority over the upgrade prompt', async () => {
    const app = await renderStorageFailure();

    act(() => app.carSurface.setConnected(true));
    await advanceTime(0);

    expect(screen.getByText('Your drive isn’t being stored')).toBeOnTheScreen();
    expect(screen.queryByText('Your car is connected')).not.toBeOnTheScreen();
  });

  it('shows the stored distance on Show details', async () => {
    await renderStorageFailure();

    await pressButton('Show details');

    expect(screen.getByText(/^Only the first 0.00 km is stored/)).toBeOnTheScreen();
  });
});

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
