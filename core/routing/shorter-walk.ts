import { sumBy } from 'es-toolkit/math';
import { getDistanceM } from '@/core/geo/measure';
import type { Route, RouteOptions, RouteRequest, RouteWarning } from './route';

/** The ratio of a walk's length to the straight line above which a second search is worth its time. */
const MIN_DETOUR_RATIO = 2;
const MIN_SAVED_SHARE = 1 / 3;
const MIN_SAVED_DISTANCE_M = 1000;

/** Whether the toggles may have caused a long detour: a short track can be the only link between two paths. */
export function isWalkingDetour({ distanceM }: Route, request: RouteRequest): boolean {
  const { vehicle, allowFRoads, allowTracks, waypoints } = request;
  if (vehicle !== 'foot' || (allowFRoads && allowTracks)) return false;
  const straightDistanceM = sumBy(waypoints.slice(1), (waypoint, index) =>
    getDistanceM(waypoints[index]!, waypoint),
  );
  return distanceM > straightDistanceM * MIN_DETOUR_RATIO;
}

/** `alternative` is the walk with F-roads and tracks allowed. Null unless it is much shorter than `route`. */
export function createShorterWalkWarning(
  route: Route,
  alternative: Route,
  options: RouteOptions,
): RouteWarning | null {
  const savedDistanceM = route.distanceM - alternative.distanceM;
  if (savedDistanceM < Math.max(MIN_SAVED_DISTANCE_M, route.distanceM * MIN_SAVED_SHARE)) return null;

  const wayTypes = new Set(alternative.sections.map(({ wayType }) => wayType));
  const requiredOptions: Partial<RouteOptions> = {};
  if (wayTypes.has('fRoad') && !options.allowFRoads) requiredOptions.allowFRoads = true;
  if (wayTypes.has('track') && !options.allowTracks) requiredOptions.allowTracks = true;
  if (Object.keys(requiredOptions).length === 0) return null;
  return { type: 'shorterWalk', distanceM: alternative.distanceM, requiredOptions };
}
