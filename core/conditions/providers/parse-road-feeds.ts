import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { FeedResult } from '@/core/conditions/feed';
import { createLocalizedText } from '@/core/conditions/localized-text';
import {
  ROAD_STATUS_ORDER,
  type RoadNotice,
  type RoadReport,
  type Webcam,
} from '@/core/conditions/road-records';
import { toBaseSegmentId } from '@/core/conditions/road-status';
import { isClosureNotice } from './closure-notice';
import { FIELDS, findLatestTime, parseJsonRows } from './parse-rows';
import { DRIVING_BAN_CODE, MOUNTAIN_VEHICLES_CODE, parseRoadStatus, UNPLOUGHED_CODE } from './road-codes';

const { optionalNumber, optionalText, optionalTime } = FIELDS;
const segmentIdSchema = z.number().min(10_000).transform(toBaseSegmentId);

const conditionRowSchema = z
  .object({
    IdButur: segmentIdSchema,
    StuttNafnButs: optionalText,
    FulltNafnButs: optionalText,
    AstandYfirbord: z.string().trim().nullable().catch(null),
    AstandVidbotaruppl: optionalText,
    AstandLysing: optionalText,
    AstandLysingEn: optionalText,
    FrkvLysing: optionalText,
    FrkvLysingEn: optionalText,
    AsthungiLysing: optionalText,
    AsthungiLysingEn: optionalText,
    Snjomokstursregla: optionalText,
    DagsKeyrtUt: optionalTime,
  })
  .refine((row) => row.AstandYfirbord !== null || row.AstandVidbotaruppl === DRIVING_BAN_CODE);

const noticeRowSchema = z
  .object({
    IdButur: segmentIdSchema.nullable().catch(null),
    Breidd: FIELDS.lat.nullable().catch(null),
    Lengd: FIELDS.lon.nullable().catch(null),
    Astand: optionalText,
    Lysing: optionalText,
    LysingEn: optionalText,
    Aths: optionalText,
    AthsEn: optionalText,
    GildirTil: optionalTime,
    DagsKeyrtUt: optionalTime,
  })
  .refine((row) => row.IdButur !== null || (row.Breidd !== null && row.Lengd !== null));

const webcamRowSchema = z.object({
  Maelist_nr: optionalNumber,
  Myndavel: z.string().trim().min(1),
  Skyring: optionalText,
  Breidd: FIELDS.lat,
  Lengd: FIELDS.lon,
  // The app requests these URLs, so they must stay on the provider's own domain.
  Slod: z
    .string()
    .trim()
    .regex(/^https?:\/\/([a-z0-9-]+\.)*vegagerdin\.is\//),
});

function toRoadReport(row: z.infer<typeof conditionRowSchema>): RoadReport {
  const noteParts = [
    createLocalizedText(row.AstandLysing, row.AstandLysingEn),
    createLocalizedText(row.FrkvLysing, row.FrkvLysingEn),
    createLocalizedText(row.AsthungiLysing, row.AsthungiLysingEn),
  ].filter((part) => part.is !== '');
  return {
    segmentId: row.IdButur,
    name: row.FulltNafnButs || row.StuttNafnButs,
    status: parseRoadStatus(row.AstandYfirbord ?? '', row.AstandVidbotaruppl),
    isMountainVehiclesOnly: [row.AstandYfirbord, row.AstandVidbotaruppl].includes(MOUNTAIN_VEHICLES_CODE),
    isUnploughed: row.Snjomokstursregla.includes(UNPLOUGHED_CODE),
    note: { is: noteParts.map(({ is }) => is).join(' · '), en: noteParts.map(({ en }) => en).join(' · ') },
  };
}

/** Parses `faerd2017_1`. When rows share a base id, the most severe one is kept. */
export async function parseRoadReports(text: string): Promise<FeedResult<RoadReport>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, conditionRowSchema);
  const reports = rows.map(toRoadReport);
  const reportsBySeverity = ROAD_STATUS_ORDER.flatMap((status) =>
    reports.filter((report) => report.status === status),
  );
  return {
    rows: uniqBy(reportsBySeverity, ({ segmentId }) => segmentId),
    skippedRowCount,
    exportedAtMs: findLatestTime(rows.map((row) => row.DagsKeyrtUt)),
  };
}

/** Parses `faerdpunktar2017_1`. */
export async function parseRoadNotices(text: string): Promise<FeedResult<RoadNotice>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, noticeRowSchema);
  const notices = rows.map((row, index) => ({
    id: String(index),
    segmentId: row.IdButur,
    lat: row.Breidd,
    lon: row.Lengd,
    isClosure: isClosureNotice({
      code: row.Astand,
      texts: [row.Aths, row.AthsEn],
      remainingValidityMs:
        row.GildirTil === null || row.DagsKeyrtUt === null ? null : row.GildirTil - row.DagsKeyrtUt,
    }),
    title: createLocalizedText(row.Lysing, row.LysingEn),
    text: createLocalizedText(row.Aths, row.AthsEn),
    validToMs: row.GildirTil,
  }));
  return {
    rows: notices,
    skippedRowCount,
    exportedAtMs: findLatestTime(rows.map((row) => row.DagsKeyrtUt)),
  };
}

/** Parses `vefmyndavelar2014_1`. Rows are sorted by URL, which fixes the order of the image requests. */
export async function parseWebcams(text: string): Promise<FeedResult<Webcam>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, webcamRowSchema);
  const webcams = rows.map((row) => ({
    id: row.Slod.replace(/^http:/, 'https:'),
    siteId: String(row.Maelist_nr ?? row.Myndavel),
    name: row.Myndavel,
    description: row.Skyring,
    lat: row.Breidd,
    lon: row.Lengd,
  }));
  return {
    rows: uniqBy(webcams, ({ id }) => id).sort((first, second) => (first.id < second.id ? -1 : 1)),
    skippedRowCount,
    exportedAtMs: null,
  };
}
