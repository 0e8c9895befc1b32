import type { PlaceCategory } from '@/core/places/place';
import type { Position, Shape } from '@/map-builder/geometry/shapes';
import type { LabelRecord } from './label-record';

/** How a record takes part in merging. Records are merged in this order, so earlier roles seed the clusters. */
export const MERGE_ROLES = [
  'town',
  /** A natural feature or an area. */
  'feature',
  /** A street, a road or a trail. */
  'way',
  /** A hut, a campsite or a business. It stays apart from the feature that it is named after. */
  'facility',
  /** An attraction, a viewpoint or a reserve. It stands for its namesake when there is one. */
  'sight',
  'dwelling',
  /** A way that is named after its destination. */
  'approach',
  /** A signboard, a car park or a plot. It is evidence for its namesake. */
  'evidence',
] as const;
export type MergeRole = (typeof MERGE_ROLES)[number];

export type SettlementRank = 'city' | 'town' | 'village' | 'hamlet';

/** Facts in the sources that suggest that people visit or know a place. */
export type PopularitySignal =
  | 'attraction'
  | 'viewpoint'
  | 'signboard'
  | 'parking'
  | 'reserve'
  | 'volcano'
  | 'region'
  | 'locality'
  | 'footpath'
  | 'address'
  | 'wikipedia'
  | 'iata';

export interface House extends Position {
  number: number;
  letter: string;
}

/** One source's description of a place, or several of those merged. */
export interface PlaceRecord {
  source: 'osm' | 'placeNames' | 'addresses' | 'trails' | 'municipalities';
  name: string;
  otherNames: string[];
  category: PlaceCategory;
  role: MergeRole;
  shape: Shape;
  /** Null when the source does not say. */
  theme: LabelRecord['theme'] | null;
  sizeClass: LabelRecord['sizeClass'];
  settlementRank: SettlementRank | null;
  elevationM: number | null;
  trailId: string | null;
  signals: PopularitySignal[];
  houses: House[];
}

type RequiredField = 'source' | 'name' | 'category' | 'role' | 'shape';

export function normalizeName(name: string): string {
  return name
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function createPlaceRecord(
  fields: Pick<PlaceRecord, RequiredField> & Partial<PlaceRecord>,
): PlaceRecord {
  return {
    source: fields.source,
    name: fields.name,
    category: fields.category,
    role: fields.role,
    shape: fields.shape,
    otherNames: fields.otherNames ?? [],
    theme: fields.theme ?? null,
    sizeClass: fields.sizeClass ?? null,
    settlementRank: fields.settlementRank ?? null,
    elevationM: fields.elevationM ?? null,
    trailId: fields.trailId ?? null,
    signals: fields.signals ?? [],
    houses: fields.houses ?? [],
  };
}

/** False for an unnamed point, and for a way or a signboard that carries the name of something else. */
export function hasOwnName({ name, role }: PlaceRecord): boolean {
  return name !== '' && role !== 'approach' && role !== 'evidence';
}

export interface Locality {
  /** The town, or the municipality outside towns. */
  name: string;
  /** Further names that a query can use for it. */
  otherNames: string[];
}

/** A merged place, ready to be written. */
export interface IndexedPlace {
  record: PlaceRecord;
  locality: Locality | null;
  prominence: number;
  extentM: number;
}
