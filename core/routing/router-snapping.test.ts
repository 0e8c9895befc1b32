import { measureLine } from '@/core/geo/measured-line';
import type { OsmTags } from '@/map-builder/sources/osm';
import { DEFAULT_CONTEXT, HIGHLAND_OPTIONS, listRoads } from '@/test/support/route-requests';
import {
  buildGraphBytes,
  createRouteFinder,
  createShortCutWays,
  createWay,
  parseWaypoints,
  toPoint,
  type WayFixture,
} from '@/test/support/synthetic-network';
import type { Route, RouteOptions } from './route';
import { openRouter } from './router';

function formatGeometry({ geometry }: Route): string {
  return geometry.map(toPoint).join(' ');
}

describe('snapping', () => {
  test.each([
    ['2000,30 2500,-30', '2000,0 2500,0'],
    ['2500,30 2000,-30', '2500,0 2000,0'],
    ['500,20 1020,700', '500,0 1000,0 1000,700'],
    ['1000,0 11000,0', '1000,0 11000,0'],
    ['2000,0 2000,0', '2000,0 2000,0'],
  ])('%s gives the line %s', async (waypoints, expected) => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    expect(formatGeometry(findRoute(waypoints))).toBe(expected);
  });

  test('a destination behind the start on a one-way edge is reached by going around', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ oneway: 'yes' }) });
    expect(listRoads(findRoute('2500,0 2000,0'))).toEqual(['Short cut', 'Detour', 'Short cut']);
  });

  test('the nearest way is measured in metres, not in degrees', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    expect(toPoint(findRoute('1060,100 0,0').geometry[0]!)).toEqual([1000, 100]);
  });

  test.each([
    ['a ferry line', createWay('Other', '1000,0 2000,50 4000,50', { route: 'ferry' })],
    ['an isolated way', createWay('Other', '2000,50 4000,50')],
    ['a one-way dead end', createWay('Other', '1000,0 2000,50 4000,50', { oneway: 'yes' })],
    ['a footpath', createWay('Other', '1000,0 2000,50 4000,50', { highway: 'footway' })],
  ])('a start 10 m from %s and 40 m from a road is on the road', async (_, otherWay) => {
    const findRoute = await createRouteFinder({ ways: [...createShortCutWays(), otherWay] });
    expect(toPoint(findRoute('3000,40 12000,0').geometry[0]!)).toEqual([3000, 0]);
  });

  test('a destination 2 km from any road ends on the road and says that 2 km remain', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    const route = findRoute('0,0 3000,-2000');
    expect(formatGeometry(route)).toBe('0,0 1000,0 3000,0');
    expect(route.distanceToDestinationM).toBeCloseTo(2000, 0);
    expect(route.warnings).toEqual([
      {
        type: 'waypointNotReached',
        waypointIndex: 1,
        distanceM: route.distanceToDestinationM,
        requiredOptions: null,
      },
    ]);
  });

  test('a route to the mountain above a tunnel does not end in the tunnel', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ tunnel: 'yes' }) });
    expect(listRoads(findRoute('0,0 3000,-500'))).toEqual(['West']);
  });

  test.each([
    ['another hut', '30020,5000'],
    ['a valley 2 km beyond the trail', '30000,7000'],
  ])('a walk from a hut to %s uses trails that only an excluded road leads to', async (_, destination) => {
    const findRoute = await createRouteFinder({
      ways: [
        ...createShortCutWays(),
        createWay('Highland road', '12000,0 30000,0', { ref: 'F208' }),
        createWay('Trail', '30000,0 30000,5000', { highway: 'path' }),
      ],
    });
    expect(listRoads(findRoute(`30020,0 ${destination}`, { vehicle: 'foot' }))).toEqual(['Trail']);
  });
});

describe('a point far from every way', () => {
  const LAKESIDE_WAYS = [
    createWay('Main', '0,0 5000,0 9000,0', { ref: '848' }),
    createWay('Farm road', '5000,0 5000,500', { highway: 'tertiary', ref: '8812' }),
  ];

  async function findLastRoad(ways: WayFixture[], destination: string, options: Partial<RouteOptions> = {}) {
    const findRoute = await createRouteFinder({ ways });
    return listRoads(findRoute(`0,0 ${destination}`, options)).at(-1);
  }

  test('a drive ends on a public road that is nearly as close as a farm road', async () => {
    expect(await findLastRoad(LAKESIDE_WAYS, '5000,2000')).toBe('848');
  });

  test('a drive ends on a farm road that is much closer', async () => {
    expect(await findLastRoad(LAKESIDE_WAYS, '5000,1200')).toBe('8812');
  });

  test('a drive ends on a minor road at which a path starts', async () => {
    const ways = [...LAKESIDE_WAYS, createWay('Viewpoint path', '5000,500 5200,450', { highway: 'path' })];
    expect(await findLastRoad(ways, '5000,2000')).toBe('8812');
  });

  test('a walk ends on the nearest way', async () => {
    expect(await findLastRoad(LAKESIDE_WAYS, '5000,2000', { vehicle: 'foot' })).toBe('8812');
  });
});

describe('a trip whose waypoints are all far from the network', () => {
  async function findHighlandResult(waypoints: string) {
    const ways = [
      createWay('Lowland', '0,0 10000,0'),
      createWay('Highland', '10000,0 40000,0', { ref: 'F208' }),
    ];
    const router = openRouter(await buildGraphBytes({ ways }));
    return router.findRoute({ ...DEFAULT_CONTEXT, waypoints: parseWaypoints(waypoints) });
  }

  test.each([
    ['30000,0 40000,0', 1],
    ['30000,0 40000,0 20000,0', 2],
  ])('%s fails with the options that reach its destination', async (waypoints, waypointIndex) => {
    expect(await findHighlandResult(waypoints)).toEqual({
      status: 'notFound',
      reason: 'unreachable',
      waypointIndex,
      requiredOptions: HIGHLAND_OPTIONS,
    });
  });

  test('fails when the route is shorter than the distance to each waypoint', async () => {
    expect(await findHighlandResult('2000,5000 3000,5000')).toEqual({
      status: 'notFound',
      reason: 'unreachable',
      waypointIndex: 1,
    });
  });

  test('is found when the route covers most of it', async () => {
    expect((await findHighlandResult('1000,2000 9000,2000')).status).toBe('found');
  });
});

describe('a point that only an excluded way leads to', () => {
  /** The road across the river passes nearer to the point `20000,0` than the road's end at `10000,0`. */
  function createValleyFinder(tags: OsmTags) {
    return createRouteFinder({
      ways: [
        createWay('South bank', '0,0 10000,0'),
        createWay('Valley', '10000,0 20000,0', tags),
        createWay('North bank', '0,0 0,2000 20000,2000'),
      ],
    });
  }

  test.each([
    ['0,1000 20000,0', '0,1000 0,0 10000,0'],
    ['20000,0 0,1000', '10000,0 0,0 0,1000'],
    ['0,1000 20000,0 0,500', '0,1000 0,0 10000,0 0,0 0,500'],
  ])('%s stops at the first excluded edge', async (waypoints, expected) => {
    const findRoute = await createValleyFinder({ ref: 'F249' });
    expect(formatGeometry(findRoute(waypoints))).toBe(expected);
  });

  test.each<[OsmTags, Partial<RouteOptions>, Partial<RouteOptions> | null]>([
    [{ ref: 'F249' }, {}, { vehicle: '4x4', allowFRoads: true }],
    [{ ref: 'F249' }, { allowFRoads: true }, { vehicle: '4x4' }],
    [{ ref: 'F249' }, { vehicle: 'motorcycle' }, { allowFRoads: true }],
    [{ '4wd_only': 'yes' }, {}, { vehicle: '4x4' }],
    [{ highway: 'track' }, {}, { allowTracks: true }],
    [{ highway: 'track' }, { vehicle: 'foot' }, { allowTracks: true }],
    [{ highway: 'path' }, { vehicle: '4x4' }, { vehicle: 'foot' }],
    [{ access: 'private' }, {}, null],
  ])('%j with %j requires %j', async (tags, options, requiredOptions) => {
    const findRoute = await createValleyFinder(tags);
    expect(findRoute('0,0 20000,0', options).warnings).toContainEqual({
      type: 'waypointNotReached',
      waypointIndex: 1,
      distanceM: expect.closeTo(10_000, -1),
      requiredOptions,
    });
  });

  test('a drive ends beside the start of a path that is joined to no road', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Main', '0,0 3000,0 6000,0'),
        createWay('Farm road', '3000,0 3000,800'),
        createWay('Waterfall path', '5000,40 3100,3000', { highway: 'path' }),
      ],
    });
    expect(formatGeometry(findRoute('0,0 3000,3000'))).toBe('0,0 3000,0 5000,0');
  });

  test('a drive to a point on a path ends where the walk is shortest, not at an excluded road', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Main', '0,0 1000,0 6000,0'),
        createWay('Track', '1000,0 1000,3000 5200,3000', { highway: 'track' }),
        createWay('Valley path', '6000,0 6000,3000 5200,3000', { highway: 'path' }),
      ],
    });
    expect(formatGeometry(findRoute('0,0 6000,3000'))).toBe('0,0 1000,0 6000,0');
  });

  test('a route stops at a locked gate in the middle of a way', async () => {
    const findRoute = await createRouteFinder({
      ways: [createWay('Road', '0,0 8000,0 10000,0')],
      nodes: [{ point: [8000, 0], tags: { barrier: 'gate', locked: 'yes' } }],
    });
    expect(formatGeometry(findRoute('0,0 10000,0'))).toBe('0,0 7999,0');
  });
});

describe('via points', () => {
  test('each leg is as long as the route between its two waypoints', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    const expectedLegs = ['0,0 1000,4000', '1000,4000 12000,0'].map((waypoints) => ({
      distanceM: expect.closeTo(findRoute(waypoints).distanceM),
    }));
    expect(findRoute('0,0 1000,4000 12000,0').legs).toMatchObject(expectedLegs);
  });

  test('a search in slices finds the same route while another search runs', async () => {
    const router = openRouter(await buildGraphBytes({ ways: createShortCutWays({ ref: 'F26' }, 60_000) }));
    const carRequest = { ...DEFAULT_CONTEXT, waypoints: parseWaypoints('0,0 12000,0 300,0') };
    const requests = [carRequest, { ...carRequest, ...HIGHLAND_OPTIONS }];
    const expected = requests.map(router.findRoute);
    let nowMs = 0;
    const slowClock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
    const results = await Promise.all(requests.map(router.findRouteInSlices));
    slowClock.mockRestore();
    expect(expected[0]).not.toEqual(expected[1]);
    expect(results).toEqual(expected);
  });

  test('the distance is the length of the geometry', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays() });
    const route = findRoute('300,0 5000,10000 5000,10000 7000,0 11500,0');
    expect(route.distanceM).toBeCloseTo(measureLine(route.geometry).distanceM, 0);
  });
});

describe('invalid requests', () => {
  async function findResult(waypoints: ReturnType<typeof parseWaypoints>) {
    return openRouter(await buildGraphBytes({ ways: createShortCutWays() })).findRoute({
      ...DEFAULT_CONTEXT,
      waypoints,
    });
  }

  test('a waypoint far from every way is reported by its index', async () => {
    const result = await findResult([...parseWaypoints('0,0'), { lat: -19, lon: 64 }]);
    expect(result).toEqual({ status: 'notFound', reason: 'noWayNearby', waypointIndex: 1 });
  });

  test.each([1, 13])('%d waypoints are rejected', async (waypointCount) => {
    const waypoints = Array.from({ length: waypointCount }, () => parseWaypoints('0,0')).flat();
    await expect(findResult(waypoints)).rejects.toThrow(`Expected 2 to 12 waypoints, got ${waypointCount}`);
  });

  test('a waypoint that is not a position is rejected', async () => {
    await expect(findResult([...parseWaypoints('0,0'), { lat: NaN, lon: -19 }])).rejects.toThrow(
      'Waypoint 1',
    );
  });
});
