import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { buildFix, buildFixSequence, repeatSpeed } from '../../../test/builders/fixes';
import {
  advanceTime,
  fastForwardDriving,
  openTab,
  pressButton,
  simulateDriving,
} from '../../../test/screens/actions';
import { renderLocatedApp, startRecording } from '../../../test/screens/journeys';
import { renderApp } from '../../../test/screens/renderApp';

it('shows distance and elapsed, moving and stopped time', async () => {
  const app = await renderLocatedApp();
  await pressButton('Record');

  await simulateDriving(app, [...repeatSpeed(0, 15), ...repeatSpeed(60, 60)]);

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  expect(screen.getByText('0.62 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elapsed: 1:15')).toBeOnTheScreen();
  // The first second of motion is displayed before the fix that classifies it.
  expect(screen.getByLabelText(/^Moving: (0:59|1:00)$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Stopped: 0:1[56]$/)).toBeOnTheScreen();
});

it('shows exact moving and stopped time after a batch with one fix per second', async () => {
  const app = await renderLocatedApp();
  await pressButton('Record');
  const fixes = buildFixSequence(buildFix(), [...repeatSpeed(0, 15), ...repeatSpeed(60, 60)]);

  // Nothing renders in the background, so no second is displayed before its fix.
  act(() => app.appLifecycle.setInForeground(false));
  jest.setSystemTime(fixes[fixes.length - 1].ts);
  await act(() => app.locationProvider.deliverFixes(fixes));
  act(() => app.appLifecycle.setInForeground(true));
  await advanceTime(0);

  expect(screen.getByLabelText('Moving: 1:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stopped: 0:15')).toBeOnTheScreen();
});

it.each([
  ['Ready', [0, 0]],
  ['Timing', [0, 0, 20]],
  ['Best 4.9 s', [0, 0, 20, 40, 60, 80, 100, 120]],
])('shows the 0–100 status %s', async (expectedStatus, speedsKmh) => {
  const app = await renderLocatedApp();
  await pressButton('Record');

  await simulateDriving(app, speedsKmh);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('shows the best 0–60 time beside the best 0–100 time with the mph setting', async () => {
  const app = await renderLocatedApp();
  await act(() => app.settingsService.updateSetting('speedUnit', 'mph'));
  await pressButton('Record');

  await simulateDriving(app, [0, 0, 20, 40, 60, 80, 100, 120]);

  expect(screen.getByText('Best 4.7 s · 4.9 s')).toBeOnTheScreen();
});

it('shows "Waiting for GPS" before the first fix', async () => {
  await renderApp();

  await pressButton('Record');

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

it('keeps live speed on screen when collapsed', async () => {
  await renderLocatedApp();
  await startRecording();

  await pressButton('Hide recording details');

  expect(screen.getByLabelText('Speed: 0 km/h')).toBeOnTheScreen();
});

it('keeps live speed on screen in Log', async () => {
  const app = await renderLocatedApp();
  await startRecording();

  await openTab('Log');
  await simulateDriving(app, [30]);

  expect(screen.getByText('30 km/h')).toBeOnTheScreen();
});

it('stays on Map with a toast when the drive is too short', async () => {
  await renderLocatedApp();
  await pressButton('Record');
  await advanceTime(3000);

  await pressButton('Stop');

  expect(screen.getByText(/^Drive not saved/)).toBeOnTheScreen();
});

it('saves the drive on Retry after a failed save', async () => {
  const app = await renderLocatedApp();
  await pressButton('Record');
  await fastForwardDriving(app, repeatSpeed(60, 30));
  const failingWrite = jest
    .spyOn(app.sqlConnection, 'runStatement')
    .mockRejectedValue(new Error('disk full'));
  await pressButton('Stop');
  failingWrite.mockRestore();

  await pressButton('Retry');

  expect(screen.getByText('Drive summary')).toBeOnTheScreen();
});
