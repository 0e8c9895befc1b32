import type { StoredChunk } from './manifest';
import type { DownloadContext } from './package-context';
import { requestChunk } from './request-chunk';
import { getTemporaryChunk, isChunkReceived } from './temporary-chunks';
import type { TransferMeter } from './transfer-meter';

/** Requests chunks into their temporary files before they are dequeued. It neither verifies nor retries them. */
interface ChunkPrefetcher {
  prefetchChunks(chunks: StoredChunk[]): void;
  /** Resolves when no prefetch of `chunk` is in progress, whatever its outcome. */
  waitForChunk(chunk: StoredChunk): Promise<void>;
  /** Aborts the requests in progress, and waits for them to settle. */
  close(): Promise<void>;
}

export function createChunkPrefetcher(context: DownloadContext, meter: TransferMeter): ChunkPrefetcher {
  const requestsByChunkId = new Map<string, Promise<void>>();
  const controllers: AbortController[] = [];
  context.signal.addEventListener('abort', abortRequests);

  function abortRequests(): void {
    for (const controller of controllers) controller.abort();
  }

  async function prefetchChunk(chunk: StoredChunk): Promise<void> {
    const controller = new AbortController();
    controllers.push(controller);
    try {
      if ((await isChunkReceived(context, chunk)) || context.signal.aborted) return;
      await requestChunk({ ...context, signal: controller.signal }, getTemporaryChunk(context, chunk), meter);
    } catch {
      // `downloadChunks` requests the chunk again, and reports a persistent failure.
      meter.removeChunk(chunk.id);
    }
  }

  return {
    prefetchChunks(chunks) {
      for (const chunk of chunks) {
        if (!requestsByChunkId.has(chunk.id)) requestsByChunkId.set(chunk.id, prefetchChunk(chunk));
      }
    },
    waitForChunk: async (chunk) => requestsByChunkId.get(chunk.id),
    async close() {
      context.signal.removeEventListener('abort', abortRequests);
      abortRequests();
      await Promise.all(requestsByChunkId.values());
    },
  };
}
