import type { ReactElement } from 'react';
import { WARNING_TONES } from '@/components/conditions/route/RouteWeatherNotice';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { selectPlannedRoute } from '@/core/planner/planner-state';
import {
  countHazards,
  getRoadCaution,
  getUnreachedWaypoints,
  isMajorWarning,
} from '@/core/planner/route-summary';
import type { Route } from '@/core/routing/route';
import { useIsFeedOutdated } from '@/hooks/use-conditions';
import { useDetour } from '@/hooks/use-detour';
import { usePlannerState } from '@/hooks/use-planner';
import { useRouteWeatherWarnings } from '@/hooks/use-route-weather-warnings';
import { useStrings } from '@/hooks/use-strings';
import { HazardBadges, RouteBadge } from './HazardBadges';

/** It costs a route search, so only the selected route has it. */
function DetourBadge({ plannedRoute }: { plannedRoute: PlannedRoute }): ReactElement | null {
  const strings = useStrings().planner.detour;
  const detour = useDetour(plannedRoute);
  return detour && <RouteBadge icon="directions-fork" label={strings.title} tone="warning" />;
}

/** What a user must know before Navigate, even if they never expand the sheet. */
export function RouteBadges({ route }: { route: Route }): ReactElement {
  const { badges } = useStrings().planner;
  const { levels } = useStrings().conditions.warnings;
  const weatherLevel = useRouteWeatherWarnings(route)[0]?.level;
  const isRoadDataOutdated = useIsFeedOutdated('roadReports') && route.segmentSpans.length > 0;
  const selectedRoute = usePlannerState(selectPlannedRoute);
  const warningTypes = route.warnings.map(({ type }) => type);
  const roadCaution = getRoadCaution(route);
  return (
    <>
      <HazardBadges {...countHazards(route.hazards)} />
      {weatherLevel && (
        <RouteBadge icon="weather-windy" label={levels[weatherLevel]} tone={WARNING_TONES[weatherLevel]} />
      )}
      {warningTypes.includes('glacier') && <RouteBadge icon="snowflake-alert" label={badges.glacier} />}
      {getUnreachedWaypoints(route).some(isMajorWarning) && (
        <RouteBadge icon="map-marker-alert-outline" label={badges.stopsShort} tone="warning" />
      )}
      {warningTypes.includes('ferry') && <RouteBadge icon="ferry" label={badges.ferry} tone="warning" />}
      {warningTypes.includes('shorterWalk') && (
        <RouteBadge icon="walk" label={badges.shorterWalk} tone="warning" />
      )}
      {selectedRoute?.route === route && <DetourBadge plannedRoute={selectedRoute} />}
      {roadCaution && <RouteBadge icon="alert-outline" label={badges[roadCaution]} tone="warning" />}
      {isRoadDataOutdated && (
        <RouteBadge icon="clock-alert-outline" label={badges.outdatedRoadData} tone="warning" />
      )}
    </>
  );
}
