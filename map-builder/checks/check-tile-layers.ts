import { basename } from 'node:path';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import type { OsmTags } from '@/map-builder/sources/osm';
import { decodeTerrariumTile } from '@/map-builder/terrain/terrarium';
import { decodeVectorTile, readArchiveTiles } from './read-tile-archive';

/** No map of Iceland is without these. */
const REQUIRED_LAYERS: TileLayerName[] = ['land', 'sea', 'roads', 'labels', 'contours'];

/** Deliberately independent of the stages' own classification, so that a mistake there cannot hide itself. */
const SOURCE_TESTS_BY_LAYER: Partial<Record<TileLayerName, (tags: OsmTags) => boolean>> = {
  water: (tags) => tags.natural === 'water',
  glaciers: (tags) => tags.natural === 'glacier',
  landCover: (tags) => ['wood', 'heath', 'scree', 'wetland'].includes(tags.natural ?? ''),
  waterways: (tags) => tags.waterway === 'river' || tags.waterway === 'stream',
  buildings: (tags) => tags.building === 'yes',
  protectedAreas: (tags) => tags.boundary === 'national_park',
  structures: (tags) => tags.aeroway === 'runway',
  roadShields: (tags) => tags.highway === 'trunk' && tags.ref !== undefined,
  fords: (tags) => tags.ford === 'yes',
  cliffs: (tags) => tags.natural === 'cliff',
};

async function findEmptyLayers(archivePaths: string[]): Promise<TileLayerName[]> {
  const emptyLayers = new Set<string>([...REQUIRED_LAYERS, ...Object.keys(SOURCE_TESTS_BY_LAYER)]);
  for (const path of archivePaths) {
    for await (const tile of readArchiveTiles(path))
      for (const layerName of Object.keys(decodeVectorTile(tile).layers)) emptyLayers.delete(layerName);
  }
  return [...emptyLayers] as TileLayerName[];
}

/**
 * Returns a description of each layer that is empty although the sources have features for it.
 * `readSourceTags` is slow, and is called only when a layer is empty.
 */
export async function checkVectorLayers(
  archivePaths: string[],
  readSourceTags: () => Promise<OsmTags[]>,
): Promise<string[]> {
  const emptyLayers = await findEmptyLayers(archivePaths);
  const sourceTags = emptyLayers.length > 0 ? await readSourceTags() : [];
  return emptyLayers
    .filter(
      (layerName) =>
        REQUIRED_LAYERS.includes(layerName) || sourceTags.some(SOURCE_TESTS_BY_LAYER[layerName]!),
    )
    .map((layerName) => `the ${layerName} layer is empty`);
}

export async function checkTerrain(archivePath: string): Promise<string[]> {
  for await (const { data } of readArchiveTiles(archivePath))
    if ((await decodeTerrariumTile(data)).some((heightM) => heightM > 0)) return [];
  return [`${basename(archivePath)} has no height above sea level`];
}
