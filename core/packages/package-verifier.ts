import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { isExtractionIntact } from './archive';
import { readVerifiedChunk } from './chunk-files';
import { listChunks, listFiles, type StoredFile } from './manifest';
import type { PackageContext } from './package-context';
import { getContentPath, isArchive } from './package-paths';

const SIZE_CHECK_INTERVAL_MS = 5000;
/** Hashing gigabytes costs battery, and a renderer error can recur for reasons other than damage. */
const CHECKSUM_INTERVAL_MS = 3_600_000;

type FileCheck = (context: PackageContext, file: StoredFile) => Promise<boolean>;

async function hasExpectedSize(
  { fileSystem }: PackageContext,
  { path, sizeBytes }: StoredFile,
): Promise<boolean> {
  if ((await fileSystem.getFileSize(path)) !== sizeBytes) return false;
  return !isArchive(path) || (await fileSystem.listDirectory(getContentPath(path))).length > 0;
}

async function hasExpectedContent(context: PackageContext, file: StoredFile): Promise<boolean> {
  for (const chunk of listChunks(file)) {
    await yieldToEventLoop();
    if (!(await readVerifiedChunk(context, chunk))) return false;
  }
  return !isArchive(file.path) || isExtractionIntact(context.fileSystem, file.path);
}

/** Returns a function that applies `checkFile` to an installed version at most once in `intervalMs`. */
function createThrottledCheck(
  context: PackageContext,
  checkFile: FileCheck,
  intervalMs: number,
): () => Promise<void> {
  const { store, clock } = context;
  let lastRun = { installed: store.getState().installed, timeMs: -Infinity };

  return async () => {
    const { installed, damagedPaths } = store.getState();
    const isRecent = lastRun.installed === installed && clock.getTimeMs() - lastRun.timeMs < intervalMs;
    if (isRecent || damagedPaths.length > 0) return;
    lastRun = { installed, timeMs: clock.getTimeMs() };

    const paths: string[] = [];
    for (const file of listFiles(installed)) {
      if (!(await checkFile(context, file).catch(() => false))) paths.push(file.path);
    }
    if (paths.length === 0) return;
    store.dispatch({ type: 'damageFound', paths });
    await store.trySaveState();
  };
}

/** Both checks record damaged files in the store, and never reject. */
export interface PackageVerifier {
  checkSizes(): Promise<void>;
  /** Concurrent calls share one run. */
  verifyFiles(): Promise<void>;
}

export function createPackageVerifier(context: PackageContext): PackageVerifier {
  const checkSizes = createThrottledCheck(context, hasExpectedSize, SIZE_CHECK_INTERVAL_MS);
  const checkContents = createThrottledCheck(context, hasExpectedContent, CHECKSUM_INTERVAL_MS);
  let verification: Promise<void> | null = null;

  async function runVerification(): Promise<void> {
    await checkSizes();
    await checkContents();
    verification = null;
  }

  return { checkSizes, verifyFiles: () => (verification ??= runVerification()) };
}
