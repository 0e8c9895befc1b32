import CheapRuler from 'cheap-ruler';
import { ICELAND_CENTER, type Coordinate } from './lat-lon';

/** One equirectangular projection for the whole country. East–west distances are within 7 %. */
export const ICELAND_RULER = new CheapRuler(ICELAND_CENTER.lat, 'meters');

export const METERS_PER_DEGREE = { lon: ICELAND_RULER.kx, lat: ICELAND_RULER.ky };

export function getDistanceToLineM(point: Coordinate, line: Coordinate[]): number {
  return ICELAND_RULER.distance(point, ICELAND_RULER.pointOnLine(line, point).point);
}
