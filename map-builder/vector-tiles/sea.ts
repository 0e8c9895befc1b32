import type { Feature as SlicedFeature } from '@maplibre/vt-pbf';
import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
  union,
  type Paths64,
  type PolyPath64,
} from 'clipper2-ts';
import type { MultiPolygon, Polygon } from 'geojson';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import { COASTAL_BAND_MAX_ZOOM, MIN_TILE_ZOOM } from '@/core/map-style/tile-schema';
import {
  TILE_BUFFER,
  TILE_EXTENT,
  type SlicedTile,
  type TileFeature,
} from '@/map-builder/tiles/encode-vector-tiles';
import { createSlicedFeature, listFeatureLines, type TilePoint } from '@/map-builder/tiles/tile-geometry';

/** The sea must cover the relief that a coarse elevation model spreads beyond the coast. */
const SEA_MARGIN_DEG = 0.1;

const COASTAL_BAND_WIDTHS = [0.15, 0.35, 0.62, 0.95].map((fraction) => fraction * TILE_BUFFER);

function createRectangleRing([minX, minY, maxX, maxY]: Bounds): Coordinate[] {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
    [minX, minY],
  ];
}

const BUFFERED_TILE_RING = createRectangleRing([
  -TILE_BUFFER,
  -TILE_BUFFER,
  TILE_EXTENT + TILE_BUFFER,
  TILE_EXTENT + TILE_BUFFER,
]).map(([x, y]) => ({ x, y }));

/** The land polygons, and a rectangle around them that marks the tiles to pass to `subtractLandFromSea`. */
export function createCoastFeatures(land: (Polygon | MultiPolygon)[]): {
  features: TileFeature[];
  bounds: Bounds;
} {
  const polygons = land.flatMap((geometry) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
  const [west, south, east, north] = getBounds(polygons.flatMap(([outerRing]) => outerRing as Coordinate[]));
  const bounds: Bounds = [
    west - SEA_MARGIN_DEG,
    south - SEA_MARGIN_DEG,
    east + SEA_MARGIN_DEG,
    north + SEA_MARGIN_DEG,
  ];

  function createFeature(layer: 'land' | 'sea', coordinates: Polygon['coordinates']): TileFeature {
    return { layer, properties: {}, minZoom: MIN_TILE_ZOOM, geometry: { type: 'Polygon', coordinates } };
  }

  const seaFeature = createFeature('sea', [createRectangleRing(bounds)]);
  return { features: [seaFeature, ...polygons.map((rings) => createFeature('land', rings))], bounds };
}

function getClosedRing({ poly }: PolyPath64): TilePoint[] {
  return [...poly!, poly![0]!];
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

function collectPolygons(parent: PolyPath64): TilePoint[][][] {
  return listChildren(parent).flatMap((outline) => {
    const holes = listChildren(outline);
    return [[outline, ...holes].map(getClosedRing), ...holes.flatMap(collectPolygons)];
  });
}

function subtractPaths(subject: Paths64, clip: Paths64): SlicedFeature[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, subject, clip, tree, FillRule.NonZero);
  return collectPolygons(tree).map((rings) => createSlicedFeature('polygon', rings));
}

function createCoastalBands(landPaths: Paths64): SlicedFeature[] {
  const outline = union(landPaths, FillRule.NonZero);
  return COASTAL_BAND_WIDTHS.flatMap((width) =>
    subtractPaths(inflatePaths(outline, width, JoinType.Round, EndType.Polygon), landPaths),
  );
}

/**
 * Runs on each tile after simplification, which makes a coastline cross itself. The Boolean operation resolves
 * the crossings; left in a sea polygon, they would make the renderer's triangulation cover land.
 */
export function subtractLandFromSea(tile: SlicedTile): SlicedTile {
  const { land } = tile.layers;
  const tileSquare = createSlicedFeature('polygon', [BUFFERED_TILE_RING]);
  if (!land) return { ...tile, layers: { ...tile.layers, sea: [tileSquare] } };

  const landPaths = land.flatMap(listFeatureLines);
  const sea = subtractPaths([BUFFERED_TILE_RING], landPaths);
  const coastalBands = tile.zoom <= COASTAL_BAND_MAX_ZOOM ? createCoastalBands(landPaths) : [];
  return { ...tile, layers: { ...tile.layers, land: [tileSquare], sea, coastalBands } };
}
