export interface DownloadPolicy {
  /** iOS continues only the transfers that were queued before the app was suspended. */
  concurrentChunkCount: number;
  catalogTimeoutMs: number;
  /** A chunk request that receives no bytes for this long is aborted and retried. */
  stallTimeoutMs: number;
  /** The backoff before each retry of a chunk. The download fails when the list is exhausted. */
  retryDelaysMs: number[];
  /** Time for the renderer and the databases to close replaced files before they are deleted. */
  deletionDelayMs: number;
}

export const DEFAULT_DOWNLOAD_POLICY: DownloadPolicy = {
  // Within both platforms' connection limit per host, so no request reaches its stall timeout in a queue.
  concurrentChunkCount: 4,
  catalogTimeoutMs: 15_000,
  stallTimeoutMs: 30_000,
  retryDelaysMs: [1000, 2000, 4000, 8000, 16_000],
  deletionDelayMs: 2000,
};
