import Flatbush from 'flatbush';
import type { Coordinate } from '@/core/geo/lat-lon';
import { decodeEdgeClasses, type EdgeClass } from './edge-class';
import { COORDINATE_SCALE, decodeGraphArrays, NONE, type GraphArrays } from './graph-format';
import { countDeadEndVertices } from './hierarchy/dead-ends';

export interface Graph extends GraphArrays {
  edgeClasses: EdgeClass[];
  edgeTree: Flatbush;
  /** The lowest ranks are the vertices of dead ends. No arc outside a dead end depends on the arcs in it. */
  deadEndVertexCount: number;
  /** Decodes a string on first use; null for NONE. */
  getString(stringIndex: number): string | null;
}

export interface RoadLabel {
  name: string | null;
  roadNumber: string | null;
}

export function openGraph(bytes: Uint8Array): Graph {
  const arrays = decodeGraphArrays(bytes);
  const { edgeTreeBytes, stringCodeUnits, stringFirstCodeUnits } = arrays;
  const strings = new Array<string | undefined>(stringFirstCodeUnits.length);
  return {
    ...arrays,
    edgeClasses: decodeEdgeClasses(arrays.classFields),
    edgeTree: Flatbush.from(edgeTreeBytes.buffer, edgeTreeBytes.byteOffset),
    deadEndVertexCount: countDeadEndVertices(arrays),
    getString(stringIndex) {
      if (stringIndex === NONE) return null;
      strings[stringIndex] ??= String.fromCharCode(
        ...stringCodeUnits.subarray(stringFirstCodeUnits[stringIndex], stringFirstCodeUnits[stringIndex + 1]),
      );
      return strings[stringIndex];
    },
  };
}

export function getEdgeClass(graph: Graph, edge: number): EdgeClass {
  return graph.edgeClasses[graph.edgeClassIndexes[edge]!]!;
}

/** The directed edges that leave `node`, whatever their rules. */
export function getOutgoingEdges(graph: Pick<Graph, 'nodeEdges' | 'nodeFirstEdges'>, node: number): number[] {
  const directedEdges: number[] = [];
  const endIndex = graph.nodeFirstEdges[node + 1]!;
  for (let index = graph.nodeFirstEdges[node]!; index < endIndex; index++)
    directedEdges.push(graph.nodeEdges[index]!);
  return directedEdges;
}

function getPointCoordinate({ points }: Graph, point: number): Coordinate {
  return [points[2 * point]! / COORDINATE_SCALE, points[2 * point + 1]! / COORDINATE_SCALE];
}

/** In the direction of travel. */
export function getEdgeCoordinates(graph: Graph, directedEdge: number): Coordinate[] {
  const edge = directedEdge >> 1;
  const coordinates: Coordinate[] = [];
  for (let point = graph.edgeFirstPoints[edge]!; point < graph.edgeFirstPoints[edge + 1]!; point++)
    coordinates.push(getPointCoordinate(graph, point));
  return directedEdge & 1 ? coordinates.reverse() : coordinates;
}

export function getTailCoordinate(graph: Graph, directedEdge: number): Coordinate {
  const edge = directedEdge >> 1;
  const point = directedEdge & 1 ? graph.edgeFirstPoints[edge + 1]! - 1 : graph.edgeFirstPoints[edge]!;
  return getPointCoordinate(graph, point);
}

export function getRoadLabel(graph: Graph, roadIndex: number): RoadLabel {
  return {
    name: graph.getString(graph.roadStrings[2 * roadIndex]!),
    roadNumber: graph.getString(graph.roadStrings[2 * roadIndex + 1]!),
  };
}

export function getSegmentId(graph: Graph, segmentIndex: number): string {
  return graph.getString(graph.segmentStrings[2 * segmentIndex]!)!;
}

export function getSegmentName(graph: Graph, segmentIndex: number): string | null {
  return graph.getString(graph.segmentStrings[2 * segmentIndex + 1]!);
}
