import { clamp } from 'es-toolkit/math';
import type { PlanePoint } from '@/core/geo/plane';
import type { PlaceCategory } from './place';

/** Stored as the database's `user_version`. */
export const INDEX_FORMAT_VERSION = 1;

/** Latitudes and longitudes are stored as integers, in steps of about a metre. */
export const UNITS_PER_DEGREE = 100_000;

/** Separates the folded forms of a place's name and of its other names. */
export const NAME_SEPARATOR = '|';

/** docs/search.md describes each table. */
export const INDEX_SCHEMA = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, folded_names TEXT NOT NULL, category TEXT NOT NULL,
    lat INTEGER NOT NULL, lon INTEGER NOT NULL, prominence INTEGER NOT NULL, locality_id INTEGER,
    elevation_m INTEGER, extent_m INTEGER NOT NULL, trail_id TEXT
  );
  CREATE TABLE localities (id INTEGER PRIMARY KEY, name TEXT NOT NULL, folded_words TEXT NOT NULL);
  CREATE TABLE addresses (
    place_id INTEGER, house_number INTEGER, house_letter TEXT, lat INTEGER NOT NULL, lon INTEGER NOT NULL,
    PRIMARY KEY (place_id, house_number, house_letter)
  ) WITHOUT ROWID;
  CREATE TABLE terms (
    scope INTEGER, key TEXT, first_posting_id INTEGER NOT NULL, last_posting_id INTEGER NOT NULL,
    PRIMARY KEY (scope, key)
  ) WITHOUT ROWID;
  CREATE TABLE postings (
    id INTEGER PRIMARY KEY, place_id INTEGER NOT NULL, weight INTEGER NOT NULL,
    x INTEGER NOT NULL, y INTEGER NOT NULL
  );
  CREATE TABLE trigrams (
    trigram TEXT, position INTEGER, first_posting_id INTEGER, last_posting_id INTEGER NOT NULL,
    PRIMARY KEY (trigram, position, first_posting_id)
  ) WITHOUT ROWID;
  CREATE TABLE layers (name TEXT PRIMARY KEY, first_bucket_id INTEGER NOT NULL, bucket_tree BLOB NOT NULL);
  CREATE TABLE bucket_points (
    bucket_id INTEGER, place_id INTEGER, x INTEGER NOT NULL, y INTEGER NOT NULL,
    PRIMARY KEY (bucket_id, place_id)
  ) WITHOUT ROWID;
  PRAGMA user_version = ${INDEX_FORMAT_VERSION};
`;

/**
 * A scope is a set of places with its own term dictionary. The first scopes form a tiered index: each holds the
 * given number of most prominent places. The others hold the places of one grid cell. A lookup reads a bounded
 * number of postings in each scope, so its cost does not grow with the index, and it still sees the prominent
 * matches and the near ones.
 */
export const TIER_SIZES = [500, 4000, 32_000, Infinity];
export const TIER_SCOPES = TIER_SIZES.map((_, tierIndex) => tierIndex);
export const COMPLETE_SCOPE = TIER_SIZES.length - 1;
/** The tier whose terms are in the trigram table. */
export const TRIGRAM_SCOPE = 1;

const CELL_SIZE_M = 24_000;
const GRID_SIZE = 64;

function getCellIndex(offsetM: number): number {
  return clamp(Math.floor(offsetM / CELL_SIZE_M) + GRID_SIZE / 2, 0, GRID_SIZE - 1);
}

export function getCellScope({ x, y }: PlanePoint): number {
  return TIER_SIZES.length + getCellIndex(y) * GRID_SIZE + getCellIndex(x);
}

/** The four cells that cover at least half a cell in every direction from the point. */
export function listNearbyCellScopes({ x, y }: PlanePoint): number[] {
  const offsetsM = [-CELL_SIZE_M / 2, CELL_SIZE_M / 2];
  return offsetsM.flatMap((eastM) => offsetsM.map((northM) => getCellScope({ x: x + eastM, y: y + northM })));
}

/** A set of places that can be searched by distance. */
export type LayerName = 'named' | 'prominent' | PlaceCategory;
export const BUCKET_SIZE = 48;
