import { BASE_FILES, DETAILED_FILES, type PackageId } from './package-files';

export interface DownloadPolicy {
  /** The map cannot be drawn without these, so a package that lacks one is refused. */
  requiredFileNames: Partial<Record<PackageId, string[]>>;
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
  requiredFileNames: {
    base: [
      BASE_FILES.vectorTiles,
      BASE_FILES.labelTiles,
      BASE_FILES.contourTiles,
      BASE_FILES.terrainTiles,
      BASE_FILES.styleAssets,
    ],
    detailed: [DETAILED_FILES.terrainTiles, DETAILED_FILES.cliffTiles],
  },
  // Within both platforms' connection limit per host, so no request reaches its stall timeout in a queue.
  concurrentChunkCount: 4,
  catalogTimeoutMs: 15_000,
  stallTimeoutMs: 30_000,
  retryDelaysMs: [1000, 2000, 4000, 8000, 16_000],
  deletionDelayMs: 2000,
};
