import { stat } from 'node:fs/promises';
import { sum } from 'd3-array';
import { addDecoder, BaseDecoder, fromFile, type GeoTIFFImage } from 'geotiff';
import { ZSTDDecoder } from 'zstddec';
import { readSourcePath } from './source-files';

/** A rectangle of raster cells. Rows run from north to south. */
export interface CellWindow {
  column: number;
  row: number;
  width: number;
  height: number;
}

export interface DemFile {
  path: string;
  epsgCode: number;
  cellSizeM: number;
  /** The outer corner of the first cell. */
  westM: number;
  northM: number;
  width: number;
  height: number;
  /** `window` must lie inside the file. No-data and negative cells read as 0. */
  readWindow(window: CellWindow): Promise<Float32Array>;
}

const RASTER_PIXEL_IS_POINT = 2;
const ZSTD_COMPRESSION = 50_000;
/** Iceland's summit is 2,110 m. A higher cell is damaged, in another unit, or an undeclared no-data value. */
const MAX_HEIGHT_M = 5000;

const zstd = new ZSTDDecoder();

/** Replaces geotiff's own decoder, which streams and so loops forever on a damaged block. */
class SizedZstdDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    const { tileWidth, tileHeight, bitsPerSample } = this.parameters;
    const bitsPerCell = typeof bitsPerSample === 'number' ? bitsPerSample : sum(bitsPerSample as Uint16Array);
    const output = zstd.decode(new Uint8Array(buffer), (tileWidth * tileHeight * bitsPerCell) / 8);
    if (output.length === 0) throw new Error('a ZSTD block is damaged');
    return output.buffer;
  }
}
addDecoder(ZSTD_COMPRESSION, () => zstd.init().then(() => SizedZstdDecoder));

/** geotiff pads a short read with zeros, which would turn the missing part into sea. */
async function assertFileComplete(image: GeoTIFFImage, fileSizeBytes: number): Promise<void> {
  const directory = image.getFileDirectory();
  const offsets = (await directory.loadValue(image.isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [];
  const byteCounts = (await directory.loadValue(image.isTiled ? 'TileByteCounts' : 'StripByteCounts')) ?? [];
  for (let index = 0; index < offsets.length; index++) {
    const endOffset = Number(offsets[index]) + Number(byteCounts[index]);
    if (endOffset > fileSizeBytes)
      throw new Error(`the file is truncated: block ${index} ends at byte ${endOffset} of ${fileSizeBytes}`);
  }
}

async function readHeights(
  image: GeoTIFFImage,
  { column, row, width, height }: CellWindow,
): Promise<Float32Array> {
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const window = [column, row, column + width, row + height];
  const heights = new Float32Array(await image.readRasters({ window, samples: [0], interleave: true }));
  for (let index = 0; index < heights.length; index++) {
    const isValid = heights[index]! > 0 && heights[index] !== noData;
    if (!isValid) heights[index] = 0;
    if (heights[index]! > MAX_HEIGHT_M)
      throw new Error(`expected heights up to ${MAX_HEIGHT_M} m, got ${heights[index]}`);
  }
  return heights;
}

async function parseDemFile(path: string): Promise<DemFile> {
  const { size } = await stat(path);
  const image = await fromFile(path)
    .then((tiff) => tiff.getImage())
    .catch((error: Error) => {
      throw new Error(`expected a GeoTIFF (${error.message})`);
    });
  await assertFileComplete(image, size);

  const geoKeys = image.getGeoKeys();
  if (!geoKeys?.ProjectedCSTypeGeoKey)
    throw new Error('the GeoTIFF has no projected coordinate system; expected EPSG:3057 or EPSG:8088');
  const [cellWidthM = 0, cellHeightM = 0] = image.getResolution();
  if (Math.abs(cellWidthM + cellHeightM) > cellWidthM * 1e-6)
    throw new Error(`expected square, north-up cells, got ${cellWidthM} × ${-cellHeightM} m`);

  const [originEastingM = 0, originNorthingM = 0] = image.getOrigin();
  const originOffsetM = geoKeys.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? cellWidthM / 2 : 0;
  return {
    path,
    epsgCode: geoKeys.ProjectedCSTypeGeoKey,
    cellSizeM: cellWidthM,
    westM: originEastingM - originOffsetM,
    northM: originNorthingM + originOffsetM,
    width: image.getWidth(),
    height: image.getHeight(),
    readWindow: (window) => readSourcePath(path, () => readHeights(image, window)),
  };
}

/** The file stays open until the process exits. */
export function openDemFile(path: string): Promise<DemFile> {
  return readSourcePath(path, parseDemFile);
}
