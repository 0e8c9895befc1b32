import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { FilterField } from '@/components/ui/FilterField';
import { SPACING } from '@/constants/theme';
import { ROAD_GROUPS, type RoadFilter, type RoadListSection } from '@/core/conditions/road-list';
import { useStrings } from '@/hooks/use-strings';

interface RoadFilterBarProps {
  filter: RoadFilter;
  /** The matches in every group, for the chips' counts. */
  sections: RoadListSection[];
  onChange(filter: RoadFilter): void;
}

export function RoadFilterBar({ filter, sections, onChange }: RoadFilterBarProps): ReactElement {
  const strings = useStrings().conditions.roads;
  const chips = ROAD_GROUPS.map((group) => ({
    group,
    count: sections.find((section) => section.group === group)?.data.length ?? 0,
  })).filter(({ group, count }) => count > 0 || group === filter.group);

  return (
    <View style={styles.bar}>
      <FilterField
        label={strings.filter}
        clearLabel={strings.clearFilter}
        query={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipScroller>
        <Chip
          label={strings.fRoads}
          icon="terrain"
          isSelected={filter.isFRoadsOnly}
          onPress={() => onChange({ ...filter, isFRoadsOnly: !filter.isFRoadsOnly })}
        />
        {chips.map(({ group, count }) => (
          <Chip
            key={group}
            label={`${strings.groups[group]} ${count}`}
            isSelected={group === filter.group}
            onPress={() => onChange({ ...filter, group: group === filter.group ? null : group })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
});
