import { join } from 'node:path';
import type { MultiPolygon, Polygon } from 'geojson';
import { MIN_TILE_ZOOM } from '@/core/map-style/tile-schema';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { classifyWays, mergeWayParts } from '@/map-builder/routing/way-classification';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { readOsm } from '@/map-builder/sources/osm';
import {
  encodeTile,
  sliceFeatures,
  type SlicedTile,
  type TileFeature,
} from '@/map-builder/tiles/encode-vector-tiles';
import { listTilesInBounds } from '@/map-builder/tiles/tile-address';
import { writePmtiles, type Tile } from '@/map-builder/tiles/write-pmtiles';
import { createAreaFeatures } from './area-features';
import { chooseMaxZoom } from './choose-max-zoom';
import { createRoadFeatures } from './road-features';
import { createCoastFeatures, subtractLandFromSea } from './sea';
import { smoothNameLines } from './smooth-name-lines';
import { createStructureFeatures } from './structure-features';
import { createWaterwayFeatures } from './waterway-features';

/** The share of the stage's time that precedes the first tile. */
const READING_FRACTION = 0.3;

async function readOsmFeatures(context: StageContext): Promise<{ features: TileFeature[]; maxZoom: number }> {
  const osm = await readOsm(context.sourcesDirectory);
  context.reportProgress(READING_FRACTION / 2);
  const wayParts = mergeWayParts(await classifyWays(osm, context));
  return {
    features: [
      ...createRoadFeatures(osm, wayParts),
      ...createAreaFeatures(osm),
      ...createWaterwayFeatures(osm),
      ...createStructureFeatures(osm),
    ],
    maxZoom: chooseMaxZoom(wayParts.map(({ coordinates }) => coordinates)),
  };
}

export async function runStage(context: StageContext): Promise<StageStatistics> {
  const { features, maxZoom } = await readOsmFeatures(context);
  const land = await readGeoJson<Polygon | MultiPolygon>(context.sourcesDirectory, 'land');
  const coast = createCoastFeatures(land.map(({ geometry }) => geometry));
  const zoomRange = { minZoom: MIN_TILE_ZOOM, maxZoom };

  function finishTile(tile: SlicedTile): Uint8Array {
    return encodeTile(smoothNameLines(subtractLandFromSea(tile), tile.zoom === maxZoom)).data;
  }

  function* generateTiles(): Generator<Tile> {
    const maxZoomTileCount = listTilesInBounds(coast.bounds, maxZoom).length;
    let finishedTileCount = 0;
    let openSeaData: Uint8Array | undefined;
    for (const tile of sliceFeatures([...coast.features, ...features], zoomRange)) {
      // Ferry routes run far beyond the sea rectangle, and so beyond the archive's bounds.
      if (!tile.layers.sea) continue;
      const { layers, ...address } = tile;
      const isOpenSea = Object.keys(layers).length === 1;
      yield { ...address, data: isOpenSea ? (openSeaData ??= finishTile(tile)) : finishTile(tile) };
      if (tile.zoom === maxZoom && ++finishedTileCount % 100 === 0)
        context.reportProgress(
          READING_FRACTION + (1 - READING_FRACTION) * Math.min(1, finishedTileCount / maxZoomTileCount),
        );
    }
  }

  const path = join(context.outputDirectory, BASE_FILES.vectorTiles);
  await writePmtiles(path, generateTiles(), { format: 'mvt', bounds: coast.bounds, ...zoomRange });
  return { vectorMaxZoom: maxZoom };
}
