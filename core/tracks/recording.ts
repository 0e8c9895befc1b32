import type { Coordinate } from '@/core/geo/lat-lon';
import { isFixAccurate, type Fix } from '@/core/location/fix';
import {
  compactJournal,
  createJournal,
  getNewestFixTimeMs,
  insertFixes,
  selectNewFixes,
  type FixJournal,
} from './fix-journal';
import {
  closeLastInterval,
  findInterval,
  getTotalDurationS,
  narrowInterruptions,
  openInterval,
  type RecordingInterval,
} from './recording-intervals';
import type { TrackFix, TrackPoint, TrackTotals } from './track';
import { extendSegments, selectLineVertices } from './track-segments';

export interface FinalPoint extends TrackPoint {
  isLineVertex: boolean;
}

/** The open track. */
export interface Recording {
  id: string;
  status: 'recording' | 'paused';
  intervals: RecordingInterval[];
  journal: FixJournal;
  /** The simplified line up to the journal's checkpoint. */
  finalSegments: Coordinate[][];
  /** What the database still lacks. It stays here until a write succeeds. */
  unwrittenFixes: TrackFix[];
  unwrittenPoints: FinalPoint[];
}

export type RecordingEvent =
  | { type: 'fixesReceived'; fixes: Fix[] }
  | { type: 'paused' | 'resumed' | 'stopped'; timeMs: number }
  /** The app runs again after a time in which it could not receive fixes. */
  | { type: 'interruptionEnded'; timeMs: number }
  /** The clock has jumped to `timeMs`, the time of a live fix. */
  | { type: 'clockCorrected'; timeMs: number }
  | { type: 'written'; fixCount: number; pointCount: number };

/** A fix can arrive this many fixes late, which is 15 minutes at one a second. */
const REORDER_WINDOW_FIX_COUNT = 900;
const MAX_JOURNAL_FIX_COUNT = REORDER_WINDOW_FIX_COUNT + 300;
/** A wrong clock is corrected within this many fixes, so an interval that holds more has a correct start. */
const MAX_FIX_COUNT_BEFORE_CORRECTION = 30;

export function createRecording(id: string, startMs: number): Recording {
  return {
    id,
    status: 'recording',
    intervals: openInterval([], { startMs, followsInterruption: false }),
    journal: createJournal({ timeMs: 0, filter: null }),
    finalSegments: [],
    unwrittenFixes: [],
    unwrittenPoints: [],
  };
}

function isUsableFix(fix: Fix): boolean {
  return isFixAccurate(fix) && Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) < 180;
}

function toTrackFix({ timeMs, lat, lon, altitudeM, accuracyM, speedMs }: Fix): TrackFix {
  const elevationM = Number.isFinite(altitudeM) ? altitudeM : null;
  return { timeMs: Math.floor(timeMs), lat, lon, elevationM, accuracyM, speedMs };
}

function finalizePoints(recording: Recording, retainedFixCount: number): Recording {
  const { journal, finalPoints } = compactJournal(recording.journal, retainedFixCount, recording.intervals);
  const lineVertices = new Set(selectLineVertices(finalPoints));
  return {
    ...recording,
    journal,
    finalSegments: extendSegments(recording.finalSegments, [...lineVertices]),
    unwrittenPoints: recording.unwrittenPoints.concat(
      finalPoints.map((point) => ({ ...point, isLineVertex: lineVertices.has(point) })),
    ),
  };
}

function receiveFixes(recording: Recording, fixes: Fix[]): Recording {
  const candidates = selectNewFixes(recording.journal, fixes.filter(isUsableFix).map(toTrackFix));
  const intervals = narrowInterruptions(
    recording.intervals,
    candidates.map(({ timeMs }) => timeMs),
  );
  const newFixes = candidates.filter(({ timeMs }) => findInterval(intervals, timeMs));
  if (newFixes.length === 0) return recording;
  const journal = insertFixes(recording.journal, newFixes, intervals);
  const next = {
    ...recording,
    intervals,
    journal,
    unwrittenFixes: recording.unwrittenFixes.concat(newFixes),
  };
  return journal.fixes.length >= MAX_JOURNAL_FIX_COUNT
    ? finalizePoints(next, REORDER_WINDOW_FIX_COUNT)
    : next;
}

function pauseRecording(recording: Recording, timeMs: number): Recording {
  if (recording.status === 'paused') return recording;
  const endMs = Math.max(timeMs, getNewestFixTimeMs(recording.journal));
  return { ...recording, status: 'paused', intervals: closeLastInterval(recording.intervals, endMs) };
}

function resumeRecording(recording: Recording, startMs: number): Recording {
  if (recording.status === 'recording') return recording;
  return {
    ...recording,
    status: 'recording',
    intervals: openInterval(recording.intervals, { startMs, followsInterruption: false }),
  };
}

function skipInterruption(recording: Recording, startMs: number): Recording {
  if (recording.status === 'paused') return recording;
  const intervals = closeLastInterval(recording.intervals, getNewestFixTimeMs(recording.journal));
  return { ...recording, intervals: openInterval(intervals, { startMs, followsInterruption: true }) };
}

/** Restarts the running interval at its first fix, if its start was read from the uncorrected clock. */
function correctIntervalStart(recording: Recording, fixTimeMs: number): Recording {
  const { status, intervals, journal } = recording;
  const running = intervals.at(-1)!;
  const fixes = journal.fixes.filter(({ timeMs }) => timeMs >= running.startMs);
  if (status === 'paused' || fixes.length > MAX_FIX_COUNT_BEFORE_CORRECTION) return recording;
  const earlierIntervals = intervals
    .slice(0, -1)
    .filter(({ startMs }) => startMs <= getNewestFixTimeMs(journal));
  return {
    ...recording,
    intervals: openInterval(earlierIntervals, { ...running, startMs: fixes[0]?.timeMs ?? fixTimeMs }),
  };
}

/** Returns `recording` itself when the event changes nothing. */
export function reduceRecording(recording: Recording, event: RecordingEvent): Recording {
  switch (event.type) {
    case 'fixesReceived':
      return receiveFixes(recording, event.fixes);
    case 'paused':
      return pauseRecording(recording, event.timeMs);
    case 'resumed':
      return resumeRecording(recording, event.timeMs);
    case 'stopped':
      return finalizePoints(pauseRecording(recording, event.timeMs), 0);
    case 'interruptionEnded':
      return skipInterruption(recording, event.timeMs);
    case 'clockCorrected':
      return correctIntervalStart(recording, event.timeMs);
    case 'written':
      return {
        ...recording,
        unwrittenFixes: recording.unwrittenFixes.slice(event.fixCount),
        unwrittenPoints: recording.unwrittenPoints.slice(event.pointCount),
      };
  }
}

export function getRecordingTotals({ journal, intervals }: Recording, nowMs: number): TrackTotals {
  const { filter } = journal;
  return {
    distanceM: filter?.lastPoint.distanceFromStartM ?? 0,
    durationS: getTotalDurationS(intervals, Math.max(nowMs, getNewestFixTimeMs(journal))),
    gainM: filter?.elevation.climb.ascentM ?? 0,
    lossM: filter?.elevation.climb.descentM ?? 0,
    pointCount: filter ? filter.lastPoint.pointIndex + 1 : 0,
  };
}

/** The whole line. Its cost grows with the track, so it must not be called for each fix. */
export function getRecordingSegments({ finalSegments, journal }: Recording): Coordinate[][] {
  return extendSegments(finalSegments, journal.points);
}
