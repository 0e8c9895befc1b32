import { sumBy } from 'es-toolkit/math';
import { getBearingDeg, getBearingDeltaDeg } from '@/core/geo/measure';
import { getReliableCourseDeg } from '@/core/location/fix';
import type { Waypoint } from '@/core/planner/waypoints';
import type { Hazard, Maneuver, ManeuverType, Route } from '@/core/routing/route';
import { GPS_TIMEOUT_MS } from './fix-filter';
import { OFF_ROUTE_DISTANCE_M } from './match-progress';
import type { GuidingState } from './navigation-state';
import { getSpanBearingDeg } from './route-bearings';
import { getRemainingStops } from './trip';

const HAZARD_WARNING_DISTANCE_M = 1000;
/** A warning ends this far after its hazard, because both positions are uncertain. */
const HAZARD_CLEARANCE_M = 30;
/** The instructions of these types end this far after their maneuver. */
const MANEUVER_CLEARANCES_M: Partial<Record<ManeuverType, number>> = { roundabout: 10, uTurn: 20 };
const MAX_FOLLOWING_MANEUVER_GAP_M = 200;
const ROUTE_BEARING_DISTANCE_M = 20;
const ANNOUNCEMENT = { leadTimeS: 10, minDistanceM: 40 };
const FOLLOW_ZOOM = {
  minZoom: 13.5,
  maxZoom: 15.5,
  step: 0.25,
  speedPerLevelMs: 12,
  maneuverDistanceM: 400,
};

export type SignalStatus = 'waiting' | 'lost' | 'available';

export function getSignalStatus({ fix }: GuidingState, nowMs: number): SignalStatus {
  if (!fix) return 'waiting';
  return nowMs - fix.timeMs > GPS_TIMEOUT_MS ? 'lost' : 'available';
}

export function getManeuverIndex({ maneuvers }: Route, progressM: number): number {
  const index = maneuvers.findIndex(
    ({ type, distanceFromStartM, lengthM }) =>
      progressM < distanceFromStartM + lengthM + (MANEUVER_CLEARANCES_M[type] ?? 0),
  );
  return index === -1 ? maneuvers.length - 1 : index;
}

interface UpcomingManeuver {
  maneuver: Maneuver;
  distanceM: number;
  /** The next maneuver, when it follows too closely to be announced by itself. */
  followingManeuver: Maneuver | null;
}

export function getUpcomingManeuver({ trip: { route }, progressM }: GuidingState): UpcomingManeuver {
  const index = getManeuverIndex(route, progressM);
  const maneuver = route.maneuvers[index]!;
  const following = route.maneuvers[index + 1];
  const isClose =
    following && following.distanceFromStartM - maneuver.distanceFromStartM <= MAX_FOLLOWING_MANEUVER_GAP_M;
  return {
    maneuver,
    distanceM: Math.max(0, maneuver.distanceFromStartM - progressM),
    followingManeuver: isClose ? following : null,
  };
}

/** True while the user keeps moving away from a U-turn that is due, such as to find a place to turn. */
export function isOvershootingUTurn(state: GuidingState): boolean {
  const { fix, anchor } = state;
  const { maneuver, distanceM } = getUpcomingManeuver(state);
  if (!fix || !anchor || maneuver.type !== 'uTurn' || distanceM > OFF_ROUTE_DISTANCE_M) return false;
  const courseDeg = getReliableCourseDeg(fix);
  return courseDeg !== null && Math.abs(getBearingDeltaDeg(courseDeg, getBearingDeg(anchor, fix))) < 90;
}

export function getAnnouncementDistanceM(speedMs: number | null): number {
  return Math.max(ANNOUNCEMENT.minDistanceM, (speedMs ?? 0) * ANNOUNCEMENT.leadTimeS);
}

export function getRemainingHazards({ trip, progressM }: GuidingState): Hazard[] {
  return trip.route.hazards.filter(
    (hazard) => progressM <= hazard.distanceFromStartM + hazard.distanceM + HAZARD_CLEARANCE_M,
  );
}

export function getWarnedHazards(state: GuidingState): Hazard[] {
  return getRemainingHazards(state).filter(
    (hazard) => hazard.distanceFromStartM - state.progressM <= HAZARD_WARNING_DISTANCE_M,
  );
}

export function getRemainingDistanceM({ trip, progressM }: GuidingState): number {
  return Math.max(0, trip.route.distanceM - progressM);
}

/** Includes the progress on the routes before any re-route. */
export function getCompletedDistanceM(state: GuidingState): number {
  return state.totalDistanceM - getRemainingDistanceM(state);
}

/** Null on the last leg. */
export function getNextViaPoint({ trip, progressM }: GuidingState): Waypoint | null {
  const stops = getRemainingStops(trip, progressM);
  return stops.length > 1 ? stops[0]! : null;
}

/** Sums by section, so that a slow F-road ahead counts at its own speed. */
export function getRemainingDurationS({ trip, progressM }: GuidingState): number {
  return sumBy(trip.route.sections, ({ distanceFromStartM, distanceM, durationS }) => {
    const remainingM = distanceFromStartM + distanceM - progressM;
    return remainingM > 0 ? durationS * Math.min(1, remainingM / distanceM) : 0;
  });
}

/** Zooms out with speed, and in for a maneuver. Off the route, it zooms out to keep the route in view. */
export function getFollowZoom(state: GuidingState): number {
  const { minZoom, maxZoom, step, speedPerLevelMs, maneuverDistanceM } = FOLLOW_ZOOM;
  const { offRoute, fix } = state;
  if (!offRoute && getUpcomingManeuver(state).distanceM <= maneuverDistanceM) return maxZoom;
  const speedLevels = (fix?.speedMs ?? 0) / speedPerLevelMs;
  const offsetLevels = offRoute ? Math.log2(offRoute.distanceM / OFF_ROUTE_DISTANCE_M) : 0;
  const zoom = Math.max(minZoom, maxZoom - Math.max(speedLevels, offsetLevels));
  return Math.round(zoom / step) * step;
}

/** The route's direction at the user's progress, in whole degrees. Null off the route. */
export function getRouteBearingDeg({ trip, progressM, offRoute }: GuidingState): number | null {
  if (offRoute) return null;
  // The span ends at `progressM`, so that the map does not rotate while the driver waits at a junction.
  const startM = progressM - ROUTE_BEARING_DISTANCE_M;
  return Math.round(getSpanBearingDeg(trip.line, startM, ROUTE_BEARING_DISTANCE_M));
}
