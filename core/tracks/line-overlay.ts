import type { Coordinate } from '@/core/geo/lat-lon';
import { OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, MapTheme, OverlayLayer } from '@/core/map/map-view';
import { createFeatureCollection, createLineFeatures, createPointFeature } from '@/core/map/overlay-data';

/** Distinct from each other, from the teal route and from the purple of F-roads. */
const LINE_PALETTES = {
  day: { recording: '#EE2C98', selection: '#4345DB', casing: '#FFFFFF' },
  night: { recording: '#DB649F', selection: '#858BE8', casing: '#101314' },
} satisfies Record<MapTheme, object>;

export function createLineLayers(
  overlayId: string,
  theme: MapTheme,
  role: 'recording' | 'selection',
): OverlayLayer[] {
  const palette = LINE_PALETTES[theme];
  return [
    {
      id: `${overlayId}-casing`,
      type: 'line',
      // A round cap would cover the end of the preceding part of a line that is split across overlays.
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.casing, 'line-width': 7, 'line-opacity': 0.85 },
    },
    {
      id: `${overlayId}-line`,
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': palette[role], 'line-width': 4 },
    },
  ];
}

function createEndpointLayers(overlayId: string, theme: MapTheme): OverlayLayer[] {
  const { selection, casing } = LINE_PALETTES[theme];
  return [
    {
      id: `${overlayId}-start`,
      type: 'circle',
      filter: ['has', 'isStart'],
      paint: {
        'circle-radius': 4,
        'circle-color': casing,
        'circle-stroke-color': selection,
        'circle-stroke-width': 3.5,
      },
    },
    {
      id: `${overlayId}-end`,
      type: 'circle',
      filter: ['has', 'isEnd'],
      paint: {
        'circle-radius': 10,
        'circle-color': selection,
        'circle-stroke-color': casing,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${overlayId}-flag`,
      type: 'symbol',
      filter: ['has', 'isEnd'],
      layout: { 'icon-image': OVERLAY_SPRITES.flag, 'icon-size': 0.6, 'icon-allow-overlap': true },
      paint: { 'icon-color': casing },
    },
  ];
}

/** A trail, track or plan, with a ring at its start and a flag at its end. */
export function createSelectionOverlay(segments: Coordinate[][], theme: MapTheme): MapOverlay {
  const id = 'selected-line';
  const features = [
    ...createLineFeatures(segments),
    createPointFeature(segments[0]![0]!, { isStart: true }),
    createPointFeature(segments.at(-1)!.at(-1)!, { isEnd: true }),
  ];
  return {
    id,
    slot: 'slot-route',
    data: createFeatureCollection(features),
    layers: [...createLineLayers(id, theme, 'selection'), ...createEndpointLayers(id, theme)],
  };
}
