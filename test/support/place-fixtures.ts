import { join } from 'node:path';
import type { LatLon } from '@/core/geo/lat-lon';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PlaceCategory, PlaceIndex } from '@/core/places/place';
import { openPlaceIndex } from '@/core/places/place-index';
import { createPointShape, toPosition, type Position } from '@/map-builder/geometry/shapes';
import { createNodeSqlDriver } from '@/map-builder/node-adapters/node-sql-driver';
import { createPlaceRecord, type IndexedPlace, type PlaceRecord } from '@/map-builder/places/place-record';
import { writePlaceIndex } from '@/map-builder/places/write-place-index';
import { createTemporaryDirectory } from './temporary-directory';

const KM_PER_DEGREE = 111.2;

/** A point that lies `northKm` north of a fixed origin. */
export function getFixturePoint(northKm: number): Position {
  return toPosition({ lat: 64 + northKm / KM_PER_DEGREE, lon: -19 });
}

export function createRecord(northKm: number, fields: Partial<PlaceRecord>): PlaceRecord {
  const shape = createPointShape(getFixturePoint(northKm));
  return createPlaceRecord({
    source: 'osm',
    name: 'Varða',
    category: 'place',
    role: 'feature',
    shape,
    ...fields,
  });
}

export interface PlaceFixture extends LatLon {
  name: string;
  category?: PlaceCategory;
  prominence?: number;
  locality?: string;
  otherNames?: string[];
  trailId?: string;
  /** Such as `12` and `12B`. */
  houseLabels?: string[];
}

function toIndexedPlace(fixture: PlaceFixture): IndexedPlace {
  const {
    name,
    category = 'place',
    prominence = 10,
    locality,
    otherNames,
    trailId,
    houseLabels = [],
  } = fixture;
  const houses = houseLabels.map((label, index) => ({
    number: parseInt(label, 10),
    letter: label.replace(/\d/g, ''),
    ...toPosition({ lat: fixture.lat, lon: fixture.lon + (index + 1) / 1000 }),
  }));
  const shape = createPointShape(fixture);
  return {
    record: createPlaceRecord({
      source: 'osm',
      role: 'feature',
      name,
      category,
      otherNames,
      trailId,
      houses,
      shape,
    }),
    locality: locality ? { name: locality, otherNames: [] } : null,
    prominence,
    extentM: 0,
  };
}

/** Returns the path of a new place index. */
export function writeFixtureIndex(fixtures: PlaceFixture[]): string {
  const path = join(createTemporaryDirectory(), BASE_FILES.placeIndex);
  writePlaceIndex(path, fixtures.map(toIndexedPlace));
  return path;
}

export async function openIndexFile(path: string): Promise<PlaceIndex> {
  return openPlaceIndex(await createNodeSqlDriver('').openPackageDatabase(path));
}
