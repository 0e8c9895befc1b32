import type { LatLon } from '@/core/geo/lat-lon';
import { sortByDistance, type Nearby } from '@/core/geo/sort-by-distance';
import { findForecastStep, type StationForecast } from './forecast';
import type { Observation, WeatherStation } from './weather-records';

export interface StationWeather extends WeatherStation {
  observation: Observation | null;
  forecast: StationForecast | null;
}

export interface ForecastStation extends WeatherStation {
  forecast: StationForecast;
}

function indexByStationId<Row extends { stationId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.stationId, row]));
}

/** Stations that have an observation, a forecast or both. */
export function joinStationWeather(
  stations: WeatherStation[],
  observations: Observation[],
  forecasts: StationForecast[],
): StationWeather[] {
  const observationsById = indexByStationId(observations);
  const forecastsById = indexByStationId(forecasts);
  return stations
    .map((station) => ({
      ...station,
      observation: observationsById.get(station.id) ?? null,
      forecast: forecastsById.get(station.id) ?? null,
    }))
    .filter(({ observation, forecast }) => observation !== null || forecast !== null);
}

/** Stations that have a forecast. */
export function joinForecasts(stations: WeatherStation[], forecasts: StationForecast[]): ForecastStation[] {
  const forecastsById = indexByStationId(forecasts);
  return stations.flatMap((station) => {
    const forecast = forecastsById.get(station.id);
    return forecast ? { ...station, forecast } : [];
  });
}

/** The nearest station whose forecast has not ended. */
export function findNearestForecast(
  stations: ForecastStation[],
  point: LatLon,
  nowMs: number,
): Nearby<ForecastStation> | null {
  return sortByDistance(stations, point).find(({ item }) => findForecastStep(item.forecast, nowMs)) ?? null;
}
