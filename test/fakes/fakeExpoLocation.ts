// Replaces expo-location and expo-task-manager under Jest, with the failures of their native code.
import type {
  LocationCallback,
  LocationErrorCallback,
  LocationObject,
  LocationTaskOptions,
} from 'expo-location';
import type { TaskManagerError, TaskManagerTaskExecutor } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationFix } from '../../src/types/location';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function createNativeState() {
  return {
    foregroundPermission: GRANTED as object,
    backgroundPermission: GRANTED as object,
    isServiceEnabled: true,
    isInForeground: true,
    prompts: [] as string[],
    /** The callback of each running watch, with its error handler. */
    watchCallbacks: new Map<LocationCallback, LocationErrorCallback>(),
    definedTasks: new Map<string, TaskManagerTaskExecutor>(),
    registeredTasks: new Map<string, LocationTaskOptions>(),
    taskStartCount: 0,
    /** The number of running watches and tasks after each change. */
    sourceCounts: [] as number[],
  };
}

export const nativeLocation = createNativeState();

export function resetNativeLocation() {
  Object.assign(nativeLocation, createNativeState());
}

function recordSourceCount() {
  const { sourceCounts, watchCallbacks, registeredTasks } = nativeLocation;
  sourceCounts.push(watchCallbacks.size + registeredTasks.size);
}

function assertServiceEnabled() {
  if (!nativeLocation.isServiceEnabled) throw new Error('Location services are disabled');
}

export const expoLocationModule = {
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: async () => nativeLocation.foregroundPermission,
  getBackgroundPermissionsAsync: async () => nativeLocation.backgroundPermission,
  requestForegroundPermissionsAsync: async () => nativeLocation.prompts.push('foreground'),
  requestBackgroundPermissionsAsync: async () => nativeLocation.prompts.push('background'),
  hasServicesEnabledAsync: async () => nativeLocation.isServiceEnabled,
  hasStartedLocationUpdatesAsync: async (name: string) => nativeLocation.registeredTasks.has(name),
  async watchPositionAsync(
    _options: unknown,
    callback: LocationCallback,
    onError: LocationErrorCallback,
  ) {
    assertServiceEnabled();
    nativeLocation.watchCallbacks.set(callback, onError);
    recordSourceCount();
    return {
      remove() {
        nativeLocation.watchCallbacks.delete(callback);
        recordSourceCount();
      },
    };
  },
  async startLocationUpdatesAsync(name: string, options: LocationTaskOptions) {
    assertServiceEnabled();
    // LocationModule.kt, as patched.
    const needsService = Platform.OS === 'android' && !nativeLocation.registeredTasks.has(name);
    if (needsService && !nativeLocation.isInForeground) {
      throw new Error('A foreground service cannot be started from the background');
    }
    nativeLocation.registeredTasks.set(name, options);
    nativeLocation.taskStartCount += 1;
    recordSourceCount();
  },
  async stopLocationUpdatesAsync(name: string) {
    if (!nativeLocation.registeredTasks.delete(name)) throw new Error(`Task ${name} not found`);
    recordSourceCount();
  },
};

export const expoTaskManagerModule = {
  defineTask(name: string, executor: TaskManagerTaskExecutor) {
    nativeLocation.definedTasks.set(name, executor);
  },
};

export function toLocationObject(fix: LocationFix, coords = {}): LocationObject {
  return {
    timestamp: fix.ts,
    coords: {
      latitude: fix.lat,
      longitude: fix.lon,
      speed: fix.speedKmh === null ? -1 : fix.speedKmh / 3.6,
      accuracy: fix.accuracyM,
      heading: fix.headingDeg ?? -1,
      altitude: 0,
      altitudeAccuracy: 0,
      ...coords,
    },
  };
}

/** Runs the callback of every registered task, as the operating system does. */
export async function executeTasks(
  data: { locations: LocationObject[] } | null,
  error: TaskManagerError | null = null,
) {
  for (const taskName of nativeLocation.registeredTasks.keys()) {
    const executor = nativeLocation.definedTasks.get(taskName)!;
    await executor({ data, error, executionInfo: { eventId: 'event', taskName } });
  }
}

export async function emitWatchLocation(location: LocationObject) {
  for (const callback of nativeLocation.watchCallbacks.keys()) await callback(location);
}

/** LocationsStreamer.swift: an error ends the stream. A suspended app may not receive the event. */
export function endWatches({ isErrorDelivered }: { isErrorDelivered: boolean }) {
  const errorHandlers = [...nativeLocation.watchCallbacks.values()];
  nativeLocation.watchCallbacks.clear();
  if (isErrorDelivered) errorHandlers.forEach((onError) => onError('Cannot obtain location'));
}
