import { describe, expect, it, vi } from 'vitest';

import {
  buildCoordinate,
  buildFix,
  buildFixSequence,
  repeatSpeed,
} from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  AIRPORT,
  buildAirportResponse,
  buildRouteOption,
} from '../../../test/navigation/routeChoices';
import { createNavigationServices } from '../../../test/navigation/serviceHarness';
import { offsetCoordinate } from '../../domain/geo';

function buildNoRoadResponse(end) {
  return { status: 422, data: { code: `no_road_near_${end}`, message: '' } };
}

installFakeTimers();

/** A parked car with no plan yet. The backend offers three routes to `AIRPORT`. */
async function createParkedApp() {
  const app = await createNavigationServices();
  app.network.calculateRoute = buildAirportResponse;
  await app.parkAt([0, 0], 1);

  const getPlan = () => app.stores.destination.getState().plan;
  const getSelectedRoute = () => getPlan().routes[getPlan().selectedIndex];

  async function driveDistance(distanceM, headingDeg = 0) {
    const start = buildFix(app.stores.location.getState().lastFix);
    for (const { ts, ...fix } of buildFixSequence(
      start,
      repeatSpeed(72, distanceM / 20),
      headingDeg,
    )) {
      await app.sendFix(fix);
    }
  }

  return { ...app, driveDistance, getPlan, getSelectedRoute };
}

async function createPlannedApp() {
  const app = await createParkedApp();
  await app.destinationService.selectPlace(AIRPORT);
  return app;
}

describe('route choice', () => {
  it('starts the selected route', async () => {
    const { destinationService, getPlan, getTrip } = await createPlannedApp();
    const expectedGeometry = getPlan().routes[2].geometry;

    destinationService.selectRoute(2);
    await destinationService.startPlannedTrip();

    expect(getTrip().route.geometry.slice(1)).toEqual(expectedGeometry.slice(1));
  });

  it.each([
    ['B2', true],
    ['A1', false],
  ])('starts the route via %s with avoidsTolls %s', async (via, expected) => {
    const { destinationService, getPlan, getTrip } = await createPlannedApp();

    destinationService.selectRoute(getPlan().routes.findIndex((route) => route.via === via));
    await destinationService.startPlannedTrip();

    expect(getTrip().route.avoidsTolls).toBe(expected);
  });

  it('reroutes by the toll-free B2 after a toll-free route was selected', async () => {
    const { destinationService, driveDistance, getTrip } = await createPlannedApp();
    destinationService.selectRoute(1);
    await destinationService.startPlannedTrip();
    const firstRouteId = getTrip().route.id;

    await driveDistance(100, 270);
    await driveDistance(200);

    const { id, geometry } = getTrip().route;
    expect(id).not.toBe(firstRouteId);
    expect(geometry.at(-2)[1]).toBeCloseTo(buildCoordinate(4000).lat, 5);
  });

  it('ignores an index that the plan no longer has', async () => {
    const { destinationService, getPlan } = await createPlannedApp();

    destinationService.selectRoute(3);

    expect(getPlan().selectedIndex).toBe(0);
  });

  it('starts the southbound alternative after the car has moved 40 m south', async () => {
    const { destinationService, driveDistance, getTrip, network } = await createParkedApp();
    const south = buildCoordinate(-300);
    network.calculateRoute = ({ from }) => ({
      ...buildRouteOption([from, buildCoordinate(6000), AIRPORT]),
      alternatives: [buildRouteOption([from, south, buildCoordinate(-300, 2000), AIRPORT])],
    });
    await destinationService.selectPlace(AIRPORT);

    await driveDistance(40, 180);
    await destinationService.startPlannedTrip();

    expect(getTrip().route.geometry[1]).toEqual([south.lon, south.lat]);
  });
});

describe('while the car drives 2.1 km with the plan open', () => {
  it('shows the remaining distance to within 100 m', async () => {
    const { driveDistance, getSelectedRoute } = await createPlannedApp();

    await driveDistance(2100);

    expect(Math.abs(getSelectedRoute().distanceM - 5900)).toBeLessThan(100);
  });

  it('starts the trip from the car’s position at 0%', async () => {
    const { destinationService, driveDistance, getTrip } = await createPlannedApp();
    destinationService.setTracking(true);
    await driveDistance(2100);

    await destinationService.startPlannedTrip();

    expect(getTrip()).toMatchObject({
      navState: { percent: 0 },
      route: { totalDistanceM: expect.closeTo(5900, -1), milestonesFired: [] },
    });
  });

  it('keeps the selected route', async () => {
    const { destinationService, driveDistance, getSelectedRoute } = await createPlannedApp();
    destinationService.selectRoute(2);

    await driveDistance(2100);

    expect(getSelectedRoute().via).toBe('C3');
  });

  it.each([
    ['on the route', 0, true],
    ['on the route while offline', 0, false],
    ['away from the route', 270, true],
  ])('stays ready %s', async (_label, headingDeg, isOnline) => {
    const { driveDistance, network, stores } = await createPlannedApp();
    Object.assign(network, { isOnline, latencyMs: 2000 });
    const statuses = new Set();
    stores.destination.subscribe(({ plan }) => statuses.add(plan.status));

    await driveDistance(2100, headingDeg);

    expect([...statuses]).toEqual(['ready']);
  });

  it('requests routes at most once in 500 m', async () => {
    const { driveDistance, network } = await createPlannedApp();

    await driveDistance(2100);

    expect(network.backendRequests.length).toBeLessThanOrEqual(5);
  });

  it('sends no request while the app is in the background', async () => {
    const { appLifecycle, driveDistance, locationService, network } = await createPlannedApp();
    await locationService.setConsumerActive('recording', true);
    appLifecycle.setInForeground(false);

    await driveDistance(2100, 270);

    expect(network.backendRequests).toHaveLength(1);
  });

  it('reports the failure when it leaves the routes while offline', async () => {
    const { driveDistance, getPlan, network } = await createPlannedApp();
    network.isOnline = false;

    await driveDistance(2100, 270);

    expect(getPlan()).toMatchObject({ status: 'failed', failure: 'network' });
  });
});

describe('after 3.5 km without GPS', () => {
  const GAP_MS = 175_000;

  it('waits for a position before it requests a route', async () => {
    const { destinationService, getPlan, network } = await createParkedApp();
    await vi.advanceTimersByTimeAsync(GAP_MS);

    await destinationService.selectPlace(AIRPORT);

    expect(getPlan().status).toBe('noLocation');
    expect(network.backendRequests).toEqual([]);
  });

  it('plans from the new position', async () => {
    const { destinationService, network, parkAt } = await createParkedApp();
    await vi.advanceTimersByTimeAsync(GAP_MS);
    await destinationService.selectPlace(AIRPORT);

    await parkAt([0, -3500], 2);

    expect(network.backendRequests).toMatchObject([{ body: { from: buildCoordinate(0, -3500) } }]);
  });

  it('does not start an earlier plan from the old position', async () => {
    const { destinationService, getTrip } = await createPlannedApp();
    await vi.advanceTimersByTimeAsync(GAP_MS);

    await destinationService.startPlannedTrip();

    expect(getTrip()).toBeNull();
  });

  it('completes a pending Start from the new position', async () => {
    const { destinationService, getTrip, parkAt } = await createPlannedApp();
    await vi.advanceTimersByTimeAsync(GAP_MS);
    await destinationService.startPlannedTrip();

    await parkAt([0, -3500], 2);

    expect(getTrip().route.totalDistanceM).toBeCloseTo(11_500, -2);
  });

  it('cancels a pending Start when another place is selected', async () => {
    const { destinationService, getTrip, parkAt } = await createPlannedApp();
    await vi.advanceTimersByTimeAsync(GAP_MS);
    await destinationService.startPlannedTrip();

    await destinationService.dropPin(offsetCoordinate(AIRPORT, 0, 500));
    await parkAt([0, -3500], 2);

    expect(getTrip()).toBeNull();
  });
});

describe('Track route', () => {
  it('stays on through a failed request and Retry', async () => {
    const { destinationService, getTrip, network } = await createParkedApp();
    network.isOnline = false;
    const selection = destinationService.selectPlace(AIRPORT);
    destinationService.setTracking(true);
    await selection;
    network.isOnline = true;

    await destinationService.retryRoute();
    await destinationService.startPlannedTrip();

    expect(getTrip().route.tracking).toBe(true);
  });

  it('is off again after the plan is closed', async () => {
    const { destinationService, stores } = await createPlannedApp();
    destinationService.setTracking(true);

    destinationService.clearPlan();

    expect(stores.destination.getState().isTracking).toBe(false);
  });
});

describe('with no road nearby', () => {
  it.each([
    ['origin', 'ready'],
    ['destination', 'failed'],
  ])('for the %s, is %s after the car has moved 600 m', async (end, expectedStatus) => {
    const { destinationService, driveDistance, getPlan, network } = await createParkedApp();
    network.forcedResponse = buildNoRoadResponse(end);
    await destinationService.selectPlace(AIRPORT);
    network.forcedResponse = null;

    await driveDistance(600);

    expect(getPlan().status).toBe(expectedStatus);
  });
});
