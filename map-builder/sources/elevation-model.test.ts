import { copyFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_MAP } from '@/dev/paths';
import {
  GEOTIFF_TILE_SIZE,
  getLocalCoordinate,
  NO_DATA,
  writeGeoTiff,
  writeSyntheticDem,
} from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { openDemRaster } from './dem-raster';
import { openElevationModel } from './elevation-model';

/** A 1 km square in ISN2016 whose north-east corner is the projection's origin. */
const WEST_TILE = {
  epsgCode: 8088,
  cellSizeM: 10,
  westM: 2_699_000,
  northM: 300_000,
  width: 100,
  height: 100,
};
const EAST_TILE = { ...WEST_TILE, westM: 2_700_000 };

async function writeFlatTiles(tiles: [layout: typeof WEST_TILE, heightM: number][]) {
  const sourcesDirectory = createTemporaryDirectory();
  for (const [index, [layout, heightM]] of tiles.entries())
    await writeGeoTiff(join(sourcesDirectory, `dem/${index}.tif`), layout, () =>
      new Float32Array(GEOTIFF_TILE_SIZE ** 2).fill(heightM),
    );
  return sourcesDirectory;
}

async function sampleAtOffsets(sourcesDirectory: string, offsets: [eastM: number, northM: number][]) {
  const model = await openElevationModel(sourcesDirectory);
  const elevationsM = await model.sampleElevations(offsets.map((offset) => getLocalCoordinate(...offset)));
  return elevationsM.map((elevationM) => Math.round(elevationM * 100) / 100);
}

test('interpolates between cells, in the order of the coordinates', async () => {
  const sourcesDirectory = await writeSyntheticDem(
    { cellSizeM: 10, widthM: 3000 },
    (eastM, northM) => 500 + eastM / 10 + northM / 100,
  );
  expect(
    await sampleAtOffsets(sourcesDirectory, [
      [1203, -1100],
      [0, 0],
      [1060, 1000],
      [-3, 0],
    ]),
  ).toEqual([609.3, 500, 616, 499.7]);
});

test.each([NO_DATA, NaN, -12])('reads a cell of %d as sea level', async (value) => {
  expect(await sampleAtOffsets(await writeFlatTiles([[WEST_TILE, value]]), [[-500, -500]])).toEqual([0]);
});

test('reads a point outside the raster as sea level', async () => {
  expect(await sampleAtOffsets(await writeFlatTiles([[WEST_TILE, 70]]), [[-90_000, 5000]])).toEqual([0]);
});

test('joins a directory of EPSG:8088 tiles without a seam', async () => {
  const sourcesDirectory = await writeFlatTiles([
    [WEST_TILE, 100],
    [EAST_TILE, 200],
  ]);
  expect(
    await sampleAtOffsets(sourcesDirectory, [
      [-500, -500],
      [0, -500],
      [500, -500],
    ]),
  ).toEqual([100, 150, 200]);
});

test("keeps a tile's heights where an overlapping tile has no data", async () => {
  const sourcesDirectory = await writeFlatTiles([
    [WEST_TILE, 100],
    [{ ...EAST_TILE, westM: 2_699_900 }, NO_DATA],
  ]);
  expect(await sampleAtOffsets(sourcesDirectory, [[-50, -500]])).toEqual([100]);
});

test('averages cells for an overview', async () => {
  const sourcesDirectory = await writeSyntheticDem({ cellSizeM: 10, widthM: 80 }, (eastM) => 100 + eastM);
  const raster = await openDemRaster(sourcesDirectory);
  expect([...(await raster.readWindow({ column: 0, row: 0, width: 2, height: 1 }, 2))]).toEqual([80, 120]);
});

test('rejects tiles with different cell sizes', async () => {
  const sourcesDirectory = await writeFlatTiles([
    [WEST_TILE, 1],
    [{ ...EAST_TILE, cellSizeM: 2 }, 1],
  ]);
  await expect(openElevationModel(sourcesDirectory)).rejects.toThrow('1.tif has 2 m cells');
});

test('names an unsupported projection', async () => {
  const sourcesDirectory = await writeFlatTiles([[{ ...WEST_TILE, epsgCode: 32627 }, 1]]);
  await expect(openElevationModel(sourcesDirectory)).rejects.toThrow('unsupported projection EPSG:32627');
});

test('rejects a truncated file', async () => {
  const sourcesDirectory = createTemporaryDirectory();
  const path = join(sourcesDirectory, 'dem.tif');
  copyFileSync(join(SAMPLE_MAP.sourcesDirectory, 'dem.tif'), path);
  truncateSync(path, statSync(path).size - 100);
  await expect(openElevationModel(sourcesDirectory)).rejects.toThrow(`${path}: the file is truncated`);
});

test('rejects a damaged block', async () => {
  const sourcesDirectory = createTemporaryDirectory();
  const bytes = readFileSync(join(SAMPLE_MAP.sourcesDirectory, 'dem.tif'));
  writeFileSync(join(sourcesDirectory, 'dem.tif'), bytes.fill(0xa5, 300_000, 450_000));
  const raster = await openDemRaster(sourcesDirectory);
  await expect(raster.readWindow({ column: 0, row: 0, width: 1050, height: 750 }, 0)).rejects.toThrow(
    'Cannot read source',
  );
});

test('rejects an impossible height', async () => {
  const sourcesDirectory = await writeFlatTiles([[WEST_TILE, 32_767]]);
  await expect(sampleAtOffsets(sourcesDirectory, [[-500, -500]])).rejects.toThrow('up to 5000 m, got 32767');
});

test('rejects a file that is not a GeoTIFF', async () => {
  const sourcesDirectory = createTemporaryDirectory();
  writeFileSync(join(sourcesDirectory, 'dem.tif'), '<html>Not found</html>');
  await expect(openElevationModel(sourcesDirectory)).rejects.toThrow('dem.tif: expected a GeoTIFF');
});
