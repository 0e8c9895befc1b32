import { throwIfAborted } from '@/core/async/abort';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import { extractArchive } from './archive';
import { MAX_CHUNK_BYTES, sumSizes } from './catalog';
import { readVerifiedChunk } from './chunk-files';
import { downloadChunks } from './download-chunks';
import { getRequiredFreeBytes, listNewFiles, type DownloadPlan } from './download-plan';
import { listChunks, listFiles, type StoredChunk } from './manifest';
import type { DownloadContext, PackageContext } from './package-context';
import { PackageError, type FailureReason } from './package-error';
import { getChunkDirectory, getContentPath, getPackageDirectory, isArchive } from './package-paths';

/** Deletes whatever belongs to neither the installed version nor the current download. */
export async function deleteUnreferencedFiles({
  packageId,
  store,
  fileSystem,
}: PackageContext): Promise<void> {
  const directory = getPackageDirectory(packageId);
  const paths = (await fileSystem.listDirectory(directory)).map((name) => `${directory}/${name}`);
  const { installed, download } = store.getState();
  const referencedPaths = [installed, download]
    .flatMap(listFiles)
    .flatMap(({ path }) => [path, getContentPath(path)]);
  if (download) referencedPaths.push(getChunkDirectory(packageId));
  for (const path of paths) {
    if (!referencedPaths.includes(path)) await fileSystem.deletePath(path);
  }
}

async function assertFreeSpace({ fileSystem }: PackageContext, chunks: StoredChunk[]): Promise<void> {
  const requiredBytes = getRequiredFreeBytes(sumSizes(chunks));
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes)
    throw new PackageError('insufficientSpace', `Expected ${requiredBytes} free bytes, got ${freeBytes}`);
}

/** Reads the written chunks back, because a power loss can discard writes that were already recorded. */
async function findInvalidChunks(context: DownloadContext, chunks: StoredChunk[]): Promise<StoredChunk[]> {
  const { store, signal } = context;
  throwIfAborted(signal);
  store.dispatch({ type: 'verificationStarted' });
  const invalidChunks: StoredChunk[] = [];
  for (const chunk of chunks) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    if (!(await readVerifiedChunk(context, chunk))) invalidChunks.push(chunk);
  }
  if (invalidChunks.length > 0)
    store.dispatch({ type: 'chunksInvalidated', chunkIds: invalidChunks.map(({ id }) => id) });
  return invalidChunks;
}

/** Downloads, verifies and extracts the plan's new files. The installed version is never modified. */
export async function writePackageFiles(context: DownloadContext, plan: DownloadPlan): Promise<void> {
  const files = listNewFiles(plan);
  const chunks = files.flatMap(listChunks);
  const missingChunks = chunks.filter(({ id }) => !plan.verifiedChunks[id]);
  await assertFreeSpace(context, missingChunks);
  await downloadChunks(context, missingChunks);

  const invalidChunks = await findInvalidChunks(context, chunks);
  await downloadChunks(context, invalidChunks);
  const [unwritableChunk] = await findInvalidChunks(context, invalidChunks);
  if (unwritableChunk)
    throw new PackageError('storage', `Chunk ${unwritableChunk.id}: invalid after two writes`);

  for (const { path } of files) {
    if (isArchive(path)) await extractArchive(context.fileSystem, path, context.signal);
  }
}

/** Native storage errors have no portable code, so a full disk is recognised by the free space. */
export async function getFailureReason(
  { fileSystem }: PackageContext,
  error: unknown,
): Promise<FailureReason> {
  if (error instanceof PackageError) return error.reason;
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
  return freeBytes < MAX_CHUNK_BYTES ? 'insufficientSpace' : 'storage';
}
