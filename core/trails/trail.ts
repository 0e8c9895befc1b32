import type { ElevationProfile } from '@/core/elevation/elevation-profile';
import type { Coordinate, LatLon } from '@/core/geo/lat-lon';

/** In display order: the Highlands, then clockwise around the coast. */
export const REGION_IDS = [
  'highlands',
  'south',
  'reykjanes',
  'capital',
  'west',
  'westfjords',
  'north',
  'east',
] as const;
export type RegionId = (typeof REGION_IDS)[number];

/** What a list shows of a trail. The figures of a trail that is not a loop are for one direction. */
export interface TrailListItem {
  id: string;
  name: string;
  /** The names of the duplicates that were merged into this trail. */
  otherNames: string[];
  region: RegionId;
  lengthM: number;
  ascentM: number;
  descentM: number;
  walkMinutes: number;
  isLoop: boolean;
  /** The sources hold more of the trail, beyond a gap. */
  isPartial: boolean;
  trailhead: LatLon;
  startName: string | null;
  endName: string | null;
  hutCount: number;
  fordCount: number;
  thumbnailPath: string;
}

export interface TrailWaypoint {
  type: 'hut' | 'shelter' | 'ford';
  /** A ford has the name of its river. */
  name: string | null;
  distanceFromStartM: number;
  distanceFromTrailM: number;
}

export interface Trail extends TrailListItem {
  geometry: Coordinate[];
  profile: ElevationProfile;
  /** In walking order. */
  waypoints: TrailWaypoint[];
}

const TIME_STEP_MINUTES = 5;

/** Rounded up, because the estimate is not accurate to the minute. */
export function getRoundedWalkingTimeS({ walkMinutes }: TrailListItem): number {
  return Math.ceil(walkMinutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES * 60;
}
