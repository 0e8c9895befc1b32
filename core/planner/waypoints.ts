import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { PlanWaypoint } from '@/core/plans/route-plan';
import { MAX_VIA_POINT_COUNT } from '@/core/routing/route';

export type Waypoint = PlanWaypoint;

/** A row of the planner: a fixed point, the user's position at the time of routing, or null while unset. */
export type WaypointInput = Waypoint | 'position' | null;

export type WaypointAction =
  | { type: 'set' | 'insert'; index: number; waypoint: WaypointInput }
  | { type: 'addVia'; waypoint: Waypoint }
  | { type: 'remove'; index: number }
  | { type: 'move'; fromIndex: number; toIndex: number }
  | { type: 'reverse' | 'clear' };

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export const waypointSchema = pointSchema.extend({ label: z.string() });
export const waypointInputsSchema = z.array(waypointSchema.or(z.literal('position')).nullable()).min(2);

export const INITIAL_WAYPOINTS: WaypointInput[] = ['position', null];

export function canAddViaPoint(waypoints: WaypointInput[]): boolean {
  return waypoints.length < MAX_VIA_POINT_COUNT + 2;
}

export function resolveWaypoints(waypoints: WaypointInput[], position: Waypoint | null): (Waypoint | null)[] {
  return waypoints.map((waypoint) => (waypoint === 'position' ? position : waypoint));
}

/** Cheapest insertion: the index at which `point` adds the least straight-line distance. */
function findInsertionIndex(points: (LatLon | null)[], point: LatLon): number {
  const detoursM = points.slice(1).map((to, index) => {
    const from = points[index];
    if (!from || !to) return Infinity;
    return getDistanceM(from, point) + getDistanceM(point, to) - getDistanceM(from, to);
  });
  return detoursM.lastIndexOf(Math.min(...detoursM)) + 1;
}

function insertWaypoint(waypoints: WaypointInput[], index: number, waypoint: WaypointInput): WaypointInput[] {
  if (!canAddViaPoint(waypoints)) return waypoints;
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)];
}

/** The result always has a start row and a destination row. */
export function reduceWaypoints(
  waypoints: WaypointInput[],
  action: WaypointAction,
  position: Waypoint | null = null,
): WaypointInput[] {
  switch (action.type) {
    case 'set':
      return waypoints.map((waypoint, index) => (index === action.index ? action.waypoint : waypoint));
    case 'insert':
      return insertWaypoint(waypoints, action.index, action.waypoint);
    case 'addVia': {
      const index = findInsertionIndex(resolveWaypoints(waypoints, position), action.waypoint);
      return insertWaypoint(waypoints, index, action.waypoint);
    }
    case 'remove':
      return waypoints.length > 2
        ? waypoints.filter((_, index) => index !== action.index)
        : reduceWaypoints(waypoints, { type: 'set', index: action.index, waypoint: null });
    case 'move': {
      const otherWaypoints = waypoints.filter((_, index) => index !== action.fromIndex);
      return insertWaypoint(otherWaypoints, action.toIndex, waypoints[action.fromIndex] ?? null);
    }
    case 'reverse':
      return [...waypoints].reverse();
    case 'clear':
      return INITIAL_WAYPOINTS;
  }
}

export function getWaypointRole(index: number, waypointCount: number): 'start' | 'via' | 'destination' {
  if (index === 0) return 'start';
  return index === waypointCount - 1 ? 'destination' : 'via';
}

/** Joins the names with arrows, which need no Icelandic case ending. A round trip names its furthest point. */
export function getDefaultPlanName(waypoints: Waypoint[]): string {
  const start = waypoints[0]!;
  const destination = waypoints.at(-1)!;
  const furthestViaPoint = maxBy(waypoints.slice(1, -1), (waypoint) => getDistanceM(start, waypoint));
  return furthestViaPoint && start.label === destination.label
    ? `${start.label} → ${furthestViaPoint.label} → ${destination.label}`
    : `${start.label} → ${destination.label}`;
}
