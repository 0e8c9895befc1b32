import { join } from 'node:path';
import { MIN_TILE_ZOOM, TERRAIN_TILE_SIZE } from '@/core/map-style/tile-schema';
import { BASE_FILES } from '@/core/packages/package-files';
import { openTileArchive } from '@/map-builder/checks/read-tile-archive';
import { projectToWorld, unprojectFromWorld } from '@/map-builder/tiles/tile-address';
import {
  createStageContext,
  getLocalCoordinate,
  getLocalOffset,
  writeSyntheticDem,
} from '@/test/support/synthetic-sources';
import { getHeightStepM, getResolutionProfile } from './resolution-profile';
import { runStage } from './stage';
import { decodeTerrariumTile } from './terrarium';

let archive: ReturnType<typeof openTileArchive>;

function getPlaneHeightM(eastM: number, northM: number) {
  return 1000 + eastM / 20 - northM / 50;
}

async function readPixel(zoom: number, eastM: number, northM: number) {
  const pixelCount = 2 ** zoom * TERRAIN_TILE_SIZE;
  const [x, y] = projectToWorld(getLocalCoordinate(eastM, northM)).map((value) =>
    Math.floor(value * pixelCount),
  );
  const tile = await archive.getZxy(
    zoom,
    Math.floor(x / TERRAIN_TILE_SIZE),
    Math.floor(y / TERRAIN_TILE_SIZE),
  );
  const heightsM = await decodeTerrariumTile(new Uint8Array(tile!.data));
  return {
    heightM: heightsM[(y % TERRAIN_TILE_SIZE) * TERRAIN_TILE_SIZE + (x % TERRAIN_TILE_SIZE)],
    ...getLocalOffset(unprojectFromWorld((x + 0.5) / pixelCount, (y + 0.5) / pixelCount)),
  };
}

beforeAll(async () => {
  const context = createStageContext(
    await writeSyntheticDem({ cellSizeM: 100, widthM: 24_000 }, getPlaneHeightM),
  );
  await runStage(context);
  archive = openTileArchive(join(context.outputDirectory, BASE_FILES.terrainTiles));
});

test.each([MIN_TILE_ZOOM, 6, 7, 9])("a pixel at zoom %d has the DEM's height at its centre", async (zoom) => {
  const { heightM, eastM, northM } = await readPixel(zoom, 2000, -3000);
  expect(Math.abs(heightM - getPlaneHeightM(eastM, northM))).toBeLessThan(getHeightStepM(zoom) * 0.6);
});

test('the sea is exactly 0 m', async () => {
  expect((await readPixel(7, 14_000, 0)).heightM).toBe(0);
});

test("the highest zoom follows the DEM's resolution", async () => {
  expect((await archive.getHeader()).maxZoom).toBe(9);
});

test.each([2, 10, 20, 50, 100, 500])('Base is coarser than Detailed for a DEM of %d m', (cellSizeM) => {
  const { baseTerrainZoom, detailedTerrainZoom } = getResolutionProfile(cellSizeM);
  expect(baseTerrainZoom).toBeLessThan(detailedTerrainZoom);
});
