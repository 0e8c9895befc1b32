import { formatDecimalDegrees } from '@/core/geo/format-coordinates';
import type { LatLon } from '@/core/geo/lat-lon';
import { isFixStale, type Fix } from '@/core/location/fix';
import type { MapData } from '@/core/map-data';
import type { Services } from '@/core/services';
import type { Waypoint } from './waypoints';

const MAX_LABEL_DISTANCE_M = 2000;

/** Null for a stale fix: the last known position can be hours old and far away. */
export function getFreshFix({ location, clock }: Pick<Services, 'location' | 'clock'>): Fix | null {
  const { fix, permissions } = location.store.getState();
  if (!fix || permissions.foregroundLocation !== 'granted') return null;
  return isFixStale(fix, clock.getTimeMs()) ? null : fix;
}

async function findNearbyName(placeIndex: MapData['placeIndex'], point: LatLon): Promise<string | null> {
  const index = await placeIndex.load();
  for (const isProminentOnly of [true, false]) {
    const nearest = await index?.findNearestPlace(point, { isProminentOnly });
    if (nearest && nearest.distanceM <= MAX_LABEL_DISTANCE_M) return nearest.place.name;
  }
  return null;
}

/** Names the position after a nearby place, because "My position" means nothing in a saved or shared plan. */
export async function createPositionWaypoint(
  { placeIndex }: Pick<MapData, 'placeIndex'>,
  { lat, lon }: LatLon,
): Promise<Waypoint> {
  // Routing does not depend on the place index.
  const name = await findNearbyName(placeIndex, { lat, lon }).catch(() => null);
  return { lat, lon, label: name ?? formatDecimalDegrees({ lat, lon }) };
}
