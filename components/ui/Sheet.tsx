import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsScrolled } from '@/hooks/use-is-scrolled';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { ResizeHandle, SheetHandle } from './SheetHandle';
import { ThemedText } from './ThemedText';

/** The strip of map that stays visible above a fully expanded sheet; it holds the Emergency button. */
const TOP_GAP = 68;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  onClose(): void;
  /** Opens at this height and drags up to full height. Without it the sheet fits its content. */
  collapsedHeight?: number;
  /** False when an accidental drag must not discard the sheet's content. */
  isDragToCloseEnabled?: boolean;
  onHeaderLayout?: ViewProps['onLayout'];
  ref?: Ref<BottomSheet>;
}

/** A draggable sheet over the map. It is open while mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  actions,
  onClose,
  collapsedHeight,
  isDragToCloseEnabled = true,
  onHeaderLayout,
  ref,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(
    () => (collapsedHeight ? [collapsedHeight, '100%'] : undefined),
    [collapsedHeight],
  );
  const { isScrolled, onScroll } = useIsScrolled();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  useImperativeHandle(ref, () => sheetRef.current!);
  useBackButton(onClose);

  /** The library also reports a close when `collapsedHeight` changes just as the sheet starts to collapse. */
  function handleSheetClose(): void {
    if (isDragToCloseEnabled) onClose();
    else sheetRef.current?.collapse();
  }

  /** A collapsed sheet cannot scroll, so it must show the top of its content. */
  function resetScrollIfCollapsed(snapIndex: number): void {
    if (snapPoints && snapIndex === 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      enablePanDownToClose={isDragToCloseEnabled}
      topInset={insets.top + TOP_GAP}
      onChange={resetScrollIfCollapsed}
      onClose={handleSheetClose}
      handleComponent={snapPoints ? ResizeHandle : SheetHandle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.background }]}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={[0]}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
      >
        <View style={{ backgroundColor: colors.background }}>
          <View style={styles.header} onLayout={onHeaderLayout}>
            {leading}
            <View style={styles.titles}>
              <ThemedText role="heading" variant="subtitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {title}
              </ThemedText>
              {subtitle ? (
                <ThemedText variant="detail" color="textMuted" maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </ThemedText>
              ) : null}
            </View>
            <View style={styles.actions}>
              {actions}
              <IconButton icon="close" label={strings.common.close} onPress={onClose} color="textMuted" />
            </View>
          </View>
          <Divider isVisible={isScrolled} />
        </View>
        <View style={styles.content}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { ...FLOATING_SHADOW, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
});
