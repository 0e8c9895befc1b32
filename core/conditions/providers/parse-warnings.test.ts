import { parseWarnings } from './parse-warnings';

const WARNING_ROW = {
  identifier: 'test-1',
  msgtype: 'Alert',
  area_id: 2,
  parameter: { Color: ['Red'] },
  severity: 'Extreme',
  onset: '2027-01-15T12:00:00-00:00',
  expires: '2027-01-15T18:00:00-00:00',
  polygon: ['64,-21 64,-20 63.5,-20'],
};

async function parseRows(...changes: object[]) {
  return (await parseWarnings(JSON.stringify(changes.map((fields) => ({ ...WARNING_ROW, ...fields }))))).rows;
}

test.each(['', '[]'])('the body %j means no warnings', async (body) => {
  expect((await parseWarnings(body)).rows).toEqual([]);
});

test('converts an outline to a closed ring with longitude first', async () => {
  expect((await parseRows({}))[0].polygons.map((ring) => ring.join(' '))).toEqual([
    '-21,64 -20,64 -20,63.5 -21,64',
  ]);
});

test('keeps a warning whose outline is unreadable', async () => {
  expect(await parseRows({ polygon: ['north coast'] })).toMatchObject([{ level: 'red', polygons: [] }]);
});

test('discards the whole outline when one of its rings is unreadable', async () => {
  const polygon = [...WARNING_ROW.polygon, '65,-21 65, 66,-20'];
  expect(await parseRows({ polygon })).toMatchObject([{ polygons: [] }]);
});

test('a warning without an onset starts when it was sent', async () => {
  expect(await parseRows({ onset: null, sent: '2027-01-15T09:00:00-00:00' })).toMatchObject([
    { validFromMs: Date.UTC(2027, 0, 15, 9) },
  ]);
});

test('keeps a warning without an expiry', async () => {
  expect(await parseRows({ expires: null })).toMatchObject([{ validToMs: null }]);
});

test('keeps different warnings without an identifier', async () => {
  expect(
    await parseRows({ identifier: null, headline_en: 'Wind' }, { identifier: null, headline_en: 'Snow' }),
  ).toHaveLength(2);
});

test('uses the event as the headline when there is none', async () => {
  expect(await parseRows({ event_en: 'Wind' })).toMatchObject([{ headline: { en: 'Wind' } }]);
});

test('takes the level from the severity when the colour is missing', async () => {
  expect(await parseRows({ parameter: null, severity: 'Severe' })).toMatchObject([{ level: 'orange' }]);
});

test('keeps a warning whose response type is AllClear', async () => {
  expect(await parseRows({ responsetype: ['AllClear'] })).toHaveLength(1);
});

test('keeps each area of one message', async () => {
  expect(await parseRows({}, { area_id: 3 })).toHaveLength(2);
});

test('does not read a response without any valid row as no warnings', async () => {
  await expect(parseRows({ expires: 'tomorrow' })).rejects.toMatchObject({ reason: 'invalid' });
});
