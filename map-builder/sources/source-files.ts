import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { sourcesManifestSchema, type SourcesManifest } from '@/core/packages/catalog';

/** Entries of a sources directory. */
export const SOURCE_FILES = {
  manifest: 'sources.json',
  osm: 'iceland.osm.pbf',
  dem: 'dem.tif',
  land: 'land.geojson.gz',
  municipalities: 'municipalities.geojson.gz',
  placeNames: 'ornefni.geojson.gz',
  addresses: 'stadfangaskra.csv.gz',
  roadSegments: 'road-segments.geojson.gz',
  /** An optional directory of GPX and GeoJSON files. */
  trails: 'trails',
} as const;

export type SourceName = keyof typeof SOURCE_FILES;

/** A missing or invalid source. The command prints its message without a stack trace. */
export class SourceError extends Error {
  override name = 'SourceError';

  constructor(path: string, reason: string) {
    super(`Cannot read source ${path}: ${reason}`);
  }
}

/** Runs `parse` on a source's path, and converts any failure to a SourceError that names the file. */
export async function readSource<Data>(
  sourcesDirectory: string,
  sourceName: SourceName,
  parse: (path: string) => Promise<Data>,
): Promise<Data> {
  const path = join(sourcesDirectory, SOURCE_FILES[sourceName]);
  try {
    return await parse(path);
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError(
      path,
      error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message,
    );
  }
}

export function readSourcesManifest(sourcesDirectory: string): Promise<SourcesManifest> {
  return readSource(sourcesDirectory, 'manifest', async (path) =>
    sourcesManifestSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(path)))),
  );
}
