import { getStatusRestriction, isClosureFor, isTooRoughFor } from '@/core/routing/restrictions';
import type { Router, RoutingContext, SegmentSpan } from '@/core/routing/route';
import type { PlannedRoute } from './plan-route';

export interface Detour {
  /** The blocked segments of the route without road statuses. */
  avoidedSpans: SegmentSpan[];
  /** Negative when the detour is shorter, though slower or on minor roads. */
  extraDistanceM: number;
}

/** Compares a route with the one that its inputs give without road statuses. Null when it avoids nothing. */
export async function findDetour(
  router: Router,
  { route, waypoints, options }: PlannedRoute,
  { roadStatuses, timeMs }: Pick<RoutingContext, 'roadStatuses' | 'timeMs'>,
): Promise<Detour | null> {
  const blockedIds = new Set<string>();
  roadStatuses?.forEach((roadStatus, segmentId) => {
    const restriction = getStatusRestriction(roadStatus);
    if (isClosureFor(restriction, options.vehicle) || isTooRoughFor(restriction, options.vehicle))
      blockedIds.add(segmentId);
  });
  for (const { segmentId } of route.segmentSpans) blockedIds.delete(segmentId);
  if (blockedIds.size === 0) return null;

  const baselineResult = await router.findRouteInSlices({
    ...options,
    waypoints,
    roadStatuses: null,
    timeMs,
  });
  if (baselineResult.status !== 'found') return null;
  const { segmentSpans, distanceM } = baselineResult.route;
  const avoidedSpans = segmentSpans.filter(({ segmentId }) => blockedIds.has(segmentId));
  return avoidedSpans.length > 0 ? { avoidedSpans, extraDistanceM: route.distanceM - distanceM } : null;
}
