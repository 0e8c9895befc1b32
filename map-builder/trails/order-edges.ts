import { greatest, least, sum } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getEndKeys, groupByEndKey, type NodeKey, type WayEdge } from '@/map-builder/routing/way-edges';
import { buildPathTree, getOppositeKey, tracePath, type PathTree } from './shortest-paths';

/** A round trip must cover this much more than the end-to-end line. A small loop at one end does not. */
const MIN_ROUND_TRIP_COVERAGE_RATIO = 1.2;
/** A round trip must get this close to the farthest node, so that a loop below a summit does not replace the climb. */
const MIN_ROUND_TRIP_REACH_FRACTION = 0.75;
/** Makes the return leg repeat an edge only where there is no reasonable alternative. */
const REPEATED_EDGE_COST_FACTOR = 1000;

interface Walk {
  startKey: NodeKey;
  edges: WayEdge[];
}

function measureCoverageM({ edges }: Walk): number {
  return sum(new Set(edges), (edge) => edge.distanceM);
}

function findFarthestKey(tree: PathTree): NodeKey {
  return greatest(tree.keys(), (key) => tree.get(key)!.cost)!;
}

/** The shortest path between the two nodes that are farthest apart, from the end nearer to the first edge. */
function findEndToEndWalk(edges: WayEdge[]): Walk {
  const edgesByKey = groupByEndKey(edges);
  const endKey = findFarthestKey(buildPathTree(edgesByKey, [edges[0]!.nodeKeys[0]!]));
  const treeFromEnd = buildPathTree(edgesByKey, [endKey]);
  const startKey = findFarthestKey(treeFromEnd);
  return { startKey, edges: tracePath(treeFromEnd, startKey).reverse() };
}

/** Each edge outside the shortest-path tree closes a cycle, and so gives one round trip from `startKey`. */
function listRoundTrips(edges: WayEdge[], startKey: NodeKey): Walk[] {
  const edgesByKey = groupByEndKey(edges);
  const tree = buildPathTree(edgesByKey, [startKey]);
  const treeEdges = new Set([...tree.values()].map(({ edge }) => edge));
  const minReachM = tree.get(findFarthestKey(tree))!.cost * MIN_ROUND_TRIP_REACH_FRACTION;
  const measureReachM = (edge: WayEdge): number =>
    (sum(getEndKeys(edge), (key) => tree.get(key)!.cost) + edge.distanceM) / 2;
  return edges
    .filter((edge) => !treeEdges.has(edge) && measureReachM(edge) >= minReachM)
    .map((closingEdge) => {
      const [entryKey, exitKey] = getEndKeys(closingEdge);
      const outboundEdges = new Set([...tracePath(tree, entryKey), closingEdge]);
      const returnTree = buildPathTree(edgesByKey, [exitKey], {
        getCost(edge) {
          if (edge === closingEdge) return Infinity;
          return edge.distanceM * (outboundEdges.has(edge) ? REPEATED_EDGE_COST_FACTOR : 1);
        },
      });
      return { startKey, edges: [...outboundEdges, ...tracePath(returnTree, startKey)] };
    });
}

function listCoordinates({ startKey, edges }: Walk): Coordinate[] {
  let key = startKey;
  return edges.flatMap((edge, index) => {
    const coordinates = edge.nodeKeys[0] === key ? edge.coordinates : [...edge.coordinates].reverse();
    key = getOppositeKey(edge, key);
    return index === 0 ? coordinates : coordinates.slice(1);
  });
}

/**
 * Orders connected edges into one line: from end to end, or as a round trip from the node nearest to a road.
 * Spurs and variants are left out.
 */
export function orderEdges(
  edges: WayEdge[],
  getRoadDistanceM: (coordinate: Coordinate) => number,
): Coordinate[] {
  const nodes = edges.flatMap(({ nodeKeys, coordinates }) =>
    [0, -1].map((index) => ({ key: nodeKeys.at(index)!, coordinate: coordinates.at(index)! })),
  );
  const trailhead = least(nodes, ({ coordinate }) => getRoadDistanceM(coordinate))!;
  const endToEndWalk = findEndToEndWalk(edges);
  const minCoverageM = measureCoverageM(endToEndWalk) * MIN_ROUND_TRIP_COVERAGE_RATIO;
  const roundTrip = greatest(listRoundTrips(edges, trailhead.key), measureCoverageM);
  return listCoordinates(roundTrip && measureCoverageM(roundTrip) >= minCoverageM ? roundTrip : endToEndWalk);
}
