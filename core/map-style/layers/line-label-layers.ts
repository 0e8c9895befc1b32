import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAX_SHIELD_CHARACTERS, type ShieldClass } from '@/core/map-style/artwork';
import {
  HAS_REACHED_MIN_ZOOM,
  hasAnyValue,
  hasValue,
  interpolateByZoom,
  matchProperty,
  selectByIndex,
} from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import { getSpriteId, MAP_FONTS } from '@/core/map-style/style-assets';
import { FORD_MIN_ZOOM } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';
import { createTextPaint } from './text-paint';

const STREET_NAME_MIN_ZOOM = 14;
const OFF_ROAD_FORD_MIN_ZOOM = 11;
const ALL_FORDS_MIN_ZOOM = 13;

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
      type: 'symbol',
      ...selectTileLayer('roads'),
      minzoom: 11,
      filter: [
        'any',
        ['>=', ['zoom'], STREET_NAME_MIN_ZOOM],
        ['!', hasAnyValue('class', ['street', 'service', 'footway'])],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom({ 11: 10.5, 14: 11.5, 18: 15 }),
        'text-max-angle': 30,
      },
      paint: createTextPaint(
        matchProperty('class', { fRoad: label.fRoad, ferry: label.water }, label.town),
        label.halo,
      ),
    },
  ];
}

export function createFordLayer(theme: MapTheme): LayerSpecification {
  return {
    id: 'fords',
    type: 'symbol',
    ...selectTileLayer('fords'),
    minzoom: FORD_MIN_ZOOM,
    filter: ['any', hasValue('isOnRoad', true), ['>=', ['zoom'], OFF_ROAD_FORD_MIN_ZOOM]],
    layout: {
      'icon-image': getSpriteId(theme, 'ford'),
      'icon-size': interpolateByZoom({ [FORD_MIN_ZOOM]: 0.75, 12: 1 }),
      'icon-allow-overlap': ['step', ['zoom'], false, ALL_FORDS_MIN_ZOOM, true],
      'icon-padding': 0,
    },
  };
}

export function createShieldLayer(theme: MapTheme): LayerSpecification {
  function matchShieldClass(
    getOutput: (shieldClass: ShieldClass) => string | ExpressionSpecification,
  ): ExpressionSpecification {
    return matchProperty(
      'class',
      { trunk: getOutput('trunk'), fRoad: getOutput('fRoad') },
      getOutput('local'),
    );
  }

  function selectSprite(shieldClass: ShieldClass): ExpressionSpecification {
    const spriteIds = Array.from({ length: MAX_SHIELD_CHARACTERS }, (_, index) =>
      getSpriteId(theme, `shield-${shieldClass}-${index + 1}`),
    );
    return selectByIndex(['-', ['length', ['string', ['get', 'number']]], 1], spriteIds);
  }

  return {
    id: 'road-shields',
    type: 'symbol',
    ...selectTileLayer('roadShields'),
    filter: HAS_REACHED_MIN_ZOOM,
    layout: {
      'symbol-sort-key': ['get', 'minZoom'],
      'icon-image': matchShieldClass(selectSprite),
      'text-field': ['get', 'number'],
      'text-font': [MAP_FONTS.semiBold],
      'text-size': 11,
    },
    paint: { 'text-color': matchShieldClass((shieldClass) => MAP_PALETTES[theme].shield[shieldClass].text) },
  };
}
