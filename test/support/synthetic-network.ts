import { toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import type { Route, RouteRequest } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { buildGraph } from '@/map-builder/routing/build-graph';
import { createInternTable } from '@/map-builder/routing/intern-table';
import type { NetworkSources } from '@/map-builder/routing/network-sources';
import { buildRoadNetwork } from '@/map-builder/routing/road-network';
import type { OsmRelation, OsmTags } from '@/map-builder/sources/osm';
import { requireRoute } from './route-requests';

/** Metres east and north of a fixed origin. Ways that have a point in common are joined there. */
export type Point = [eastM: number, northM: number];

export interface WayFixture {
  points: Point[];
  tags: OsmTags;
}

export interface RelationFixture {
  tags: OsmTags;
  /** A way by its name, or a node by its point. */
  members: [role: string, member: string | Point][];
}

export interface SegmentFixture {
  segmentId: string;
  roadNumber: string | null;
  points: Point[];
}

export interface NetworkFixture {
  ways: WayFixture[];
  nodes?: { point: Point; tags: OsmTags }[];
  relations?: RelationFixture[];
  segments?: SegmentFixture[];
  getElevationM?(point: Point): number;
}

type RouteFinder = (waypoints: string, options?: Partial<RouteRequest>) => Route;

const ORIGIN: LatLon = { lat: 64, lon: -19 };
const METERS_PER_LAT_DEGREE = 111_195;
const METERS_PER_LON_DEGREE = METERS_PER_LAT_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

function getPointCoordinate([eastM, northM]: Point): Coordinate {
  return [ORIGIN.lon + eastM / METERS_PER_LON_DEGREE, ORIGIN.lat + northM / METERS_PER_LAT_DEGREE];
}

/** Rounded to whole metres. */
export function toPoint([lon, lat]: Coordinate): Point {
  const offsetsM = [(lon - ORIGIN.lon) * METERS_PER_LON_DEGREE, (lat - ORIGIN.lat) * METERS_PER_LAT_DEGREE];
  return offsetsM.map((offsetM) => Math.round(offsetM) || 0) as Point;
}

/** Parses points written as in SVG: `0,0 1000,0`. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Point);
}

export function parseWaypoints(text: string): LatLon[] {
  return parsePoints(text).map(getPointCoordinate).map(toLatLon);
}

/** A primary road, unless `tags` say otherwise. */
export function createWay(name: string, points: string, tags: OsmTags = {}): WayFixture {
  return { points: parsePoints(points), tags: { highway: 'primary', name, ...tags } };
}

export function createSegment(
  segmentId: string,
  points: string,
  roadNumber: string | null = null,
): SegmentFixture {
  return { segmentId, roadNumber, points: parsePoints(points) };
}

/** Two ways from `0,0` to `12000,0` that share their first and last kilometre. `tags` are the short cut's. */
export function createShortCutWays(tags: OsmTags = {}, detourNorthM = 10_000): WayFixture[] {
  return [
    createWay('West', '0,0 1000,0'),
    createWay('Short cut', '1000,0 6000,0 11000,0', tags),
    createWay('Detour', `1000,0 1000,${detourNorthM} 11000,${detourNorthM} 11000,0`),
    createWay('East', '11000,0 12000,0'),
  ];
}

export function createNetworkSources(fixture: NetworkFixture): NetworkSources {
  const { nodes = [], relations = [], segments = [], getElevationM = () => 0 } = fixture;
  const points = createInternTable<Point>(String);
  const ways = fixture.ways.map((way, id) => ({
    id,
    tags: way.tags,
    nodeIds: way.points.map(points.getIndex),
  }));

  function toMember([role, member]: RelationFixture['members'][number]): OsmRelation['members'][number] {
    return typeof member === 'string'
      ? { role, type: 'way', ref: ways.findIndex(({ tags }) => tags.name === member) }
      : { role, type: 'node', ref: points.getIndex(member) };
  }

  return {
    osm: {
      ways: new Map(ways.map((way) => [way.id, way])),
      taggedNodes: nodes.map(({ point, tags }) => ({
        id: points.getIndex(point),
        coordinate: getPointCoordinate(point),
        tags,
      })),
      relations: relations.map(({ tags, members }, id) => ({ id, tags, members: members.map(toMember) })),
      getNodeCoordinate: (nodeId) => getPointCoordinate(points.values[nodeId]!),
    },
    segments: segments.map((segment) => ({
      segmentId: segment.segmentId,
      name: `Segment ${segment.segmentId}`,
      lines: [{ roadNumber: segment.roadNumber, coordinates: segment.points.map(getPointCoordinate) }],
    })),
    elevationModel: { sampleElevations: async (coordinates) => coordinates.map(toPoint).map(getElevationM) },
  };
}

export async function buildGraphBytes(fixture: NetworkFixture): Promise<Uint8Array> {
  return buildGraph(await buildRoadNetwork(createNetworkSources(fixture)));
}

export async function createRouteFinder(fixture: NetworkFixture): Promise<RouteFinder> {
  const router = openRouter(await buildGraphBytes(fixture));
  return (waypoints, options) => requireRoute(router, parseWaypoints(waypoints), options);
}
