import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/**
 * Without a key the Android map crashes on mount, so generating the Android project fails instead.
 * iOS builds and bundle exports need no key.
 */
export const withGoogleMapsKey: ConfigPlugin = (config) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();
  config.plugins = [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]];
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (!androidGoogleMapsApiKey) {
        throw new Error('GOOGLE_MAPS_API_KEY is required for an Android build (see docs/setup.md)');
      }
      return modConfig;
    },
  ]);
};
