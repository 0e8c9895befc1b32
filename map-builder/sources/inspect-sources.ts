import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { devNull } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { SourcesManifest } from '@/core/packages/catalog';
import { openDemRaster } from './dem-raster';
import { readSource, readSourcesManifest, SOURCE_FILES, type SourceName } from './source-files';

const OPTIONAL_SOURCE_NAMES: SourceName[] = ['trails'];

async function assertFileIntact(path: string): Promise<void> {
  const stats = await stat(path);
  if (stats.isFile() && stats.size === 0) throw new Error('the file is empty');
  if (!path.endsWith('.gz')) return;
  await pipeline(
    createReadStream(path),
    createGunzip({ chunkSize: 2 ** 20 }),
    createWriteStream(devNull),
  ).catch((error: Error) => {
    throw new Error(`expected a complete gzip file (${error.message})`);
  });
}

/**
 * Finds missing, empty and truncated sources before any stage has spent time. Returns the manifest, with the
 * resolution that the DEM really has.
 */
export async function inspectSources(sourcesDirectory: string): Promise<SourcesManifest> {
  for (const sourceName of Object.keys(SOURCE_FILES) as SourceName[])
    if (!OPTIONAL_SOURCE_NAMES.includes(sourceName))
      await readSource(sourcesDirectory, sourceName, assertFileIntact);
  const { cellSizeM } = await openDemRaster(sourcesDirectory);
  return {
    ...(await readSourcesManifest(sourcesDirectory)),
    demResolutionM: Number(cellSizeM.toPrecision(3)),
  };
}
