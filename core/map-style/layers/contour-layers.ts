import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { hasValue, interpolateByZoom } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import { getSpriteId, MAP_FONTS } from '@/core/map-style/style-assets';
import { CLIFF_MIN_ZOOM, CONTOUR_MIN_ZOOMS, type ContourIntervalM } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';
import { createTextPaint } from './text-paint';

const CONTOUR_STROKES: { intervalM: ContourIntervalM; width: number; opacity: number }[] = [
  { intervalM: 10, width: 0.5, opacity: 0.42 },
  { intervalM: 20, width: 0.7, opacity: 0.62 },
  { intervalM: 100, width: 1.15, opacity: 0.8 },
];

const INDEX_LABEL_MIN_ZOOM = 11;
const INTERMEDIATE_LABEL_MIN_ZOOM = 13;

function selectBySurface(landColor: string, iceColor: string): ExpressionSpecification {
  return ['case', hasValue('isOnIce', true), iceColor, landColor];
}

export function createContourLayers(theme: MapTheme): LayerSpecification[] {
  const { contour } = MAP_PALETTES[theme];
  return CONTOUR_STROKES.map(({ intervalM, width, opacity }) => {
    const minZoom = CONTOUR_MIN_ZOOMS[intervalM];
    return {
      id: `contours-${intervalM}`,
      type: 'line',
      ...selectTileLayer('contours'),
      minzoom: minZoom,
      filter: hasValue('intervalM', intervalM),
      paint: {
        'line-color': selectBySurface(contour.land, contour.ice),
        'line-width': interpolateByZoom({ 9: width * 0.55, 13: width }),
        'line-opacity': interpolateByZoom({ [minZoom]: opacity / 2, [minZoom + 1]: opacity }),
      },
    };
  });
}

export function createContourLabelLayer(theme: MapTheme): LayerSpecification {
  const { label } = MAP_PALETTES[theme];
  return {
    id: 'contour-labels',
    type: 'symbol',
    ...selectTileLayer('contours'),
    minzoom: INDEX_LABEL_MIN_ZOOM,
    filter: ['>=', ['get', 'intervalM'], ['step', ['zoom'], 100, INTERMEDIATE_LABEL_MIN_ZOOM, 20]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 200,
      'text-field': ['to-string', ['get', 'elevationM']],
      'text-font': [MAP_FONTS.italic],
      'text-size': 10.5,
      'text-max-angle': 45,
      'text-padding': interpolateByZoom({ [INDEX_LABEL_MIN_ZOOM]: 6, [INTERMEDIATE_LABEL_MIN_ZOOM]: 24 }),
    },
    paint: createTextPaint(selectBySurface(label.contour, label.water), label.halo),
  };
}

export function createCliffLayer(theme: MapTheme): LayerSpecification {
  return {
    id: 'cliffs',
    type: 'line',
    ...selectTileLayer('cliffs'),
    minzoom: CLIFF_MIN_ZOOM,
    layout: { 'line-join': 'round' },
    paint: {
      'line-pattern': getSpriteId(theme, 'cliff'),
      'line-width': interpolateByZoom({ [CLIFF_MIN_ZOOM]: 10, 15: 16 }),
      'line-opacity': interpolateByZoom({ [CLIFF_MIN_ZOOM]: 0.7, 13: 1 }),
    },
  };
}
