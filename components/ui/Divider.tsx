import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

/** A hidden divider keeps its height, so that showing it moves nothing. */
export function Divider({ isVisible = true }: { isVisible?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border, opacity: isVisible ? 1 : 0 }}
    />
  );
}
