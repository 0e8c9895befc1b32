import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ThemeColors } from '@/constants/theme';
import { MAP_FONTS, OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { OverlayLayer } from '@/core/map/map-view';
import type { RouteFeatureKind } from './route-features';

const MAX_OVERVIEW_ZOOM = 10;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function filterByKind(...kinds: RouteFeatureKind[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** The line doubles in width between the overview and the zoom of navigation. */
function scaleWidth(overviewWidth: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 7, overviewWidth, 16, overviewWidth * 2];
}

function createDiscLayer(
  id: string,
  filter: ExpressionSpecification,
  { radius, fill, stroke }: { radius: number; fill: string; stroke: string },
): OverlayLayer {
  return {
    id,
    type: 'circle',
    filter,
    paint: {
      'circle-radius': radius,
      'circle-color': fill,
      'circle-stroke-color': stroke,
      'circle-stroke-width': 2,
    },
  };
}

export function createAlternativeLayers(colors: ThemeColors): OverlayLayer[] {
  return [
    {
      id: 'route-alternative-casing',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.tint, 'line-width': scaleWidth(5.5), 'line-opacity': 0.8 },
    },
    {
      id: 'route-alternative-line',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.tintFill, 'line-width': scaleWidth(3) },
    },
  ];
}

export function createRouteLineLayers(colors: ThemeColors): OverlayLayer[] {
  return [
    {
      id: 'route-casing',
      type: 'line',
      filter: filterByKind('route'),
      layout: ROUND_LINE,
      paint: { 'line-color': colors.surface, 'line-width': scaleWidth(7.5) },
    },
    {
      id: 'route-line',
      type: 'line',
      filter: filterByKind('route'),
      layout: ROUND_LINE,
      paint: { 'line-color': colors.tint, 'line-width': scaleWidth(5) },
    },
    {
      id: 'route-closed',
      type: 'line',
      filter: filterByKind('closed'),
      layout: ROUND_LINE,
      paint: { 'line-color': colors.danger, 'line-width': scaleWidth(5.5) },
    },
    {
      id: 'route-non-road',
      type: 'line',
      filter: filterByKind('nonRoad'),
      paint: { 'line-color': colors.surface, 'line-width': scaleWidth(1.3), 'line-dasharray': [3, 3] },
    },
  ];
}

export function createRouteMarkerLayers(colors: ThemeColors): OverlayLayer[] {
  const hazardIconFilter: ExpressionSpecification = [
    'all',
    filterByKind('ford', 'closure'),
    ['any', ['==', ['get', 'hasOverviewIcon'], true], ['>', ['zoom'], MAX_OVERVIEW_ZOOM]],
  ];
  return [
    createDiscLayer('route-ford-dot', filterByKind('ford'), {
      radius: 4,
      fill: colors.danger,
      stroke: colors.surface,
    }),
    createDiscLayer('route-end', filterByKind('routeEnd'), {
      radius: 4.5,
      fill: colors.surface,
      stroke: colors.tint,
    }),
    createDiscLayer('route-hazard-disc', hazardIconFilter, {
      radius: 11,
      fill: colors.dangerSolid,
      stroke: colors.surface,
    }),
    {
      id: 'route-hazard-icon',
      type: 'symbol',
      filter: hazardIconFilter,
      layout: {
        'icon-image': ['match', ['get', 'kind'], 'ford', OVERLAY_SPRITES.ford, OVERLAY_SPRITES.closure],
        'icon-size': 0.65,
        'icon-allow-overlap': true,
      },
      paint: { 'icon-color': colors.onDanger },
    },
    createDiscLayer('route-waypoint-disc', filterByKind('waypoint'), {
      radius: 12,
      fill: colors.tintSolid,
      stroke: colors.surface,
    }),
    {
      id: 'route-waypoint-number',
      type: 'symbol',
      filter: ['has', 'text'],
      // Where discs overlap, collision detection keeps the highest number, whose disc is on top.
      layout: {
        'text-field': ['get', 'text'],
        'text-font': [MAP_FONTS.semiBold],
        'text-size': 14,
        'text-padding': 0,
        'symbol-sort-key': ['-', ['to-number', ['get', 'text']]],
      },
      paint: { 'text-color': colors.onTint },
    },
    {
      id: 'route-waypoint-flag',
      type: 'symbol',
      filter: ['all', filterByKind('waypoint'), ['!', ['has', 'text']]],
      layout: { 'icon-image': OVERLAY_SPRITES.flag, 'icon-size': 0.7, 'icon-allow-overlap': true },
      paint: { 'icon-color': colors.onTint },
    },
  ];
}
