// Runs the real screens, services and phone adapters on fakes of the native modules. Import it
// before any application module, so that its mocks apply.
import { beforeEach, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { createPhoneDependencies } from '../../src/adapters/createPhoneDependencies';
import { buildCoordinate, buildFix } from '../builders/fixes';
import { createFakeDependencies, type TestApp } from '../fakes/createTestApp';
import { notifySpeechOfDestroyedActivity, resetNativeAudio } from '../fakes/fakeExpoAudio';
import { nativeKeepAwake } from '../fakes/fakeExpoKeepAwake';
import {
  emitWatchLocation,
  endWatches,
  executeTasks,
  nativeLocation,
  resetNativeLocation,
  toLocationObject,
} from '../fakes/fakeExpoLocation';
import { advanceTime } from '../screens/actions';
import { remountRoutes, renderApp } from '../screens/renderApp';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => jest.requireActual('../fakes/fakeExpoAudio').expoAudioModule);
jest.mock(
  'expo-keep-awake',
  () => jest.requireActual('../fakes/fakeExpoKeepAwake').expoKeepAwakeModule,
);
jest.mock(
  'expo-location',
  () => jest.requireActual('../fakes/fakeExpoLocation').expoLocationModule,
);
jest.mock('expo-speech', () => jest.requireActual('../fakes/fakeExpoAudio').expoSpeechModule);
jest.mock('expo-sqlite', () => ({}));
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../fakes/fakeExpoLocation').expoTaskManagerModule,
);
jest.mock('react-native-maps', () => ({}));
// Jest has no XMLHttpRequest.
jest.mock('../../src/adapters/httpAdapter', () => ({}));

const SPEED_MPS = 20;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let northM = 0;

beforeEach(() => {
  northM = 0;
  resetNativeAudio();
  resetNativeLocation();
  nativeKeepAwake.tags.clear();
  nativeKeepAwake.hasWindowFlag = false;
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  nativeLocation.isInForeground = state === 'active';
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Sends one location to the active watch or task. A watch pauses in the background. */
async function emitLocation(speedKmh: number) {
  const fix = buildFix({ ...buildCoordinate(northM, 0), ts: Date.now(), speedKmh, headingDeg: 0 });
  const location = toLocationObject(fix);
  if (nativeLocation.isInForeground) await emitWatchLocation(location);
  await executeTasks({ locations: [location] });
}

/** Opens Map with a stationary fix at the origin. Storage, network, store and car are fakes. */
export async function launchPhoneApp() {
  const fakes = await createFakeDependencies();
  const { appLifecycle, keepAwake, locationProvider, speechSynthesizer } = createPhoneDependencies(
    fakes.config,
  );
  const app = await renderApp({
    dependencies: { ...fakes, appLifecycle, keepAwake, locationProvider, speechSynthesizer },
  });
  await act(() => emitLocation(0));
  return app;
}

/** Drives north at 72 km/h, with one location a second. */
export async function driveNorth(durationS: number) {
  await act(async () => {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      await jest.advanceTimersByTimeAsync(1000);
      northM += SPEED_MPS;
      await emitLocation(SPEED_MPS * 3.6);
    }
  });
}

export async function lockPhone() {
  await setAppState('background');
  if (Platform.OS === 'ios') endWatches({ isErrorDelivered: false });
}

export function unlockPhone() {
  return setAppState('active');
}

/** The process and the services continue, while the window and the React tree are replaced. */
export async function recreateActivity(app: TestApp) {
  await setAppState('background');
  screen.unmount();
  notifySpeechOfDestroyedActivity();
  nativeKeepAwake.hasWindowFlag = false;
  await remountRoutes(app);
  await setAppState('active');
}
