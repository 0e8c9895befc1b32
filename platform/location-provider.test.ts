import '@/test/native-mocks/phone-modules';
import notifee from '@notifee/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { convertLocation } from './convert-location';
import { locationProvider } from './location-provider';

const COORDS = {
  latitude: 64,
  longitude: -19,
  accuracy: 5,
  altitude: 600,
  altitudeAccuracy: 8,
  speed: 2,
  heading: 90,
};
const NOTIFICATION = { title: 'Recording', body: 'A track is being recorded' };

beforeEach(() => jest.clearAllMocks());

test('labels a foreground altitude with the datum of the platform', () => {
  const expected = Platform.select({ ios: 'seaLevel', android: 'ellipsoid' });
  expect(convertLocation({ coords: COORDS, timestamp: 0 }, 'foreground').altitudeDatum).toBe(expected);
});

test('labels an altitude from the task as an ellipsoid height', () => {
  expect(convertLocation({ coords: COORDS, timestamp: 0 }, 'task').altitudeDatum).toBe('ellipsoid');
});

test('converts the markers for missing values to null', () => {
  const marker = Platform.select({ ios: -1, android: 0 });
  const coords = { ...COORDS, altitude: 0, altitudeAccuracy: marker, heading: marker };
  expect(convertLocation({ coords, timestamp: 0 }, 'task')).toMatchObject({
    altitudeM: null,
    courseDeg: null,
  });
});

test('drops a location with invalid coordinates', () => {
  expect(convertLocation({ coords: { ...COORDS, accuracy: -1 }, timestamp: 0 }, 'task')).toBeNull();
});

test('skips an unknown heading and normalizes a negative one', async () => {
  const onHeading = jest.fn();
  await locationProvider.watchHeading(onHeading);
  const [emitHeading] = Location.watchHeadingAsync.mock.lastCall;

  emitHeading({ trueHeading: -1 });
  emitHeading({ trueHeading: -8 });

  expect(onHeading.mock.calls).toEqual([[352]]);
});

test('requests background fixes each second without automatic pauses', async () => {
  await locationProvider.startBackgroundUpdates(NOTIFICATION);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: NOTIFICATION.title, notificationBody: NOTIFICATION.body },
  });
});

test('posts a notification only where no foreground service does', async () => {
  await locationProvider.startBackgroundUpdates(NOTIFICATION);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('does not stop a task that is not running, which would throw', async () => {
  await locationProvider.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
