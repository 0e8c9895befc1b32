import type { Hazard, Route, RouteSection, RouteWarning, WayType } from '@/core/routing/route';

export type UnreachedWaypoint = Extract<RouteWarning, { type: 'waypointNotReached' }>;

const MAIN_ROAD_COUNT = 3;
const MIN_MAIN_ROAD_SHARE = 0.1;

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

/** The numbers, or else the names, of the roads that carry most of the route, in route order. */
export function getMainRoadLabels(route: Route): string[] {
  const distancesM = sumDistancesM(route, (section) => section.roadNumber ?? section.name ?? '');
  distancesM.delete('');
  const longestDistancesM = [...distancesM.values()].sort((first, second) => second - first);
  const minDistanceM = Math.max(
    longestDistancesM[MAIN_ROAD_COUNT - 1] ?? 0,
    route.distanceM * MIN_MAIN_ROAD_SHARE,
  );
  return [...distancesM].filter(([, distanceM]) => distanceM >= minDistanceM).map(([label]) => label);
}

export function countHazards(hazards: Pick<Hazard, 'type'>[]): { fordCount: number; closureCount: number } {
  const fordCount = hazards.filter(({ type }) => type === 'ford').length;
  return { fordCount, closureCount: hazards.length - fordCount };
}

export function getUnreachedWaypoints(route: Route): UnreachedWaypoint[] {
  return route.warnings.filter((warning) => warning.type === 'waypointNotReached');
}
