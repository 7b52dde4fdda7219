import { expect, it, vi } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { startTestTrip } from '../../../test/navigation/serviceHarness';
import { toLonLat } from '../../domain/geo';

const OFF_ROUTE = [0, 80];

installFakeTimers();

async function leaveRoute(networkSettings = {}) {
  const services = await startTestTrip();
  const firstRouteId = services.getTrip().route.id;
  services.network.backendRequests.length = 0;
  Object.assign(services.network, networkSettings);
  await services.parkAt(OFF_ROUTE, 3);
  return { ...services, firstRouteId };
}

it('is recalculating while the request is in flight', async () => {
  const { getTrip } = await leaveRoute({ latencyMs: 5000 });

  expect(getTrip().navState.state).toBe('recalculating');
});

it('plays warning feedback on leaving the route', async () => {
  const { haptics } = await leaveRoute({ latencyMs: 5000 });

  expect(haptics.feedbackTypes).toEqual(['warning']);
});

it('navigates a new route from the current position', async () => {
  const { firstRouteId, getTrip } = await leaveRoute();

  const { navState, route } = getTrip();
  expect(navState.state).toBe('navigating');
  expect(route.id).not.toBe(firstRouteId);
  expect(route.geometry[0]).toEqual(toLonLat(buildCoordinate(...OFF_ROUTE)));
});

it('keeps destLabel and tracking on the new route', async () => {
  const { getTrip } = await leaveRoute();

  expect(getTrip().route).toMatchObject({ destLabel: 'Central Station', tracking: true });
});

it.each([
  ['the network is off', { isOnline: false }],
  ['the backend responds with 503', { forcedResponse: { status: 503, data: {} } }],
])('retries after 2, 4, 8, 16, 30 and 30 s while %s', async (_label, networkSettings) => {
  const { network } = await leaveRoute(networkSettings);

  await vi.advanceTimersByTimeAsync(100_000);

  const sentAtS = network.backendRequests.map((request) => request.sentAtMs / 1000);
  expect(sentAtS.slice(1).map((timeS, index) => timeS - sentAtS[index])).toEqual([
    2, 4, 8, 16, 30, 30,
  ]);
});

it('keeps the old route in the state noSignal', async () => {
  const { firstRouteId, getTrip } = await leaveRoute({ isOnline: false });

  expect(getTrip().navState).toMatchObject({ routeId: firstRouteId, state: 'noSignal' });
  expect(getTrip().routeLine.flat()).toHaveLength(3);
});

it('recovers at the next retry once the network is online', async () => {
  const { getTrip, network } = await leaveRoute({ isOnline: false });

  network.isOnline = true;
  await vi.advanceTimersByTimeAsync(1000);

  expect(getTrip().navState).toMatchObject({ state: 'navigating', retryCount: 0 });
});

it('retries a 4xx only after retryReroute', async () => {
  const forcedResponse = { status: 422, data: { code: 'no_route', message: '' } };
  const { getTrip, navigationService, network } = await leaveRoute({ forcedResponse });
  network.forcedResponse = null;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(getTrip().rerouteFailure).toBe('noRoute');

  navigationService.retryReroute();
  await vi.advanceTimersByTimeAsync(0);

  expect(getTrip()).toMatchObject({ navState: { state: 'navigating' }, rerouteFailure: null });
});

const INTERRUPTIONS = [
  ['End', ({ navigationService }) => navigationService.endTrip()],
  ['rejoining the route', ({ driveTo }) => driveTo(60)],
];

it.each(INTERRUPTIONS)('stops retrying after %s', async (_label, interrupt) => {
  const services = await leaveRoute({ isOnline: false });

  await interrupt(services);
  services.network.backendRequests.length = 0;
  await vi.advanceTimersByTimeAsync(60_000);

  expect(services.network.backendRequests).toEqual([]);
});

async function startAnotherTrip({ destinationService, network }) {
  network.latencyMs = 0;
  await destinationService.dropPin(buildCoordinate(-500, -500));
  await destinationService.startPlannedTrip();
}

it.each([...INTERRUPTIONS, ['another trip starts', startAnotherTrip]])(
  'drops a response that arrives after %s',
  async (_label, interrupt) => {
    const services = await leaveRoute({ latencyMs: 5000 });
    await interrupt(services);
    const expectedTrip = services.getTrip();

    await vi.advanceTimersByTimeAsync(5000);

    expect(services.getTrip()).toBe(expectedTrip);
  },
);
