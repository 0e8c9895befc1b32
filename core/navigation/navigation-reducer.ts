import type { RoadStatusMap } from '@/core/conditions/road-status';
import { getDistanceM } from '@/core/geo/measure';
import type { Fix } from '@/core/location/fix';
import { filterFix } from './fix-filter';
import {
  getAnnouncementDistanceM,
  getCompletedDistanceM,
  getManeuverIndex,
  getNextViaPoint,
  getRemainingDistanceM,
} from './guidance';
import { isWithinBacktrackRange, matchProgress } from './match-progress';
import type { GuidingState, NavigationState } from './navigation-state';
import { getDueRerouteReason, getMaxOffsetM, hasRoadStatusChanged } from './reroute-rules';
import { getRemainingStops, type RemainingTrip, type Trip } from './trip';

export type NavigationEvent =
  /** `totalDistanceM` is set when an interrupted trip resumes. */
  | { type: 'started'; trip: Trip; totalDistanceM?: number }
  | { type: 'interrupted'; remainingTrip: RemainingTrip }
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
  // Off the route, the user can still reach the destination by an unmapped driveway or car park.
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
  if (progressM === null && isWithinBacktrackRange(trip.line, fix, state.progressM))
    return { ...state, offRoute: null };
  if (progressM === null)
    return { ...state, offRoute: { sinceMs: state.offRoute?.sinceMs ?? fix.timeMs, distanceM: offsetM } };

  const maneuverIndex = getManeuverIndex(trip.route, progressM);
  const isAnnounced =
    trip.route.maneuvers[maneuverIndex]!.distanceFromStartM - progressM <=
    getAnnouncementDistanceM(fix.speedMs);
  const announcedManeuverIndex = isAnnounced ? maneuverIndex : state.announcedManeuverIndex;
  // A late batch of fixes can leave the route and rejoin it before the re-route has run.
  const pendingReroute = state.pendingReroute === 'offRoute' ? null : state.pendingReroute;
  return { ...state, progressM, anchor: fix, offRoute: null, pendingReroute, announcedManeuverIndex };
}

function reduceFix(state: GuidingState, receivedFix: Fix): NavigationState {
  const filtered = filterFix(state, receivedFix);
  if (!filtered) return state;
  const { fix } = filtered;
  if (!fix || fix === state.fix) return { ...state, ...filtered };

  const elapsedS = state.fix ? (fix.timeMs - state.fix.timeMs) / 1000 : 0;
  const matched = matchFix({ ...state, ...filtered }, fix, elapsedS);
  if (hasArrived(matched, fix)) return { status: 'arrived', trip: state.trip };
  return { ...matched, pendingReroute: matched.pendingReroute ?? getDueRerouteReason(matched, fix) };
}

function reduceReroute(state: GuidingState, trip: Trip | null, origin: Fix): GuidingState {
  if (!state.pendingReroute) return state;
  const lastReroute = { reason: state.pendingReroute, isFound: trip !== null, origin };
  if (!trip) {
    const offRoute = state.offRoute && { ...state.offRoute, sinceMs: origin.timeMs };
    return { ...state, pendingReroute: null, lastReroute, offRoute };
  }
  const totalDistanceM = getCompletedDistanceM(state) + trip.route.distanceM;
  const rerouted = { ...state, ...INITIAL_PROGRESS, trip, totalDistanceM, anchor: origin, lastReroute };
  return matchFix(rerouted, origin, 0);
}

export function reduceNavigation(state: NavigationState, event: NavigationEvent): NavigationState {
  if (event.type === 'ended') return { status: 'idle' };
  if (event.type === 'interrupted') return { status: 'interrupted', remainingTrip: event.remainingTrip };
  if (event.type === 'started')
    return {
      ...INITIAL_PROGRESS,
      status: 'guiding',
      trip: event.trip,
      totalDistanceM: Math.max(event.totalDistanceM ?? 0, event.trip.route.distanceM),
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
      return hasRoadStatusChanged(state, event.roadStatuses)
        ? { ...state, pendingReroute: 'roadStatus' }
        : state;
    case 'stopSkipped':
      return getNextViaPoint(state) ? { ...state, pendingReroute: 'skippedStop' } : state;
    case 'lowPowerChanged':
      return { ...state, isLowPower: event.isLowPower };
  }
}
