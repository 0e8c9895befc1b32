import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useIsNavigating } from '@/hooks/use-navigator';
import { useTheme } from '@/hooks/use-theme';
import { ToastContext } from '@/hooks/use-toast';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;

function Toast({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // In navigation the turn and hazard banners must stay visible.
  const position = useIsNavigating()
    ? { bottom: insets.bottom + SPACING.xs }
    : { top: insets.top + SPACING.md };
  return (
    <View testID="toast" style={[styles.toast, position, { backgroundColor: colors.toast }]}>
      <ThemedText variant="detailStrong" color="onTint" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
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
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // With one line of text, it covers the map's search bar exactly.
  toast: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
    pointerEvents: 'none',
  },
  message: { textAlign: 'center' },
});
