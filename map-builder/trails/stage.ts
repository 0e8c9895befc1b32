import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MultiPolygon, Polygon } from 'geojson';
import { BASE_FILES } from '@/core/packages/package-files';
import type { Trail } from '@/core/trails/trail';
import { createLineShape } from '@/map-builder/geometry/shapes';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { readMunicipalities } from '@/map-builder/places/municipalities';
import { readPlaceNames } from '@/map-builder/places/read-place-names';
import { openElevationModel } from '@/map-builder/sources/elevation-model';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { readOsm } from '@/map-builder/sources/osm';
import { buildTrails } from './build-trails';
import { readTrailFiles } from './read-trail-files';
import { traceRegionOutlines } from './region-outlines';
import { createRegionFinder } from './regions';
import { TRAIL_SUMMARIES_FILE, type TrailSummary } from './trail-summary';
import { writeTrailGuide } from './write-trail-guide';

function toSummary({ id, name, lengthM, geometry }: Trail): TrailSummary {
  const { lat, lon } = createLineShape(geometry).position;
  return { trailId: id, name, lengthM, lat, lon };
}

export async function runStage({
  sourcesDirectory,
  outputDirectory,
  reportProgress,
}: StageContext): Promise<StageStatistics> {
  const sources = {
    // First, so that an invalid file fails the stage before the large sources are read.
    fileLines: await readTrailFiles(sourcesDirectory),
    findRegion: createRegionFinder(await readMunicipalities(sourcesDirectory)),
    elevationModel: await openElevationModel(sourcesDirectory),
    placeNames: await readPlaceNames(sourcesDirectory),
    osm: await readOsm(sourcesDirectory),
  };
  reportProgress(0.5);
  const trails = await buildTrails(sources);
  reportProgress(0.9);

  const land = (await readGeoJson<Polygon | MultiPolygon>(sourcesDirectory, 'land')).map(
    ({ geometry }) => geometry,
  );
  writeTrailGuide(
    join(outputDirectory, BASE_FILES.trails),
    trails,
    traceRegionOutlines(land, sources.findRegion),
  );
  await writeFile(join(outputDirectory, TRAIL_SUMMARIES_FILE), JSON.stringify(trails.map(toSummary)));
  return { trailCount: trails.length };
}
