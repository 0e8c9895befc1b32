import CheapRuler from 'cheap-ruler';
import type { LatLon } from '@/core/geo/lat-lon';
import { findVertexIndex, type MeasuredLine } from '@/core/geo/measured-line';

/** The closest point of one segment to a position. */
export interface Projection {
  progressM: number;
  offsetM: number;
  segmentIndex: number;
}

interface ProjectionQuery {
  point: LatLon;
  fromM: number;
  toM: number;
  maxOffsetM: number;
}

/** Projects `point` onto each segment from `fromM` to `toM`. `nearestOffsetM` ignores `maxOffsetM`. */
export function projectOntoLine(
  line: MeasuredLine,
  { point, fromM, toM, maxOffsetM }: ProjectionQuery,
): { projections: Projection[]; nearestOffsetM: number } {
  const { coordinates, distancesM } = line;
  const { kx: metersPerLon, ky: metersPerLat } = new CheapRuler(point.lat, 'meters');
  const firstIndex = Math.max(0, Math.min(findVertexIndex(line, fromM), coordinates.length - 2));
  const projections: Projection[] = [];
  let nearestOffsetM = Infinity;

  for (let index = firstIndex; index < coordinates.length - 1 && distancesM[index]! <= toM; index++) {
    const start = coordinates[index]!;
    const end = coordinates[index + 1]!;
    const pointX = (point.lon - start[0]) * metersPerLon;
    const pointY = (point.lat - start[1]) * metersPerLat;
    const endX = (end[0] - start[0]) * metersPerLon;
    const endY = (end[1] - start[1]) * metersPerLat;
    const startM = distancesM[index]!;
    const lengthM = distancesM[index + 1]! - startM;
    const minFraction = Math.max(0, fromM - startM) / (lengthM || 1);
    const maxFraction = Math.min(lengthM, toM - startM) / (lengthM || 1);
    const lineFraction = (pointX * endX + pointY * endY) / (endX * endX + endY * endY || 1);
    const fraction = Math.min(maxFraction, Math.max(minFraction, lineFraction));
    const offsetM = Math.hypot(pointX - endX * fraction, pointY - endY * fraction);
    if (offsetM < nearestOffsetM) nearestOffsetM = offsetM;
    if (offsetM > maxOffsetM) continue;
    projections.push({ progressM: startM + lengthM * fraction, offsetM, segmentIndex: index });
  }
  return { projections, nearestOffsetM };
}
