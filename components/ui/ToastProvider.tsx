import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { ToastContext } from '@/hooks/use-toast';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + SPACING.md }]}>
          <Card testID="toast" isFloating style={styles.toast}>
            <ThemedText variant="bodyStrong">{toast.message}</ThemedText>
          </Card>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'none' },
  toast: { paddingVertical: SPACING.md, alignItems: 'center' },
});
