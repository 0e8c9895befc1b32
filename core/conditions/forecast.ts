import { millisecondsInHour } from 'date-fns/constants';

/** Cached forecasts hold indexes into this list, so append to it only. */
export const SKY_TYPES = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'overcast',
  'fog',
  'rainShowers',
  'lightRain',
  'rain',
  'sleet',
  'snowShowers',
  'snow',
  'thunder',
] as const;
export type SkyType = (typeof SKY_TYPES)[number];

type Series = (number | null)[];

/** One station's forecast as parallel arrays, which keeps the whole country within one key-value entry. */
export interface StationForecast {
  stationId: string;
  runTimeMs: number;
  /** The end of each step in hours after the run, ascending. */
  stepHours: number[];
  tempC: Series;
  windMs: Series;
  windDirDeg: Series;
  precipMm: Series;
  cloudPct: Series;
  skyIndex: Series;
}

/** One step of a station's forecast. */
export interface Forecast {
  timeMs: number;
  /** The time since the previous step. */
  durationH: number;
  tempC: number | null;
  windMs: number | null;
  /** The direction that the wind blows from; null when calm. */
  windDirDeg: number | null;
  /** The total over `durationH`. */
  precipMm: number | null;
  precipMmPerH: number | null;
  cloudPct: number | null;
  sky: SkyType | null;
}

/** A step stays current for this long after its time, so that an hourly forecast rounds to the nearest hour. */
const STEP_TOLERANCE_H = 0.5;

function getStep(forecast: StationForecast, index: number): Forecast {
  const stepHour = forecast.stepHours[index]!;
  const durationH = Math.max(1, stepHour - (forecast.stepHours[index - 1] ?? 0));
  const precipMm = forecast.precipMm[index] ?? null;
  return {
    timeMs: forecast.runTimeMs + stepHour * millisecondsInHour,
    durationH,
    tempC: forecast.tempC[index] ?? null,
    windMs: forecast.windMs[index] ?? null,
    windDirDeg: forecast.windDirDeg[index] ?? null,
    precipMm,
    precipMmPerH: precipMm === null ? null : precipMm / durationH,
    cloudPct: forecast.cloudPct[index] ?? null,
    sky: SKY_TYPES[forecast.skyIndex[index] ?? -1] ?? null,
  };
}

function findStepIndex({ runTimeMs, stepHours }: StationForecast, timeMs: number): number {
  const earliestHour = (timeMs - runTimeMs) / millisecondsInHour - STEP_TOLERANCE_H;
  return stepHours.findIndex((stepHour) => stepHour >= earliestHour);
}

/** The step that covers `timeMs`, or null after the forecast's end. */
export function findForecastStep(forecast: StationForecast, timeMs: number): Forecast | null {
  const index = findStepIndex(forecast, timeMs);
  return index < 0 ? null : getStep(forecast, index);
}

export function countRemainingSteps(forecast: StationForecast, fromMs: number): number {
  const startIndex = findStepIndex(forecast, fromMs);
  return startIndex < 0 ? 0 : forecast.stepHours.length - startIndex;
}

/** The step that covers `fromMs` and all later steps. */
export function listForecastSteps(forecast: StationForecast, fromMs: number): Forecast[] {
  const startIndex = findStepIndex(forecast, fromMs);
  if (startIndex < 0) return [];
  return forecast.stepHours.slice(startIndex).map((_, offset) => getStep(forecast, startIndex + offset));
}
