import CheapRuler from 'cheap-ruler';
import { toLatLon, type Coordinate, type LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { Route } from '@/core/routing/route';

/** A route's geometry with linear referencing. */
export interface RouteLine {
  geometry: Coordinate[];
  /** The distance from the start to each vertex. */
  distancesM: Float64Array;
}

/** The closest point of one segment to a position. */
export interface Projection {
  progressM: number;
  offsetM: number;
  segmentIndex: number;
}

export function createRouteLine(route: Pick<Route, 'geometry' | 'distanceM'>): RouteLine {
  const geometry = route.geometry.length > 1 ? route.geometry : [...route.geometry, ...route.geometry];
  const distancesM = new Float64Array(geometry.length);
  for (let index = 1; index < geometry.length; index++)
    distancesM[index] =
      distancesM[index - 1]! + getDistanceM(toLatLon(geometry[index - 1]!), toLatLon(geometry[index]!));
  // Maneuvers and hazards are positioned by the router's edge lengths, which are rounded.
  const scale = route.distanceM / (distancesM[geometry.length - 1] || 1);
  return { geometry, distancesM: distancesM.map((distanceM) => distanceM * scale) };
}

/** Binary search for the segment that contains `progressM`. */
function findSegmentIndex({ distancesM }: RouteLine, progressM: number): number {
  let [low, high] = [0, distancesM.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle]! <= progressM) low = middle;
    else high = middle - 1;
  }
  return low;
}

function getSegmentFraction({ distancesM }: RouteLine, segmentIndex: number, progressM: number): number {
  const startM = distancesM[segmentIndex]!;
  const lengthM = distancesM[segmentIndex + 1]! - startM;
  return lengthM > 0 ? Math.min(1, Math.max(0, (progressM - startM) / lengthM)) : 0;
}

export function getCoordinateAt(line: RouteLine, progressM: number): Coordinate {
  const segmentIndex = findSegmentIndex(line, progressM);
  const fraction = getSegmentFraction(line, segmentIndex, progressM);
  const [start, end] = [line.geometry[segmentIndex]!, line.geometry[segmentIndex + 1]!];
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function sliceRouteLine(line: RouteLine, fromM: number, toM: number): Coordinate[] {
  const vertices = line.geometry.slice(findSegmentIndex(line, fromM) + 1, findSegmentIndex(line, toM) + 1);
  return [getCoordinateAt(line, fromM), ...vertices, getCoordinateAt(line, toM)];
}

interface ProjectionQuery {
  point: LatLon;
  fromM: number;
  toM: number;
  maxOffsetM: number;
}

/** Projects `point` onto each segment from `fromM` to `toM`. `nearestOffsetM` ignores `maxOffsetM`. */
export function projectOntoRouteLine(
  line: RouteLine,
  { point, fromM, toM, maxOffsetM }: ProjectionQuery,
): { projections: Projection[]; nearestOffsetM: number } {
  const { geometry, distancesM } = line;
  const { kx: metresPerLon, ky: metresPerLat } = new CheapRuler(point.lat, 'meters');
  const firstIndex = findSegmentIndex(line, fromM);
  const projections: Projection[] = [];
  let nearestOffsetM = Infinity;

  for (let index = firstIndex; index < geometry.length - 1 && distancesM[index]! <= toM; index++) {
    const start = geometry[index]!;
    const end = geometry[index + 1]!;
    const pointX = (point.lon - start[0]) * metresPerLon;
    const pointY = (point.lat - start[1]) * metresPerLat;
    const endX = (end[0] - start[0]) * metresPerLon;
    const endY = (end[1] - start[1]) * metresPerLat;
    const minFraction = index === firstIndex ? getSegmentFraction(line, index, fromM) : 0;
    const lineFraction = (pointX * endX + pointY * endY) / (endX * endX + endY * endY || 1);
    const fraction = Math.min(1, Math.max(minFraction, lineFraction));
    const offsetM = Math.hypot(pointX - endX * fraction, pointY - endY * fraction);
    if (offsetM < nearestOffsetM) nearestOffsetM = offsetM;
    if (offsetM > maxOffsetM) continue;
    const progressM = distancesM[index]! + (distancesM[index + 1]! - distancesM[index]!) * fraction;
    projections.push({ progressM, offsetM, segmentIndex: index });
  }
  return { projections, nearestOffsetM };
}
