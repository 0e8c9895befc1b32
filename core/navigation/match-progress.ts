import { minBy } from 'es-toolkit/array';
import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { getBearingDeg, getBearingDeltaDeg, getDistanceM } from '@/core/geo/measure';
import type { MeasuredLine } from '@/core/geo/measured-line';
import { getReliableCourseDeg, type Fix } from '@/core/location/fix';
import { projectOntoLine, type Projection } from './project-onto-line';

export const OFF_ROUTE_DISTANCE_M = 50;

const MIN_WINDOW_M = 200;
const MAX_BACKTRACK_M = 300;
/** The window allows the road to be this many times as long as the straight line from the last match. */
const MAX_SINUOSITY = 3;
const WINDOW_SPEED_MS = 35;
/** Costs in metres of offset, which choose between the passes of a route that uses one road twice. */
const JUMP_COST_PER_M = 0.2;
const OPPOSITE_COURSE_COST = 20;

interface MatchQuery {
  fix: Fix;
  progressM: number;
  /** The position at which `progressM` was matched. Null searches the whole route, earliest pass first. */
  anchor: LatLon | null;
  /** The time since the previous accepted fix. */
  elapsedS: number;
  maxOffsetM?: number;
}

interface ProgressMatch {
  /** Null when the fix is off the route. */
  progressM: number | null;
  offsetM: number;
}

/** Incremental map matching in a window ahead of `progressM`, so its cost does not depend on the route's length. */
export function matchProgress(
  line: MeasuredLine,
  { fix, progressM, anchor, elapsedS, maxOffsetM = OFF_ROUTE_DISTANCE_M }: MatchQuery,
): ProgressMatch {
  const movedM = anchor ? getDistanceM(anchor, fix) : 0;
  const windowM = anchor
    ? MIN_WINDOW_M + Math.max(movedM * MAX_SINUOSITY, elapsedS * WINDOW_SPEED_MS)
    : Infinity;
  const courseDeg = getReliableCourseDeg(fix);

  function isAgainstCourse({ segmentIndex }: Projection): boolean {
    if (courseDeg === null) return false;
    const bearingDeg = getBearingDeg(
      toLatLon(line.coordinates[segmentIndex]!),
      toLatLon(line.coordinates[segmentIndex + 1]!),
    );
    return Math.abs(getBearingDeltaDeg(courseDeg, bearingDeg)) > 90;
  }

  function getCost(projection: Projection): number {
    const jumpM = Math.abs(projection.progressM - (progressM + movedM));
    return (
      projection.offsetM + jumpM * JUMP_COST_PER_M + (isAgainstCourse(projection) ? OPPOSITE_COURSE_COST : 0)
    );
  }

  const { projections, nearestOffsetM } = projectOntoLine(line, {
    point: fix,
    fromM: progressM,
    toM: progressM + windowM,
    maxOffsetM,
  });
  const bestProjection = minBy(projections, getCost);
  return { progressM: bestProjection?.progressM ?? null, offsetM: nearestOffsetM };
}

/** Backtracking up to `MAX_BACKTRACK_M`, as to a car park or a viewpoint, does not count as off route. */
export function isWithinBacktrackRange(line: MeasuredLine, point: LatLon, progressM: number): boolean {
  const query = {
    point,
    fromM: progressM - MAX_BACKTRACK_M,
    toM: progressM,
    maxOffsetM: OFF_ROUTE_DISTANCE_M,
  };
  return projectOntoLine(line, query).projections.length > 0;
}
