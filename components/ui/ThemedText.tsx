import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Text that is already large grows less, as it does in both platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  figure: 1.5,
  subtitle: 1.7,
};

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
