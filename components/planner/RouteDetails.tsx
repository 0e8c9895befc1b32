import { memo, type ReactElement } from 'react';
import { RouteConditions } from '@/components/conditions/RouteConditions';
import type { PlannedRoute } from '@/core/planner/plan-route';
import type { Hazard, Route } from '@/core/routing/route';
import { HazardList } from './HazardList';
import { PlanActions } from './PlanActions';
import { RouteStats } from './RouteStats';
import { RouteWarnings } from './RouteWarnings';

interface RouteDetailsProps {
  plannedRoute: PlannedRoute;
  planName: string;
  onShowHazard(route: Route, hazard: Hazard): void;
}

/** The lower part of the planner's sheet. Its cost grows with the route's length and its hazards. */
export const RouteDetails = memo(function RouteDetails({
  plannedRoute,
  planName,
  onShowHazard,
}: RouteDetailsProps): ReactElement {
  const { route } = plannedRoute;
  return (
    <>
      <RouteWarnings plannedRoute={plannedRoute} severity="minor" />
      <RouteStats plannedRoute={plannedRoute} />
      <PlanActions plannedRoute={plannedRoute} planName={planName} />
      <HazardList hazards={route.hazards} onPress={(hazard) => onShowHazard(route, hazard)} />
      <RouteConditions route={route} />
    </>
  );
});
