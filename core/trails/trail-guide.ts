import type { SqlConnection } from '@/core/adapters';

export interface TrailGuide {
  close(): Promise<void>;
}

// SKELETON
export async function openTrailGuide(_connection: SqlConnection): Promise<TrailGuide> {
  throw new Error('Not implemented');
}
