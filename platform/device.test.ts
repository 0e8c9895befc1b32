import '@/test/native-mocks/phone-modules';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Vibration } from 'react-native';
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
