import { sort } from 'd3-array';
import { Database } from 'node-sqlite3-wasm';
import type { LatLon } from '@/core/geo/lat-lon';
import { foldName } from '@/core/places/fold-name';
import { INDEX_SCHEMA, NAME_SEPARATOR, UNITS_PER_DEGREE } from '@/core/places/index-format';
import { isStopWord } from '@/core/places/vocabulary';
import { insertRows, type Row } from '@/map-builder/node-adapters/insert-rows';
import type { IndexedPlace, Locality, PlaceRecord } from './place-record';
import { writeLayers } from './write-layers';
import { writeTerms } from './write-terms';

function listFoldedNames({ name, otherNames }: Locality | PlaceRecord): string[] {
  return [...new Set([name, ...otherNames].map(foldName))].filter(Boolean);
}

function encodePosition({ lat, lon }: LatLon): number[] {
  return [Math.round(lat * UNITS_PER_DEGREE), Math.round(lon * UNITS_PER_DEGREE)];
}

/** Returns the locality id of each place. */
function writeLocalities(database: Database, places: IndexedPlace[]): (number | null)[] {
  const rows: Row[] = [];
  const idsByKey = new Map<string, number>();
  const localityIds = places.map(({ locality }) => {
    if (!locality) return null;
    const key = [locality.name, ...locality.otherNames].join();
    if (!idsByKey.has(key)) {
      const words = listFoldedNames(locality).flatMap((name) => name.split(' '));
      idsByKey.set(key, rows.length);
      rows.push([rows.length, locality.name, words.filter((word) => !isStopWord(word)).join(' ')]);
    }
    return idsByKey.get(key)!;
  });
  insertRows(database, 'localities', rows);
  return localityIds;
}

/** The register has a row for each entrance, so one house can occur several times. */
function listAddressRows({ record }: IndexedPlace, placeId: number): Row[] {
  if (record.houses.length === 0) return [];
  const housesByLabel = new Map(record.houses.map((house) => [`${house.number} ${house.letter}`, house]));
  return sort(housesByLabel.values(), ({ number }) => number).map((house) => [
    placeId,
    house.number,
    house.letter,
    ...encodePosition(house),
  ]);
}

function writeTables(database: Database, places: IndexedPlace[]): void {
  const localityIds = writeLocalities(database, places);
  const searchablePlaces = places.map(({ record, prominence }) => ({
    foldedNames: listFoldedNames(record),
    prominence,
    position: record.shape.position,
  }));
  insertRows(
    database,
    'places',
    places.map(({ record, prominence, extentM }, placeId) => [
      placeId,
      record.name,
      searchablePlaces[placeId]!.foldedNames.join(NAME_SEPARATOR),
      record.category,
      ...encodePosition(record.shape.position),
      prominence,
      localityIds[placeId] ?? null,
      record.elevationM,
      extentM,
      record.trailId,
    ]),
  );
  insertRows(database, 'addresses', places.flatMap(listAddressRows));
  writeTerms(database, searchablePlaces);
  writeLayers(database, places);
}

/** Creates the SQLite place index at `path`. A place's index in `places` becomes its id. */
export function writePlaceIndex(path: string, places: IndexedPlace[]): void {
  const database = new Database(path);
  try {
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; BEGIN; ${INDEX_SCHEMA}`);
    writeTables(database, places);
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}
