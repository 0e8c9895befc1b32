import { useMemo } from 'react';
import { sampleRoute } from '@/core/conditions/route-conditions';
import { selectWarningsAt } from '@/core/conditions/warning-areas';
import type { Warning } from '@/core/conditions/weather-records';
import type { Route } from '@/core/routing/route';
import { useCurrentWarnings } from './use-conditions';

/** The unexpired weather warnings that `route` passes through, most severe first. */
export function useRouteWeatherWarnings(route: Route): Warning[] {
  const warnings = useCurrentWarnings();
  return useMemo(() => {
    if (warnings.length === 0) return warnings;
    const coordinates = sampleRoute(route).map(({ coordinate }) => coordinate);
    return selectWarningsAt(coordinates, warnings);
  }, [route, warnings]);
}
