import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, deliverFix, longPressMap, pressButton, pressControl } from './actions';
import { renderApp } from './renderApp';
import type { LocationAccess } from '../../src/types/location';
import { buildCoordinate } from '../builders/fixes';
import { createFakeDependencies, type TestApp } from '../fakes/createTestApp';

/** The fake backend routes here with 1,800 m north, a right turn and 200 m east. */
export const DESTINATION = buildCoordinate(1800, 200);

const STATION = { name: 'Central Station', address: '1 Station Rd', ...DESTINATION };

export async function renderAppWithAccess(access: Partial<LocationAccess>) {
  const dependencies = await createFakeDependencies();
  dependencies.locationProvider.access = { ...dependencies.locationProvider.access, ...access };
  return renderApp({ dependencies });
}

/** Opens Map with a stationary fix at `ORIGIN`. */
export async function renderLocatedApp() {
  const app = await renderApp();
  app.network.places = [STATION];
  await deliverFix(app);
  return app;
}

export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(300);
}

export async function startRecording() {
  await pressButton('Record');
}

export async function startTrip({ isTracking = false } = {}) {
  await longPressMap(DESTINATION);
  if (isTracking) await pressControl('switch', 'Track route');
  await pressButton('Start');
}

/** Delivers three fixes, one second apart, 80 m east of the route's first leg. */
export async function leaveRoute(app: TestApp) {
  for (const northM of [10, 20, 30]) {
    await advanceTime(1000);
    await deliverFix(app, { ...buildCoordinate(northM, 80), speedKmh: 36, headingDeg: 0 });
  }
}

/** Changes location access in the system's settings and returns to the foreground. */
export async function changeAccessInSystemSettings(app: TestApp, access: Partial<LocationAccess>) {
  app.appLifecycle.setInForeground(false);
  app.locationProvider.access = { ...app.locationProvider.access, ...access };
  act(() => app.appLifecycle.setInForeground(true));
  await advanceTime(0);
}
