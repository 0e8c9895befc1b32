import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { FilterField } from '@/components/ui/FilterField';
import { SPACING } from '@/constants/theme';
import { DURATION_CLASSES, TRAIL_FEATURES, type TrailFilter } from '@/core/trails/trail-list';
import { useStrings } from '@/hooks/use-strings';

interface TrailFilterBarProps {
  filter: TrailFilter;
  onChange(filter: TrailFilter): void;
}

export function TrailFilterBar({ filter, onChange }: TrailFilterBarProps): ReactElement {
  const strings = useStrings().trails;
  return (
    <View style={styles.bar}>
      <FilterField
        label={strings.filter}
        clearLabel={strings.clearQuery}
        query={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipScroller>
        {DURATION_CLASSES.map((duration) => (
          <Chip
            key={duration}
            label={strings.durations[duration]}
            isSelected={filter.durations.includes(duration)}
            onPress={() => onChange({ ...filter, durations: xor(filter.durations, [duration]) })}
          />
        ))}
        {TRAIL_FEATURES.map((feature) => (
          <Chip
            key={feature}
            label={strings.features[feature]}
            isSelected={filter.features.includes(feature)}
            onPress={() => onChange({ ...filter, features: xor(filter.features, [feature]) })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.xs } });
