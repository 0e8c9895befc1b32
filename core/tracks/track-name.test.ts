import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { Place } from '@/core/places/place';
import { offsetOrigin } from '@/test/support/synthetic-fixes';
import { suggestTrackName } from './track-name';

const PLACES = [
  { name: 'Landmannalaugar', ...toLatLon(offsetOrigin(0, 0)) },
  { name: 'Hrafntinnusker', ...toLatLon(offsetOrigin(0, -9000)) },
] as Place[];

async function findLandmark(point: LatLon) {
  return PLACES.find((place) => getDistanceM(place, point) < 3000) ?? null;
}

test.each([
  ['both ends of a one-way walk', [0, -4000, -8800], 'Landmannalaugar – Hrafntinnusker'],
  ['the turning point of a round trip', [0, -8800, -100], 'Landmannalaugar – Hrafntinnusker'],
  ['one place once', [0, -300], 'Landmannalaugar'],
  ['nothing far from any place', [40_000, 41_000], null],
])('names %s', async (_description, northingsM, expected) => {
  const line = northingsM.map((northM) => offsetOrigin(0, northM));

  expect(await suggestTrackName({ findLandmark }, [line])).toBe(expected);
});
