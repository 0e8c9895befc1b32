import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import type { MapTheme } from '@/core/map/map-view';

/** A tint along the inside of the border. It is drawn below the water, so that it does not obscure a shoreline. */
export function createProtectedAreaBandLayer(theme: MapTheme): LayerSpecification {
  return {
    id: 'protected-area-bands',
    type: 'line',
    ...selectTileLayer('protectedAreas'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': MAP_PALETTES[theme].protectedArea,
      'line-opacity': interpolateByZoom({ 8: 0, 11: 0.16 }),
      'line-width': interpolateByZoom({ 8: 3, 12: 7 }),
      'line-offset': interpolateByZoom({ 8: 1.5, 12: 3.5 }),
    },
  };
}

export function createProtectedAreaBorderLayer(theme: MapTheme): LayerSpecification {
  return {
    id: 'protected-area-borders',
    type: 'line',
    ...selectTileLayer('protectedAreas'),
    paint: {
      'line-color': MAP_PALETTES[theme].protectedArea,
      'line-opacity': interpolateByZoom({ 7: 0.3, 11: 0.65 }),
      'line-width': interpolateByZoom({ 7: 0.5, 12: 1 }),
    },
  };
}
