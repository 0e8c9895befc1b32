import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { findDetour, type Detour } from '@/core/planner/detour';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { useFeedSnapshot } from './use-conditions';
import { usePackageQuery } from './use-package-query';
import { useServices } from './use-services';

/** Null while it is computed, and for a route that avoids no closure. */
export function useDetour(plannedRoute: PlannedRoute): Detour | null {
  const { clock, conditions, mapData } = useServices();
  const { route, waypoints, options } = plannedRoute;
  const fetchedAtMs = useFeedSnapshot('roadReports')?.fetchedAtMs;
  const { data } = usePackageQuery(mapData.router, {
    queryKey: ['detour', waypoints, options, route.legs, fetchedAtMs],
    async readData(router) {
      // The route is rendered before a second search blocks the thread.
      await yieldToEventLoop();
      return findDetour(router, plannedRoute, {
        roadStatuses: conditions.roadStatuses.getState(),
        timeMs: clock.getTimeMs(),
      });
    },
  });
  return data ?? null;
}
