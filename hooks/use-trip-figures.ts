import { getRemainingDistanceM, getRemainingDurationS } from '@/core/navigation/guidance';
import { MISSING_VALUE } from '@/locales/formatter';
import { useCurrentTime } from './use-current-time';
import { useGuidance, useSignalStatus } from './use-navigator';
import { useFormatter } from './use-strings';

interface TripFigures {
  arrivalTime: string;
  remainingTime: string;
  remainingDistance: string;
}

const KMH_PER_MS = 3.6;
const CLOCK_INTERVAL_MS = 10_000;

/** Selects formatted values, so that a fix re-renders the caller only when a figure changes. */
export function useTripFigures(): TripFigures | null {
  const { formatDistance, formatDuration, formatTime } = useFormatter();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  return useGuidance((state) => {
    const durationS = getRemainingDurationS(state);
    return {
      // The fix is newer than `nowMs` between clock ticks; ignoring it would make the minute flicker.
      arrivalTime: formatTime(Math.max(nowMs, state.fix?.timeMs ?? 0) + durationS * 1000),
      remainingTime: formatDuration(durationS),
      remainingDistance: formatDistance(getRemainingDistanceM(state)),
    };
  });
}

/** The speed in km/h, or a dash without a current fix. */
export function useSpeedText(): string {
  const { formatNumber } = useFormatter();
  const hasSignal = useSignalStatus() === 'available';
  const speedText = useGuidance(({ fix, trip }) =>
    fix && fix.speedMs !== null
      ? formatNumber(fix.speedMs * KMH_PER_MS, trip.options.vehicle === 'foot' ? 1 : 0)
      : null,
  );
  return hasSignal && speedText ? speedText : MISSING_VALUE;
}
