import { MIN_TILE_ZOOM, type LandCoverClass, type TileLayerName } from '@/core/map-style/tile-schema';
import type { OsmData, OsmTags } from '@/map-builder/sources/osm';
import { assembleOsmAreas, computePolygonAreaM2, type PolygonRings } from '@/map-builder/sources/osm-areas';
import type { TileFeature, TileFeatureKind } from '@/map-builder/tiles/encode-vector-tiles';
import { findZoomForSize } from '@/map-builder/tiles/tile-scale';

/** The first matching tag decides, so lava comes before the bare rock or heath that it is also tagged as. */
const LAND_COVER_TAGS: [key: string, classByValue: Record<string, LandCoverClass>][] = [
  ['geological', { volcanic_lava_field: 'lava', volcanic_lava_flow: 'lava' }],
  [
    'natural',
    {
      lava: 'lava',
      bare_rock: 'rock',
      scree: 'scree',
      shingle: 'scree',
      sand: 'sand',
      beach: 'sand',
      mud: 'sand',
      heath: 'heath',
      fell: 'heath',
      moor: 'heath',
      tundra: 'heath',
      grassland: 'grass',
      wetland: 'wetland',
      scrub: 'scrub',
      wood: 'wood',
    },
  ],
  [
    'landuse',
    {
      forest: 'wood',
      plant_nursery: 'scrub',
      grass: 'grass',
      meadow: 'farmland',
      farmland: 'farmland',
      allotments: 'farmland',
      orchard: 'farmland',
      quarry: 'rock',
      residential: 'builtUp',
      commercial: 'builtUp',
      retail: 'builtUp',
      industrial: 'builtUp',
      farmyard: 'builtUp',
      cemetery: 'park',
      recreation_ground: 'park',
      village_green: 'park',
    },
  ],
  ['leisure', { park: 'park', garden: 'park', golf_course: 'park', pitch: 'park' }],
];

/** A polygon appears at the first zoom at which it is as large as a square with this side. */
const MIN_SIDES_PT: Partial<Record<TileLayerName, number>> = { landCover: 3, protectedAreas: 32 };
const DEFAULT_MIN_SIDE_PT = 1.5;

function findLandCoverClass(tags: OsmTags): LandCoverClass | null {
  for (const [key, classByValue] of LAND_COVER_TAGS) {
    const value = tags[key];
    if (value && Object.hasOwn(classByValue, value)) return classByValue[value]!;
  }
  return null;
}

function isWater(tags: OsmTags): boolean {
  return (
    tags.natural === 'water' ||
    tags.waterway === 'riverbank' ||
    tags.landuse === 'reservoir' ||
    tags.leisure === 'swimming_pool'
  );
}

function isProtectedArea({ boundary, leisure }: OsmTags): boolean {
  return boundary === 'national_park' || boundary === 'protected_area' || leisure === 'nature_reserve';
}

export function classifyArea(tags: OsmTags): TileFeatureKind | null {
  if (tags.building && tags.building !== 'no') return { layer: 'buildings', properties: {}, minZoom: 13 };
  if (isWater(tags)) return { layer: 'water', properties: {}, minZoom: MIN_TILE_ZOOM };
  if (tags.natural === 'glacier') return { layer: 'glaciers', properties: {}, minZoom: MIN_TILE_ZOOM };
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  if (tags.aeroway === 'apron' || (isArea && (tags.aeroway === 'runway' || tags.aeroway === 'taxiway')))
    return { layer: 'structures', properties: { class: 'runway' }, minZoom: 10 };
  if (isArea && tags.man_made === 'pier')
    return { layer: 'structures', properties: { class: 'pier' }, minZoom: 12 };
  const landCoverClass = findLandCoverClass(tags);
  return landCoverClass && { layer: 'landCover', properties: { class: landCoverClass }, minZoom: 6 };
}

function createPolygonFeature(
  kind: TileFeatureKind,
  rings: PolygonRings,
): { feature: TileFeature; areaM2: number } {
  const areaM2 = computePolygonAreaM2(rings);
  const minSidePt = MIN_SIDES_PT[kind.layer] ?? DEFAULT_MIN_SIDE_PT;
  const minZoom = Math.max(kind.minZoom, findZoomForSize(Math.sqrt(areaM2), minSidePt));
  return { feature: { ...kind, minZoom, geometry: { type: 'Polygon', coordinates: rings } }, areaM2 };
}

/** Largest first, so that a park is drawn over the town that surrounds it. */
export function createAreaFeatures(osm: OsmData): TileFeature[] {
  const surfaces = assembleOsmAreas(osm, (tags) => classifyArea(tags) !== null).flatMap(
    ({ tags, geometry }) =>
      geometry.coordinates.map((rings) => createPolygonFeature(classifyArea(tags)!, rings)),
  );
  const protectedAreas = assembleOsmAreas(osm, isProtectedArea).flatMap(({ tags: { name }, geometry }) =>
    geometry.coordinates.map((rings) =>
      createPolygonFeature({ layer: 'protectedAreas', properties: name ? { name } : {}, minZoom: 7 }, rings),
    ),
  );
  return [...surfaces, ...protectedAreas]
    .sort((first, second) => second.areaM2 - first.areaM2)
    .map(({ feature }) => feature);
}
