import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import type { Device, HapticType } from '@/core/adapters';
import { getFile } from './file-system';

const HAPTICS: Record<HapticType, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Haptics fail without a vibrator, and window settings without an Android activity. Neither needs a response. */
function ignoreError(): void {}

export const device: Device = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  shareFile: ({ path, mimeType, uti }) => shareAsync(getFile(path).uri, { mimeType, UTI: uti }),
  async copyText(text) {
    await setStringAsync(text);
  },
  openDialler: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  playHaptic(type) {
    // iOS ignores feedback generators in the background, where navigation still has to warn.
    if (AppState.currentState === 'background') Vibration.vibrate();
    else HAPTICS[type]().catch(ignoreError);
  },
  acquireWakeLock(tag) {
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void deactivateKeepAwake(tag).catch(ignoreError);
  },
  setWindowTheme({ backgroundColor, isDark }) {
    setBackgroundColorAsync(backgroundColor).catch(ignoreError);
    if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
  },
  hideSplashScreen,
};
