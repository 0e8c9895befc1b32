import type { RoadStatusMap } from '@/core/conditions/road-status';
import { getDistanceM } from '@/core/geo/measure';
import type { Fix } from '@/core/location/fix';
import type { Waypoint } from '@/core/planner/waypoints';
import { filterFix } from './fix-filter';
import { getAnnouncementDistanceM, getManeuverIndex, getRemainingDistanceM } from './guidance';
import { isJustBehindProgress, matchProgress } from './match-progress';
import type { GuidingState, NavigationState } from './navigation-state';
import { getMaxOffsetM, getRerouteStops, hasRoadStatusChanged, isRerouteDue } from './reroute-rules';
import { getRemainingStops, type Trip, type TripRequest } from './trip';

export type NavigationEvent =
  | { type: 'started'; trip: Trip }
  | { type: 'interrupted'; remainingTrip: TripRequest }
  | { type: 'ended' }
  | { type: 'fixReceived'; fix: Fix }
  | { type: 'roadStatusesChanged'; roadStatuses: RoadStatusMap }
  | { type: 'stopSkipped' }
  /** `trip` is null when no route was found. */
  | { type: 'rerouteFinished'; trip: Trip | null; origin: Fix }
  | { type: 'lowPowerChanged'; isLowPower: boolean };

const ARRIVAL_DISTANCE_M = 30;
const INITIAL_PROGRESS = { progressM: 0, offRoute: null, pendingReroute: null, announcedManeuverIndex: -1 };

function hasArrived(state: GuidingState, fix: Fix): boolean {
  const stops = getRemainingStops(state.trip, state.progressM);
  if (stops.length > 1) return false;
  // Off the route, the user can still reach the destination by an unmapped drive or car park.
  return (state.offRoute ? getDistanceM(fix, stops[0]!) : getRemainingDistanceM(state)) <= ARRIVAL_DISTANCE_M;
}

function matchFix(state: GuidingState, fix: Fix, elapsedS: number): GuidingState {
  const { trip, anchor } = state;
  const { progressM, offsetM } = matchProgress(trip.line, {
    fix,
    progressM: state.progressM,
    anchor,
    elapsedS,
    maxOffsetM: getMaxOffsetM(state),
  });
  if (progressM === null && isJustBehindProgress(trip.line, fix, state.progressM))
    return { ...state, offRoute: null };
  if (progressM === null)
    return { ...state, offRoute: { sinceMs: state.offRoute?.sinceMs ?? fix.timeMs, distanceM: offsetM } };

  const maneuverIndex = getManeuverIndex(trip.route, progressM);
  const isAnnounced =
    trip.route.maneuvers[maneuverIndex]!.distanceFromStartM - progressM <=
    getAnnouncementDistanceM(fix.speedMs);
  const announcedManeuverIndex = isAnnounced ? maneuverIndex : state.announcedManeuverIndex;
  // A late batch of fixes can leave the route and rejoin it before the re-route has run.
  const pendingReroute = state.pendingReroute?.reason === 'offRoute' ? null : state.pendingReroute;
  return { ...state, progressM, anchor: fix, offRoute: null, pendingReroute, announcedManeuverIndex };
}

function getStopsAhead(state: GuidingState): Waypoint[] {
  const { pendingReroute, fix, offRoute, trip, progressM } = state;
  if (pendingReroute) return pendingReroute.stops;
  return fix && offRoute
    ? getRerouteStops(state, fix, offRoute.distanceM)
    : getRemainingStops(trip, progressM);
}

function reduceFix(state: GuidingState, receivedFix: Fix): NavigationState {
  const filtered = filterFix(state, receivedFix);
  if (!filtered) return state;
  const { fix } = filtered;
  if (!fix || fix === state.fix) return { ...state, ...filtered };

  const elapsedS = state.fix ? (fix.timeMs - state.fix.timeMs) / 1000 : 0;
  const matched = matchFix({ ...state, ...filtered }, fix, elapsedS);
  if (hasArrived(matched, fix)) return { status: 'arrived', trip: state.trip };
  if (matched.pendingReroute || !isRerouteDue(matched, fix)) return matched;
  return { ...matched, pendingReroute: { reason: 'offRoute', stops: getStopsAhead(matched) } };
}

function reduceReroute(state: GuidingState, trip: Trip | null, origin: Fix): GuidingState {
  if (!state.pendingReroute) return state;
  const lastReroute = { reason: state.pendingReroute.reason, isFound: trip !== null, origin };
  if (trip) return matchFix({ ...state, ...INITIAL_PROGRESS, trip, anchor: origin, lastReroute }, origin, 0);
  const offRoute = state.offRoute && { ...state.offRoute, sinceMs: origin.timeMs };
  return { ...state, pendingReroute: null, lastReroute, offRoute };
}

export function reduceNavigation(state: NavigationState, event: NavigationEvent): NavigationState {
  if (event.type === 'ended') return { status: 'idle' };
  if (event.type === 'interrupted') return { status: 'interrupted', remainingTrip: event.remainingTrip };
  if (event.type === 'started')
    return {
      ...INITIAL_PROGRESS,
      status: 'guiding',
      trip: event.trip,
      fix: null,
      unconfirmedFix: null,
      anchor: null,
      lastReroute: null,
      isLowPower: false,
    };
  if (state.status !== 'guiding') return state;

  switch (event.type) {
    case 'fixReceived':
      return reduceFix(state, event.fix);
    case 'rerouteFinished':
      return reduceReroute(state, event.trip, event.origin);
    case 'roadStatusesChanged':
      if (!hasRoadStatusChanged(state, event.roadStatuses)) return state;
      return { ...state, pendingReroute: { reason: 'roadStatus', stops: getStopsAhead(state) } };
    case 'stopSkipped': {
      const stops = getRemainingStops(state.trip, state.progressM).slice(1);
      return stops.length > 0 ? { ...state, pendingReroute: { reason: 'skippedStop', stops } } : state;
    }
    case 'lowPowerChanged':
      return { ...state, isLowPower: event.isLowPower };
  }
}
