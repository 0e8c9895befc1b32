import type { ReactElement } from 'react';
import type { ButtonAction } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { isMajorWarning, type UnreachedWaypoint } from '@/core/planner/route-summary';
import type { RouteOptions, RouteWarning } from '@/core/routing/route';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';

function WarningNotice({
  warning,
  plannedRoute,
}: {
  warning: RouteWarning;
  plannedRoute: PlannedRoute;
}): ReactElement | null {
  const { planner } = useServices();
  const { warnings: strings, toggles, vehicles, wayTypes } = useStrings().planner;
  const { formatDistance } = useFormatter();
  const navigation = useAppNavigation();
  const conditionsAction = {
    label: strings.openConditions,
    onPress: () => navigation.navigate('Tabs', { screen: 'Conditions', params: { screen: 'Roads' } }),
  };

  function createOptionsAction(changes: Partial<RouteOptions>): ButtonAction {
    const labels = [
      changes.vehicle && strings.switchVehicle(vehicles[changes.vehicle]),
      changes.allowFRoads && toggles.allowFRoads,
      changes.allowTracks && toggles.allowTracks,
      changes.avoidFords === false && strings.allowFords,
    ];
    return { label: labels.filter(Boolean).join(' · '), onPress: () => planner.updateOptions(changes) };
  }

  function renderUnreachedWaypoint({
    waypointIndex,
    distanceM,
    requiredOptions,
  }: UnreachedWaypoint): ReactElement {
    const noWayMessage =
      plannedRoute.options.vehicle === 'foot' ? strings.noWayWalking : strings.noWayDriving;
    const canBeDriven = requiredOptions && requiredOptions.vehicle !== 'foot';
    const formatTitle = waypointIndex === 0 ? strings.startNotReachedTitle : strings.notReachedTitle;
    return (
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        title={formatTitle(plannedRoute.waypoints[waypointIndex]!.label, formatDistance(distanceM))}
        message={canBeDriven ? strings.needsOptions : noWayMessage}
        action={requiredOptions ? createOptionsAction(requiredOptions) : undefined}
      />
    );
  }

  switch (warning.type) {
    case 'waypointNotReached':
      return renderUnreachedWaypoint(warning);
    case 'closedSection':
      return (
        <Notice
          tone="danger"
          title={strings.closedTitle}
          message={strings.closed}
          action={conditionsAction}
        />
      );
    case 'snowCoveredSection':
      return (
        <Notice
          tone="warning"
          icon="snowflake"
          title={strings.snowCoveredTitle}
          message={strings.snowCovered}
        />
      );
    case 'mountainVehiclesOnly':
      return (
        <Notice
          tone="danger"
          title={strings.mountainVehiclesTitle}
          message={strings.mountainVehicles}
          action={conditionsAction}
        />
      );
    case 'glacier':
      return (
        <Notice tone="danger" icon="snowflake-alert" title={strings.glacierTitle} message={strings.glacier} />
      );
    case 'carExcludesFRoads':
      return (
        <Notice
          tone="warning"
          title={strings.carTitle}
          message={strings.car}
          action={createOptionsAction({ vehicle: '4x4' })}
        />
      );
    case 'fordsUnavoidable':
      return <Notice tone="warning" icon="waves" title={strings.fordsTitle} message={strings.fords} />;
    case 'ferry':
      return (
        <Notice
          icon="ferry"
          title={[wayTypes.ferry, warning.name].filter(Boolean).join(': ')}
          message={strings.ferry}
        />
      );
    case 'seasonalRoad':
    case 'unreadableRestriction': {
      const title = [warning.roadNumber, warning.name].filter(Boolean).join(' ') || strings.unnamedRoad;
      return (
        <Notice tone="warning" icon="calendar-alert-outline" title={title} message={strings[warning.type]} />
      );
    }
    case 'noRoadData':
      // RouteConditions shows it, in place of the data's age.
      return null;
  }
}

export function RouteWarnings({
  plannedRoute,
  severity,
}: {
  plannedRoute: PlannedRoute;
  severity: 'major' | 'minor';
}): ReactElement[] {
  return plannedRoute.route.warnings
    .filter((warning) => isMajorWarning(warning) === (severity === 'major'))
    .map((warning, index) => <WarningNotice key={index} warning={warning} plannedRoute={plannedRoute} />);
}
