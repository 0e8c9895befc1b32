import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { Touchable } from './Touchable';

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

/** A press toggles the sheet's height, because a screen reader cannot drag it. */
export function ResizeHandle(): ReactElement {
  const { common } = useStrings();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label={common.resizeSheet}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
    >
      <SheetHandle />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    marginVertical: SPACING.sm,
  },
});
