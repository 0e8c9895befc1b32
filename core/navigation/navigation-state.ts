import type { LatLon } from '@/core/geo/lat-lon';
import type { Fix } from '@/core/location/fix';
import type { Waypoint } from '@/core/planner/waypoints';
import type { FixFilterState } from './fix-filter';
import type { Trip, TripRequest } from './trip';

export type RerouteReason = 'offRoute' | 'roadStatus' | 'skippedStop';

export interface RerouteRequest {
  reason: RerouteReason;
  stops: Waypoint[];
}

export interface GuidingState extends FixFilterState {
  status: 'guiding';
  trip: Trip;
  /** The distance along `trip.route`. It never decreases. */
  progressM: number;
  /** The position of the last match or re-route; null before either. */
  anchor: LatLon | null;
  offRoute: { sinceMs: number; distanceM: number } | null;
  pendingReroute: RerouteRequest | null;
  lastReroute: { reason: RerouteReason; isFound: boolean; origin: Fix } | null;
  /** The index of the last maneuver that came within its announcement distance, or -1. */
  announcedManeuverIndex: number;
  isLowPower: boolean;
}

export type NavigationState =
  | { status: 'idle' }
  | { status: 'interrupted'; remainingTrip: TripRequest }
  | GuidingState
  | { status: 'arrived'; trip: Trip };

export function selectTrip(state: NavigationState): Trip | null {
  return 'trip' in state ? state.trip : null;
}

export function selectIsLowPower(state: NavigationState): boolean {
  return state.status === 'guiding' && state.isLowPower;
}
