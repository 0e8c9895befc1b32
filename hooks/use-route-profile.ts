import type { UseQueryResult } from '@tanstack/react-query';
import type { ElevationProfile } from '@/core/elevation/elevation-profile';
import { computeRouteProfile } from '@/core/elevation/line-profile';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { usePackageQuery } from './use-package-query';
import { useServices } from './use-services';

/** `data` is null without the Detailed map. */
export function useRouteProfile({ route, waypoints }: PlannedRoute): UseQueryResult<ElevationProfile | null> {
  return usePackageQuery(useServices().mapData.heightGrid, {
    // The waypoints and the exact leg lengths identify the geometry without hashing it.
    queryKey: ['routeProfile', waypoints, route.legs],
    readData: (heightGrid) => computeRouteProfile(route, heightGrid),
  });
}
