import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { createExpoLocationProvider } from '../../src/adapters/expoLocationProvider';
import { buildFix, buildFixSequence, repeatSpeed } from '../builders/fixes';
import {
  createFakeDependencies,
  createTestApp,
  type FakeDependencies,
} from '../fakes/createTestApp';
import {
  emitWatchLocation,
  executeTasks,
  nativeLocation,
  resetNativeLocation,
  toLocationObject,
} from '../fakes/fakeExpoLocation';
import { advanceTime, pressButton } from '../screens/actions';
import { renderApp } from '../screens/renderApp';

jest.mock(
  'expo-location',
  () => jest.requireActual('../fakes/fakeExpoLocation').expoLocationModule,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../fakes/fakeExpoLocation').expoTaskManagerModule,
);

let device: FakeDependencies;

function createDependencies() {
  return {
    ...device,
    locationProvider: createExpoLocationProvider(device.logger, device.appLifecycle),
  };
}

async function unlockScreen() {
  await act(async () => device.appLifecycle.setInForeground(true));
  await advanceTime(1000);
}

/** Delivers 60 s at 60 km/h to the task. No timer fires, as on a locked Android phone. */
async function simulateLockedKilometer() {
  await act(async () => {
    device.appLifecycle.setInForeground(false);
    for (const fix of buildFixSequence(buildFix({ ts: Date.now() }), repeatSpeed(60, 60))) {
      jest.setSystemTime(fix.ts);
      await executeTasks({ locations: [toLocationObject(fix)] });
    }
  });
}

beforeEach(async () => {
  resetNativeLocation();
  device = await createFakeDependencies();
  await renderApp({ dependencies: createDependencies() });
  await act(() => emitWatchLocation(toLocationObject(buildFix({ ts: Date.now() }))));
  await pressButton('Record');
});

it('check 5: includes a kilometer driven with the screen locked', async () => {
  await simulateLockedKilometer();

  await unlockScreen();

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
});

it('unregisters the background task on Stop', async () => {
  await simulateLockedKilometer();
  await unlockScreen();

  await pressButton('Stop');

  expect(nativeLocation.registeredTasks.size).toBe(0);
});

it('saves the kilometer when the process is killed and relaunched with no screen', async () => {
  await simulateLockedKilometer();
  screen.unmount();

  const relaunchedApp = await createTestApp(createDependencies());

  const drives = await relaunchedApp.database.selectRows('SELECT status, distanceM FROM drives');
  expect(drives).toEqual([{ status: 'saved', distanceM: expect.closeTo(1000, 0) }]);
});
