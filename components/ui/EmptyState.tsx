import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.tintFill }]}>
        <Icon name={icon} size={34} color="tint" />
      </View>
      <ThemedText variant="subtitle" style={styles.text}>
        {title}
      </ThemedText>
      {hint ? (
        <ThemedText color="textMuted" style={styles.text}>
          {hint}
        </ThemedText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  badge: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  text: { textAlign: 'center' },
  action: { minWidth: 140, marginTop: SPACING.md },
});
