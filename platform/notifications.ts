import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationContent, PermissionStatus } from '@/core/adapters';

const NOTIFICATION_ID = 'background-location';

// Notifee warns when an event arrives without a handler. A press only has to open the app, which the system does.
notifee.onBackgroundEvent(async () => {});

function convertSettings({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android reports `denied` until the permission has been requested. */
export async function getNotificationPermission(): Promise<PermissionStatus> {
  return convertSettings(await notifee.getNotificationSettings());
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  return convertSettings(
    await notifee.requestPermission({ alert: true, badge: false, sound: false, carPlay: false }),
  );
}

/** iOS only: on Android, expo-location's foreground service posts the notification. */
export async function showLocationNotification({ title, body }: NotificationContent): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    ios: { foregroundPresentationOptions: { banner: false, list: true, sound: false, badge: false } },
  });
}

export async function hideLocationNotification(): Promise<void> {
  if (Platform.OS === 'ios') await notifee.cancelNotification(NOTIFICATION_ID);
}
