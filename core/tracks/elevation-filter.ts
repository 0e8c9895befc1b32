import { clamp } from 'es-toolkit/math';
import { advanceClimb, startClimb, type Climb } from '@/core/elevation/climb';

/** Turns noisy GPS altitudes into gain and loss: an exponential moving average, then hysteresis. */
export interface ElevationFilter {
  smoothedM: number;
  /** Altitudes seen in the current segment. */
  sampleCount: number;
  climb: Climb;
}

const TIME_CONSTANT_S = 6;
/** Above the 8 m between the extremes of ±4 m of noise. */
const CLIMB_THRESHOLD_M = 10;
/** The first altitudes of a segment only establish its base height. */
const WARM_UP_SAMPLE_COUNT = 3;
/** Above that of a car on a mountain road. It bounds the effect of one wrong altitude. */
const MAX_VERTICAL_SPEED_MS = 4;

export const INITIAL_ELEVATION_FILTER: ElevationFilter = {
  smoothedM: 0,
  sampleCount: 0,
  climb: startClimb(0),
};

/** The weight of a new sample in an exponential moving average over irregular intervals. */
export function getSmoothingWeight(elapsedS: number, timeConstantS: number): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}

export function smoothElevation(
  filter: ElevationFilter,
  elevationM: number | null,
  elapsedS: number,
): ElevationFilter {
  if (elevationM === null) return filter;
  const sampleCount = filter.sampleCount + 1;
  const weight = Math.max(1 / sampleCount, getSmoothingWeight(elapsedS, TIME_CONSTANT_S));
  const changeM = (elevationM - filter.smoothedM) * weight;
  const isWarmingUp =
    sampleCount === 1 || (sampleCount <= WARM_UP_SAMPLE_COUNT && elapsedS < TIME_CONSTANT_S);
  const maxChangeM = isWarmingUp ? Infinity : MAX_VERTICAL_SPEED_MS * elapsedS;
  const smoothedM = filter.smoothedM + clamp(changeM, -maxChangeM, maxChangeM);
  if (!isWarmingUp) return { smoothedM, sampleCount, climb: filter.climb };
  const { ascentM, descentM } = filter.climb;
  return { smoothedM, sampleCount, climb: { ...startClimb(smoothedM), ascentM, descentM } };
}

/** Called at kept points only, so that drift while standing still adds nothing. */
export function countElevation(filter: ElevationFilter): ElevationFilter {
  if (filter.sampleCount === 0) return filter;
  return { ...filter, climb: advanceClimb(filter.climb, filter.smoothedM, CLIMB_THRESHOLD_M) };
}
