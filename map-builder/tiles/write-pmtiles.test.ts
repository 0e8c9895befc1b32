import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ICELAND_BOUNDS } from '@/core/geo/lat-lon';
import { openTileArchive } from '@/map-builder/checks/read-tile-archive';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { listTilesInBounds } from './tile-address';
import { writePmtiles, type Tile } from './write-pmtiles';

function createTiles(zoom: number): Tile[] {
  return listTilesInBounds(ICELAND_BOUNDS, zoom).map((tile) => ({
    ...tile,
    data: Buffer.from(`${tile.x}/${tile.y}`),
  }));
}

async function writeArchive(tiles: Tile[]) {
  const path = join(createTemporaryDirectory(), 'test.pmtiles');
  await writePmtiles(path, tiles, { format: 'webp', bounds: ICELAND_BOUNDS, minZoom: 3, maxZoom: 12 });
  return path;
}

test('the header has the zoom range and the bounds', async () => {
  const header = await openTileArchive(await writeArchive(createTiles(6))).getHeader();
  expect(header).toMatchObject({
    minZoom: 3,
    maxZoom: 12,
    minLon: ICELAND_BOUNDS[0],
    maxLat: ICELAND_BOUNDS[3],
  });
});

test('tiles are read back through leaf directories', async () => {
  const tiles = createTiles(12);
  const archive = openTileArchive(await writeArchive(tiles));
  expect((await archive.getHeader()).leafDirectoryLength).toBeGreaterThan(0);
  for (const { zoom, x, y } of tiles.filter((_, index) => index % 500 === 0))
    expect(Buffer.from((await archive.getZxy(zoom, x, y)).data).toString()).toBe(`${x}/${y}`);
});

test('identical tiles are stored once', async () => {
  const tiles = createTiles(8).map((tile) => ({ ...tile, data: Buffer.from('sea') }));
  const header = await openTileArchive(await writeArchive(tiles)).getHeader();
  expect(header).toMatchObject({ numAddressedTiles: tiles.length, numTileContents: 1 });
});

test('the order of the tiles does not affect the bytes', async () => {
  const expected = readFileSync(await writeArchive(createTiles(8)));
  expect(readFileSync(await writeArchive(createTiles(8).reverse()))).toEqual(expected);
});

test('a repeated tile is rejected', async () => {
  await expect(writeArchive([...createTiles(3), ...createTiles(3)])).rejects.toThrow('more than once');
});
