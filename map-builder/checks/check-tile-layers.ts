import { basename } from 'node:path';
import { group } from 'd3-array';
import type { TileLayerName } from '@/core/map-style/tile-schema';
import type { OsmTags } from '@/map-builder/sources/osm';
import { decodeTerrariumTile } from '@/map-builder/terrain/terrarium';
import { decodeVectorTile, readArchiveTiles } from './read-tile-archive';

/** No map of Iceland is without these. */
const REQUIRED_LAYERS: TileLayerName[] = ['land', 'sea', 'roads', 'labels', 'contours'];

/** Deliberately independent of the stages' own classification, so that it detects errors there. */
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

type ArchiveLocator = (layerName: TileLayerName) => string;

async function findEmptyLayersInArchive(path: string, layerNames: TileLayerName[]): Promise<TileLayerName[]> {
  let emptyLayers = layerNames;
  for await (const tile of readArchiveTiles(path)) {
    const { layers } = decodeVectorTile(tile);
    emptyLayers = emptyLayers.filter((layerName) => !layers[layerName]);
    if (emptyLayers.length === 0) break;
  }
  return emptyLayers;
}

async function findEmptyLayers(getArchivePath: ArchiveLocator): Promise<TileLayerName[]> {
  const layerNames = [...REQUIRED_LAYERS, ...(Object.keys(SOURCE_TESTS_BY_LAYER) as TileLayerName[])];
  const searches = [...group(layerNames, getArchivePath)].map(([path, names]) =>
    findEmptyLayersInArchive(path, names),
  );
  return (await Promise.all(searches)).flat();
}

/**
 * Returns a description of each layer that is empty although the sources have features for it.
 * `readSourceTags` is slow, and is called only when a layer is empty.
 */
export async function checkVectorLayers(
  getArchivePath: ArchiveLocator,
  readSourceTags: () => Promise<OsmTags[]>,
): Promise<string[]> {
  const emptyLayers = await findEmptyLayers(getArchivePath);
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
