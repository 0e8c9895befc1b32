import { join } from 'node:path';
import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { Router, RouteRequest } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import {
  parseOsmFile,
  type OsmData,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '@/map-builder/sources/osm';
import { DEFAULT_CONTEXT, requireRoute } from '@/test/support/route-requests';
import { buildGraph } from './build-graph';
import { buildRoadNetwork } from './road-network';

const ALL_WAYS = { vehicle: '4x4', allowFRoads: true, allowTracks: true } as const;
const POSITION_TOLERANCE_M = 2;
/** Over a shorter length, two merging ways can lie within the tolerance of each other. */
const MIN_PASSAGE_LENGTH_M = 15;

let osm: OsmData;
let router: Router;

beforeAll(async () => {
  osm = await parseOsmFile(join(REFERENCE_DATA_DIRECTORY, 'iceland/andorra.osm.pbf'));
  const elevationModel = { sampleElevations: async (coordinates: unknown[]) => coordinates.map(() => 0) };
  router = openRouter(await buildGraph(await buildRoadNetwork({ osm, segments: [], elevationModel })));
});

function findWays(isIncluded: (tags: OsmTags) => unknown): OsmWay[] {
  return [...osm.ways.values()].filter(({ tags }) => tags.highway && isIncluded(tags));
}

function interpolateNodes(fromId: number, toId: number, fraction: number): LatLon {
  const [from, to] = [fromId, toId].map((nodeId) => toLatLon(osm.getNodeCoordinate(nodeId)!));
  return {
    lat: from!.lat + (to!.lat - from!.lat) * fraction,
    lon: from!.lon + (to!.lon - from!.lon) * fraction,
  };
}

/** A short trip through the second of three consecutive nodes. */
function createPassage([previousId, nodeId, nextId]: number[]): LatLon[] {
  return [
    interpolateNodes(previousId!, nodeId!, 0.2),
    interpolateNodes(nodeId!, nextId!, 0),
    interpolateNodes(nodeId!, nextId!, 0.8),
  ];
}

function listNodePassages(isIncluded: (tags: OsmTags) => unknown, ways: OsmWay[]): LatLon[][] {
  const includedIds = new Set(osm.taggedNodes.filter(({ tags }) => isIncluded(tags)).map(({ id }) => id));
  return ways.flatMap(({ nodeIds }) =>
    nodeIds
      .slice(1, -1)
      .flatMap((nodeId, index) => (includedIds.has(nodeId) ? [createPassage(nodeIds.slice(index))] : [])),
  );
}

function listWayPassages(ways: OsmWay[]): LatLon[][] {
  return ways
    .map(({ nodeIds }) => [0.2, 0.8].map((fraction) => interpolateNodes(nodeIds[0]!, nodeIds[1]!, fraction)))
    .filter(([start, end]) => getDistanceM(start!, end!) > MIN_PASSAGE_LENGTH_M);
}

function listTurnPassages({ members }: OsmRelation): LatLon[][] {
  const getMemberId = (role: string) => members.find((member) => member.role === role)?.ref ?? 0;
  const viaId = getMemberId('via');
  const [fromId, toId] = ['from', 'to'].map((role) => {
    const nodeIds = osm.ways.get(getMemberId(role))?.nodeIds ?? [];
    return nodeIds[0] === viaId ? nodeIds[1] : nodeIds.at(-2);
  });
  return viaId && fromId && toId && fromId !== toId ? [createPassage([fromId, viaId, toId])] : [];
}

/** Whether the route between the ends of `passage` is the passage itself. */
function isPassable(passage: LatLon[], options: Partial<RouteRequest> = ALL_WAYS): boolean {
  const lengthM = passage
    .slice(1)
    .reduce((totalM, point, index) => totalM + getDistanceM(passage[index]!, point), 0);
  const result = router.findRoute({
    ...DEFAULT_CONTEXT,
    ...options,
    waypoints: [passage[0]!, passage.at(-1)!],
  });
  if (result.status === 'notFound') return false;
  const { route } = result;
  const startGapM = getDistanceM(toLatLon(route.geometry[0]!), passage[0]!);
  return (
    Math.max(startGapM, route.distanceToDestinationM, Math.abs(route.distanceM - lengthM)) <
    POSITION_TOLERANCE_M
  );
}

function isWalkable(passage: LatLon[]): boolean {
  return isPassable(passage, { ...ALL_WAYS, vehicle: 'foot' });
}

/** Walking serves as the control: it shows that the passages exist in the graph. */
function expectClosedToVehicles(passages: LatLon[][]): void {
  expect(passages.filter(isWalkable).length).toBeGreaterThanOrEqual(5);
  expect(passages.filter((passage) => isPassable(passage))).toEqual([]);
}

test('no one-way street or roundabout is driven backwards', () => {
  const ways = findWays((tags) => tags.oneway === 'yes' || tags.junction === 'roundabout');
  const backwardPassages = listWayPassages(ways).map((passage) => passage.reverse());
  expectClosedToVehicles([...backwardPassages, ...listWayPassages(findWays((tags) => tags.oneway === '-1'))]);
});

test('no forbidden turn is taken', () => {
  expectClosedToVehicles(
    osm.relations.filter(({ tags }) => tags.restriction?.startsWith('no_')).flatMap(listTurnPassages),
  );
});

test('every mandatory turn can be taken', () => {
  const passages = osm.relations
    .filter(({ tags }) => tags.restriction?.startsWith('only_'))
    .flatMap(listTurnPassages);
  expect(passages.length).toBeGreaterThan(0);
  expect(passages.filter((passage) => !isPassable(passage))).toEqual([]);
});

test('no way that is closed to motor vehicles is driven', () => {
  const ways = findWays((tags) =>
    /^(no|private)$/.test(tags.motorcar ?? tags.motor_vehicle ?? tags.access ?? ''),
  );
  expectClosedToVehicles(listWayPassages(ways));
});

test('no bollard, block or chain is driven through', () => {
  const isBlocking = (tags: OsmTags) =>
    /^(bollard|block|chain)$/.test(tags.barrier ?? '') && !tags.access && !tags.motor_vehicle;
  const roads = findWays((tags) => /^(residential|service|unclassified|track)$/.test(tags.highway!));
  expectClosedToVehicles(listNodePassages(isBlocking, roads));
});

test('each ford node that is walked through is listed once', () => {
  const fordCounts = listNodePassages((tags) => tags.ford === 'yes', findWays(Boolean))
    .filter(isWalkable)
    .map(
      ([start, , end]) =>
        requireRoute(router, [start!, end!], { ...ALL_WAYS, vehicle: 'foot' }).hazards.length,
    );
  expect(fordCounts.length).toBeGreaterThan(100);
  expect(new Set(fordCounts)).toEqual(new Set([1]));
});

test('speed limits slow a drive across the country to between 40 and 65 km/h', () => {
  const { distanceM, durationS } = requireRoute(router, [
    { lat: 42.4637, lon: 1.4913 },
    { lat: 42.5766, lon: 1.6676 },
  ]);
  expect((distanceM / durationS) * 3.6).toBeGreaterThan(40);
  expect((distanceM / durationS) * 3.6).toBeLessThan(65);
});
