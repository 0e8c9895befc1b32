import { sum } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import { findVertexIndex, getCoordinateAt, measureLine, type MeasuredLine } from '@/core/geo/measured-line';
import type { OsmData, OsmWay } from '@/map-builder/sources/osm';
import { getDrivingDirection } from './way-tags';

/** An OSM node id, or a generated key for a point at which the builder cut a way. */
export type NodeKey = number | string;

/** A part of a way with no junction inside it. A one-way edge runs in its direction of driving. */
export interface WayEdge extends MeasuredLine {
  way: OsmWay;
  /** One for each coordinate. */
  nodeKeys: NodeKey[];
}

export function getEndKeys({ nodeKeys }: WayEdge): [NodeKey, NodeKey] {
  return [nodeKeys[0]!, nodeKeys.at(-1)!];
}

export function sumLengthsM(edges: WayEdge[]): number {
  return sum(edges, (edge) => edge.distanceM);
}

/** A way is also cut where the extract lacks a node. */
export function splitAtJunctions(osm: OsmData, ways: OsmWay[]): WayEdge[] {
  const useCounts = new Map<number, number>();
  for (const way of ways)
    for (const nodeId of way.nodeIds) useCounts.set(nodeId, (useCounts.get(nodeId) ?? 0) + 1);

  const edges: WayEdge[] = [];
  for (const way of ways) {
    const nodeIds = getDrivingDirection(way.tags) === 'backward' ? [...way.nodeIds].reverse() : way.nodeIds;
    const coordinates = nodeIds.map((nodeId) => osm.getNodeCoordinate(nodeId));
    let startIndex = 0;
    nodeIds.forEach((nodeId, index) => {
      if (!coordinates[index]) startIndex = index + 1;
      if (nodeId === nodeIds[index - 1]) startIndex = Math.max(startIndex, index);
      if (index <= startIndex || (useCounts.get(nodeId) === 1 && coordinates[index + 1])) return;
      const line = measureLine(coordinates.slice(startIndex, index + 1) as Coordinate[]);
      edges.push({ ...line, way, nodeKeys: nodeIds.slice(startIndex, index + 1) });
      startIndex = index;
    });
  }
  return edges;
}

function cutInTwo<Edge extends WayEdge>(edge: Edge, offsetM: number): [Edge, Edge] {
  const { coordinates, nodeKeys, way } = edge;
  const index = Math.min(findVertexIndex(edge, offsetM) + 1, coordinates.length - 1);
  const coordinate = getCoordinateAt(edge, offsetM);
  const nodeKey = `${way.id}/${nodeKeys[index - 1]}/${nodeKeys[index]}/${offsetM}`;
  return [
    {
      ...edge,
      ...measureLine([...coordinates.slice(0, index), coordinate]),
      nodeKeys: [...nodeKeys.slice(0, index), nodeKey],
    },
    {
      ...edge,
      ...measureLine([coordinate, ...coordinates.slice(index)]),
      nodeKeys: [nodeKey, ...nodeKeys.slice(index)],
    },
  ];
}

/** `offsetsM` are in ascending order. The result has one more edge than there are offsets. */
export function cutEdge<Edge extends WayEdge>(edge: Edge, offsetsM: number[]): Edge[] {
  const parts = [edge];
  offsetsM.forEach((offsetM, index) =>
    parts.push(...cutInTwo(parts.pop()!, offsetM - (offsetsM[index - 1] ?? 0))),
  );
  return parts;
}

export function groupByEndKey<Edge extends WayEdge>(edges: Edge[]): Map<NodeKey, Edge[]> {
  const edgesByKey = new Map<NodeKey, Edge[]>();
  for (const edge of edges)
    for (const key of getEndKeys(edge)) edgesByKey.set(key, [...(edgesByKey.get(key) ?? []), edge]);
  return edgesByKey;
}

/** Connected components: groups of edges that touch. */
export function groupTouchingEdges<Edge extends WayEdge>(edges: Edge[]): Edge[][] {
  const edgesByKey = groupByEndKey(edges);
  const ungroupedEdges = new Set(edges);
  const groups: Edge[][] = [];
  for (const firstEdge of ungroupedEdges) {
    ungroupedEdges.delete(firstEdge);
    const group = [firstEdge];
    for (const edge of group)
      for (const key of getEndKeys(edge))
        for (const neighbor of edgesByKey.get(key)!)
          if (ungroupedEdges.delete(neighbor)) group.push(neighbor);
    groups.push(group);
  }
  return groups;
}
