import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getBounds, toCoordinate } from '@/core/geo/lat-lon';
import { MIN_TILE_ZOOM } from '@/core/map-style/tile-schema';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { LABEL_RECORDS_FILE, type LabelRecord } from '@/map-builder/places/label-record';
import { encodeVectorTiles } from '@/map-builder/tiles/encode-vector-tiles';
import { writePmtiles } from '@/map-builder/tiles/write-pmtiles';
import { createLabelFeatures } from './label-features';

/** At the highest zoom a tile unit is one metre. The style reveals later labels by their `minZoom` property. */
const ZOOM_RANGE = { minZoom: MIN_TILE_ZOOM, maxZoom: 11 };

export async function runStage({
  dependencyDirectories,
  outputDirectory,
}: StageContext): Promise<StageStatistics> {
  const recordsPath = join(dependencyDirectories.places!, LABEL_RECORDS_FILE);
  const records: LabelRecord[] = JSON.parse(await readFile(recordsPath, 'utf8'));
  const features = createLabelFeatures(records);
  await writePmtiles(join(outputDirectory, BASE_FILES.labelTiles), encodeVectorTiles(features, ZOOM_RANGE), {
    format: 'mvt',
    bounds: getBounds(records.map(toCoordinate)),
    ...ZOOM_RANGE,
  });
  return { labelCount: features.length };
}
