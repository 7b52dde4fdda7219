import { vi } from 'vitest';

import { getFixesAlongRoute } from './driveSimulation';
import type { Offset } from './geometries';
import { createRoutePolyline } from '../../src/domain/navigation';
import type { LocationFix } from '../../src/types/location';
import { buildCoordinate, buildFix } from '../builders/fixes';
import {
  createFakeDependencies,
  createTestApp,
  type FakeDependencies,
} from '../fakes/createTestApp';

/** The fake backend's route to it from the origin runs 1 km north, then 1 km east. */
export const STATION = {
  name: 'Central Station',
  address: '1 Station Road',
  ...buildCoordinate(1000, 1000),
};

/** The app's services on a fake device, with functions that deliver fixes. Requires fake timers. */
export async function createNavigationServices(existingDevice?: FakeDependencies) {
  const device = existingDevice ?? (await createFakeDependencies());
  const app = await createTestApp(device);
  await app.locationService.setConsumerActive('map', true);

  const getTrip = () => app.stores.navigation.getState().trip;

  /** Delivers a fix and advances the timers by 1 s. */
  async function sendFix(overrides: Partial<LocationFix>) {
    await app.locationProvider.deliverFixes([buildFix({ ts: Date.now(), ...overrides })]);
    await vi.advanceTimersByTimeAsync(1000);
  }

  async function parkAt(offset: Offset, fixCount: number) {
    for (let count = 0; count < fixCount; count++) await sendFix(buildCoordinate(...offset));
  }

  /** Follows the trip's route at 20 m/s. */
  async function driveTo(endM: number) {
    const { route, navState } = getTrip()!;
    const routePolyline = createRoutePolyline(route.geometry);
    for (const fix of getFixesAlongRoute(routePolyline, navState.progressM, endM, 72)) {
      await sendFix(fix);
    }
  }

  return { ...app, device, getTrip, sendFix, parkAt, driveTo };
}

/** Starts a tracked trip from the origin to `STATION`. */
export async function startTestTrip(existingDevice?: FakeDependencies) {
  const services = await createNavigationServices(existingDevice);
  await services.parkAt([0, 0], 1);
  await services.destinationService.selectPlace(STATION);
  services.destinationService.setTracking(true);
  await services.destinationService.startPlannedTrip();
  await vi.advanceTimersByTimeAsync(0);
  return services;
}
