import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { PlaceIndex } from '@/core/places/place';

export const MAJOR_TOWNS = {
  Reykjavík: { lat: 64.146, lon: -21.942 },
  Kópavogur: { lat: 64.111, lon: -21.905 },
  Hafnarfjörður: { lat: 64.07, lon: -21.958 },
  Borgarnes: { lat: 64.543, lon: -21.912 },
  Ísafjörður: { lat: 66.073, lon: -23.12 },
  Blönduós: { lat: 65.66, lon: -20.281 },
  Akureyri: { lat: 65.683, lon: -18.091 },
  Egilsstaðir: { lat: 65.262, lon: -14.404 },
  Höfn: { lat: 64.253, lon: -15.208 },
  Vík: { lat: 63.419, lon: -19.006 },
  Selfoss: { lat: 63.937, lon: -21.003 },
} satisfies Record<string, LatLon>;

const MAX_OFFSET_M = 5000;

/** Returns a description of each failure. */
export async function checkTowns(placeIndex: Pick<PlaceIndex, 'searchPlaces'>): Promise<string[]> {
  const failures: string[] = [];
  for (const [name, position] of Object.entries(MAJOR_TOWNS)) {
    const places = await placeIndex.searchPlaces(name, { proximity: position });
    if (!places.some((place) => place.type === 'town' && getDistanceM(place, position) <= MAX_OFFSET_M))
      failures.push(`the town ${name} is missing from the place index`);
  }
  return failures;
}
