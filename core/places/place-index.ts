import type { SqlConnection } from '@/core/adapters';
import { ICELAND_CENTER } from '@/core/geo/lat-lon';
import { findAddresses, parsePlaceId } from './addresses';
import { createCoordinatesPlace } from './coordinates-place';
import { INDEX_FORMAT_VERSION } from './index-format';
import { findLandmark } from './landmark';
import { createNearestFinder } from './nearest';
import { isInMapRegion, parseCoordinates } from './parse-coordinates';
import { parseQuery } from './parse-query';
import type { PlaceIndex } from './place';
import { queryPlaceRows, toPlace, type PlaceRow } from './place-row';
import { searchPlaceRows, type SearchDependencies } from './search-places';

/** The file never changes, so one read lock can last for the connection. The page cache is 8 MB. */
const CONNECTION_SETTINGS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -8000';

/** A first letter, and a word that matches no name and so runs the typo statement. */
const WARM_UP_TEXTS = ['h', 'upphitun'];

async function verifyFormatVersion(connection: SqlConnection): Promise<void> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version !== INDEX_FORMAT_VERSION)
    throw new Error(`Place index: expected format version ${INDEX_FORMAT_VERSION}, got ${row?.user_version}`);
}

async function readPlaceRow(connection: SqlConnection, placeId: string): Promise<PlaceRow | undefined> {
  const parsedId = parsePlaceId(placeId);
  if (!parsedId) return undefined;
  const rows = await queryPlaceRows(connection, 'SELECT ? AS place_id', [parsedId.rowId]);
  if (parsedId.houseNumber === null) return rows[0];
  const addresses = await findAddresses(connection, rows, parsedId.houseNumber);
  return addresses.find(({ row }) => row.id === placeId)?.row;
}

/** Loads the schema and the upper pages of each table while the keyboard opens, and detects a damaged file. */
async function warmUpIndex(dependencies: SearchDependencies): Promise<void> {
  for (const text of WARM_UP_TEXTS) await searchPlaceRows(dependencies, parseQuery(text)!, ICELAND_CENTER);
  await dependencies.findNearestRows('named', ICELAND_CENTER, 1);
}

/** Takes ownership of `connection`, and closes it when the file is not a place index of this version. */
export async function openPlaceIndex(connection: SqlConnection): Promise<PlaceIndex> {
  const findNearestRows = createNearestFinder(connection);
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await verifyFormatVersion(connection);
    await warmUpIndex({ connection, findNearestRows });
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    async searchPlaces(text, { proximity } = {}) {
      const point = parseCoordinates(text);
      if (point) return isInMapRegion(point) ? [createCoordinatesPlace(point)] : [];
      const query = parseQuery(text);
      if (!query) return [];
      return (await searchPlaceRows({ connection, findNearestRows }, query, proximity)).map(toPlace);
    },
    async getPlace(placeId) {
      const row = await readPlaceRow(connection, placeId);
      return row ? toPlace(row) : null;
    },
    async findNearestPlace(point, { isProminentOnly = false } = {}) {
      const [nearest] = await findNearestRows(isProminentOnly ? 'prominent' : 'named', point, 1);
      return nearest ? { place: toPlace(nearest.row), distanceM: nearest.distanceM } : null;
    },
    findLandmark: (point) => findLandmark(findNearestRows, point),
    close: () => connection.close(),
  };
}
