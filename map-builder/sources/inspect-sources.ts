import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { devNull } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { sourcesManifestSchema, type SourcesManifest } from '@/core/packages/catalog';
import { BuildError } from '@/map-builder/pipeline/stage';
import { openDemRaster } from './dem-raster';
import { readSource, SOURCE_FILES, type SourceName } from './source-files';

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

/** Reports every faulty source at once. */
async function assertSourcesIntact(sourcesDirectory: string): Promise<void> {
  if (!statSync(sourcesDirectory, { throwIfNoEntry: false })?.isDirectory())
    throw new BuildError(`Cannot read the sources: ${sourcesDirectory} is not a directory`);
  const failures: string[] = [];
  for (const sourceName of Object.keys(SOURCE_FILES) as SourceName[]) {
    if (OPTIONAL_SOURCE_NAMES.includes(sourceName)) continue;
    await readSource(sourcesDirectory, sourceName, assertFileIntact).catch((error: Error) =>
      failures.push(error.message),
    );
  }
  if (failures.length > 0) throw new BuildError(failures.join('\n'));
}

/**
 * Finds missing, empty and truncated sources before any stage starts. Returns the manifest, with the DEM's own
 * cell size as `demResolutionM`.
 */
export async function inspectSources(sourcesDirectory: string): Promise<SourcesManifest> {
  await assertSourcesIntact(sourcesDirectory);
  const { cellSizeM } = await openDemRaster(sourcesDirectory);
  return readSource(sourcesDirectory, 'manifest', async (path) => {
    const fields = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
    return sourcesManifestSchema.parse({ ...fields, demResolutionM: Number(cellSizeM.toPrecision(3)) });
  });
}
