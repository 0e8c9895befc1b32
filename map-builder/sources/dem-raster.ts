import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import { openDemFile, type CellWindow, type DemFile } from './dem-file';
import { createProjection } from './projection';
import { readSource } from './source-files';

export const DEM_BLOCK_SIZE = 256;

/** 32 MB for each overview level in use, whatever the size of the raster. */
const CACHED_BLOCK_COUNT = 128;

/** Projected edges are curved in degrees, so the bounds come from a lattice of points instead of the corners. */
const BOUNDS_LATTICE_FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);

/** A fractional position in full-resolution cells. The centre of the first cell is (0.5, 0.5). */
export type CellPosition = [column: number, row: number];

/** One GeoTIFF, or a directory of them, as a single raster. */
export interface DemRaster {
  cellSizeM: number;
  bounds: Bounds;
  getCellPosition(coordinate: Coordinate): CellPosition;
  /**
   * Heights in metres, row by row; 0 at sea and outside the raster. A cell of overview `level` is the mean of
   * 2^level × 2^level full-resolution cells, and `window` counts those larger cells.
   */
  readWindow(window: CellWindow, level: number): Promise<Float32Array>;
}

interface MosaicPart {
  file: DemFile;
  window: CellWindow;
}

function intersectWindows(first: CellWindow, second: CellWindow): CellWindow | null {
  const column = Math.max(first.column, second.column);
  const row = Math.max(first.row, second.row);
  const width = Math.min(first.column + first.width, second.column + second.width) - column;
  const height = Math.min(first.row + first.height, second.row + second.height) - row;
  return width > 0 && height > 0 ? { column, row, width, height } : null;
}

function getCellIndex(window: CellWindow, column: number, row: number): number {
  return (row - window.row) * window.width + column - window.column;
}

/** Skips zeros, so that where files overlap, one file's no-data does not erase another's heights. */
function copyHeights(source: Float32Array, from: CellWindow, target: Float32Array, to: CellWindow): void {
  const overlap = intersectWindows(from, to);
  if (!overlap) return;
  for (let row = overlap.row; row < overlap.row + overlap.height; row++) {
    const sourceStart = getCellIndex(from, overlap.column, row);
    const targetStart = getCellIndex(to, overlap.column, row);
    for (let offset = 0; offset < overlap.width; offset++) {
      const heightM = source[sourceStart + offset]!;
      if (heightM > 0) target[targetStart + offset] = heightM;
    }
  }
}

/** Averages four square quadrants (NW, NE, SW, SE) into one square of the same size. Null means all zeros. */
export function downsampleQuadrants(quadrants: (Float32Array | null)[], size: number): Float32Array | null {
  if (quadrants.every((quadrant) => quadrant === null)) return null;
  const heights = new Float32Array(size * size);
  const halfSize = size / 2;
  quadrants.forEach((quadrant, quadrantIndex) => {
    if (!quadrant) return;
    const start = Math.floor(quadrantIndex / 2) * halfSize * size + (quadrantIndex % 2) * halfSize;
    for (let row = 0; row < halfSize; row++) {
      for (let column = 0; column < halfSize; column++) {
        const index = 2 * (row * size + column);
        const sum =
          quadrant[index]! + quadrant[index + 1]! + quadrant[index + size]! + quadrant[index + size + 1]!;
        heights[start + row * size + column] = sum / 4;
      }
    }
  });
  return heights;
}

function getBlockWindow(blockColumn: number, blockRow: number, size = DEM_BLOCK_SIZE): CellWindow {
  return { column: blockColumn * size, row: blockRow * size, width: size, height: size };
}

function createWindowReader(parts: MosaicPart[]): DemRaster['readWindow'] {
  // A cache for each level: reading the cells of one overview block must not evict the other overview blocks.
  const caches: LRUCache<string, Promise<Float32Array | null>>[] = [];

  async function readFileBlock(blockWindow: CellWindow): Promise<Float32Array> {
    const heights = new Float32Array(DEM_BLOCK_SIZE ** 2);
    for (const { file, window } of parts) {
      const overlap = intersectWindows(window, blockWindow);
      if (!overlap) continue;
      const fileWindow = {
        ...overlap,
        column: overlap.column - window.column,
        row: overlap.row - window.row,
      };
      copyHeights(await file.readWindow(fileWindow), overlap, heights, blockWindow);
    }
    return heights;
  }

  async function computeBlock(column: number, row: number, level: number): Promise<Float32Array | null> {
    if (level === 0) return readFileBlock(getBlockWindow(column, row));
    const quadrants: (Float32Array | null)[] = [];
    for (const childRow of [2 * row, 2 * row + 1])
      for (const childColumn of [2 * column, 2 * column + 1])
        quadrants.push(await getBlock(childColumn, childRow, level - 1));
    return downsampleQuadrants(quadrants, DEM_BLOCK_SIZE);
  }

  async function getBlock(column: number, row: number, level: number): Promise<Float32Array | null> {
    const footprint = getBlockWindow(column, row, DEM_BLOCK_SIZE * 2 ** level);
    if (!parts.some((part) => intersectWindows(part.window, footprint))) return null;
    const cache = (caches[level] ??= new LRUCache({ max: CACHED_BLOCK_COUNT }));
    const key = `${column}/${row}`;
    const block = cache.get(key) ?? computeBlock(column, row, level);
    cache.set(key, block);
    return block;
  }

  return async (window, level) => {
    const heights = new Float32Array(window.width * window.height);
    const endColumn = (window.column + window.width) / DEM_BLOCK_SIZE;
    const endRow = (window.row + window.height) / DEM_BLOCK_SIZE;
    for (let row = Math.floor(window.row / DEM_BLOCK_SIZE); row < endRow; row++) {
      for (let column = Math.floor(window.column / DEM_BLOCK_SIZE); column < endColumn; column++) {
        const block = await getBlock(column, row, level);
        if (block) copyHeights(block, getBlockWindow(column, row), heights, window);
      }
    }
    return heights;
  };
}

async function listGeoTiffPaths(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const fileNames = (await readdir(path)).filter((name) => /^[^.].*\.tiff?$/i.test(name));
  return fileNames.sort().map((name) => join(path, name));
}

async function parseDemRaster(path: string): Promise<DemRaster> {
  const files = await Promise.all((await listGeoTiffPaths(path)).map(openDemFile));
  if (!files[0]) throw new Error('the directory has no .tif files');
  const { cellSizeM, epsgCode } = files[0];
  const mismatch = files.find(
    (file) => file.epsgCode !== epsgCode || Math.abs(file.cellSizeM - cellSizeM) > 1e-6,
  );
  if (mismatch)
    throw new Error(
      `${mismatch.path} has ${mismatch.cellSizeM} m cells in EPSG:${mismatch.epsgCode}; ` +
        `expected ${cellSizeM} m in EPSG:${epsgCode}, as in ${files[0].path}`,
    );

  const projection = createProjection(epsgCode);
  const westM = Math.min(...files.map((file) => file.westM));
  const northM = Math.max(...files.map((file) => file.northM));
  const parts = files.map((file) => {
    const column = Math.round((file.westM - westM) / cellSizeM);
    const row = Math.round((northM - file.northM) / cellSizeM);
    return { file, window: { column, row, width: file.width, height: file.height } };
  });
  const widthM = Math.max(...parts.map(({ window }) => window.column + window.width)) * cellSizeM;
  const heightM = Math.max(...parts.map(({ window }) => window.row + window.height)) * cellSizeM;

  return {
    cellSizeM,
    bounds: getBounds(
      BOUNDS_LATTICE_FRACTIONS.flatMap((x) =>
        BOUNDS_LATTICE_FRACTIONS.map((y) =>
          projection.unprojectPoint([westM + x * widthM, northM - y * heightM]),
        ),
      ),
    ),
    getCellPosition(coordinate) {
      const [eastingM, northingM] = projection.projectCoordinate(coordinate);
      return [(eastingM - westM) / cellSizeM, (northM - northingM) / cellSizeM];
    },
    readWindow: createWindowReader(parts),
  };
}

export function openDemRaster(sourcesDirectory: string): Promise<DemRaster> {
  return readSource(sourcesDirectory, 'dem', parseDemRaster);
}
