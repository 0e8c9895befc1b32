import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { findApproachEndpoints } from './approach';
import {
  APPROACH_DISTANCE_RATIO,
  collectConnectedEdges,
  createNetworkFilter,
  MAX_WAY_DISTANCE_M,
  REACHED_RADIUS_M,
  toEndpoint,
} from './endpoints';
import { getEdgeClass, getOutgoingEdges, getRoadLabel, getTailCoordinate, type Graph } from './graph';
import { snapToEdge, type EdgeFilter, type Endpoint, type Snap } from './snapping';
import { getNetworkBit, UNRESTRICTED_NETWORK_BIT, type AccessOptions } from './vehicles';

const DRIVABLE_NETWORK_BIT = getNetworkBit({ vehicle: '4x4', allowFRoads: true, allowTracks: true });

/** A road within this distance of a point may be its access road. */
const MAX_ACCESS_ROAD_DISTANCE_M = 500;
/** A driver is assumed to walk to a point that has no access road, up to this distance in a straight line. */
const MAX_FINAL_WALK_DISTANCE_M = 5000;
const MAX_PUBLIC_ROAD_DISTANCE_RATIO = 1.5;
/** A road with four digits leads to a farm. */
const PUBLIC_ROAD_NUMBER = /^F?\d{1,3}$/;

/**
 * A path to a sight often starts across a car park, so it is joined to no road. If such a way is within `radiusM`
 * of `point`, this gives the network's position beside one of its ends.
 */
function findTrailheadSnap(
  graph: Graph,
  point: LatLon,
  radiusM: number,
  isInNetwork: EdgeFilter,
): Snap | undefined {
  const isIsolated: EdgeFilter = (edge) =>
    graph.edgeNetworkMasks[edge] === 0 && getEdgeClass(graph, edge).wayType !== 'ferry';
  const isolatedSnap = snapToEdge(graph, point, radiusM, isIsolated);
  if (!isolatedSnap) return undefined;
  return [...collectConnectedEdges(graph, isolatedSnap.edge, isIsolated)]
    .flatMap((edge) => [2 * edge, 2 * edge + 1])
    .filter((directedEdge) => getOutgoingEdges(graph, graph.tailNodes[directedEdge]!).length === 1)
    .map((directedEdge) => toLatLon(getTailCoordinate(graph, directedEdge)))
    .flatMap((wayEnd) => snapToEdge(graph, wayEnd, REACHED_RADIUS_M, isInNetwork) ?? [])
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

/**
 * The road nearest to the middle of a lake is often a driveway. This gives a public road that is nearly as close,
 * unless a path beside `nearestSnap` marks it as a car park for visitors.
 */
function findPublicRoadSnap(
  graph: Graph,
  point: LatLon,
  nearestSnap: Snap,
  isInNetwork: EdgeFilter,
): Snap | null {
  if (nearestSnap.distanceM <= MAX_ACCESS_ROAD_DISTANCE_M) return null;
  const isPath: EdgeFilter = (edge) => getEdgeClass(graph, edge).wayType === 'path';
  if (snapToEdge(graph, nearestSnap.point, REACHED_RADIUS_M, isPath)) return null;

  const isPublicRoad: EdgeFilter = (edge) =>
    isInNetwork(edge) &&
    PUBLIC_ROAD_NUMBER.test(getRoadLabel(graph, graph.edgeRoadIndexes[edge]!).roadNumber ?? '');
  return snapToEdge(graph, point, nearestSnap.distanceM * MAX_PUBLIC_ROAD_DISTANCE_RATIO, isPublicRoad);
}

/**
 * For a point that the vehicle's network does not reach: the junctions at which the excluded ways that lead to
 * it leave the network or, if none does, a position in the network near it. Empty when no way is near.
 */
export function findDistantEndpoints(graph: Graph, point: LatLon, options: AccessOptions): Endpoint[] {
  const isWalking = options.vehicle === 'foot';
  const isInAnyNetwork = createNetworkFilter(graph, UNRESTRICTED_NETWORK_BIT | getNetworkBit(options));
  const nearestSnap = snapToEdge(graph, point, MAX_WAY_DISTANCE_M, isInAnyNetwork);
  const isInNetwork = createNetworkFilter(graph, getNetworkBit(options));
  // A tunnel gives no access to the terrain above it.
  const isAboveGround: EdgeFilter = (edge) => isInNetwork(edge) && !getEdgeClass(graph, edge).isTunnel;
  const networkSnap = nearestSnap && snapToEdge(graph, point, Infinity, isAboveGround);
  if (!networkSnap) return [];

  const approachRadiusM = networkSnap.distanceM / APPROACH_DISTANCE_RATIO;
  if (nearestSnap.distanceM > approachRadiusM) {
    const preferredSnap =
      findTrailheadSnap(graph, point, approachRadiusM, isAboveGround) ??
      (isWalking ? null : findPublicRoadSnap(graph, point, networkSnap, isAboveGround));
    return [toEndpoint(preferredSnap ?? networkSnap)];
  }
  const isDrivable = createNetworkFilter(graph, DRIVABLE_NETWORK_BIT);
  const drivableSnap = snapToEdge(graph, point, approachRadiusM, isDrivable);
  const approachSnaps = drivableSnap ? [nearestSnap, drivableSnap] : [nearestSnap];
  const hasAccessRoad = drivableSnap !== null && drivableSnap.distanceM <= MAX_ACCESS_ROAD_DISTANCE_M;
  const endsOnFoot = isWalking || (!hasAccessRoad && networkSnap.distanceM <= MAX_FINAL_WALK_DISTANCE_M);
  const endpoints = findApproachEndpoints(graph, approachSnaps, isInNetwork, endsOnFoot);
  return endpoints.length > 0 ? endpoints : [toEndpoint(networkSnap)];
}
