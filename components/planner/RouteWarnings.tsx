import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { isMajorWarning, type UnreachedWaypoint } from '@/core/planner/route-summary';
import type { RouteWarning } from '@/core/routing/route';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useOptionsAction } from './use-options-action';

interface WarningNoticeProps<Warning> {
  warning: Warning;
  plannedRoute: PlannedRoute;
}

function UnreachedWaypointNotice({
  warning,
  plannedRoute,
}: WarningNoticeProps<UnreachedWaypoint>): ReactElement {
  const strings = useStrings().planner.warnings;
  const { formatDistance } = useFormatter();
  const createOptionsAction = useOptionsAction();
  const { waypointIndex, distanceM, requiredOptions } = warning;
  const noWayMessage = plannedRoute.options.vehicle === 'foot' ? strings.noWayWalking : strings.noWayDriving;
  const isDrivable = requiredOptions && requiredOptions.vehicle !== 'foot';
  const formatTitle = waypointIndex === 0 ? strings.startNotReachedTitle : strings.notReachedTitle;
  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      title={formatTitle(plannedRoute.waypoints[waypointIndex]!.label, formatDistance(distanceM))}
      message={isDrivable ? strings.needsOptions : noWayMessage}
      action={requiredOptions ? createOptionsAction(requiredOptions) : undefined}
    />
  );
}

function WarningNotice({ warning, plannedRoute }: WarningNoticeProps<RouteWarning>): ReactElement | null {
  const { warnings: strings, wayTypes } = useStrings().planner;
  const { formatDistance } = useFormatter();
  const createOptionsAction = useOptionsAction();
  const navigation = useAppNavigation();
  const conditionsAction = {
    label: strings.openConditions,
    onPress: () => navigation.navigate('Tabs', { screen: 'Conditions', params: { screen: 'Roads' } }),
  };

  switch (warning.type) {
    case 'waypointNotReached':
      return <UnreachedWaypointNotice warning={warning} plannedRoute={plannedRoute} />;
    case 'closedSection':
    case 'mountainVehiclesOnly':
      return <Notice tone="danger" {...strings[warning.type]} action={conditionsAction} />;
    case 'snowCoveredSection':
      return <Notice tone="warning" icon="snowflake" {...strings.snowCoveredSection} />;
    case 'glacier':
      return <Notice tone="danger" icon="snowflake-alert" {...strings.glacier} />;
    case 'carExcludesFRoads':
      return (
        <Notice
          tone="warning"
          {...strings.carExcludesFRoads}
          action={createOptionsAction({ vehicle: '4x4' })}
        />
      );
    case 'fordsUnavoidable':
      return <Notice tone="warning" icon="waves" {...strings.fordsUnavoidable} />;
    case 'shorterWalk':
      return (
        <Notice
          icon="walk"
          title={strings.shorterWalkTitle(formatDistance(warning.distanceM))}
          message={strings.shorterWalk}
          action={createOptionsAction(warning.requiredOptions)}
        />
      );
    case 'ferry': {
      const title = [wayTypes.ferry, warning.name].filter(Boolean).join(': ');
      return <Notice icon="ferry" title={title} message={strings.ferry} />;
    }
    case 'seasonalRoad':
    case 'unreadableRestriction': {
      const title = [warning.roadNumber, warning.name].filter(Boolean).join(' ') || strings.unnamedRoad;
      return (
        <Notice tone="warning" icon="calendar-alert-outline" title={title} message={strings[warning.type]} />
      );
    }
    case 'noRoadData':
      // RouteConditions shows it instead of the data's age.
      return null;
  }
}

interface RouteWarningsProps {
  plannedRoute: PlannedRoute;
  severity: 'major' | 'minor';
}

export function RouteWarnings({ plannedRoute, severity }: RouteWarningsProps): ReactElement[] {
  return plannedRoute.route.warnings
    .filter((warning) => isMajorWarning(warning) === (severity === 'major'))
    .map((warning, index) => <WarningNotice key={index} warning={warning} plannedRoute={plannedRoute} />);
}
