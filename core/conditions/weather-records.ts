import { sortBy } from 'es-toolkit/array';
import type { Coordinate, LatLon } from '@/core/geo/lat-lon';
import type { LocalizedText } from './localized-text';

export interface WeatherStation extends LatLon {
  id: string;
  name: string;
  elevationM: number | null;
}

export interface Observation {
  stationId: string;
  timeMs: number;
  tempC: number | null;
  windMs: number | null;
  gustMs: number | null;
  /** The direction that the wind blows from. */
  windDirDeg: number | null;
  precipMm: number | null;
}

/** From the most severe to the least. */
export const WARNING_LEVELS = ['red', 'orange', 'yellow'] as const;
export type WarningLevel = (typeof WARNING_LEVELS)[number];

export interface Warning {
  id: string;
  level: WarningLevel;
  area: LocalizedText;
  headline: LocalizedText;
  text: LocalizedText;
  validFromMs: number;
  /** Null when the warning applies until further notice. */
  validToMs: number | null;
  /** Closed rings. A warning without any applies to the whole country. */
  polygons: Coordinate[][];
}

export const WEATHER_VARIABLES = ['precip', 'wind', 'temp', 'cloud'] as const;
export type WeatherVariable = (typeof WEATHER_VARIABLES)[number];

/** Warnings that are in force or have yet to begin, by level and then by start. */
export function selectCurrentWarnings(warnings: Warning[], nowMs: number): Warning[] {
  const currentWarnings = warnings.filter(({ validToMs }) => validToMs === null || validToMs > nowMs);
  return sortBy(currentWarnings, [({ level }) => WARNING_LEVELS.indexOf(level), 'validFromMs']);
}

/** From this mean speed, gusts are a hazard to high-sided vehicles, motorcycles and walkers. */
const STRONG_WIND_MS = 15;

export function isStrongWind(windMs: number | null): boolean {
  return windMs !== null && Math.round(windMs) >= STRONG_WIND_MS;
}
