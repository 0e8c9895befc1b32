import type { ReactElement } from 'react';
import { PlaceSearch } from '@/components/search/PlaceSearch';
import type { Place } from '@/core/places/place';
import { getPlaceZoom } from '@/core/places/place-zoom';
import { useShowMap } from '@/hooks/use-app-navigation';
import { useSheetPadding } from '@/hooks/use-selection-marker';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export function SearchScreen(): ReactElement {
  const { mapController } = useServices();
  const { search } = useStrings();
  const padding = useSheetPadding();
  const showMap = useShowMap();

  function showPlace(place: Place): void {
    const point = { lat: place.lat, lon: place.lon };
    mapController.moveCamera({ center: point, zoom: getPlaceZoom(place), padding });
    mapController.openSheet(
      place.category === 'coordinates' ? { type: 'point', point } : { type: 'place', placeId: place.id },
    );
    showMap();
  }

  return <PlaceSearch label={search.fieldLabel} onSelect={showPlace} />;
}
