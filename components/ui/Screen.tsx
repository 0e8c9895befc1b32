import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useIsScrolled } from '@/hooks/use-is-scrolled';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';
import { useTheme } from '@/hooks/use-theme';
import { Divider } from './Divider';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False when the content is a virtualized list or a map, which then supplies its own padding. */
  isScrollable?: boolean;
}

/** A screen with a large title, clear of the safe areas. Screens outside the tab navigator get a back button. */
export function Screen({ title, actions, footer, isScrollable = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { isScrolled, onScroll } = useIsScrolled();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const isTab = useIsTabScreen();
  const bottomInset = isTab ? 0 : insets.bottom;
  // Content without a footer scrolls under the home indicator, and ends clear of it.
  const contentInset = isScrollable && !footer ? bottomInset : 0;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottomInset - contentInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and does not resize the window. A footer must not rise behind a dialog.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!footer}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeArea]}>
        <ScreenHeader title={title} actions={actions} hasBackButton={!isTab} />
        <Divider isVisible={isScrolled} />
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + contentInset }]}
            onScroll={onScroll}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <>
            <Divider isVisible={contentHeight > viewportHeight + SPACING.xl} />
            <View style={styles.footer}>{footer}</View>
          </>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    gap: SPACING.lg,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
