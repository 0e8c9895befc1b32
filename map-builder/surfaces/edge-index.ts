import Flatbush from 'flatbush';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import type { SlicedTile } from '@/map-builder/tiles/encode-vector-tiles';
import type { TilePoint } from '@/map-builder/terrain/tile-grid';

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
  const lines = (tile.layers[layerName] ?? []).flatMap((feature) => feature.geometry as [number, number][][]);
  return lines.flatMap((line) => {
    const points = line.map(([x, y]) => ({ x, y }));
    return points.slice(1).map((end, index) => ({ layerName, start: points[index]!, end }));
  });
}

/** Indexes the segments of the lines and polygon rings in some layers of a tile. */
export function createEdgeIndex(tile: SlicedTile, layerNames: TileLayerName[]): EdgeIndex {
  const edges = layerNames.flatMap((layerName) => listEdges(tile, layerName));
  if (edges.length === 0) return { findEdges: () => [] };
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges)
    index.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
  index.finish();
  return {
    findEdges: (start, end) =>
      index
        .search(
          Math.min(start.x, end.x),
          Math.min(start.y, end.y),
          Math.max(start.x, end.x),
          Math.max(start.y, end.y),
        )
        .map((edgeIndex) => edges[edgeIndex]!),
  };
}
