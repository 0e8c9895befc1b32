import '@/test/native-mocks/phone-modules';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { permissions } from './permissions';

beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(true));

test('reports location as denied while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await permissions.getStatus('foregroundLocation')).toBe('denied');
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'reports approximate location %j as such',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', ...details });
    expect(await permissions.getStatus('foregroundLocation')).toBe('approximate');
  },
);

test('opens the settings page that can turn location services on', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await permissions.openSystemSettings();
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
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
