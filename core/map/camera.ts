import { getBounds, toCoordinate, type Bounds, type Coordinate } from '@/core/geo/lat-lon';
import type { Camera, Padding } from './map-view';

export const MIN_ZOOM = 3.5;
export const MAX_ZOOM = 18;
export const DEFAULT_MOVE_DURATION_MS = 600;
export const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };

const EARTH_CIRCUMFERENCE_M = 40_075_016.686;
const TILE_SIZE = 512;
/** About 450 m each way, so that fitting a very short line does not zoom in beyond the map's detail. */
const MIN_SPAN_DEG = { lon: 0.01, lat: 0.004 };

interface CameraOptions {
  center?: Coordinate;
  zoom?: number;
  bearing?: number;
  pitch?: number;
}

/** Converts to the options of both MapLibre renderers. Omitted fields are absent, not undefined. */
export function toCameraOptions({ center, zoom, bearingDeg, pitchDeg }: Partial<Camera>): CameraOptions {
  return {
    ...(center !== undefined && { center: toCoordinate(center) }),
    ...(zoom !== undefined && { zoom }),
    ...(bearingDeg !== undefined && { bearing: bearingDeg }),
    ...(pitchDeg !== undefined && { pitch: pitchDeg }),
  };
}

export function getMetersPerPoint({ center, zoom }: Pick<Camera, 'center' | 'zoom'>): number {
  return (EARTH_CIRCUMFERENCE_M * Math.cos((center.lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}

/** The bounds that a camera fits to show the line. */
export function getViewBounds(segments: Coordinate[][]): Bounds {
  const [west, south, east, north] = getBounds(segments.flat());
  const lonMargin = Math.max(0, MIN_SPAN_DEG.lon - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEG.lat - (north - south)) / 2;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
