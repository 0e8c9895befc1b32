import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAX_SHIELD_CHARACTERS, type ShieldClass } from '@/core/map-style/artwork';
import {
  HAS_REACHED_MIN_ZOOM,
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

const OFF_ROAD_FORD_MIN_ZOOM = 11;
const ALL_FORDS_MIN_ZOOM = 13;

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
