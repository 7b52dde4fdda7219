import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, longPressMap, openTab } from '../screens/actions';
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
