import { copyFileSync, cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import CheapRuler from 'cheap-ruler';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import { BASE_FILES, DETAILED_FILES } from '@/core/packages/package-files';
import { openPlaceIndex } from '@/core/places/place-index';
import type { Route, Router, Vehicle } from '@/core/routing/route';
import { openRouter } from '@/core/routing/router';
import { REFERENCE_DATA_DIRECTORY, SAMPLE_MAP } from '@/dev/paths';
import { createStageContext, writeGeoJsonSource } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { decodeVectorTile, readArchiveTiles } from './checks/read-tile-archive';
import { createNodeSqlDriver } from './node-adapters/node-sql-driver';
import { runStageProcess } from './pipeline/run-stage-process';
import { readOsm, type OsmData, type OsmRelation } from './sources/osm';
import { SOURCE_FILES } from './sources/source-files';
import { TRAIL_SUMMARIES_FILE, type TrailSummary } from './trails/trail-summary';

// Geofabrik's untouched extract of Andorra has the tag variety, 64-bit ids and incomplete relations of a real
// download. The sample supplies the sources that are not OSM.
const OSM_STAGE_NAMES = ['surfaces', 'cliffs', 'vector-tiles', 'trails', 'places', 'labels', 'routing'];
const LAND_RING = [
  [1.3, 42.3],
  [1.9, 42.3],
  [1.9, 42.8],
  [1.3, 42.8],
  [1.3, 42.3],
];

const directories: Record<string, string> = {};
let osm: OsmData;
let router: Router;

async function readLayerProperties(archivePath: string, layerName: TileLayerName) {
  const properties = [];
  for await (const tile of readArchiveTiles(archivePath)) {
    const layer = decodeVectorTile(tile).layers[layerName];
    for (let index = 0; index < (layer?.length ?? 0); index++)
      properties.push(layer.feature(index).properties);
  }
  return properties;
}

function readVectorLayer(layerName: TileLayerName) {
  return readLayerProperties(join(directories['vector-tiles'], BASE_FILES.vectorTiles), layerName);
}

function findRoute(vehicle: Vehicle, coordinates: Coordinate[]): Route | null {
  const options = {
    allowFRoads: true,
    allowTracks: true,
    avoidFords: false,
    roadStatuses: null,
    timeMs: Date.UTC(2026, 6, 15),
  };
  const result = router.findRoute({ ...options, vehicle, waypoints: coordinates.map(toLatLon) });
  return result.status === 'found' ? result.route : null;
}

function isDrivenDirectly(line: Coordinate[]) {
  const route = findRoute('car', [line[0], line.at(-1)!]);
  return (
    route !== null && Math.abs(route.distanceM - new CheapRuler(line[0][1], 'meters').lineDistance(line)) < 1
  );
}

function listHutNames() {
  const huts = [...osm.taggedNodes, ...osm.ways.values()].filter(
    ({ tags }) => tags.tourism === 'wilderness_hut',
  );
  return huts.flatMap(({ tags }) => tags.name ?? []);
}

/** The nodes before, at and after the junction of a forbidden turn; empty when the extract lacks a part. */
function listTurnCoordinates({ members }: OsmRelation): Coordinate[] {
  const getMemberId = (role: string) => members.find((member) => member.role === role)?.ref ?? -1;
  const getNeighbourId = (role: string) => {
    const nodeIds = osm.ways.get(getMemberId(role))?.nodeIds ?? [];
    return (nodeIds[0] === getMemberId('via') ? nodeIds[1] : nodeIds.at(-2)) ?? -1;
  };
  const coordinates = [getNeighbourId('from'), getMemberId('via'), getNeighbourId('to')].map(
    osm.getNodeCoordinate,
  );
  return coordinates.every((coordinate) => coordinate !== null) ? coordinates : [];
}

beforeAll(async () => {
  const sourcesDirectory = createTemporaryDirectory();
  cpSync(SAMPLE_MAP.sourcesDirectory, sourcesDirectory, { recursive: true });
  copyFileSync(
    join(REFERENCE_DATA_DIRECTORY, 'iceland/andorra.osm.pbf'),
    join(sourcesDirectory, SOURCE_FILES.osm),
  );
  const land = { type: 'Feature', geometry: { type: 'Polygon', coordinates: [LAND_RING] } };
  writeGeoJsonSource(sourcesDirectory, 'land', { type: 'FeatureCollection', features: [land] });

  for (const stageName of OSM_STAGE_NAMES) {
    const context = createStageContext(sourcesDirectory, directories);
    const modulePath = join(__dirname, stageName, 'stage.ts');
    await runStageProcess(
      { ...context, modulePath },
      { signal: new AbortController().signal, onProgress() {} },
    );
    directories[stageName] = context.outputDirectory;
  }
  osm = await readOsm(sourcesDirectory);
  router = openRouter(new Uint8Array(readFileSync(join(directories.routing, BASE_FILES.routingGraph))));
});

test('search finds every named wilderness hut', async () => {
  const placeIndex = await openPlaceIndex(
    await createNodeSqlDriver(directories.places).openPackageDatabase(BASE_FILES.placeIndex),
  );
  const missingNames = [];
  for (const name of listHutNames())
    if (!(await placeIndex.searchPlaces(name)).some((place) => place.type === 'hut')) missingNames.push(name);
  await placeIndex.close();
  expect(listHutNames().length).toBeGreaterThan(25);
  expect(missingNames).toEqual([]);
});

test('the map labels every named wilderness hut', async () => {
  const labels = await readLayerProperties(join(directories.labels, BASE_FILES.labelTiles), 'labels');
  const labelledNames = labels.filter((label) => label.type === 'hut').map((label) => label.name);
  expect(listHutNames().filter((name) => !labelledNames.includes(name))).toEqual([]);
});

test('the hiking routes become trails', () => {
  const trails: TrailSummary[] = JSON.parse(
    readFileSync(join(directories.trails, TRAIL_SUMMARIES_FILE), 'utf8'),
  );
  const routeNames = osm.relations.flatMap(({ tags }) => (tags.route === 'hiking' ? (tags.name ?? []) : []));
  expect(
    routeNames.filter((name) => trails.some((trail) => trail.name.replaceAll('–', '-') === name)).length,
  ).toBeGreaterThan(10);
});

test('the map draws scree, heath and bare rock', async () => {
  const classes = (await readVectorLayer('landCover')).map((properties) => properties.class);
  expect([...new Set(classes)]).toEqual(expect.arrayContaining(['scree', 'heath', 'rock']));
});

test('the map marks the fords', async () => {
  expect((await readVectorLayer('fords')).length).toBeGreaterThan(200);
});

test("the map draws OSM's cliff lines", async () => {
  const cliffWays = [...osm.ways.values()].filter(({ tags }) => tags.natural === 'cliff');
  const cliffs = await readLayerProperties(join(directories.cliffs, DETAILED_FILES.cliffTiles), 'cliffs');
  expect(cliffWays.length).toBeGreaterThan(0);
  expect(cliffs.length).toBeGreaterThanOrEqual(cliffWays.length);
});

test('a walk along a path warns of its ford', () => {
  const fordIds = new Set(osm.taggedNodes.filter(({ tags }) => tags.ford === 'yes').map(({ id }) => id));
  const crossings = [...osm.ways.values()]
    .filter(({ tags }) => tags.highway === 'path' && !tags.access)
    .flatMap(({ nodeIds }) =>
      nodeIds
        .slice(1, -1)
        .flatMap((nodeId, index) => (fordIds.has(nodeId) ? [[nodeIds[index], nodeIds[index + 2]]] : [])),
    );
  const silentCrossings = crossings.filter(
    (nodeIds) =>
      !findRoute(
        'foot',
        nodeIds.map((nodeId) => osm.getNodeCoordinate(nodeId)!),
      )?.hazards.some(({ type }) => type === 'ford'),
  );
  expect(crossings.length).toBeGreaterThan(100);
  expect(silentCrossings).toEqual([]);
});

test('a car takes no forbidden turn between two roads that it may drive', () => {
  const turns = osm.relations
    .filter(({ tags }) => /^no_(left|right)_turn$/.test(tags.restriction ?? ''))
    .map(listTurnCoordinates)
    .filter(
      (turn) => turn.length > 0 && isDrivenDirectly(turn.slice(0, 2)) && isDrivenDirectly(turn.slice(1)),
    );
  expect(turns.length).toBeGreaterThan(3);
  expect(turns.filter(isDrivenDirectly)).toEqual([]);
});
