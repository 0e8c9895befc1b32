import { chunk } from 'es-toolkit/array';
import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import type { FileSystem } from '@/core/adapters';
import { throwIfAborted } from '@/core/async/abort';
import { settleAll } from '@/core/async/settle-all';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { PackageError } from './package-error';
import { getContentPath } from './package-paths';

const MAX_EXTRACTED_BYTES = 100_000_000;
const MAX_ENTRY_COUNT = 5000;
/** Most entries are empty glyph ranges, and each batch parses the archive's directory again. */
const ENTRIES_PER_BATCH = 24;
const SAFE_PATH_SEGMENT = /^[\w@-][\w@. -]*$/;

function unzipEntries(archive: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch (error) {
    throw new PackageError('invalidPackage', `Archive: ${String(error)}`);
  }
}

function listEntryNames(archive: Uint8Array): string[] {
  const names: string[] = [];
  let extractedBytes = 0;
  unzipEntries(archive, ({ name, originalSize }) => {
    if (!name.endsWith('/')) names.push(name);
    extractedBytes += originalSize;
    return false;
  });
  const unsafeName = names.find(
    (name) => !name.split('/').every((segment) => SAFE_PATH_SEGMENT.test(segment)),
  );
  if (unsafeName !== undefined)
    throw new PackageError('invalidPackage', `Archive: unsafe entry name "${unsafeName}"`);
  if (names.length > MAX_ENTRY_COUNT || extractedBytes > MAX_EXTRACTED_BYTES)
    throw new PackageError(
      'invalidPackage',
      `Archive too large: ${names.length} entries, ${extractedBytes} bytes`,
    );
  return names;
}

/** Calls `visitEntry` with each entry's extraction path and content, yielding to the UI between batches. */
async function visitEntries(
  fileSystem: FileSystem,
  archivePath: string,
  visitEntry: (path: string, bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const archive = await fileSystem.readFile(archivePath);
  const names = listEntryNames(archive);
  for (const batchNames of chunk(names, ENTRIES_PER_BATCH)) {
    const batch = new Set(batchNames);
    const entries = Object.entries(unzipEntries(archive, ({ name }) => batch.has(name)));
    await settleAll(
      entries.map(([name, bytes]) => visitEntry(`${getContentPath(archivePath)}/${name}`, bytes)),
    );
    await yieldToEventLoop();
  }
}

export function extractArchive(
  fileSystem: FileSystem,
  archivePath: string,
  signal: AbortSignal,
): Promise<void> {
  return visitEntries(fileSystem, archivePath, async (path, bytes) => {
    throwIfAborted(signal);
    await fileSystem.writeFile(path, bytes);
  });
}

export async function isExtractionIntact(fileSystem: FileSystem, archivePath: string): Promise<boolean> {
  let isIntact = true;
  await visitEntries(fileSystem, archivePath, async (path, expected) => {
    const actual = await fileSystem.readFile(path).catch(() => null);
    isIntact &&=
      actual?.length === expected.length && actual.every((byte, index) => byte === expected[index]);
  });
  return isIntact;
}
