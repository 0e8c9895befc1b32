import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '@/core/adapters';
import { getNotificationPermission, requestNotificationPermission } from './notifications';

async function convertForegroundResponse({
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): Promise<PermissionStatus> {
  if (status !== 'granted') return status;
  if (!(await Location.hasServicesEnabledAsync())) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

const PERMISSION_CALLS: Record<
  PermissionName,
  Record<'getStatus' | 'showPrompt', () => Promise<PermissionStatus>>
> = {
  foregroundLocation: {
    getStatus: async () => convertForegroundResponse(await Location.getForegroundPermissionsAsync()),
    showPrompt: async () => convertForegroundResponse(await Location.requestForegroundPermissionsAsync()),
  },
  backgroundLocation: {
    getStatus: async () => (await Location.getBackgroundPermissionsAsync()).status,
    showPrompt: async () => (await Location.requestBackgroundPermissionsAsync()).status,
  },
  notifications: { getStatus: getNotificationPermission, showPrompt: requestNotificationPermission },
};

export const permissions: Permissions = {
  getStatus: (name) => PERMISSION_CALLS[name].getStatus(),
  async requestPermission(name) {
    const { getStatus, showPrompt } = PERMISSION_CALLS[name];
    // On Android even a request that shows nothing pauses the activity.
    return (await getStatus()) === 'granted' ? 'granted' : showPrompt();
  },
  async openSystemSettings() {
    // On Android the app's own settings page has no switch for the device's location services.
    const areServicesOff = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
    await (areServicesOff
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings());
  },
};

/** Android's quick settings and an iOS prompt can change a permission without sending the app to the background. */
export function watchSystemOverlays(onChange: () => void): void {
  AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', onChange);
}
