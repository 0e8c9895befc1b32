import { Database } from 'node-sqlite3-wasm';
import { encodePolyline } from '@/core/geo/encoded-polyline';
import { GUIDE_SCHEMA } from '@/core/trails/guide-format';
import type { RegionOutlines } from '@/core/trails/region-map';
import type { Trail } from '@/core/trails/trail';
import { insertRows, type Row } from '@/map-builder/node-adapters/insert-rows';

function toRows({ geometry, profile, waypoints, ...item }: Trail): { itemRow: Row; detailRow: Row } {
  return {
    itemRow: [item.id, JSON.stringify(item)],
    detailRow: [item.id, encodePolyline(geometry), JSON.stringify(profile), JSON.stringify(waypoints)],
  };
}

export function writeTrailGuide(path: string, trails: Trail[], outlines: RegionOutlines): void {
  const rows = trails.map(toRows);
  const database = new Database(path);
  try {
    database.exec(`BEGIN; ${GUIDE_SCHEMA}`);
    insertRows(
      database,
      'trails',
      rows.map(({ itemRow }) => itemRow),
    );
    insertRows(
      database,
      'trail_details',
      rows.map(({ detailRow }) => detailRow),
    );
    insertRows(database, 'outlines', Object.entries(outlines));
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}
