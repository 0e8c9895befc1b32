import { getDistanceM } from '@/core/geo/measure';
import { isFixAccurate, type Fix } from '@/core/location/fix';

export const GPS_TIMEOUT_MS = 15_000;
const CONFIRMATION_TIMEOUT_MS = 60_000;
/** 250 km/h */
const MAX_SPEED_MS = 70;
const NOISE_ALLOWANCE_M = 50;

export interface FixFilterState {
  /** The latest accepted fix. */
  fix: Fix | null;
  /** A fix that followed a gap or a jump. It is an outlier unless the next fix agrees with it. */
  unconfirmedFix: Fix | null;
}

function isContinuous(previous: Fix | null, fix: Fix, timeoutMs: number): previous is Fix {
  if (!previous) return false;
  const elapsedMs = fix.timeMs - previous.timeMs;
  return (
    elapsedMs <= timeoutMs &&
    getDistanceM(previous, fix) <= (MAX_SPEED_MS * elapsedMs) / 1000 + NOISE_ALLOWANCE_M
  );
}

function acceptFix(previous: Fix, fix: Fix): FixFilterState {
  const speedMs = fix.speedMs ?? (getDistanceM(previous, fix) * 1000) / (fix.timeMs - previous.timeMs);
  return { fix: { ...fix, speedMs }, unconfirmedFix: null };
}

/** Returns null for a fix that is inaccurate, late or repeated. */
export function filterFix(state: FixFilterState, fix: Fix): FixFilterState | null {
  const latestFix = state.unconfirmedFix ?? state.fix;
  if (!isFixAccurate(fix) || (latestFix && fix.timeMs <= latestFix.timeMs)) return null;
  if (!latestFix) return { fix, unconfirmedFix: null };
  if (isContinuous(state.fix, fix, GPS_TIMEOUT_MS)) return acceptFix(state.fix, fix);
  if (isContinuous(state.unconfirmedFix, fix, CONFIRMATION_TIMEOUT_MS))
    return acceptFix(state.unconfirmedFix, fix);
  return { fix: state.fix, unconfirmedFix: fix };
}
