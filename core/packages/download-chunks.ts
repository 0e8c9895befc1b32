import { Mutex } from 'async-mutex';
import { throwIfAborted } from '@/core/async/abort';
import { settleAll } from '@/core/async/settle-all';
import { copyVerifiedChunk } from './chunk-files';
import { listChunks, listFiles, type StoredChunk } from './manifest';
import type { DownloadContext } from './package-context';
import { getChunkDirectory } from './package-paths';
import { createMismatchError, requestChunk, retryWithBackoff } from './request-chunk';
import { createTransferMeter } from './transfer-meter';

/** Writes each chunk into its file and records it as verified. No write is pending when this settles. */
export async function downloadChunks(context: DownloadContext, chunks: StoredChunk[]): Promise<void> {
  const { packageId, store, fileSystem, clock, policy, signal } = context;
  const meter = createTransferMeter(clock, (transfer) => store.dispatch({ type: 'progressed', transfer }));
  const installedChunks = listFiles(store.getState().installed).flatMap(listChunks);
  const installedChunksByHash = new Map(installedChunks.map((chunk) => [chunk.sha256, chunk]));
  const copyMutex = new Mutex();
  const queue = [...chunks];

  /** Only one chunk is in memory at a time. */
  function copyChunk(source: StoredChunk, destination: StoredChunk): Promise<boolean> {
    return copyMutex.runExclusive(() => copyVerifiedChunk(context, source, destination));
  }

  async function fetchChunk(temporaryChunk: StoredChunk, chunk: StoredChunk): Promise<void> {
    try {
      await requestChunk(context, temporaryChunk, (bytes) => meter.recordProgress(chunk.id, bytes));
      if (!(await copyChunk(temporaryChunk, chunk))) throw await createMismatchError(context, temporaryChunk);
    } catch (error) {
      meter.removeChunk(chunk.id);
      throw error;
    }
  }

  /** A killed process can leave a complete temporary chunk, and the installed version can hold the same bytes. */
  async function reuseLocalChunk(temporaryChunk: StoredChunk, chunk: StoredChunk): Promise<boolean> {
    for (const source of [temporaryChunk, installedChunksByHash.get(chunk.sha256)]) {
      if (source && (await copyChunk(source, chunk))) return true;
    }
    return false;
  }

  async function installChunk(chunk: StoredChunk): Promise<void> {
    throwIfAborted(signal);
    const temporaryChunk = { ...chunk, path: `${getChunkDirectory(packageId)}/${chunk.id}`, offset: 0 };
    if (!(await reuseLocalChunk(temporaryChunk, chunk)))
      await retryWithBackoff(context, () => fetchChunk(temporaryChunk, chunk));
    store.dispatch({ type: 'chunkVerified', chunk });
    meter.removeChunk(chunk.id);
    // The temporary chunk outlives this write, so a kill at any point loses no verified bytes.
    await store.saveState();
    await fileSystem.deletePath(temporaryChunk.path);
  }

  async function drainQueue(): Promise<void> {
    try {
      for (let chunk = queue.shift(); chunk; chunk = queue.shift()) await installChunk(chunk);
    } catch (error) {
      queue.length = 0;
      throw error;
    }
  }

  await settleAll(Array.from({ length: policy.concurrentChunkCount }, drainQueue));
}
