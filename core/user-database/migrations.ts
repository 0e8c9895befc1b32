/**
 * The script at index N upgrades schema version N to N + 1. A released script never changes: append another,
 * and add a fixture of the new version (docs/recording.md).
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE tracks (
    track_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL DEFAULT '',
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved')),
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    distance_m REAL NOT NULL DEFAULT 0,
    duration_s REAL NOT NULL DEFAULT 0,
    gain_m REAL NOT NULL DEFAULT 0,
    loss_m REAL NOT NULL DEFAULT 0,
    point_count INTEGER NOT NULL DEFAULT 0,
    thumbnail_path TEXT NOT NULL DEFAULT '',
    recording_json TEXT
  );
  CREATE UNIQUE INDEX single_open_track ON tracks (state <> 'saved') WHERE state <> 'saved';

  CREATE TABLE track_points (
    track_key INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m REAL,
    accuracy_m REAL,
    speed_ms REAL,
    distance_from_start_m REAL NOT NULL,
    is_line_vertex INTEGER NOT NULL,
    PRIMARY KEY (track_key, point_index)
  ) WITHOUT ROWID;

  CREATE TABLE journal_fixes (
    time_ms INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m REAL,
    accuracy_m REAL,
    speed_ms REAL
  );

  CREATE TABLE route_plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    vehicle TEXT NOT NULL,
    distance_m INTEGER NOT NULL,
    duration_s INTEGER NOT NULL,
    ascent_m INTEGER,
    descent_m INTEGER,
    thumbnail_path TEXT NOT NULL,
    polyline TEXT NOT NULL,
    details_json TEXT NOT NULL
  );
  `,
];
