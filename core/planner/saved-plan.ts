import type { RoutePlan } from '@/core/plans/route-plan';
import type { Route, RouteOptions } from '@/core/routing/route';
import { countHazards } from './route-summary';

/** The fields of a RoutePlan that the planner needs to compute it again. */
export type SavedPlan = Pick<RoutePlan, keyof RouteOptions | 'name' | 'waypoints' | 'distanceM' | 'hazards'>;

type PlanChange = 'none' | 'newClosure' | 'newFord' | 'distance';

const DISTANCE_TOLERANCE_M = 200;

/** The most severe difference between a saved plan and its route by the current map and road statuses. */
export function getPlanChange(savedPlan: SavedPlan, route: Route): PlanChange {
  const knownClosureIds = savedPlan.hazards.flatMap(({ type, segmentId }) =>
    type === 'ford' ? [] : [segmentId],
  );
  if (route.hazards.some(({ type, segmentId }) => type !== 'ford' && !knownClosureIds.includes(segmentId)))
    return 'newClosure';
  if (countHazards(route.hazards).fordCount > countHazards(savedPlan.hazards).fordCount) return 'newFord';
  return Math.abs(route.distanceM - savedPlan.distanceM) > DISTANCE_TOLERANCE_M ? 'distance' : 'none';
}
