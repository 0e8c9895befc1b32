import type { Feature, FeatureCollection, Point } from 'geojson';
import type { Coordinate } from '@/core/geo/lat-lon';

export function createPointFeature<Properties>(
  coordinates: Coordinate,
  properties: Properties,
): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

/** Lines of one point are omitted, because MapLibre Native rejects them. */
export function createLineFeatures(lines: Coordinate[][], properties: Feature['properties'] = {}): Feature[] {
  return lines
    .filter((coordinates) => coordinates.length > 1)
    .map((coordinates) => ({ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties }));
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createLineData(lines: Coordinate[][]): FeatureCollection {
  return createFeatureCollection(createLineFeatures(lines));
}
