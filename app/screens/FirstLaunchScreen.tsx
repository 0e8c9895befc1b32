import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { FirstDownloadCard } from '@/components/packages/FirstDownloadCard';
import { AppTitle } from '@/components/settings/AppTitle';
import { DisclaimerCard } from '@/components/settings/DisclaimerCard';
import { Landscape } from '@/components/settings/Landscape';
import { LanguagePicker } from '@/components/settings/LanguagePicker';
import { LANDSCAPE_COLORS } from '@/constants/landscape';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useCatalogRefresh } from '@/hooks/use-map-package';
import { useSetting } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';

export function FirstLaunchScreen(): ReactElement {
  const { name, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  useCatalogRefresh();

  // In a short window the download's buttons are outside the viewport, and each notice moves them further down.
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
          <AppTitle />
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
  cards: {
    marginTop: -RADIUS.lg,
    padding: SPACING.lg,
    gap: SPACING.md,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
});
