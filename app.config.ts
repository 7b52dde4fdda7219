// Expo compiles only this file; the hook compiles the TypeScript that it imports.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidDataProtection } from './plugins/withAndroidDataProtection';
import { withAndroidTileCache } from './plugins/withAndroidTileCache';
import { withGoogleMapsKey } from './plugins/withGoogleMapsKey';
import { withoutBackgroundFetch } from './plugins/withoutBackgroundFetch';
import { fixedColors, palettes } from './src/theme/colors';

const APPLICATION_ID = 'app.pacenote';

/** Absolute, so that a project in another directory can extend this config. */
function getImagePath(name: string): string {
  return path.join(__dirname, 'assets/images', `${name}.png`);
}

const locationOptions = {
  locationWhenInUsePermission:
    'Pacenote uses your location to show where you are, measure your drives and guide you along a route.',
  locationAlwaysAndWhenInUsePermission:
    'Pacenote keeps recording your drive and speaking directions while the screen is locked.',
  // Only iOS 10 and earlier read this string.
  locationAlwaysPermission: false,
  // The App Store requires a string for every API that a linked library references.
  motionUsagePermission: 'Pacenote doesn’t use your motion activity and never asks for it.',
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: getImagePath('adaptive-icon-monochrome'),
};

const audioOptions = {
  // Required for the same reason as `motionUsagePermission`.
  microphonePermission: 'Pacenote doesn’t use your microphone and never asks for it.',
  recordAudioAndroid: false,
  // This would add a media service on Android. iOS gets the `audio` mode from `infoPlist`.
  enableBackgroundPlayback: false,
};

const splashScreenOptions = {
  image: getImagePath('splash-icon'),
  imageWidth: 200,
  backgroundColor: palettes.light.background,
  dark: { image: getImagePath('splash-icon'), backgroundColor: palettes.dark.background },
};

const config: ExpoConfig = {
  name: 'Pacenote',
  slug: 'pacenote',
  scheme: 'pacenote',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon'),
  primaryColor: fixedColors.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // Debug builds reach Metro through the local exception. Release URLs must be HTTPS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-icon'),
      monochromeImage: getImagePath('adaptive-icon-monochrome'),
      backgroundColor: fixedColors.primaryFill,
    },
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
    ],
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager's persisted jobs throw without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    // iOS 27 terminates an app without the scene life cycle at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-location', locationOptions],
    ['expo-audio', audioOptions],
    ['expo-splash-screen', splashScreenOptions],
    '@react-native-vector-icons/ionicons',
    '@react-native-vector-icons/material-icons',
  ],
};

export default withGoogleMapsKey(
  withAndroidTileCache(withAndroidDataProtection(withoutBackgroundFetch(config))),
);
