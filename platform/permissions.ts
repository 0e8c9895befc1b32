import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '@/core/adapters';
import { getNotificationPermission, requestNotificationPermission } from './notifications';

async function convertForegroundResponse({ status }: Location.PermissionResponse): Promise<PermissionStatus> {
  return status === 'granted' && !(await Location.hasServicesEnabledAsync()) ? 'denied' : status;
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
  openSystemSettings: () => Linking.openSettings(),
};
