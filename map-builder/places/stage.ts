import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { buildPlaces, readPlaceSources } from './build-places';
import { LABEL_RECORDS_FILE } from './label-record';
import { listLabelRecords } from './list-label-records';
import { readTrailRecords } from './trail-records';
import { writePlaceIndex } from './write-place-index';

export async function runStage({
  sourcesDirectory,
  outputDirectory,
  dependencyDirectories,
  reportProgress,
}: StageContext): Promise<StageStatistics> {
  const sources = await readPlaceSources(sourcesDirectory);
  const trailRecords = await readTrailRecords(dependencyDirectories.trails!);
  reportProgress(0.45);
  const places = buildPlaces({ ...sources, records: [...sources.records, ...trailRecords] });
  reportProgress(0.7);
  writePlaceIndex(join(outputDirectory, BASE_FILES.placeIndex), places);
  await writeFile(join(outputDirectory, LABEL_RECORDS_FILE), JSON.stringify(listLabelRecords(places)));
  return {
    placeCount: places.length,
    hutCount: places.filter(({ record }) => record.category === 'hut').length,
  };
}
