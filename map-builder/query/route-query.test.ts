import type { HeightGrid } from '@/core/elevation/height-grid';
import type { MapData } from '@/core/map-data';
import type { PackageResource } from '@/core/packages/package-resource';
import { openRouter } from '@/core/routing/router';
import {
  buildGraphBytes,
  createSegment,
  createShortCutWays,
  parseWaypoints,
  toPoint,
} from '@/test/support/synthetic-network';
import { answerQueryLine } from './answer-query-line';

function parseRoute(waypoints: string): number[][] {
  return parseWaypoints(waypoints).map(({ lat, lon }) => [lat, lon]);
}

const ROUTE = parseRoute('0,0 12000,0');
const HIGHLAND_QUERY = { route: ROUTE, vehicle: '4x4', allowFRoads: true, date: '2027-07-20' };

function createResource<Resource>(resource: Resource | null): PackageResource<Resource> {
  return { getPath: () => null, load: async () => resource };
}

async function answerQuery(query: object, heightGrid: HeightGrid | null = null) {
  const graphBytes = await buildGraphBytes({
    ways: createShortCutWays({ ref: 'F26', 'access:conditional': 'no @ Oct-Jun' }),
    nodes: [{ point: [6000, 0], tags: { ford: 'yes', name: 'Nýjadalsá' } }],
    segments: [createSegment('90001', '1000,0 11000,0', 'F26')],
  });
  const mapData: MapData = {
    router: createResource(openRouter(graphBytes)),
    heightGrid: createResource(heightGrid),
    placeIndex: createResource<never>(null),
    trailGuide: createResource<never>(null),
    roadSegments: createResource<never>(null),
  };
  return answerQueryLine(mapData, JSON.stringify(query));
}

test('a route is answered with its sections, hazards and warnings', async () => {
  expect(await answerQuery(HIGHLAND_QUERY)).toEqual({
    distanceM: 12_000,
    durationS: expect.any(Number),
    distanceToDestinationM: 0,
    sections: [
      { roadNumber: null, wayType: 'road', distanceM: 1000 },
      { roadNumber: 'F26', wayType: 'fRoad', distanceM: 10_000 },
      { roadNumber: null, wayType: 'road', distanceM: 1000 },
    ],
    hazards: [{ type: 'ford', name: 'Nýjadalsá', lat: 64, lon: expect.closeTo(-18.8769, 3) }],
    warnings: ['Road status is unknown: there is no road data.'],
    elapsedMs: expect.any(Number),
  });
});

test.each([
  ['options default to off', { allowFRoads: undefined }],
  ['a closed segment is avoided whatever its version digits', { closedSegmentIds: [900010037] }],
  ['the date selects the seasonal rules', { date: '2027-01-15' }],
])('%s', async (_, fields) => {
  expect(await answerQuery({ ...HIGHLAND_QUERY, ...fields })).toMatchObject({
    sections: [{ wayType: 'road' }],
  });
});

test('a car with F-roads allowed gets a warning', async () => {
  expect(await answerQuery({ ...HIGHLAND_QUERY, vehicle: 'car' })).toMatchObject({
    warnings: expect.arrayContaining([expect.stringContaining('A car never uses F-roads')]),
  });
});

test('a destination on an excluded way says how far short the route ends and what would get there', async () => {
  const route = parseRoute('0,0 4000,0');
  expect(await answerQuery({ route, vehicle: 'car' })).toMatchObject({
    distanceToDestinationM: 3000,
    warnings: expect.arrayContaining([
      'The route ends 3.0 km short of the destination. To get there, use a 4x4 and allow F-roads.',
    ]),
  });
});

test('a trip that stays on an excluded way is an error that says what would get there', async () => {
  expect(await answerQuery({ route: parseRoute('3000,0 4000,0'), vehicle: 'car' })).toEqual({
    error: expect.stringMatching(/^No route leads to route\[1\].* use a 4x4 and allow F-roads\.$/),
  });
});

test('the Detailed package adds ascent and descent', async () => {
  const heightGrid: HeightGrid = {
    sampleElevations: async (coordinates) => coordinates.map((coordinate) => toPoint(coordinate)[0] / 100),
  };
  expect(await answerQuery(HIGHLAND_QUERY, heightGrid)).toMatchObject({ ascentM: 120, descentM: 0 });
});

test.each([
  [{ route: [ROUTE[0]] }, 'route'],
  [{ route: [ROUTE[0], [95, -19]] }, 'route[1]'],
  [{ route: [ROUTE[0], [-19, 64]] }, 'No road or path is near route[1] (lat -19, lon 64)'],
  [{ vehicle: 'bus' }, 'vehicle'],
  [{ allowFRoads: 'yes' }, 'allowFRoads'],
  [{ allowFroads: true }, 'allowFroads'],
  [{ closedSegmentIds: [90001] }, 'Expected a full IdButur'],
  [{ date: '2027-02-30' }, 'Expected a calendar date'],
])('%j is an error that mentions "%s"', async (fields, expected) => {
  expect(await answerQuery({ ...HIGHLAND_QUERY, ...fields })).toEqual({
    error: expect.stringContaining(expected),
  });
});

test('the time of the profile is reported beside that of the route, not within it', async () => {
  const getTimeMs = jest.spyOn(performance, 'now').mockReturnValue(0);
  const response = await answerQuery(HIGHLAND_QUERY, {
    async sampleElevations(coordinates) {
      getTimeMs.mockReturnValue(300);
      return coordinates.map(() => 0);
    },
  });
  getTimeMs.mockRestore();
  expect(response).toMatchObject({ elapsedMs: 0, profileElapsedMs: 300 });
});
