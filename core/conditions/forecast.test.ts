import {
  createStationForecast,
  FIXTURE_TIME_MS,
  getFixtureTimeMs,
} from '@/test/fakes/fake-conditions-client';
import { findForecastStep, listForecastSteps, SKY_TYPES } from './forecast';
import { summarizeForecastDays } from './forecast-days';
import { createMeteogram } from './meteogram';
import { findNearestForecast } from './station-weather';

test('6 mm over a 6-hour step is 1 mm an hour', () => {
  expect(findForecastStep(createStationForecast(), getFixtureTimeMs(5))).toMatchObject({
    durationH: 6,
    precipMm: 6,
    precipMmPerH: 1,
  });
});

test.each([
  [1.4, 1],
  [1.6, 2],
])('at +%f h the hourly step is +%i h', (hourCount, expectedHour) => {
  expect(findForecastStep(createStationForecast(), getFixtureTimeMs(hourCount))?.timeMs).toBe(
    getFixtureTimeMs(expectedHour),
  );
});

test('a forecast that has ended has no steps', () => {
  expect(listForecastSteps(createStationForecast(), getFixtureTimeMs(10))).toEqual([]);
});

test('a day has its extremes, its total and the sky that lasts longest', () => {
  expect(summarizeForecastDays(listForecastSteps(createStationForecast(), FIXTURE_TIME_MS))).toMatchObject([
    { minTempC: -1, maxTempC: 4, precipMm: 6.5, sky: 'snow', windiestStep: { windMs: 20 } },
  ]);
});

test.each([
  [0.5, 'clear'],
  [2, 'rain'],
])('a clear day with %f mm in one hour has the sky %s', (amountMm, expected) => {
  const forecast = createStationForecast({
    stepHours: [1, 7],
    precipMm: [amountMm, 0],
    skyIndex: [SKY_TYPES.indexOf('rain'), SKY_TYPES.indexOf('clear')],
  });
  expect(summarizeForecastDays(listForecastSteps(forecast, FIXTURE_TIME_MS))[0].sky).toBe(expected);
});

test('rain in the hours before midnight counts towards the day that ends', () => {
  const forecast = createStationForecast({ stepHours: [6, 12, 18, 24], precipMm: [1, 4, 0, 2] });
  expect(
    summarizeForecastDays(listForecastSteps(forecast, FIXTURE_TIME_MS)).map(({ precipMm }) => precipMm),
  ).toEqual([5, 2]);
});

test.each([[[3, 3, 3, 3]], [[null, null, null, null]]])(
  'the chart has finite positions for the temperatures %j',
  (tempC) => {
    const { columns } = createMeteogram(
      listForecastSteps(createStationForecast({ tempC }), FIXTURE_TIME_MS),
      40,
    );
    expect(columns.map(({ y }) => Number.isFinite(y))).toEqual([true, true]);
  },
);

test('the nearest forecast skips a station whose forecast has ended', () => {
  const station = { name: '', lat: 64, elevationM: null };
  const stations = [
    {
      ...station,
      id: 'ended',
      lon: -20,
      forecast: createStationForecast({ runTimeMs: getFixtureTimeMs(-24) }),
    },
    { ...station, id: 'far', lon: -18, forecast: createStationForecast() },
    { ...station, id: 'near', lon: -20.5, forecast: createStationForecast() },
  ];
  expect(findNearestForecast(stations, { lat: 64, lon: -20 }, FIXTURE_TIME_MS)?.item.id).toBe('near');
});
