import { closeSync, mkdirSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { deflateSync, gzipSync } from 'node:zlib';
import type { Polygon } from 'geojson';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { StageContext } from '@/map-builder/pipeline/stage';
import { createProjection } from '@/map-builder/sources/projection';
import { SOURCE_FILES, type SourceName } from '@/map-builder/sources/source-files';
import { createTemporaryDirectory } from './temporary-directory';

export const NO_DATA = -3.4028234663852886e38;
export const GEOTIFF_TILE_SIZE = 256;

interface GeoTiffLayout {
  epsgCode: number;
  cellSizeM: number;
  westM: number;
  northM: number;
  width: number;
  height: number;
}

/** Arguments are metres east and north of 65° N, 19° W, the origin of the Icelandic projections. */
type HeightFunction = (eastM: number, northM: number) => number;

const ORIGIN_M = 500_000;
const ISN93 = createProjection(3057);

type TagValues = Uint8Array | Uint16Array | Uint32Array | Float64Array;

const TIFF_HEADER_BYTES = 8;
const TIFF_ENTRY_BYTES = 12;
/** ASCII, SHORT, LONG and DOUBLE. */
const TIFF_TYPES_BY_BYTE_SIZE: Record<number, number> = { 1: 2, 2: 3, 4: 4, 8: 12 };

function encodeTiffDirectory(tags: [code: number, values: TagValues][], fileOffset: number): Buffer {
  const entries = Buffer.alloc(2 + tags.length * TIFF_ENTRY_BYTES + 4);
  const longValues: Buffer[] = [];
  entries.writeUInt16LE(tags.length);
  tags.forEach(([code, values], index) => {
    const entry = entries.subarray(2 + index * TIFF_ENTRY_BYTES);
    entry.writeUInt16LE(code, 0);
    entry.writeUInt16LE(TIFF_TYPES_BY_BYTE_SIZE[values.BYTES_PER_ELEMENT]!, 2);
    entry.writeUInt32LE(values.length, 4);
    if (values.byteLength <= 4) return entry.set(Buffer.from(values.buffer), 8);
    entry.writeUInt32LE(fileOffset + Buffer.concat([entries, ...longValues]).length, 8);
    longValues.push(Buffer.from(values.buffer));
  });
  return Buffer.concat([entries, ...longValues]);
}

/** Writes a tiled, deflated Float32 GeoTIFF one tile at a time, which geotiff's own writer cannot do. */
export async function writeGeoTiff(
  path: string,
  layout: GeoTiffLayout,
  getTile: (firstColumn: number, firstRow: number) => Float32Array | Promise<Float32Array>,
): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  const file = openSync(path, 'w');
  const tileOffsets: number[] = [];
  const tileByteCounts: number[] = [];
  let offset = writeSync(file, Buffer.alloc(TIFF_HEADER_BYTES));
  for (let row = 0; row < layout.height; row += GEOTIFF_TILE_SIZE) {
    for (let column = 0; column < layout.width; column += GEOTIFF_TILE_SIZE) {
      const byteCount = writeSync(file, deflateSync(await getTile(column, row), { level: 1 }));
      tileOffsets.push(offset);
      tileByteCounts.push(byteCount);
      offset += byteCount;
    }
  }
  const tags: Record<string, [number, TagValues]> = {
    imageWidth: [256, Uint32Array.of(layout.width)],
    imageLength: [257, Uint32Array.of(layout.height)],
    bitsPerSample: [258, Uint16Array.of(32)],
    deflateCompression: [259, Uint16Array.of(8)],
    tileWidth: [322, Uint16Array.of(GEOTIFF_TILE_SIZE)],
    tileLength: [323, Uint16Array.of(GEOTIFF_TILE_SIZE)],
    tileOffsets: [324, Uint32Array.from(tileOffsets)],
    tileByteCounts: [325, Uint32Array.from(tileByteCounts)],
    floatSampleFormat: [339, Uint16Array.of(3)],
    modelPixelScale: [33550, Float64Array.of(layout.cellSizeM, layout.cellSizeM, 0)],
    modelTiepoint: [33922, Float64Array.of(0, 0, 0, layout.westM, layout.northM, 0)],
    projectionGeoKey: [34735, Uint16Array.of(1, 1, 0, 1, 3072, 0, 1, layout.epsgCode)],
    gdalNoData: [42113, new TextEncoder().encode(`${NO_DATA}\0`)],
  };
  writeSync(file, encodeTiffDirectory(Object.values(tags), offset));
  const header = Buffer.concat([Buffer.from('II*\0'), Buffer.from(Uint32Array.of(offset).buffer)]);
  writeSync(file, header, 0, header.length, 0);
  closeSync(file);
}

export function getLocalCoordinate(eastM: number, northM: number): Coordinate {
  return ISN93.unprojectPoint([ORIGIN_M + eastM, ORIGIN_M + northM]);
}

export function getLocalOffset(coordinate: Coordinate): { eastM: number; northM: number } {
  const [eastingM, northingM] = ISN93.projectCoordinate(coordinate);
  return { eastM: eastingM - ORIGIN_M, northM: northingM - ORIGIN_M };
}

export function createLocalRectangle(westM: number, southM: number, eastM: number, northM: number): Polygon {
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
    [westM, southM],
  ] as const;
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => getLocalCoordinate(x, y))] };
}

/** Creates a sources directory with a square DEM in EPSG:3057 that is centred on the origin. */
export async function writeSyntheticDem(
  { cellSizeM, widthM }: { cellSizeM: number; widthM: number },
  getHeightM: HeightFunction,
): Promise<string> {
  const sourcesDirectory = createTemporaryDirectory();
  const width = widthM / cellSizeM;
  const corner = { westM: ORIGIN_M - widthM / 2, northM: ORIGIN_M + widthM / 2 };
  const layout = { epsgCode: 3057, cellSizeM, width, height: width, ...corner };
  await writeGeoTiff(join(sourcesDirectory, SOURCE_FILES.dem), layout, (firstColumn, firstRow) =>
    new Float32Array(GEOTIFF_TILE_SIZE ** 2).map((_, index) => {
      const column = index % GEOTIFF_TILE_SIZE;
      const row = (index - column) / GEOTIFF_TILE_SIZE;
      return getHeightM(
        (firstColumn + column + 0.5) * cellSizeM - widthM / 2,
        widthM / 2 - (firstRow + row + 0.5) * cellSizeM,
      );
    }),
  );
  return sourcesDirectory;
}

export function writeGeoJsonSource(
  sourcesDirectory: string,
  sourceName: SourceName,
  content: object | string,
): void {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  writeFileSync(join(sourcesDirectory, SOURCE_FILES[sourceName]), gzipSync(text));
}

export function createStageContext(sourcesDirectory: string, dependencyDirectories = {}): StageContext {
  return {
    sourcesDirectory,
    manifest: { isSample: true, demResolutionM: 100, sources: [] },
    outputDirectory: createTemporaryDirectory(),
    dependencyDirectories,
    reportProgress() {},
  };
}
