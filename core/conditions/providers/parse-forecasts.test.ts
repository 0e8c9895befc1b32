import { listForecastSteps } from '@/core/conditions/forecast';
import { parseForecasts } from './parse-forecasts';

function formatStation(valuesXml: string, runTime = '2027-01-15 06:00:00') {
  return `<station id="9" valid="1"><name>Nes</name><atime>${runTime}</atime><err></err>
    <forecast><ftime>2027-01-15 07:00:00</ftime>${valuesXml}</forecast></station>`;
}

async function parseStep(valuesXml: string) {
  const { rows } = await parseForecasts(`<forecasts>${formatStation(valuesXml)}</forecasts>`);
  return listForecastSteps(rows[0], 0)[0];
}

test('reads every parameter of a step', async () => {
  expect(
    await parseStep('<TD>-9</TD><T>-4</T><F>12</F><D>NNW</D><W>Light snow</W><R>0.3</R><N>90</N>'),
  ).toEqual({
    timeMs: Date.UTC(2027, 0, 15, 7),
    durationH: 1,
    tempC: -4,
    windMs: 12,
    windDirDeg: 337.5,
    precipMm: 0.3,
    precipMmPerH: 0.3,
    cloudPct: 90,
    sky: 'snow',
  });
});

test('an empty or absent element is null, not zero', async () => {
  expect(await parseStep('<T></T><F/><D>Calm</D>')).toMatchObject({
    tempC: null,
    windMs: null,
    windDirDeg: null,
    cloudPct: null,
  });
});

test('an impossible value is null', async () => {
  expect(await parseStep('<T>-99</T><F>999</F><R>-1</R><N>999</N>')).toMatchObject({
    tempC: null,
    windMs: null,
    precipMm: null,
    cloudPct: null,
  });
});

test.each([
  ['Clear sky', 'clear'],
  ['Partly cloudy', 'partlyCloudy'],
  ['Rain showers', 'rainShowers'],
  ['Snow showers', 'snowShowers'],
  ['Freezing rain', 'sleet'],
  ['Light drizzle', 'lightRain'],
  ['Dust devil', null],
])('the phrase %j is the sky %j', async (phrase, expected) => {
  expect((await parseStep(`<W>${phrase}</W>`)).sky).toBe(expected);
});

test('skips and counts a station with an unreadable run time', async () => {
  expect(
    await parseForecasts(`<forecasts>${formatStation('', 'soon')}${formatStation('')}</forecasts>`),
  ).toMatchObject({ rows: [{ stationId: '9' }], skippedRowCount: 1 });
});

test.each(['<forecasts/>', '<forecasts><station id="9" valid="0"><err>None</err></station></forecasts>'])(
  '%s has no forecasts and no bad rows',
  async (xml) => {
    expect(await parseForecasts(xml)).toEqual({ rows: [], skippedRowCount: 0 });
  },
);

test.each([
  ['a truncated document', `<forecasts>${formatStation('')}`],
  ['HTML', '<html><body>Maintenance</body></html>'],
])('rejects %s', async (_, xml) => {
  await expect(parseForecasts(xml)).rejects.toMatchObject({ reason: 'invalid' });
});
