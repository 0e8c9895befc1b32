import { maxBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import type { FeatureCollection, Point } from 'geojson';
import {
  countRemainingSteps,
  findForecastStep,
  listForecastSteps,
  type Forecast,
  type SkyType,
} from '@/core/conditions/forecast';
import type { ForecastStation } from '@/core/conditions/station-weather';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { toCoordinate } from '@/core/geo/lat-lon';
import { createPointFeature } from '@/core/map/overlay-data';
import { GEOJSON_PRECISION, interpolateValue, type GridNode } from './interpolation-grid';

/** What the weather map draws for one variable at one time. */
interface WeatherFrame {
  field: FeatureCollection<Point, { value: number; coverage: number }>;
  stationValues: FeatureCollection<
    Point,
    { stationId: string; name: string; label: string; windDirDeg?: number }
  >;
}

interface FrameOptions {
  stations: ForecastStation[];
  /** Created from `stations`. */
  grid: GridNode[];
  variable: WeatherVariable;
  timeMs: number;
  formatValue(value: number): string;
}

/** Cloud cover by weather phrase, for forecasts without the figure. Any other phrase means full cover. */
const SKY_CLOUD_PCT: Partial<Record<SkyType, number>> = {
  clear: 0,
  partlyCloudy: 30,
  cloudy: 70,
  rainShowers: 70,
  snowShowers: 70,
};

const VALUE_READERS: Record<WeatherVariable, (step: Forecast) => number | null> = {
  precip: ({ precipMmPerH }) => precipMmPerH,
  wind: ({ windMs }) => windMs,
  temp: ({ tempC }) => tempC,
  cloud: ({ cloudPct, sky }) => cloudPct ?? (sky && (SKY_CLOUD_PCT[sky] ?? 100)),
};

/** The slider's times: those of the forecast with the most remaining steps. */
export function listFrameTimes(stations: ForecastStation[], nowMs: number): number[] {
  const station = maxBy(stations, ({ forecast }) => countRemainingSteps(forecast, nowMs));
  return station ? listForecastSteps(station.forecast, nowMs).map(({ timeMs }) => timeMs) : [];
}

export function createWeatherFrame({
  stations,
  grid,
  variable,
  timeMs,
  formatValue,
}: FrameOptions): WeatherFrame {
  const steps = stations.map(({ forecast }) => findForecastStep(forecast, timeMs));
  const values = steps.map((step) => step && VALUE_READERS[variable](step));

  const fieldFeatures: WeatherFrame['field']['features'] = [];
  for (const node of grid) {
    const value = interpolateValue(node, values);
    if (value !== null)
      fieldFeatures.push({
        type: 'Feature',
        geometry: node.geometry,
        properties: { value: round(value, GEOJSON_PRECISION), coverage: node.coverage },
      });
  }

  const stationFeatures = stations.flatMap((station, index) => {
    const value = values[index] ?? null;
    if (value === null) return [];
    const windDirDeg = variable === 'wind' ? steps[index]!.windDirDeg : null;
    return createPointFeature(toCoordinate(station), {
      stationId: station.id,
      name: station.name,
      label: formatValue(value),
      ...(windDirDeg !== null && { windDirDeg }),
    });
  });

  return {
    field: { type: 'FeatureCollection', features: fieldFeatures },
    stationValues: { type: 'FeatureCollection', features: stationFeatures },
  };
}
