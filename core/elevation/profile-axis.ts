/** A smaller range would draw level ground, or GPS noise, as hills. */
const MIN_RANGE_M = 60;
const MAX_INTERVAL_COUNT = 5;
const TICK_STEPS_M = [20, 50, 100, 200, 250, 500, 1000, 2000];

/** Round heights, ascending, whose first and last enclose every value of `elevationsM`. */
export function getElevationTicksM(elevationsM: number[]): number[] {
  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM, lowestM + MIN_RANGE_M);
  const countIntervals = (stepM: number): number => Math.ceil(highestM / stepM) - Math.floor(lowestM / stepM);
  const stepM =
    TICK_STEPS_M.find((candidateM) => countIntervals(candidateM) <= MAX_INTERVAL_COUNT) ??
    Math.ceil(highestM - lowestM);
  const firstStep = Math.floor(lowestM / stepM);
  const tickCount = Math.ceil(highestM / stepM) - firstStep + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstStep + index) * stepM);
}
