import '@/test/native-mocks/phone-modules';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import * as Location from 'expo-location';
import { permissions } from './permissions';

test('reports location as denied while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await permissions.getStatus('foregroundLocation')).toBe('denied');
});

test('does not prompt for a granted permission', async () => {
  await permissions.requestPermission('foregroundLocation');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
])('converts notification status %s to %s', async (name, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus[name] });
  expect(await permissions.getStatus('notifications')).toBe(expected);
});
