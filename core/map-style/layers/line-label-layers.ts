import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { hasAnyValue, interpolateByZoom, matchProperty } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import { MAP_FONTS } from '@/core/map-style/style-assets';
import { ROUTE_NAME_CLASSES } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';
import { createTextPaint } from './text-paint';

const ROAD_NAME_MIN_ZOOM = 11;
const STREET_NAME_MIN_ZOOM = 13.5;

function createRoadNameStyle(theme: MapTheme): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> {
  const { label } = MAP_PALETTES[theme];
  return {
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 280,
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': interpolateByZoom({ 11: 11, 14: 11.5, 18: 15 }),
      'text-max-angle': 30,
      'text-offset': [
        'case',
        hasAnyValue('class', ROUTE_NAME_CLASSES),
        ['literal', [0, -0.95]],
        ['literal', [0, 0]],
      ],
    },
    paint: createTextPaint(
      matchProperty('class', { fRoad: label.fRoad, ferry: label.water }, label.town),
      label.halo,
    ),
  };
}

/** Names that follow rivers, roads and the borders of protected areas. */
export function createLineLabelLayers(theme: MapTheme): LayerSpecification[] {
  const { label } = MAP_PALETTES[theme];
  return [
    {
      id: 'protected-area-names',
      type: 'symbol',
      ...selectTileLayer('protectedAreas'),
      minzoom: 9,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 500,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': 11.5,
        'text-letter-spacing': 0.05,
        'text-max-angle': 20,
      },
      paint: createTextPaint(label.protectedArea, label.halo),
    },
    {
      id: 'waterway-names',
      type: 'symbol',
      ...selectTileLayer('waterwayNames'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 280,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': interpolateByZoom({ 7: 11, 14: 13.5 }),
        'text-letter-spacing': 0.06,
        'text-max-angle': 35,
        'text-offset': [0, -0.6],
      },
      paint: createTextPaint(label.water, label.waterHalo),
    },
    {
      id: 'road-names',
      ...selectTileLayer('roads'),
      minzoom: ROAD_NAME_MIN_ZOOM,
      maxzoom: STREET_NAME_MIN_ZOOM,
      filter: ['!', hasAnyValue('class', [...ROUTE_NAME_CLASSES, 'street', 'service', 'footway'])],
      ...createRoadNameStyle(theme),
    },
    {
      id: 'route-names',
      ...selectTileLayer('routeNames'),
      maxzoom: STREET_NAME_MIN_ZOOM,
      ...createRoadNameStyle(theme),
    },
  ];
}

/** The names of all roads at close zoom, where they take priority over those of buildings and businesses. */
export function createStreetNameLayer(theme: MapTheme): LayerSpecification {
  return {
    id: 'street-names',
    ...selectTileLayer('roads'),
    minzoom: STREET_NAME_MIN_ZOOM,
    ...createRoadNameStyle(theme),
  };
}
