import CheapRuler from 'cheap-ruler';
import { toCoordinate, type LatLon } from './lat-lon';

export interface Nearby<Item> {
  item: Item;
  distanceM: number;
}

/** Nearest first. Items at the same distance keep their order. */
export function sortByDistance<Item extends LatLon>(items: Item[], origin: LatLon): Nearby<Item>[] {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const originCoordinate = toCoordinate(origin);
  return items
    .map((item) => ({ item, distanceM: ruler.distance(originCoordinate, toCoordinate(item)) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
