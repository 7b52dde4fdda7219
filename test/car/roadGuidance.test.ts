import { expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  driveDistance,
  pressControl,
  selectStation,
  STATION,
} from './carHarness';
import { buildCoordinate } from '../builders/fixes';
import { buildCornerRoute, buildMotorwayRoute, buildTunnelRoute } from '../builders/routes';
import type { TestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

const EAST_DEG = 90;
const SOUTH_DEG = 180;

installFakeTimers();

async function startTrip(buildRoute: typeof buildCornerRoute) {
  const app = await createConnectedApp();
  app.network.calculateRoute = ({ from, to }) => buildRoute(from, to);
  await selectStation(app);
  await pressControl(app, 'Go');
  return app;
}

function getCarTrip(app: TestApp) {
  return app.carSurface.getTemplate('map').trip;
}

it('shows the signpost of the next maneuver', async () => {
  const app = await startTrip(buildMotorwayRoute);

  expect(getCarTrip(app)?.guidance).toMatchObject({
    maneuver: { exitNumber: '31', roadRefs: ['N230'], towards: ['Ring Utrecht', 'Maarssen'] },
  });
});

it('shows the lanes near the junction', async () => {
  const app = await startTrip(buildMotorwayRoute);

  await driveDistance(app, 900);

  expect(getCarTrip(app)?.guidance).toMatchObject({
    lanes: [{ isValid: false }, { isValid: true }, { isValid: true }],
  });
});

it('shows the name and limit of the current road', async () => {
  const app = await startTrip(buildMotorwayRoute);

  await driveDistance(app, 100);

  expect(getCarTrip(app)).toMatchObject({
    roadName: 'A27',
    speedReading: { limit: { value: '100', unit: 'km/h' } },
  });
});

it('converts the limit to the speedUnit setting', async () => {
  const app = await startTrip(buildMotorwayRoute);
  await driveDistance(app, 100);

  await app.settingsService.updateSetting('speedUnit', 'mph');

  expect(getCarTrip(app)?.speedReading.limit).toEqual({ value: '62', unit: 'mph' });
});

it('keeps the maneuver and marks the position as estimated in a tunnel', async () => {
  const app = await startTrip(buildTunnelRoute);
  await driveDistance(app, 200);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(getCarTrip(app)).toMatchObject({
    isPositionEstimated: true,
    guidance: { kind: 'maneuver' },
  });
});

it('shows a U-turn while the heading is opposite to the route', async () => {
  const app = await startTrip(buildCornerRoute);

  await driveDistance(app, 200, SOUTH_DEG);

  expect(getCarTrip(app)?.guidance).toMatchObject({
    status: { title: 'Make a U-turn', maneuverType: 'uturn-left' },
  });
});

it('shows the remaining distance when the route ends 400 m before the destination', async () => {
  const app = await createConnectedApp();
  app.network.places = [{ ...STATION, ...buildCoordinate(1000, 1000) }];
  app.network.calculateRoute = ({ from }) => buildCornerRoute(from, buildCoordinate(1000, 600));
  await selectStation(app);
  await pressControl(app, 'Go');

  await driveDistance(app, 1000);
  await driveDistance(app, 600, EAST_DEG);

  expect(getCarTrip(app)?.guidance).toMatchObject({
    status: { title: 'The road ends here', body: 'It’s another 400 m to Central Station' },
  });
});
