import type { SqlConnection, SqlValue } from '@/core/adapters';
import { UNITS_PER_DEGREE } from './index-format';
import { getPlaceType, PLACE_CATEGORIES, type Place } from './place';

/** A place as the index returns it, with the fields that ranking needs. */
export interface PlaceRow extends Omit<Place, 'type'> {
  foldedNames: string;
  /** The folded words of its town and its municipality. */
  localityWords: string | null;
  prominence: number;
}

// One JSON value crosses from SQLite to JavaScript much faster than twelve values a row. CROSS JOIN fixes the order.
const SELECT_CLAUSE = `
  SELECT json_group_array(json_object(
    'id', CAST(places.id AS TEXT), 'name', places.name, 'foldedNames', folded_names, 'category', category,
    'prominence', prominence, 'lat', lat / ${UNITS_PER_DEGREE}.0, 'lon', lon / ${UNITS_PER_DEGREE}.0,
    'elevationM', elevation_m, 'extentM', extent_m, 'trailId', trail_id,
    'locality', localities.name, 'localityWords', folded_words
  )) AS json`;
const JOIN_CLAUSE = `
  CROSS JOIN places ON places.id = selected.place_id LEFT JOIN localities ON localities.id = locality_id`;

/** Reads the row of each `place_id` that `idQuery` selects. */
export async function queryPlaceRows(
  connection: SqlConnection,
  idQuery: string,
  parameters: SqlValue[],
): Promise<PlaceRow[]> {
  const sql = `${SELECT_CLAUSE} FROM (${idQuery}) AS selected ${JOIN_CLAUSE}`;
  const [result] = await connection.queryRows<{ json: string }>(sql, parameters);
  return JSON.parse(result!.json);
}

export function toPlace(row: PlaceRow): Place {
  const { id, name, lat, lon, locality, elevationM, extentM, trailId } = row;
  // A newer map can have categories that this version of the app lacks.
  const category = PLACE_CATEGORIES.includes(row.category) ? row.category : 'place';
  return {
    id,
    name,
    type: getPlaceType(category),
    category,
    lat,
    lon,
    locality,
    elevationM,
    extentM,
    trailId,
  };
}
