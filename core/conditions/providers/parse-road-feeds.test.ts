import { toBaseSegmentId } from '@/core/conditions/road-status';
import { parseRoadNotices, parseRoadReports, parseWebcams } from './parse-road-feeds';

const CONDITION_ROW = {
  IdButur: 123450037,
  StuttNafnButs: 'Heiði',
  FulltNafnButs: ' Heiðarvegur: Á - Fell ',
  AstandYfirbord: 'GREIDFAERT',
  AstandVidbotaruppl: null,
  AstandLysing: 'Greiðfært',
  AstandLysingEn: 'Easily passable',
  Snjomokstursregla: '7X',
  DagsKeyrtUt: '2027-01-15T11:58:00Z',
};
const NOTICE_ROW = { IdPunktur: 1, IdButur: 123450037, Breidd: 65, Lengd: -18, Astand: 'ANNAD' };
const WEBCAM_ROW = {
  Maelist_nr: 1,
  Myndavel: 'Heiði',
  Breidd: 64,
  Lengd: -21,
  Slod: 'https://www.vegagerdin.is/a.jpg',
};

function formatRows(template: object, ...changes: object[]) {
  return JSON.stringify(changes.map((fields) => ({ ...template, ...fields })));
}

async function parseReport(fields: object) {
  return (await parseRoadReports(formatRows(CONDITION_ROW, fields))).rows[0];
}

describe('road reports', () => {
  test.each([
    ['GREIDFAERT', null, 'open'],
    ['GREIDFAERT', 'ALLUR_AKSTUR_BANN', 'closed'],
    [null, 'ALLUR_AKSTUR_BANN', 'closed'],
    ['GREIDFAERT', 'STORHRID', 'difficult'],
    ['GREIDFAERT', 'NYR_KODI', 'unknown'],
    ['HALKA', 'NYR_KODI', 'difficult'],
    ['OFAERT_VEDUR', null, 'impassable'],
    ['LOKAD', null, 'closed'],
    ['EKKI_I_THJONUSTU', null, 'unknown'],
    ['NYR_KODI', null, 'unknown'],
    ['', null, 'unknown'],
  ])('surface %j with additional code %j is %s', async (AstandYfirbord, AstandVidbotaruppl, expected) => {
    expect((await parseReport({ AstandYfirbord, AstandVidbotaruppl })).status).toBe(expected);
  });

  test.each(['AstandYfirbord', 'AstandVidbotaruppl'])(
    'reads "mountain vehicles only" from %s',
    async (field) => {
      expect(await parseReport({ [field]: 'FAERT_FJALLABILUM' })).toMatchObject({
        status: 'difficult',
        isMountainVehiclesOnly: true,
      });
    },
  );

  test('matches a segment whose id has an older version', async () => {
    expect((await parseReport({ IdButur: 506070037 })).segmentId).toBe(toBaseSegmentId(506070036));
  });

  test('appends an axle limit to the provider’s words', async () => {
    expect((await parseReport({ AsthungiLysing: '5 tonn' })).note.en).toBe('Easily passable · 5 tonn');
  });

  test('keeps the more severe of two rows for one segment', async () => {
    const { rows } = await parseRoadReports(formatRows(CONDITION_ROW, {}, { AstandYfirbord: 'LOKAD' }, {}));
    expect(rows).toMatchObject([{ status: 'closed' }]);
  });

  test('skips and counts bad rows', async () => {
    expect(
      await parseRoadReports(formatRows(CONDITION_ROW, { IdButur: 'x' }, {}, { AstandYfirbord: null })),
    ).toMatchObject({
      rows: [{ name: 'Heiðarvegur: Á - Fell' }],
      skippedRowCount: 2,
    });
  });

  test.each([
    ['HTML', '<!doctype html><title>Sign in</title>'],
    ['truncated JSON', formatRows(CONDITION_ROW, {}, {}).slice(0, -20)],
    ['an error object', '{"message":"No data"}'],
    ['an empty body', ''],
    ['rows of another format', '[{"id":1},null]'],
  ])('rejects %s', async (_, body) => {
    await expect(parseRoadReports(body)).rejects.toMatchObject({ reason: 'invalid' });
  });
});

describe('road notices', () => {
  async function parseNotice(fields: object) {
    return (await parseRoadNotices(formatRows(NOTICE_ROW, fields))).rows[0];
  }

  test('a notice without English text falls back to the Icelandic', async () => {
    expect((await parseNotice({ Aths: 'Brúin er lokuð', AthsEn: null })).text.en).toBe('Brúin er lokuð');
  });

  test.each([{ IdPunktur: null }, { Breidd: null }, { Breidd: 0, Lengd: 0 }, { GildirTil: 'later' }])(
    'a driving ban with %j still closes its segment',
    async (fields) => {
      expect(await parseNotice({ Astand: 'ALLUR_AKSTUR_BANN', ...fields })).toMatchObject({
        segmentId: '12345',
        isClosure: true,
        validToMs: null,
      });
    },
  );

  test.each([
    [{ Astand: 'LOKAD' }, true],
    [{ AthsEn: 'A landslide fell overnight. The road is closed.' }, true],
    [{ AthsEn: 'Road closed because of flooding' }, true],
    [{ Aths: 'Vegurinn er lokaður vegna skriðu.' }, true],
    [{ AthsEn: 'The road is closed to lorries.' }, false],
    [{ AthsEn: 'One lane of the road is closed.' }, false],
    [{ Aths: 'Vegurinn er lokaður vörubílum.' }, false],
    [{ Astand: 'NYR_KODI' }, false],
  ])('a notice with %j is a closure: %s', async (fields, expected) => {
    expect((await parseNotice(fields)).isClosure).toBe(expected);
  });

  test.each([
    ['2026-07-02T06:00:00Z', true],
    ['2026-07-09T06:00:00Z', false],
  ])('a closure tonight whose notice expires at %s applies in advance: %s', async (expiry, expected) => {
    const notice = await parseNotice({
      AthsEn: 'The road will be closed tonight.',
      DagsKeyrtUt: '2026-07-01T12:00:00Z',
      GildirTil: expiry,
    });
    expect(notice.isClosure).toBe(expected);
  });

  test('keeps one point’s row for each segment', async () => {
    const { rows } = await parseRoadNotices(formatRows(NOTICE_ROW, {}, { IdButur: 678900037 }));
    expect(rows.map(({ segmentId }) => segmentId)).toEqual(['12345', '67890']);
  });

  test('skips a notice that has neither a segment nor a position', async () => {
    const body = formatRows(NOTICE_ROW, {}, { IdButur: null, Breidd: null });
    expect((await parseRoadNotices(body)).skippedRowCount).toBe(1);
  });
});

describe('webcams', () => {
  test('are listed once each, over HTTPS, in a fixed order', async () => {
    const { rows } = await parseWebcams(
      formatRows(WEBCAM_ROW, { Slod: 'http://www.vegagerdin.is/b.jpg' }, {}, {}),
    );
    expect(rows.map(({ id }) => id)).toEqual([
      'https://www.vegagerdin.is/a.jpg',
      'https://www.vegagerdin.is/b.jpg',
    ]);
  });

  test('without a site number are grouped by name', async () => {
    expect((await parseWebcams(formatRows(WEBCAM_ROW, { Maelist_nr: null }))).rows[0].siteId).toBe('Heiði');
  });

  test.each(['https://example.test/a.jpg', 'https://vegagerdin.is.example.test/a.jpg', 'a.jpg'])(
    'skip the image URL %s',
    async (Slod) => {
      expect((await parseWebcams(formatRows(WEBCAM_ROW, {}, { Slod }))).skippedRowCount).toBe(1);
    },
  );
});
