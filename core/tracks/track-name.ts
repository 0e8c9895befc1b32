import { toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { PlaceIndex } from '@/core/places/place';

const MAX_PROMINENT_PLACE_DISTANCE_M = 2000;
const MAX_PLACE_DISTANCE_M = 5000;
const FARTHEST_POINT_SAMPLE_COUNT = 200;

type PlaceFinder = Pick<PlaceIndex, 'findNearestPlace'>;

async function findPlaceName(placeIndex: PlaceFinder, point: LatLon): Promise<string | null> {
  const prominent = await placeIndex.findNearestPlace(point, { isProminentOnly: true });
  if (prominent && prominent.distanceM <= MAX_PROMINENT_PLACE_DISTANCE_M) return prominent.place.name;
  const nearest = await placeIndex.findNearestPlace(point);
  return nearest && nearest.distanceM <= MAX_PLACE_DISTANCE_M ? nearest.place.name : null;
}

/** The line's end, or its turning point when it comes back most of the way. */
function findDestination(coordinates: Coordinate[]): LatLon {
  const start = toLatLon(coordinates[0]!);
  const end = toLatLon(coordinates.at(-1)!);
  const stride = Math.ceil(coordinates.length / FARTHEST_POINT_SAMPLE_COUNT);
  const farthest = coordinates
    .filter((_, index) => index % stride === 0)
    .map(toLatLon)
    .reduce((best, point) => (getDistanceM(start, point) > getDistanceM(start, best) ? point : best));
  return getDistanceM(start, end) < getDistanceM(start, farthest) / 3 ? farthest : end;
}

/** `Landmannalaugar – Hrafntinnusker`, which needs no declension. Null when no named place is near. */
export async function suggestTrackName(
  placeIndex: PlaceFinder,
  segments: Coordinate[][],
): Promise<string | null> {
  const coordinates = segments.flat();
  if (coordinates.length === 0) return null;
  const names = await Promise.all(
    [toLatLon(coordinates[0]!), findDestination(coordinates)].map((point) =>
      findPlaceName(placeIndex, point),
    ),
  );
  return [...new Set(names)].filter((name) => name !== null).join(' – ') || null;
}
