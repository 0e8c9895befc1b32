import { chunk } from 'es-toolkit/array';
import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import { settleAll, throwIfAborted, yieldToUi } from '@/core/async/scheduling';
import type { PackageAdapters } from './package-context';
import { PackageError } from './package-error';
import { getContentPath } from './package-paths';

type ArchiveAdapters = Pick<PackageAdapters, 'fileSystem' | 'appState'>;

const MAX_EXTRACTED_BYTES = 100_000_000;
const MAX_ENTRY_COUNT = 5000;
/** Most entries are empty glyph ranges, and a yield after each one would cost a frame. */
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
  { fileSystem, appState }: ArchiveAdapters,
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
    await yieldToUi(appState);
  }
}

export function extractArchive(
  adapters: ArchiveAdapters,
  archivePath: string,
  signal: AbortSignal,
): Promise<void> {
  return visitEntries(adapters, archivePath, async (path, bytes) => {
    throwIfAborted(signal);
    await adapters.fileSystem.writeFile(path, bytes);
  });
}

export async function isExtractionIntact(adapters: ArchiveAdapters, archivePath: string): Promise<boolean> {
  let isIntact = true;
  await visitEntries(adapters, archivePath, async (path, expected) => {
    const actual = await adapters.fileSystem.readFile(path).catch(() => null);
    isIntact &&=
      actual?.length === expected.length && actual.every((byte, index) => byte === expected[index]);
  });
  return isIntact;
}
