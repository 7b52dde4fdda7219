import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { getDistanceM, toCoordinate } from '../../src/domain/geo';
import { buildCoordinate, repeatSpeed } from '../builders/fixes';
import { advanceTime, longPressMap, pressButton, simulateDriving } from '../screens/actions';
import { getDrawnRoute } from '../screens/fakeMapView';
import { DESTINATION, leaveRoute, renderLocatedApp, startTrip } from '../screens/journeys';

function expectRouteFromOffRoutePosition() {
  expect(getDistanceM(toCoordinate(getDrawnRoute()[0]), buildCoordinate(30, 80))).toBeLessThan(1);
}

it('check 7: a long press shows distance and ETA, and Start shows the first maneuver', async () => {
  await renderLocatedApp();

  await longPressMap(DESTINATION);
  expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 3 min')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Arrive: \d+:\d\d$/)).toBeOnTheScreen();

  await pressButton('Start');
  expect(screen.getByText('Turn right onto Station Road')).toBeOnTheScreen();
  expect(screen.getByText('1.8 km')).toBeOnTheScreen();
});

it('check 8: three fixes 80 m off the line show "Recalculating…" and draw a new route', async () => {
  const app = await renderLocatedApp();
  await startTrip();
  app.network.latencyMs = 500;

  await leaveRoute(app);
  expect(screen.getByText('Recalculating…')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.queryByText('Recalculating…')).not.toBeOnTheScreen();
  expectRouteFromOffRoutePosition();
});

it('check 9: off-route without a network shows the retry message, then recovers', async () => {
  const app = await renderLocatedApp();
  await startTrip();
  const originalRoute = getDrawnRoute();
  app.network.isOnline = false;

  await leaveRoute(app);
  await advanceTime(0);
  expect(screen.getByText('Waiting for signal, retrying')).toBeOnTheScreen();
  expect(getDrawnRoute()).toEqual(originalRoute);

  app.network.isOnline = true;
  await advanceTime(2000);
  expect(screen.queryByText('Waiting for signal, retrying')).not.toBeOnTheScreen();
  expectRouteFromOffRoutePosition();
});

it('check 10: tracking fires exactly two milestone alerts and shows the percentage driven', async () => {
  const app = await renderLocatedApp();
  const toastMessages: string[] = [];
  app.stores.toast.subscribe(({ toast }) => toast && toastMessages.push(toast.message));
  await startTrip({ isTracking: true });

  await simulateDriving(app, repeatSpeed(36, 103));
  expect(screen.getByText('51%')).toBeOnTheScreen();
  expect(screen.getByText('50% of the route complete')).toBeOnTheScreen();

  await simulateDriving(app, repeatSpeed(36, 70));
  expect(screen.getByText('86%')).toBeOnTheScreen();
  expect(toastMessages).toEqual(['50% of the route complete', '80% of the route complete']);
});
