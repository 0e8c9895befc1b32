import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { BuildError } from '@/map-builder/pipeline/stage';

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

/** A directory of GeoTIFF tiles, which takes precedence over `SOURCE_FILES.dem`. */
export const DEM_TILES_DIRECTORY = 'dem';

export type SourceName = keyof typeof SOURCE_FILES;

/** A missing or invalid source. */
export class SourceError extends BuildError {
  override name = 'SourceError';

  constructor(path: string, reason: string) {
    super(`Cannot read source ${path}: ${reason}`);
  }
}

export function getSourcePath(sourcesDirectory: string, sourceName: SourceName): string {
  const demTilesPath = join(sourcesDirectory, DEM_TILES_DIRECTORY);
  if (sourceName === 'dem' && existsSync(demTilesPath)) return demTilesPath;
  return join(sourcesDirectory, SOURCE_FILES[sourceName]);
}

function describeReadFailure(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  const { code, message } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' ? 'the file does not exist' : (message ?? String(error));
}

/** Runs `parse` on `path`, and converts any failure to a SourceError that names the file. */
export async function readSourcePath<Data>(
  path: string,
  parse: (path: string) => Promise<Data>,
): Promise<Data> {
  try {
    return await parse(path);
  } catch (error) {
    throw error instanceof SourceError ? error : new SourceError(path, describeReadFailure(error));
  }
}

export function readSource<Data>(
  sourcesDirectory: string,
  sourceName: SourceName,
  parse: (path: string) => Promise<Data>,
): Promise<Data> {
  return readSourcePath(getSourcePath(sourcesDirectory, sourceName), parse);
}
