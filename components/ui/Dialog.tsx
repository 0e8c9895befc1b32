import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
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

const TITLE_ID = 'dialog-title';
const IsModalOpenContext = createContext(false);

/**
 * One modal for dialogs that replace each other. iOS cannot present a modal while another is being dismissed,
 * so wrap such dialogs in this component.
 */
export function DialogSequence({
  onCancel,
  children,
}: Pick<DialogProps, 'onCancel' | 'children'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={TITLE_ID}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <IsModalOpenContext value>{children}</IsModalOpenContext>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A modal dialog, open while mounted. Unlike a system alert, it follows the night theme. */
export function Dialog({ title, message, onCancel, children }: DialogProps): ReactElement {
  const card = (
    <Card isFloating style={styles.card}>
      <ThemedText id={TITLE_ID} role="heading" variant="subtitle">
        {title}
      </ThemedText>
      {message ? <ThemedText color="textMuted">{message}</ThemedText> : null}
      {children}
    </Card>
  );
  return use(IsModalOpenContext) ? card : <DialogSequence onCancel={onCancel}>{card}</DialogSequence>;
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
