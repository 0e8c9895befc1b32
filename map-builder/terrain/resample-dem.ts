import type { Coordinate } from '@/core/geo/lat-lon';
import type { CellWindow } from '@/map-builder/sources/dem-file';
import { openDemRaster, type DemRaster } from '@/map-builder/sources/dem-raster';

/** A square grid of samples. */
export interface SampleGrid {
  size: number;
  /** Selects the DEM's overview level. Adjacent grids must give the same value, or their edges differ. */
  nominalSpacingM: number;
  /** `smooth` damps the noise of single cells; `sharp` stays close to each cell's height. */
  filter: 'smooth' | 'sharp';
  getCoordinate(column: number, row: number): Coordinate;
}

/** Only every 16th sample is projected exactly. The error in between is a few centimetres. */
const LATTICE_STEP = 16;
/** Two cells for the spline, and one for its prefilter. */
const WINDOW_MARGIN = 3;

/** Cell positions at the lattice points, with integers at cell centres. */
interface Lattice {
  size: number;
  columns: Float64Array;
  rows: Float64Array;
}

function projectLattice(raster: DemRaster, grid: SampleGrid, level: number): Lattice {
  const size = Math.floor((grid.size - 1) / LATTICE_STEP) + 2;
  const lattice = { size, columns: new Float64Array(size * size), rows: new Float64Array(size * size) };
  for (let index = 0; index < size * size; index++) {
    const coordinate = grid.getCoordinate(
      (index % size) * LATTICE_STEP,
      Math.floor(index / size) * LATTICE_STEP,
    );
    const [column, row] = raster.getCellPosition(coordinate);
    lattice.columns[index] = column / 2 ** level - 0.5;
    lattice.rows[index] = row / 2 ** level - 0.5;
  }
  return lattice;
}

function getCoveringWindow({ columns, rows }: Lattice): CellWindow {
  const column = Math.floor(Math.min(...columns)) - WINDOW_MARGIN;
  const row = Math.floor(Math.min(...rows)) - WINDOW_MARGIN;
  return {
    column,
    row,
    width: Math.ceil(Math.max(...columns)) + WINDOW_MARGIN + 1 - column,
    height: Math.ceil(Math.max(...rows)) + WINDOW_MARGIN + 1 - row,
  };
}

/** The quasi-interpolation prefilter (−1, 8, −1) / 6 along one axis. It cancels the B-spline's blur. */
function applyPrefilter(cells: Float32Array, stride: number): Float32Array {
  const filtered = new Float32Array(cells.length);
  for (let index = stride; index < cells.length - stride; index++)
    filtered[index] = (8 * cells[index]! - cells[index - stride]! - cells[index + stride]!) / 6;
  return filtered;
}

/** The uniform cubic B-spline's weights for the four cells around a point `fraction` past the second. */
function setSplineWeights(weights: Float64Array, fraction: number): void {
  const remainder = 1 - fraction;
  weights[0] = remainder * remainder * remainder * (1 / 6);
  weights[1] = 2 / 3 + fraction * fraction * (fraction / 2 - 1);
  weights[2] = 2 / 3 + remainder * remainder * (remainder / 2 - 1);
  weights[3] = fraction * fraction * fraction * (1 / 6);
}

/** Fills `positions` with one axis of the cell positions along a row of samples. */
function setRowPositions(
  positions: Float64Array,
  values: Float64Array,
  latticeSize: number,
  row: number,
): void {
  const latticeRow = Math.floor(row / LATTICE_STEP);
  const fraction = row / LATTICE_STEP - latticeRow;
  for (let column = 0, index = latticeRow * latticeSize; column < positions.length; index++) {
    const start = values[index]! * (1 - fraction) + values[index + latticeSize]! * fraction;
    const end = values[index + 1]! * (1 - fraction) + values[index + 1 + latticeSize]! * fraction;
    for (let step = 0; step < LATTICE_STEP; step++)
      positions[column++] = start + ((end - start) * step) / LATTICE_STEP;
  }
}

function interpolateGrid(
  cells: Float32Array,
  window: CellWindow,
  lattice: Lattice,
  size: number,
): Float32Array {
  const heights = new Float32Array(size * size);
  const xPositions = new Float64Array((lattice.size - 1) * LATTICE_STEP);
  const yPositions = new Float64Array(xPositions.length);
  const xWeights = new Float64Array(4);
  const yWeights = new Float64Array(4);
  for (let row = 0; row < size; row++) {
    setRowPositions(xPositions, lattice.columns, lattice.size, row);
    setRowPositions(yPositions, lattice.rows, lattice.size, row);
    for (let column = 0; column < size; column++) {
      const cellColumn = Math.floor(xPositions[column]!);
      const cellRow = Math.floor(yPositions[column]!);
      setSplineWeights(xWeights, xPositions[column]! - cellColumn);
      setSplineWeights(yWeights, yPositions[column]! - cellRow);
      let index = (cellRow - 1 - window.row) * window.width + cellColumn - 1 - window.column;
      let heightM = 0;
      for (let tap = 0; tap < 4; tap++, index += window.width) {
        const leftM = cells[index]! * xWeights[0]! + cells[index + 1]! * xWeights[1]!;
        const rightM = cells[index + 2]! * xWeights[2]! + cells[index + 3]! * xWeights[3]!;
        heightM += (leftM + rightM) * yWeights[tap]!;
      }
      if (heightM > 0) heights[row * size + column] = heightM;
    }
  }
  return heights;
}

/** A worker thread keeps its raster, and so its block cache, between jobs. */
const rastersBySourcesDirectory = new Map<string, Promise<DemRaster>>();

function getSharedRaster(sourcesDirectory: string): Promise<DemRaster> {
  const raster = rastersBySourcesDirectory.get(sourcesDirectory) ?? openDemRaster(sourcesDirectory);
  rastersBySourcesDirectory.set(sourcesDirectory, raster);
  return raster;
}

/**
 * Heights at the grid's samples, row by row; null when all are 0. A bicubic B-spline has continuous slope and
 * curvature, so neither hillshade nor contours show the DEM's cells.
 */
export async function resampleDem(sourcesDirectory: string, grid: SampleGrid): Promise<Float32Array | null> {
  const raster = await getSharedRaster(sourcesDirectory);
  const level = Math.max(0, Math.floor(Math.log2(grid.nominalSpacingM / raster.cellSizeM)));
  const lattice = projectLattice(raster, grid, level);
  const window = getCoveringWindow(lattice);
  const cells = await raster.readWindow(window, level);
  if (cells.every((heightM) => heightM === 0)) return null;
  const coefficients =
    grid.filter === 'sharp' ? applyPrefilter(applyPrefilter(cells, 1), window.width) : cells;
  return interpolateGrid(coefficients, window, lattice, grid.size);
}
