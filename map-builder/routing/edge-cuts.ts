import { cutEdge, getEndKeys, type NodeKey, type WayEdge } from './way-edges';

const ISOLATION_RADIUS_M = 1;

/**
 * Cuts a short edge around each of the given nodes. A ford or a barrier is then a property of a whole edge,
 * and the way on either side of it stays usable.
 */
export function isolateNodes<Edge extends WayEdge>(
  edges: Edge[],
  isIsolated: (key: NodeKey) => boolean,
): Edge[] {
  return edges.flatMap((edge) => {
    const offsetsM = edge.distancesM
      .filter((_, index) => isIsolated(edge.nodeKeys[index]!))
      .flatMap((offsetM) => [offsetM - ISOLATION_RADIUS_M, offsetM + ISOLATION_RADIUS_M])
      .filter((offsetM) => offsetM > 0 && offsetM < edge.distanceM)
      .sort((first, second) => first - second);
    return cutEdge(edge, offsetsM);
  });
}

/** Cuts loops and parallel edges, so that an arc of the hierarchy stands for at most one edge. */
export function cutLoopsAndParallels<Edge extends WayEdge>(edges: Edge[]): Edge[] {
  const nodePairs = new Set<string>();
  return edges.flatMap((edge) => {
    const [firstKey, lastKey] = getEndKeys(edge);
    if (firstKey === lastKey) return cutEdge(edge, [edge.distanceM / 3, (2 * edge.distanceM) / 3]);
    const nodePair = [firstKey, lastKey].sort().join(' ');
    if (nodePairs.has(nodePair)) return cutEdge(edge, [edge.distanceM / 2]);
    nodePairs.add(nodePair);
    return [edge];
  });
}
