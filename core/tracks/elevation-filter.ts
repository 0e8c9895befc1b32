import { clamp } from 'es-toolkit/math';
import { advanceClimb, startClimb, type Climb } from '@/core/elevation/climb';

/** The change of the smoothed altitude over a stretch of time. */
interface AltitudeWindow {
  durationS: number;
  changeM: number;
}

/** Turns noisy GPS altitudes into gain and loss: an exponential moving average, then hysteresis. */
export interface ElevationFilter {
  smoothedM: number;
  /** Altitudes seen in the current segment. */
  sampleCount: number;
  climb: Climb;
  /** The first two windows of the segment. Nothing is counted until both are complete, and this is removed. */
  warmUp?: { current: AltitudeWindow; previous?: AltitudeWindow };
}

const TIME_CONSTANT_S = 6;
/** Above the 8 m between the extremes of ±4 m of noise. */
const CLIMB_THRESHOLD_M = 10;
/** A receiver's altitude converges within about this time of its first fix. */
const WARM_UP_WINDOW_S = 60;
/** For this long, an altitude can jump by any amount, as when the first satellite fix replaces a network fix. */
const ACQUISITION_S = 30;
/** Above that of a car on a mountain road. It bounds the effect of one wrong altitude. */
const MAX_VERTICAL_SPEED_MS = 4;

const EMPTY_WINDOW: AltitudeWindow = { durationS: 0, changeM: 0 };

export const INITIAL_ELEVATION_FILTER: ElevationFilter = {
  smoothedM: 0,
  sampleCount: 0,
  climb: startClimb(0),
};

/** The weight of a new sample in an exponential moving average over irregular intervals. */
export function getSmoothingWeight(elapsedS: number, timeConstantS: number): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}

/**
 * Convergence ends and a real climb continues, so the change in the first window counts only up to the rate
 * of the second, and only in its direction (the minmod limiter).
 */
function finishWarmUp(
  { smoothedM, sampleCount, climb: { ascentM, descentM } }: ElevationFilter,
  first: AltitudeWindow,
  second: AltitudeWindow,
): ElevationFilter {
  const limitM = (second.changeM / second.durationS) * first.durationS;
  const convergedM = smoothedM - second.changeM;
  const startM = convergedM - clamp(first.changeM, Math.min(0, limitM), Math.max(0, limitM));
  const climb = advanceClimb({ ...startClimb(startM), ascentM, descentM }, convergedM, CLIMB_THRESHOLD_M);
  return { smoothedM, sampleCount, climb };
}

export function smoothElevation(
  filter: ElevationFilter,
  elevationM: number | null,
  elapsedS: number,
): ElevationFilter {
  if (elevationM === null) return filter;
  const { climb, warmUp } = filter;
  const sampleCount = filter.sampleCount + 1;
  if (sampleCount === 1)
    return { smoothedM: elevationM, sampleCount, climb, warmUp: { current: EMPTY_WINDOW } };

  const isAcquiring = warmUp && !warmUp.previous && warmUp.current.durationS < ACQUISITION_S;
  const maxChangeM = isAcquiring ? Infinity : MAX_VERTICAL_SPEED_MS * elapsedS;
  const weight = getSmoothingWeight(elapsedS, TIME_CONSTANT_S);
  const changeM = clamp((elevationM - filter.smoothedM) * weight, -maxChangeM, maxChangeM);
  const next = { smoothedM: filter.smoothedM + changeM, sampleCount, climb };
  if (!warmUp) return next;

  const { previous } = warmUp;
  const current = {
    durationS: warmUp.current.durationS + elapsedS,
    changeM: warmUp.current.changeM + changeM,
  };
  if (current.durationS < WARM_UP_WINDOW_S) return { ...next, warmUp: { previous, current } };
  if (!previous) return { ...next, warmUp: { previous: current, current: EMPTY_WINDOW } };
  return finishWarmUp(next, previous, current);
}

/** Called at kept points only, so that drift while standing still adds nothing. */
export function countElevation(filter: ElevationFilter): ElevationFilter {
  if (filter.sampleCount === 0 || filter.warmUp) return filter;
  return { ...filter, climb: advanceClimb(filter.climb, filter.smoothedM, CLIMB_THRESHOLD_M) };
}
