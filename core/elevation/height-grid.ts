import type { FileSystem } from '@/core/adapters';
import type { Coordinate } from '@/core/geo/lat-lon';

export interface HeightGrid {
  /** Heights above sea level; 0 at sea and outside the grid. */
  sampleElevations(coordinates: Coordinate[]): Promise<number[]>;
}

// SKELETON
export async function openHeightGrid(_fileSystem: FileSystem, _path: string): Promise<HeightGrid> {
  throw new Error('Not implemented');
}
