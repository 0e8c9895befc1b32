import type { StageContext } from '@/map-builder/pipeline/stage';
import { readRoadSegments, type SourceRoadSegment } from '@/map-builder/road-segments/read-road-segments';
import { openElevationModel, type ElevationModel } from '@/map-builder/sources/elevation-model';
import type { OsmData } from '@/map-builder/sources/osm';
import { readSource } from '@/map-builder/sources/source-files';
import { assertListedSegmentsExist } from './highland-sections';

export interface NetworkSources {
  osm: OsmData;
  segments: SourceRoadSegment[];
  elevationModel: ElevationModel;
}

export type SourcesContext = Pick<StageContext, 'sourcesDirectory' | 'manifest'>;

export async function openNetworkSources(
  osm: OsmData,
  { sourcesDirectory, manifest }: SourcesContext,
): Promise<NetworkSources> {
  const segments = await readRoadSegments(sourcesDirectory);
  if (!manifest.isSample)
    await readSource(sourcesDirectory, 'roadSegments', async () => assertListedSegmentsExist(segments));
  return { osm, segments, elevationModel: await openElevationModel(sourcesDirectory) };
}
