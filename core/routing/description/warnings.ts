import { isClosureFor, isTooRoughFor } from '@/core/routing/restrictions';
import type { RouteWarning, RoutingContext } from '@/core/routing/route';
import { getVehicleBit, VEHICLE_RULES } from '@/core/routing/vehicles';
import type { EdgeRun } from './trace';

/** The warnings that follow from the options and from the ways used, each once. */
export function buildWarnings(runs: EdgeRun[], context: RoutingContext): RouteWarning[] {
  const { vehicle, allowFRoads, avoidFords, roadStatuses } = context;
  const isDriving = vehicle !== 'foot';
  const vehicleBit = getVehicleBit(vehicle);
  const warningsByKey = new Map<string, RouteWarning>();

  function addWarning(warning: RouteWarning, subject: string | null = null): void {
    const key = `${warning.type}:${subject}`;
    if (!warningsByKey.has(key)) warningsByKey.set(key, warning);
  }

  if (allowFRoads && !VEHICLE_RULES[vehicle].canUseFRoads) addWarning({ type: 'carExcludesFRoads' });
  if (isDriving && roadStatuses === null) addWarning({ type: 'noRoadData' });
  for (const { edgeClass, road, restriction } of runs) {
    if (restriction && isClosureFor(restriction, vehicle)) addWarning({ type: 'closedSection' });
    else if (restriction === 'impassable') addWarning({ type: 'snowCoveredSection' });
    if (restriction && isTooRoughFor(restriction, vehicle)) addWarning({ type: 'mountainVehiclesOnly' });
    if (avoidFords && edgeClass.isFord) addWarning({ type: 'fordsUnavoidable' });
    if (edgeClass.isOnGlacier) addWarning({ type: 'glacier' });
    if (edgeClass.wayType === 'ferry') addWarning({ type: 'ferry', name: road.name }, road.name);
    if (isDriving && edgeClass.seasonalLengthM > 0)
      addWarning({ type: 'seasonalRoad', ...road }, road.roadNumber ?? road.name);
    if (edgeClass.unreadableRestrictionMask & vehicleBit)
      addWarning({ type: 'unreadableRestriction', ...road }, road.roadNumber ?? road.name);
  }
  return [...warningsByKey.values()];
}
