import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createCoordinatesPlace } from '@/core/places/coordinates-place';
import type { Place } from '@/core/places/place';
import { addRecentPlace, createRecentPlacesStorage, resolveRecentPlace } from '@/core/places/recent-places';
import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

const QUERY_KEY = ['recentPlaces'];

interface RecentPlaces {
  /** Newest first. Their ids can belong to an earlier version of the map. */
  places: Place[];
  isPending: boolean;
  addPlace(place: Place): void;
  clearPlaces(): void;
  /** Converts one of `places` to its counterpart in the installed map. */
  resolvePlace(place: Place): Promise<Place>;
}

export function useRecentPlaces(): RecentPlaces {
  const { keyValueStore, mapData } = useServices();
  const { common } = useStrings();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const storage = createRecentPlacesStorage(keyValueStore);
  const { data, isPending } = useQuery({ queryKey: QUERY_KEY, queryFn: storage.read });
  const places = data ?? [];

  function savePlaces(updatedPlaces: Place[]): void {
    queryClient.setQueryData(QUERY_KEY, updatedPlaces);
    storage.write(updatedPlaces).catch(() => showToast(common.saveFailed));
  }

  async function resolvePlace(place: Place): Promise<Place> {
    const installedPlace = await mapData.placeIndex
      .load()
      .then((placeIndex) => placeIndex && resolveRecentPlace(placeIndex, place))
      // The stored position is usable even when the index is not.
      .catch(() => null);
    return installedPlace ?? createCoordinatesPlace(place);
  }

  return {
    places,
    isPending,
    addPlace: (place) => savePlaces(addRecentPlace(places, place)),
    clearPlaces: () => savePlaces([]),
    resolvePlace,
  };
}
