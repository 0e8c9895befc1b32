import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { getResolutionProfile } from './resolution-profile';
import { writeTerrainTiles } from './write-terrain-tiles';

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { sourcesDirectory, outputDirectory, reportProgress } = context;
  const { bounds, cellSizeM } = await openDemRaster(sourcesDirectory);
  return writeTerrainTiles(join(outputDirectory, BASE_FILES.terrainTiles), {
    sourcesDirectory,
    bounds,
    maxZoom: getResolutionProfile(cellSizeM).baseTerrainZoom,
    filter: 'smooth',
    reportProgress,
  });
}
