import { sumBy } from 'es-toolkit/math';
import type { LatLon } from '@/core/geo/lat-lon';
import {
  APPROACH_DISTANCE_RATIO,
  collectConnectedEdges,
  createNetworkFilter,
  MAX_WAY_DISTANCE_M,
  toEndpoint,
} from './endpoints';
import { getEdgeClass, type Graph } from './graph';
import { findNearbySnaps, snapToEdge, type EdgeFilter, type Endpoint, type Snap } from './snapping';
import { canUseEdgeClass, getNetworkBit, type AccessOptions } from './vehicles';

const ISOLATED_NETWORK_RADIUS_M = 500;

function createIsolatedFilter(graph: Graph, options: AccessOptions): EdgeFilter {
  const isInNetwork = createNetworkFilter(graph, getNetworkBit(options));
  return (edge) => {
    const edgeClass = getEdgeClass(graph, edge);
    return edgeClass.wayType !== 'ferry' && !isInNetwork(edge) && canUseEdgeClass(edgeClass, options);
  };
}

/**
 * Endpoints for a trip that stays on usable ways cut off from the vehicle's network, such as the trails around
 * a hut that only an F-road leads to. Null unless those ways serve the waypoints better than the network does.
 */
export function findIsolatedEndpoints(
  graph: Graph,
  points: LatLon[],
  options: AccessOptions,
): Endpoint[][] | null {
  const isInNetwork = createNetworkFilter(graph, getNetworkBit(options));
  const radiiM = points.map(
    (point) =>
      snapToEdge(graph, point, ISOLATED_NETWORK_RADIUS_M, isInNetwork)?.distanceM ??
      ISOLATED_NETWORK_RADIUS_M,
  );

  const visitedEdges = new Set<number>();
  const isIsolated = createIsolatedFilter(graph, options);
  for (const { edge: firstEdge } of findNearbySnaps(graph, points[0]!, radiiM[0]!, isIsolated)) {
    if (visitedEdges.has(firstEdge)) continue;
    const edges = collectConnectedEdges(graph, firstEdge, isIsolated);
    const snaps = points.map((point, index) =>
      snapToEdge(graph, point, radiiM[index]!, (edge) => edges.has(edge)),
    );
    if (snaps.every((snap) => snap !== null)) return snaps.map((snap) => [toEndpoint(snap)]);
    edges.forEach((edge) => visitedEdges.add(edge));
  }
  return options.vehicle === 'foot' ? findRemoteWalkEndpoints(graph, points, options) : null;
}

/** As `findIsolatedEndpoints`, for a walk with a waypoint far from those ways, yet much farther from the network. */
function findRemoteWalkEndpoints(
  graph: Graph,
  points: LatLon[],
  options: AccessOptions,
): Endpoint[][] | null {
  const isInNetwork = createNetworkFilter(graph, getNetworkBit(options));
  const isIsolated = createIsolatedFilter(graph, options);
  const snapPoints = (radiusM: number, isAccepted: EdgeFilter): (Snap | null)[] =>
    points.map((point) => snapToEdge(graph, point, radiusM, isAccepted));
  const sumGapsM = (snaps: (Snap | null)[]): number =>
    sumBy(snaps, (snap) => snap?.distanceM ?? MAX_WAY_DISTANCE_M);

  const nearbySnap = snapPoints(ISOLATED_NETWORK_RADIUS_M, isIsolated).find(Boolean);
  if (!nearbySnap) return null;
  const edges = collectConnectedEdges(graph, nearbySnap.edge, isIsolated);
  const maxGapM = sumGapsM(snapPoints(MAX_WAY_DISTANCE_M, isInNetwork)) / APPROACH_DISTANCE_RATIO;
  const snaps = snapPoints(maxGapM, (edge) => edges.has(edge));
  return snaps.every((snap) => snap !== null) && sumGapsM(snaps) <= maxGapM
    ? snaps.map((snap) => [toEndpoint(snap)])
    : null;
}
