import { runSteps, runStepsInSlices, type Steps } from '@/core/async/run-steps';
import { describeRoute } from './description/describe-route';
import { findDistantEndpoints } from './distant-endpoints';
import { findEndpointOnCourse, findReachedEndpoint } from './endpoints';
import { openGraph } from './graph';
import { findIsolatedEndpoints } from './isolated-endpoints';
import { createLegFinder } from './leg-finder';
import type { LegPath } from './leg-path';
import { MAX_VIA_POINT_COUNT, type Route, type Router, type RouteRequest, type RouteResult } from './route';
import { createShorterWalkWarning, isWalkingDetour } from './shorter-walk';
import type { Endpoint } from './snapping';

const MAX_WAYPOINT_COUNT = MAX_VIA_POINT_COUNT + 2;

function assertValidWaypoints({ waypoints }: RouteRequest): void {
  if (waypoints.length < 2 || waypoints.length > MAX_WAYPOINT_COUNT)
    throw new RangeError(`Expected 2 to ${MAX_WAYPOINT_COUNT} waypoints, got ${waypoints.length}`);
  waypoints.forEach(({ lat, lon }, index) => {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
      throw new RangeError(`Waypoint ${index} is not a valid position: lat ${lat}, lon ${lon}`);
  });
}

/**
 * Waypoints deep in the Highlands can all snap to the same distant road. A route that is shorter than its distance
 * from every waypoint serves none of them, and is reported as a failure.
 */
function toRouteResult(route: Route): RouteResult {
  const distantWaypoints = route.warnings
    .filter((warning) => warning.type === 'waypointNotReached')
    .filter(({ distanceM }) => distanceM > route.distanceM);
  const waypointCount = route.legs.length + 1;
  if (distantWaypoints.length < waypointCount) return { status: 'found', route };
  const { waypointIndex, requiredOptions } = distantWaypoints[waypointCount - 1]!;
  return {
    status: 'notFound',
    reason: 'unreachable',
    waypointIndex,
    requiredOptions: requiredOptions ?? undefined,
  };
}

/** Opens the bytes of a `routing.graph` file, which the router keeps and reads in place. */
export function openRouter(graphBytes: Uint8Array): Router {
  const graph = openGraph(graphBytes);
  const legFinder = createLegFinder(graph);

  /** Each leg starts where the previous one ended. */
  function* connectEndpoints(
    request: RouteRequest,
    endpoints: Endpoint[][],
    courseEdge?: number,
  ): Steps<RouteResult> {
    const paths: LegPath[] = [];
    for (let waypointIndex = 1; waypointIndex < endpoints.length; waypointIndex++) {
      const previousPath = paths[paths.length - 1];
      const origin = previousPath ? { starts: [previousPath.end] } : { starts: endpoints[0]!, courseEdge };
      const path = yield* legFinder.findPreferredPath(
        { ...origin, ends: endpoints[waypointIndex]! },
        request,
      );
      if (!path) return { status: 'notFound', reason: 'unreachable', waypointIndex };
      paths.push(path);
      yield;
    }
    return toRouteResult(describeRoute(graph, paths, request, courseEdge));
  }

  function* connectWaypoints(request: RouteRequest): Steps<RouteResult> {
    legFinder.prepareMetric(request);
    yield;

    const { waypoints, startCourseDeg, vehicle } = request;
    const reachedEndpoints = waypoints.map((waypoint) => findReachedEndpoint(graph, waypoint, request));
    const isolatedEndpoints = reachedEndpoints.includes(null)
      ? findIsolatedEndpoints(graph, waypoints, request)
      : null;
    const isolatedResult = isolatedEndpoints && (yield* connectEndpoints(request, isolatedEndpoints));
    if (isolatedResult?.status === 'found') return isolatedResult;

    const endpoints = reachedEndpoints.map((endpoint, index) =>
      endpoint ? [endpoint] : findDistantEndpoints(graph, waypoints[index]!, request),
    );
    const waypointIndex = endpoints.findIndex(({ length }) => length === 0);
    if (waypointIndex >= 0) return { status: 'notFound', reason: 'noWayNearby', waypointIndex };

    const start =
      startCourseDeg === undefined || vehicle === 'foot'
        ? null
        : findEndpointOnCourse(graph, waypoints[0]!, startCourseDeg, request);
    if (start) endpoints[0] = [start.endpoint];
    return yield* connectEndpoints(request, endpoints, start?.directedEdge);
  }

  function* searchRoute(request: RouteRequest): Steps<RouteResult> {
    assertValidWaypoints(request);
    const result = yield* connectWaypoints(request);
    if (result.status === 'notFound' || !isWalkingDetour(result.route, request)) return result;

    const alternative = yield* connectWaypoints({ ...request, allowFRoads: true, allowTracks: true });
    if (alternative.status === 'notFound') return result;
    const warning = createShorterWalkWarning(result.route, alternative.route, request);
    if (warning) result.route.warnings.push(warning);
    return result;
  }

  return {
    prepareMetric: legFinder.prepareMetric,
    findRoute: (request) => runSteps(searchRoute(request)),
    findRouteInSlices: (request) => runStepsInSlices(searchRoute(request)),
  };
}
