import type { Bounds, Coordinate } from '@/core/geo/lat-lon';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/** Web Mercator, with both axes from 0 to 1 and y growing southwards. */
export function projectToWorld([lon, lat]: Coordinate): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI)];
}

export function unprojectFromWorld(x: number, y: number): Coordinate {
  return [(x - 0.5) * 360, (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI];
}

export function getTileBounds({ zoom, x, y }: TileAddress): Bounds {
  const tileCount = 2 ** zoom;
  return [
    ...unprojectFromWorld(x / tileCount, (y + 1) / tileCount),
    ...unprojectFromWorld((x + 1) / tileCount, y / tileCount),
  ];
}

export function listTilesInBounds([west, south, east, north]: Bounds, zoom: number): TileAddress[] {
  const tileCount = 2 ** zoom;
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  const tiles: TileAddress[] = [];
  for (let y = Math.floor(top * tileCount); y <= bottom * tileCount; y++) {
    for (let x = Math.floor(left * tileCount); x <= right * tileCount; x++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

export function listChildTiles({ zoom, x, y }: TileAddress): TileAddress[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ zoom: zoom + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}
