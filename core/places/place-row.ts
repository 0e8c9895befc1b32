import { UNITS_PER_DEGREE } from './index-format';
import { getPlaceType, type Place } from './place';

/** A place as the index returns it, with the fields that ranking needs. */
export interface PlaceRow extends Omit<Place, 'type'> {
  foldedNames: string;
  /** The folded words of its town and its municipality. */
  localityWords: string | null;
  prominence: number;
}

/** Builds a query for the `PlaceRow` of each `place_id` that `idQuery` selects. */
export function buildPlaceRowQuery(idQuery: string): string {
  // CROSS JOIN fixes the join order in SQLite.
  return `
    SELECT CAST(places.id AS TEXT) AS id, places.name, folded_names AS foldedNames, category, prominence,
      lat / ${UNITS_PER_DEGREE}.0 AS lat, lon / ${UNITS_PER_DEGREE}.0 AS lon,
      elevation_m AS elevationM, extent_m AS extentM, trail_id AS trailId,
      localities.name AS locality, folded_words AS localityWords
    FROM (${idQuery}) AS selected
    CROSS JOIN places ON places.id = selected.place_id
    LEFT JOIN localities ON localities.id = locality_id`;
}

export function toPlace({
  id,
  name,
  category,
  lat,
  lon,
  locality,
  elevationM,
  extentM,
  trailId,
}: PlaceRow): Place {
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
