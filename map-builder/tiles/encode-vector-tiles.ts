import { gzipSync } from 'node:zlib';
import { fromGeojsonVt, type Feature as SlicedFeature } from '@maplibre/vt-pbf';
import type { Geometry, GeometryCollection } from 'geojson';
import GeoJsonVt from 'geojson-vt';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import type { TileLayerName, TileLayerProperties } from '@/core/map-style/tile-schema';
import { listChildTiles, listTilesInBounds, type TileAddress, type ZoomRange } from './tile-address';
import type { Tile } from './write-pmtiles';

/** Coordinate units across a tile, which is drawn 512 pt wide. */
export const TILE_EXTENT = 8192;
export const TILE_BUFFER = 128;
const SIMPLIFICATION_TOLERANCE = 4;

/** Tiles from this zoom on are sliced one block at a time, which bounds the memory of the geojson-vt index. */
const BLOCK_ZOOM = 8;
const WORLD_TILE: TileAddress = { zoom: 0, x: 0, y: 0 };

export type TileGeometry = Exclude<Geometry, GeometryCollection>;

export type TileFeatureKind = {
  [Layer in TileLayerName]: {
    layer: Layer;
    properties: TileLayerProperties[Layer];
    /** The archive's highest zoom holds every feature, whatever its `minZoom`. */
    minZoom: number;
  };
}[TileLayerName];

/** The geometry is in WGS 84. */
export type TileFeature = TileFeatureKind & { geometry: TileGeometry };

export interface SlicedTile extends TileAddress {
  layers: Partial<Record<TileLayerName, SlicedFeature[]>>;
}

interface SliceOptions extends ZoomRange {
  /** Restricts the output to this tile and its descendants. */
  rootTile?: TileAddress;
}

function getGeometryBounds(geometry: TileGeometry): Bounds {
  switch (geometry.type) {
    case 'Point':
      return getBounds([geometry.coordinates as Coordinate]);
    case 'MultiPoint':
    case 'LineString':
      return getBounds(geometry.coordinates as Coordinate[]);
    case 'Polygon':
      return getBounds(geometry.coordinates[0] as Coordinate[]);
    case 'MultiLineString':
      return getBounds(geometry.coordinates.flat() as Coordinate[]);
    case 'MultiPolygon':
      return getBounds(geometry.coordinates.flatMap(([outerRing]) => outerRing as Coordinate[]));
  }
}

function* sliceSubtree(
  features: TileFeature[],
  { rootTile = WORLD_TILE, minZoom, maxZoom }: SliceOptions,
  lastZoom = maxZoom,
): Generator<SlicedTile> {
  const index = new GeoJsonVt(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry }, id) => ({ type: 'Feature', id, geometry, properties: null })),
    },
    {
      maxZoom,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: SIMPLIFICATION_TOLERANCE,
    },
  );
  const pendingTiles = [rootTile];
  for (let address = pendingTiles.pop(); address; address = pendingTiles.pop()) {
    const tile = index.getTile(address.zoom, address.x, address.y);
    if (!tile) continue;
    if (address.zoom < lastZoom) pendingTiles.push(...listChildTiles(address));
    if (address.zoom < minZoom) continue;

    const layers: SlicedTile['layers'] = {};
    for (const { id, type, geometry } of tile.features) {
      const feature = features[id as number]!;
      if (address.zoom < Math.min(feature.minZoom, maxZoom)) continue;
      (layers[feature.layer] ??= []).push({ type, geometry, tags: feature.properties } as SlicedFeature);
    }
    if (Object.keys(layers).length > 0) yield { ...address, layers };
  }
}

function groupByBlock(features: TileFeature[]): { rootTile: TileAddress; features: TileFeature[] }[] {
  const marginDeg = ((360 / 2 ** BLOCK_ZOOM) * TILE_BUFFER) / TILE_EXTENT;
  const blocks = new Map<string, { rootTile: TileAddress; features: TileFeature[] }>();
  for (const feature of features) {
    const [west, south, east, north] = getGeometryBounds(feature.geometry);
    const bounds: Bounds = [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg];
    for (const rootTile of listTilesInBounds(bounds, BLOCK_ZOOM)) {
      const key = `${rootTile.x}/${rootTile.y}`;
      if (!blocks.has(key)) blocks.set(key, { rootTile, features: [] });
      blocks.get(key)!.features.push(feature);
    }
  }
  return [...blocks.values()];
}

/** Clips and simplifies `features` into tiles. Each layer keeps their order, and empty tiles are skipped. */
export function* sliceFeatures(features: TileFeature[], options: SliceOptions): Generator<SlicedTile> {
  if (options.rootTile || options.maxZoom < BLOCK_ZOOM) return yield* sliceSubtree(features, options);

  const overviewFeatures = features.filter((feature) => feature.minZoom < BLOCK_ZOOM);
  yield* sliceSubtree(overviewFeatures, options, BLOCK_ZOOM - 1);
  for (const block of groupByBlock(features))
    yield* sliceSubtree(block.features, { ...options, rootTile: block.rootTile });
}

export function encodeTile({ layers, ...address }: SlicedTile): Tile {
  const tileLayers = Object.fromEntries(
    Object.entries(layers)
      .filter(([, features]) => features.length > 0)
      .map(([name, features]) => [name, { features }]),
  );
  return { ...address, data: gzipSync(fromGeojsonVt(tileLayers, { version: 2, extent: TILE_EXTENT })) };
}

export function* encodeVectorTiles(features: TileFeature[], options: SliceOptions): Generator<Tile> {
  for (const tile of sliceFeatures(features, options)) yield encodeTile(tile);
}
