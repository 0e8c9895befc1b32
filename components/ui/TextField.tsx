import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A search or filter field shows an icon, and its label as the placeholder. */
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, trailing, error, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, name } = useTheme();
  return (
    <View style={styles.container}>
      {!icon && (
        <ThemedText variant="captionStrong" color="textMuted">
          {label}
        </ThemedText>
      )}
      <View style={[styles.field, { backgroundColor: colors.fill }]}>
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.tint}
          keyboardAppearance={name === 'night' ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <ThemedText role="alert" variant="detail" color="danger">
          {error}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
