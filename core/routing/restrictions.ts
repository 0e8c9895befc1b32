import type { RoadStatus, RoadStatusMap } from '@/core/conditions/road-status';
import type { EdgeClass } from './edge-class';
import { getSegmentId, type Graph } from './graph';
import { NONE } from './graph-format';
import { VEHICLES, type RoutingContext, type Vehicle } from './route';
import { VEHICLE_RULES } from './vehicles';

export const MONTH_COUNT = 12;

/** In ascending order of severity. */
const RESTRICTIONS = [null, 'mountainVehiclesOnly', 'impassable', 'closed'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export function getStatusRestriction(
  roadStatus: Pick<RoadStatus, 'status' | 'isMountainVehiclesOnly'> | undefined,
): Restriction {
  if (roadStatus?.status === 'closed' || roadStatus?.status === 'impassable') return roadStatus.status;
  return roadStatus?.isMountainVehiclesOnly ? 'mountainVehiclesOnly' : null;
}

export function getSegmentRestriction(
  graph: Graph,
  segmentIndex: number,
  roadStatuses: RoadStatusMap | null,
): Restriction {
  if (segmentIndex === NONE || !roadStatuses) return null;
  return getStatusRestriction(roadStatuses.get(getSegmentId(graph, segmentIndex)));
}

/** Of two segments on one carriageway, the one with the more severe restriction applies in both directions. */
export function getEffectiveSegmentIndex(
  graph: Graph,
  { segmentIndex, twinSegmentIndex }: EdgeClass,
  roadStatuses: RoadStatusMap | null,
): number {
  if (twinSegmentIndex === NONE) return segmentIndex;
  const severity = RESTRICTIONS.indexOf(getSegmentRestriction(graph, segmentIndex, roadStatuses));
  const twinSeverity = RESTRICTIONS.indexOf(getSegmentRestriction(graph, twinSegmentIndex, roadStatuses));
  return twinSeverity > severity ? twinSegmentIndex : segmentIndex;
}

/** Iceland keeps UTC all year. */
function isClosedForSeason(graph: Graph, { scheduleIndex }: EdgeClass, context: RoutingContext): boolean {
  if (scheduleIndex === NONE) return false;
  const date = new Date(context.timeMs);
  const rowIndex = scheduleIndex * VEHICLES.length + VEHICLES.indexOf(context.vehicle);
  const dayMask = graph.closedDayMasks[rowIndex * MONTH_COUNT + date.getUTCMonth()]!;
  return (dayMask & (1 << (date.getUTCDate() - 1))) !== 0;
}

/** What the map's seasonal rules and the road statuses say of an edge on the travel date. */
export function getRestriction(graph: Graph, edgeClass: EdgeClass, context: RoutingContext): Restriction {
  if (isClosedForSeason(graph, edgeClass, context)) return 'closed';
  const segmentIndex = getEffectiveSegmentIndex(graph, edgeClass, context.roadStatuses);
  return getSegmentRestriction(graph, segmentIndex, context.roadStatuses);
}

export function isClosureFor(restriction: Restriction, vehicle: Vehicle): boolean {
  return restriction === 'closed' || (restriction === 'impassable' && !VEHICLE_RULES[vehicle].travelsOnSnow);
}

export function isTooRoughFor(restriction: Restriction, vehicle: Vehicle): boolean {
  return restriction === 'mountainVehiclesOnly' && !VEHICLE_RULES[vehicle].canUseFRoads;
}
