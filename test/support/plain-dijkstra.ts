import FlatQueue from 'flatqueue';
import { computeEdgeCosts, getEdgeCost } from '@/core/routing/edge-costs';
import { getOutgoingEdges, type Graph } from '@/core/routing/graph';
import type { LegRequest } from '@/core/routing/leg-finder';
import { VEHICLES, type RouteOptions, type RoutingContext } from '@/core/routing/route';

const BOOLEANS = [false, true];

export const ALL_ROUTE_OPTIONS: RouteOptions[] = VEHICLES.flatMap((vehicle) =>
  BOOLEANS.flatMap((allowFRoads) =>
    BOOLEANS.flatMap((allowTracks) =>
      BOOLEANS.map((avoidFords) => ({ vehicle, allowFRoads, allowTracks, avoidFords })),
    ),
  ),
);

/** A leg between the middles of two different edges. */
interface EdgePair {
  startEdge: number;
  endEdge: number;
}

export function toLegRequest(graph: Graph, { startEdge, endEdge }: EdgePair): LegRequest {
  const getMiddle = (edge: number) => ({ edge, offsetM: graph.edgeLengthsM[edge]! / 2, cost: 0 });
  return { starts: [getMiddle(startEdge)], ends: [getMiddle(endEdge)] };
}

/** Dijkstra's algorithm over directed edges, with no hierarchy, split vertex or potential. */
export function computeDijkstraCost(
  graph: Graph,
  { startEdge, endEdge }: EdgePair,
  context: RoutingContext,
  isTurnForbidden: (fromEdge: number, toEdge: number) => boolean = () => false,
): number {
  const costs = computeEdgeCosts(graph, context);
  const isSettled = new Uint8Array(graph.tailNodes.length);
  const queue = new FlatQueue<number>();
  queue.push(2 * startEdge, 0);
  queue.push(2 * startEdge + 1, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const fromEdge = queue.pop()!;
    if (fromEdge >> 1 === endEdge) return cost;
    if (isSettled[fromEdge]) continue;
    isSettled[fromEdge] = 1;
    for (const toEdge of getOutgoingEdges(graph, graph.tailNodes[fromEdge ^ 1]!)) {
      if (isSettled[toEdge] || isTurnForbidden(fromEdge, toEdge)) continue;
      queue.push(
        toEdge,
        cost + (getEdgeCost(graph, costs, fromEdge) + getEdgeCost(graph, costs, toEdge)) / 2,
      );
    }
  }
  return Infinity;
}

/** Sums taken in a different order differ in their last bits. */
export function areCostsEqual(actualCost: number, expectedCost: number): boolean {
  return actualCost === expectedCost || Math.abs(actualCost / expectedCost - 1) < 1e-12;
}
