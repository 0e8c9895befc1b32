import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, selectByIndex } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import { COASTAL_BAND_MAX_ZOOM } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';

const WATER_BODY_LAYERS = ['water', 'sea'] as const;

/** Shores and river lines lie below the fills, which hide them wherever two waters meet. */
export function createWaterLayers(theme: MapTheme): LayerSpecification[] {
  const { water } = MAP_PALETTES[theme];
  return [
    {
      id: 'waterways',
      type: 'line',
      ...selectTileLayer('waterways'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': water.line,
        'line-width': interpolateByZoom({
          4: selectByIndex(['get', 'size'], [0, 0, 0, 0.2, 0.45]),
          9: selectByIndex(['get', 'size'], [0, 0.3, 0.6, 0.9, 1.4]),
          13: selectByIndex(['get', 'size'], [0.4, 0.9, 1.6, 2.2, 3]),
          18: selectByIndex(['get', 'size'], [1.5, 3, 6, 8, 10]),
        }),
      },
    },
    ...WATER_BODY_LAYERS.map((name): LayerSpecification => ({
      id: `${name}-shore`,
      type: 'line',
      ...selectTileLayer(name),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': water.shore, 'line-width': interpolateByZoom({ 4: 1.1, 9: 1.5, 14: 2.4 }) },
    })),
    ...WATER_BODY_LAYERS.map((name): LayerSpecification => ({
      id: name,
      type: 'fill',
      ...selectTileLayer(name),
      paint: { 'fill-color': water.fill },
    })),
    {
      id: 'coastal-bands',
      type: 'fill',
      ...selectTileLayer('coastalBands'),
      paint: {
        'fill-color': water.coastalBand,
        'fill-opacity': interpolateByZoom({ 6: 1, [COASTAL_BAND_MAX_ZOOM + 1]: 0 }),
        'fill-antialias': false,
      },
    },
  ];
}
