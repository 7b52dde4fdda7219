import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` background mode, which a location task does not use. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
