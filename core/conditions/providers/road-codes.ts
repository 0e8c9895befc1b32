import type { RoadStatusCode } from '@/core/conditions/road-status';

export const CLOSED_CODE = 'LOKAD';
export const DRIVING_BAN_CODE = 'ALLUR_AKSTUR_BANN';
export const MOUNTAIN_VEHICLES_CODE = 'FAERT_FJALLABILUM';
export const UNPLOUGHED_CODE = 'EKKI_MOKAD';

/** Statuses by `AstandYfirbord`. */
const SURFACE_STATUSES = new Map<string, RoadStatusCode>([
  ['GREIDFAERT', 'open'],
  ['HALKUBLETTIR', 'difficult'],
  ['HALKA', 'difficult'],
  ['FLUGHALT', 'difficult'],
  ['KRAP', 'difficult'],
  ['SNJOTHEKJA', 'difficult'],
  ['THAEFINGUR', 'difficult'],
  ['THUNGFAERT', 'difficult'],
  [MOUNTAIN_VEHICLES_CODE, 'difficult'],
  ['OFAERT_VEDUR', 'impassable'],
  ['OFAERT_ANNAD', 'impassable'],
  [CLOSED_CODE, 'closed'],
]);

/** The status of a clear surface, by `AstandVidbotaruppl`. */
const CLEAR_SURFACE_STATUSES = new Map<string, RoadStatusCode>([
  ['', 'open'],
  ['OTHEKKT', 'open'],
  ['ELJAGANGUR', 'open'],
  ['SNJOKOMA', 'open'],
  ['SKAFRENNINGUR', 'open'],
  ['THOKA', 'open'],
  ['MOKSTUR', 'open'],
  ['OSLETTUR_VEGUR', 'open'],
  ['STEINKAST', 'open'],
  ['STORHRID', 'difficult'],
  ['OVEDUR', 'difficult'],
  ['SANDBYLUR', 'difficult'],
  [MOUNTAIN_VEHICLES_CODE, 'difficult'],
]);

/** `additionalCode` is empty when there is none. A code that is not listed never gives `open`. */
export function parseRoadStatus(surfaceCode: string, additionalCode: string): RoadStatusCode {
  if (additionalCode === DRIVING_BAN_CODE) return 'closed';
  const status = SURFACE_STATUSES.get(surfaceCode);
  return (status === 'open' ? CLEAR_SURFACE_STATUSES.get(additionalCode) : status) ?? 'unknown';
}
