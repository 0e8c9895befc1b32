import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export function SearchBar(): ReactElement {
  const { colors } = useTheme();
  const { map } = useStrings();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={map.search}
      onPress={() => navigation.navigate('Search')}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name="magnify" color="tint" />
      <ThemedText color="textMuted" numberOfLines={1} style={styles.label}>
        {map.search}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...FLOATING_SHADOW,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
  label: { flex: 1 },
});
