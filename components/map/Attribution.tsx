import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { ScaleBar } from './ScaleBar';

const CREDITED_THEMES = ['roads', 'placeNames', 'coastline'];

/** The scale bar and a short credit from the catalog. A press opens the full list in About. */
export function Attribution(): ReactElement {
  const { colors } = useTheme();
  const { map } = useStrings();
  const navigation = useAppNavigation();
  const sources = useInstalledPackage('base')?.entry.sources ?? [];
  const credits = sources
    .filter(({ theme }) => CREDITED_THEMES.includes(theme))
    .map(({ attribution }) => attribution.split(',')[0]);

  return (
    <Touchable
      accessibilityHint={map.attribution}
      onPress={() => navigation.navigate('About')}
      style={styles.target}
    >
      <ScaleBar />
      <ThemedText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={[styles.credit, { backgroundColor: colors.mapLabelFill }]}
      >
        {[...new Set(credits)].join(' · ')}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    minHeight: MIN_TARGET_SIZE,
    gap: SPACING.xs,
  },
  credit: {
    fontSize: 11,
    lineHeight: 15,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    overflow: 'hidden',
  },
});
