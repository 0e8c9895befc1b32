import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SectionHeading } from '@/components/ui/ListSection';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import { SPACING } from '@/constants/theme';
import type { PoiType } from '@/core/places/place';
import { useStrings } from '@/hooks/use-strings';

const CHIP_TYPES: PoiType[] = [
  'hut',
  'campsite',
  'fuel',
  'waterfall',
  'hotSpring',
  'pool',
  'viewpoint',
  'shelter',
];

interface CategoryChipsProps {
  /** Leaves room above the keyboard for the content that follows. */
  isSingleRow?: boolean;
  onSearch(query: string): void;
}

/** A chip searches for its own label, which the index reads as a category word. */
export function CategoryChips({ isSingleRow = false, onSearch }: CategoryChipsProps): ReactElement {
  const { search } = useStrings();
  const chips = CHIP_TYPES.map((type) => (
    <Chip
      key={type}
      label={search.groups[type]}
      icon={PLACE_SYMBOLS[type].icon}
      onPress={() => onSearch(search.groups[type])}
    />
  ));
  return (
    <View>
      <SectionHeading title={search.nearby} />
      {isSingleRow ? <ChipScroller>{chips}</ChipScroller> : <View style={styles.chips}>{chips}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
