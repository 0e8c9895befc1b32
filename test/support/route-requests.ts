import type { RoadStatus, RoadStatusMap } from '@/core/conditions/road-status';
import type { LatLon } from '@/core/geo/lat-lon';
import type { Route, Router, RouteRequest, RoutingContext } from '@/core/routing/route';

/** A car in summer, with road data that restricts nothing. */
export const DEFAULT_CONTEXT: RoutingContext = {
  vehicle: 'car',
  allowFRoads: false,
  allowTracks: false,
  avoidFords: false,
  roadStatuses: new Map(),
  timeMs: Date.parse('2027-07-20'),
};

export const HIGHLAND_OPTIONS = { vehicle: '4x4', allowFRoads: true } as const;

export function createStatuses(segmentIds: string[], fields: Partial<RoadStatus>): RoadStatusMap {
  const defaults = { status: 'open', isMountainVehiclesOnly: false, isUnploughed: false } as const;
  return new Map(segmentIds.map((segmentId) => [segmentId, { segmentId, ...defaults, ...fields }]));
}

export function requireRoute(
  router: Router,
  waypoints: LatLon[],
  options: Partial<RouteRequest> = {},
): Route {
  const result = router.findRoute({ ...DEFAULT_CONTEXT, ...options, waypoints });
  if (result.status === 'notFound')
    throw new Error(`Expected a route, got ${result.reason} for waypoint ${result.waypointIndex}`);
  return result.route;
}

/** The number, or else the name, of each section. */
export function listRoads({ sections }: Route): (string | null)[] {
  return sections.map(({ roadNumber, name }) => roadNumber ?? name);
}
