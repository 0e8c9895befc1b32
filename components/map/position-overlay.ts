import { circle } from '@turf/circle';
import type { Feature } from 'geojson';
import type { ThemeColors } from '@/constants/theme';
import { toCoordinate } from '@/core/geo/lat-lon';
import type { Fix } from '@/core/location/fix';
import { OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, OverlayLayer } from '@/core/map/map-view';

export function createPositionLayers(colors: ThemeColors, isStale: boolean): OverlayLayer[] {
  const color = isStale ? colors.switchTrack : colors.tint;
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
    {
      id: 'position-heading',
      type: 'symbol',
      filter: ['has', 'headingDeg'],
      layout: {
        'icon-image': OVERLAY_SPRITES.headingCone,
        'icon-size': 1.4,
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': color, 'icon-opacity': 0.35 },
    },
    {
      id: 'position-dot',
      type: 'circle',
      filter: ['!', ['has', 'accuracyM']],
      paint: {
        'circle-radius': 8,
        'circle-color': color,
        'circle-stroke-width': 3,
        'circle-stroke-color': colors.surface,
      },
    },
  ];
}

export function createPositionOverlay(
  fix: Fix,
  headingDeg: number | null,
  layers: OverlayLayer[],
): MapOverlay {
  const { accuracyM } = fix;
  const coordinates = toCoordinate(fix);
  const features: Feature[] = [
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates },
      properties: headingDeg === null ? {} : { headingDeg },
    },
  ];
  if (accuracyM)
    features.push(circle(coordinates, accuracyM, { units: 'meters', steps: 40, properties: { accuracyM } }));
  return { id: 'position', slot: 'slot-position', data: { type: 'FeatureCollection', features }, layers };
}
