import { sampleLine } from '@/core/geo/measured-line';
import { createLineIndex } from '@/map-builder/geometry/line-index';
import { getWayCoordinates, type OsmData, type OsmTags } from '@/map-builder/sources/osm';
import { getEndKeys, groupByEndKey, type NodeKey, type WayEdge } from './way-edges';
import { isTagSet } from './way-tags';

/** A ford way can end just short of its river's centre line. */
const RIVER_RADIUS_M = 10;

interface Ford {
  riverName: string | null;
  /** How many of the edge's ends meet no other ford edge. */
  bankCount: number;
}

export function isFord(tags: OsmTags): boolean {
  return isTagSet(tags.ford) || tags.highway === 'ford';
}

/** The edges of ford ways and the edges that hold a ford node. */
export function findFords(
  osm: OsmData,
  edges: WayEdge[],
  fordNodes: Map<NodeKey, OsmTags>,
): Map<WayEdge, Ford> {
  const fordEdges = edges.filter(
    (edge) => isFord(edge.way.tags) || edge.nodeKeys.some((key) => fordNodes.has(key)),
  );
  const fordEdgesByKey = groupByEndKey(fordEdges);
  const rivers = createLineIndex(
    [...osm.ways.values()]
      .filter(({ tags }) => tags.waterway && tags.name)
      .map((way) => ({ name: way.tags.name!, coordinates: getWayCoordinates(osm, way) })),
  );

  function findRiverName(edge: WayEdge): string | null {
    const [nearest] = sampleLine(edge, RIVER_RADIUS_M)
      .flatMap((point) => rivers.projectPoint(point, RIVER_RADIUS_M))
      .sort((first, second) => first.distanceM - second.distanceM);
    return nearest?.line.name ?? edge.nodeKeys.map((key) => fordNodes.get(key)?.name).find(Boolean) ?? null;
  }

  return new Map(
    fordEdges.map((edge) => {
      const bankCount = getEndKeys(edge).filter((key) => fordEdgesByKey.get(key)!.length === 1).length;
      return [edge, { riverName: findRiverName(edge), bankCount }];
    }),
  );
}
