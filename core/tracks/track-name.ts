import { maxBy } from 'es-toolkit/array';
import { toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { PlaceIndex } from '@/core/places/place';

const FARTHEST_POINT_SAMPLE_COUNT = 200;

/** The line's end, or its turning point when it comes back most of the way. */
function findDestination(coordinates: Coordinate[]): LatLon {
  const start = toLatLon(coordinates[0]!);
  const end = toLatLon(coordinates.at(-1)!);
  const stride = Math.ceil(coordinates.length / FARTHEST_POINT_SAMPLE_COUNT);
  const samples = coordinates.filter((_, index) => index % stride === 0).map(toLatLon);
  const farthest = maxBy(samples, (point) => getDistanceM(start, point))!;
  return getDistanceM(start, end) < getDistanceM(start, farthest) / 3 ? farthest : end;
}

/** `Landmannalaugar – Hrafntinnusker`, which needs no declension. Null when no named place is near. */
export async function suggestTrackName(
  placeIndex: Pick<PlaceIndex, 'findLandmark'>,
  segments: Coordinate[][],
): Promise<string | null> {
  const coordinates = segments.flat();
  if (coordinates.length === 0) return null;
  const landmarks = await Promise.all(
    [toLatLon(coordinates[0]!), findDestination(coordinates)].map((point) => placeIndex.findLandmark(point)),
  );
  return [...new Set(landmarks.flatMap((place) => place?.name ?? []))].join(' – ') || null;
}
