import { MIN_TILE_ZOOM, TERRAIN_TILE_SIZE } from '@/core/map-style/tile-schema';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { mapInWorkers } from '@/map-builder/pipeline/worker-pool';
import { downsampleQuadrants } from '@/map-builder/sources/dem-raster';
import { listChildTiles, listTilesInBounds, type TileAddress } from '@/map-builder/tiles/tile-address';
import { getTileWidthM } from '@/map-builder/tiles/tile-scale';
import { writePmtiles, type Tile } from '@/map-builder/tiles/write-pmtiles';
import { encodeTerrainTile, isTileInBounds, RENDER_SUBTREE_TASK, type SubtreeJob } from './terrain-pyramid';

type TerrainOptions = Omit<SubtreeJob, 'rootTile'> & Pick<StageContext, 'reportProgress'>;

/** A worker renders a tile together with this many zooms below it. */
const SUBTREE_DEPTH = 2;

/** Walks the pyramid depth first, so that only three finished siblings at each zoom are held in memory. */
async function* renderTiles({ reportProgress, ...job }: TerrainOptions): AsyncGenerator<Tile> {
  const subtreeZoom = job.maxZoom - SUBTREE_DEPTH;

  function listSubtreeRoots(address: TileAddress): TileAddress[] {
    if (!isTileInBounds(address, job.bounds)) return [];
    return address.zoom === subtreeZoom ? [address] : listChildTiles(address).flatMap(listSubtreeRoots);
  }

  const topTiles = listTilesInBounds(job.bounds, MIN_TILE_ZOOM);
  const jobs = topTiles.flatMap(listSubtreeRoots).map((rootTile) => ({ ...job, rootTile }));
  // The subtrees arrive in the order in which renderBranch reaches them.
  const subtrees = mapInWorkers(RENDER_SUBTREE_TASK, jobs);
  let finishedJobCount = 0;

  async function* renderBranch(address: TileAddress): AsyncGenerator<Tile, Float32Array | null> {
    if (!isTileInBounds(address, job.bounds)) return null;
    if (address.zoom === subtreeZoom) {
      const { tiles, rootHeights } = (await subtrees.next()).value!;
      finishedJobCount += 1;
      reportProgress(finishedJobCount / jobs.length);
      yield* tiles;
      return rootHeights;
    }
    const quadrants: (Float32Array | null)[] = [];
    for (const child of listChildTiles(address)) quadrants.push(yield* renderBranch(child));
    const heights = downsampleQuadrants(quadrants, TERRAIN_TILE_SIZE);
    yield await encodeTerrainTile(address, heights);
    return heights;
  }

  try {
    for (const address of topTiles) yield* renderBranch(address);
  } finally {
    await subtrees.return();
  }
}

export async function writeTerrainTiles(path: string, options: TerrainOptions): Promise<StageStatistics> {
  const { bounds, maxZoom } = options;
  const archiveOptions = { format: 'webp', bounds, minZoom: MIN_TILE_ZOOM, maxZoom } as const;
  return {
    terrainTileCount: await writePmtiles(path, renderTiles(options), archiveOptions),
    terrainPixelSizeM: Math.round(getTileWidthM(maxZoom) / TERRAIN_TILE_SIZE),
  };
}
