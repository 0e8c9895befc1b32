import Flatbush from 'flatbush';
import { getPlaneDistanceM, type PlanePoint } from '@/core/geo/plane';

export type FindWithin<Item> = (center: PlanePoint, radiusM: number) => Item[];

export function createPointIndex<Item>(
  items: Item[],
  getPoint: (item: Item) => PlanePoint,
): FindWithin<Item> {
  if (items.length === 0) return () => [];
  const points = items.map(getPoint);
  const tree = new Flatbush(items.length);
  for (const { x, y } of points) tree.add(x, y);
  tree.finish();
  return ({ x, y }, radiusM) =>
    tree
      .search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)
      .filter((index) => getPlaneDistanceM({ x, y }, points[index]!) <= radiusM)
      .map((index) => items[index]!);
}
