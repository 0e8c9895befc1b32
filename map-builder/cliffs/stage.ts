import { join } from 'node:path';
import { sum } from 'd3-array';
import { getBounds, type Coordinate } from '@/core/geo/lat-lon';
import { measureLine } from '@/core/geo/measured-line';
import { CLIFF_MIN_ZOOM } from '@/core/map-style/tile-schema';
import { DETAILED_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { mapInWorkers } from '@/map-builder/pipeline/worker-pool';
import { openDemRaster } from '@/map-builder/sources/dem-raster';
import { sliceLandTiles } from '@/map-builder/surfaces/slice-land-tiles';
import { readSurfaceFeatures } from '@/map-builder/surfaces/surface-features';
import { getResolutionProfile } from '@/map-builder/terrain/resolution-profile';
import { encodeVectorTiles, type TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { findZoomForSize } from '@/map-builder/tiles/tile-scale';
import { writePmtiles } from '@/map-builder/tiles/write-pmtiles';
import { TRACE_CLIFFS_TASK, type CliffJob } from './trace-cliffs';

/** A cliff first appears at the zoom where it is long enough for its ticks. */
const MIN_CLIFF_LENGTH_PT = 12;

function createCliffFeature(coordinates: Coordinate[]): TileFeature {
  const minZoom = findZoomForSize(measureLine(coordinates).distanceM, MIN_CLIFF_LENGTH_PT);
  return { layer: 'cliffs', properties: {}, geometry: { type: 'LineString', coordinates }, minZoom };
}

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { sourcesDirectory, outputDirectory, reportProgress } = context;
  const { bounds, cellSizeM } = await openDemRaster(sourcesDirectory);
  const { cliffZoom, contourZoom, minCliffSlopeDeg } = getResolutionProfile(cellSizeM);
  const features = await readSurfaceFeatures(context);

  function* listJobs(): Generator<CliffJob> {
    for (const tile of sliceLandTiles(features, {
      bounds,
      minZoom: cliffZoom,
      maxZoom: cliffZoom,
      reportProgress,
    }))
      yield { sourcesDirectory, tile, minSlopeDeg: minCliffSlopeDeg };
  }

  const lines = features
    .filter((feature) => feature.layer === 'cliffs')
    .map((feature) => feature.geometry.coordinates as Coordinate[]);
  for await (const tracedLines of mapInWorkers(TRACE_CLIFFS_TASK, listJobs())) lines.push(...tracedLines);

  const zoomRange = { minZoom: CLIFF_MIN_ZOOM, maxZoom: Math.max(CLIFF_MIN_ZOOM, contourZoom) };
  const tiles = encodeVectorTiles(lines.map(createCliffFeature), zoomRange);
  const archiveOptions = {
    format: 'mvt',
    bounds: lines.length > 0 ? getBounds(lines.flat()) : bounds,
    ...zoomRange,
  } as const;
  await writePmtiles(join(outputDirectory, DETAILED_FILES.cliffTiles), tiles, archiveOptions);
  return { cliffLengthM: Math.round(sum(lines, (line) => measureLine(line).distanceM)) };
}
