import { blur2, cross, range } from 'd3-array';
import { contours } from 'd3-contour';
import type { MultiPolygon, Polygon } from 'geojson';
import simplify from 'simplify-js';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import {
  projectToRegionMap,
  REGION_MAP_SIZE,
  toPlanePoint,
  type RegionMapPoint,
  type RegionOutlines,
} from '@/core/trails/region-map';
import { REGION_IDS, type RegionId } from '@/core/trails/trail';
import { computePolygonAreaM2 } from '@/map-builder/sources/osm-areas';
import type { RegionFinder } from './regions';

const MIN_ISLAND_AREA_M2 = 4e6;
/** In units of the region map. */
const SIMPLIFICATION_TOLERANCE = 0.8;
const CELL_SIZE = 4;
const COLUMN_COUNT = REGION_MAP_SIZE.width / CELL_SIZE;
const ROW_COUNT = REGION_MAP_SIZE.height / CELL_SIZE;
const BLUR_RADIUS_CELLS = 0.5;
/** Below one half, so that neighbouring regions overlap slightly and leave no holes where three meet. */
const MASK_THRESHOLD = 0.4;

function formatRing(ring: RegionMapPoint[]): string {
  const positions = simplify(ring, SIMPLIFICATION_TOLERANCE).map(
    ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  return `M${positions.join('L')}Z`;
}

function traceLand(land: (Polygon | MultiPolygon)[]): string {
  return land
    .flatMap((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map(([outerRing]) => outerRing as Coordinate[])
    .filter((ring) => computePolygonAreaM2([ring]) >= MIN_ISLAND_AREA_M2)
    .map((ring) => formatRing(ring.map(toLatLon).map(projectToRegionMap)))
    .join('');
}

function traceRegion(cellRegions: RegionId[], region: RegionId): string {
  const mask = cellRegions.map((cellRegion) => Number(cellRegion === region));
  blur2({ data: mask, width: COLUMN_COUNT }, BLUR_RADIUS_CELLS);
  return contours()
    .size([COLUMN_COUNT, ROW_COUNT])
    .contour(mask, MASK_THRESHOLD)
    .coordinates.flat()
    .map((ring) => formatRing(ring.map(([column, row]) => ({ x: column! * CELL_SIZE, y: row! * CELL_SIZE }))))
    .join('');
}

/** Samples `findRegion` on a grid, so that the drawing shows the regions that the trails were assigned by. */
export function traceRegionOutlines(
  land: (Polygon | MultiPolygon)[],
  findRegion: RegionFinder,
): RegionOutlines {
  const cellRegions = cross(range(ROW_COUNT), range(COLUMN_COUNT), (row, column) =>
    findRegion(toPlanePoint({ x: (column + 0.5) * CELL_SIZE, y: (row + 0.5) * CELL_SIZE })),
  );
  const regionPaths = REGION_IDS.map((region) => [region, traceRegion(cellRegions, region)]);
  return { land: traceLand(land), ...Object.fromEntries(regionPaths) };
}
