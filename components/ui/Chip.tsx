import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  /** Omit for a chip that acts as a plain button. */
  isSelected?: boolean;
}

export function Chip({ label, icon, onPress, isSelected }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'tint' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.tintFill, borderColor: colors.tint }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <ThemedText variant={isSelected ? 'detailStrong' : 'detail'} color={contentColor}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
