import type { ElevationProfile } from '@/core/elevation/elevation-profile';
import type { LatLon } from '@/core/geo/lat-lon';
import type { Route, RouteOptions } from '@/core/routing/route';

export interface PlanWaypoint extends LatLon {
  label: string;
}

/** A plan that has not been saved. */
export interface PlanDraft
  extends RouteOptions, Pick<Route, 'geometry' | 'distanceM' | 'durationS' | 'legs' | 'hazards'> {
  name: string;
  waypoints: PlanWaypoint[];
  /** Null, like `descentM` and `profile`, when the plan was made without the Detailed map. */
  ascentM: number | null;
  descentM: number | null;
  profile: ElevationProfile | null;
  /** True when the route was found on a sample map. */
  isSample: boolean;
}

export interface RoutePlan extends PlanDraft {
  id: string;
  createdAtMs: number;
}

interface PlanInputs extends Pick<PlanDraft, 'name' | 'waypoints' | 'profile' | 'isSample'> {
  options: RouteOptions;
  route: Route;
}

export function createPlanDraft({
  name,
  waypoints,
  options,
  route,
  profile,
  isSample,
}: PlanInputs): PlanDraft {
  return {
    name,
    waypoints: waypoints.map(({ lat, lon, label }) => ({ lat, lon, label })),
    vehicle: options.vehicle,
    allowFRoads: options.allowFRoads,
    allowTracks: options.allowTracks,
    avoidFords: options.avoidFords,
    geometry: route.geometry,
    distanceM: Math.round(route.distanceM),
    durationS: Math.round(route.durationS),
    legs: route.legs,
    hazards: route.hazards,
    ascentM: profile?.ascentM ?? null,
    descentM: profile?.descentM ?? null,
    profile,
    isSample,
  };
}
