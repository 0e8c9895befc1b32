import type { Coordinate } from '@/core/geo/lat-lon';
import type { Hazard, Route, RouteSection, RouteSpan, RouteWarning, WayType } from '@/core/routing/route';

export type UnreachedWaypoint = Extract<RouteWarning, { type: 'waypointNotReached' }>;

const MAX_SHORT_WALK_M = 500;
const MAJOR_WARNING_TYPES: RouteWarning['type'][] = [
  'closedSection',
  'snowCoveredSection',
  'mountainVehiclesOnly',
  'glacier',
  'shorterWalk',
];
const MAIN_ROAD_COUNT = 3;
const MIN_MAIN_ROAD_FRACTION = 0.1;

function sumDistancesM<Key>(route: Route, getKey: (section: RouteSection) => Key): Map<Key, number> {
  const distancesM = new Map<Key, number>();
  for (const section of route.sections) {
    const key = getKey(section);
    distancesM.set(key, (distancesM.get(key) ?? 0) + section.distanceM);
  }
  return distancesM;
}

export function getWayTypeDistancesM(route: Route): Map<WayType, number> {
  return sumDistancesM(route, (section) => section.wayType);
}

/** The numbers of the roads that make up most of the route, in route order. */
export function getMainRoadNumbers(route: Route): string[] {
  const distancesM = sumDistancesM(route, (section) => section.roadNumber ?? '');
  distancesM.delete('');
  const longestDistancesM = [...distancesM.values()].sort((first, second) => second - first);
  const minDistanceM = Math.max(
    longestDistancesM[MAIN_ROAD_COUNT - 1] ?? 0,
    route.distanceM * MIN_MAIN_ROAD_FRACTION,
  );
  return [...distancesM]
    .filter(([, distanceM]) => distanceM >= minDistanceM)
    .map(([roadNumber]) => roadNumber);
}

export interface HazardCounts {
  fordCount: number;
  closureCount: number;
  impassableCount: number;
}

export function countHazards(hazards: Pick<Hazard, 'type'>[]): HazardCounts {
  const countType = (type: Hazard['type']): number => hazards.filter((hazard) => hazard.type === type).length;
  return {
    fordCount: countType('ford'),
    closureCount: countType('closed'),
    impassableCount: countType('impassable'),
  };
}

export function getUnreachedWaypoints(route: Route): UnreachedWaypoint[] {
  return route.warnings.filter((warning) => warning.type === 'waypointNotReached');
}

/** Warnings that decide whether the trip can be made. A short walk from a car park is not one. */
export function isMajorWarning(warning: RouteWarning): boolean {
  if (warning.type === 'waypointNotReached') return warning.distanceM > MAX_SHORT_WALK_M;
  return MAJOR_WARNING_TYPES.includes(warning.type);
}

type RoadCaution = 'mountainVehiclesOnly' | 'difficult' | 'seasonal' | 'noRoadData' | 'unknown';

/** The most severe caution for the route's roads, closures excluded. */
export function getRoadCaution({ warnings, segmentSpans }: Route): RoadCaution | null {
  const warningTypes = warnings.map(({ type }) => type);
  const statuses = segmentSpans.map(({ status }) => status);
  if (warningTypes.includes('mountainVehiclesOnly')) return 'mountainVehiclesOnly';
  if (statuses.includes('difficult')) return 'difficult';
  if (warningTypes.includes('seasonalRoad') || warningTypes.includes('unreadableRestriction'))
    return 'seasonal';
  if (warningTypes.includes('noRoadData')) return 'noRoadData';
  return statuses.includes('unknown') ? 'unknown' : null;
}

export function getSpanGeometry({ geometry }: Route, { startIndex, endIndex }: RouteSpan): Coordinate[] {
  return geometry.slice(startIndex, endIndex + 1);
}
