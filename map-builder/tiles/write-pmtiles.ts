import { createHash } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';
import type { Bounds } from '@/core/geo/lat-lon';
import { buildDirectories, HEADER_BYTES } from './pmtiles-directory';
import type { TileAddress, ZoomRange } from './tile-address';

const SPEC_VERSION = 3;

export interface Tile extends TileAddress {
  /** A gzipped vector tile, or a WebP image. */
  data: Uint8Array;
}

export interface ArchiveOptions extends ZoomRange {
  format: 'mvt' | 'webp';
  /** Renderers request no tile outside these bounds. */
  bounds: Bounds;
}

/** The position of one distinct tile content in the spool file. */
interface SpooledContent {
  spoolOffset: number;
  length: number;
}

interface SpooledTile {
  tileId: number;
  content: SpooledContent;
}

interface DataLayout {
  entries: Entry[];
  /** In the order in which they are written. */
  contents: SpooledContent[];
  tileCount: number;
  dataBytes: number;
}

async function spoolTiles(
  tiles: Iterable<Tile> | AsyncIterable<Tile>,
  spool: number,
): Promise<SpooledTile[]> {
  const contentsByHash = new Map<string, SpooledContent>();
  const spooledTiles: SpooledTile[] = [];
  let spoolOffset = 0;
  for await (const { zoom, x, y, data } of tiles) {
    const hash = createHash('sha256').update(data).digest('base64');
    if (!contentsByHash.has(hash)) {
      contentsByHash.set(hash, { spoolOffset, length: data.length });
      appendFileSync(spool, data);
      spoolOffset += data.length;
    }
    spooledTiles.push({ tileId: zxyToTileId(zoom, x, y), content: contentsByHash.get(hash)! });
  }
  return spooledTiles.sort((first, second) => first.tileId - second.tileId);
}

function computeDataLayout(sortedTiles: SpooledTile[]): DataLayout {
  const offsets = new Map<SpooledContent, number>();
  const entries: Entry[] = [];
  let dataBytes = 0;
  for (const { tileId, content } of sortedTiles) {
    if (!offsets.has(content)) {
      offsets.set(content, dataBytes);
      dataBytes += content.length;
    }
    const offset = offsets.get(content)!;
    const previous = entries.at(-1);
    const nextTileId = previous ? previous.tileId + previous.runLength : 0;
    if (tileId < nextTileId) throw new Error(`tiles: tile id ${tileId} occurs more than once`);
    if (previous?.offset === offset && tileId === nextTileId) previous.runLength++;
    else entries.push({ tileId, offset, length: content.length, runLength: 1 });
  }
  return { entries, contents: [...offsets.keys()], tileCount: sortedTiles.length, dataBytes };
}

/** `sections` are the root directory, the metadata and the leaf directories. */
function serializeHeader(sections: Buffer[], layout: DataLayout, options: ArchiveOptions): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.writeUInt8(SPEC_VERSION, header.write('PMTiles'));

  let sectionOffset = HEADER_BYTES;
  for (const length of [...sections.map((section) => section.length), layout.dataBytes]) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  for (const count of [layout.tileCount, layout.entries.length, layout.contents.length])
    position = header.writeBigUInt64LE(BigInt(count), position);

  const isClustered = 1;
  const tileEncoding =
    options.format === 'mvt' ? [Compression.Gzip, TileType.Mvt] : [Compression.None, TileType.Webp];
  for (const value of [isClustered, Compression.Gzip, ...tileEncoding, options.minZoom, options.maxZoom])
    position = header.writeUInt8(value, position);

  const [west, south, east, north] = options.bounds;
  for (const degrees of options.bounds) position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  position = header.writeUInt8(options.minZoom, position);
  for (const degrees of [(west + east) / 2, (south + north) / 2])
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  return header;
}

function writeArchive(path: string, spool: number, layout: DataLayout, options: ArchiveOptions): void {
  const { root, leaves } = buildDirectories(layout.entries);
  const sections = [root, gzipSync('{}'), leaves];
  const archive = openSync(path, 'w');
  try {
    appendFileSync(archive, Buffer.concat([serializeHeader(sections, layout, options), ...sections]));
    for (const { spoolOffset, length } of layout.contents) {
      const data = Buffer.allocUnsafe(length);
      readSync(spool, data, 0, length, spoolOffset);
      appendFileSync(archive, data);
    }
  } finally {
    closeSync(archive);
  }
}

/**
 * Writes a clustered PMTiles v3 archive and returns its tile count. Tiles pass through a spool file, so memory
 * stays flat and their order does not affect the bytes. Identical tiles are stored once.
 */
export async function writePmtiles(
  path: string,
  tiles: Iterable<Tile> | AsyncIterable<Tile>,
  options: ArchiveOptions,
): Promise<number> {
  const spoolPath = `${path}.spool`;
  const spool = openSync(spoolPath, 'w+');
  try {
    const layout = computeDataLayout(await spoolTiles(tiles, spool));
    writeArchive(path, spool, layout, options);
    return layout.tileCount;
  } finally {
    closeSync(spool);
    rmSync(spoolPath);
  }
}
