import { fromGeoJSON, toGeoJSON } from '@mapbox/polyline';
import type { Coordinate } from './lat-lon';

/** Six decimal places keep a position to about 0.1 m. */
const PRECISION = 6;

export function encodePolyline(coordinates: Coordinate[]): string {
  return fromGeoJSON({ type: 'LineString', coordinates }, PRECISION);
}

export function decodePolyline(polyline: string): Coordinate[] {
  return toGeoJSON(polyline, PRECISION).coordinates as Coordinate[];
}
