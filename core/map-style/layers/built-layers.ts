import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { hasValue, interpolateByZoom, matchProperty } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import type { MapTheme } from '@/core/map/map-view';

const IS_POLYGON: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];

export function createBuiltLayers(theme: MapTheme): LayerSpecification[] {
  const { structure, building, rock } = MAP_PALETTES[theme];
  return [
    {
      id: 'structure-areas',
      type: 'fill',
      ...selectTileLayer('structures'),
      filter: IS_POLYGON,
      paint: { 'fill-color': structure },
    },
    {
      id: 'structure-lines',
      type: 'line',
      ...selectTileLayer('structures'),
      filter: ['!', IS_POLYGON],
      paint: {
        'line-color': ['case', hasValue('class', 'powerLine'), rock, structure],
        'line-width': interpolateByZoom(
          {
            9: matchProperty('class', { runway: 1.5 }, 0.3),
            18: matchProperty('class', { runway: 280, taxiway: 100, pier: 30 }, 1.5),
          },
          2,
        ),
      },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectTileLayer('buildings'),
      paint: {
        'fill-color': building.fill,
        'fill-outline-color': building.edge,
      },
    },
  ];
}
