import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings();
  return (
    <ActivityIndicator
      accessibilityLabel={strings.common.loading}
      color={colors.tint}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxl } });
