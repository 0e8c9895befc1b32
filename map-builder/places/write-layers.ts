import { groups, range, sort } from 'd3-array';
import Flatbush from 'flatbush';
import type { Database } from 'node-sqlite3-wasm';
import { BUCKET_SIZE, type LayerName } from '@/core/places/index-format';
import type { PlaceCategory } from '@/core/places/place';
import type { PlanePoint } from '@/core/places/plane';
import { BUSINESS_CATEGORIES } from './fame';
import { insertRows } from './insert-rows';
import { hasOwnName, type IndexedPlace } from './place-record';
import { computeBox } from './shapes';

/** One point says little about where a long road or a whole reserve is. */
const DIFFUSE_CATEGORIES: PlaceCategory[] = ['road', 'trail', 'protectedArea'];

/** Kinds of place that have one spot, from which a distance and a direction make sense to a rescuer. */
const REFERENCE_CATEGORIES: PlaceCategory[] = [
  'town',
  'hut',
  'shelter',
  'peak',
  'mountain',
  'waterfall',
  'hotSpring',
  'lake',
  'lighthouse',
  'island',
  'airport',
  'attraction',
];
const MIN_REFERENCE_PROMINENCE = 44;
/** Every attraction has the signal that makes it one, so it needs more to count as well known. */
const MIN_ATTRACTION_PROMINENCE = 62;
const MAX_REFERENCE_EXTENT_M = 15_000;

interface LayerPoint extends PlanePoint {
  layerName: LayerName;
  placeId: number;
}

function isReferencePlace({ record: { category }, prominence, extentM }: IndexedPlace): boolean {
  const minProminence = category === 'attraction' ? MIN_ATTRACTION_PROMINENCE : MIN_REFERENCE_PROMINENCE;
  return (
    REFERENCE_CATEGORIES.includes(category) &&
    prominence >= minProminence &&
    extentM <= MAX_REFERENCE_EXTENT_M
  );
}

function listLayerNames(place: IndexedPlace): LayerName[] {
  const { category, source } = place.record;
  const isPlaceName =
    hasOwnName(place.record) &&
    source !== 'municipalities' &&
    !BUSINESS_CATEGORIES.includes(category) &&
    !DIFFUSE_CATEGORIES.includes(category);
  const layerNames: LayerName[] = category === 'place' ? [] : [category];
  if (isPlaceName) layerNames.push('named');
  if (isPlaceName && isReferencePlace(place)) layerNames.push('prominent');
  return layerNames;
}

function splitIntoRuns<Item>(items: Item[], runLength: number): Item[][] {
  return range(0, items.length, runLength).map((startIndex) =>
    items.slice(startIndex, startIndex + runLength),
  );
}

/** Sort-Tile-Recursive packing. */
function packBuckets(points: LayerPoint[]): LayerPoint[][] {
  const sliceLength = BUCKET_SIZE * Math.ceil(Math.sqrt(points.length / BUCKET_SIZE));
  return splitIntoRuns(
    sort(points, ({ x }) => x),
    sliceLength,
  ).flatMap((slice) =>
    splitIntoRuns(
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
