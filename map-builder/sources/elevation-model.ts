import type { Coordinate } from '@/core/geo/lat-lon';

export interface ElevationModel {
  /** Interpolated heights above sea level; 0 at sea and outside the raster. Any order and count of points. */
  sampleElevations(coordinates: Coordinate[]): Promise<number[]>;
}

// SKELETON
export async function openElevationModel(_sourcesDirectory: string): Promise<ElevationModel> {
  throw new Error('Not implemented');
}
