import type { Feature as SlicedFeature } from '@maplibre/vt-pbf';

/** In tile units: from 0 to TILE_EXTENT, with y growing southwards. */
export interface TilePoint {
  x: number;
  y: number;
}

/** The `GeomType` values of the vector tile specification. */
const GEOMETRY_TYPES = { line: 2, polygon: 3 } as const;

export function interpolatePoint(start: TilePoint, end: TilePoint, fraction: number): TilePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function measureDistance(start: TilePoint, end: TilePoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The lines of a line feature, or the rings of a polygon feature. */
export function listFeatureLines({ geometry }: SlicedFeature): TilePoint[][] {
  return (geometry as [number, number][][]).map((line) => line.map(([x, y]) => ({ x, y })));
}

/** Rounds `lines` to whole tile units. */
export function createSlicedFeature(
  geometryType: keyof typeof GEOMETRY_TYPES,
  lines: TilePoint[][],
  tags: SlicedFeature['tags'] = {},
): SlicedFeature {
  return {
    type: GEOMETRY_TYPES[geometryType],
    tags,
    geometry: lines.map((line) => line.map(({ x, y }): [number, number] => [Math.round(x), Math.round(y)])),
  };
}
