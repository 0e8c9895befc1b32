import type { Coordinate } from '@/core/geo/lat-lon';
import type { GraphEdge } from './edge-attributes';
import { createInternTable } from './intern-table';
import { getEndKeys, type NodeKey } from './way-edges';

export interface Topology {
  edges: GraphEdge[];
  /** By directed edge. */
  tailNodes: Int32Array;
  /** By node. */
  nodeKeys: NodeKey[];
  nodeCoordinates: Coordinate[];
  outgoingEdges: number[][];
}

export function buildTopology(edges: GraphEdge[]): Topology {
  const nodes = createInternTable<NodeKey>();
  const tailNodes = Int32Array.from(edges.flatMap(getEndKeys), (key) => nodes.getIndex(key));
  const nodeCoordinates: Coordinate[] = [];
  const outgoingEdges = nodes.values.map((): number[] => []);
  tailNodes.forEach((node, directedEdge) => {
    nodeCoordinates[node] = edges[directedEdge >> 1]!.coordinates.at(directedEdge & 1 ? -1 : 0)!;
    outgoingEdges[node]!.push(directedEdge);
  });
  return { edges, tailNodes, nodeKeys: nodes.values, nodeCoordinates, outgoingEdges };
}

export function getHeadNode({ tailNodes }: Topology, directedEdge: number): number {
  return tailNodes[directedEdge ^ 1]!;
}

/** The directed edges that start where `directedEdge` ends, its own reverse included. */
export function getNextEdges(topology: Topology, directedEdge: number): number[] {
  return topology.outgoingEdges[getHeadNode(topology, directedEdge)]!;
}
