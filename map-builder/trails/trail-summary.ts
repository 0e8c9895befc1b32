import type { LatLon } from '@/core/geo/lat-lon';

/** Written by the `trails` stage as a JSON array, and read by the `places` stage. */
export const TRAIL_SUMMARIES_FILE = 'trail-summaries.json';

/** The point is the trail's midpoint. */
export interface TrailSummary extends LatLon {
  trailId: string;
  name: string;
  lengthM: number;
}
