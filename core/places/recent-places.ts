import { z } from 'zod';
import type { KeyValueStore } from '@/core/adapters';
import { getDistanceM } from '@/core/geo/measure';
import { createStoredValue, type StoredValue } from '@/core/storage/stored-value';
import { createCoordinatesPlace } from './coordinates-place';
import { PLACE_CATEGORIES, PLACE_TYPES, type Place, type PlaceIndex } from './place';

export const MAX_RECENT_PLACE_COUNT = 10;

/** How far a point can move between two versions of the map and still be the same place. */
const MAX_DISPLACEMENT_M = 500;

const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  category: z.enum(PLACE_CATEGORIES),
  lat: z.number(),
  lon: z.number(),
  locality: z.string().nullable(),
  elevationM: z.number().nullable(),
  extentM: z.number(),
  trailId: z.string().nullable(),
});

/** Ids change with each version of the map, so identity is the name, the type and the position. */
function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.name === second.name &&
    first.type === second.type &&
    getDistanceM(first, second) <= MAX_DISPLACEMENT_M + first.extentM / 2
  );
}

export function createRecentPlacesStorage(keyValueStore: KeyValueStore): StoredValue<Place[]> {
  return createStoredValue(keyValueStore, 'search.recentPlaces', z.array(placeSchema));
}

export function addRecentPlace(recentPlaces: Place[], place: Place): Place[] {
  const otherPlaces = recentPlaces.filter((recentPlace) => !isSamePlace(recentPlace, place));
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}

/** Finds a stored place in the installed map. A place that the map no longer has becomes its coordinates. */
export async function resolveRecentPlace(placeIndex: PlaceIndex, recentPlace: Place): Promise<Place> {
  const placeWithSameId = await placeIndex.getPlace(recentPlace.id);
  if (placeWithSameId && isSamePlace(recentPlace, placeWithSameId)) return placeWithSameId;
  const namesakes = await placeIndex.searchPlaces(recentPlace.name, { proximity: recentPlace });
  return namesakes.find((place) => isSamePlace(recentPlace, place)) ?? createCoordinatesPlace(recentPlace);
}
