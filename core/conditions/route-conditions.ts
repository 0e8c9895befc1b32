import { sumBy } from 'es-toolkit/math';
import { getDistanceToLineM, ICELAND_RULER } from '@/core/geo/iceland-ruler';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import type { Route, SegmentSpan } from '@/core/routing/route';
import { findForecastStep } from './forecast';
import { deduplicateNotices, getNoticePosition, type RoadNotice } from './road-records';
import { createStationSearch } from './station-search';
import type { ForecastStation } from './station-weather';

const STATUS_TYPES = ['mountainVehiclesOnly', 'difficult', 'unknown', 'open'] as const;
type StatusType = (typeof STATUS_TYPES)[number];

interface RouteStatusSummary {
  type: StatusType;
  distanceM: number;
  spans: SegmentSpan[];
}

interface RouteSample {
  coordinate: Coordinate;
  /** The estimated travel time from the start. */
  elapsedMs: number;
}

interface RouteWind {
  station: ForecastStation;
  windMs: number;
  windDirDeg: number | null;
  timeMs: number;
}

const SAMPLE_INTERVAL_M = 2000;
const MAX_STATION_DISTANCE_M = 40_000;
const MAX_NOTICE_DISTANCE_M = 300;

function getStatusType({ status, isMountainVehiclesOnly }: SegmentSpan): StatusType | null {
  if (status === 'closed' || status === 'impassable') return null;
  return isMountainVehiclesOnly ? 'mountainVehiclesOnly' : status;
}

function sumDistancesM(spans: SegmentSpan[]): number {
  return sumBy(spans, ({ distanceM }) => distanceM);
}

/** Closed and impassable sections are left out: they are the route's hazards. */
export function summarizeRouteStatuses({ segmentSpans }: Pick<Route, 'segmentSpans'>): RouteStatusSummary[] {
  return STATUS_TYPES.flatMap((type) => {
    const spans = segmentSpans.filter((span) => getStatusType(span) === type);
    return spans.length > 0 ? { type, spans, distanceM: sumDistancesM(spans) } : [];
  });
}

/** The distance on streets, tracks and paths that the road authority does not report on. */
export function getUnreportedDistanceM({
  distanceM,
  segmentSpans,
}: Pick<Route, 'distanceM' | 'segmentSpans'>): number {
  return Math.max(0, distanceM - sumDistancesM(segmentSpans));
}

/** Several parts of a plan sample the same route. */
const samplesByGeometry = new WeakMap<Coordinate[], RouteSample[]>();

/** Both ends of the route and a point every `SAMPLE_INTERVAL_M` between them. */
export function sampleRoute({
  geometry,
  distanceM,
  durationS,
}: Pick<Route, 'geometry' | 'distanceM' | 'durationS'>): RouteSample[] {
  if (geometry.length === 0) return [];
  const cachedSamples = samplesByGeometry.get(geometry);
  if (cachedSamples) return cachedSamples;

  const samples: RouteSample[] = [];
  let travelledM = 0;
  let nextSampleM = 0;
  for (let index = 1; index < geometry.length; index++) {
    const start = geometry[index - 1]!;
    const end = geometry[index]!;
    const lengthM = ICELAND_RULER.distance(start, end);
    for (; nextSampleM < travelledM + lengthM; nextSampleM += SAMPLE_INTERVAL_M)
      samples.push({
        coordinate: ICELAND_RULER.along([start, end], nextSampleM - travelledM),
        elapsedMs: (nextSampleM / Math.max(distanceM, 1)) * durationS * 1000,
      });
    travelledM += lengthM;
  }
  samples.push({ coordinate: geometry.at(-1)!, elapsedMs: durationS * 1000 });
  samplesByGeometry.set(geometry, samples);
  return samples;
}

/**
 * The notices that the route passes, in order. A closure counts anywhere on a segment that the route uses,
 * because its points mark only the ends of the closed stretch.
 */
export function selectRouteNotices(
  { geometry, segmentSpans }: Pick<Route, 'geometry' | 'segmentSpans'>,
  notices: RoadNotice[],
): RoadNotice[] {
  function isOnSpan(notice: RoadNotice, { segmentId, startIndex, endIndex }: SegmentSpan): boolean {
    const isSameSegment = notice.segmentId === segmentId;
    if (!isSameSegment && notice.segmentId !== null) return false;
    const position = getNoticePosition(notice);
    if (!position || (isSameSegment && notice.isClosure)) return isSameSegment;
    const line = geometry.slice(startIndex, endIndex + 1);
    return getDistanceToLineM(toCoordinate(position), line) <= MAX_NOTICE_DISTANCE_M;
  }
  return deduplicateNotices(
    segmentSpans.flatMap((span) => notices.filter((notice) => isOnSpan(notice, span))),
  );
}

/** The strongest wind forecast at the station nearest to each sample, for the time at which the route passes. */
export function findStrongestWind(
  samples: RouteSample[],
  stations: ForecastStation[],
  departureMs: number,
): RouteWind | null {
  const stationSearch = createStationSearch(stations);
  let strongest: RouteWind | null = null;
  for (const { coordinate, elapsedMs } of samples) {
    const [nearest] = stationSearch.findNearest(coordinate, 1, MAX_STATION_DISTANCE_M);
    if (!nearest) continue;

    const station = stations[nearest.stationIndex]!;
    const step = findForecastStep(station.forecast, departureMs + elapsedMs);
    if (step && step.windMs !== null && (!strongest || step.windMs > strongest.windMs))
      strongest = { station, windMs: step.windMs, windDirDeg: step.windDirDeg, timeMs: step.timeMs };
  }
  return strongest;
}
