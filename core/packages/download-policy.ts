import { BASE_FILES, DETAILED_FILES, type PackageId } from './package-files';

export interface DownloadPolicy {
  /** The map cannot be drawn without these, so a package that lacks one is refused. */
  requiredFileNames: Partial<Record<PackageId, string[]>>;
  /** Kept low, because a pause discards the chunks in transfer. */
  concurrentChunkCount: number;
  /** Requested when the app enters the background: once it is suspended, iOS continues only queued transfers. */
  prefetchChunkCount: number;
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
  concurrentChunkCount: 4,
  // The rest of a 560 MB Base map, and no more: a suspended app cannot stop transfers when Wi-Fi is lost.
  prefetchChunkCount: 75,
  catalogTimeoutMs: 15_000,
  stallTimeoutMs: 30_000,
  retryDelaysMs: [1000, 2000, 4000, 8000, 16_000],
  deletionDelayMs: 2000,
};
