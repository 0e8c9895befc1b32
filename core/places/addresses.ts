import type { SqlConnection } from '@/core/adapters';
import type { LatLon } from '@/core/geo/lat-lon';
import { UNITS_PER_DEGREE } from './index-format';
import type { PlaceRow } from './place-row';

const ADDRESS_QUERY = `
  SELECT streets.key AS streetIndex, house_letter AS letter,
    lat / ${UNITS_PER_DEGREE}.0 AS lat, lon / ${UNITS_PER_DEGREE}.0 AS lon
  FROM json_each(?) AS streets CROSS JOIN addresses ON place_id = streets.value AND house_number = ?`;

interface AddressMatch {
  row: PlaceRow;
  /** An index into the `streets` that were searched. */
  streetIndex: number;
  letter: string;
}

/** An address has the id of its street, followed by its house number: `1234:12B`. */
export function parsePlaceId(placeId: string): { rowId: number; houseNumber: number | null } | null {
  const match = /^(\d+)(?::(\d+).*)?$/.exec(placeId);
  return match && { rowId: Number(match[1]), houseNumber: match[2] ? Number(match[2]) : null };
}

/** The houses with `houseNumber`, with any letter, on each of `streets`. */
export async function findAddresses(
  connection: SqlConnection,
  streets: PlaceRow[],
  houseNumber: number,
): Promise<AddressMatch[]> {
  const houses = await connection.queryRows<Omit<AddressMatch, 'row'> & LatLon>(ADDRESS_QUERY, [
    JSON.stringify(streets.map((street) => Number(street.id))),
    houseNumber,
  ]);
  return houses.map(({ streetIndex, letter, lat, lon }) => {
    const street = streets[streetIndex]!;
    const label = `${houseNumber}${letter}`;
    const identity = { id: `${street.id}:${label}`, name: `${street.name} ${label}` };
    const row: PlaceRow = {
      ...street,
      ...identity,
      category: 'address',
      lat,
      lon,
      elevationM: null,
      extentM: 0,
    };
    return { row, streetIndex, letter };
  });
}
