import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { ROAD_GROUPS, type RoadFilter, type RoadListSection } from '@/core/conditions/road-list';
import { useStrings } from '@/hooks/use-strings';

const MAX_QUERY_LENGTH = 80;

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
      <TextField
        label={strings.filter}
        icon="magnify"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          filter.query !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={strings.clearFilter}
              onPress={() => onChange({ ...filter, query: '' })}
            />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
