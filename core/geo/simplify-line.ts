import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import { toCoordinate, toLatLon, type Coordinate, type LatLon } from './lat-lon';

/** Douglas–Peucker. Returns a subset of `points` that includes the first and the last. */
export function simplifyLine<Point extends LatLon>(points: Point[], toleranceM: number): Point[] {
  if (points.length <= 2) return points;
  const { kx, ky } = new CheapRuler(points[0]!.lat, 'meters');
  const vertices = points.map((point) => ({ x: point.lon * kx, y: point.lat * ky, point }));
  return (simplify(vertices, toleranceM, true) as typeof vertices).map(({ point }) => point);
}

export function simplifyCoordinates(coordinates: Coordinate[], toleranceM: number): Coordinate[] {
  return simplifyLine(coordinates.map(toLatLon), toleranceM).map(toCoordinate);
}
