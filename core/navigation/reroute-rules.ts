import type { RoadStatusMap } from '@/core/conditions/road-status';
import { getDistanceM } from '@/core/geo/measure';
import type { Fix } from '@/core/location/fix';
import type { Waypoint } from '@/core/planner/waypoints';
import { getStatusRestriction, isTooRoughFor, type Restriction } from '@/core/routing/restrictions';
import { MAX_VIA_POINT_COUNT, type Vehicle } from '@/core/routing/route';
import { matchProgress, OFF_ROUTE_DISTANCE_M } from './match-progress';
import type { GuidingState, RerouteReason } from './navigation-state';
import { getRemainingStops, type Trip } from './trip';

const OFF_ROUTE_TIMEOUT_MS = 10_000;
const MAX_FERRY_OFFSET_M = 2000;
const MIN_APPROACH_DISTANCE_M = 1000;
const MAX_APPROACH_RATIO = 2;
const RETRY_DISTANCE_M = 1000;

/** A ferry deviates from its mapped line. */
export function getMaxOffsetM({ trip, progressM }: GuidingState): number {
  const section = trip.route.sections.find(
    ({ distanceFromStartM, distanceM }) => progressM < distanceFromStartM + distanceM,
  );
  return section?.wayType === 'ferry' ? MAX_FERRY_OFFSET_M : OFF_ROUTE_DISTANCE_M;
}

export function getDueRerouteReason({ offRoute, lastReroute }: GuidingState, fix: Fix): RerouteReason | null {
  const movedM = lastReroute ? getDistanceM(lastReroute.origin, fix) : Infinity;
  // Without the distance condition, a stationary user far from every way would get the same route every 10 s.
  const isOffRouteDue =
    offRoute !== null &&
    fix.timeMs - offRoute.sinceMs >= OFF_ROUTE_TIMEOUT_MS &&
    movedM > OFF_ROUTE_DISTANCE_M;
  // The route has no hazard for a new closure until a re-route succeeds.
  const isRouteOutdated = lastReroute?.reason === 'roadStatus' && !lastReroute.isFound;
  if (isRouteOutdated && (isOffRouteDue || movedM > RETRY_DISTANCE_M)) return 'roadStatus';
  return isOffRouteDue ? 'offRoute' : null;
}

/** A distant start becomes the first stop, unless the route's nearest point, at `offsetM`, is much nearer. */
function getStopsBeforeJoining(trip: Trip, fix: Fix, offsetM: number): Waypoint[] {
  const { start, stops, line } = trip;
  if (start && stops.length <= MAX_VIA_POINT_COUNT) {
    const startDistanceM = getDistanceM(start, fix);
    if (startDistanceM > MIN_APPROACH_DISTANCE_M && startDistanceM <= offsetM * MAX_APPROACH_RATIO)
      return [start, ...stops];
  }
  const maxOffsetM = offsetM + OFF_ROUTE_DISTANCE_M;
  const nearestMatch = matchProgress(line, { fix, progressM: 0, anchor: null, elapsedS: 0, maxOffsetM });
  return getRemainingStops(trip, nearestMatch.progressM ?? 0);
}

/** The stops of the pending re-route. */
export function getRerouteStops(state: GuidingState): Waypoint[] {
  const { trip, fix, anchor, offRoute, progressM, pendingReroute } = state;
  const stops = getRemainingStops(trip, progressM);
  if (pendingReroute === 'skippedStop' && stops.length > 1) return stops.slice(1);
  return fix && offRoute && !anchor ? getStopsBeforeJoining(trip, fix, offRoute.distanceM) : stops;
}

function isRelevantRestriction(restriction: Restriction, vehicle: Vehicle): boolean {
  return restriction === 'closed' || restriction === 'impassable' || isTooRoughFor(restriction, vehicle);
}

/** True when a segment ahead has been blocked, reopened or restricted since the route was computed. */
export function hasRoadStatusChanged(
  { trip, progressM }: GuidingState,
  roadStatuses: RoadStatusMap,
): boolean {
  const { vehicle } = trip.options;
  return trip.route.segmentSpans.some((span) => {
    const roadStatus = roadStatuses.get(span.segmentId);
    if (!roadStatus || span.distanceFromStartM + span.distanceM <= progressM) return false;
    const previous = getStatusRestriction(span);
    const current = getStatusRestriction(roadStatus);
    return (
      current !== previous &&
      (isRelevantRestriction(current, vehicle) || isRelevantRestriction(previous, vehicle))
    );
  });
}
