export const PACKAGE_IDS = ['base', 'detailed'] as const;
export type PackageId = (typeof PACKAGE_IDS)[number];

/** File names within each package, shared by the map builder and the app. */
export const BASE_FILES = {
  vectorTiles: 'vector.pmtiles',
  labelTiles: 'labels.pmtiles',
  contourTiles: 'contours.pmtiles',
  terrainTiles: 'terrain.pmtiles',
  /** Glyph ranges and sprites. MapLibre loads them by URL template, so the installer extracts the archive. */
  styleAssets: 'style-assets.zip',
  placeIndex: 'places.sqlite',
  trails: 'trails.sqlite',
  routingGraph: 'routing.graph',
  roadSegments: 'road-segments.json',
} as const;

export const DETAILED_FILES = {
  terrainTiles: 'terrain.pmtiles',
  cliffTiles: 'cliffs.pmtiles',
  heightGrid: 'heights.grid',
} as const;
