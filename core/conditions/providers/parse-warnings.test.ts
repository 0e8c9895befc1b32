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
