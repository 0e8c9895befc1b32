import simplify from 'simplify-js';
import {
  CONTOUR_MIN_ZOOMS,
  type ContourIntervalM,
  type TileLayerProperties,
} from '@/core/map-style/tile-schema';
import type { WorkerTask } from '@/map-builder/pipeline/worker-pool';
import { createSurfaceMask } from '@/map-builder/surfaces/surface-mask';
import { sampleTileGrid, traceIsolines } from '@/map-builder/terrain/tile-grid';
import { encodeTile, TILE_EXTENT, type SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import { createSlicedFeature, type TilePoint } from '@/map-builder/tiles/tile-geometry';
import { getTileWidthM } from '@/map-builder/tiles/tile-scale';
import type { Tile } from '@/map-builder/tiles/write-pmtiles';

export interface ContourJob {
  sourcesDirectory: string;
  /** Holds the land, glacier and water polygons. */
  tile: SlicedTile;
  maxZoom: number;
}

interface Contour {
  properties: TileLayerProperties['contours'];
  lines: TilePoint[][];
}

const INTERVALS_M: ContourIntervalM[] = [100, 20, 10];
const MARGIN_CELL_COUNT = 2;

/** In tile units: a third of a point on the screen. */
const OVERVIEW_TOLERANCE = 5;
/** The highest zoom is overzoomed, so it keeps more vertices. */
const MAX_ZOOM_TOLERANCE = 1.5;
const MIN_TOLERANCE_M = 1.25;

/** A ring with fewer vertices encloses only a few samples, and is too small to read. */
const MIN_RING_POINT_COUNT = 13;

/** Without it, rounding errors would produce spurious contours on a plain that lies exactly at a contour's height. */
const PLATEAU_OFFSET_M = 0.01;

function isTinyRing(line: TilePoint[]): boolean {
  const isRing = line[0]!.x === line.at(-1)!.x && line[0]!.y === line.at(-1)!.y;
  return isRing && line.length < MIN_RING_POINT_COUNT;
}

function getLevelOfDetail(zoom: number, maxZoom: number): { finestIntervalM: number; tolerance: number } {
  if (zoom < maxZoom) {
    const drawnIntervalsM = INTERVALS_M.filter((intervalM) => CONTOUR_MIN_ZOOMS[intervalM] <= zoom);
    return { finestIntervalM: Math.min(...drawnIntervalsM), tolerance: OVERVIEW_TOLERANCE };
  }
  const minTolerance = (MIN_TOLERANCE_M / getTileWidthM(zoom)) * TILE_EXTENT;
  return { finestIntervalM: Math.min(...INTERVALS_M), tolerance: Math.max(MAX_ZOOM_TOLERANCE, minTolerance) };
}

async function traceContours({ sourcesDirectory, tile, maxZoom }: ContourJob): Promise<Contour[]> {
  const grid = await sampleTileGrid(sourcesDirectory, tile, {
    marginCellCount: MARGIN_CELL_COUNT,
    filter: 'smooth',
  });
  if (!grid) return [];
  for (let index = 0; index < grid.values.length; index++) grid.values[index]! += PLATEAU_OFFSET_M;
  const { finestIntervalM, tolerance } = getLevelOfDetail(tile.zoom, maxZoom);
  const mask = createSurfaceMask(tile);

  return traceIsolines(grid, finestIntervalM).flatMap(({ level: elevationM, lines }) => {
    const intervalM = INTERVALS_M.find((candidateM) => elevationM % candidateM === 0)!;
    const parts = lines
      .filter((line) => !isTinyRing(line))
      .flatMap((line) => mask.splitLine(simplify(line, tolerance, true)));
    return ['ground', 'ice']
      .map((surface) => ({
        properties: { elevationM, intervalM, isOnIce: surface === 'ice' },
        lines: parts.filter((part) => part.surface === surface).map((part) => part.points),
      }))
      .filter((contour) => contour.lines.length > 0);
  });
}

/** Null when the tile has no contour. */
export async function renderContourTile(job: ContourJob): Promise<Tile | null> {
  const contours = (await traceContours(job)).map(({ properties, lines }) =>
    createSlicedFeature('line', lines, properties),
  );
  return contours.length > 0 ? encodeTile({ ...job.tile, layers: { contours } }) : null;
}

export const RENDER_CONTOUR_TILE_TASK: WorkerTask<ContourJob, Tile | null> = {
  modulePath: __filename,
  runJob: renderContourTile,
};
