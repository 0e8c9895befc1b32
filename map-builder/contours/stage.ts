import { join } from 'node:path';
import { CONTOUR_MIN_ZOOMS } from '@/core/map-style/tile-schema';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { mapInWorkers } from '@/map-builder/pipeline/worker-pool';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { readSurfaceFeatures } from '@/map-builder/surfaces/surface-features';
import { sliceLandTiles } from '@/map-builder/surfaces/slice-land-tiles';
import { getResolutionProfile } from '@/map-builder/terrain/resolution-profile';
import { writePmtiles, type Tile } from '@/map-builder/tiles/write-pmtiles';
import { RENDER_CONTOUR_TILE_TASK, type ContourJob } from './trace-contours';

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { sourcesDirectory, outputDirectory, reportProgress } = context;
  const { bounds, cellSizeM } = await openDemRaster(sourcesDirectory);
  const features = await readSurfaceFeatures(context);
  const coverage = {
    bounds,
    minZoom: CONTOUR_MIN_ZOOMS[100],
    maxZoom: getResolutionProfile(cellSizeM).contourZoom,
  };

  function* listJobs(): Generator<ContourJob> {
    for (const tile of sliceLandTiles(features, { ...coverage, reportProgress }))
      yield { sourcesDirectory, tile, maxZoom: coverage.maxZoom };
  }

  async function* renderTiles(): AsyncGenerator<Tile> {
    for await (const tile of mapInWorkers(RENDER_CONTOUR_TILE_TASK, listJobs())) if (tile) yield tile;
  }

  const path = join(outputDirectory, BASE_FILES.contourTiles);
  return { contourTileCount: await writePmtiles(path, renderTiles(), { format: 'mvt', ...coverage }) };
}
