import { group } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import { createLineIndex, type LineIndex } from '@/map-builder/geometry/line-index';
import { groupByEndKey, splitAtJunctions, type NodeKey, type WayEdge } from '@/map-builder/routing/way-edges';
import { getHighwayClass, getRoadNumber } from '@/map-builder/routing/way-tags';
import type { OsmData, OsmTags } from '@/map-builder/sources/osm';

/** Tried in order, because a wide search is slow in a town. */
const ROAD_SEARCH_RADII_M = [200, 2000, 20_000];

/** Every road and path that a walker may use, cut at junctions. */
export interface WalkingNetwork {
  edges: WayEdge[];
  edgesByKey: Map<NodeKey, WayEdge[]>;
  edgesByWayId: Map<number, WayEdge[]>;
  townStreets: LineIndex<WayEdge>;
  /** The straight distance to the nearest road, at most 20 km. */
  getRoadDistanceM(coordinate: Coordinate): number;
}

function isWalkable(tags: OsmTags): boolean {
  const wayType = getHighwayClass(tags)?.wayType;
  const access = tags.foot ?? tags.access;
  return !!wayType && wayType !== 'ferry' && tags.area !== 'yes' && access !== 'no' && access !== 'private';
}

function isRoad(tags: OsmTags): boolean {
  const wayType = getHighwayClass(tags)?.wayType;
  return wayType === 'road' || (wayType === 'track' && getRoadNumber(tags) !== null);
}

export function buildWalkingNetwork(osm: OsmData): WalkingNetwork {
  const ways = [...osm.ways.values()].filter(({ tags }) => isWalkable(tags));
  const edges = splitAtJunctions(osm, ways);
  const roads = createLineIndex(edges.filter(({ way }) => isRoad(way.tags)));
  return {
    edges,
    edgesByKey: groupByEndKey(edges),
    edgesByWayId: group(edges, ({ way }) => way.id),
    townStreets: createLineIndex(
      edges.filter(({ way }) => way.tags.highway === 'residential' || way.tags.highway === 'living_street'),
    ),
    getRoadDistanceM(coordinate) {
      for (const radiusM of ROAD_SEARCH_RADII_M) {
        const [nearest] = roads.projectPoint(coordinate, radiusM);
        if (nearest) return nearest.distanceM;
      }
      return ROAD_SEARCH_RADII_M.at(-1)!;
    },
  };
}
