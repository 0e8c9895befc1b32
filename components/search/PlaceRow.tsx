import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { Place } from '@/core/places/place';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { describePlace, getPlaceTitle } from './place-text';
import { PlaceIcon } from './PlaceIcon';

interface PlaceRowProps {
  place: Place;
  origin: LatLon;
  onSelect(place: Place): void;
}

export function PlaceRow({ place, origin, onSelect }: PlaceRowProps): ReactElement {
  const strings = useStrings();
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<PlaceIcon category={place.category} />}
      title={getPlaceTitle(place, strings)}
      subtitle={describePlace(place, strings, formatter)}
      value={formatter.formatDistance(getDistanceM(origin, place))}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}
