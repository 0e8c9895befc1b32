import type { SourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { InstalledPackage } from '@/core/packages/installed-package';
import { BASE_FILES, DETAILED_FILES } from '@/core/packages/package-files';
import { TERRAIN_TILE_SIZE, type TileLayerName } from './tile-schema';

export const SOURCE_IDS = {
  vector: 'map-vector',
  labels: 'map-labels',
  contours: 'map-contours',
  cliffs: 'map-cliffs',
  relief: 'map-relief',
  /** maplibre-gl needs separate sources for the 3D mesh and for the hillshade that is draped over it. */
  mesh: 'map-mesh',
} as const;

export interface PackageOptions {
  base: InstalledPackage;
  detailed: InstalledPackage | null;
  /** `FileSystem.getUri`. Sources use `pmtiles://file:///…`; glyphs and sprites use `file:///…`. */
  getUri(path: string): string;
}

export function selectTileLayer(name: TileLayerName): { source: string; 'source-layer': TileLayerName } {
  const hasOwnArchive = name === 'labels' || name === 'contours' || name === 'cliffs';
  return { source: SOURCE_IDS[hasOwnArchive ? name : 'vector'], 'source-layer': name };
}

/** Zoom ranges and bounds are omitted, because renderers read them from each archive's header. */
export function createSources(
  { base, detailed, getUri }: PackageOptions,
  hasMesh: boolean,
): Record<string, SourceSpecification> {
  function getArchiveUrl({ filePaths }: InstalledPackage, fileName: string): string {
    return `pmtiles://${getUri(filePaths[fileName]!)}`;
  }

  const elevationSource: SourceSpecification = {
    type: 'raster-dem',
    url: detailed
      ? getArchiveUrl(detailed, DETAILED_FILES.terrainTiles)
      : getArchiveUrl(base, BASE_FILES.terrainTiles),
    encoding: 'terrarium',
    // Two pixels a point keep the relief crisp. The 3D view reads far more tiles, so it takes one.
    tileSize: hasMesh ? TERRAIN_TILE_SIZE : TERRAIN_TILE_SIZE / 2,
  };
  return {
    [SOURCE_IDS.vector]: { type: 'vector', url: getArchiveUrl(base, BASE_FILES.vectorTiles) },
    [SOURCE_IDS.labels]: { type: 'vector', url: getArchiveUrl(base, BASE_FILES.labelTiles) },
    [SOURCE_IDS.contours]: { type: 'vector', url: getArchiveUrl(base, BASE_FILES.contourTiles) },
    [SOURCE_IDS.relief]: elevationSource,
    ...(hasMesh && { [SOURCE_IDS.mesh]: elevationSource }),
    ...(detailed && {
      [SOURCE_IDS.cliffs]: { type: 'vector', url: getArchiveUrl(detailed, DETAILED_FILES.cliffTiles) },
    }),
  };
}
