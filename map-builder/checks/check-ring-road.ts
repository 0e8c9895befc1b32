import type { Router, RoutingContext } from '@/core/routing/route';
import { MAJOR_TOWNS } from './check-towns';

type TownName = keyof typeof MAJOR_TOWNS;

/** Approximate distances along road 1. */
const RING_ROAD_LEGS: [from: TownName, to: TownName, distanceKm: number][] = [
  ['Reykjavík', 'Borgarnes', 76],
  ['Borgarnes', 'Blönduós', 169],
  ['Blönduós', 'Akureyri', 144],
  ['Akureyri', 'Egilsstaðir', 248],
  ['Egilsstaðir', 'Höfn', 255],
  ['Höfn', 'Vík', 272],
  ['Vík', 'Selfoss', 129],
  ['Selfoss', 'Reykjavík', 58],
];

/** A ring with one gap is still connected, so a gap shows as a detour. */
const MAX_DETOUR_FACTOR = 1.2;
const MAX_UNREACHED_DISTANCE_M = 3000;

const SUMMER_CAR_TRIP: RoutingContext = {
  vehicle: 'car',
  allowFRoads: false,
  allowTracks: false,
  avoidFords: false,
  roadStatuses: null,
  timeMs: Date.UTC(2026, 6, 15),
};

function findLegFault(
  router: Pick<Router, 'findRoute'>,
  from: TownName,
  to: TownName,
  expectedKm: number,
): string | null {
  const result = router.findRoute({ ...SUMMER_CAR_TRIP, waypoints: [MAJOR_TOWNS[from], MAJOR_TOWNS[to]] });
  if (result.status !== 'found') return 'there is no route';
  const { warnings, distanceM } = result.route;
  if (
    warnings.some(
      (warning) => warning.type === 'waypointNotReached' && warning.distanceM > MAX_UNREACHED_DISTANCE_M,
    )
  )
    return 'the route does not reach both towns';
  const distanceKm = Math.round(distanceM / 1000);
  return distanceKm > expectedKm * MAX_DETOUR_FACTOR
    ? `expected about ${expectedKm} km, got ${distanceKm} km`
    : null;
}

/** Drives each leg in both directions, and returns a description of each broken one. */
export function checkRingRoad(router: Pick<Router, 'findRoute'>): string[] {
  return RING_ROAD_LEGS.flatMap(([from, to, distanceKm]) => {
    const fault = findLegFault(router, from, to, distanceKm) ?? findLegFault(router, to, from, distanceKm);
    return fault ? [`the Ring Road is broken between ${from} and ${to}: ${fault}`] : [];
  });
}
