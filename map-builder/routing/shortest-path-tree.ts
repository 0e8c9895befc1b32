import FlatQueue from 'flatqueue';
import { NONE } from '@/core/routing/graph-format';
import { getHeadNode, type Topology } from './topology';

export interface WeightedGraph {
  topology: Topology;
  /** By directed edge. */
  edgeCosts: Float64Array;
}

export interface ShortestPathTree {
  costs: Float64Array;
  parentNodes: Int32Array;
  /** The reached nodes, nearest first. */
  nodes: number[];
}

/** Dijkstra's algorithm. `direction` 0 gives the paths from `rootNode`, and 1 the paths to it. */
export function buildShortestPathTree(
  { topology, edgeCosts }: WeightedGraph,
  rootNode: number,
  direction: 0 | 1,
): ShortestPathTree {
  const nodeCount = topology.nodeKeys.length;
  const costs = new Float64Array(nodeCount).fill(Infinity);
  const parentNodes = new Int32Array(nodeCount).fill(NONE);
  const isSettled = new Uint8Array(nodeCount);
  const nodes: number[] = [];
  const queue = new FlatQueue<number>();
  costs[rootNode] = 0;
  for (let node: number | undefined = rootNode; node !== undefined; node = queue.pop()) {
    if (isSettled[node]) continue;
    isSettled[node] = 1;
    nodes.push(node);
    for (const directedEdge of topology.outgoingEdges[node]!) {
      const neighbor = getHeadNode(topology, directedEdge);
      const cost = costs[node]! + edgeCosts[directedEdge ^ direction]!;
      if (cost >= costs[neighbor]!) continue;
      costs[neighbor] = cost;
      parentNodes[neighbor] = node;
      queue.push(neighbor, cost);
    }
  }
  return { costs, parentNodes, nodes };
}
