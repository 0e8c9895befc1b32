import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { FeedResult } from '@/core/conditions/feed';
import type { Observation, WeatherStation } from '@/core/conditions/weather-records';
import { FIELDS, findLatestTime, parseJsonRows } from './parse-rows';
import { READING_RANGES, type ReadingRange } from './reading-ranges';

function createReadingSchema({ min, max }: ReadingRange): z.ZodType<number | null> {
  return z.number().min(min).max(max).nullable().catch(null);
}

const stationSchema = z
  .object({
    station: z.int().positive(),
    name: z.string().trim().min(1),
    lat: FIELDS.lat,
    lon: FIELDS.lon,
    ele: FIELDS.optionalNumber,
  })
  .transform(({ station, ele, ...row }): WeatherStation => ({
    ...row,
    id: String(station),
    elevationM: ele,
  }));

const observationSchema = z
  .object({
    station: z.int().positive(),
    time: FIELDS.time,
    t: createReadingSchema(READING_RANGES.tempC),
    f: createReadingSchema(READING_RANGES.windMs),
    fg: createReadingSchema(READING_RANGES.gustMs),
    d: createReadingSchema(READING_RANGES.windDirDeg),
    r: createReadingSchema(READING_RANGES.precipMm),
  })
  .transform((row): Observation => ({
    stationId: String(row.station),
    timeMs: row.time,
    tempC: row.t,
    windMs: row.f,
    gustMs: row.fg,
    // North is 360, so 0 means that there is no direction.
    windDirDeg: row.d === 0 ? null : row.d,
    precipMm: row.r,
  }));

export async function parseStations(text: string): Promise<FeedResult<WeatherStation>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, stationSchema);
  return { rows: uniqBy(rows, ({ id }) => id), skippedRowCount, exportedAtMs: null };
}

/** Omits a row without any reading, so that its station shows its forecast instead. */
export async function parseObservations(text: string): Promise<FeedResult<Observation>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, observationSchema);
  const observations = rows.filter(({ tempC, windMs, gustMs, precipMm }) =>
    [tempC, windMs, gustMs, precipMm].some((reading) => reading !== null),
  );
  return {
    rows: observations,
    skippedRowCount,
    exportedAtMs: findLatestTime(observations.map(({ timeMs }) => timeMs)),
  };
}
