import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';

import { createExpoLocationProvider } from './expoLocationProvider';
import { buildFix } from '../../test/builders/fixes';
import { FakeAppLifecycle, FakeLogger } from '../../test/fakes/fakeDevices';
import {
  emitWatchLocation,
  executeTasks,
  nativeLocation,
  resetNativeLocation,
  toLocationObject,
} from '../../test/fakes/fakeExpoLocation';
import { describeOnPlatform } from '../../test/platform';
import type { LocationFix, LocationProvider } from '../types/location';

jest.mock(
  'expo-location',
  () => jest.requireActual('../../test/fakes/fakeExpoLocation').expoLocationModule,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('../../test/fakes/fakeExpoLocation').expoTaskManagerModule,
);

let logger: FakeLogger;
let provider: LocationProvider;
let fixes: LocationFix[];

async function deliverCoords(coords: object) {
  await provider.setUpdateMode('background');
  await executeTasks({ locations: [toLocationObject(buildFix(), coords)] });
  return fixes[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeLocation();
  fixes = [];
  logger = new FakeLogger();
  provider = createExpoLocationProvider(logger, new FakeAppLifecycle());
  provider.setFixHandler(async (batch) => void fixes.push(...batch));
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('update modes', () => {
  it('delivers watched locations in foreground mode', async () => {
    const expectedFix = buildFix({ speedKmh: 36, headingDeg: 90 });
    await provider.setUpdateMode('foreground');

    await emitWatchLocation(toLocationObject(expectedFix));

    expect(fixes).toEqual([expectedFix]);
  });

  it('requests uninterrupted 1 Hz updates in background mode', async () => {
    await provider.setUpdateMode('background');

    expect([...nativeLocation.registeredTasks.values()]).toMatchObject([
      {
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { killServiceOnDestroy: false },
      },
    ]);
  });

  it('starts each source before it stops the previous one', async () => {
    await provider.setUpdateMode('foreground');
    await provider.setUpdateMode('background');
    await provider.setUpdateMode('foreground');

    expect(nativeLocation.sourceCounts).toEqual([1, 2, 1, 2, 1]);
  });

  it('applies overlapping mode changes in call order', async () => {
    const modes = ['foreground', 'background', 'foreground', 'off'] as const;

    await Promise.all(modes.map((mode) => provider.setUpdateMode(mode)));

    expect(nativeLocation.sourceCounts.at(-1)).toBe(0);
  });

  it('keeps one watch when foreground mode is repeated', async () => {
    await provider.setUpdateMode('foreground');
    await provider.setUpdateMode('foreground');

    expect(nativeLocation.watchCallbacks.size).toBe(1);
  });

  it.each(['off', 'foreground'] as const)(
    'stops the task of a killed process in mode %s',
    async (mode) => {
      await provider.setUpdateMode('background');

      await createExpoLocationProvider(logger, new FakeAppLifecycle()).setUpdateMode(mode);

      expect(nativeLocation.registeredTasks.size).toBe(0);
    },
  );

  it('stops the task even when the watch fails to start', async () => {
    await provider.setUpdateMode('background');
    nativeLocation.isServiceEnabled = false;

    await expect(provider.setUpdateMode('foreground')).rejects.toThrow();

    expect(nativeLocation.registeredTasks.size).toBe(0);
  });

  it('keeps the watch when the task fails to start', async () => {
    await provider.setUpdateMode('foreground');
    nativeLocation.isServiceEnabled = false;

    await expect(provider.setUpdateMode('background')).rejects.toThrow();

    expect(nativeLocation.watchCallbacks.size).toBe(1);
  });
});

describe('restartUpdates', () => {
  it('replaces the watch in foreground mode', async () => {
    await provider.setUpdateMode('foreground');

    await provider.restartUpdates();

    expect(nativeLocation.sourceCounts).toEqual([1, 2, 1]);
  });

  it('registers the task again without stopping it while the app is in the background', async () => {
    await provider.setUpdateMode('background');
    nativeLocation.isInForeground = false;

    await provider.restartUpdates();

    expect(nativeLocation).toMatchObject({ taskStartCount: 2, sourceCounts: [1, 1] });
  });

  it('starts no source in mode off', async () => {
    await provider.restartUpdates();

    expect(nativeLocation.sourceCounts).toEqual([]);
  });
});

describe('task callback', () => {
  beforeEach(() => provider.setUpdateMode('background'));

  it('stays pending until the fix handler resolves', async () => {
    const onTaskEnd = jest.fn();
    provider.setFixHandler(() => new Promise((resolve) => setTimeout(resolve, 100)));

    void executeTasks({ locations: [toLocationObject(buildFix())] }).then(onTaskEnd);

    await jest.advanceTimersByTimeAsync(99);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('logs a failure of the fix handler', async () => {
    const error = new Error('disk full');
    provider.setFixHandler(() => Promise.reject(error));

    await executeTasks({ locations: [toLocationObject(buildFix())] });

    expect(logger.errors).toMatchObject([{ error }]);
  });

  it('logs an error event, which has no locations', async () => {
    await executeTasks(null, { code: 1, message: 'denied' });

    expect(logger.errors).toMatchObject([{ error: { code: 1 } }]);
  });

  it('ignores the error that iOS reports while it has no fix', async () => {
    await executeTasks(null, { code: 0, message: 'location unknown' });

    expect(logger.errors).toEqual([]);
  });
});

describe('conversion', () => {
  it.each([
    [{ speed: -1 }, { speedKmh: null }],
    [{ speed: null }, { speedKmh: null }],
    [{ speed: 0 }, { speedKmh: 0 }],
    [{ heading: -1 }, { headingDeg: null }],
    [{ heading: 0 }, { headingDeg: Platform.OS === 'android' ? null : 0 }],
    [{ accuracy: null }, { accuracyM: 0 }],
  ])('converts %j to %j', async (coords, expectedFields) => {
    expect(await deliverCoords(coords)).toMatchObject(expectedFields);
  });
});

describeOnPlatform('android', () => {
  let resolvePrompt: (status: PermissionStatus) => void;

  async function resolveNotificationPrompt(status: PermissionStatus) {
    resolvePrompt(status);
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
    await provider.setUpdateMode('background');
    await jest.advanceTimersByTimeAsync(0);
  });

  it('starts the task before the notification prompt resolves', () => {
    expect(nativeLocation.registeredTasks.size).toBe(1);
  });

  it('restarts the task when notifications are granted', async () => {
    await resolveNotificationPrompt('granted');

    expect(nativeLocation.taskStartCount).toBe(2);
  });

  it('does not restart a task that stopped during the notification prompt', async () => {
    await provider.setUpdateMode('off');

    await resolveNotificationPrompt('granted');

    expect(nativeLocation.registeredTasks.size).toBe(0);
  });

  it('delays the background prompt until the notification prompt resolves', async () => {
    void provider.requestBackgroundPermission();

    await jest.advanceTimersByTimeAsync(0);
    expect(nativeLocation.prompts).toEqual([]);
    await resolveNotificationPrompt('denied');
    expect(nativeLocation.prompts).toEqual(['background']);
  });
});
