import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { LocationPermissions } from './locationPermissions';
import { messages } from '../i18n';
import { fixedColors } from '../theme';
import type { AppLifecycle, Logger } from '../types/device';
import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationProvider,
  LocationUpdateMode,
} from '../types/location';
import { KMH_PER_MPS } from '../utils/units';

/** The operating system stores the registration under this name, across app updates. */
const TASK_NAME = 'pacenote-location';
/** `kCLErrorLocationUnknown`: a transient error while iOS has no fix. */
const LOCATION_UNKNOWN_ERROR_CODE = 0;
const WATCH_RETRY_DELAY_MS = 2000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Any larger value suppresses the fixes of a stopped car.
  distanceInterval: 0,
  // Declining Android's accuracy dialog would reject the watch, although GPS works without it.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, and iOS does not resume paused updates.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: messages.app.locationNotification.title,
    notificationBody: messages.app.locationNotification.body,
    notificationColor: fixedColors.primaryFill,
    killServiceOnDestroy: false,
  },
};

type TaskEvent = TaskManager.TaskManagerTaskBody<{ locations: Location.LocationObject[] }>;

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  // A missing value is negative on iOS and 0 on Android. Speed 0 is kept: the car may be stopped.
  const { speed, heading } = coords;
  const hasHeading = heading !== null && (Platform.OS === 'android' ? heading > 0 : heading >= 0);
  return {
    ts: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedKmh: speed !== null && speed >= 0 ? speed * KMH_PER_MPS : null,
    accuracyM: coords.accuracy ?? 0,
    headingDeg: hasHeading ? heading : null,
  };
}

class ExpoLocationProvider implements LocationProvider {
  private readonly modeMutex = new Mutex();
  private readonly permissions = new LocationPermissions();
  private mode: LocationUpdateMode = 'off';
  private fixHandler: FixHandler | null = null;
  private watch: Location.LocationSubscription | null = null;

  constructor(
    private readonly logger: Logger,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  setFixHandler(handler: FixHandler): void {
    this.fixHandler = handler;
  }

  /**
   * The new source starts before the old one stops, so no fix is missed. Repeating a mode restarts
   * its source, which a source needs after location services were off.
   */
  async setUpdateMode(mode: LocationUpdateMode): Promise<void> {
    await this.modeMutex.runExclusive(async () => {
      if (mode === 'background') {
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
        this.replaceWatch(null);
        this.mode = mode;
        return;
      }
      this.mode = mode;
      try {
        this.replaceWatch(mode === 'foreground' ? await this.startWatch() : null);
      } finally {
        await this.stopTask();
      }
    });
    // Not awaited: a recording must not wait for the result of a permission prompt.
    if (mode === 'background') void this.showServiceNotification();
  }

  /**
   * Never stops the task, because Android cannot start its foreground service from the background.
   * The expo-location patch allows registering a running task again there.
   */
  restartUpdates(): Promise<void> {
    return this.modeMutex.runExclusive(async () => {
      if (this.mode === 'foreground') this.replaceWatch(await this.startWatch());
      if (this.mode === 'background') {
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      }
    });
  }

  getAccess(): Promise<LocationAccess> {
    return this.permissions.getAccess();
  }

  requestForegroundPermission(): Promise<void> {
    return this.permissions.requestForegroundPermission();
  }

  requestBackgroundPermission(): Promise<void> {
    return this.permissions.requestBackgroundPermission();
  }

  /** The system can suspend the process once this resolves. */
  async handleTaskEvent({ data, error }: TaskEvent): Promise<void> {
    if (!error) {
      await this.deliverLocations(data.locations);
    } else if (error.code !== LOCATION_UNKNOWN_ERROR_CODE) {
      this.logger.logError('The location task reported an error', error);
    }
  }

  /** An iOS watch ends on any error, including the one that a suspended app receives. */
  restartWatch(): void {
    if (this.mode !== 'foreground') return;
    this.restartUpdates().catch((error: unknown) => {
      this.logger.logError('Failed to restart the location watch', error);
    });
  }

  private async deliverLocations(locations: Location.LocationObject[]): Promise<void> {
    try {
      await this.fixHandler?.(locations.map(convertLocation));
    } catch (error) {
      this.logger.logError('The fix handler failed', error);
    }
  }

  private startWatch(): Promise<Location.LocationSubscription> {
    return Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => this.deliverLocations([location]),
      (reason) => this.handleWatchError(reason),
    );
  }

  private handleWatchError(reason: string): void {
    this.logger.logError('The location watch reported an error', reason);
    setTimeout(() => {
      if (this.appLifecycle.isInForeground()) this.restartWatch();
    }, WATCH_RETRY_DELAY_MS);
  }

  private replaceWatch(watch: Location.LocationSubscription | null): void {
    this.watch?.remove();
    this.watch = watch;
  }

  private async stopTask(): Promise<void> {
    // A registration persists after the process ends, and stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  /** Android drops a notification posted without permission, so a grant restarts the task. */
  private async showServiceNotification(): Promise<void> {
    try {
      if (await this.permissions.requestNotificationPermission()) await this.restartUpdates();
    } catch (error) {
      this.logger.logError('Failed to show the foreground service notification', error);
    }
  }
}

/** Call while the entry module loads: an event for an undefined task unregisters the task. */
export function createExpoLocationProvider(
  logger: Logger,
  appLifecycle: AppLifecycle,
): LocationProvider {
  const provider = new ExpoLocationProvider(logger, appLifecycle);
  TaskManager.defineTask(TASK_NAME, (event: TaskEvent) => provider.handleTaskEvent(event));
  appLifecycle.addChangeListener((isInForeground) => {
    if (isInForeground) provider.restartWatch();
  });
  return provider;
}
