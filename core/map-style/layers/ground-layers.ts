import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { PATTERN_NAMES } from '@/core/map-style/artwork';
import { hasValue, interpolateByZoom, matchProperty } from '@/core/map-style/expressions';
import { MAP_PALETTES, TINT_ELEVATIONS_M } from '@/core/map-style/palettes';
import { selectTileLayer, SOURCE_IDS } from '@/core/map-style/sources';
import { getSpriteId } from '@/core/map-style/style-assets';
import type { MapTheme } from '@/core/map/map-view';

/** Terrain tiles reach beyond the sea polygons, so the tint must be transparent at sea level. */
const LOWEST_TINTED_ELEVATION_M = 1;

function createHeightRamp(heightTints: string[]): ExpressionSpecification {
  const stops = TINT_ELEVATIONS_M.flatMap((elevationM, index) => [
    Math.max(elevationM, LOWEST_TINTED_ELEVATION_M),
    heightTints[index]!,
  ]);
  return ['interpolate', ['linear'], ['elevation'], 0, 'transparent', ...stops] as ExpressionSpecification;
}

/** Land, height tints, land cover, ice and the hillshade over them all. */
export function createGroundLayers(theme: MapTheme, hasDetailedTerrain: boolean): LayerSpecification[] {
  const { water, heightTints, landCover, ice, relief } = MAP_PALETTES[theme];
  return [
    { id: 'background', type: 'background', paint: { 'background-color': water.fill } },
    {
      id: 'land',
      type: 'fill',
      ...selectTileLayer('land'),
      paint: { 'fill-color': heightTints[0], 'fill-antialias': false },
    },
    {
      id: 'height-tints',
      type: 'color-relief',
      source: SOURCE_IDS.relief,
      paint: { 'color-relief-color': createHeightRamp(heightTints) },
    },
    {
      id: 'land-cover',
      type: 'fill',
      ...selectTileLayer('landCover'),
      paint: {
        'fill-color': matchProperty('class', landCover, 'transparent'),
        'fill-opacity': interpolateByZoom({ 6: 0, 8: 0.5, 12: 0.85 }),
        'fill-antialias': false,
      },
    },
    ...PATTERN_NAMES.map((name): LayerSpecification => ({
      id: `land-cover-${name}`,
      type: 'fill',
      ...selectTileLayer('landCover'),
      minzoom: 9,
      filter: hasValue('class', name),
      paint: { 'fill-pattern': getSpriteId(theme, name), 'fill-opacity': interpolateByZoom({ 9: 0, 11: 1 }) },
    })),
    { id: 'glaciers', type: 'fill', ...selectTileLayer('glaciers'), paint: { 'fill-color': ice.fill } },
    {
      id: 'hillshade',
      type: 'hillshade',
      source: SOURCE_IDS.relief,
      paint: {
        'hillshade-method': 'igor',
        'hillshade-illumination-direction': 315,
        'hillshade-shadow-color': relief.shadow,
        'hillshade-highlight-color': relief.highlight,
        // At close zoom one shaded slope fills the view and would obscure the contours. The Base terrain fades
        // further, because its cells would show.
        'hillshade-exaggeration': interpolateByZoom({
          4: 0.85,
          8: 0.52,
          11: 0.42,
          15: hasDetailedTerrain ? 0.33 : 0.25,
        }),
      },
    },
    {
      id: 'glacier-edges',
      type: 'line',
      ...selectTileLayer('glaciers'),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ice.edge, 'line-width': interpolateByZoom({ 4: 0.4, 12: 1.1 }) },
    },
  ];
}
