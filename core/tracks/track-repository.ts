import {
  resampleElevations,
  type ElevationProfile,
  type ElevationSample,
} from '@/core/elevation/elevation-profile';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { Transaction } from '@/core/user-database/user-database';
import type { Track, TrackPoint } from './track';

export interface TrackDetail extends Track {
  segments: Coordinate[][];
  profile: ElevationProfile | null;
}

/** Enough for several points in each step of a profile, which are averaged. */
const PROFILE_POINT_COUNT = 4000;

const POINTS_OF_TRACK = 'track_points WHERE track_key = (SELECT track_key FROM tracks WHERE id = ?)';

async function getTrack(database: Transaction, trackId: string): Promise<Track | null> {
  const [track] = await database.queryRows<Track>(
    `SELECT id, name, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs, distance_m AS distanceM,
       duration_s AS durationS, gain_m AS gainM, loss_m AS lossM, point_count AS pointCount
     FROM tracks WHERE id = ? AND state = 'saved'`,
    [trackId],
  );
  return track ?? null;
}

export function getTrackPoints(
  database: Transaction,
  trackId: string,
  { startIndex, limit }: { startIndex: number; limit: number },
): Promise<TrackPoint[]> {
  return database.queryRows<TrackPoint>(
    `SELECT point_index AS pointIndex, segment_index AS segmentIndex, time_ms AS timeMs, lat, lon,
       elevation_m AS elevationM, accuracy_m AS accuracyM, speed_ms AS speedMs,
       distance_from_start_m AS distanceFromStartM
     FROM ${POINTS_OF_TRACK} AND point_index >= ? ORDER BY point_index LIMIT ?`,
    [trackId, startIndex, limit],
  );
}

/** The simplified line for drawing. One row for each segment avoids converting thousands of rows. */
export async function getTrackSegments(database: Transaction, trackId: string): Promise<Coordinate[][]> {
  const rows = await database.queryRows<{ coordinatesJson: string }>(
    `SELECT json_group_array(json_array(lon, lat) ORDER BY point_index) AS coordinatesJson
     FROM ${POINTS_OF_TRACK} AND is_line_vertex GROUP BY segment_index ORDER BY segment_index`,
    [trackId],
  );
  return rows.map(({ coordinatesJson }) => JSON.parse(coordinatesJson) as Coordinate[]);
}

/** Null when the track has no length or no altitudes. */
async function getTrackProfile(database: Transaction, track: Track): Promise<ElevationProfile | null> {
  if (track.distanceM === 0) return null;
  const samples = await database.queryRows<ElevationSample>(
    `SELECT distance_from_start_m AS distanceFromStartM, elevation_m AS elevationM
     FROM ${POINTS_OF_TRACK} AND point_index % ? = 0 AND elevation_m IS NOT NULL ORDER BY point_index`,
    [track.id, Math.ceil(track.pointCount / PROFILE_POINT_COUNT)],
  );
  if (samples.length < 2) return null;
  const { distanceM, gainM: ascentM, lossM: descentM } = track;
  return { distanceM, elevationsM: resampleElevations(samples, distanceM), ascentM, descentM };
}

/** Null when no saved track has this id. */
export async function getTrackDetail(database: Transaction, trackId: string): Promise<TrackDetail | null> {
  const track = await getTrack(database, trackId);
  if (!track) return null;
  const segments = await getTrackSegments(database, trackId);
  return { ...track, segments, profile: await getTrackProfile(database, track) };
}
