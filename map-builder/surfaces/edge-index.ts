import { pairs } from 'd3-array';
import Flatbush from 'flatbush';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import type { SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import { listFeatureLines, type TilePoint } from '@/map-builder/tiles/tile-geometry';

export interface Edge {
  layerName: TileLayerName;
  start: TilePoint;
  end: TilePoint;
}

interface EdgeIndex {
  /** The edges whose bounding boxes touch the box between two opposite corners. */
  findEdges(corner: TilePoint, oppositeCorner: TilePoint): Edge[];
}

function listEdges(tile: SlicedTile, layerName: TileLayerName): Edge[] {
  const lines = (tile.layers[layerName] ?? []).flatMap(listFeatureLines);
  return lines.flatMap((line) => pairs(line, (start, end) => ({ layerName, start, end })));
}

function computeBox(
  start: TilePoint,
  end: TilePoint,
): [minX: number, minY: number, maxX: number, maxY: number] {
  return [
    Math.min(start.x, end.x),
    Math.min(start.y, end.y),
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
  ];
}

/** Indexes the segments of the lines and polygon rings in some layers of a tile. */
export function createEdgeIndex(tile: SlicedTile, layerNames: TileLayerName[]): EdgeIndex {
  const edges = layerNames.flatMap((layerName) => listEdges(tile, layerName));
  if (edges.length === 0) return { findEdges: () => [] };
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges) index.add(...computeBox(start, end));
  index.finish();
  return {
    findEdges: (corner, oppositeCorner) =>
      index.search(...computeBox(corner, oppositeCorner)).map((edgeIndex) => edges[edgeIndex]!),
  };
}
