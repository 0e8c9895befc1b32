import mlcontour from 'maplibre-contour';
import { interpolateBilinear } from '@/core/elevation/interpolate-bilinear';
import type { Coordinate } from '@/core/geo/lat-lon';
import { TILE_EXTENT } from '@/map-builder/tiles/encode-vector-tiles';
import { unprojectFromWorld, type TileAddress } from '@/map-builder/tiles/tile-address';
import type { TilePoint } from '@/map-builder/tiles/tile-geometry';
import { getTileWidthM } from '@/map-builder/tiles/tile-scale';
import { resampleDem, type SampleGrid } from './resample-dem';

/** Values at the corners of a tile's cells, and of `marginCellCount` more cells on each side. */
export interface TileGrid {
  values: Float32Array;
  size: number;
  marginCellCount: number;
}

export const CELLS_PER_TILE = 256;
export const UNITS_PER_CELL = TILE_EXTENT / CELLS_PER_TILE;

/** The tracer rounds positions to integers, so it works in finer units than the tile's. */
const TRACER_UNITS_PER_UNIT = 16;

export function unprojectTilePoint({ zoom, x, y }: TileAddress, point: TilePoint): Coordinate {
  return unprojectFromWorld((x + point.x / TILE_EXTENT) / 2 ** zoom, (y + point.y / TILE_EXTENT) / 2 ** zoom);
}

/** Null when every height is 0. */
export async function sampleTileGrid(
  sourcesDirectory: string,
  address: TileAddress,
  { marginCellCount, filter }: { marginCellCount: number; filter: SampleGrid['filter'] },
): Promise<TileGrid | null> {
  const size = CELLS_PER_TILE + 2 * marginCellCount + 1;
  const values = await resampleDem(sourcesDirectory, {
    size,
    filter,
    nominalSpacingM: getTileWidthM(address.zoom) / CELLS_PER_TILE,
    getCoordinate: (column, row) =>
      unprojectTilePoint(address, {
        x: (column - marginCellCount) * UNITS_PER_CELL,
        y: (row - marginCellCount) * UNITS_PER_CELL,
      }),
  });
  return values && { values, size, marginCellCount };
}

/** NaN outside the grid. */
export function getGridValue({ values, size, marginCellCount }: TileGrid, point: TilePoint): number {
  const column = point.x / UNITS_PER_CELL + marginCellCount;
  const row = point.y / UNITS_PER_CELL + marginCellCount;
  const isInside = Math.min(column, row) >= 0 && Math.max(column, row) < size - 1;
  return isInside ? interpolateBilinear(values, size, column, row) : NaN;
}

/** Marching squares at each multiple of `interval`. Higher values lie on a line's left. NaN cells are skipped. */
export function traceIsolines(grid: TileGrid, interval: number): { level: number; lines: TilePoint[][] }[] {
  const { values, size, marginCellCount } = grid;
  const marginUnits = marginCellCount * UNITS_PER_CELL;

  function toTilePoints(positions: number[]): TilePoint[] {
    const points: TilePoint[] = [];
    for (let index = 0; index < positions.length; index += 2)
      points.push({
        x: positions[index]! / TRACER_UNITS_PER_UNIT - marginUnits,
        y: positions[index + 1]! / TRACER_UNITS_PER_UNIT - marginUnits,
      });
    return points;
  }

  const heightTile = new mlcontour.HeightTile(size, size, (column, row) => values[row * size + column]!);
  const extent = (size - 1) * UNITS_PER_CELL * TRACER_UNITS_PER_UNIT;
  return Object.entries(mlcontour.generateIsolines(interval, heightTile, extent, 0)).map(
    ([level, lines]) => ({
      level: Number(level),
      lines: lines.map(toTilePoints),
    }),
  );
}
