import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { runSteps } from '@/core/async/run-steps';
import { BASE_FILES } from '@/core/packages/package-files';
import { openGraph } from '@/core/routing/graph';
import { createLegFinder } from '@/core/routing/leg-finder';
import type { Router } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { getNetworkBit } from '@/core/routing/vehicles';
import { NATIONAL_MAP, REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { openBuiltPackages, type BuiltPackages } from '@/map-builder/query/open-built-packages';
import { describeHighlandTrips, LANDMANNALAUGAR } from '@/test/support/highland-trips';
import {
  ALL_ROUTE_OPTIONS,
  areCostsEqual,
  computeDijkstraCost,
  toLegRequest,
} from '@/test/support/plain-dijkstra';
import {
  createStatuses,
  DEFAULT_CONTEXT,
  HIGHLAND_OPTIONS,
  listRoads,
  requireRoute,
} from '@/test/support/route-requests';
import { TOWNS } from '@/test/support/towns';

const GULLFOSS = { lat: 64.327, lon: -20.12 };
const BASAR = { lat: 63.6775, lon: -19.4815 };
const HRAFNTINNUSKER = { lat: 63.9333, lon: -19.168 };
const LANGIDALUR = { lat: 63.6848, lon: -19.513 };
const REYKJADALUR = { lat: 64.042, lon: -21.22 };

let packages: BuiltPackages;
let graphBytes: Uint8Array;
let router: Router;

beforeAll(async () => {
  packages = await openBuiltPackages(NATIONAL_MAP.hostDirectory);
  graphBytes = readFileSync(
    join(packages.rootDirectory, packages.installed.base!.filePaths[BASE_FILES.routingGraph]!),
  );
  router = openRouter(graphBytes);
});

afterAll(() => packages.close());

describeHighlandTrips(() => router);

test('at least 97 % of the segments’ length is matched', () => {
  expect(packages.installed.base!.entry.statistics.matchedSegmentPercent).toBeGreaterThanOrEqual(97);
});

test.each(['valhalla_km', 'routino_km'])('at least 90 %% of car trips are within 5 %% of %s', (column) => {
  const trips = parse<Record<string, number>>(
    readFileSync(join(REFERENCE_DATA_DIRECTORY, 'iceland/reference-routes.tsv')),
    {
      columns: true,
      delimiter: '\t',
      cast: true,
    },
  );
  const matchingTrips = trips.filter((trip) => {
    const waypoints = ['from', 'to'].map((end) => ({ lat: trip[`${end}_lat`]!, lon: trip[`${end}_lon`]! }));
    return Math.abs(requireRoute(router, waypoints).distanceM / 1000 / trip[column]! - 1) <= 0.05;
  });
  expect(matchingTrips.length / trips.length).toBeGreaterThanOrEqual(0.9);
});

test('the cost equals plain Dijkstra’s between random edges, with random options and closures', async () => {
  const graph = openGraph(graphBytes);
  const legFinder = createLegFinder(graph);
  const segmentIds = (await packages.mapData.roadSegments.load())!.map(({ segmentId }) => segmentId);
  const edge = fc.nat(graph.edgeLengthsM.length - 1);
  const property = fc.property(
    fc.record({ startEdge: edge, endEdge: edge }),
    fc.constantFrom(...ALL_ROUTE_OPTIONS),
    fc.shuffledSubarray(segmentIds, { maxLength: 20 }),
    (edgePair, options, closedIds) => {
      fc.pre(
        Object.values(edgePair).every((index) => graph.edgeNetworkMasks[index]! & getNetworkBit(options)),
      );
      const context = {
        ...DEFAULT_CONTEXT,
        ...options,
        roadStatuses: createStatuses(closedIds, { status: 'closed' }),
      };
      const path = runSteps(legFinder.findCheapestPath(toLegRequest(graph, edgePair), context));
      expect(areCostsEqual(path!.cost, computeDijkstraCost(graph, edgePair, context))).toBe(true);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 40, unbiased: true, endOnFailure: true });
});

test('a route between random inland points uses only the way types that its options allow', () => {
  const point = fc.record({
    lat: fc.integer({ min: 64_100, max: 65_600 }).map((value) => value / 1000),
    lon: fc.integer({ min: -21_500, max: -15_500 }).map((value) => value / 1000),
  });
  const property = fc.property(point, point, fc.constantFrom(...ALL_ROUTE_OPTIONS), (start, end, options) => {
    const isAllowed = {
      road: true,
      ferry: true,
      fRoad: options.allowFRoads && options.vehicle !== 'car',
      track: options.allowTracks,
      path: options.vehicle === 'foot',
    };
    const result = router.findRoute({ ...DEFAULT_CONTEXT, ...options, waypoints: [start, end] });
    fc.pre(result.status === 'found');
    expect(result.route.sections.filter(({ wayType }) => !isAllowed[wayType])).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 150, unbiased: true, endOnFailure: true });
});

describe('a car', () => {
  test('drives from Gullfoss to Blönduós by road 1, not over Kjölur', () => {
    const { sections } = requireRoute(router, [GULLFOSS, TOWNS.Blönduós], { allowFRoads: true });
    expect(sections.find(({ roadNumber }) => roadNumber === '1')!.distanceM).toBeGreaterThan(150_000);
  });

  test('drives from Þingvellir to Húsafell by road 50, not over Kaldidalur', () => {
    const route = requireRoute(router, [
      { lat: 64.2559, lon: -21.1299 },
      { lat: 64.699, lon: -20.87 },
    ]);
    expect(listRoads(route)).toContain('50');
  });

  test('drives from Selfoss by the lowland part of road 35 to the car park at Gullfoss', () => {
    const route = requireRoute(router, [TOWNS.Selfoss, GULLFOSS]);
    expect(listRoads(route)).toContain('35');
    expect(route.distanceToDestinationM).toBeLessThan(500);
  });

  test.each(['Reykjavík', 'Akureyri', 'Höfn'] as const)('from %s to Básar ends on road 249', (town) => {
    expect(listRoads(requireRoute(router, [TOWNS[town], BASAR])).slice(-2)).toEqual(['1', '249']);
  });

  test.each([
    ['Mývatn', '1', 65.604, -17.001],
    ['Þingvallavatn', '360', 64.16, -21.14],
  ])('to the middle of %s ends on road %s', (_, expected, lat, lon) => {
    expect(listRoads(requireRoute(router, [TOWNS.Reykjavík, { lat, lon }])).at(-1)).toBe(expected);
  });

  test('to Reykjadalur ends at the trailhead above Hveragerði', () => {
    expect(listRoads(requireRoute(router, [TOWNS.Reykjavík, REYKJADALUR]))).toContain('376');
  });

  test('has no route between two highland huts, and is told to use a 4x4', () => {
    expect(
      router.findRoute({ ...DEFAULT_CONTEXT, waypoints: [LANDMANNALAUGAR, HRAFNTINNUSKER] }),
    ).toMatchObject({
      reason: 'unreachable',
      requiredOptions: HIGHLAND_OPTIONS,
    });
  });

  test('takes the tunnel to the north shore of Hvalfjörður, although a ford is mapped on road 47', () => {
    expect(requireRoute(router, [TOWNS.Reykjavík, { lat: 64.412, lon: -21.6 }]).distanceM).toBeLessThan(
      65_000,
    );
  });

  test('is warned in January without road data that Öxi is seasonal and its status unknown', () => {
    const options = { roadStatuses: null, timeMs: Date.parse('2027-01-15') };
    expect(requireRoute(router, [TOWNS.Djúpivogur, TOWNS.Egilsstaðir], options).warnings).toMatchObject([
      { type: 'noRoadData' },
      { type: 'seasonalRoad', roadNumber: '939' },
    ]);
  });

  test('reaches Heimaey by a named ferry', () => {
    expect(requireRoute(router, [TOWNS.Reykjavík, { lat: 63.4427, lon: -20.2734 }]).warnings).toEqual([
      { type: 'ferry', name: expect.stringContaining('Landeyjahöfn') },
    ]);
  });

  test.each([
    ['Hellisheiði', '25209', 'Reykjavík', 'Selfoss', '39'],
    ['the southbound Hvalfjörður tunnel', '81470', 'Borgarnes', 'Reykjavík', '47'],
    ['Holtavörðuheiði', '90406', 'Borgarnes', 'Blönduós', '59'],
    ['Öxnadalsheiði', '90901', 'Blönduós', 'Akureyri', '76'],
  ] as const)('drives around %s when it is closed', (_, segmentId, from, to, detourRoad) => {
    const roadStatuses = createStatuses([segmentId], { status: 'closed' });
    const route = requireRoute(router, [TOWNS[from], TOWNS[to]], { roadStatuses });
    expect(listRoads(route)).toContain(detourRoad);
    expect(route.warnings).toEqual([]);
  });

  test('is given the only road to Seyðisfjörður with its closure flagged', () => {
    const waypoints = [TOWNS.Egilsstaðir, TOWNS.Seyðisfjörður];
    const { segmentId } = requireRoute(router, waypoints).segmentSpans.find(
      ({ name }) => name === 'Fjarðarheiði',
    )!;
    const route = requireRoute(router, waypoints, {
      roadStatuses: createStatuses([segmentId], { status: 'closed' }),
    });
    expect(route.hazards).toMatchObject([{ type: 'closed', segmentId, name: 'Fjarðarheiði' }]);
  });
});

test('a 4x4 to Þórsmörk gets the fords of F249 in order, by name where the source has one', () => {
  const { hazards } = requireRoute(router, [TOWNS.Hvolsvöllur, BASAR], HIGHLAND_OPTIONS);
  expect(hazards.map(({ name }) => name).join()).toMatch(/Akstaðaá.*Steins?holts?á.*Hvanná/);
});

test('"Avoid fords" to Þórsmörk says that every way has one', () => {
  const { warnings } = requireRoute(router, [TOWNS.Hvolsvöllur, BASAR], {
    ...HIGHLAND_OPTIONS,
    avoidFords: true,
  });
  expect(warnings).toEqual([{ type: 'fordsUnavoidable' }]);
});

test('a route with a via point away from the road is as long as its two legs', () => {
  const start = { lat: 63.79523, lon: -18.03874 };
  const via = { lat: 64.43272, lon: -15.44238 };
  const end = { lat: 64.65883, lon: -14.28404 };
  const expectedM = requireRoute(router, [start, via]).distanceM + requireRoute(router, [via, end]).distanceM;
  expect(requireRoute(router, [start, via, end]).distanceM).toBeCloseTo(expectedM, 0);
});

describe('on foot', () => {
  test('Landmannalaugar → Hrafntinnusker takes 3.5 to 5 hours', () => {
    const { durationS } = requireRoute(router, [LANDMANNALAUGAR, HRAFNTINNUSKER], { vehicle: 'foot' });
    expect(durationS / 3600).toBeGreaterThanOrEqual(3.5);
    expect(durationS / 3600).toBeLessThanOrEqual(5);
  });

  test('Reykjavík → Akranes goes around Hvalfjörður, not through its tunnel', () => {
    expect(listRoads(requireRoute(router, [TOWNS.Reykjavík, TOWNS.Akranes], { vehicle: 'foot' }))).toContain(
      '47',
    );
  });

  test('Hveragerði → Reykjadalur says that allowing tracks gives a much shorter walk', () => {
    const { warnings } = requireRoute(router, [{ lat: 64, lon: -21.19 }, REYKJADALUR], { vehicle: 'foot' });
    expect(warnings).toMatchObject([{ type: 'shorterWalk', requiredOptions: { allowTracks: true } }]);
  });

  test('Básar → Langidalur crosses Krossá by a footbridge, not by the ford of F249', () => {
    const { hazards } = requireRoute(router, [BASAR, LANGIDALUR], { vehicle: 'foot', allowFRoads: true });
    expect(hazards.map(({ name }) => name)).not.toContain('Krossá');
  });

  test('Laugavegur is followed along F261 with F-roads off', () => {
    const route = requireRoute(router, [LANDMANNALAUGAR, LANGIDALUR], { vehicle: 'foot' });
    expect(listRoads(route)).toContain('F261');
    expect(route.distanceM).toBeLessThan(56_000);
  });
});

test.each([
  ['Askja', 65.03, -16.747],
  ['Kerlingarfjöll', 64.624, -19.258],
  ['Laki', 64.07, -18.236],
  ['Nýidalur', 64.735, -18.073],
])('allowing tracks does not lead a car into the Highlands towards %s', (_, lat, lon) => {
  const route = requireRoute(router, [TOWNS.Reykjavík, { lat, lon }], { allowTracks: true });
  expect(route.distanceToDestinationM).toBeGreaterThan(20_000);
});

test('two long walks searched in interleaved slices equal the same walks searched alone', async () => {
  const requests = [
    [GULLFOSS, { lat: 65.6826, lon: -18.0907 }],
    [{ lat: 64.146, lon: -21.942 }, BASAR],
  ].map((waypoints) => ({ ...DEFAULT_CONTEXT, vehicle: 'foot' as const, waypoints }));

  const results = await Promise.all(requests.map(router.findRouteInSlices));

  expect(results).toEqual(requests.map(router.findRoute));
});
