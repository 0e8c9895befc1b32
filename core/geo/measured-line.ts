import { distance } from '@turf/distance';
import type { Coordinate } from './lat-lon';

/** A line with the distance from its start to each vertex. */
export interface MeasuredLine {
  coordinates: Coordinate[];
  distancesM: number[];
  distanceM: number;
}

/** Joins `segments` into one line in which the gaps between them have no length. */
export function measureSegments(segments: Coordinate[][]): MeasuredLine {
  let distanceM = 0;
  const distancesM = segments.flatMap((segment) =>
    segment.map((coordinate, index) => {
      if (index > 0) distanceM += distance(segment[index - 1]!, coordinate, { units: 'meters' });
      return distanceM;
    }),
  );
  return { coordinates: segments.flat(), distancesM, distanceM };
}

export function measureLine(coordinates: Coordinate[]): MeasuredLine {
  return measureSegments([coordinates]);
}

/** The index of the last vertex at or before `distanceFromStartM`, by binary search. */
export function findVertexIndex({ distancesM }: MeasuredLine, distanceFromStartM: number): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (distancesM[middleIndex]! <= distanceFromStartM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** A distance beyond either end gives that end. */
export function getCoordinateAt(line: MeasuredLine, distanceFromStartM: number): Coordinate {
  const { coordinates, distancesM } = line;
  const index = findVertexIndex(line, distanceFromStartM);
  const from = coordinates[index]!;
  const to = coordinates[index + 1];
  if (!to || distanceFromStartM <= 0) return from;
  const fraction = (distanceFromStartM - distancesM[index]!) / (distancesM[index + 1]! - distancesM[index]!);
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Points at equal intervals of at most `maxStepM`, both ends included. */
export function sampleLine(line: MeasuredLine, maxStepM: number): Coordinate[] {
  const stepCount = Math.max(1, Math.ceil(line.distanceM / maxStepM));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getCoordinateAt(line, (line.distanceM * index) / stepCount),
  );
}
