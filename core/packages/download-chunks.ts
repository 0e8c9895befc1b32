import { Mutex } from 'async-mutex';
import { throwIfAborted } from '@/core/async/abort';
import { settleAll } from '@/core/async/settle-all';
import { copyVerifiedChunk } from './chunk-files';
import { createChunkPrefetcher } from './chunk-prefetcher';
import { listChunks, listFiles, type StoredChunk } from './manifest';
import type { DownloadContext } from './package-context';
import { createMismatchError, requestChunk, retryWithBackoff } from './request-chunk';
import { commitChunk, getTemporaryChunk } from './temporary-chunks';
import { createTransferMeter } from './transfer-meter';

/**
 * Writes each chunk into its file and records it as verified. No write is pending when this settles.
 * Prefetched chunks are also written in order, so disk use exceeds the download's size by only a few chunks.
 */
export async function downloadChunks(context: DownloadContext, chunks: StoredChunk[]): Promise<void> {
  const { store, appState, clock, policy, signal } = context;
  const meter = createTransferMeter(clock, (transfer) => store.dispatch({ type: 'progressed', transfer }));
  const prefetcher = createChunkPrefetcher(context, meter);
  const installedChunks = listFiles(store.getState().installed).flatMap(listChunks);
  const installedChunksByHash = new Map(installedChunks.map((chunk) => [chunk.sha256, chunk]));
  const copyMutex = new Mutex();
  const queue = [...chunks];

  /** Only one chunk is in memory at a time. */
  function copyChunk(source: StoredChunk, destination: StoredChunk): Promise<boolean> {
    return copyMutex.runExclusive(() => copyVerifiedChunk(context, source, destination));
  }

  async function fetchChunk(chunk: StoredChunk): Promise<void> {
    const temporaryChunk = getTemporaryChunk(context, chunk);
    try {
      await requestChunk(context, temporaryChunk, meter);
      if (!(await copyChunk(temporaryChunk, chunk))) throw await createMismatchError(context, temporaryChunk);
    } catch (error) {
      meter.removeChunk(chunk.id);
      throw error;
    }
  }

  /** The bytes can be in a temporary file, after a prefetch or a kill, or in the installed version. */
  async function reuseLocalChunk(chunk: StoredChunk): Promise<boolean> {
    for (const source of [getTemporaryChunk(context, chunk), installedChunksByHash.get(chunk.sha256)]) {
      if (source && (await copyChunk(source, chunk))) return true;
    }
    return false;
  }

  async function installChunk(chunk: StoredChunk): Promise<void> {
    await prefetcher.waitForChunk(chunk);
    throwIfAborted(signal);
    if (!(await reuseLocalChunk(chunk))) await retryWithBackoff(context, () => fetchChunk(chunk));
    meter.removeChunk(chunk.id);
    await commitChunk(context, chunk);
  }

  async function drainQueue(): Promise<void> {
    try {
      for (let chunk = queue.shift(); chunk; chunk = queue.shift()) await installChunk(chunk);
    } catch (error) {
      queue.length = 0;
      throw error;
    }
  }

  const unsubscribe = appState.subscribe((state) => {
    if (state !== 'background') return;
    const remoteChunks = queue.filter(({ sha256 }) => !installedChunksByHash.has(sha256));
    prefetcher.prefetchChunks(remoteChunks.slice(0, policy.prefetchChunkCount));
  });
  try {
    await settleAll(Array.from({ length: policy.concurrentChunkCount }, drainQueue));
  } finally {
    unsubscribe();
    await prefetcher.close();
  }
}
