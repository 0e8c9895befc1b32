import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called by the cancel button and by Android's back button. */
  onCancel(): void;
}

/** A modal dialog, open while mounted. Unlike a system alert, it follows the night theme. */
export function Dialog({ title, message, onCancel, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card isFloating style={styles.card}>
            <ThemedText role="heading" variant="subtitle">
              {title}
            </ThemedText>
            {message ? <ThemedText color="textMuted">{message}</ThemedText> : null}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 64,
  },
  card: { width: '100%', maxWidth: 350, borderRadius: RADIUS.lg, padding: 20 },
});
