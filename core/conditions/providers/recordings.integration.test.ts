import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listForecastSteps } from '@/core/conditions/forecast';
import { selectWarningsAt } from '@/core/conditions/warning-areas';
import { NATIONAL_MAP, REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { readRoadSegments } from '@/map-builder/road-segments/read-road-segments';
import { parseForecasts } from './parse-forecasts';
import { parseRoadNotices, parseRoadReports, parseWebcams } from './parse-road-feeds';
import { parseWarnings } from './parse-warnings';
import { parseObservations, parseStations } from './parse-weather-feeds';

// Expected values are derived from each recording by other means, so that no extract of it is copied here.
type RawRow = Record<string, any>;

function readRecording(path: string) {
  return readFileSync(join(REFERENCE_DATA_DIRECTORY, 'providers', path), 'utf8');
}

function readRawRows(path: string): RawRow[] {
  return JSON.parse(readRecording(path));
}

describe.each([
  'roads/excerpt-faerd2017_1-2026-10-28.json',
  'roads/excerpt-faerd2017_1-fjallabak-2026-07-10.json',
])('%s', (path) => {
  const statusesByDescription: RawRow = {
    'Easily passable': 'open',
    'Not known': 'unknown',
    Impassable: 'impassable',
    'Mountain vehicles': 'difficult',
  };

  test('has the status that the provider describes, for every row', async () => {
    const { rows } = await parseRoadReports(readRecording(path));
    const expected = readRawRows(path).map((row) => [
      String(row.IdButur).slice(0, -4),
      {
        name: row.FulltNafnButs.trim(),
        status: statusesByDescription[row.AstandLysingEn],
        isMountainVehiclesOnly: row.AstandLysingEn === 'Mountain vehicles',
        isUnploughed: row.Snjomokstursregla === 'EKKI_MOKAD',
        note: {
          is: expect.stringContaining(row.AstandLysing),
          en: expect.stringContaining(row.AsthungiLysingEn ?? row.AstandLysingEn),
        },
      },
    ]);
    expect(Object.fromEntries(rows.map((row) => [row.segmentId, row]))).toMatchObject(
      Object.fromEntries(expected),
    );
  });

  test('is dated by its export', async () => {
    expect((await parseRoadReports(readRecording(path))).exportedAtMs).toBe(
      Date.parse(readRawRows(path)[0].DagsKeyrtUt),
    );
  });

  test('has a line in the national sources for every row', async () => {
    const segmentIds = new Set(
      (await readRoadSegments(NATIONAL_MAP.sourcesDirectory)).map(({ segmentId }) => segmentId),
    );
    const { rows } = await parseRoadReports(readRecording(path));
    expect(rows.filter(({ segmentId }) => !segmentIds.has(segmentId))).toEqual([]);
  });
});

test('road notices', async () => {
  const path = 'roads/faerdpunktar2017_1-2026-10-28.json';
  expect((await parseRoadNotices(readRecording(path))).rows).toMatchObject(
    readRawRows(path).map((row) => ({
      lat: row.Breidd,
      lon: row.Lengd,
      segmentId: String(row.IdButur).slice(0, -4),
      // The recording's one notice of water damage states the closure only in its text.
      isClosure: ['Closed', 'Water damage'].includes(row.LysingEn),
      title: { is: row.Lysing, en: row.LysingEn },
      text: { en: (row.AthsEn || row.Aths || '').trim() },
      validToMs: Date.parse(row.GildirTil),
    })),
  );
});

test('webcams', async () => {
  const path = 'roads/excerpt-vefmyndavelar2014_1.json';
  const { rows } = await parseWebcams(readRecording(path));
  expect(Object.fromEntries(rows.map((row) => [row.id, row]))).toMatchObject(
    Object.fromEntries(
      readRawRows(path).map((row) => [
        row.Slod,
        { name: row.Myndavel, description: row.Skyring, lat: row.Breidd, lon: row.Lengd },
      ]),
    ),
  );
});

test.each([
  'weather/excerpt-api-stations-2026-11-20.json',
  'weather/api-stations-keyword-reykjavik-2026-10.json',
])('%s', async (path) => {
  expect((await parseStations(readRecording(path))).rows).toEqual(
    readRawRows(path).map(({ station, name, lat, lon, ele }) => ({
      id: String(station),
      name,
      lat,
      lon,
      elevationM: ele,
    })),
  );
});

test.each([
  'weather/excerpt-api-aws-10min-latest-2026-11-20.json',
  'weather/api-aws-hour-latest-1475-2026-10-13.json',
])('%s', async (path) => {
  expect((await parseObservations(readRecording(path))).rows).toEqual(
    readRawRows(path).map((row) => ({
      stationId: String(row.station),
      timeMs: Date.UTC(row.year, row.month - 1, row.day, row.hour, row.minute ?? 0),
      tempC: row.t,
      windMs: row.f,
      gustMs: row.fg,
      windDirDeg: row.d,
      precipMm: row.r,
    })),
  );
});

describe.each([
  ['roads/excerpt-faerd2017_1-2026-10-28.json', parseRoadReports],
  ['roads/faerdpunktar2017_1-2026-10-28.json', parseRoadNotices],
  ['roads/excerpt-vefmyndavelar2014_1.json', parseWebcams],
  ['weather/excerpt-api-stations-2026-11-20.json', parseStations],
  ['weather/excerpt-api-aws-10min-latest-2026-11-20.json', parseObservations],
  ['weather/cap-active-detailed-all-2026-10-13.json', parseWarnings],
])('%s with one corrupt row', (path, parseFeed) => {
  test.each([[undefined], [null], [''], ['?'], [-1], [[]], [[null]], [{}]])(
    'keeps the other rows when any field is %j',
    async (value) => {
      const [firstRow, ...otherRows] = readRawRows(path);
      const expected = (await parseFeed(JSON.stringify(otherRows))).rows;
      for (const fieldName of Object.keys(firstRow)) {
        const { rows } = await parseFeed(JSON.stringify([...otherRows, { ...firstRow, [fieldName]: value }]));
        expect(rows).toEqual(expect.arrayContaining<unknown>(expected));
      }
    },
  );
});

test.each([404, 413, 422])('the body of error %i is rejected', async (status) => {
  await expect(
    parseObservations(readRecording(`weather/api-error-${status}-2026-07-19.json`)),
  ).rejects.toMatchObject({ reason: 'invalid' });
});

describe('warnings', () => {
  const path = 'weather/cap-active-detailed-all-2026-10-13.json';

  test('have their level, area, validity and text', async () => {
    expect((await parseWarnings(readRecording(path))).rows).toMatchObject(
      readRawRows(path).map((row) => ({
        level: row.severity === 'Severe' ? 'orange' : 'yellow',
        area: { is: row.geocode_is.Spásvæði[0], en: row.geocode_en['Forecast Region'][0] },
        text: { is: row.description_is.trim(), en: row.description_en.trim() },
        validFromMs: Date.parse(row.onset),
        validToMs: Date.parse(row.expires),
      })),
    );
  });

  test('cover Ísafjörður with the Westfjords area only', async () => {
    const { rows } = await parseWarnings(readRecording(path));
    expect(new Set(selectWarningsAt([[-23.125, 66.075]], rows).map(({ area }) => area.is))).toEqual(
      new Set(['Vestfirðir']),
    );
  });
});

describe('forecasts', () => {
  const englishPath = 'weather/excerpt-xmlweather-forec-en-2026-11-20.xml';
  const toNumber = (text?: string) => (text ? Number(text.replace(',', '.')) : null);

  test.each([englishPath, 'weather/xmlweather-forec-is-2017-12-28.xml'])(
    '%s agrees with a general XML parser',
    async (path) => {
      const parser = new XMLParser({
        ignoreAttributes: false,
        parseTagValue: false,
        isArray: (name) => name === 'station',
      });
      const stations: RawRow[] = parser.parse(readRecording(path)).forecasts.station;
      const { rows } = await parseForecasts(readRecording(path));

      expect(
        rows.map((row) => ({ stationId: row.stationId, steps: listForecastSteps(row, 0) })),
      ).toMatchObject(
        stations.map((station) => ({
          stationId: station['@_id'],
          steps: station.forecast.map((step: RawRow) => ({
            timeMs: Date.parse(`${step.ftime} UTC`),
            tempC: toNumber(step.T),
            windMs: toNumber(step.F),
            windDirDeg: ['Logn', 'Calm', ''].includes(step.D) ? null : expect.any(Number),
            precipMm: toNumber(step.R),
            cloudPct: toNumber(step.N),
          })),
        })),
      );
    },
  );

  test('has a symbol for every English phrase', async () => {
    expect((await parseForecasts(readRecording(englishPath))).rows[0].skyIndex).not.toContain(null);
  });

  test('has steps of 1, 3 and 6 hours', async () => {
    const [forecast] = (await parseForecasts(readRecording(englishPath))).rows;
    expect([...new Set(listForecastSteps(forecast, 0).map(({ durationH }) => durationH))]).toEqual([1, 3, 6]);
  });
});
