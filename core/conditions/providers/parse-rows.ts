import { z, type ZodType } from 'zod';
import { mapInSlices } from '@/core/async/map-in-slices';
import { createFormatError } from './provider-error';

export interface ParsedRows<Row> {
  rows: Row[];
  skippedRowCount: number;
}

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** Parses ISO 8601 to epoch milliseconds, or NaN. A time without a zone is Iceland's, which is UTC. */
export function parseProviderTime(text: string): number {
  const match = TIME_PATTERN.exec(text);
  return match ? Date.parse(`${match[1]}T${match[2]}${match[3] ?? 'Z'}`) : NaN;
}

export function findLatestTime(timesMs: (number | null)[]): number | null {
  const knownTimesMs = timesMs.filter((timeMs) => timeMs !== null);
  return knownTimesMs.length > 0 ? Math.max(...knownTimesMs) : null;
}

const timeSchema = z.string().transform(parseProviderTime).pipe(z.number());

/** Schemas of the fields that several feeds share. An invalid optional field does not invalidate its row. */
export const FIELDS = {
  time: timeSchema,
  optionalTime: timeSchema.nullable().catch(null),
  optionalText: z.string().trim().catch(''),
  optionalNumber: z.number().nullable().catch(null),
  /** Iceland and its waters. */
  lat: z.number().min(62).max(68),
  lon: z.number().min(-27).max(-11),
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createFormatError('JSON', text);
  }
}

/** Skips invalid rows. A response in which no row is valid has changed its format, so it is an error. */
export async function parseJsonRows<Row>(text: string, rowSchema: ZodType<Row>): Promise<ParsedRows<Row>> {
  const values = parseJson(text);
  if (!Array.isArray(values)) throw createFormatError('a JSON array', text);

  const results = await mapInSlices(values, (value) => rowSchema.safeParse(value));
  const rows = results.filter((result) => result.success).map(({ data }) => data);
  if (rows.length === 0 && values.length > 0) throw createFormatError('at least one valid row', text);
  return { rows, skippedRowCount: values.length - rows.length };
}
