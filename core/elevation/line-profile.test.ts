import type { Coordinate } from '@/core/geo/lat-lon';
import type { Route } from '@/core/routing/route';
import { offsetOrigin } from '@/test/support/synthetic-fixes';
import { computeRouteProfile } from './line-profile';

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

describe('a line that weaves 10 m from side to side while it climbs 400 m', () => {
  const geometry = Array.from({ length: 41 }, (_, index) => offsetOrigin((index % 2) * 10, index * 100));
  const [originLon, originLat] = offsetOrigin(0, 0);
  const [endLon, endLat] = offsetOrigin(10, 4000);

  /** The first and last 500 m have no cross slope. */
  function computeProfile(crossSlope: number) {
    function getElevationM([lon, lat]: Coordinate): number {
      const eastM = (10 * (lon - originLon)) / (endLon - originLon);
      const northM = (4000 * (lat - originLat)) / (endLat - originLat);
      return northM / 10 + (northM > 500 && northM < 3500 ? eastM * crossSlope : 0);
    }

    return computeRouteProfile(
      { geometry, distanceM: 4000, structureSpans: [] },
      { sampleElevations: async (coordinates) => coordinates.map(getElevationM) },
    );
  }

  test('gains no height from a cliff beside it', async () => {
    expect((await computeProfile(4)).ascentM).toBe(400);
  });

  test('keeps its whole climb on a gentle cross slope', async () => {
    expect((await computeProfile(0.1)).ascentM).toBe(400);
  });

  test.each([
    [4, true],
    [0.1, false],
  ])('on a cross slope of %d has isApproximate %s', async (crossSlope, expected) => {
    expect((await computeProfile(crossSlope)).isApproximate).toBe(expected);
  });
});

test('gives a line of no length a level profile', async () => {
  const profile = await computeRouteProfile(
    { geometry: [GEOMETRY[0]!, GEOMETRY[0]!], distanceM: 0, structureSpans: [] },
    { sampleElevations: async (coordinates) => coordinates.map(getRidgeElevationM) },
  );

  expect(profile.elevationsM).toEqual([100, 100]);
});
