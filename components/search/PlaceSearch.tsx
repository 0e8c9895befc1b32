import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingMapState } from '@/components/map/MissingMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { SPACING } from '@/constants/theme';
import { parseCoordinates } from '@/core/places/parse-coordinates';
import type { Place } from '@/core/places/place';
import { usePlaceSearch, useSearchOrigin } from '@/hooks/use-place-search';
import { useRecentPlaces } from '@/hooks/use-recent-places';
import { useStrings } from '@/hooks/use-strings';
import { CategoryChips } from './CategoryChips';
import { getPlaceTitle } from './place-text';
import { PlaceRow } from './PlaceRow';
import { SearchLayout } from './SearchLayout';
import { SearchResults } from './SearchResults';

interface PlaceSearchProps {
  /** The field's placeholder and accessible name. */
  label: string;
  /** Shown first while the field is empty. */
  shortcuts?: ReactNode;
  /** The place's `name` is never empty. */
  onSelect(place: Place): void;
}

/** A whole screen for choosing a place. */
export function PlaceSearch({ label, shortcuts, onSelect }: PlaceSearchProps): ReactElement {
  const strings = useStrings();
  const { common, search } = strings;
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const origin = useSearchOrigin();
  const recent = useRecentPlaces();
  const { data: results, isError, isPlaceholderData, refetch } = usePlaceSearch(query.trim(), origin);
  const bestPlace = results?.places[0];
  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
  };

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    recent.addPlace(place);
    onSelect({ ...place, name: getPlaceTitle(place, strings) });
  }

  function selectBestPlace(): void {
    if (bestPlace && !isPlaceholderData) selectPlace(bestPlace);
  }

  function renderSuggestions(): ReactElement {
    return (
      <View style={styles.suggestions}>
        {shortcuts}
        <CategoryChips isSingleRow={recent.places.length > 0} onSearch={setQuery} />
        {recent.places.length === 0 ? (
          <EmptyState icon="map-search-outline" title={search.introTitle} hint={search.introHint} />
        ) : (
          <ListSection title={search.recent}>
            {recent.places.map((place) => (
              <PlaceRow
                key={`${place.id} ${place.name}`}
                place={place}
                origin={origin}
                onSelect={() => void recent.resolvePlace(place).then(selectPlace)}
              />
            ))}
            <Button variant="text" label={search.clearRecent} onPress={recent.clearPlaces} />
          </ListSection>
        )}
      </View>
    );
  }

  function renderStateWithoutResults(): ReactElement {
    if (isError) {
      const action = { label: common.retry, onPress: () => void refetch() };
      return (
        <EmptyState
          icon="alert-outline"
          title={search.failedTitle}
          hint={search.failedHint}
          action={action}
        />
      );
    }
    if (results === undefined || recent.isPending) return <LoadingState />;
    if (results === null) return <MissingMapState />;
    if (results.query === '') return renderSuggestions();
    if (parseCoordinates(results.query))
      return (
        <EmptyState
          icon="map-marker-off-outline"
          title={search.outsideMapTitle}
          hint={search.outsideMapHint}
        />
      );
    return (
      <>
        <EmptyState
          icon="map-marker-question-outline"
          title={search.noResultsTitle}
          hint={search.noResultsHint}
        />
        <CategoryChips onSearch={setQuery} />
      </>
    );
  }

  return (
    <SearchLayout label={label} query={query} onChangeQuery={setQuery} onSubmit={selectBestPlace}>
      {results && bestPlace ? (
        <SearchResults
          // A new best result starts a new list: scrolled to the top, with its groups collapsed.
          key={bestPlace.id}
          places={results.places}
          origin={origin}
          scrollProps={scrollProps}
          onSelect={selectPlace}
        />
      ) : (
        <ScrollView {...scrollProps}>{renderStateWithoutResults()}</ScrollView>
      )}
    </SearchLayout>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: SPACING.md } });
