import { z } from 'zod';
import { toBaseSegmentId, type RoadStatusMap } from '@/core/conditions/road-status';
import { computeRouteProfile } from '@/core/elevation/line-profile';
import type { MapData } from '@/core/map-data';
import { MAX_VIA_POINT_COUNT, VEHICLES, type Route, type RouteSection } from '@/core/routing/route';
import { getElapsedMs } from './elapsed-time';
import { pointSchema } from './point-schema';
import { describeRequiredOptions, describeRouteWarning } from './route-warnings';

/** An `IdButur` has a base id followed by four digits of version. */
const MIN_ID_BUTUR = 10_000_000;

const idButurSchema = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)], 'Expected an IdButur such as 506070036')
  .pipe(z.int().min(MIN_ID_BUTUR, 'Expected a full IdButur such as 506070036, with its four version digits'));

/** Strict, because a misspelt option would otherwise give a plausible route under other rules. */
const routeQuerySchema = z.strictObject({
  route: z
    .array(pointSchema)
    .min(2)
    .max(MAX_VIA_POINT_COUNT + 2),
  vehicle: z.enum(VEHICLES).default('car'),
  allowFRoads: z.boolean().default(false),
  allowTracks: z.boolean().default(false),
  avoidFords: z.boolean().default(false),
  closedSegmentIds: z.array(idButurSchema).default([]),
  date: z.iso.date('Expected a calendar date such as 2027-07-20').optional(),
});

type QuerySection = Pick<RouteSection, 'roadNumber' | 'wayType' | 'distanceM'>;

function toRoadStatuses(closedSegmentIds: number[]): RoadStatusMap | null {
  if (closedSegmentIds.length === 0) return null;
  return new Map(
    closedSegmentIds
      .map(toBaseSegmentId)
      .map((segmentId) => [
        segmentId,
        { segmentId, status: 'closed', isMountainVehiclesOnly: false, isUnploughed: false },
      ]),
  );
}

/** The response has no street names, so consecutive unnumbered ways of one type are one section. */
function toQuerySections(routeSections: RouteSection[]): QuerySection[] {
  const sections: QuerySection[] = [];
  let previousEndM = 0;
  for (const { roadNumber, wayType, distanceFromStartM, distanceM } of routeSections) {
    // Rounding the ends makes the sections add up to the route's rounded distance.
    const endM = Math.round(distanceFromStartM + distanceM);
    const previous = sections.at(-1);
    if (previous?.roadNumber === roadNumber && previous.wayType === wayType)
      previous.distanceM += endM - previousEndM;
    else sections.push({ roadNumber, wayType, distanceM: endM - previousEndM });
    previousEndM = endM;
  }
  return sections;
}

/** Timed separately, because the app shows a route first and reads its heights afterwards. */
async function measureClimb(mapData: MapData, route: Route): Promise<object> {
  const heightGrid = await mapData.heightGrid.load();
  if (!heightGrid) return {};
  const startMs = performance.now();
  const { ascentM, descentM } = await computeRouteProfile(route, heightGrid);
  return { ascentM, descentM, profileElapsedMs: getElapsedMs(startMs) };
}

export async function answerRouteQuery(mapData: MapData, query: unknown): Promise<object> {
  const { route: waypoints, closedSegmentIds, date, ...options } = routeQuerySchema.parse(query);
  const router = await mapData.router.load();
  if (!router) throw new Error('The Base package has no routing graph');

  const startMs = performance.now();
  const result = router.findRoute({
    ...options,
    waypoints,
    roadStatuses: toRoadStatuses(closedSegmentIds),
    timeMs: date === undefined ? Date.now() : Date.parse(date),
  });
  if (result.status === 'notFound') {
    const { lat, lon } = waypoints[result.waypointIndex]!;
    const problem = result.reason === 'noWayNearby' ? 'No road or path is near' : 'No route leads to';
    const advice = result.requiredOptions ? ` ${describeRequiredOptions(result.requiredOptions)}` : '';
    throw new Error(`${problem} route[${result.waypointIndex}] (lat ${lat}, lon ${lon}).${advice}`);
  }

  const { route } = result;
  return {
    distanceM: Math.round(route.distanceM),
    durationS: Math.round(route.durationS),
    distanceToDestinationM: Math.round(route.distanceToDestinationM),
    sections: toQuerySections(route.sections),
    hazards: route.hazards.map(({ type, name, lat, lon }) => ({ type, name, lat, lon })),
    warnings: route.warnings.map((warning) => describeRouteWarning(warning, waypoints.length)),
    elapsedMs: getElapsedMs(startMs),
    ...(await measureClimb(mapData, route)),
  };
}
