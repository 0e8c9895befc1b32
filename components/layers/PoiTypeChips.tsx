import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/ListSection';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import { SPACING } from '@/constants/theme';
import { POI_TYPES, type PoiType } from '@/core/places/place';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function PoiTypeChips(): ReactElement {
  const { layers, search } = useStrings();
  const hiddenTypes = useSetting('hiddenPoiTypes');
  const updateSettings = useUpdateSettings();

  function toggleType(type: PoiType): void {
    updateSettings({ hiddenPoiTypes: xor(hiddenTypes, [type]) });
  }

  return (
    <View>
      <SectionHeading title={layers.pointsOfInterest} />
      <View style={styles.chips}>
        {POI_TYPES.map((type) => (
          <Chip
            key={type}
            label={search.groups[type]}
            icon={hiddenTypes.includes(type) ? 'eye-off-outline' : PLACE_SYMBOLS[type].icon}
            isSelected={!hiddenTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
