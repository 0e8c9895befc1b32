import { findInterval, type RecordingInterval } from './recording-intervals';
import type { TrackFix, TrackPoint } from './track';
import { continueSegment, startSegment, type TrackFilter } from './track-filter';

/** The filter's state after every fix up to `timeMs`. Older fixes can no longer be inserted. */
export interface Checkpoint {
  timeMs: number;
  filter: TrackFilter | null;
}

/**
 * The unfiltered fixes since a checkpoint. A late fix is inserted in time order and the journal is replayed,
 * so the result does not depend on the order of delivery.
 */
export interface FixJournal {
  checkpoint: Checkpoint;
  /** Ascending by time, without repeats. */
  fixes: TrackFix[];
  /** The points kept from `fixes`, and the filter's state after the last of them. */
  points: TrackPoint[];
  filter: TrackFilter | null;
}

export function createJournal(checkpoint: Checkpoint): FixJournal {
  return { checkpoint, fixes: [], points: [], filter: checkpoint.filter };
}

export function getNewestFixTimeMs({ fixes, checkpoint }: FixJournal): number {
  return fixes.at(-1)?.timeMs ?? checkpoint.timeMs;
}

/** The fixes that the journal lacks and can still take. `fixes` is ascending by time. */
export function selectNewFixes(journal: FixJournal, fixes: TrackFix[]): TrackFix[] {
  const knownTimesMs = new Set<number>();
  for (let index = journal.fixes.length - 1; index >= 0; index--) {
    const { timeMs } = journal.fixes[index]!;
    if (timeMs < (fixes[0]?.timeMs ?? Infinity)) break;
    knownTimesMs.add(timeMs);
  }
  return fixes.filter(
    ({ timeMs }, index) =>
      timeMs > journal.checkpoint.timeMs && timeMs !== fixes[index - 1]?.timeMs && !knownTimesMs.has(timeMs),
  );
}

function appendFixes(journal: FixJournal, fixes: TrackFix[], intervals: RecordingInterval[]): FixJournal {
  const keptPoints: TrackPoint[] = [];
  let { filter } = journal;
  for (const fix of fixes) {
    const intervalStartMs = findInterval(intervals, fix.timeMs)?.startMs ?? 0;
    const next =
      filter && filter.lastFix.timeMs >= intervalStartMs
        ? continueSegment(filter, fix)
        : startSegment(filter, fix);
    if (next.lastPoint !== filter?.lastPoint) keptPoints.push(next.lastPoint);
    filter = next;
  }
  return {
    checkpoint: journal.checkpoint,
    fixes: journal.fixes.concat(fixes),
    points: journal.points.concat(keptPoints),
    filter,
  };
}

/** `newFixes` comes from `selectNewFixes`. */
export function insertFixes(
  journal: FixJournal,
  newFixes: TrackFix[],
  intervals: RecordingInterval[],
): FixJournal {
  const isInOrder = (newFixes[0]?.timeMs ?? Infinity) > getNewestFixTimeMs(journal);
  if (isInOrder) return appendFixes(journal, newFixes, intervals);
  const fixes = journal.fixes.concat(newFixes).sort((first, second) => first.timeMs - second.timeMs);
  return appendFixes(createJournal(journal.checkpoint), fixes, intervals);
}

/** Moves the checkpoint forward until `retainedFixCount` fixes remain, and returns the points that became final. */
export function compactJournal(
  journal: FixJournal,
  retainedFixCount: number,
  intervals: RecordingInterval[],
): { journal: FixJournal; finalPoints: TrackPoint[] } {
  const finalFixCount = journal.fixes.length - retainedFixCount;
  const head = appendFixes(
    createJournal(journal.checkpoint),
    journal.fixes.slice(0, finalFixCount),
    intervals,
  );
  return {
    finalPoints: head.points,
    journal: {
      checkpoint: { timeMs: getNewestFixTimeMs(head), filter: head.filter },
      fixes: journal.fixes.slice(finalFixCount),
      points: journal.points.slice(head.points.length),
      filter: journal.filter,
    },
  };
}
