import type { OsmTags } from '@/map-builder/sources/osm';
import { HIGHLAND_OPTIONS, listRoads } from '@/test/support/route-requests';
import {
  createRouteFinder,
  createShortCutWays,
  createWay,
  type RelationFixture,
} from '@/test/support/synthetic-network';
import { VEHICLES, type RouteRequest, type Vehicle } from './route';

const EASTWARD = '0,0 12000,0';
const WESTWARD = '12000,0 0,0';

async function findShortCutRoute(tags: OsmTags, options: Partial<RouteRequest> = {}, waypoints = EASTWARD) {
  const findRoute = await createRouteFinder({ ways: createShortCutWays(tags, 60_000) });
  return findRoute(waypoints, options);
}

describe('way tags', () => {
  test.each<[OsmTags, Partial<RouteRequest>]>([
    [{ '4wd_only': 'yes' }, { allowFRoads: true, allowTracks: true }],
    [{ '4wd_only': 'recommended' }, {}],
    [{ smoothness: 'very_bad' }, {}],
    [{ smoothness: 'horrible' }, {}],
    [{ smoothness: 'impassable' }, { vehicle: '4x4' }],
    [{ highway: 'track', tracktype: 'grade5' }, { allowTracks: true }],
    [{ highway: 'track' }, HIGHLAND_OPTIONS],
    [{ ref: 'F208' }, { vehicle: '4x4', allowTracks: true }],
    [{ ref: '208; f 208' }, { vehicle: '4x4' }],
    [{ ref: 'F208' }, { allowFRoads: true }],
    [{ ref: 'F208' }, { vehicle: 'foot' }],
    [{ access: 'private' }, { vehicle: '4x4' }],
    [{ motor_vehicle: 'no' }, { vehicle: 'snowmobile' }],
    [{ motorcycle: 'no' }, { vehicle: 'motorcycle' }],
    [{ foot: 'no' }, { vehicle: 'foot' }],
    [
      { highway: 'path', access: 'yes' },
      { vehicle: 'atv', allowTracks: true },
    ],
    [{ highway: 'construction' }, {}],
  ])('%j is not used with %j', async (tags, options) => {
    expect(listRoads(await findShortCutRoute(tags, options))).toEqual(['West', 'Detour', 'East']);
  });

  test.each<[OsmTags, Partial<RouteRequest>]>([
    [{ '4wd_only': 'yes' }, { vehicle: '4x4' }],
    [{ '4wd_only': 'no', smoothness: 'bad' }, {}],
    [{ highway: 'track' }, { allowTracks: true }],
    [{ highway: 'track', ref: 'F208' }, HIGHLAND_OPTIONS],
    [{ access: 'no', motorcar: 'yes' }, {}],
    [{ motor_vehicle: 'no' }, { vehicle: 'foot' }],
    [{ highway: 'path' }, { vehicle: 'foot' }],
    [{ highway: 'path', snowmobile: 'designated' }, { vehicle: 'snowbike' }],
    [{ highway: undefined, route: 'snowmobile' }, { vehicle: 'snowmobile' }],
  ])('%j is used with %j', async (tags, options) => {
    expect((await findShortCutRoute(tags, options)).distanceM).toBeCloseTo(12_000, -1);
  });

  test('a car is told that the F-road toggle does not apply to it', async () => {
    const route = await findShortCutRoute({ ref: 'F208' }, { allowFRoads: true });
    expect(route.warnings).toEqual([{ type: 'carExcludesFRoads' }]);
  });

  test.each([
    ['yes', EASTWARD, 'Short cut'],
    ['yes', WESTWARD, 'Detour'],
    ['-1', EASTWARD, 'Detour'],
    ['-1', WESTWARD, 'Short cut'],
  ])('with oneway=%s, %s takes the %s', async (oneway, waypoints, expected) => {
    expect(listRoads(await findShortCutRoute({ oneway }, {}, waypoints))).toContain(expected);
  });

  test('a walker ignores a one-way rule', async () => {
    expect(listRoads(await findShortCutRoute({ oneway: 'yes' }, { vehicle: 'foot' }, WESTWARD))).toContain(
      'Short cut',
    );
  });

  test('through traffic avoids a way that is for destinations only', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ access: 'destination' }) });
    expect(listRoads(findRoute(EASTWARD))).toContain('Detour');
  });

  test('an F-road of a hiking route is a path on foot, whatever the toggles', async () => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays({ ref: 'F210' }),
      relations: [{ tags: { type: 'route', route: 'hiking' }, members: [['', 'Short cut']] }],
    });
    expect(findRoute(EASTWARD, { vehicle: 'foot' }).sections[1]).toMatchObject({
      roadNumber: 'F210',
      wayType: 'path',
    });
  });
});

describe('tunnels', () => {
  test.each<[OsmTags, Vehicle, string]>([
    [{}, 'foot', 'Detour'],
    [{}, 'snowmobile', 'Detour'],
    [{}, 'snowbike', 'Detour'],
    [{}, 'motorcycle', 'Short cut'],
    [{ foot: 'yes' }, 'foot', 'Short cut'],
    [{ highway: 'footway' }, 'foot', 'Short cut'],
  ])('at a long tunnel with %j, %s takes the %s', async (tags, vehicle, expected) => {
    expect(listRoads(await findShortCutRoute({ tunnel: 'yes', ...tags }, { vehicle }))).toContain(expected);
  });

  async function walkThroughTunnel(wayLengthM: number) {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('West', '-5000,0 0,0'),
        createWay('Tunnel', `0,0 ${wayLengthM},0`, { tunnel: 'yes' }),
        createWay('Tunnel', `${wayLengthM},0 ${2 * wayLengthM},0`, { tunnel: 'yes' }),
        createWay('East', `${2 * wayLengthM},0 1000,0`),
      ],
    });
    return listRoads(findRoute('-1000,0 1000,0', { vehicle: 'foot' }));
  }

  test('an underpass of 200 m can be walked', async () => {
    expect(await walkThroughTunnel(100)).toEqual(['West', 'Tunnel', 'East']);
  });

  test('a walk stops at a tunnel that consists of two ways of 200 m', async () => {
    expect(await walkThroughTunnel(200)).toEqual(['West']);
  });
});

describe('a walk around an excluded way', () => {
  test.each<[OsmTags, Partial<RouteRequest>]>([
    [{ highway: 'track' }, { allowTracks: true }],
    [{ ref: 'F249' }, { allowFRoads: true }],
  ])('names the toggle that %j needs for a much shorter walk', async (tags, requiredOptions) => {
    expect((await findShortCutRoute(tags, { vehicle: 'foot' })).warnings).toEqual([
      { type: 'shorterWalk', distanceM: expect.closeTo(12_000, -1), requiredOptions },
    ]);
  });

  test('has no warning when no toggle allows the way', async () => {
    expect((await findShortCutRoute({ access: 'private' }, { vehicle: 'foot' })).warnings).toEqual([]);
  });

  test('has no warning when the detour is small', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ highway: 'track' }, 2000) });
    expect(findRoute(EASTWARD, { vehicle: 'foot' }).warnings).toEqual([]);
  });
});

describe('barriers', () => {
  test.each<[OsmTags, Vehicle, string]>([
    [{ barrier: 'bollard' }, 'car', 'Detour'],
    [{ barrier: 'gate', access: 'private' }, '4x4', 'Detour'],
    [{ barrier: 'gate', locked: 'yes' }, '4x4', 'Detour'],
    [{ barrier: 'gate', 'motor_vehicle:conditional': 'no @ Jul' }, 'car', 'Detour'],
    [{ barrier: 'gate' }, 'car', 'Short cut'],
    [{ barrier: 'cattle_grid' }, 'car', 'Short cut'],
    [{ barrier: 'bollard', motorcycle: 'yes' }, 'motorcycle', 'Short cut'],
    [{ barrier: 'bollard' }, 'foot', 'Short cut'],
  ])('at %j, %s takes the %s', async (tags, vehicle, expected) => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays(),
      nodes: [{ point: [6000, 0], tags }],
    });
    expect(listRoads(findRoute(EASTWARD, { vehicle }))).toEqual(['West', expected, 'East']);
  });
});

describe('turn restrictions', () => {
  /** A one-way circuit, in which no U-turn gets around a restriction. */
  function createRestrictedFinder(tags: OsmTags, members: RelationFixture['members']) {
    const ways = [...createShortCutWays(), createWay('Return', '12000,0 6000,-5000 0,0')];
    return createRouteFinder({
      ways: ways.map((way) => ({ ...way, tags: { ...way.tags, oneway: 'yes' } })),
      relations: [{ tags: { type: 'restriction', ...tags }, members }],
    });
  }

  function createTurn(toWay: string): RelationFixture['members'] {
    return [
      ['from', 'West'],
      ['via', [1000, 0]],
      ['to', toWay],
    ];
  }

  const VIA_WAY_MEMBERS: RelationFixture['members'] = [
    ['from', 'West'],
    ['via', 'Short cut'],
    ['to', 'East'],
  ];

  test.each<[OsmTags, string, string]>([
    [{ restriction: 'no_straight_on' }, 'Short cut', 'Detour'],
    [{ restriction: 'only_left_turn' }, 'Detour', 'Detour'],
    [{ 'restriction:motorcar': 'no_straight_on' }, 'Short cut', 'Detour'],
    [{ 'restriction:hgv': 'no_straight_on' }, 'Short cut', 'Short cut'],
    [{ restriction: 'no_straight_on', except: 'psv;motorcar' }, 'Short cut', 'Short cut'],
    [{ restriction: 'only_left_turn' }, 'A way outside the extract', 'Short cut'],
  ])('%j to %s gives the %s', async (tags, toWay, expected) => {
    const findRoute = await createRestrictedFinder(tags, createTurn(toWay));
    expect(listRoads(findRoute(EASTWARD))).toEqual(['West', expected, 'East']);
  });

  test('a restriction via a way forbids the whole sequence', async () => {
    const findRoute = await createRestrictedFinder({ restriction: 'no_straight_on' }, VIA_WAY_MEMBERS);
    expect(listRoads(findRoute(EASTWARD))).toEqual(['West', 'Detour', 'East']);
  });

  test.each(['0,0 6000,0', '6000,0 12000,0'])(
    'a restriction via a way allows its part %s',
    async (waypoints) => {
      const findRoute = await createRouteFinder({
        ways: createShortCutWays(),
        relations: [
          { tags: { type: 'restriction', restriction: 'no_straight_on' }, members: VIA_WAY_MEMBERS },
        ],
      });
      expect(findRoute(waypoints).distanceM).toBeCloseTo(6000, -1);
    },
  );
});

describe('speeds', () => {
  async function measureSpeedKmh(tags: OsmTags, options: Partial<RouteRequest>) {
    const findRoute = await createRouteFinder({ ways: [createWay('Road', EASTWARD, tags)] });
    const { distanceM, durationS } = findRoute(EASTWARD, options);
    return Math.round((distanceM / durationS) * 3.6);
  }

  test.each(VEHICLES.filter((vehicle) => vehicle !== 'car' && vehicle !== 'foot'))(
    '%s is timed at F-road speed on an F-road tagged secondary',
    async (vehicle) => {
      const tags = { highway: 'secondary', ref: 'F26', maxspeed: '80' };
      const speedKmh = await measureSpeedKmh(tags, { vehicle, allowFRoads: true });
      expect(speedKmh).toBeGreaterThanOrEqual(20);
      expect(speedKmh).toBeLessThanOrEqual(35);
    },
  );

  test.each<[OsmTags, number]>([
    [{}, 73],
    [{ maxspeed: '50' }, 47],
    [{ maxspeed: 'IS:urban' }, 47],
    [{ maxspeed: '30 mph' }, 45],
    [{ maxspeed: 'signals' }, 73],
    [{ maxspeed: '90', surface: 'asphalt' }, 84],
    [{ maxspeed: '80', surface: 'gravel' }, 58],
  ])('a primary road with %j is timed at %d km/h', async (tags, expectedKmh) => {
    expect(await measureSpeedKmh(tags, {})).toBe(expectedKmh);
  });

  test('an allowed, numbered F-road is chosen over a quicker main road', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ ref: 'F26' }, 2000) });
    const route = findRoute(EASTWARD, HIGHLAND_OPTIONS);
    expect(listRoads(route)).toContain('F26');
    expect(route.durationS).toBeGreaterThan(findRoute(EASTWARD, { vehicle: '4x4' }).durationS);
  });

  test('an allowed track is not chosen over a quicker main road', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ highway: 'track' }, 2000) });
    expect(listRoads(findRoute(EASTWARD, { vehicle: '4x4', allowTracks: true }))).toContain('Detour');
  });

  test('a minor road is not chosen to save a minute', async () => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays({ highway: 'unclassified' }, 5200),
    });
    expect(listRoads(findRoute(EASTWARD))).toContain('Detour');
  });

  test.each([
    ['uphill', '0,0 4000,0', 2.5],
    ['downhill', '4000,0 0,0', 1.7],
  ])('4 km and 600 m %s are timed by DIN 33466', async (_, waypoints, expectedHours) => {
    const findRoute = await createRouteFinder({
      ways: [createWay('Trail', '0,0 4000,0', { highway: 'path' })],
      getElevationM: ([eastM]) => eastM * 0.15,
    });
    expect(findRoute(waypoints, { vehicle: 'foot' }).durationS / 3600).toBeCloseTo(expectedHours);
  });
});

test.each([
  ['car', 150, 0],
  ['car', 600, 8000],
  ['4x4', 600, 0],
] as const)(
  'with tracks allowed, a %s on a long track at a height of %d m stops %d m short',
  async (vehicle, elevationM, expected) => {
    const findRoute = await createRouteFinder({
      ways: [createWay('Road', '0,0 10000,0'), createWay('Track', '10000,0 18000,0', { highway: 'track' })],
      getElevationM: () => elevationM,
    });
    const route = findRoute('0,0 18000,0', { vehicle, allowTracks: true });
    expect(route.distanceToDestinationM).toBeCloseTo(expected, -2);
  },
);
