import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { circle } from '@turf/circle';
import type { Feature } from 'geojson';
import type { ThemeColors } from '@/constants/theme';
import { toCoordinate } from '@/core/geo/lat-lon';
import type { Fix } from '@/core/location/fix';
import { OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, OverlayLayer } from '@/core/map/map-view';
import { createFeatureCollection, createPointFeature } from '@/core/map/overlay-data';

function createHeadingLayer(
  sprite: string,
  size: number,
  paint: SymbolLayerSpecification['paint'],
): OverlayLayer {
  return {
    id: `position-${sprite}`,
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': sprite,
      'icon-size': size,
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint,
  };
}

function createDiscLayer(radius: number, color: string, strokeColor: string): OverlayLayer {
  return {
    id: `position-disc-${radius}`,
    type: 'circle',
    filter: ['!', ['has', 'accuracyM']],
    paint: {
      'circle-radius': radius,
      'circle-color': color,
      'circle-stroke-width': 3,
      'circle-stroke-color': strokeColor,
    },
  };
}

/** A dot with a heading cone, or a large disc with an arrow during navigation. A stale position is grey. */
export function createPositionLayers(
  colors: ThemeColors,
  { isStale, isNavigating }: { isStale: boolean; isNavigating: boolean },
): OverlayLayer[] {
  const color = isStale ? colors.switchTrack : colors.tint;
  const markerLayers: OverlayLayer[] = isNavigating
    ? [
        createDiscLayer(17, colors.surface, color),
        {
          ...createDiscLayer(7, color, colors.surface),
          filter: ['!', ['any', ['has', 'accuracyM'], ['has', 'headingDeg']]],
        },
        createHeadingLayer(OVERLAY_SPRITES.navigationArrow, 1.1, { 'icon-color': color }),
      ]
    : [
        createHeadingLayer(OVERLAY_SPRITES.headingCone, 1.4, { 'icon-color': color, 'icon-opacity': 0.35 }),
        createDiscLayer(8, color, colors.surface),
      ];
  return [
    {
      id: 'position-accuracy',
      type: 'fill',
      filter: ['has', 'accuracyM'],
      paint: { 'fill-color': color, 'fill-opacity': 0.12 },
    },
    {
      id: 'position-accuracy-ring',
      type: 'line',
      filter: ['has', 'accuracyM'],
      paint: { 'line-color': color, 'line-opacity': 0.5 },
    },
    ...markerLayers,
  ];
}

export function createPositionOverlay(
  fix: Fix,
  headingDeg: number | null,
  layers: OverlayLayer[],
): MapOverlay {
  const { accuracyM } = fix;
  const coordinates = toCoordinate(fix);
  const features: Feature[] = [createPointFeature(coordinates, headingDeg === null ? {} : { headingDeg })];
  if (accuracyM)
    features.push(circle(coordinates, accuracyM, { units: 'meters', steps: 40, properties: { accuracyM } }));
  return { id: 'position', slot: 'slot-position', data: createFeatureCollection(features), layers };
}
