import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import type { OperatingSystem } from '../types/device';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export const operatingSystem: OperatingSystem = {
  overrideColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator ?? '.',
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public URL for the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  openUrl: (url) => Linking.openURL(url),
};
