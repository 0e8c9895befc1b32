import type { Coordinate } from '@/core/geo/lat-lon';
import type { Route } from '@/core/routing/route';
import { offsetOrigin } from '@/test/support/synthetic-fixes';
import { computeClimb } from './climb';
import { hasImplausibleSlopes, interpolateGaps } from './elevation-profile';
import { computeRouteProfile } from './line-profile';
import { getElevationTicksM } from './profile-axis';

const GEOMETRY = [0, 1000, 3000, 4000].map((northM) => offsetOrigin(0, northM));

/** A ridge 500 m high between the second and the third vertex. */
function getRidgeElevationM([, lat]: Coordinate): number {
  return lat > offsetOrigin(0, 1100)[1] && lat < offsetOrigin(0, 2900)[1] ? 600 : 100;
}

function computeRidgeProfile(structureSpans: Route['structureSpans']) {
  return computeRouteProfile(
    { geometry: GEOMETRY, distanceM: 4000, structureSpans },
    { sampleElevations: async (coordinates) => coordinates.map(getRidgeElevationM) },
  );
}

test('counts each climb and descent in full', () => {
  expect(computeClimb([100, 102, 104, 150, 148, 200, 120, 130])).toEqual({ ascentM: 110, descentM: 80 });
});

test('ignores undulations below the threshold', () => {
  expect(computeClimb([100, 103, 99, 102, 100, 103])).toEqual({ ascentM: 0, descentM: 0 });
});

test('follows the terrain over a ridge', async () => {
  expect(await computeRidgeProfile([])).toMatchObject({ ascentM: 500, descentM: 500 });
});

test('stays level through a tunnel', async () => {
  const profile = await computeRidgeProfile([
    { startIndex: 1, endIndex: 2, distanceFromStartM: 1000, distanceM: 2000 },
  ]);

  expect(profile.ascentM).toBe(0);
  expect(new Set(profile.elevationsM)).toEqual(new Set([100]));
});

test.each([
  ['a line that falls off a cliff edge', [300, 305, 120, 310, 315], true],
  ['a steep mountain path', [300, 320, 340, 360, 380], false],
  ['level ground', [10, 10, 10, 10, 10], false],
])('judges the slopes of %s', (_description, elevationsM, expected) => {
  expect(hasImplausibleSlopes({ distanceM: 100, elevationsM })).toBe(expected);
});

test('interpolates inner gaps and levels those at the ends', () => {
  expect(interpolateGaps([null, 10, null, 30, null])).toEqual([10, 10, 20, 30, 30]);
});

test.each([
  [
    [590, 1060],
    [400, 600, 800, 1000, 1200],
  ],
  [
    [100, 100],
    [100, 120, 140, 160],
  ],
])('encloses %j in the ticks %j', (elevationsM, expected) => {
  expect(getElevationTicksM(elevationsM)).toEqual(expected);
});
