import type { ReactElement } from 'react';
import { LocationOffNotice } from '@/components/map/LocationOffNotice';
import { Notice } from '@/components/ui/Notice';
import { isPreciseLocationRefused } from '@/core/location/location-permission';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-location';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useOptionsAction } from './use-options-action';

/** Explains why complete waypoints have no route. */
export function PlanProblem(): ReactElement | null {
  const { planner } = useServices();
  const { common, planner: strings } = useStrings();
  const navigation = useAppNavigation();
  const createOptionsAction = useOptionsAction();
  const result = usePlannerState((state) => state.result);
  const waypoints = usePlannerState((state) => state.waypoints);
  const isLocationOff = isPreciseLocationRefused(usePermission('foregroundLocation'));

  switch (result.status) {
    case 'noPosition':
      return isLocationOff ? (
        <LocationOffNotice />
      ) : (
        <Notice icon="crosshairs-question" message={strings.problems.waitingForFix} />
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          message={strings.problems.failed}
          action={{ label: common.retry, onPress: planner.recomputeRoute }}
        />
      );
    case 'notFound': {
      const { waypointIndex, reason, requiredOptions } = result;
      const waypoint = waypoints[waypointIndex];
      if (!waypoint) return null;
      const label = waypoint === 'position' ? strings.waypoints.myPosition : waypoint.label;
      const changePointAction = {
        label: strings.problems.changePoint,
        onPress: () => navigation.navigate('WaypointSearch', { waypointIndex, isInsertion: false }),
      };
      return (
        <Notice
          tone="warning"
          title={strings.problems.notFoundTitle(label)}
          message={strings.problems[requiredOptions ? 'needsOptions' : reason]}
          action={requiredOptions ? createOptionsAction(requiredOptions) : changePointAction}
        />
      );
    }
    default:
      return null;
  }
}
