import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RawFix } from '@/core/adapters';
import { REFERENCE_DATA_DIRECTORY } from '@/dev/paths';
import { createFixAt } from './synthetic-fixes';

/** Reads a real GPS recording from the reference data. Recordings have no accuracy, speed or course. */
export function readRecordedFixes(trackName: string): RawFix[] {
  const csv = readFileSync(join(REFERENCE_DATA_DIRECTORY, 'tracks', `${trackName}.csv`));
  const rows = parse<Record<'seconds' | 'lat' | 'lon' | 'ele', number>>(csv, { columns: true, cast: true });
  return rows.map(({ seconds, lat, lon, ele }) =>
    createFixAt(seconds, { lat, lon, altitudeM: ele, accuracyM: null }),
  );
}
