import { clamp } from 'es-toolkit/math';
import { METERS_PER_DEGREE } from '@/core/geo/iceland-ruler';
import type { Coordinate } from '@/core/geo/lat-lon';

/** The cross slope is measured between two points at this distance on either side of the line. */
export const CROSS_SLOPE_OFFSET_M = 30;
/** 31°, about the angle of repose. A path seldom traverses a steeper slope, so it is a cliff beside the path. */
const MIN_CLIFF_SLOPE = 0.6;
/** The smoothing length grows from 0 at `MIN_CLIFF_SLOPE` to this at 45°. */
const MAX_SMOOTHING_LENGTH_M = 400;

function getSmoothingLengthM(crossSlope: number): number {
  const fraction = (Math.abs(crossSlope) - MIN_CLIFF_SLOPE) / (1 - MIN_CLIFF_SLOPE);
  return MAX_SMOOTHING_LENGTH_M * clamp(fraction, 0, 1);
}

/** Moves each point at a right angle to the line; a positive `offsetM` is to the right. */
export function offsetLine(coordinates: Coordinate[], offsetM: number): Coordinate[] {
  return coordinates.map((coordinate, index) => {
    const previous = coordinates[index - 1] ?? coordinate;
    const next = coordinates[index + 1] ?? coordinate;
    const eastM = (next[0] - previous[0]) * METERS_PER_DEGREE.lon;
    const northM = (next[1] - previous[1]) * METERS_PER_DEGREE.lat;
    const scale = offsetM / (Math.hypot(eastM, northM) || 1);
    return [
      coordinate[0] + (northM * scale) / METERS_PER_DEGREE.lon,
      coordinate[1] - (eastM * scale) / METERS_PER_DEGREE.lat,
    ];
  });
}

/**
 * Where the terrain falls steeply across a line, a small horizontal error is a large error in height. This is the
 * Rauch–Tung–Striebel smoother for a random walk, with a measurement variance that grows with the cross slope.
 * A height away from cliffs is unchanged, however steeply the line itself climbs.
 */
export function smoothByCrossSlope(elevationsM: number[], crossSlopes: number[], stepM: number): number[] {
  const stepVariance = stepM ** 2;
  const estimatesM = elevationsM.slice();
  const variances = crossSlopes.map((slope) => getSmoothingLengthM(slope) ** 2);
  for (let index = 1; index < estimatesM.length; index++) {
    const predictedM = estimatesM[index - 1]!;
    const predictedVariance = variances[index - 1]! + stepVariance;
    const gain = predictedVariance / (predictedVariance + variances[index]!);
    estimatesM[index] = predictedM + gain * (estimatesM[index]! - predictedM);
    variances[index] = predictedVariance * (1 - gain);
  }
  for (let index = estimatesM.length - 2; index >= 0; index--) {
    const gain = variances[index]! / (variances[index]! + stepVariance);
    estimatesM[index]! += gain * (estimatesM[index + 1]! - estimatesM[index]!);
  }
  return estimatesM;
}
