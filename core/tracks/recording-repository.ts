import { createThumbnailPath } from '@/core/geo/line-thumbnail';
import { insertRows } from '@/core/user-database/insert-rows';
import type { Transaction } from '@/core/user-database/user-database';
import { createJournal, insertFixes, type Checkpoint } from './fix-journal';
import { getRecordingTotals, type Recording } from './recording';
import type { RecordingInterval } from './recording-intervals';
import type { TrackFix } from './track';
import { getTrackSegments } from './track-repository';

/** The content of `tracks.recording_json`. */
interface RecordingJson {
  intervals: RecordingInterval[];
  checkpoint: Checkpoint;
}

/** Rebuilds the open track by replaying its journal from the stored checkpoint. */
export async function readRecording(database: Transaction): Promise<Recording | null> {
  const [row] = await database.queryRows<Pick<Recording, 'id' | 'status'> & { json: string }>(
    `SELECT id, state AS status, recording_json AS json FROM tracks WHERE state <> 'saved'`,
  );
  if (!row) return null;
  const { intervals, checkpoint } = JSON.parse(row.json) as RecordingJson;
  const fixes = await database.queryRows<TrackFix>(
    `SELECT time_ms AS timeMs, lat, lon, elevation_m AS elevationM, accuracy_m AS accuracyM, speed_ms AS speedMs
     FROM journal_fixes ORDER BY time_ms`,
  );
  return {
    id: row.id,
    status: row.status,
    intervals,
    journal: insertFixes(createJournal(checkpoint), fixes, intervals),
    finalSegments: await getTrackSegments(database, row.id),
    unwrittenFixes: [],
    unwrittenPoints: [],
  };
}

/** Stores the recording's state and its unwritten fixes and points. Repeating a write changes nothing. */
export async function writeRecording(transaction: Transaction, recording: Recording): Promise<void> {
  const { id, status, intervals, journal, unwrittenFixes, unwrittenPoints } = recording;
  const json: RecordingJson = { intervals, checkpoint: journal.checkpoint };
  const [row] = await transaction.queryRows<{ trackKey: number }>(
    `INSERT INTO tracks (id, state, started_at_ms, recording_json) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, started_at_ms = excluded.started_at_ms,
       recording_json = excluded.recording_json
     RETURNING track_key AS trackKey`,
    [id, status, intervals[0]!.startMs, JSON.stringify(json)],
  );
  await insertRows(
    transaction,
    'journal_fixes (time_ms, lat, lon, elevation_m, accuracy_m, speed_ms)',
    unwrittenFixes
      .filter(({ timeMs }) => timeMs > journal.checkpoint.timeMs)
      .map((fix) => [fix.timeMs, fix.lat, fix.lon, fix.elevationM, fix.accuracyM, fix.speedMs]),
  );
  await insertRows(
    transaction,
    `track_points (track_key, point_index, segment_index, time_ms, lat, lon, elevation_m, accuracy_m, speed_ms,
       distance_from_start_m, is_line_vertex)`,
    unwrittenPoints.map((point) => [
      row!.trackKey,
      point.pointIndex,
      point.segmentIndex,
      point.timeMs,
      point.lat,
      point.lon,
      point.elevationM,
      point.accuracyM,
      point.speedMs,
      point.distanceFromStartM,
      Number(point.isLineVertex),
    ]),
  );
  await transaction.runStatement('DELETE FROM journal_fixes WHERE time_ms <= ?', [journal.checkpoint.timeMs]);
}

/** Turns a stopped recording into a saved track. */
export async function writeSavedTrack(
  transaction: Transaction,
  recording: Recording,
  name: string,
): Promise<void> {
  const endedAtMs = recording.intervals.at(-1)!.endMs!;
  const { distanceM, durationS, gainM, lossM, pointCount } = getRecordingTotals(recording, endedAtMs);
  const thumbnailPath = createThumbnailPath(recording.finalSegments);
  await writeRecording(transaction, recording);
  await transaction.runStatement(
    `UPDATE tracks SET state = 'saved', recording_json = NULL, name = ?, ended_at_ms = ?, distance_m = ?,
       duration_s = ?, gain_m = ?, loss_m = ?, point_count = ?, thumbnail_path = ?
     WHERE id = ?`,
    [name, endedAtMs, distanceM, durationS, gainM, lossM, pointCount, thumbnailPath, recording.id],
  );
}

export async function deleteRecording(transaction: Transaction): Promise<void> {
  await transaction.runStatement(`DELETE FROM tracks WHERE state <> 'saved'`);
  await transaction.runStatement('DELETE FROM journal_fixes');
}
