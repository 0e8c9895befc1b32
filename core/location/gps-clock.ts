import type { Adapters, Unsubscribe } from '@/core/adapters';
import type { LocationService } from './location-service';

/** The device's clock, corrected to the time of live fixes. Android dates fixes by GPS, however the clock is set. */
export interface GpsClock {
  getTimeMs(): number;
  /** `listener` receives the time of the fix that caused a correction, before subscribers receive that fix. */
  subscribeToCorrections(listener: (fixTimeMs: number) => void): Unsubscribe;
}

/** A smaller difference can be the latency of delivery. */
const MIN_CORRECTION_MS = 10_000;
/** Live fixes come each second with a steady latency, unlike cached or buffered ones. */
const MIN_LIVE_INTERVAL_MS = 800;
const MAX_LIVE_INTERVAL_MS = 5000;
const MAX_LATENCY_JITTER_MS = 300;

export function createGpsClock(
  deviceClock: Adapters['clock'],
  location: Pick<LocationService, 'store'>,
): GpsClock {
  const listeners = new Set<(fixTimeMs: number) => void>();
  let appliedOffsetMs = 0;
  let previousOffsetMs = 0;

  location.store.subscribe(({ fix }, { fix: previousFix }) => {
    if (!fix || fix === previousFix) return;
    const offsetMs = fix.timeMs - deviceClock.getTimeMs();
    const intervalMs = fix.timeMs - (previousFix?.timeMs ?? -Infinity);
    const isLive =
      intervalMs >= MIN_LIVE_INTERVAL_MS &&
      intervalMs <= MAX_LIVE_INTERVAL_MS &&
      Math.abs(offsetMs - previousOffsetMs) <= MAX_LATENCY_JITTER_MS;
    previousOffsetMs = offsetMs;
    if (!isLive || Math.abs(offsetMs - appliedOffsetMs) < MIN_CORRECTION_MS) return;
    appliedOffsetMs = offsetMs;
    listeners.forEach((listener) => listener(fix.timeMs));
  });

  return {
    getTimeMs: () => deviceClock.getTimeMs() + appliedOffsetMs,
    subscribeToCorrections(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
