import type { MapData } from '@/core/map-data';

// SKELETON
export async function answerSearchQuery(_mapData: MapData, _query: unknown): Promise<object> {
  throw new Error('Not implemented');
}
export async function answerNearestQuery(_mapData: MapData, _query: unknown): Promise<object> {
  throw new Error('Not implemented');
}
