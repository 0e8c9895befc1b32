import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { Place } from '@/core/places/place';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { describePlace, getPlaceTitle } from './place-text';
import { PlaceIcon } from './PlaceIcon';

/** Below this window width, at the default text size, a distance column makes long names break mid-word. */
const MIN_DISTANCE_COLUMN_WIDTH = 360;

interface PlaceRowProps {
  place: Place;
  origin: LatLon;
  onSelect(place: Place): void;
}

export function PlaceRow({ place, origin, onSelect }: PlaceRowProps): ReactElement {
  const strings = useStrings();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasDistanceColumn = width / fontScale >= MIN_DISTANCE_COLUMN_WIDTH;
  const description = describePlace(place, strings, formatter);
  const distance = formatter.formatDistance(getDistanceM(origin, place));
  return (
    <ListRow
      leading={!isLargeText && <PlaceIcon category={place.category} />}
      title={getPlaceTitle(place, strings)}
      subtitle={hasDistanceColumn ? description : `${description} · ${distance}`}
      value={hasDistanceColumn ? distance : null}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
}
