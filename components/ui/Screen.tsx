import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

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
  const strings = useStrings();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      {!isTab && (
        <View style={styles.toolbar}>
          <IconButton icon="arrow-left" label={strings.common.back} onPress={navigation.goBack} />
          <View style={styles.fill} />
          {actions}
        </View>
      )}
      <View style={[styles.titleRow, isTab && styles.tabTitleRow]}>
        <ThemedText role="heading" variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </ThemedText>
        {isTab && actions}
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  tabTitleRow: { marginTop: SPACING.md, minHeight: MIN_TARGET_SIZE + SPACING.sm },
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
    gap: SPACING.lg,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
