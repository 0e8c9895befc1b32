import type { MapData } from '@/core/map-data';

// SKELETON
export async function answerRouteQuery(_mapData: MapData, _query: unknown): Promise<object> {
  throw new Error('Not implemented');
}
