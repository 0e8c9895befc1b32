import type { LatLon } from '@/core/geo/lat-lon';
import { APPROACH_DISTANCE_RATIO, createNetworkFilter, REACHED_RADIUS_M } from './endpoints';
import type { Graph } from './graph';
import type { RouteOptions, Vehicle } from './route';
import { snapToEdge } from './snapping';
import { getNetworkBit, type AccessOptions } from './vehicles';

/** Smallest first. */
const TOGGLE_CHANGES: Partial<RouteOptions>[] = [
  {},
  { allowFRoads: true },
  { allowTracks: true },
  { allowFRoads: true, allowTracks: true },
];

/**
 * The smallest change of options whose network reaches `waypoint`, or at least comes several times nearer.
 * Walking is proposed only when no drive does. Null when nothing does, as on a private road or a glacier.
 */
export function findRequiredOptions(
  graph: Graph,
  waypoint: LatLon,
  options: AccessOptions,
): Partial<RouteOptions> | null {
  function measureGapM(change: Partial<RouteOptions>, radiusM: number): number {
    const isInNetwork = createNetworkFilter(graph, getNetworkBit({ ...options, ...change }));
    return snapToEdge(graph, waypoint, radiusM, isInNetwork)?.distanceM ?? Infinity;
  }

  let gapM = measureGapM({}, Infinity);
  const vehicleGroups: Vehicle[][] =
    options.vehicle === 'foot' ? [['foot']] : [[options.vehicle, '4x4'], ['foot']];
  for (const vehicles of vehicleGroups) {
    const changes = vehicles.flatMap((vehicle) =>
      TOGGLE_CHANGES.map((toggles) => (vehicle === options.vehicle ? toggles : { vehicle, ...toggles })),
    );
    let bestChange: Partial<RouteOptions> | null = null;
    for (const change of changes) {
      if (gapM <= REACHED_RADIUS_M) break;
      const changedGapM = measureGapM(change, Math.max(REACHED_RADIUS_M, gapM / APPROACH_DISTANCE_RATIO));
      if (changedGapM === Infinity) continue;
      gapM = changedGapM;
      bestChange = change;
    }
    if (bestChange) return bestChange;
  }
  return null;
}
