import { uniqBy } from 'es-toolkit/array';
import type { Feature } from 'geojson';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { hasAnyValue, hasValue, interpolateByZoom, matchProperty } from '@/core/map-style/expressions';
import { OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import type { MapOverlay, OverlayLayer } from '@/core/map/map-view';
import { createFeatureCollection, createPointFeature } from '@/core/map/overlay-data';
import { ROAD_STATUS_ORDER, type Webcam } from './road-records';
import type { RoadStatusCode, RoadStatusMap } from './road-status';

interface RoadOverlayOptions {
  segments: { segmentId: string; lines: Coordinate[][] }[];
  statuses: RoadStatusMap | null;
  /** Outdated statuses are all grey. Closures keep their symbol. */
  isOutdated: boolean;
  statusColors: Record<RoadStatusCode, string>;
  casingColor: string;
  /** Set for the selected segment, which is drawn as an overlay of its own. */
  outlineColor: string | null;
}

const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Colour is not the only cue: difficult is dashed, unknown is dotted, and closures have a symbol. */
function createRoadLayers(
  id: string,
  { isOutdated, statusColors, casingColor, outlineColor }: RoadOverlayOptions,
): OverlayLayer[] {
  const color = isOutdated
    ? statusColors.unknown
    : matchProperty('status', statusColors, statusColors.unknown);
  const patterns = { difficult: [2, 2], unknown: [1, 1] };
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: LINE_LAYOUT,
      paint: {
        'line-color': outlineColor ?? casingColor,
        'line-width': interpolateByZoom(outlineColor ? { 4: 6, 12: 11 } : { 4: 2.8, 12: 9 }),
      },
    },
    {
      id: `${id}-line`,
      type: 'line',
      layout: { ...LINE_LAYOUT, 'line-sort-key': ['get', 'severity'] },
      paint: { 'line-color': color, 'line-width': interpolateByZoom({ 4: 1.8, 12: 6 }) },
    },
    ...Object.entries(patterns).map(([status, dashes]): OverlayLayer => ({
      id: `${id}-${status}`,
      type: 'line',
      minzoom: 6,
      filter: hasValue('status', status),
      paint: {
        'line-color': casingColor,
        'line-width': interpolateByZoom({ 6: 1, 12: 2 }),
        'line-dasharray': dashes,
      },
    })),
    {
      id: `${id}-closure`,
      type: 'symbol',
      minzoom: 5.5,
      filter: hasAnyValue('status', ['closed', 'impassable']),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'icon-image': OVERLAY_SPRITES.closure,
        'icon-size': 0.8,
        'icon-rotation-alignment': 'viewport',
      },
      paint: { 'icon-color': color, 'icon-halo-color': casingColor, 'icon-halo-width': 2 },
    },
  ];
}

export function createRoadOverlay(options: RoadOverlayOptions): MapOverlay {
  const features = options.segments.map((segment): Feature => {
    const status = options.statuses?.get(segment.segmentId)?.status ?? 'unknown';
    return {
      type: 'Feature',
      geometry: { type: 'MultiLineString', coordinates: segment.lines },
      properties: { segmentId: segment.segmentId, status, severity: -ROAD_STATUS_ORDER.indexOf(status) },
    };
  });
  const id = options.outlineColor ? 'road-selection' : 'road-conditions';
  return {
    id,
    slot: 'slot-road-status',
    data: createFeatureCollection(features),
    layers: createRoadLayers(id, options),
  };
}

/** One marker for each site. Its `webcamId` property is the site's first view. */
export function createWebcamOverlay(
  webcams: Webcam[],
  colors: Record<'marker' | 'symbol' | 'outline', string>,
): MapOverlay {
  const features = uniqBy(webcams, ({ siteId }) => siteId).map((webcam) =>
    createPointFeature(toCoordinate(webcam), { webcamId: webcam.id }),
  );
  return {
    id: 'webcams',
    slot: 'slot-marker',
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'webcams-disc',
        type: 'circle',
        paint: {
          'circle-radius': ['step', ['zoom'], 3, 6, 11],
          'circle-color': colors.marker,
          'circle-stroke-color': colors.outline,
          'circle-stroke-width': 1.2,
        },
      },
      {
        id: 'webcams-symbol',
        type: 'symbol',
        minzoom: 6,
        layout: { 'icon-image': OVERLAY_SPRITES.webcam, 'icon-size': 0.6, 'icon-padding': 0 },
        paint: { 'icon-color': colors.symbol },
      },
    ],
  };
}
