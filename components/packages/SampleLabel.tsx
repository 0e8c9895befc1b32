import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export function SampleLabel(): ReactElement {
  const { colors } = useTheme();
  const { common } = useStrings();
  return (
    <View style={[styles.label, { backgroundColor: colors.warningFill }]}>
      <Icon name="alert-outline" size={15} color="warning" />
      <ThemedText variant="captionStrong" color="warning" maxFontSizeMultiplier={1.3} style={styles.text}>
        {common.sampleMap}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
