import { afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { advanceTime, longPressMap } from './actions';
import { FakeMapView } from './fakeMapView';
import { AppProviders } from '../../src/contexts/AppProviders';
import { ORIGIN, START_TIME_MS } from '../builders/fixes';
import {
  createFakeDependencies,
  createTestApp,
  type FakeDependencies,
  type TestApp,
} from '../fakes/createTestApp';

interface RenderAppOptions {
  dependencies?: FakeDependencies;
  initialUrl?: string;
  MapView?: FakeDependencies['MapView'];
  /** Components that replace route files, by route name. */
  routeOverrides?: Record<string, () => ReactElement>;
}

const FIRST_RENDER_TIMEOUT_MS = 90_000;

// With a cold cache, transforming the screens takes longer than `testTimeout`. A synchronous hook
// cannot time out.
beforeAll(() => void loadRouteModules());

// The UI libraries load lazily, so their transforms would count against the first test's timeout.
beforeAll(async () => {
  jest.useFakeTimers({ now: START_TIME_MS });
  await renderApp();
  await longPressMap(ORIGIN);
  screen.unmount();
  jest.clearAllTimers();
}, FIRST_RENDER_TIMEOUT_MS);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** By route name. The `appDir` option of `renderRouter` rejects `+native-intent` as a route. */
function loadRouteModules() {
  const context = getMockContext('./app');
  return Object.fromEntries(
    context.keys().map((key) => [key.replace(/^\.\/|\.tsx?$/g, ''), context(key)]),
  );
}

/** Renders the real routes on the real services. Timers are fake and start at `START_TIME_MS`. */
export async function renderApp({
  dependencies,
  initialUrl = '/',
  MapView = FakeMapView,
  routeOverrides = {},
}: RenderAppOptions = {}) {
  const app = await createTestApp({
    ...(dependencies ?? (await createFakeDependencies())),
    MapView,
  });
  renderRouter(
    { ...loadRouteModules(), ...routeOverrides },
    {
      initialUrl,
      wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
    },
  );
  await advanceTime(0);
  return app;
}

/** Mounts new screens on running services. `renderRouter` would reset their fake timers. */
export async function remountRoutes(app: TestApp) {
  render(
    <AppProviders app={app}>
      <ExpoRoot context={getMockContext(loadRouteModules())} location="/" />
    </AppProviders>,
  );
  await advanceTime(0);
}
