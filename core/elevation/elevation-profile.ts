import { clamp } from 'es-toolkit/math';

/** Heights above sea level at equal intervals along a line; the first and last are at its ends. */
export interface ElevationProfile {
  distanceM: number;
  elevationsM: number[];
  ascentM: number;
  descentM: number;
  /** True when the terrain model is too coarse for the cliffs beside the line. */
  isApproximate?: boolean;
}

export interface ElevationSample {
  distanceFromStartM: number;
  elevationM: number;
}

/** About one step for each point of a chart's width on a phone. */
const MAX_STEP_COUNT = 300;
const MIN_STEP_M = 25;

/** Fills each run of nulls with a straight line between its neighbours; a run at an end is level. */
export function interpolateGaps(elevationsM: (number | null)[]): number[] {
  const knownIndexes = [...elevationsM.keys()].filter((index) => elevationsM[index] !== null);
  let passedCount = 0;
  return elevationsM.map((elevationM, index) => {
    if (elevationM !== null) {
      passedCount++;
      return elevationM;
    }
    const beforeIndex = knownIndexes[passedCount - 1];
    const afterIndex = knownIndexes[passedCount];
    if (beforeIndex === undefined || afterIndex === undefined)
      return elevationsM[beforeIndex ?? afterIndex ?? 0] ?? 0;
    const fraction = (index - beforeIndex) / (afterIndex - beforeIndex);
    return elevationsM[beforeIndex]! * (1 - fraction) + elevationsM[afterIndex]! * fraction;
  });
}

/** Averages samples into the equal steps of a profile, rounded to decimetres. */
export function resampleElevations(samples: ElevationSample[], distanceM: number): number[] {
  const stepCount = clamp(Math.ceil(distanceM / MIN_STEP_M), 1, MAX_STEP_COUNT);
  const buckets = Array.from({ length: stepCount + 1 }, () => ({ sumM: 0, count: 0 }));
  for (const { distanceFromStartM, elevationM } of samples) {
    const fraction = distanceM > 0 ? Math.min(1, distanceFromStartM / distanceM) : 0;
    const bucket = buckets[Math.round(fraction * stepCount)]!;
    bucket.sumM += elevationM;
    bucket.count++;
  }
  const averagesM = buckets.map(({ sumM, count }) => (count > 0 ? sumM / count : null));
  return interpolateGaps(averagesM).map((elevationM) => Math.round(elevationM * 10) / 10);
}

/** The height of the step that is nearest to `distanceFromStartM`. */
export function getProfileElevationM(
  { distanceM, elevationsM }: ElevationProfile,
  distanceFromStartM: number,
): number {
  const fraction = distanceM > 0 ? clamp(distanceFromStartM / distanceM, 0, 1) : 0;
  return elevationsM[Math.round(fraction * (elevationsM.length - 1))]!;
}
