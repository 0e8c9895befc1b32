import { ICELAND_CENTER, type LatLon } from './lat-lon';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SIN_CENTER_LAT = Math.sin(ICELAND_CENTER.lat * RADIANS_PER_DEGREE);
const COS_CENTER_LAT = Math.cos(ICELAND_CENTER.lat * RADIANS_PER_DEGREE);
/** Keeps the antipode of the centre finite. */
const MIN_DENOMINATOR = 1e-6;

/** Whole metres east and north of the middle of Iceland. SQL can compare distances without trigonometry. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** The stereographic projection. Within Iceland its distances are off by less than 0.1 %. */
export function projectToPlane({ lat, lon }: LatLon): PlanePoint {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const lonOffset = (lon - ICELAND_CENTER.lon) * RADIANS_PER_DEGREE;
  const denominator = 1 + SIN_CENTER_LAT * sinLat + COS_CENTER_LAT * cosLat * Math.cos(lonOffset);
  const scale = (2 * EARTH_RADIUS_M) / Math.max(denominator, MIN_DENOMINATOR);
  return {
    x: Math.round(scale * cosLat * Math.sin(lonOffset)),
    y: Math.round(scale * (COS_CENTER_LAT * sinLat - SIN_CENTER_LAT * cosLat * Math.cos(lonOffset))),
  };
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.sqrt((from.x - to.x) ** 2 + (from.y - to.y) ** 2);
}
