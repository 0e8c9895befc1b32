import { sumBy } from 'es-toolkit/math';
import type { Route, RouteOptions, Router, RouteResult, RoutingContext } from '@/core/routing/route';
import { VEHICLE_RULES } from '@/core/routing/vehicles';
import { getUnreachedWaypoints, getWayTypeDistancesM } from './route-summary';
import type { Waypoint } from './waypoints';

/** A route with the inputs that reproduce it. */
export interface PlannedRoute {
  route: Route;
  waypoints: Waypoint[];
  options: RouteOptions;
}

export interface RouteAlternatives {
  status: 'found';
  primary: PlannedRoute;
  /** The way without F-roads, when `primary` uses them and the waypoints can be reached without. */
  mainRoad: PlannedRoute | null;
  /** Why allowing F-roads gave a single route. */
  fRoadOutcome: 'noShorterWay' | 'onlyWay' | null;
}

export type RouteNotFound = Extract<RouteResult, { status: 'notFound' }>;

interface PlanRequest extends Pick<RoutingContext, 'roadStatuses' | 'timeMs'> {
  waypoints: Waypoint[];
  options: RouteOptions;
}

/** A main-road route that stops this much further from the waypoints is not an alternative. */
const MAX_EXTRA_GAP_M = 200;

function getTotalGapM(route: Route): number {
  return sumBy(getUnreachedWaypoints(route), ({ distanceM }) => distanceM);
}

/** False where the toggle gives no choice to present: a car ignores it, and a walker has no main road. */
export function hasHighlandAlternative({ vehicle }: RouteOptions): boolean {
  return VEHICLE_RULES[vehicle].canUseFRoads && vehicle !== 'foot';
}

export async function planRoute(
  router: Router,
  { options, ...request }: PlanRequest,
): Promise<RouteAlternatives | RouteNotFound> {
  const result = await router.findRouteInSlices({ ...request, ...options });
  if (result.status === 'notFound') return result;

  const { waypoints } = request;
  const primary = { route: result.route, waypoints, options };
  const alternatives: RouteAlternatives = { status: 'found', primary, mainRoad: null, fRoadOutcome: null };
  if (!options.allowFRoads || !hasHighlandAlternative(options)) return alternatives;
  if (!getWayTypeDistancesM(result.route).has('fRoad'))
    return { ...alternatives, fRoadOutcome: 'noShorterWay' };

  const mainRoadOptions = { ...options, allowFRoads: false };
  const mainRoadResult = await router.findRouteInSlices({ ...request, ...mainRoadOptions });
  if (
    mainRoadResult.status === 'notFound' ||
    getTotalGapM(mainRoadResult.route) > getTotalGapM(result.route) + MAX_EXTRA_GAP_M
  )
    return { ...alternatives, fRoadOutcome: 'onlyWay' };
  return { ...alternatives, mainRoad: { route: mainRoadResult.route, waypoints, options: mainRoadOptions } };
}
