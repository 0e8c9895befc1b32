import '@/test/native-mocks/phone-modules';
import { NavigationBar } from 'expo-navigation-bar';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { device } from './device';

test('opens the dialler with a tel URL', async () => {
  await device.openDialler('112');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('shares a file by URI with the type for each platform', async () => {
  await device.shareFile({
    path: 'exports/track.gpx',
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.+track\.gpx$/), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

test('vibrates for a haptic in the background', () => {
  AppState.currentState = 'background';
  device.playHaptic('warning');
  expect(Vibration.vibrate).toHaveBeenCalled();
});

describe('a dark window theme', () => {
  beforeAll(() => device.setWindowTheme({ backgroundColor: 'black', isDark: true }));

  test('colours the root view', () => {
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('black');
  });

  test('selects light navigation buttons on Android only', () => {
    expect(NavigationBar.setStyle.mock.calls).toEqual(Platform.OS === 'android' ? [['light']] : []);
  });
});
