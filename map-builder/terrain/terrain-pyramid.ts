import type { Bounds } from '@/core/geo/lat-lon';
import { TERRAIN_TILE_SIZE } from '@/core/map-style/tile-schema';
import type { WorkerTask } from '@/map-builder/pipeline/worker-pool';
import { downsampleQuadrants } from '@/map-builder/sources/dem-raster';
import {
  getTileBounds,
  listChildTiles,
  unprojectFromWorld,
  type TileAddress,
} from '@/map-builder/tiles/tile-address';
import { getTileWidthM } from '@/map-builder/tiles/tile-scale';
import type { Tile } from '@/map-builder/tiles/write-pmtiles';
import { resampleDem, type SampleGrid } from './resample-dem';
import { getHeightStepM } from './resolution-profile';
import { encodeTerrariumTile } from './terrarium';

export interface SubtreeJob {
  sourcesDirectory: string;
  rootTile: TileAddress;
  maxZoom: number;
  bounds: Bounds;
  filter: SampleGrid['filter'];
}

interface Subtree {
  tiles: Tile[];
  /** Null when the root tile is all sea. */
  rootHeights: Float32Array | null;
}

let seaTileData: Uint8Array | undefined;

export async function encodeTerrainTile(address: TileAddress, heights: Float32Array | null): Promise<Tile> {
  if (heights) return { ...address, data: await encodeTerrariumTile(heights, getHeightStepM(address.zoom)) };
  seaTileData ??= await encodeTerrariumTile(new Float32Array(TERRAIN_TILE_SIZE ** 2), 1);
  return { ...address, data: seaTileData };
}

export function isTileInBounds(address: TileAddress, bounds: Bounds): boolean {
  const [west, south, east, north] = getTileBounds(address);
  return west <= bounds[2] && east >= bounds[0] && south <= bounds[3] && north >= bounds[1];
}

function sampleTileHeights({ sourcesDirectory, rootTile, filter }: SubtreeJob): Promise<Float32Array | null> {
  const { zoom, x, y } = rootTile;
  return resampleDem(sourcesDirectory, {
    size: TERRAIN_TILE_SIZE,
    nominalSpacingM: getTileWidthM(zoom) / TERRAIN_TILE_SIZE,
    filter,
    getCoordinate: (column, row) =>
      unprojectFromWorld(
        (x + (column + 0.5) / TERRAIN_TILE_SIZE) / 2 ** zoom,
        (y + (row + 0.5) / TERRAIN_TILE_SIZE) / 2 ** zoom,
      ),
  });
}

/** Samples the DEM at `maxZoom` only. Each lower tile is the average of its children. */
export async function renderSubtree(job: SubtreeJob): Promise<Subtree> {
  if (!isTileInBounds(job.rootTile, job.bounds)) return { tiles: [], rootHeights: null };
  if (job.rootTile.zoom === job.maxZoom) {
    const rootHeights = await sampleTileHeights(job);
    return { tiles: [await encodeTerrainTile(job.rootTile, rootHeights)], rootHeights };
  }
  const children: Subtree[] = [];
  for (const rootTile of listChildTiles(job.rootTile))
    children.push(await renderSubtree({ ...job, rootTile }));
  const quadrants = children.map((child) => child.rootHeights);
  const rootHeights = downsampleQuadrants(quadrants, TERRAIN_TILE_SIZE);
  const tiles = [
    ...children.flatMap((child) => child.tiles),
    await encodeTerrainTile(job.rootTile, rootHeights),
  ];
  return { tiles, rootHeights };
}

export const RENDER_SUBTREE_TASK: WorkerTask<SubtreeJob, Subtree> = {
  modulePath: __filename,
  runJob: renderSubtree,
};
