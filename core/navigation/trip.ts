import { z } from 'zod';
import type { Coordinate } from '@/core/geo/lat-lon';
import { findVertexIndex, getCoordinateAt, measureLine, type MeasuredLine } from '@/core/geo/measured-line';
import { pointSchema, waypointSchema, type Waypoint } from '@/core/planner/waypoints';
import { VEHICLES, type Maneuver, type Route, type RouteOptions } from '@/core/routing/route';
import { OFF_ROUTE_DISTANCE_M } from './match-progress';

/** The route that is being navigated. */
export interface Trip {
  route: Route;
  line: MeasuredLine;
  options: RouteOptions;
  /** The planned start. Null after a re-route or a resume, which start from the user's position. */
  start: Waypoint | null;
  /** The end of each leg: the via points, then the destination. */
  stops: Waypoint[];
}

export const remainingTripSchema = z.object({
  origin: pointSchema,
  stops: z.array(waypointSchema).min(1),
  options: z.object({
    vehicle: z.enum(VEHICLES),
    allowFRoads: z.boolean(),
    allowTracks: z.boolean(),
    avoidFords: z.boolean(),
  }),
  totalDistanceM: z.number().default(0),
});

/** What is stored to resume after the app is killed. */
export type RemainingTrip = z.infer<typeof remainingTripSchema>;

export function createTrip(fields: Omit<Trip, 'line'>): Trip {
  return { ...fields, line: measureLine(fields.route.geometry) };
}

/** The index of the leg that contains `progressM`. A via point counts as visited from 50 m before it. */
export function getLegIndex({ route }: Trip, progressM: number): number {
  let legEndM = 0;
  for (let legIndex = 0; legIndex < route.legs.length - 1; legIndex++) {
    legEndM += route.legs[legIndex]!.distanceM;
    if (progressM < legEndM - OFF_ROUTE_DISTANCE_M) return legIndex;
  }
  return route.legs.length - 1;
}

export function getRemainingStops(trip: Trip, progressM: number): Waypoint[] {
  return trip.stops.slice(getLegIndex(trip, progressM));
}

/** The stop at which a `viaPoint` or `arrive` maneuver ends its leg. */
export function getManeuverStop({ route, stops }: Trip, maneuver: Maneuver): Waypoint | undefined {
  if (maneuver.type === 'arrive') return stops.at(-1);
  if (maneuver.type !== 'viaPoint') return undefined;
  return stops[route.maneuvers.filter(({ type }) => type === 'viaPoint').indexOf(maneuver)];
}

export function getRemainingGeometry({ line }: Trip, progressM: number, endM = line.distanceM): Coordinate[] {
  const vertices = line.coordinates.slice(
    findVertexIndex(line, progressM) + 1,
    findVertexIndex(line, endM) + 1,
  );
  return [getCoordinateAt(line, progressM), ...vertices, getCoordinateAt(line, endM)];
}
