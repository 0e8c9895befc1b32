import { join } from 'node:path';
import { DETAILED_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { getResolutionProfile } from '@/map-builder/terrain/resolution-profile';
import { writeTerrainTiles } from '@/map-builder/terrain/write-terrain-tiles';

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { sourcesDirectory, outputDirectory, reportProgress } = context;
  const { bounds, cellSizeM } = await openDemRaster(sourcesDirectory);
  return writeTerrainTiles(join(outputDirectory, DETAILED_FILES.terrainTiles), {
    sourcesDirectory,
    bounds,
    maxZoom: getResolutionProfile(cellSizeM).detailedTerrainZoom,
    filter: 'sharp',
    reportProgress,
  });
}
