import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDistanceM } from '@/core/geo/measure';
import { TERRAIN_TILE_SIZE } from '@/core/map-style/tile-schema';
import type { Place } from '@/core/places/place';
import type { Route, RouteRequest, RouteResult } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { SAMPLE_MAP } from '@/dev/paths';
import { buildGraph } from '@/map-builder/routing/build-graph';
import { openNetworkSources } from '@/map-builder/routing/network-sources';
import { buildRoadNetwork } from '@/map-builder/routing/road-network';
import { getWayCoordinates, readOsm } from '@/map-builder/sources/osm';
import { encodeTerrariumTile } from '@/map-builder/terrain/terrarium';
import { encodeVectorTiles, type TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { writePmtiles, type ArchiveOptions, type Tile } from '@/map-builder/tiles/write-pmtiles';
import { createStageContext } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { checkFileSizes } from './check-file-sizes';
import { checkRingRoad } from './check-ring-road';
import { checkRoadSegments } from './check-road-segments';
import { checkTerrain, checkVectorLayers } from './check-tile-layers';
import { checkTowns, MAJOR_TOWNS } from './check-towns';

const WORLD_ZOOMS = { minZoom: 0, maxZoom: 0 };

/** Routes in straight lines, except from Vík to Höfn. */
function createRouterWithFault(faultyResult: RouteResult) {
  return {
    findRoute({ waypoints: [from, to] }: RouteRequest) {
      if (from === MAJOR_TOWNS.Vík && to === MAJOR_TOWNS.Höfn) return faultyResult;
      return createFoundResult({ distanceM: getDistanceM(from, to) });
    },
  };
}

function createFoundResult(route: Partial<Route>): RouteResult {
  return { status: 'found', route: { distanceM: 0, warnings: [], ...route } as Route };
}

async function writeArchive(format: ArchiveOptions['format'], tiles: Iterable<Tile>) {
  const path = join(createTemporaryDirectory(), 'tiles.pmtiles');
  await writePmtiles(path, tiles, { format, bounds: [-20, 64, -18, 66], ...WORLD_ZOOMS });
  return path;
}

function writeLayers(layerNames: string[]) {
  const geometry = { type: 'Point', coordinates: [-19, 65] };
  const features = layerNames.map(
    (layer) => ({ layer, geometry, properties: {}, minZoom: 0 }) as TileFeature,
  );
  return writeArchive('mvt', encodeVectorTiles(features, WORLD_ZOOMS));
}

test.each<[string, Partial<Place>[]]>([
  ['is absent', []],
  ['is only a farm', [{ type: 'place', ...MAJOR_TOWNS.Akureyri }]],
  ['lies elsewhere', [{ type: 'town', ...MAJOR_TOWNS.Selfoss }]],
])('reports a major town that %s', async (_, results) => {
  const failures = await checkTowns({
    searchPlaces: async (name, options) =>
      (name === 'Akureyri' ? results : [{ type: 'town', ...options?.proximity }]) as Place[],
  });
  expect(failures).toEqual(['the town Akureyri is missing from the place index']);
});

test.each<[string, RouteResult]>([
  ['there is no route', { status: 'notFound', reason: 'unreachable', waypointIndex: 1 }],
  ['expected about 272 km, got 1050 km', createFoundResult({ distanceM: 1_050_000 })],
  [
    'the route does not reach both towns',
    createFoundResult({
      warnings: [{ type: 'waypointNotReached', waypointIndex: 1, distanceM: 40_000, requiredOptions: null }],
    }),
  ],
])('reports a Ring Road leg where, in one direction, %s', (reason, result) => {
  expect(checkRingRoad(createRouterWithFault(result))).toEqual([
    `the Ring Road is broken between Höfn and Vík: ${reason}`,
  ]);
});

test("finds a gap in the sample's road 1 with the app's router", async () => {
  const osm = await readOsm(SAMPLE_MAP.sourcesDirectory);
  for (const way of osm.ways.values()) {
    const isOnSandur = getWayCoordinates(osm, way).some(
      ([lon, lat]) => lon > -17.5 && lon < -17 && lat < 64.1,
    );
    if (way.tags.highway && isOnSandur) osm.ways.delete(way.id);
  }
  const sources = await openNetworkSources(osm, createStageContext(SAMPLE_MAP.sourcesDirectory));
  const bytes = await buildGraph(await buildRoadNetwork(sources));
  expect(checkRingRoad(openRouter(bytes))).toContainEqual(
    expect.stringContaining('broken between Höfn and Vík'),
  );
});

test('reports road segments that match too few roads', () => {
  expect(checkRoadSegments({ matchedSegmentPercent: 12.5 })).toEqual([
    expect.stringContaining("12.5 % of the road segments' length"),
  ]);
});

test('reports an empty layer only when the sources have features for it', async () => {
  const path = await writeLayers(['land', 'sea', 'roads', 'labels', 'contours', 'water']);
  const failures = await checkVectorLayers(
    () => path,
    async () => [{ natural: 'water' }, { natural: 'glacier' }],
  );
  expect(failures).toEqual(['the glaciers layer is empty']);
});

test('reports an empty layer that every map needs', async () => {
  const path = await writeLayers(['land', 'sea', 'roads', 'labels']);
  expect(
    await checkVectorLayers(
      () => path,
      async () => [],
    ),
  ).toEqual(['the contours layer is empty']);
});

test('reports terrain that is all sea', async () => {
  const data = await encodeTerrariumTile(new Float32Array(TERRAIN_TILE_SIZE ** 2), 1);
  const path = await writeArchive('webp', [{ zoom: 0, x: 0, y: 0, data }]);
  expect(await checkTerrain(path)).toEqual(['tiles.pmtiles has no height above sea level']);
});

test('reports a file of 2 GiB', () => {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'terrain.pmtiles'), '');
  // A sparse file takes no disk space.
  truncateSync(join(directory, 'terrain.pmtiles'), 2 ** 31);
  expect(checkFileSizes({ terrain: directory })).toEqual([
    expect.stringContaining('terrain.pmtiles of stage terrain has 2147483648 bytes'),
  ]);
});
