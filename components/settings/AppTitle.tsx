import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useMapPackage } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';
import { APP_NAME } from '@/locales/settings';

const TAGLINE_WIDTH = 210;

/** The name and the tagline. A short window omits them during the download, whose card needs the height. */
export function AppTitle(): ReactElement {
  const { settings } = useStrings();
  const { fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const { downloadStatus } = useMapPackage('base');
  if (isShortWindow && downloadStatus) return <View style={styles.container} />;

  return (
    <View style={styles.container}>
      <ThemedText role="heading" variant="display" style={styles.appName}>
        {APP_NAME}
      </ThemedText>
      <ThemedText style={{ maxWidth: TAGLINE_WIDTH * fontScale }}>{settings.tagline}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  appName: { fontSize: 56, lineHeight: 64, letterSpacing: -1 },
});
