import type { Place } from '@pacenote/contract';
import { vi } from 'vitest';

import { buildCoordinate, buildFix, buildFixSequence, repeatSpeed } from '../builders/fixes';
import { createFakeDependencies, createTestApp, type TestApp } from '../fakes/createTestApp';

/** 1,000 m north of the origin, then 600 m east. */
export const STATION: Place = {
  name: 'Central Station',
  address: '1 Station Road',
  ...buildCoordinate(1000, 600),
};

export const STADIUM: Place = {
  name: 'Central Stadium',
  address: '8 Park Lane',
  ...buildCoordinate(3000, -2000),
};

const DRIVING_SPEED_MPS = 20;

export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}

export async function createSubscriberDependencies() {
  const dependencies = await createFakeDependencies();
  dependencies.network.places = [STATION, STADIUM];
  await dependencies.billing.setSubscribed(true);
  return dependencies;
}

export async function setCarConnected(app: TestApp, isConnected: boolean) {
  app.carSurface.setConnected(isConnected);
  await flushPromises();
}

/** A subscriber's app with no phone screen, a connected car and one fix at the origin. */
export async function createConnectedApp() {
  const app = await createTestApp(await createSubscriberDependencies());
  await setCarConnected(app, true);
  await app.locationProvider.deliverFixes([buildFix()]);
  return app;
}

export async function pressControl(app: TestApp, name: string) {
  app.carSurface.pressControl(name);
  await flushPromises();
}

export async function enterQuery(app: TestApp, query: string) {
  app.carSurface.dispatchAction({ type: 'changeQuery', query });
  await vi.advanceTimersByTimeAsync(300);
}

export async function selectStation(app: TestApp) {
  await pressControl(app, 'Search');
  await enterQuery(app, 'central');
  await pressControl(app, STATION.name);
}

export async function createNavigatingApp() {
  const app = await createConnectedApp();
  await selectStation(app);
  await pressControl(app, 'Go');
  return app;
}

/** Drives straight from the last fix at 72 km/h, with one fix per second. */
export async function driveDistance(app: TestApp, distanceM: number, headingDeg = 0) {
  const startFix = buildFix({ ...app.stores.location.getState().lastFix, ts: Date.now() });
  const speedsKmh = repeatSpeed(DRIVING_SPEED_MPS * 3.6, distanceM / DRIVING_SPEED_MPS);
  for (const fix of buildFixSequence(startFix, speedsKmh, headingDeg)) {
    await vi.advanceTimersByTimeAsync(1000);
    await app.locationProvider.deliverFixes([fix]);
  }
  await flushPromises();
}
