import type { RoadStatus } from '@/core/conditions/road-status';
import { toCoordinate } from '@/core/geo/lat-lon';
import type { OsmTags } from '@/map-builder/sources/osm';
import { createStatuses, listRoads } from '@/test/support/route-requests';
import {
  createRouteFinder,
  createSegment,
  createShortCutWays,
  createWay,
  toPoint,
  type NetworkFixture,
  type Point,
} from '@/test/support/synthetic-network';
import type { Vehicle } from './route';

const EASTWARD = '0,0 12000,0';
const SHORT_CUT_SEGMENT = createSegment('90001', '1000,0 11000,0');
const CLOSED_SHORT_CUT = { roadStatuses: createStatuses(['90001'], { status: 'closed' }) };
const OXI_SEGMENT = createSegment('91211', '1000,0 11000,0', '939');

function createFordNode(point: Point) {
  return { point, tags: { ford: 'yes' } };
}

/** The short cut without its detour. */
function createSingleWays(tags: OsmTags = {}) {
  return createShortCutWays(tags).filter((way) => way.tags.name !== 'Detour');
}

describe('fords', () => {
  test.each<[string, NetworkFixture]>([
    ['a ford node', { ways: createSingleWays(), nodes: [createFordNode([6000, 0])] }],
    ['a ford node between two ways', { ways: createSingleWays(), nodes: [createFordNode([1000, 0])] }],
    ['a ford way', { ways: createSingleWays({ ford: 'yes' }) }],
    [
      'a ford way holding a ford node',
      { ways: createSingleWays({ ford: 'yes' }), nodes: [createFordNode([6000, 0])] },
    ],
    [
      'a ford way ending in a ford node',
      { ways: createSingleWays({ ford: 'yes' }), nodes: [createFordNode([11000, 0])] },
    ],
  ])('%s is one listed ford', async (_, fixture) => {
    const findRoute = await createRouteFinder(fixture);
    expect(findRoute(EASTWARD).hazards).toMatchObject([{ type: 'ford' }]);
  });

  const TWO_FORDS: NetworkFixture = {
    ways: [
      createWay('Road', '0,0 2000,0 9000,0 12000,0'),
      createWay('Krossá', '9000,-500 9000,0 9000,500', { highway: undefined, waterway: 'river' }),
    ],
    nodes: [createFordNode([2000, 0]), createFordNode([9000, 0])],
  };

  test('fords are listed in route order, with the river and the distance from the start', async () => {
    const findRoute = await createRouteFinder(TWO_FORDS);
    expect(findRoute('12000,0 0,0').hazards).toMatchObject([
      { name: 'Krossá', distanceFromStartM: expect.closeTo(3000, -1) },
      { name: null, distanceFromStartM: expect.closeTo(10_000, -1) },
    ]);
  });

  test('a ford beyond the destination on the same way is not listed', async () => {
    const findRoute = await createRouteFinder(TWO_FORDS);
    expect(findRoute('2010,0 8990,0').hazards).toEqual([]);
  });

  test.each<[Vehicle, boolean, number, string]>([
    ['4x4', false, 10_000, 'Short cut'],
    ['car', false, 10_000, 'Detour'],
    ['car', false, 30_000, 'Short cut'],
    ['4x4', true, 200_000, 'Detour'],
    ['foot', true, 30_000, 'Detour'],
  ])(
    '%s with avoidFords=%s and a bridge %d m away takes the %s',
    async (vehicle, avoidFords, detourNorthM, expected) => {
      const findRoute = await createRouteFinder({
        ways: createShortCutWays({}, detourNorthM),
        nodes: [createFordNode([6000, 0])],
      });
      expect(listRoads(findRoute(EASTWARD, { vehicle, avoidFords }))).toContain(expected);
    },
  );

  test('a ford on one of the road authority’s main roads is listed, but does not divert a car', async () => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays(),
      nodes: [createFordNode([6000, 0])],
      segments: [SHORT_CUT_SEGMENT],
    });
    expect(findRoute(EASTWARD).hazards).toMatchObject([{ type: 'ford' }]);
  });

  test.each<[OsmTags, string]>([
    [{ ref: 'F249' }, 'Footbridge'],
    [{ highway: 'path' }, 'Ford'],
  ])('at a ford on %j with a footbridge 400 m upstream, a walker takes the %s', async (tags, expected) => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Ford', '0,0 100,0 200,0', tags),
        createWay('Footbridge', '0,0 0,400 200,400 200,0', { highway: 'path' }),
      ],
      nodes: [createFordNode([100, 0])],
    });
    expect(listRoads(findRoute('0,0 200,0', { vehicle: 'foot', allowFRoads: true }))).toEqual([expected]);
  });

  test('"Avoid fords" says when every way has one, and gives the route with its fords', async () => {
    const findRoute = await createRouteFinder(TWO_FORDS);
    const route = findRoute(EASTWARD, { avoidFords: true });
    expect(route.warnings).toEqual([{ type: 'fordsUnavoidable' }]);
    expect(route.hazards).toHaveLength(2);
  });
});

describe('road statuses', () => {
  test.each<[Partial<RoadStatus>, Vehicle, string]>([
    [{ status: 'closed' }, '4x4', 'Detour'],
    [{ status: 'impassable' }, '4x4', 'Detour'],
    [{ status: 'closed' }, 'snowmobile', 'Detour'],
    [{ status: 'difficult', isMountainVehiclesOnly: true }, 'car', 'Detour'],
    [{ status: 'difficult', isMountainVehiclesOnly: true }, '4x4', 'Short cut'],
    [{ status: 'impassable', isUnploughed: true }, 'snowmobile', 'Short cut'],
    [{ status: 'difficult' }, 'car', 'Short cut'],
    [{ status: 'unknown' }, 'car', 'Short cut'],
  ])('with %j, %s takes the %s', async (fields, vehicle, expected) => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays({}, 200_000),
      segments: [SHORT_CUT_SEGMENT],
    });
    expect(
      listRoads(findRoute(EASTWARD, { vehicle, roadStatuses: createStatuses(['90001'], fields) })),
    ).toContain(expected);
  });

  test.each(['closed', 'impassable'] as const)('an unavoidable %s segment is flagged', async (status) => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(), segments: [SHORT_CUT_SEGMENT] });
    const { hazards, warnings } = findRoute(EASTWARD, {
      roadStatuses: createStatuses(['90001'], { status }),
    });
    expect(hazards).toMatchObject([
      { type: status, segmentId: '90001', name: 'Segment 90001', distanceM: expect.closeTo(10_000, -1) },
    ]);
    expect(toPoint(toCoordinate(hazards[0]!))).toEqual([1000, 0]);
    expect(warnings).toEqual([{ type: 'closedSection' }]);
  });

  test('a snowmobile is told when it uses an impassable section', async () => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(), segments: [SHORT_CUT_SEGMENT] });
    const roadStatuses = createStatuses(['90001'], { status: 'impassable' });
    expect(findRoute(EASTWARD, { vehicle: 'snowmobile', roadStatuses }).warnings).toEqual([
      { type: 'snowCoveredSection' },
    ]);
  });

  test('a car is warned of an unavoidable section for mountain vehicles', async () => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(), segments: [SHORT_CUT_SEGMENT] });
    const roadStatuses = createStatuses(['90001'], { status: 'difficult', isMountainVehiclesOnly: true });
    expect(findRoute(EASTWARD, { roadStatuses }).warnings).toEqual([{ type: 'mountainVehiclesOnly' }]);
  });

  test('a segment that the road data lacks is unknown', async () => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(), segments: [SHORT_CUT_SEGMENT] });
    expect(findRoute(EASTWARD).segmentSpans).toMatchObject([{ segmentId: '90001', status: 'unknown' }]);
  });

  test.each<OsmTags>([{ ford: 'yes' }, { route: 'ferry' }])('%j is used before a closure', async (tags) => {
    const findRoute = await createRouteFinder({
      ways: [...createSingleWays(), createWay('Other way', '1000,0 6000,9000 11000,0', tags)],
      segments: [SHORT_CUT_SEGMENT],
    });
    expect(listRoads(findRoute(EASTWARD, { ...CLOSED_SHORT_CUT, avoidFords: true }))).toContain('Other way');
  });

  test('a route through an unavoidable closure does not detour through its lay-bys', async () => {
    const findRoute = await createRouteFinder({
      ways: [
        createWay('Road', '0,0 5000,0 5300,0 12000,0'),
        createWay('Lay-by', '5000,0 5150,150 5300,0', { highway: 'service' }),
      ],
      segments: [SHORT_CUT_SEGMENT],
    });
    expect(listRoads(findRoute(EASTWARD, CLOSED_SHORT_CUT))).toEqual(['Road']);
  });

  test('a start just inside a closure leaves it by the near end', async () => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays(), segments: [SHORT_CUT_SEGMENT] });
    expect(listRoads(findRoute('1200,0 12000,0', CLOSED_SHORT_CUT))).toEqual(['Short cut', 'Detour', 'East']);
  });

  test.each(['90001', '90002'])(
    'closing %s, one of two segments in one tunnel, closes the tunnel',
    async (segmentId) => {
      const findRoute = await createRouteFinder({
        ways: createShortCutWays({ ref: '1', tunnel: 'yes' }),
        segments: [
          createSegment('90001', '1000,0 11000,0', '1'),
          createSegment('90002', '11000,0 6000,-250 1000,0', '1'),
        ],
      });
      const roadStatuses = createStatuses([segmentId], { status: 'closed' });
      expect(listRoads(findRoute(EASTWARD, { roadStatuses }))).toContain('Detour');
    },
  );
});

describe('seasons', () => {
  const WINTER_CLOSURE = { 'motor_vehicle:conditional': 'no @ Oct-Jun' };

  test.each<[OsmTags, string, string]>([
    [WINTER_CLOSURE, '2027-01-15', 'Detour'],
    [WINTER_CLOSURE, '2027-06-30T23:59:00Z', 'Detour'],
    [WINTER_CLOSURE, '2027-08-01', 'Short cut'],
    [{ access: 'no', 'access:conditional': 'yes @ (Jun 15-Sep 10)' }, '2027-06-14', 'Detour'],
    [{ access: 'no', 'access:conditional': 'yes @ (Jun 15-Sep 10)' }, '2027-06-15', 'Short cut'],
    [{ 'vehicle:conditional': 'no @ (Jan-May); no @ (Nov; Dec)' }, '2027-12-31', 'Detour'],
  ])('%j on %s gives the %s', async (tags, date, expected) => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays(tags) });
    expect(listRoads(findRoute(EASTWARD, { timeMs: Date.parse(date) }))).toContain(expected);
  });

  test('an unavoidable road that is closed for the season is flagged', async () => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(WINTER_CLOSURE) });
    expect(findRoute(EASTWARD, { timeMs: Date.parse('2027-01-15') }).hazards).toMatchObject([
      { type: 'closed', name: 'Short cut', segmentId: null },
    ]);
  });

  test.each(['no @ snow', 'no @ winter', 'closed in winter'])(
    'the rule "%s" gives a warning',
    async (rule) => {
      const findRoute = await createRouteFinder({ ways: createSingleWays({ 'access:conditional': rule }) });
      expect(findRoute(EASTWARD).warnings).toEqual([
        { type: 'unreadableRestriction', name: 'Short cut', roadNumber: null },
      ]);
    },
  );

  test('a listed pass without road data warns that it is seasonal and that its status is unknown', async () => {
    const findRoute = await createRouteFinder({
      ways: createSingleWays({ ref: '939' }),
      segments: [OXI_SEGMENT],
    });
    expect(findRoute(EASTWARD, { roadStatuses: null }).warnings).toMatchObject([
      { type: 'noRoadData' },
      { type: 'seasonalRoad', roadNumber: '939' },
    ]);
  });

  test.each<[Vehicle, number, string]>([
    ['car', 10_000, 'Detour'],
    ['car', 30_000, 'Short cut'],
    ['4x4', 10_000, 'Short cut'],
  ])('%s with a road %d m from a seasonal one takes the %s', async (vehicle, detourNorthM, expected) => {
    const findRoute = await createRouteFinder({
      ways: createShortCutWays({ seasonal: 'summer' }, detourNorthM),
    });
    expect(listRoads(findRoute(EASTWARD, { vehicle }))).toContain(expected);
  });
});

describe('ferries', () => {
  test.each<Vehicle>(['car', 'foot'])('%s takes a far longer road instead of a ferry', async (vehicle) => {
    const findRoute = await createRouteFinder({ ways: createShortCutWays({ route: 'ferry' }, 200_000) });
    expect(listRoads(findRoute(EASTWARD, { vehicle }))).toContain('Detour');
  });

  test('an unavoidable ferry is named', async () => {
    const findRoute = await createRouteFinder({
      ways: createSingleWays({ route: 'ferry', name: 'Herjólfur' }),
    });
    expect(findRoute(EASTWARD).warnings).toEqual([{ type: 'ferry', name: 'Herjólfur' }]);
  });
});

describe('glaciers', () => {
  const glacier = createWay('Glacier', '5000,-500 7000,-500 7000,500 5000,500 5000,-500', {
    highway: undefined,
    natural: 'glacier',
  });

  test.each<Vehicle>(['foot', 'snowmobile', '4x4'])(
    '%s over a glacier gets a crevasse warning',
    async (vehicle) => {
      const findRoute = await createRouteFinder({
        ways: [...createSingleWays({ highway: 'track' }), glacier],
      });
      expect(findRoute(EASTWARD, { vehicle, allowTracks: true }).warnings).toEqual([{ type: 'glacier' }]);
    },
  );

  test('a route around a glacier gets none', async () => {
    const findRoute = await createRouteFinder({
      ways: [...createShortCutWays({ highway: 'track' }), glacier],
    });
    expect(findRoute(EASTWARD).warnings).toEqual([]);
  });
});

test.each<OsmTags>([{ bridge: 'viaduct' }, { tunnel: 'yes' }, { route: 'ferry' }])(
  '%j is a structure span',
  async (tags) => {
    const findRoute = await createRouteFinder({ ways: createSingleWays(tags) });
    const { geometry, structureSpans } = findRoute(EASTWARD);
    const ends = structureSpans.flatMap(({ startIndex, endIndex }) => [
      geometry[startIndex]!,
      geometry[endIndex]!,
    ]);
    expect(ends.map(toPoint).join(' ')).toBe('1000,0 11000,0');
  },
);
