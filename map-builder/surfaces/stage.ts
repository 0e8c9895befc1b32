import type { MultiPolygon, Polygon } from 'geojson';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { readGeoJson } from '@/map-builder/sources/geojson';
import { getWayCoordinates, readOsm, type OsmTags } from '@/map-builder/sources/osm';
import { assembleOsmAreas } from '@/map-builder/sources/osm-areas';
import type { TileFeature, TileGeometry } from '@/map-builder/tiles/encode-vector-tiles';
import { classifyArea } from '@/map-builder/vector-tiles/area-features';
import { writeSurfaceFeatures } from './surface-features';

type SurfaceLayer = 'land' | 'glaciers' | 'water' | 'cliffs';

function getSurfaceLayer(tags: OsmTags): SurfaceLayer | null {
  const layer = classifyArea(tags)?.layer;
  return layer === 'glaciers' || layer === 'water' ? layer : null;
}

function createFeature(layer: SurfaceLayer, geometry: TileGeometry): TileFeature {
  return { layer, geometry, properties: {}, minZoom: 0 };
}

/** Publishes no file. `contours` and `cliffs` read its output instead of parsing the OSM extract. */
export async function runStage({
  sourcesDirectory,
  outputDirectory,
}: StageContext): Promise<StageStatistics> {
  const land = await readGeoJson<Polygon | MultiPolygon>(sourcesDirectory, 'land');
  const osm = await readOsm(sourcesDirectory);
  const areas = assembleOsmAreas(osm, (tags) => getSurfaceLayer(tags) !== null);
  // OSM draws a cliff with its downhill side on the right, as the tiles do.
  const cliffLines = [...osm.ways.values()]
    .filter((way) => way.tags.natural === 'cliff')
    .map((way) => getWayCoordinates(osm, way))
    .filter((coordinates) => coordinates.length > 1);

  await writeSurfaceFeatures(outputDirectory, [
    ...land.map(({ geometry }) => createFeature('land', geometry)),
    ...areas.map(({ tags, geometry }) => createFeature(getSurfaceLayer(tags)!, geometry)),
    ...cliffLines.map((coordinates) => createFeature('cliffs', { type: 'LineString', coordinates })),
  ]);
  return {};
}
