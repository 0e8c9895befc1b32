import type { Feature, FeatureCollection } from 'geojson';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import type { MapOverlay, MapTheme, OverlayLayer } from '@/core/map/map-view';

/** Hues that neither the map, the planned route nor a road status uses. */
export const LINE_PALETTES = {
  day: { recording: '#B5279B', selection: '#5B3FD0', casing: '#FFFFFF' },
  night: { recording: '#CF6FBE', selection: '#9585E6', casing: '#101314' },
} satisfies Record<MapTheme, object>;

/** About 450 m each way, so that fitting a very short line does not zoom in beyond the map's detail. */
const MIN_SPAN_DEG = { lon: 0.01, lat: 0.004 };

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

export function createPointFeature(coordinates: Coordinate, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

/** Segments of one point are omitted, because MapLibre Native rejects them. */
export function createLineData(segments: Coordinate[][]): FeatureCollection {
  const features = segments
    .filter((coordinates) => coordinates.length > 1)
    .map((coordinates): Feature => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates },
      properties: {},
    }));
  return { type: 'FeatureCollection', features };
}

/** A trail, track or plan, with a ring at its start and a disc at its end. */
export function createSelectionOverlay(segments: Coordinate[][], theme: MapTheme): MapOverlay {
  const id = 'selected-line';
  const { selection, casing } = LINE_PALETTES[theme];
  const endpoints = [
    createPointFeature(segments.at(-1)!.at(-1)!, {
      fill: selection,
      stroke: casing,
      radius: 7,
      strokeWidth: 2,
    }),
    createPointFeature(segments[0]![0]!, { fill: casing, stroke: selection, radius: 4, strokeWidth: 3.5 }),
  ];
  const endpointLayer: OverlayLayer = {
    id: `${id}-endpoints`,
    type: 'circle',
    filter: ['has', 'radius'],
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': ['get', 'fill'],
      'circle-stroke-color': ['get', 'stroke'],
      'circle-stroke-width': ['get', 'strokeWidth'],
    },
  };
  return {
    id,
    slot: 'slot-route',
    data: { type: 'FeatureCollection', features: [...createLineData(segments).features, ...endpoints] },
    layers: [...createLineLayers(id, theme, 'selection'), endpointLayer],
  };
}

/** The bounds that a camera fits to show the line. */
export function getViewBounds(segments: Coordinate[][]): Bounds {
  const [west, south, east, north] = getBounds(segments.flat());
  const lonMargin = Math.max(0, MIN_SPAN_DEG.lon - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEG.lat - (north - south)) / 2;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
