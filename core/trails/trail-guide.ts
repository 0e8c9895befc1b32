import type { SqlConnection } from '@/core/adapters';
import { decodePolyline } from '@/core/geo/encoded-polyline';
import type { RegionOutlines } from './region-map';
import type { Trail, TrailListItem } from './trail';

export interface TrailGuide {
  trails: TrailListItem[];
  outlines: RegionOutlines;
  /** Null when the installed map has no trail with that id. */
  getTrail(trailId: string): Promise<Trail | null>;
  close(): Promise<void>;
}

type DetailRow = Record<'item' | 'geometry' | 'profile' | 'waypoints', string>;

async function readListItems(connection: SqlConnection): Promise<TrailListItem[]> {
  const rows = await connection.queryRows<{ item: string }>('SELECT item FROM trails');
  return rows.map(({ item }) => JSON.parse(item));
}

async function readOutlines(connection: SqlConnection): Promise<RegionOutlines> {
  const rows = await connection.queryRows<{ id: string; path: string }>('SELECT id, path FROM outlines');
  return Object.fromEntries(rows.map(({ id, path }) => [id, path])) as RegionOutlines;
}

async function readTrail(connection: SqlConnection, trailId: string): Promise<Trail | null> {
  const [row] = await connection.queryRows<DetailRow>(
    'SELECT item, geometry, profile, waypoints FROM trails JOIN trail_details USING (id) WHERE id = ?',
    [trailId],
  );
  if (!row) return null;
  return {
    ...JSON.parse(row.item),
    geometry: decodePolyline(row.geometry),
    profile: JSON.parse(row.profile),
    waypoints: JSON.parse(row.waypoints),
  };
}

export async function openTrailGuide(connection: SqlConnection): Promise<TrailGuide> {
  try {
    return {
      trails: await readListItems(connection),
      outlines: await readOutlines(connection),
      getTrail: (trailId) => readTrail(connection, trailId),
      close: () => connection.close(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
