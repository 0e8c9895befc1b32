import type { StationForecast } from '@/core/conditions/forecast';
import type { ForecastStation } from '@/core/conditions/station-weather';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { sortByDistance } from '@/core/geo/sort-by-distance';
import { createStationForecast, getFixtureTimeMs } from '@/test/fakes/fake-conditions-client';
import { createInterpolationGrid, FADE_END_M } from './interpolation-grid';
import { createWeatherFrame, listFrameTimes } from './weather-frame';

function createStation(lon: number, fields: Partial<StationForecast> = {}): ForecastStation {
  return {
    id: String(lon),
    name: '',
    lat: 65,
    lon,
    elevationM: null,
    forecast: createStationForecast(fields),
  };
}

/** The frame's labels, and its field in order of distance from the first station. */
async function createFrame(stations: ForecastStation[], variable: WeatherVariable, hourCount = 1) {
  const grid = await createInterpolationGrid(stations);
  const { field, stationValues } = createWeatherFrame({
    stations,
    grid,
    variable,
    timeMs: getFixtureTimeMs(hourCount),
    formatValue: String,
  });
  const nodes = field.features.map(({ geometry, properties }) => ({
    ...toLatLon(geometry.coordinates as Coordinate),
    ...properties,
  }));
  return {
    nodes: sortByDistance(nodes, stations[0]),
    labels: stationValues.features.map(({ properties }) => properties.label),
  };
}

test('the field has nearly a station’s own value beside it', async () => {
  const { nodes } = await createFrame(
    [createStation(-20, { tempC: [0] }), createStation(-19, { tempC: [10] })],
    'temp',
  );
  expect(nodes[0].item.value).toBeCloseTo(0, 0);
});

test('the field stays within the range of the stations', async () => {
  const { nodes } = await createFrame(
    [createStation(-20, { tempC: [0] }), createStation(-19, { tempC: [10] })],
    'temp',
  );
  expect(nodes.filter(({ item }) => !(item.value >= 0 && item.value <= 10))).toEqual([]);
});

test('the field fades out far from any station', async () => {
  const { nodes } = await createFrame([createStation(-20)], 'temp');
  expect(nodes[0].item.coverage).toBe(1);
  expect(nodes.at(-1)!.item.coverage).toBeLessThan(0.1);
  expect(nodes.at(-1)!.distanceM).toBeLessThan(FADE_END_M);
});

test('a missing value is not drawn as zero', async () => {
  const { nodes, labels } = await createFrame(
    [createStation(-20, { tempC: [null] }), createStation(-19, { tempC: [10] })],
    'temp',
  );
  expect([nodes[0].item.value, labels]).toEqual([10, ['10']]);
});

test('precipitation is drawn as an hourly rate', async () => {
  expect((await createFrame([createStation(-20)], 'precip', 9)).labels).toEqual(['1']);
});

test('cloud cover falls back to the weather phrase', async () => {
  expect((await createFrame([createStation(-20, { cloudPct: [null] })], 'cloud')).labels).toEqual(['70']);
});

test('the slider offers only the hours that are still to come', () => {
  expect(listFrameTimes([createStation(-20)], getFixtureTimeMs(3))).toEqual([
    getFixtureTimeMs(3),
    getFixtureTimeMs(9),
  ]);
});

test('one station’s newer but truncated forecast does not shorten the slider', () => {
  const stations = [
    createStation(-20),
    createStation(-19, { runTimeMs: getFixtureTimeMs(1), stepHours: [1] }),
  ];
  expect(listFrameTimes(stations, getFixtureTimeMs(1)).at(-1)).toBe(getFixtureTimeMs(9));
});
