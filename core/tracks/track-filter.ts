import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import {
  countElevation,
  getSmoothingWeight,
  INITIAL_ELEVATION_FILTER,
  smoothElevation,
  type ElevationFilter,
} from './elevation-filter';
import type { TrackFix, TrackPoint } from './track';

/** The state of the noise filter after a fix. It is stored as JSON in a recording's checkpoint. */
export interface TrackFilter {
  /** The last two fixes that were not outliers. */
  lastFix: TrackFix;
  secondLastFix: TrackFix | null;
  /** The moving average of how far a fix lies from the straight path between its neighbours. */
  jitterM: number;
  /** The last kept point, which carries the distance and the point count. */
  lastPoint: TrackPoint;
  /** Set when the preceding fix was an implausible jump. */
  outlier: TrackFix | null;
  /** Two moving averages of the position. Their separation is the speed times the difference of their time constants. */
  fastAverage: LatLon;
  slowAverage: LatLon;
  elevation: ElevationFilter;
}

const FAST_TIME_CONSTANT_S = 3;
const SLOW_TIME_CONSTANT_S = 10;
/** The least noise assumed, whatever accuracy a fix claims. */
const MIN_NOISE_M = 5;
/** In multiples of the noise. At the least noise, this separation of the averages is 0.5 m/s. */
const MOVING_SEPARATION = 0.7;
/** In multiples of the noise: how far a receiver that is standing still can appear to wander. */
const STATIONARY_RADIUS = 4;
const MAX_STATIONARY_RADIUS_M = 100;
const MAX_SPEED_MS = 100;
const JITTER_WEIGHT = 0.1;
/** Over a longer span, a deviation from the straight path is a real bend. */
const MAX_JITTER_SPAN_MS = 4000;
/** A step of this many times the jitter is lengthened only a few percent by it. */
const NOISE_PER_JITTER = 9;
const MAX_JITTER_NOISE_M = 25;

function getReportedNoiseM({ accuracyM }: TrackFix): number {
  return Math.max(MIN_NOISE_M, accuracyM ?? 0);
}

function isReachable(from: TrackFix, to: TrackFix): boolean {
  const elapsedS = (to.timeMs - from.timeMs) / 1000;
  return getDistanceM(from, to) <= MAX_SPEED_MS * elapsedS + getReportedNoiseM(from) + getReportedNoiseM(to);
}

function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

function updateJitter({ secondLastFix, lastFix, jitterM }: TrackFilter, fix: TrackFix): number {
  if (!secondLastFix || fix.timeMs - secondLastFix.timeMs > MAX_JITTER_SPAN_MS) return jitterM;
  const fraction = (lastFix.timeMs - secondLastFix.timeMs) / (fix.timeMs - secondLastFix.timeMs);
  const deviationM = getDistanceM(lastFix, interpolatePosition(secondLastFix, fix, fraction));
  return jitterM + (deviationM - jitterM) * JITTER_WEIGHT;
}

/** Keeps `fix` as the first point of a new segment. `filter` is null before a track's first fix. */
export function startSegment(filter: TrackFilter | null, fix: TrackFix): TrackFilter {
  const position = { lat: fix.lat, lon: fix.lon };
  const elevation = { ...(filter?.elevation ?? INITIAL_ELEVATION_FILTER), sampleCount: 0 };
  return {
    lastFix: fix,
    secondLastFix: null,
    jitterM: 0,
    lastPoint: {
      ...fix,
      pointIndex: filter ? filter.lastPoint.pointIndex + 1 : 0,
      segmentIndex: filter ? filter.lastPoint.segmentIndex + 1 : 0,
      distanceFromStartM: filter?.lastPoint.distanceFromStartM ?? 0,
    },
    outlier: null,
    fastAverage: position,
    slowAverage: position,
    elevation: smoothElevation(elevation, fix.elevationM, 0),
  };
}

/** Filters the next fix of a segment. The fix was kept if the result has a new `lastPoint`. */
export function continueSegment(filter: TrackFilter, fix: TrackFix): TrackFilter {
  if (!isReachable(filter.lastFix, fix)) {
    // Two fixes that agree mean that the earlier position was the wrong one.
    const isConfirmed = filter.outlier !== null && isReachable(filter.outlier, fix);
    return isConfirmed ? startSegment(filter, fix) : { ...filter, outlier: fix };
  }

  const { lastPoint } = filter;
  const elapsedS = (fix.timeMs - filter.lastFix.timeMs) / 1000;
  const fastAverage = interpolatePosition(
    filter.fastAverage,
    fix,
    getSmoothingWeight(elapsedS, FAST_TIME_CONSTANT_S),
  );
  const slowAverage = interpolatePosition(
    filter.slowAverage,
    fix,
    getSmoothingWeight(elapsedS, SLOW_TIME_CONSTANT_S),
  );
  const elevation = smoothElevation(filter.elevation, fix.elevationM, elapsedS);
  const jitterM = updateJitter(filter, fix);
  const next = {
    lastFix: fix,
    secondLastFix: filter.lastFix,
    jitterM,
    lastPoint,
    outlier: null,
    fastAverage,
    slowAverage,
    elevation,
  };

  const noiseM = Math.max(getReportedNoiseM(fix), Math.min(MAX_JITTER_NOISE_M, jitterM * NOISE_PER_JITTER));
  const isMoving = getDistanceM(fastAverage, slowAverage) >= noiseM * MOVING_SEPARATION;
  const minStepM = isMoving ? noiseM : Math.min(MAX_STATIONARY_RADIUS_M, noiseM * STATIONARY_RADIUS);
  const stepM = getDistanceM(lastPoint, fix);
  if (stepM < minStepM) return next;

  const point: TrackPoint = {
    ...fix,
    pointIndex: lastPoint.pointIndex + 1,
    segmentIndex: lastPoint.segmentIndex,
    distanceFromStartM: lastPoint.distanceFromStartM + stepM,
  };
  return { ...next, lastPoint: point, elevation: countElevation(elevation) };
}
