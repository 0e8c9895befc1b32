import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { FeedResult } from '@/core/conditions/feed';
import type { Observation, WeatherStation } from '@/core/conditions/weather-records';
import { FIELDS, findLatestTime, parseJsonRows } from './parse-rows';

/** A reading outside the physically possible range is a sensor fault, and becomes null. */
function createReadingSchema(minValue: number, maxValue: number): z.ZodType<number | null> {
  return z.number().min(minValue).max(maxValue).nullable().catch(null);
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
    t: createReadingSchema(-60, 50),
    f: createReadingSchema(0, 100),
    fg: createReadingSchema(0, 120),
    d: createReadingSchema(0, 360),
    r: createReadingSchema(0, 500),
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

export async function parseObservations(text: string): Promise<FeedResult<Observation>> {
  const { rows, skippedRowCount } = await parseJsonRows(text, observationSchema);
  return { rows, skippedRowCount, exportedAtMs: findLatestTime(rows.map(({ timeMs }) => timeMs)) };
}
