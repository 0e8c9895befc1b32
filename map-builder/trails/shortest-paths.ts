import FlatQueue from 'flatqueue';
import { getEndKeys, type NodeKey, type WayEdge } from '@/map-builder/routing/way-edges';

/** For each reached node, its cost and the edge that leads to it. A start node has no edge. */
export type PathTree = Map<NodeKey, { cost: number; edge: WayEdge | null }>;

interface SearchOptions {
  getCost?(edge: WayEdge): number;
  maxCost?: number;
}

export function getOppositeKey(edge: WayEdge, key: NodeKey): NodeKey {
  const [firstKey, lastKey] = getEndKeys(edge);
  return key === firstKey ? lastKey : firstKey;
}

/** Dijkstra's algorithm over undirected edges. */
export function buildPathTree(
  edgesByKey: Map<NodeKey, WayEdge[]>,
  startKeys: NodeKey[],
  { getCost = (edge) => edge.distanceM, maxCost = Infinity }: SearchOptions = {},
): PathTree {
  const tree: PathTree = new Map(startKeys.map((key) => [key, { cost: 0, edge: null }]));
  const queue = new FlatQueue<NodeKey>();
  for (const key of tree.keys()) queue.push(key, 0);

  while (queue.length > 0) {
    const key = queue.pop()!;
    for (const edge of edgesByKey.get(key) ?? []) {
      const nextKey = getOppositeKey(edge, key);
      const cost = tree.get(key)!.cost + getCost(edge);
      if (cost > maxCost || cost >= (tree.get(nextKey)?.cost ?? Infinity)) continue;
      tree.set(nextKey, { cost, edge });
      queue.push(nextKey, cost);
    }
  }
  return tree;
}

/** The edges from the tree's start to `endKey`, in order. */
export function tracePath(tree: PathTree, endKey: NodeKey): WayEdge[] {
  const edges: WayEdge[] = [];
  let key = endKey;
  for (let edge = tree.get(key)!.edge; edge; edge = tree.get(key)!.edge) {
    edges.push(edge);
    key = getOppositeKey(edge, key);
  }
  return edges.reverse();
}
