import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationAccess, LocationPermission } from '../types/location';

const ANDROID_13_API_LEVEL = 33;

/** The system permissions that location updates and their Android notification need. */
export class LocationPermissions {
  // An Android activity holds one permission listener, so overlapping requests lose a result.
  private readonly promptMutex = new Mutex();
  private hasRequestedForeground = false;
  private hasRequestedNotifications = false;

  async getAccess(): Promise<LocationAccess> {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: this.getPermission(foreground, background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isServiceEnabled,
    };
  }

  async requestForegroundPermission(): Promise<void> {
    await this.promptMutex.runExclusive(() => Location.requestForegroundPermissionsAsync());
    this.hasRequestedForeground = true;
  }

  async requestBackgroundPermission(): Promise<void> {
    await this.promptMutex.runExclusive(() => Location.requestBackgroundPermissionsAsync());
  }

  /** Prompts at most once per launch. Resolves to true only when this call obtained the grant. */
  async requestNotificationPermission(): Promise<boolean> {
    const isRequired = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
    if (!isRequired || this.hasRequestedNotifications) return false;
    this.hasRequestedNotifications = true;

    const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
    if (await PermissionsAndroid.check(permission)) return false;
    const status = await this.promptMutex.runExclusive(() =>
      PermissionsAndroid.request(permission),
    );
    return status === 'granted';
  }

  private getPermission(
    foreground: Location.PermissionResponse,
    background: Location.PermissionResponse,
  ): LocationPermission {
    if (foreground.granted) return background.granted ? 'always' : 'whileUsing';
    if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    // Android reports an expired "Only this time" grant as denied, although it would prompt again.
    return foreground.canAskAgain && !this.hasRequestedForeground ? 'undetermined' : 'denied';
  }
}
