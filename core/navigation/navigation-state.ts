import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { getCoordinateAt } from '@/core/geo/measured-line';
import type { Fix } from '@/core/location/fix';
import type { FixFilterState } from './fix-filter';
import { getRemainingStops, type RemainingTrip, type Trip } from './trip';

export type RerouteReason = 'offRoute' | 'roadStatus' | 'skippedStop';

export interface GuidingState extends FixFilterState {
  status: 'guiding';
  trip: Trip;
  /** The distance along `trip.route`. It never decreases. */
  progressM: number;
  /** The length of `trip.route`, plus the progress on the routes that it replaced. */
  totalDistanceM: number;
  /** The position of the last match or re-route; null before either. */
  anchor: LatLon | null;
  offRoute: { sinceMs: number; distanceM: number } | null;
  pendingReroute: RerouteReason | null;
  lastReroute: { reason: RerouteReason; isFound: boolean; origin: Fix } | null;
  /** The index of the last maneuver that came within its announcement distance, or -1. */
  announcedManeuverIndex: number;
  isLowPower: boolean;
}

export type NavigationState =
  | { status: 'idle' }
  | { status: 'interrupted'; remainingTrip: RemainingTrip }
  | GuidingState
  | { status: 'arrived'; trip: Trip };

export function selectTrip(state: NavigationState): Trip | null {
  return 'trip' in state ? state.trip : null;
}

export function selectRemainingTrip({ trip, progressM, totalDistanceM }: GuidingState): RemainingTrip {
  const origin = toLatLon(getCoordinateAt(trip.line, progressM));
  return { origin, stops: getRemainingStops(trip, progressM), options: trip.options, totalDistanceM };
}

export function selectIsLowPower(state: NavigationState): boolean {
  return state.status === 'guiding' && state.isLowPower;
}
