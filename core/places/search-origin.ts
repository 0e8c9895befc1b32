import { ICELAND_CENTER, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';

/** A position farther than this from the middle of Iceland belongs to someone who is planning from abroad. */
const MAX_POSITION_DISTANCE_M = 400_000;

/** The point that results are ranked around and measured from. */
export interface SearchOrigin extends LatLon {
  source: 'position' | 'mapCenter';
}

export function selectSearchOrigin(
  position: LatLon | null,
  mapCenter: LatLon = ICELAND_CENTER,
): SearchOrigin {
  return position && getDistanceM(position, ICELAND_CENTER) <= MAX_POSITION_DISTANCE_M
    ? { lat: position.lat, lon: position.lon, source: 'position' }
    : { ...mapCenter, source: 'mapCenter' };
}
