import type { RawFix } from '@/core/adapters';
import { getGeoidHeightM } from './geoid';

/** A fix whose `altitudeM` is above sea level. */
export type Fix = Omit<RawFix, 'altitudeDatum'>;

export function normalizeFix({ altitudeDatum, ...fix }: RawFix): Fix {
  if (fix.altitudeM === null || altitudeDatum === 'seaLevel') return fix;
  const geoidHeightM = getGeoidHeightM(fix);
  return { ...fix, altitudeM: geoidHeightM === null ? null : fix.altitudeM - geoidHeightM };
}

const MAX_FRESH_FIX_AGE_MS = 60_000;
const MAX_ACCURACY_M = 50;
/** Below a slow walk the GPS course is noise. */
const MIN_COURSE_SPEED_MS = 0.8;

export function isFixStale(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timeMs > MAX_FRESH_FIX_AGE_MS;
}

/** Recording and navigation drop fixes that fail this test. An unknown accuracy passes. */
export function isFixAccurate(fix: Fix): boolean {
  return fix.accuracyM === null || fix.accuracyM <= MAX_ACCURACY_M;
}

/** The GPS course, or null when the speed is too low for it to be reliable. */
export function getReliableCourseDeg(fix: Fix): number | null {
  return (fix.speedMs ?? 0) >= MIN_COURSE_SPEED_MS ? fix.courseDeg : null;
}
