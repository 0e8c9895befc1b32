import type { Trail, TrailWaypoint } from './trail';

/** More markers than this would hide the line on a small map. */
const MAX_MARKER_COUNT = 10;

export interface TrailStop extends Omit<TrailWaypoint, 'type'> {
  /** Two when a hut stands at an end of the trail. */
  types: (TrailWaypoint['type'] | 'trailhead' | 'end')[];
}

/** The trail's ends, huts and fords in walking order. A hut that names an end is one stop with that end. */
export function listTrailStops({ waypoints, startName, endName, lengthM }: Trail): TrailStop[] {
  const stops = waypoints.map(({ type, ...waypoint }): TrailStop => ({ ...waypoint, types: [type] }));
  const trailhead: TrailStop = {
    types: ['trailhead'],
    name: startName,
    distanceFromStartM: 0,
    distanceFromTrailM: 0,
  };
  const end: TrailStop = {
    types: ['end'],
    name: endName,
    distanceFromStartM: lengthM,
    distanceFromTrailM: 0,
  };
  if (startName && stops[0]?.name === startName) trailhead.types.push(...stops.shift()!.types);
  if (endName && stops.at(-1)?.name === endName) end.types.push(...stops.pop()!.types);
  return [trailhead, ...stops, end];
}

/** The waypoints to mark on the map and the profile. Where there are many, unnamed ones are only listed. */
export function selectMarkedWaypoints(waypoints: TrailWaypoint[]): TrailWaypoint[] {
  return waypoints.length > MAX_MARKER_COUNT ? waypoints.filter(({ name }) => name !== null) : waypoints;
}
