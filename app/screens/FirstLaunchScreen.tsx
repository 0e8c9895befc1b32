import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { FirstDownloadCard } from '@/components/packages/FirstDownloadCard';
import { DisclaimerCard } from '@/components/settings/DisclaimerCard';
import { Landscape } from '@/components/settings/Landscape';
import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { ThemedText } from '@/components/ui/ThemedText';
import { LANDSCAPE_COLORS } from '@/constants/landscape';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useCatalogRefresh } from '@/hooks/use-map-package';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { APP_NAME } from '@/locales/settings';

const TAGLINE_WIDTH = 210;

export function FirstLaunchScreen(): ReactElement {
  const { name, colors } = useTheme();
  const { settings } = useStrings();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  useCatalogRefresh();

  // On a small screen the download's buttons start below the fold, and each notice pushes them further down.
  useEffect(() => {
    if (isShortWindow && isDisclaimerAccepted) scrollViewRef.current?.scrollToEnd();
  }, [isShortWindow, isDisclaimerAccepted, contentHeight]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: LANDSCAPE_COLORS[name].skyTop }]}>
      <View style={styles.toolbar}>
        <View style={styles.languagePicker}>
          <LanguagePicker />
        </View>
        <EmergencyButton />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <Landscape>
          <View style={styles.titles}>
            <ThemedText role="heading" variant="display" style={styles.appName}>
              {APP_NAME}
            </ThemedText>
            <ThemedText style={{ maxWidth: TAGLINE_WIDTH * fontScale }}>{settings.tagline}</ThemedText>
          </View>
        </Landscape>
        <View
          style={[
            styles.cards,
            { paddingBottom: insets.bottom + SPACING.lg, backgroundColor: colors.background },
          ]}
        >
          <DisclaimerCard />
          <FirstDownloadCard />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  languagePicker: { minWidth: 176, flexShrink: 1 },
  content: { flexGrow: 1 },
  titles: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  appName: { fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  cards: {
    marginTop: -RADIUS.lg,
    padding: SPACING.lg,
    gap: SPACING.md,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
});
