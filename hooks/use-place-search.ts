import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { LatLon } from '@/core/geo/lat-lon';
import type { Place } from '@/core/places/place';
import { selectSearchOrigin, type SearchOrigin } from '@/core/places/search-origin';
import { usePackageQuery } from './use-package-query';
import { useServices } from './use-services';

interface PlaceSearchResults {
  /** The query that `places` answers. It is the previous one while a search is running. */
  query: string;
  places: Place[];
}

/** Fixed when the caller mounts, so that rows do not change order under a finger in a moving car. */
export function useSearchOrigin(): SearchOrigin {
  const { location, mapController } = useServices();
  const [origin] = useState(() =>
    selectSearchOrigin(location.store.getState().fix, mapController.store.getState().camera?.center),
  );
  return origin;
}

/** Results are keyed by `query`, so a slow answer to an earlier query never replaces a newer one. */
export function usePlaceSearch(query: string, proximity: LatLon): UseQueryResult<PlaceSearchResults | null> {
  return usePackageQuery(useServices().mapData.placeIndex, {
    queryKey: ['placeSearch', query, proximity],
    readData: async (placeIndex) => ({ query, places: await placeIndex.searchPlaces(query, { proximity }) }),
    placeholderData: keepPreviousData,
  });
}
