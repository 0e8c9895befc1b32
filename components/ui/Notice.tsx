import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

const TONES = {
  info: { icon: 'information-outline', color: 'tint', fill: 'tintFill' },
  success: { icon: 'check-circle-outline', color: 'success', fill: 'successFill' },
  warning: { icon: 'alert-outline', color: 'warning', fill: 'warningFill' },
  danger: { icon: 'alert-octagon-outline', color: 'danger', fill: 'dangerFill' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const appearance = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[appearance.fill] }, style]}>
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.color} />
      <View style={styles.content}>
        {title ? <ThemedText variant="detailStrong">{title}</ThemedText> : null}
        <ThemedText variant="detail">{message}</ThemedText>
        {action && <Button {...action} variant="outlined" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
