import FlatQueue from 'flatqueue';
import { SECONDS_PER_M_AT_1_KMH } from './edge-costs';
import { getEdgeClass, getOutgoingEdges, type Graph } from './graph';
import { getTailPosition, type EdgeFilter, type Endpoint, type Snap } from './snapping';

/** A second on an excluded way counts for this many on the route, which favours ending near the waypoint. */
const APPROACH_COST_FACTOR = 1.5;
/** The search ends at this multiple of the time to the nearest junction with the network. */
const SEARCH_LIMIT_FACTOR = 2.5;
const PRIVATE_WAY_FACTOR = 5;
const OFF_WAY_SPEED_KMH = 2;

/** The time in a vehicle that suits the way, or on foot. */
function getTravelTimeS(graph: Graph, directedEdge: number, isWalking: boolean): number {
  const { wayType, speedKmh, vehicleMask } = getEdgeClass(graph, directedEdge >> 1);
  const timeS =
    isWalking || wayType === 'path'
      ? graph.walkingTimesS[directedEdge]!
      : (graph.edgeLengthsM[directedEdge >> 1]! * SECONDS_PER_M_AT_1_KMH) / speedKmh;
  return vehicleMask === 0 ? timeS * PRIVATE_WAY_FACTOR : timeS;
}

/**
 * Finds the junctions at which routes to a waypoint leave the vehicle's network, by Dijkstra's algorithm
 * outward from the waypoint's `snaps` over the ways that are not in that network.
 */
export function findApproachEndpoints(
  graph: Graph,
  snaps: Snap[],
  isInNetwork: EdgeFilter,
  isWalking: boolean,
): Endpoint[] {
  const queue = new FlatQueue<number>();
  for (const { edge, offsetM, distanceM } of snaps) {
    const offWayS = (distanceM * SECONDS_PER_M_AT_1_KMH) / OFF_WAY_SPEED_KMH;
    const fraction = offsetM / graph.edgeLengthsM[edge]!;
    for (const directedEdge of [2 * edge, 2 * edge + 1]) {
      const timeS =
        getTravelTimeS(graph, directedEdge, isWalking) * (directedEdge & 1 ? 1 - fraction : fraction);
      queue.push(graph.tailNodes[directedEdge]!, offWayS + timeS);
    }
  }

  const endpoints: Endpoint[] = [];
  const settledNodes = new Set<number>();
  let limitS = Infinity;
  while (queue.length > 0 && queue.peekValue()! <= limitS) {
    const timeS = queue.peekValue()!;
    const node = queue.pop()!;
    if (settledNodes.has(node)) continue;
    settledNodes.add(node);

    const outgoingEdges = getOutgoingEdges(graph, node);
    const networkEdge = outgoingEdges.find((directedEdge) => isInNetwork(directedEdge >> 1));
    if (networkEdge !== undefined) {
      endpoints.push({ ...getTailPosition(graph, networkEdge), cost: timeS * APPROACH_COST_FACTOR });
      limitS = Math.min(limitS, timeS * SEARCH_LIMIT_FACTOR);
      continue;
    }
    for (const outgoingEdge of outgoingEdges) {
      const neighbor = graph.tailNodes[outgoingEdge ^ 1]!;
      if (!settledNodes.has(neighbor))
        queue.push(neighbor, timeS + getTravelTimeS(graph, outgoingEdge ^ 1, isWalking));
    }
  }
  return endpoints;
}
