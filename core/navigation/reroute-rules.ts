import type { RoadStatusMap } from '@/core/conditions/road-status';
import { getDistanceM } from '@/core/geo/measure';
import type { Fix } from '@/core/location/fix';
import type { Waypoint } from '@/core/planner/waypoints';
import { getStatusRestriction, isTooRoughFor, type Restriction } from '@/core/routing/restrictions';
import { MAX_VIA_POINT_COUNT, type Vehicle } from '@/core/routing/route';
import { matchProgress, OFF_ROUTE_DISTANCE_M } from './match-progress';
import type { GuidingState } from './navigation-state';
import { getRemainingStops } from './trip';

const OFF_ROUTE_TIMEOUT_MS = 10_000;
const MAX_FERRY_OFFSET_M = 2000;
const MIN_APPROACH_DISTANCE_M = 1000;

/** A ferry does not keep to its mapped line. */
export function getMaxOffsetM({ trip, progressM }: GuidingState): number {
  const section = trip.route.sections.find(
    ({ distanceFromStartM, distanceM }) => progressM < distanceFromStartM + distanceM,
  );
  return section?.wayType === 'ferry' ? MAX_FERRY_OFFSET_M : OFF_ROUTE_DISTANCE_M;
}

export function isRerouteDue({ offRoute, lastReroute }: GuidingState, fix: Fix): boolean {
  if (!offRoute || fix.timeMs - offRoute.sinceMs < OFF_ROUTE_TIMEOUT_MS) return false;
  // A user who stands away from every way would otherwise get the same route every 10 s.
  return !lastReroute || getDistanceM(lastReroute.origin, fix) > OFF_ROUTE_DISTANCE_M;
}

/** The stops for a user who is `offsetM` off the route. */
export function getRerouteStops(
  { trip, anchor, progressM }: GuidingState,
  fix: Fix,
  offsetM: number,
): Waypoint[] {
  if (anchor) return getRemainingStops(trip, progressM);

  // The user has not joined the route. A distant start is kept unless another part of the route is much nearer.
  const startDistanceM = trip.start ? getDistanceM(trip.start, fix) : 0;
  const canAddStop = trip.stops.length <= MAX_VIA_POINT_COUNT;
  if (trip.start && canAddStop && startDistanceM > MIN_APPROACH_DISTANCE_M && startDistanceM <= 2 * offsetM)
    return [trip.start, ...trip.stops];
  const maxOffsetM = offsetM + OFF_ROUTE_DISTANCE_M;
  const nearest = matchProgress(trip.line, { fix, progressM, anchor, elapsedS: 0, maxOffsetM });
  return getRemainingStops(trip, nearest.progressM ?? 0);
}

function isRelevantRestriction(restriction: Restriction, vehicle: Vehicle): boolean {
  return restriction === 'closed' || restriction === 'impassable' || isTooRoughFor(restriction, vehicle);
}

/** True when a segment ahead has been blocked, reopened or restricted since the route was computed. */
export function hasRoadStatusChanged(
  { trip, progressM }: GuidingState,
  roadStatuses: RoadStatusMap,
): boolean {
  return trip.route.segmentSpans.some((span) => {
    const current = roadStatuses.get(span.segmentId);
    if (!current || span.distanceFromStartM + span.distanceM <= progressM) return false;
    const restrictions = [current, { ...current, ...span }].map(getStatusRestriction);
    return (
      restrictions[0] !== restrictions[1] &&
      restrictions.some((restriction) => isRelevantRestriction(restriction, trip.options.vehicle))
    );
  });
}
