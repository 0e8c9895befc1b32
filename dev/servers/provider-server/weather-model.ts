import { millisecondsInHour } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';
import { ICELAND_CENTER, type LatLon } from '@/core/geo/lat-lon';
import { normalizeBearing } from '@/core/geo/measure';
import type { Scenario, ResponseContext } from './configuration';

export interface ModelWeather {
  tempC: number;
  windMs: number;
  windDirDeg: number;
  precipMmPerH: number;
  cloudPct: number;
}

interface Climate {
  tempC: number;
  dailyRangeC: number;
  calmWindMs: number;
  frontWindMs: number;
  frontPrecipMmPerH: number;
  windDirDeg: number;
  /** Where the front is now, from -1 in the north-west to 1 in the south-east. */
  frontPosition: number;
}

const CLIMATES: Record<Scenario, Climate> = {
  summer: {
    tempC: 13,
    dailyRangeC: 8,
    calmWindMs: 3,
    frontWindMs: 11,
    frontPrecipMmPerH: 2.5,
    windDirDeg: 120,
    frontPosition: 0.75,
  },
  winterStorm: {
    tempC: 1,
    dailyRangeC: 2,
    calmWindMs: 7,
    frontWindMs: 18,
    frontPrecipMmPerH: 5,
    windDirDeg: 20,
    frontPosition: -0.5,
  },
};

const FRONT_PERIOD_H = 62;
const FRONT_SPACING = 4.5;

/** Smooth synthetic weather: fronts cross the country from the north-west, and the interior is colder. */
export function computeWeather(
  { lat, lon }: LatLon,
  timeMs: number,
  { scenario, nowMs }: ResponseContext,
): ModelWeather {
  const climate = CLIMATES[scenario];
  const hour = timeMs / millisecondsInHour;
  const leadH = hour - Math.floor(nowMs / millisecondsInHour);
  const east = (lon - ICELAND_CENTER.lon) / 5.5;
  const north = (lat - ICELAND_CENTER.lat) / 2.3;

  const noise = Math.sin(east * 5.3 + hour / 7) * Math.cos(north * 6.1 - hour / 11);
  const offset = 0.75 * east - 0.85 * north + 0.16 * noise - climate.frontPosition;
  const phase = 2 * Math.PI * (offset / FRONT_SPACING - leadH / FRONT_PERIOD_H);
  const frontIntensity = ((1 + Math.cos(phase)) / 2) ** 2;
  const inlandFactor = Math.exp(-((east / 0.6) ** 2) - ((north + 0.1) / 0.42) ** 2);
  const diurnalFactor = Math.cos((2 * Math.PI * ((hour % 24) - 15)) / 24) * (1 - 0.6 * frontIntensity);

  return {
    tempC:
      climate.tempC +
      (climate.dailyRangeC / 2) * diurnalFactor -
      6 * inlandFactor -
      2 * north -
      5 * frontIntensity +
      1.2 * noise,
    windMs: Math.max(
      0,
      climate.calmWindMs + climate.frontWindMs * frontIntensity + 3 * inlandFactor + 2 * noise,
    ),
    windDirDeg: normalizeBearing(climate.windDirDeg + 55 * Math.sin(phase) + 20 * noise),
    precipMmPerH:
      climate.frontPrecipMmPerH * Math.max(0, (frontIntensity - 0.55) / 0.45) ** 2 * (0.7 + 0.5 * noise),
    cloudPct: clamp(10 + 130 * frontIntensity + 25 * noise, 0, 100),
  };
}
