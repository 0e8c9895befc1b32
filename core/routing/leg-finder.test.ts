import fc from 'fast-check';
import { runSteps } from '@/core/async/run-steps';
import type { RoadStatus } from '@/core/conditions/road-status';
import type { OsmTags } from '@/map-builder/sources/osm';
import {
  ALL_ROUTE_OPTIONS,
  areCostsEqual,
  computeDijkstraCost,
  toLegRequest,
} from '@/test/support/plain-dijkstra';
import { DEFAULT_CONTEXT } from '@/test/support/route-requests';
import { buildGraphBytes, type NetworkFixture, type Point } from '@/test/support/synthetic-network';
import { getRoadLabel, openGraph, type Graph } from './graph';
import { createLegFinder } from './leg-finder';
import type { RouteOptions } from './route';

/** A smaller grid would count as one dead end, which leaves partial customization untested. */
const GRID_SIZE = 12;
const PROPERTY_SETTINGS = { seed: 6, numRuns: 5, endOnFailure: true };

const WAY_TAGS: OsmTags[] = [
  { highway: 'trunk' },
  { highway: 'primary', maxspeed: '50' },
  { highway: 'secondary', oneway: 'yes' },
  { highway: 'secondary', oneway: '-1' },
  { highway: 'tertiary' },
  { highway: 'tertiary', ford: 'yes' },
  { highway: 'tertiary', seasonal: 'yes' },
  { highway: 'residential' },
  { highway: 'residential', access: 'destination' },
  { highway: 'unclassified', 'access:conditional': 'no @ Jul' },
  { highway: 'unclassified', '4wd_only': 'yes' },
  { highway: 'service', access: 'private' },
  { highway: 'tertiary', ref: 'F26' },
  { highway: 'track' },
  { highway: 'path' },
  { route: 'ferry' },
];

const gridPoints = Array.from({ length: GRID_SIZE ** 2 }, (_, index): Point => [
  (index % GRID_SIZE) * 400,
  Math.floor(index / GRID_SIZE) * 300,
]);
const gridLines = gridPoints.flatMap((from, index) =>
  [(index + 1) % GRID_SIZE > 0 ? gridPoints[index + 1] : undefined, gridPoints[index + GRID_SIZE]]
    .filter((to) => to !== undefined)
    .map((to) => [from, to]),
);
const gridTurns = gridPoints.flatMap((via) => {
  const lineIndexes = [...gridLines.keys()].filter((index) => gridLines[index]!.includes(via));
  return lineIndexes.flatMap((from) =>
    lineIndexes.filter((to) => to !== from).map((to) => ({ from, via, to })),
  );
});

const roadStatusArbitrary: fc.Arbitrary<RoadStatus> = fc.record({
  segmentId: fc.nat(gridLines.length - 1).map(String),
  status: fc.constantFrom('closed', 'impassable', 'difficult'),
  isMountainVehiclesOnly: fc.boolean(),
  isUnploughed: fc.boolean(),
});

/** A random network, and a random trip with random closures for each combination of vehicle and toggles. */
const scenarioArbitrary = fc.noBias(
  fc.record({
    wayTags: fc.tuple(...gridLines.map(() => fc.constantFrom(...WAY_TAGS))),
    forbiddenTurns: fc.subarray(gridTurns, { maxLength: 150 }),
    trips: fc.tuple(
      ...ALL_ROUTE_OPTIONS.map((options) =>
        fc.record({
          options: fc.constant(options),
          edges: fc.uniqueArray(fc.nat(gridLines.length - 1), { minLength: 2, maxLength: 2 }),
          statuses: fc.array(roadStatusArbitrary, { maxLength: 30 }),
        }),
      ),
    ),
  }),
);
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each way's name and segment id are its index in `gridLines`. */
function createGridNetwork({ wayTags, forbiddenTurns }: Scenario): NetworkFixture {
  return {
    ways: gridLines.map((points, index) => ({ points, tags: { ...wayTags[index], name: String(index) } })),
    segments: gridLines.map((points, index) => ({ points, segmentId: String(index), roadNumber: null })),
    relations: forbiddenTurns.map(({ from, via, to }) => ({
      tags: { type: 'restriction', restriction: 'no_left_turn' },
      members: [
        ['from', String(from)],
        ['via', via],
        ['to', String(to)],
      ],
    })),
    getElevationM: ([eastM, northM]) => 60 + 50 * Math.sin(eastM / 300) * Math.cos(northM / 500),
  };
}

function getWayIndex(graph: Graph, directedEdge: number): number {
  return Number(getRoadLabel(graph, graph.edgeRoadIndexes[directedEdge >> 1]!).name);
}

async function findScenarioPaths(scenario: Scenario) {
  const graph = openGraph(await buildGraphBytes(createGridNetwork(scenario)));
  const legFinder = createLegFinder(graph);
  const results = scenario.trips.map(({ options, edges, statuses }) => {
    const roadStatuses = new Map(statuses.map((status) => [status.segmentId, status]));
    const context = { ...DEFAULT_CONTEXT, ...options, roadStatuses };
    const edgePair = { startEdge: edges[0]!, endEdge: edges[1]! };
    return {
      context,
      edgePair,
      path: runSteps(legFinder.findCheapestPath(toLegRequest(graph, edgePair), context)),
    };
  });
  return { graph, results };
}

function isExcluded(tags: OsmTags, { vehicle, allowFRoads, allowTracks }: RouteOptions): boolean {
  if (tags.ref === 'F26') return !allowFRoads || vehicle === 'car';
  if (tags.highway === 'track') return !allowTracks;
  if (tags.highway === 'path') return vehicle !== 'foot';
  return tags.access === 'private' || (tags['4wd_only'] === 'yes' && vehicle === 'car');
}

test('the cost equals plain Dijkstra’s for every vehicle and toggle, with random closures', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { graph, results } = await findScenarioPaths(scenario);
      const forbiddenKeys = new Set(scenario.forbiddenTurns.map(({ from, to }) => `${from}>${to}`));
      const costs = results.map(({ context, edgePair, path }) => ({
        actual: path?.cost ?? Infinity,
        expected: computeDijkstraCost(
          graph,
          edgePair,
          context,
          (from, to) =>
            context.vehicle !== 'foot' &&
            forbiddenKeys.has(`${getWayIndex(graph, from)}>${getWayIndex(graph, to)}`),
        ),
      }));

      expect(costs.some(({ expected }) => expected < Infinity)).toBe(true);
      expect(costs.filter(({ actual, expected }) => !areCostsEqual(actual, expected))).toEqual([]);
    }),
    PROPERTY_SETTINGS,
  ));

test('no path uses a way that its vehicle or toggles exclude', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { graph, results } = await findScenarioPaths(scenario);
      for (const { context, path } of results) {
        const usedTags = (path?.directedEdges ?? []).map(
          (edge) => scenario.wayTags[getWayIndex(graph, edge)]!,
        );
        expect(usedTags.filter((tags) => isExcluded(tags, context))).toEqual([]);
      }
    }),
    PROPERTY_SETTINGS,
  ));
