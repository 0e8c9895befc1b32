import { pairs, sum } from 'd3-array';
import simplify from 'simplify-js';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { WorkerTask } from '@/map-builder/pipeline/worker-pool';
import { createEdgeIndex, type Edge } from '@/map-builder/surfaces/edge-index';
import { createSurfaceMask } from '@/map-builder/surfaces/surface-mask';
import {
  CELLS_PER_TILE,
  getGridValue,
  sampleTileGrid,
  traceIsolines,
  UNITS_PER_CELL,
  unprojectTilePoint,
  type TileGrid,
} from '@/map-builder/terrain/tile-grid';
import { TILE_BUFFER, TILE_EXTENT, type SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import { interpolatePoint, measureDistance, type TilePoint } from '@/map-builder/tiles/tile-geometry';
import { getTileWidthM } from '@/map-builder/tiles/tile-scale';

export interface CliffJob {
  sourcesDirectory: string;
  /** Holds the land, glacier and water polygons, and the cliffs that are already mapped. */
  tile: SlicedTile;
  minSlopeDeg: number;
}

/** Shorter walls are boulders, buildings or noise. The margin lets a tile measure a wall that leaves it. */
const MIN_LENGTH_CELL_COUNT = 6;
const MARGIN_CELL_COUNT = MIN_LENGTH_CELL_COUNT + 2;
/** In tile units. A traced wall this close to a mapped cliff is the same cliff. */
const DUPLICATE_DISTANCE = TILE_BUFFER;
const SIMPLIFICATION_TOLERANCE = UNITS_PER_CELL / 8;
/** Keeps rounding errors on a perfectly even slope from reading as convex. */
const MIN_CONVEXITY_M = 0.01;

/**
 * Haralick's edge operator: the negated second derivative along the gradient. It changes from positive to
 * negative, going downhill, where a slope is steepest. Cells that are too flat to border a wall are NaN.
 */
function computeConvexity(heights: TileGrid, minDropM: number): TileGrid {
  const { values, size } = heights;
  const convexity = new Float32Array(values.length).fill(NaN);
  for (let row = 1; row < size - 1; row++) {
    for (let index = row * size + 1; index < (row + 1) * size - 1; index++) {
      const dx = (values[index + 1]! - values[index - 1]!) / 2;
      const dy = (values[index + size]! - values[index - size]!) / 2;
      const squaredGradient = dx * dx + dy * dy;
      if (squaredGradient < (minDropM / 8) ** 2) continue;
      const dxx = values[index + 1]! - 2 * values[index]! + values[index - 1]!;
      const dyy = values[index + size]! - 2 * values[index]! + values[index - size]!;
      const dxy =
        (values[index + size + 1]! -
          values[index + size - 1]! -
          values[index - size + 1]! +
          values[index - size - 1]!) /
        4;
      convexity[index] =
        -(dx * dx * dxx + 2 * dx * dy * dxy + dy * dy * dyy) / squaredGradient - MIN_CONVEXITY_M;
    }
  }
  return { ...heights, values: convexity };
}

function measureLength(line: TilePoint[]): number {
  return sum(pairs(line, measureDistance));
}

function measureDistanceToEdge(point: TilePoint, { start, end }: Edge): number {
  const dotProduct = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = dotProduct > 0 ? Math.min(1, dotProduct / measureDistance(start, end) ** 2) : 0;
  return measureDistance(point, interpolatePoint(start, end, fraction));
}

/** The height difference over one cell, from the segment's left to its right. */
function measureCrossDropM(heights: TileGrid, start: TilePoint, end: TilePoint): number {
  const { x, y } = interpolatePoint(start, end, 0.5);
  const scale = UNITS_PER_CELL / 2 / measureDistance(start, end);
  const rightX = (start.y - end.y) * scale;
  const rightY = (end.x - start.x) * scale;
  return (
    getGridValue(heights, { x: x - rightX, y: y - rightY }) -
    getGridValue(heights, { x: x + rightX, y: y + rightY })
  );
}

/** The runs of consecutive segments that `isAccepted`. Segments of zero length do not end a run. */
function filterSegments(
  line: TilePoint[],
  isAccepted: (start: TilePoint, end: TilePoint) => boolean,
): TilePoint[][] {
  const runs = [line.slice(0, 1)];
  for (const end of line.slice(1)) {
    const run = runs.at(-1)!;
    const start = run.at(-1)!;
    if (start.x === end.x && start.y === end.y) continue;
    if (isAccepted(start, end)) run.push(end);
    else runs.push([end]);
  }
  return runs.filter((run) => run.length > 1);
}

function traceWalls(heights: TileGrid, minDropM: number): TilePoint[][] {
  // The only multiple of this interval within the range of the values is 0.
  return traceIsolines(computeConvexity(heights, minDropM), Number.MAX_SAFE_INTEGER)
    .flatMap(({ lines }) => lines)
    .flatMap((line) =>
      filterSegments(line, (start, end) => measureCrossDropM(heights, start, end) >= minDropM),
    )
    .filter((wall) => measureLength(wall) >= MIN_LENGTH_CELL_COUNT * UNITS_PER_CELL);
}

/** Rock walls inside the tile that are not mapped yet, with the downhill side on their right. */
export async function traceCliffs({
  sourcesDirectory,
  tile,
  minSlopeDeg,
}: CliffJob): Promise<Coordinate[][]> {
  const heights = await sampleTileGrid(sourcesDirectory, tile, {
    marginCellCount: MARGIN_CELL_COUNT,
    filter: 'smooth',
  });
  const [, lat] = unprojectTilePoint(tile, { x: 0, y: TILE_EXTENT / 2 });
  const minDropM = (Math.tan((minSlopeDeg * Math.PI) / 180) * getTileWidthM(tile.zoom, lat)) / CELLS_PER_TILE;
  const walls = heights ? traceWalls(heights, minDropM) : [];
  if (walls.length === 0) return [];

  const mask = createSurfaceMask(tile);
  const mappedCliffs = createEdgeIndex(tile, ['cliffs']);

  function isNewRockWall(start: TilePoint, end: TilePoint): boolean {
    const point = interpolatePoint(start, end, 0.5);
    const { x, y } = point;
    if (Math.min(x, y) < 0 || Math.max(x, y) >= TILE_EXTENT || mask.getSurface(point) === 'ice') return false;
    return mappedCliffs
      .findEdges(
        { x: x - DUPLICATE_DISTANCE, y: y - DUPLICATE_DISTANCE },
        { x: x + DUPLICATE_DISTANCE, y: y + DUPLICATE_DISTANCE },
      )
      .every((edge) => measureDistanceToEdge(point, edge) > DUPLICATE_DISTANCE);
  }

  return walls
    .flatMap((wall) => filterSegments(wall, isNewRockWall))
    .map((wall) =>
      simplify(wall, SIMPLIFICATION_TOLERANCE, true).map((point) => unprojectTilePoint(tile, point)),
    );
}

export const TRACE_CLIFFS_TASK: WorkerTask<CliffJob, Coordinate[][]> = {
  modulePath: __filename,
  runJob: traceCliffs,
};
