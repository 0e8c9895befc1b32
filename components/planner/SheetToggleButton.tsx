import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStrings } from '@/hooks/use-strings';

/** Expands and collapses the enclosing sheet, for users who cannot drag it. */
export function SheetToggleButton(): ReactElement {
  const strings = useStrings().planner;
  const isLargeText = useIsLargeText();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  const [isExpanded, setIsExpanded] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isPastMidpoint, wasPastMidpoint) => {
      if (isPastMidpoint !== wasPastMidpoint) scheduleOnRN(setIsExpanded, isPastMidpoint);
    },
  );

  const label = isExpanded ? strings.showMap : strings.details;
  const toggleSheet = isExpanded ? collapse : expand;
  // A label would take a second row from the collapsed sheet.
  if (isLargeText)
    return (
      <View style={styles.centred}>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={label}
          color="tint"
          onPress={toggleSheet}
        />
      </View>
    );
  return <Button label={label} variant="outlined" onPress={toggleSheet} />;
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
