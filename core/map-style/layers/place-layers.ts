import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { mapValues } from 'es-toolkit/object';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import {
  HAS_REACHED_MIN_ZOOM,
  hasAnyValue,
  hasValue,
  interpolateByZoom,
  matchProperty,
  selectByIndex,
} from '@/core/map-style/expressions';
import {
  LABEL_LINE_HEIGHT_EM,
  LABEL_MAX_WIDTH_EM,
  LABEL_TYPOGRAPHY,
} from '@/core/map-style/label-typography';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { selectTileLayer } from '@/core/map-style/sources';
import { getSpriteId, MAP_FONTS } from '@/core/map-style/style-assets';
import { ALWAYS_LABELLED_TYPES, type LabelClass } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';
import { POI_TYPES, type PoiType } from '@/core/places/place';
import { createTextPaint } from './text-paint';

/** In order of priority for presses. */
export const PLACE_LAYER_IDS = [
  'place-huts',
  'place-towns',
  'place-pois',
  'place-peaks',
  'place-farms',
  'place-major-areas',
  'place-minor-areas',
] as const;

type PlaceLayerId = (typeof PLACE_LAYER_IDS)[number];
type PlaceStyle = Pick<SymbolLayerSpecification, 'layout' | 'paint'> & {
  filter: ExpressionSpecification;
};

/** From this zoom the streets show where a town lies, so its dot is hidden. */
const TOWN_DOT_MAX_ZOOM = 10;
/** The areas that are named by this zoom take priority over road shields. */
const MAJOR_AREA_ZOOM = 6;

/** The map builder has chosen the side on which the text collides with no other place label. */
const TEXT_BESIDE_ICON: SymbolLayerSpecification['layout'] = {
  'text-anchor': matchProperty('side', { north: 'bottom', south: 'top', west: 'right' }, 'left'),
  'text-justify': matchProperty('side', { north: 'center', south: 'center', west: 'right' }, 'left'),
  'icon-padding': 0,
};

/** The name of an area moves one line up or down on a collision. Moved sideways, it would leave the area. */
const MOVABLE_TEXT: SymbolLayerSpecification['layout'] = {
  'text-variable-anchor': ['center', 'bottom', 'top'],
};

function selectByRank(outputs: number[]): number | ExpressionSpecification {
  return outputs.length === 1 ? outputs[0]! : selectByIndex(['get', 'rank'], outputs);
}

function createTextLayout(labelClass: LabelClass): SymbolLayerSpecification['layout'] {
  const { textSizesPt, letterSpacingsEm, iconSizePt, offsetEm } = LABEL_TYPOGRAPHY[labelClass];
  return {
    ...(iconSizePt > 0 ? TEXT_BESIDE_ICON : MOVABLE_TEXT),
    'symbol-sort-key': ['get', 'sortKey'],
    'text-field': ['get', 'name'],
    'text-size': interpolateByZoom(mapValues(textSizesPt, selectByRank)),
    'text-letter-spacing': selectByRank(letterSpacingsEm),
    'text-radial-offset': offsetEm,
    'text-max-width': LABEL_MAX_WIDTH_EM,
    'text-line-height': LABEL_LINE_HEIGHT_EM,
    'text-padding': 1,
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
      ...createTextLayout('poi'),
      'icon-image': matchPoiType((type) => getSpriteId(theme, `poi-${type}`)),
      'icon-size': interpolateByZoom({ 7: 0.8, 11: 1 }),
      'icon-allow-overlap': isAlwaysLabelled,
      'text-allow-overlap': isAlwaysLabelled,
      'text-optional': !isAlwaysLabelled,
      'text-font': [isAlwaysLabelled ? MAP_FONTS.semiBold : MAP_FONTS.regular],
    },
    paint: createTextPaint(
      matchPoiType((type) => poi[PLACE_SYMBOLS[type].color]),
      label.halo,
    ),
  };
}

/** Landforms, waters and glaciers share their layers, so that `sortKey` decides between them. */
function createAreaStyle(theme: MapTheme, isMajor: boolean): PlaceStyle {
  const { label } = MAP_PALETTES[theme];
  const isLand = hasValue('class', 'land');
  return {
    filter: [
      'all',
      hasAnyValue('class', ['land', 'water', 'sea', 'ice']),
      [isMajor ? '<=' : '>', ['get', 'minZoom'], MAJOR_AREA_ZOOM],
    ],
    layout: {
      ...createTextLayout('land'),
      'text-font': ['case', isLand, ['literal', [MAP_FONTS.regular]], ['literal', [MAP_FONTS.italic]]],
    },
    paint: createTextPaint(
      ['case', isLand, label.land, label.water],
      ['case', isLand, label.halo, label.waterHalo],
    ),
  };
}

function createPlaceStyles(theme: MapTheme, visibleTypes: PoiType[]): Record<PlaceLayerId, PlaceStyle> {
  const { label } = MAP_PALETTES[theme];
  return {
    'place-huts': createPoiStyle(theme, visibleTypes, true),
    'place-pois': createPoiStyle(theme, visibleTypes, false),
    'place-towns': {
      filter: hasValue('class', 'town'),
      layout: {
        ...createTextLayout('town'),
        'icon-image': getSpriteId(theme, 'town'),
        'icon-size': selectByRank([1.05, 0.85, 0.75, 0.65]),
        'text-font': [MAP_FONTS.semiBold],
      },
      paint: {
        ...createTextPaint(label.town, label.halo),
        'icon-opacity': ['step', ['zoom'], 1, TOWN_DOT_MAX_ZOOM, 0],
      },
    },
    'place-peaks': {
      filter: hasValue('class', 'peak'),
      layout: {
        ...createTextLayout('peak'),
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
      },
      paint: createTextPaint(label.land, label.halo),
    },
    'place-major-areas': createAreaStyle(theme, true),
    'place-minor-areas': createAreaStyle(theme, false),
    'place-farms': {
      filter: hasValue('class', 'farm'),
      layout: {
        ...createTextLayout('farm'),
        'icon-image': getSpriteId(theme, 'farm'),
        'text-font': [MAP_FONTS.regular],
      },
      paint: createTextPaint(label.town, label.halo),
    },
  };
}

export function createPlaceLayers(
  theme: MapTheme,
  hiddenPoiTypes: PoiType[],
): Record<PlaceLayerId, SymbolLayerSpecification> {
  const visibleTypes = POI_TYPES.filter((type) => !hiddenPoiTypes.includes(type));
  return mapValues(createPlaceStyles(theme, visibleTypes), (style, id): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    ...selectTileLayer('labels'),
    ...style,
    filter: ['all', HAS_REACHED_MIN_ZOOM, style.filter],
  }));
}
