import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager declares the `fetch` background mode, which the app does not use. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return modConfig;
  });
