import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import { toCoordinate, type LatLon } from './lat-lon';

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance(toCoordinate(from), toCoordinate(to), { units: 'meters' });
}

/** Maps any angle to the range [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Initial bearing, clockwise from true north, in the range [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return normalizeBearing(bearing(toCoordinate(from), toCoordinate(to)));
}

/** The signed rotation from one bearing to another in the range [-180, 180); positive is clockwise. */
export function getBearingDeltaDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearing(toDeg - fromDeg + 180) - 180;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45) % COMPASS_POINTS.length]!;
}
