import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { repeatSpeed } from '../builders/fixes';
import {
  doubleTapButtons,
  fastForwardDriving,
  longPressMap,
  pressButton,
} from '../screens/actions';
import { DESTINATION, renderLocatedApp, startRecording, startTrip } from '../screens/journeys';

it('a double tap on Start does not press End', async () => {
  const app = await renderLocatedApp();
  await longPressMap(DESTINATION);

  await doubleTapButtons('Start', 'End');

  expect(app.stores.navigation.getState().trip).not.toBeNull();
});

it('a double tap on Record does not press Stop', async () => {
  const app = await renderLocatedApp();

  await doubleTapButtons('Record', 'Stop');

  expect(app.stores.recording.getState().status).toBe('recording');
});

it.each([
  ['End', 'Settings'],
  [/^Minimise/, 'Log'],
])('a double tap on %s does not open the %s tab', async (buttonName, tabName) => {
  await renderLocatedApp();
  await startTrip();

  await doubleTapButtons(buttonName, tabName);

  expect(screen).toHavePathname('/');
});

it('a double tap on Done does not open the Settings tab', async () => {
  const app = await renderLocatedApp();
  await startRecording();
  await fastForwardDriving(app, repeatSpeed(60, 12));
  await pressButton('Stop');

  await doubleTapButtons('Done', 'Settings');

  expect(screen).toHavePathname('/log');
});
