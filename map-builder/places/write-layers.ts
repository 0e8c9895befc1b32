import { groups, sort } from 'd3-array';
import { chunk } from 'es-toolkit/array';
import Flatbush from 'flatbush';
import type { Database } from 'node-sqlite3-wasm';
import type { PlanePoint } from '@/core/geo/plane';
import { BUSINESS_CATEGORIES } from '@/core/places/category-match';
import { BUCKET_SIZE, type LayerName } from '@/core/places/index-format';
import { getPlaceType, type PlaceCategory } from '@/core/places/place';
import { computeBox } from '@/map-builder/geometry/shapes';
import { insertRows } from '@/map-builder/node-adapters/insert-rows';
import { hasOwnName, type IndexedPlace } from './place-record';

/** One point says little about where a long road or a whole reserve is. */
const DIFFUSE_CATEGORIES: PlaceCategory[] = ['road', 'trail', 'protectedArea'];

/** The least prominence at which a rescuer or another traveller is likely to know a place of each kind. */
const MIN_REFERENCE_PROMINENCES: Partial<Record<PlaceCategory, number>> = {
  town: 0,
  hut: 0,
  peak: 45,
  volcano: 45,
  mountain: 50,
  lake: 50,
  island: 50,
  airport: 50,
  lighthouse: 50,
  waterfall: 55,
  hotSpring: 60,
  attraction: 66,
};
const MAX_REFERENCE_EXTENT_M = 15_000;

interface LayerPoint extends PlanePoint {
  layerName: LayerName;
  placeId: number;
}

function isReferencePlace({ record: { category }, prominence, extentM }: IndexedPlace): boolean {
  return prominence >= (MIN_REFERENCE_PROMINENCES[category] ?? Infinity) && extentM <= MAX_REFERENCE_EXTENT_M;
}

function listLayerNames(place: IndexedPlace): LayerName[] {
  const { category, source } = place.record;
  const isPlaceName =
    hasOwnName(place.record) &&
    source !== 'municipalities' &&
    !BUSINESS_CATEGORIES.includes(category) &&
    !DIFFUSE_CATEGORIES.includes(category);
  const layerNames: LayerName[] = [...new Set([category, getPlaceType(category)])].filter(
    (name) => name !== 'place',
  );
  if (category === 'hospital') layerNames.push('health');
  if (isPlaceName) layerNames.push('named');
  if (isPlaceName && isReferencePlace(place)) layerNames.push('prominent');
  return layerNames;
}

/** Sort-Tile-Recursive packing. */
function packBuckets(points: LayerPoint[]): LayerPoint[][] {
  const sliceLength = BUCKET_SIZE * Math.ceil(Math.sqrt(points.length / BUCKET_SIZE));
  return chunk(
    sort(points, ({ x }) => x),
    sliceLength,
  ).flatMap((slice) =>
    chunk(
      sort(slice, ({ y }) => y),
      BUCKET_SIZE,
    ),
  );
}

function encodeBucketTree(buckets: LayerPoint[][]): Uint8Array {
  const tree = new Flatbush(buckets.length, undefined, Int32Array);
  for (const bucket of buckets) tree.add(...computeBox(bucket));
  tree.finish();
  return new Uint8Array(tree.data);
}

/** Fills the tables `layers` and `bucket_points`. A place's index in `places` is its id. */
export function writeLayers(database: Database, places: IndexedPlace[]): void {
  const points = places.flatMap((place, placeId) => {
    const { x, y } = place.record.shape.position;
    return listLayerNames(place).map((layerName) => ({ layerName, placeId, x, y }));
  });
  let bucketCount = 0;
  for (const [layerName, layerPoints] of groups(points, (point) => point.layerName)) {
    const buckets = packBuckets(layerPoints);
    database.run('INSERT INTO layers VALUES (?, ?, ?)', [layerName, bucketCount, encodeBucketTree(buckets)]);
    const rows = buckets.flatMap((bucket, bucketIndex) =>
      sort(bucket, ({ placeId }) => placeId).map(({ placeId, x, y }) => [
        bucketCount + bucketIndex,
        placeId,
        x,
        y,
      ]),
    );
    insertRows(database, 'bucket_points', rows);
    bucketCount += buckets.length;
  }
}
