import type { LatLon } from '@/core/geo/lat-lon';
import type { FindNearestRows, NearbyRow } from './nearest';
import type { Place } from './place';
import { toPlace } from './place-row';

const MAX_DISTANCE_M = 3000;
const PROMINENCE_PENALTY_PER_M = 0.015;
const NAMED_CANDIDATE_COUNT = 40;
const PROMINENT_CANDIDATE_COUNT = 5;

function getScore({ row, distanceM }: NearbyRow): number {
  return row.prominence - distanceM * PROMINENCE_PENALTY_PER_M;
}

/** The place that people name `point` after: the most prominent one nearby, less a penalty for distance. */
export async function findLandmark(findNearestRows: FindNearestRows, point: LatLon): Promise<Place | null> {
  const candidates = [
    ...(await findNearestRows('named', point, NAMED_CANDIDATE_COUNT)),
    ...(await findNearestRows('prominent', point, PROMINENT_CANDIDATE_COUNT)),
  ];
  const [best] = candidates
    .filter(({ distanceM }) => distanceM <= MAX_DISTANCE_M)
    .sort((first, second) => getScore(second) - getScore(first));
  return best ? toPlace(best.row) : null;
}
