import type { Bounds } from '@/core/geo/lat-lon';
import type { StageContext } from '@/map-builder/pipeline/stage';
import { sliceFeatures, type SlicedTile, type TileFeature } from '@/map-builder/tiles/encode-vector-tiles';
import { listTilesInBounds, type ZoomRange } from '@/map-builder/tiles/tile-address';

/** The share of the tiles in a national DEM's bounds that have land. It only scales the progress. */
const ESTIMATED_LAND_SHARE = 0.55;

interface LandTileOptions extends ZoomRange, Pick<StageContext, 'reportProgress'> {
  bounds: Bounds;
}

/** The tiles that have land, each with its part of `features`. */
export function* sliceLandTiles(features: TileFeature[], options: LandTileOptions): Generator<SlicedTile> {
  const { bounds, minZoom, maxZoom, reportProgress } = options;
  const estimatedTileCount = listTilesInBounds(bounds, maxZoom).length * ESTIMATED_LAND_SHARE;
  let tileCount = 0;
  for (const tile of sliceFeatures(features, { minZoom, maxZoom })) {
    if (!tile.layers.land) continue;
    yield tile;
    if (tile.zoom === maxZoom) tileCount += 1;
    reportProgress(Math.min(1, tileCount / estimatedTileCount));
  }
}
