import type { RouteOptions } from '@/core/routing/route';
import type { PlannedRoute, RouteAlternatives, RouteNotFound } from './plan-route';
import type { SavedPlan } from './saved-plan';
import { INITIAL_WAYPOINTS, type WaypointInput } from './waypoints';

export type PlanResult =
  | { status: 'incomplete' }
  | { status: 'noPosition' }
  | { status: 'failed' }
  | RouteNotFound
  | RouteAlternatives;

export type AlternativeId = 'primary' | 'mainRoad';

export interface PlannerState {
  isOpen: boolean;
  /** Increases when a plan or an endpoint is set from outside the sheet, which then opens collapsed again. */
  openCount: number;
  waypoints: WaypointInput[];
  options: RouteOptions;
  /** Belongs to the previous inputs while `isComputing` is true. */
  result: PlanResult;
  isComputing: boolean;
  alternativeId: AlternativeId;
  /** The plan that was reopened, until it is edited. */
  savedPlan: SavedPlan | null;
  /** Set by the user's edits only, so that a background recomputation does not move the map. */
  shouldFitCamera: boolean;
}

export const INITIAL_PLANNER_STATE: PlannerState = {
  isOpen: false,
  openCount: 0,
  waypoints: INITIAL_WAYPOINTS,
  options: { vehicle: 'car', allowFRoads: false, allowTracks: false, avoidFords: false },
  result: { status: 'incomplete' },
  isComputing: false,
  alternativeId: 'primary',
  savedPlan: null,
  shouldFitCamera: false,
};

export function selectPlannedRoute({ result, alternativeId }: PlannerState): PlannedRoute | null {
  return result.status === 'found' ? (result[alternativeId] ?? result.primary) : null;
}

export function selectOtherRoute({ result, alternativeId }: PlannerState): PlannedRoute | null {
  if (result.status !== 'found' || !result.mainRoad) return null;
  return alternativeId === 'primary' ? result.mainRoad : result.primary;
}

export function isPositionRequired({ isOpen, waypoints }: PlannerState): boolean {
  return isOpen && waypoints.includes('position') && !waypoints.includes(null);
}
