import Flatbush from 'flatbush';
import type { SqlConnection } from '@/core/adapters';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { getPlaneDistanceM, projectToPlane } from '@/core/geo/plane';
import type { LayerName } from './index-format';
import { queryPlaceRows, type PlaceRow } from './place-row';

/** Enough that a second statement is rarely needed. */
const INITIAL_BUCKET_COUNT = 6;

const LAYER_QUERY =
  'SELECT first_bucket_id AS firstBucketId, bucket_tree AS bytes FROM layers WHERE name = ?';

const NEAREST_QUERY = `
  SELECT place_id FROM json_each(?3) CROSS JOIN bucket_points ON bucket_id = value
  ORDER BY (x - ?1) * (x - ?1) + (y - ?2) * (y - ?2), place_id LIMIT ?4`;

/** A layer's points are stored in buckets. Only the R-tree of the buckets' bounds is held in memory. */
interface Layer {
  firstBucketId: number;
  bucketTree: Flatbush;
}

export interface NearbyRow {
  row: PlaceRow;
  distanceM: number;
}

/** Finds up to `count` places of a layer, nearest first. */
export type FindNearestRows = (layerName: LayerName, point: LatLon, count: number) => Promise<NearbyRow[]>;

export function createNearestFinder(connection: SqlConnection): FindNearestRows {
  const layers = new Map<LayerName, Layer | null>();

  async function readLayer(layerName: LayerName): Promise<Layer | null> {
    const [row] = await connection.queryRows<{ firstBucketId: number; bytes: Uint8Array }>(LAYER_QUERY, [
      layerName,
    ]);
    if (!row) return null;
    // The copy gives the tree an aligned buffer of its own.
    return { firstBucketId: row.firstBucketId, bucketTree: Flatbush.from(new Uint8Array(row.bytes).buffer) };
  }

  return async (layerName, point, count) => {
    if (!layers.has(layerName)) layers.set(layerName, await readLayer(layerName));
    const layer = layers.get(layerName);
    if (!layer) return [];
    const { firstBucketId, bucketTree } = layer;
    const origin = projectToPlane(point);

    function readNearestRows(bucketIndexes: number[]): Promise<PlaceRow[]> {
      const bucketIds = bucketIndexes.map((bucketIndex) => firstBucketId + bucketIndex);
      return queryPlaceRows(connection, NEAREST_QUERY, [
        origin.x,
        origin.y,
        JSON.stringify(bucketIds),
        count,
      ]);
    }

    const initialRows = await readNearestRows(bucketTree.neighbors(origin.x, origin.y, INITIAL_BUCKET_COUNT));
    // Any bucket that is nearer than the farthest of these rows can hold a better one.
    const radiusM = Math.max(...initialRows.map((row) => getPlaneDistanceM(origin, projectToPlane(row))));
    const bucketIndexes = bucketTree.neighbors(origin.x, origin.y, Infinity, radiusM);
    const rows =
      bucketIndexes.length > INITIAL_BUCKET_COUNT ? await readNearestRows(bucketIndexes) : initialRows;
    return rows
      .map((row) => ({ row, distanceM: getDistanceM(point, row) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  };
}
