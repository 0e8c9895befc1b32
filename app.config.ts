import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BRAND_COLORS } from './constants/cairn';
import systemStrings from './locales/system/en.json';
import { version } from './package.json';
import { withBackupExclusion } from './plugins/with-backup-exclusion';
import { withoutBackgroundFetch } from './plugins/without-background-fetch';

const APPLICATION_ID = 'app.varda.iceland';
const mapHost = process.env.EXPO_PUBLIC_MAP_HOST ?? '';

if (process.env.NODE_ENV === 'production' && !mapHost.startsWith('https://')) {
  throw new Error(
    `A release build needs EXPO_PUBLIC_MAP_HOST set to the map host's https:// URL; got "${mapHost}"`,
  );
}

/** Added by the prebuild template, expo-file-system and Notifee for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

const config: ExpoConfig = {
  name: 'Varða',
  slug: 'varda',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './locales/system/en.json', is: './locales/system/is.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !mapHost.startsWith('https://'),
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLORS.background,
    },
    // expo-task-manager schedules persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-localization', { supportedLocales: ['en', 'is'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: systemStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: systemStrings.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icons/notification.png',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-day.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLORS.background,
        dark: { image: './assets/icons/splash-night.png', backgroundColor: BRAND_COLORS.nightBackground },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
  ],
};

export default withoutBackgroundFetch(withBackupExclusion(config));
