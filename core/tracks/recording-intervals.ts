import { sumBy } from 'es-toolkit/math';

/** A stretch of time in which fixes are recorded. Each starts a new segment. */
export interface RecordingInterval {
  startMs: number;
  /** Null while the interval is running. */
  endMs: number | null;
  /** True when the gap before it was a kill or a suspension rather than the user's pause. */
  followsInterruption: boolean;
}

/** The system can restart the background task between two batches, which must not split the track. */
const MAX_MERGED_GAP_MS = 3000;

export function findInterval(intervals: RecordingInterval[], timeMs: number): RecordingInterval | undefined {
  return intervals.find(({ startMs, endMs }) => timeMs >= startMs && timeMs <= (endMs ?? Infinity));
}

export function closeLastInterval(intervals: RecordingInterval[], endMs: number): RecordingInterval[] {
  const last = intervals.at(-1)!;
  return [...intervals.slice(0, -1), { ...last, endMs: Math.max(last.startMs, endMs) }];
}

export function openInterval(
  intervals: RecordingInterval[],
  { startMs, followsInterruption }: Omit<RecordingInterval, 'endMs'>,
): RecordingInterval[] {
  const earliestStartMs = (intervals.at(-1)?.endMs ?? -Infinity) + 1;
  return [...intervals, { startMs: Math.max(startMs, earliestStartMs), endMs: null, followsInterruption }];
}

/** Narrows each interruption to exclude fixes that the system had buffered, and removes those that close up. */
export function narrowInterruptions(
  intervals: RecordingInterval[],
  fixTimesMs: number[],
): RecordingInterval[] {
  const narrowedIntervals: RecordingInterval[] = [];
  for (const interval of intervals) {
    const previous = narrowedIntervals.at(-1);
    if (!previous || !interval.followsInterruption) {
      narrowedIntervals.push(interval);
      continue;
    }
    const gapStartMs = previous.endMs!;
    const startMs = fixTimesMs.reduce(
      (earliestMs, timeMs) => (timeMs > gapStartMs ? Math.min(earliestMs, timeMs) : earliestMs),
      Infinity,
    );
    if (startMs - gapStartMs <= MAX_MERGED_GAP_MS)
      narrowedIntervals.splice(-1, 1, { ...previous, endMs: interval.endMs });
    else narrowedIntervals.push({ ...interval, startMs: Math.min(startMs, interval.startMs) });
  }
  return narrowedIntervals;
}

export function getTotalDurationS(intervals: RecordingInterval[], nowMs: number): number {
  return sumBy(intervals, ({ startMs, endMs }) => Math.max(0, (endMs ?? nowMs) - startMs)) / 1000;
}
