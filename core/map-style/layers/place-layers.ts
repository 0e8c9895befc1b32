import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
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
import { ALWAYS_LABELLED_TYPES } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';
import { POI_TYPES, type PoiType } from '@/core/places/place';
import { createTextPaint } from './text-paint';

/** From the highest priority to the lowest, both for presses and for label collisions. */
export const MAJOR_PLACE_LAYER_IDS = [
  'place-huts',
  'place-country-towns',
  'place-towns',
  'place-pois',
  'place-peaks',
] as const;
/** These yield to fords and road shields. */
export const MINOR_PLACE_LAYER_IDS = ['place-waters', 'place-landforms', 'place-farms'] as const;
export const PLACE_LAYER_IDS = [...MAJOR_PLACE_LAYER_IDS, ...MINOR_PLACE_LAYER_IDS];

type PlaceLayerId = (typeof PLACE_LAYER_IDS)[number];
type PlaceStyle = Pick<SymbolLayerSpecification, 'layout' | 'paint' | 'minzoom' | 'maxzoom'> & {
  filter: ExpressionSpecification;
};

/** From this zoom the streets show where a town lies, so its dot is hidden. */
const TOWN_DOT_MAX_ZOOM = 10;
const TOWN_TEXT_OFFSET_EM = 0.6;
const REGIONAL_ZOOM = 6;

function selectByRank(outputs: number[]): ExpressionSpecification {
  return selectByIndex(['get', 'rank'], outputs);
}

function placeTextBesideIcon(offsetEm: number): SymbolLayerSpecification['layout'] {
  return {
    'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
    'text-radial-offset': offsetEm,
    'text-justify': 'auto',
  };
}

function createPoiStyle(theme: MapTheme, visibleTypes: PoiType[], isAlwaysLabelled: boolean): PlaceStyle {
  const { poi, label } = MAP_PALETTES[theme];

  function matchPoiType(getOutput: (type: PoiType) => string): ExpressionSpecification {
    const outputs = Object.fromEntries(POI_TYPES.map((type) => [type, getOutput(type)]));
    return matchProperty('type', outputs, getOutput('attraction'));
  }

  return {
    filter: hasAnyValue(
      'type',
      visibleTypes.filter((type) => ALWAYS_LABELLED_TYPES.includes(type) === isAlwaysLabelled),
    ),
    layout: {
      ...placeTextBesideIcon(1),
      'icon-image': matchPoiType((type) => getSpriteId(theme, `poi-${type}`)),
      'icon-size': interpolateByZoom({ 7: 0.8, 11: 1 }),
      'icon-padding': 0,
      'icon-allow-overlap': isAlwaysLabelled,
      'text-allow-overlap': isAlwaysLabelled,
      'text-optional': !isAlwaysLabelled,
      'text-font': [isAlwaysLabelled ? MAP_FONTS.semiBold : MAP_FONTS.regular],
      'text-size': interpolateByZoom({ 7: 11, 13: 13 }),
    },
    paint: createTextPaint(
      matchPoiType((type) => poi[PLACE_SYMBOLS[type].color]),
      label.halo,
    ),
  };
}

function createTownStyle(theme: MapTheme, textPlacement: SymbolLayerSpecification['layout']): PlaceStyle {
  const { label } = MAP_PALETTES[theme];
  return {
    filter: hasValue('class', 'town'),
    layout: {
      ...textPlacement,
      'icon-image': getSpriteId(theme, 'town'),
      'icon-size': selectByRank([1.05, 0.85, 0.75, 0.65]),
      'icon-padding': 0,
      'text-font': [MAP_FONTS.semiBold],
      'text-size': interpolateByZoom({
        4: selectByRank([13, 10.5, 10]),
        8: selectByRank([17, 14.5, 13, 11.5]),
        13: selectByRank([22, 19, 17, 14]),
      }),
    },
    paint: {
      ...createTextPaint(label.town, label.halo),
      'icon-opacity': ['step', ['zoom'], 1, TOWN_DOT_MAX_ZOOM, 0],
    },
  };
}

function createPlaceStyles(theme: MapTheme, visibleTypes: PoiType[]): Record<PlaceLayerId, PlaceStyle> {
  const { label } = MAP_PALETTES[theme];
  return {
    'place-huts': createPoiStyle(theme, visibleTypes, true),
    'place-pois': createPoiStyle(theme, visibleTypes, false),
    'place-country-towns': {
      ...createTownStyle(theme, {
        'text-anchor': matchProperty('side', { north: 'bottom', south: 'top' }, 'right'),
        'text-radial-offset': matchProperty('side', { west: 0.9 }, TOWN_TEXT_OFFSET_EM),
        'text-padding': 0,
      }),
      maxzoom: REGIONAL_ZOOM,
    },
    'place-towns': {
      ...createTownStyle(theme, placeTextBesideIcon(TOWN_TEXT_OFFSET_EM)),
      minzoom: REGIONAL_ZOOM,
    },
    'place-waters': {
      filter: hasAnyValue('class', ['water', 'sea', 'ice']),
      layout: {
        'text-font': [MAP_FONTS.italic],
        'text-size': interpolateByZoom({
          4: selectByRank([11, 10]),
          10: selectByRank([18, 15, 13, 11.5]),
          15: selectByRank([20, 17, 15, 13]),
        }),
        'text-letter-spacing': selectByRank([0.12, 0.08, 0.05, 0.02]),
      },
      paint: createTextPaint(label.water, label.waterHalo),
    },
    'place-peaks': {
      filter: hasValue('class', 'peak'),
      layout: {
        ...placeTextBesideIcon(0.55),
        'icon-image': getSpriteId(theme, 'peak'),
        'icon-size': selectByRank([1.1, 1, 0.85, 0.7]),
        'text-field': [
          'format',
          ['get', 'name'],
          {},
          ['case', ['has', 'elevationM'], ['concat', '\n', ['to-string', ['get', 'elevationM']]], ''],
          { 'font-scale': 0.88, 'text-font': ['literal', [MAP_FONTS.italic]] },
        ],
        'text-font': [MAP_FONTS.semiBold],
        'text-size': interpolateByZoom({ 6: 10.5, 12: selectByRank([15, 14, 12.5, 11.5]) }),
      },
      paint: createTextPaint(label.land, label.halo),
    },
    'place-landforms': {
      filter: hasValue('class', 'land'),
      layout: {
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom({
          6: 10.5,
          11: selectByRank([15, 13.5, 12, 11]),
          15: selectByRank([18, 16, 14.5, 12.5]),
        }),
        'text-letter-spacing': selectByRank([0.16, 0.13, 0.07, 0.02]),
      },
      paint: createTextPaint(label.land, label.halo),
    },
    'place-farms': {
      filter: hasValue('class', 'farm'),
      layout: {
        ...placeTextBesideIcon(0.45),
        'icon-image': getSpriteId(theme, 'farm'),
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom({ 9: 10.5, 15: 12.5 }),
      },
      paint: createTextPaint(label.town, label.halo),
    },
  };
}

/** MapLibre places the labels of upper layers first, so the result has `layerIds` in reverse order. */
export function createPlaceLayers(
  layerIds: readonly PlaceLayerId[],
  theme: MapTheme,
  hiddenPoiTypes: PoiType[],
): SymbolLayerSpecification[] {
  const visibleTypes = POI_TYPES.filter((type) => !hiddenPoiTypes.includes(type));
  const styles = createPlaceStyles(theme, visibleTypes);
  return [...layerIds].reverse().map((id) => ({
    id,
    type: 'symbol',
    ...selectTileLayer('labels'),
    ...styles[id],
    filter: ['all', HAS_REACHED_MIN_ZOOM, styles[id].filter],
    layout: {
      'symbol-sort-key': ['get', 'sortKey'],
      'text-field': ['get', 'name'],
      'text-max-width': 8,
      'text-line-height': 1.05,
      ...styles[id].layout,
    },
  }));
}
