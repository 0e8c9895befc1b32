import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  /** Adds the shadow of a surface that floats over the map. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFloating && FLOATING_SHADOW,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
});
