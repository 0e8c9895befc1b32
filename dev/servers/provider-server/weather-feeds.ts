import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { XMLBuilder } from 'fast-xml-parser';
import { WIND_LETTERS } from '@/core/conditions/providers/parse-forecasts';
import type { ResponseContext } from './configuration';
import type { Site } from './sites';
import { computeWeather, type ModelWeather } from './weather-model';

const RUN_INTERVAL_MS = 3 * millisecondsInHour;
const RUN_DELAY_MS = 2 * millisecondsInHour;
const OBSERVATION_INTERVAL_MS = 10 * millisecondsInMinute;
const FORECAST_RANGE_H = 228;

/** The provider writes times without a zone. */
function formatTime(timeMs: number, separator: 'T' | ' '): string {
  return new Date(timeMs).toISOString().slice(0, 19).replace('T', separator);
}

function formatDirection({ windMs, windDirDeg }: ModelWeather): string {
  return windMs < 0.5 ? 'Calm' : WIND_LETTERS[Math.round(windDirDeg / 22.5) % WIND_LETTERS.length]!;
}

function describeWeather({ precipMmPerH, tempC, cloudPct }: ModelWeather): string {
  if (precipMmPerH >= 0.8) return tempC < 0 ? 'Snow' : 'Rain';
  if (precipMmPerH >= 0.25) return tempC < 0 ? 'Light snow' : 'Light rain';
  if (precipMmPerH >= 0.05) return tempC < 0 ? 'Snow showers' : 'Rain showers';
  if (cloudPct >= 85) return 'Overcast';
  if (cloudPct >= 55) return 'Cloudy';
  return cloudPct >= 20 ? 'Partly cloudy' : 'Clear sky';
}

export function createStationRows(sites: Site[]): object[] {
  return sites.map(({ id, name, lat, lon }) => ({
    station: id,
    name,
    abbr: `s${id}`,
    type: 'sj',
    lat,
    lon,
    ele: null,
    wigos: null,
    owner: 'Synthetic',
    start: 2000,
    ending: null,
  }));
}

/** As in the real feed, a few stations are hours behind, a few have no wind and none reports precipitation. */
export function createObservationRows(sites: Site[], context: ResponseContext): object[] {
  const latestMs = context.nowMs - (context.nowMs % OBSERVATION_INTERVAL_MS);
  return sites.map((site) => {
    const timeMs = site.id % 37 === 0 ? latestMs - 6 * millisecondsInHour : latestMs;
    const weather = computeWeather(site, timeMs, context);
    const hasWind = site.id % 29 !== 0;
    return {
      station: site.id,
      name: site.name,
      time: formatTime(timeMs, 'T'),
      t: Number(weather.tempC.toFixed(2)),
      f: hasWind ? Number(weather.windMs.toFixed(2)) : null,
      fg: hasWind ? Number((weather.windMs * 1.4).toFixed(2)) : null,
      d: hasWind ? Math.round(weather.windDirDeg) || 360 : null,
      d_txt: hasWind ? formatDirection(weather) : null,
      r: null,
    };
  });
}

function getStepDurationH(previousHour: number): number {
  if (previousHour < 72) return 1;
  return previousHour < 132 ? 3 : 6;
}

function createForecastSteps(site: Site, runTimeMs: number, context: ResponseContext): object[] {
  const steps: object[] = [];
  for (let hour = 0; hour < FORECAST_RANGE_H; hour += getStepDurationH(hour)) {
    const timeMs = runTimeMs + (hour + getStepDurationH(hour)) * millisecondsInHour;
    const weather = computeWeather(site, timeMs, context);
    steps.push({
      ftime: formatTime(timeMs, ' '),
      T: Math.round(weather.tempC),
      F: Math.round(weather.windMs),
      D: formatDirection(weather),
      W: describeWeather(weather),
      R: (weather.precipMmPerH * getStepDurationH(hour)).toFixed(1),
      N: Math.round(weather.cloudPct / 10) * 10,
    });
  }
  return steps;
}

/** As in the real feed, about one station in seven has no forecast. */
export function createForecastXml(sites: Site[], context: ResponseContext): string {
  const runTimeMs = Math.floor((context.nowMs - RUN_DELAY_MS) / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
  const station = sites
    .filter(({ id }) => id % 7 !== 6)
    .map((site) => ({
      '@_id': site.id,
      '@_valid': 1,
      name: site.name,
      atime: formatTime(runTimeMs, ' '),
      err: '',
      forecast: createForecastSteps(site, runTimeMs, context),
    }));
  const xml = new XMLBuilder({ ignoreAttributes: false }).build({ forecasts: { station } });
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xml}`;
}
