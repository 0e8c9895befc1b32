import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListCell, SectionHeading } from '@/components/ui/ListSection';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { groupPlaces } from '@/core/places/group-places';
import type { Place, PlaceType } from '@/core/places/place';
import type { SearchOrigin } from '@/core/places/search-origin';
import { useStrings } from '@/hooks/use-strings';
import { PlaceRow } from './PlaceRow';

interface SearchResultsProps {
  places: Place[];
  origin: SearchOrigin;
  scrollProps: ScrollViewProps;
  onSelect(place: Place): void;
}

export function SearchResults({ places, origin, scrollProps, onSelect }: SearchResultsProps): ReactElement {
  const { search } = useStrings();
  const [expandedTypes, setExpandedTypes] = useState<PlaceType[]>([]);
  const sections = groupPlaces(places).map((group) => {
    const data = expandedTypes.includes(group.type)
      ? group.places
      : group.places.slice(0, group.previewCount);
    return { key: group.type, type: group.type, data, hiddenCount: group.places.length - data.length };
  });

  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      keyExtractor={(place) => place.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      renderSectionHeader={({ section }) => <SectionHeading title={search.groups[section.type]} />}
      renderItem={({ item, index, section }) => (
        <ListCell
          isFirst={index === 0}
          isLast={index === section.data.length - 1 && section.hiddenCount === 0}
        >
          <PlaceRow place={item} origin={origin} onSelect={onSelect} />
        </ListCell>
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>
          {section.hiddenCount > 0 && (
            <ListCell isFirst={false} isLast>
              <Button
                variant="text"
                label={search.showMore(section.hiddenCount)}
                onPress={() => setExpandedTypes([...expandedTypes, section.type])}
              />
            </ListCell>
          )}
        </View>
      )}
      ListFooterComponent={
        <ThemedText variant="caption" color="textMuted" style={styles.footnote}>
          {search.distanceOrigins[origin.source]}
        </ThemedText>
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionFooter: { paddingBottom: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.lg },
});
