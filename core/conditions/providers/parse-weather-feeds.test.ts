import { parseProviderTime } from './parse-rows';
import { parseObservations, parseStations } from './parse-weather-feeds';

test.each([
  '2026-11-20T14:20:00',
  '2026-11-20 14:20:00',
  '2026-11-20T14:20:00Z',
  '2026-11-20T14:20:00-00:00',
  '2026-11-20T15:20:00.25+01:00',
])('%s is 14:20 in Iceland', (text) => {
  expect(parseProviderTime(text)).toBe(Date.UTC(2026, 10, 20, 14, 20));
});

test('an impossible or missing reading becomes null, and its row is kept', async () => {
  const { rows } = await parseObservations(
    JSON.stringify([{ station: 7, time: '2027-01-15T12:00:00', t: -99, f: 4.5, fg: null, d: 360 }]),
  );
  expect(rows).toMatchObject([{ tempC: null, windMs: 4.5, gustMs: null, windDirDeg: 360, precipMm: null }]);
});

test('an observation without any reading is omitted', async () => {
  const body = JSON.stringify([{ station: 7, time: '2027-01-15T12:00:00', t: null, f: null }]);
  expect((await parseObservations(body)).rows).toEqual([]);
});

test('a station without a position is skipped', async () => {
  const stations = [
    { station: 1, name: 'Nes', lat: 64, lon: -22 },
    { station: 2, name: 'Vík', lat: null, lon: null },
  ];
  expect(await parseStations(JSON.stringify(stations))).toMatchObject({
    rows: [{ id: '1' }],
    skippedRowCount: 1,
  });
});
