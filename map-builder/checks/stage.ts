import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openHeightGrid } from '@/core/elevation/height-grid';
import { ICELAND_CENTER, toCoordinate } from '@/core/geo/lat-lon';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import { BASE_FILES, DETAILED_FILES } from '@/core/packages/package-files';
import { openPlaceIndex } from '@/core/places/place-index';
import { openRouter } from '@/core/routing/router';
import { createNodeFileSystem } from '@/map-builder/node-adapters/node-file-system';
import { createNodeSqlDriver } from '@/map-builder/node-adapters/node-sql-driver';
import {
  BuildError,
  readStageStatistics,
  type StageContext,
  type StageStatistics,
} from '@/map-builder/pipeline/stage';
import { readOsm, type OsmTags } from '@/map-builder/sources/osm';
import { checkFileSizes } from './check-file-sizes';
import { checkRingRoad } from './check-ring-road';
import { checkRoadSegments } from './check-road-segments';
import { checkTerrain, checkVectorLayers } from './check-tile-layers';
import { checkTowns } from './check-towns';

/** Fords are the only nodes that the tile layers draw. A glacier or a cliff that is a node has no shape. */
async function readDrawableTags(sourcesDirectory: string): Promise<OsmTags[]> {
  const { taggedNodes, ways, relations } = await readOsm(sourcesDirectory);
  return [...taggedNodes.filter(({ tags }) => tags.ford), ...ways.values(), ...relations].map(
    ({ tags }) => tags,
  );
}

function getArchivePath(layerName: TileLayerName, directories: Record<string, string>): string {
  if (layerName === 'labels') return join(directories.labels!, BASE_FILES.labelTiles);
  if (layerName === 'contours') return join(directories.contours!, BASE_FILES.contourTiles);
  if (layerName === 'cliffs') return join(directories.cliffs!, DETAILED_FILES.cliffTiles);
  return join(directories['vector-tiles']!, BASE_FILES.vectorTiles);
}

async function checkPlaceIndex(directory: string): Promise<string[]> {
  const placeIndex = await openPlaceIndex(
    await createNodeSqlDriver(directory).openPackageDatabase(BASE_FILES.placeIndex),
  );
  try {
    return await checkTowns(placeIndex);
  } finally {
    await placeIndex.close();
  }
}

async function checkHeightGrid(directory: string): Promise<string[]> {
  const heightGrid = await openHeightGrid(createNodeFileSystem(directory), DETAILED_FILES.heightGrid);
  const [elevationM] = await heightGrid.sampleElevations([toCoordinate(ICELAND_CENTER)]);
  return elevationM ? [] : ['the height grid has no height in the central Highlands'];
}

/** Reads the other stages' outputs with the app's own code. It writes no file; its failure stops the release. */
export async function runStage({
  sourcesDirectory,
  dependencyDirectories: directories,
}: StageContext): Promise<StageStatistics> {
  const routingGraph = new Uint8Array(await readFile(join(directories.routing!, BASE_FILES.routingGraph)));
  const failures = [
    ...checkFileSizes(directories),
    ...(await checkPlaceIndex(directories.places!)),
    ...checkRingRoad(openRouter(routingGraph)),
    ...checkRoadSegments(await readStageStatistics(directories.routing!)),
    ...(await checkVectorLayers(
      (layerName) => getArchivePath(layerName, directories),
      () => readDrawableTags(sourcesDirectory),
    )),
    ...(await checkTerrain(join(directories.terrain!, BASE_FILES.terrainTiles))),
    ...(await checkTerrain(join(directories['detailed-terrain']!, DETAILED_FILES.terrainTiles))),
    ...(await checkHeightGrid(directories['height-grid']!)),
  ];
  if (failures.length > 0)
    throw new BuildError(['The map failed its checks and was not published:', ...failures].join('\n  - '));
  return {};
}
