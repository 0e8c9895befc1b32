import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/ui/Button';
import { useStrings } from '@/hooks/use-strings';

/** Expands and collapses the enclosing sheet, for users who cannot drag it. */
export function SheetToggleButton(): ReactElement {
  const strings = useStrings().planner;
  const { animatedIndex, collapse, expand } = useBottomSheet();
  const [isExpanded, setIsExpanded] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isPastMidpoint, wasPastMidpoint) => {
      if (isPastMidpoint !== wasPastMidpoint) scheduleOnRN(setIsExpanded, isPastMidpoint);
    },
  );

  return (
    <Button
      label={isExpanded ? strings.showMap : strings.details}
      variant="outlined"
      onPress={isExpanded ? collapse : expand}
    />
  );
}
