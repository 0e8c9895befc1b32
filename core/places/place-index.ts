import type { SqlConnection } from '@/core/adapters';
import type { PlaceIndex } from './place';

// SKELETON
export async function openPlaceIndex(_connection: SqlConnection): Promise<PlaceIndex> {
  throw new Error('Not implemented');
}
