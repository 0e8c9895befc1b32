import { z } from 'zod';
import type { MapData } from '@/core/map-data';
import type { PlaceIndex } from '@/core/places/place';
import { pointSchema } from './point-schema';

const searchQuerySchema = z.object({ search: z.string(), proximity: pointSchema.nullish() });
const nearestQuerySchema = z.object({ nearest: pointSchema });

async function loadPlaceIndex(mapData: MapData): Promise<PlaceIndex> {
  const placeIndex = await mapData.placeIndex.load();
  if (!placeIndex) throw new Error('The Base package has no place index');
  return placeIndex;
}

export async function answerSearchQuery(mapData: MapData, query: unknown): Promise<object> {
  const { search, proximity } = searchQuerySchema.parse(query);
  const placeIndex = await loadPlaceIndex(mapData);
  const places = await placeIndex.searchPlaces(search, { proximity: proximity ?? undefined });
  return {
    results: places.map(({ name, type, locality, lat, lon }) => ({ name, type, locality, lat, lon })),
  };
}

export async function answerNearestQuery(mapData: MapData, query: unknown): Promise<object> {
  const point = nearestQuerySchema.parse(query).nearest;
  const placeIndex = await loadPlaceIndex(mapData);
  const nearest = await placeIndex.findNearestPlace(point);
  if (!nearest) throw new Error('The place index has no named place');
  return { name: nearest.place.name, type: nearest.place.type, distanceM: Math.round(nearest.distanceM) };
}
