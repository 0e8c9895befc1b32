import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { maxBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';
import type { Forecast, SkyType } from './forecast';

export interface ForecastDay {
  startMs: number;
  steps: Forecast[];
  /** The sky that lasts longest. On a day with precipitation, only the steps that have some count. */
  sky: SkyType | null;
  minTempC: number | null;
  maxTempC: number | null;
  precipMm: number | null;
  windiestStep: Forecast;
}

/** The climatological threshold of a day with precipitation. */
const MIN_DAILY_PRECIP_MM = 1;

/** Iceland keeps UTC all year, so its days start at multiples of 24 hours. */
export function getDayStartMs(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInDay);
}

function findPrevailingSky(steps: Forecast[]): SkyType | null {
  const hoursBySky = new Map<SkyType, number>();
  for (const { sky, durationH } of steps)
    if (sky) hoursBySky.set(sky, (hoursBySky.get(sky) ?? 0) + durationH);
  return maxBy([...hoursBySky], ([, durationH]) => durationH)?.[0] ?? null;
}

/** A step's precipitation falls before its time, so the step at midnight counts towards the day before. */
function sumPrecipitationMm(steps: Forecast[], dayStartMs: number): number | null {
  const amountsMm = steps
    .filter(({ timeMs }) => getDayStartMs(timeMs - millisecondsInHour) === dayStartMs)
    .flatMap(({ precipMm }) => precipMm ?? []);
  return amountsMm.length > 0 ? sum(amountsMm) : null;
}

export function summarizeForecastDays(allSteps: Forecast[]): ForecastDay[] {
  const dayStartsMs = new Set(allSteps.map(({ timeMs }) => getDayStartMs(timeMs)));
  return [...dayStartsMs].map((startMs) => {
    const steps = allSteps.filter(({ timeMs }) => getDayStartMs(timeMs) === startMs);
    const tempsC = steps.flatMap(({ tempC }) => tempC ?? []);
    const precipSteps = steps.filter(({ precipMm }) => precipMm !== null && precipMm > 0);
    const hasPrecipitation = sumBy(precipSteps, ({ precipMm }) => precipMm!) >= MIN_DAILY_PRECIP_MM;
    return {
      startMs,
      steps,
      sky: findPrevailingSky(hasPrecipitation ? precipSteps : steps),
      minTempC: tempsC.length > 0 ? Math.min(...tempsC) : null,
      maxTempC: tempsC.length > 0 ? Math.max(...tempsC) : null,
      precipMm: sumPrecipitationMm(allSteps, startMs),
      windiestStep: maxBy(steps, ({ windMs }) => windMs ?? -1)!,
    };
  });
}
