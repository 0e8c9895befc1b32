import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: 'filled' | 'outlined' | 'text';
  tone?: 'tint' | 'danger';
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const OUTLINE_WIDTH = 1.5;
const FILLED_COLORS = {
  tint: { background: 'tintSolid', content: 'onTint' },
  danger: { background: 'dangerSolid', content: 'onDanger' },
} as const;

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'tint',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? FILLED_COLORS[tone].content : tone;
  const isLarge = size === 'large';
  const isInRow = use(IsInButtonRowContext);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        isInRow && styles.inRow,
        variant === 'filled' && { backgroundColor: colors[FILLED_COLORS[tone].background] },
        variant === 'outlined' && [styles.outlined, { borderColor: colors[tone] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isLarge ? 28 : 20} color={contentColor} />}
      <ThemedText variant={isLarge ? 'figure' : 'bodyStrong'} color={contentColor} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 18,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  outlined: { borderWidth: OUTLINE_WIDTH, paddingVertical: SPACING.sm - OUTLINE_WIDTH },
  large: { minHeight: 64 },
  // A row stretches its buttons, so their padding only decides when it wraps.
  inRow: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
