import { formatDecimalDegrees } from '@/core/geo/format-coordinates';
import type { LatLon } from '@/core/geo/lat-lon';
import type { Place } from './place';

/** A search result for a point that is not in the index. */
export function createCoordinatesPlace({ lat, lon }: LatLon): Place {
  const name = formatDecimalDegrees({ lat, lon });
  return {
    id: name,
    name,
    type: 'place',
    category: 'coordinates',
    lat,
    lon,
    locality: null,
    elevationM: null,
    extentM: 0,
    trailId: null,
  };
}
