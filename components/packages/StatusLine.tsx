import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ColorName } from '@/constants/theme';

interface StatusLineProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function StatusLine({ icon, label, color = 'textMuted' }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <ThemedText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
