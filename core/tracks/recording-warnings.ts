import type { LocationState } from '@/core/location/location-service';
import { getNewestFixTimeMs } from './fix-journal';
import type { Recording } from './recording';

export type BackgroundLimitation = 'backgroundLocation' | 'notifications' | 'backgroundTask';

const FIX_TIMEOUT_MS = 60_000;
const BACKGROUND_START_TIMEOUT_MS = 5000;

/** True when no fix of usable accuracy has arrived for a minute. */
export function isSignalLost({ status, intervals, journal }: Recording, nowMs: number): boolean {
  const lastActivityMs = Math.max(intervals.at(-1)!.startMs, getNewestFixTimeMs(journal));
  return status === 'recording' && nowMs - lastActivityMs >= FIX_TIMEOUT_MS;
}

/** Why recording would stop with the screen off; null when it would continue. */
export function getBackgroundLimitation(
  { status, intervals }: Recording,
  { permissions, isBackgroundActive }: LocationState,
  nowMs: number,
): BackgroundLimitation | null {
  if (status === 'paused' || isBackgroundActive) return null;
  if (permissions.backgroundLocation !== 'granted') return 'backgroundLocation';
  if (permissions.notifications !== 'granted') return 'notifications';
  return nowMs - intervals.at(-1)!.startMs > BACKGROUND_START_TIMEOUT_MS ? 'backgroundTask' : null;
}
