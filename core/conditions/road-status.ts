export type RoadStatusCode = 'open' | 'difficult' | 'closed' | 'impassable' | 'unknown';

export interface RoadStatus {
  /** The base id; see `toBaseSegmentId`. */
  segmentId: string;
  status: RoadStatusCode;
  isMountainVehiclesOnly: boolean;
  /** The road authority does not plough the segment. */
  isUnploughed: boolean;
}

/** Statuses by base segment id. A refresh creates a new map, so identity can key a cache. */
export type RoadStatusMap = ReadonlyMap<string, RoadStatus>;

/** Removes the last four digits of Vegagerðin's `IdButur`, a version that changes a few times a year. */
export function toBaseSegmentId(idButur: number): string {
  return String(Math.floor(idButur / 10_000));
}
