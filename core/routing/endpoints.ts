import type { LatLon } from '@/core/geo/lat-lon';
import { getBearingDeltaDeg } from '@/core/geo/measure';
import { getEdgeClass, getOutgoingEdges, type Graph } from './graph';
import { findNearbySnaps, snapToEdge, type EdgeFilter, type Endpoint, type Snap } from './snapping';
import { canTravelBackward, getNetworkBit, type AccessOptions } from './vehicles';

/** A route that ends this close to a waypoint has reached it. */
export const REACHED_RADIUS_M = 150;

/** No point in Iceland is farther than this from a way. */
export const MAX_WAY_DISTANCE_M = 50_000;
/** An excluded way leads to a point when it is this many times nearer than the vehicle's network. */
export const APPROACH_DISTANCE_RATIO = 3;
const COURSE_SNAP_RADIUS_M = 35;
const MAX_COURSE_DEVIATION_DEG = 60;

export function toEndpoint({ edge, offsetM }: Snap): Endpoint {
  return { edge, offsetM, cost: 0 };
}

/** A route never starts or ends aboard a ferry. */
export function createNetworkFilter(graph: Graph, networkBit: number): EdgeFilter {
  return (edge) =>
    (graph.edgeNetworkMasks[edge]! & networkBit) !== 0 && getEdgeClass(graph, edge).wayType !== 'ferry';
}

/** The nearest position in the vehicle's network, if a route that ends there has reached `point`. */
export function findReachedEndpoint(graph: Graph, point: LatLon, options: AccessOptions): Endpoint | null {
  const snap = snapToEdge(graph, point, REACHED_RADIUS_M, createNetworkFilter(graph, getNetworkBit(options)));
  return snap && toEndpoint(snap);
}

export function collectConnectedEdges(graph: Graph, firstEdge: number, isAccepted: EdgeFilter): Set<number> {
  const edges = new Set([firstEdge]);
  for (const edge of edges)
    for (const node of [graph.tailNodes[2 * edge]!, graph.tailNodes[2 * edge + 1]!])
      for (const directedEdge of getOutgoingEdges(graph, node))
        if (isAccepted(directedEdge >> 1)) edges.add(directedEdge >> 1);
  return edges;
}

/** The edge that a moving vehicle is on: the nearest that it can travel in the direction of `courseDeg`. */
export function findEndpointOnCourse(
  graph: Graph,
  point: LatLon,
  courseDeg: number,
  options: AccessOptions,
): { endpoint: Endpoint; directedEdge: number } | null {
  const isInNetwork = createNetworkFilter(graph, getNetworkBit(options));
  for (const snap of findNearbySnaps(graph, point, COURSE_SNAP_RADIUS_M, isInNetwork)) {
    const deviationDeg = Math.abs(getBearingDeltaDeg(snap.bearingDeg, courseDeg));
    const isForward = deviationDeg <= MAX_COURSE_DEVIATION_DEG;
    const isBackward =
      deviationDeg >= 180 - MAX_COURSE_DEVIATION_DEG &&
      canTravelBackward(getEdgeClass(graph, snap.edge), options.vehicle);
    if (isForward || isBackward)
      return { endpoint: toEndpoint(snap), directedEdge: 2 * snap.edge + Number(isBackward) };
  }
  return null;
}
