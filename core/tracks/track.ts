import type { LatLon } from '@/core/geo/lat-lon';

/** The part of a fix that a track stores. */
export interface TrackFix extends LatLon {
  timeMs: number;
  elevationM: number | null;
  accuracyM: number | null;
  speedMs: number | null;
}

/** A fix that passed the noise filter. */
export interface TrackPoint extends TrackFix {
  pointIndex: number;
  /** No line is drawn, and no distance is counted, between segments. */
  segmentIndex: number;
  distanceFromStartM: number;
}

export interface TrackTotals {
  distanceM: number;
  /** Excludes pauses, and the time for which the app was not running. */
  durationS: number;
  gainM: number;
  lossM: number;
  pointCount: number;
}

/** A saved track. The open track is a `Recording`. */
export interface Track extends TrackTotals {
  id: string;
  name: string;
  startedAtMs: number;
  endedAtMs: number;
}

export function getAverageSpeedKmh({ distanceM, durationS }: TrackTotals): number {
  return durationS > 0 ? (distanceM / durationS) * 3.6 : 0;
}
