import type { ExpressionSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { ICELAND_CENTER } from '@/core/geo/lat-lon';
import { interpolateByZoom } from '@/core/map-style/expressions';
import { selectTileLayer, SOURCE_IDS } from '@/core/map-style/sources';
import { MAP_FONTS, OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import { getMetersPerPoint } from '@/core/map/camera';
import type { MapTheme, OverlayLayer } from '@/core/map/map-view';
import { GRID_SPACING_M } from './interpolation-grid';
import { WEATHER_MAP_PALETTES, WEATHER_SCALES } from './weather-palette';

export const STATION_LAYER_ID = 'weather-stations';

/** Below this zoom there is room for the stations' values only. */
const MIN_NAME_ZOOM = 5.5;
const STATION_NAME_ZOOM = 7;
const CIRCLE_RADIUS_M = 2 * GRID_SPACING_M;
/** The field has no detail beyond these zooms, so it fades out between them and leaves the stations' values. */
const FIELD_FADE_ZOOMS = { start: 8, end: 10 };

/** The topographic style, reduced to relief, coast, roads and names on a neutral background. */
export function createWeatherBaseStyle(mapStyle: StyleSpecification, theme: MapTheme): StyleSpecification {
  const { sea, land, outline } = WEATHER_MAP_PALETTES[theme];
  const { layers } = mapStyle;
  const nameLayers = layers
    // Symbols that allow overlap, such as huts, would cover the values.
    .filter(
      (layer) =>
        layer.type === 'symbol' &&
        layer.source === SOURCE_IDS.labels &&
        !layer.layout?.['icon-allow-overlap'] &&
        !layer.layout?.['text-allow-overlap'],
    )
    .map((layer) => ({ ...layer, minzoom: Math.max(layer.minzoom ?? 0, MIN_NAME_ZOOM) }));
  return {
    ...mapStyle,
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': sea } },
      { id: 'land', type: 'fill', ...selectTileLayer('land'), paint: { 'fill-color': land } },
      ...layers.filter(({ type }) => type === 'hillshade'),
      { id: 'sea', type: 'fill', ...selectTileLayer('sea'), paint: { 'fill-color': sea } },
      ...layers.filter(({ id }) => id === 'slot-surface'),
      // Dims the field offshore, so that the coastline stays visible.
      {
        id: 'sea-mask',
        type: 'fill',
        ...selectTileLayer('sea'),
        paint: { 'fill-color': sea, 'fill-opacity': 0.7 },
      },
      {
        id: 'roads',
        type: 'line',
        ...selectTileLayer('roads'),
        paint: {
          'line-color': outline,
          'line-opacity': 0.25,
          'line-width': interpolateByZoom({ 4: 0.4, 10: 1.2 }),
        },
      },
      {
        id: 'coast',
        type: 'line',
        ...selectTileLayer('sea'),
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': outline,
          'line-opacity': 0.6,
          'line-width': interpolateByZoom({ 4: 0.6, 10: 1.2 }),
        },
      },
      ...nameLayers,
      ...layers.filter(({ id }) => id === 'slot-marker'),
    ],
  };
}

function interpolateByValue(variable: WeatherVariable, output: 'color' | 'opacity'): ExpressionSpecification {
  const stops = WEATHER_SCALES[variable].flatMap((stop) => [stop.value, stop[output]]);
  return ['interpolate', ['linear'], ['get', 'value'], ...stops] as ExpressionSpecification;
}

/** Overlapping blurred circles blend into a smooth field, and unlike contour bands each has its own opacity. */
export function createFieldLayers(variable: WeatherVariable, theme: MapTheme): OverlayLayer[] {
  const { start, end } = FIELD_FADE_ZOOMS;
  const getRadius = (zoom: number): number =>
    CIRCLE_RADIUS_M / getMetersPerPoint({ center: ICELAND_CENTER, zoom });
  return [
    {
      id: 'weather-field',
      type: 'circle',
      maxzoom: end,
      paint: {
        'circle-radius': interpolateByZoom({ 0: getRadius(0), [end]: getRadius(end) }, 2),
        'circle-blur': 1,
        'circle-pitch-alignment': 'map',
        'circle-color': interpolateByValue(variable, 'color'),
        'circle-opacity': interpolateByZoom({
          [start]: [
            '*',
            WEATHER_MAP_PALETTES[theme].fieldOpacity,
            ['get', 'coverage'],
            interpolateByValue(variable, 'opacity'),
          ],
          [end]: 0,
        }),
      },
    },
  ];
}

export function createStationLayers(theme: MapTheme): OverlayLayer[] {
  const { text, halo } = WEATHER_MAP_PALETTES[theme];
  const hasArrow: ExpressionSpecification = ['has', 'windDirDeg'];
  return [
    {
      id: STATION_LAYER_ID,
      type: 'symbol',
      layout: {
        'text-field': [
          'step',
          ['zoom'],
          ['format', ['get', 'label'], {}],
          STATION_NAME_ZOOM,
          ['format', ['get', 'label'], {}, '\n', {}, ['get', 'name'], { 'font-scale': 0.7 }],
        ],
        'text-anchor': 'top',
        'text-font': [MAP_FONTS.semiBold],
        'text-size': interpolateByZoom({ 4: 13, 8: 17 }),
        'text-padding': 8,
        'text-offset': ['case', hasArrow, ['literal', [0, 0.5]], ['literal', [0, -0.6]]],
        'icon-image': ['case', hasArrow, OVERLAY_SPRITES.windArrow, ''],
        'icon-size': interpolateByZoom({ 4: 0.7, 8: 0.95 }),
        // The arrow points downwind.
        'icon-rotate': ['+', ['coalesce', ['get', 'windDirDeg'], 0], 180],
        'icon-rotation-alignment': 'map',
      },
      paint: {
        'text-color': text,
        'text-halo-color': halo,
        'text-halo-width': 1.4,
        'icon-color': text,
        'icon-halo-color': halo,
        'icon-halo-width': 1,
      },
    },
  ];
}
