import { basename, dirname } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { createNodeFileSystem } from '@/map-builder/node-adapters/node-file-system';
import { listTilesInBounds } from '@/map-builder/tiles/tile-address';
import type { Tile } from '@/map-builder/tiles/write-pmtiles';

/** Opens an archive with the reader that the app's maplibre-gl renderer uses. */
export function openTileArchive(path: string): PMTiles {
  const fileSystem = createNodeFileSystem(dirname(path));
  return new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = await fileSystem.readFile(basename(path), { offset, length });
      return { data: bytes.slice().buffer };
    },
  });
}

/** The decompressed tiles of one zoom, by default the highest. */
export async function* readArchiveTiles(path: string, zoom?: number): AsyncGenerator<Tile> {
  const archive = openTileArchive(path);
  const { minLon, minLat, maxLon, maxLat, maxZoom } = await archive.getHeader();
  for (const address of listTilesInBounds([minLon, minLat, maxLon, maxLat], zoom ?? maxZoom)) {
    const response = await archive.getZxy(address.zoom, address.x, address.y);
    if (response) yield { ...address, data: new Uint8Array(response.data) };
  }
}

export function decodeVectorTile({ data }: Tile): VectorTile {
  return new VectorTile(new PbfReader(data));
}
