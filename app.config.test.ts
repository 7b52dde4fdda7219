import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { describe, expect, it } from 'vitest';

import { runExpoExecutable } from './dev/expoCli';

const [config, expoModules, reactNativeModules] = await Promise.all([
  runExpoExecutable('cli', ['config', '--type', 'introspect', '--json'], {
    GOOGLE_MAPS_API_KEY: ' maps-key ',
  }),
  runExpoExecutable('autolinking', ['resolve', '--platform', 'android', '--json']),
  runExpoExecutable('autolinking', ['react-native-config', '--platform', 'android', '--json']),
]).then((outputs) => outputs.map((output) => JSON.parse(output)));

function getPermissionNames(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  mergeRule?: 'remove',
) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** The permissions in the manifests of the autolinked npm packages. */
async function readLibraryPermissionNames() {
  const projects = [
    ...expoModules.modules.flatMap((module) => module.projects ?? []),
    ...Object.values(reactNativeModules.dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifests = await Promise.all(
    projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap((manifest) => getPermissionNames(manifest));
}

it('generates no router sitemap', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

describe('Info.plist', () => {
  const { infoPlist } = config._internal.modResults.ios;
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  it('declares only the background modes of recording and speech', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
  });

  it('has a purpose string for each linked API and no other', () => {
    expect(purposeKeys.toSorted()).toEqual([
      // A build phase of expo-dev-launcher removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('replaces the default purpose string of every plugin', () => {
    expect(purposeKeys.filter((key) => infoPlist[key].includes('$(PRODUCT_NAME)'))).toEqual([]);
  });

  it('allows cleartext traffic only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])(
    'supports the orientation %s',
    (name) => {
      expect(infoPlist.UISupportedInterfaceOrientations).toContain(`UIInterfaceOrientation${name}`);
    },
  );

  it('declares the scene life cycle that iOS 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('sets UIUserInterfaceStyle to Automatic', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = config._internal.modResults.android;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  it('has exactly the permissions in use once the libraries are merged', async () => {
    const libraryNames = await readLibraryPermissionNames();
    const mergedNames = new Set([...getPermissionNames(manifest), ...libraryNames]);
    getPermissionNames(manifest, 'remove').forEach((name) => mergedNames.delete(name));

    expect(libraryNames).not.toEqual([]);
    expect([...mergedNames].sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('disables backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('disables cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  it('declares no media service', () => {
    expect(application.service).toBeUndefined();
  });

  it('reads the Google Maps key from GOOGLE_MAPS_API_KEY', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it('does not lock the screenOrientation of the activity', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it('lists orientation in configChanges, so a rotation does not recreate the activity', () => {
    expect(application.activity[0].$['android:configChanges']).toContain('orientation|screenSize');
  });
});
