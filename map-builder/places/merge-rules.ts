import type { PlaceCategory } from '@/core/places/place';
import type { PlaceRecord } from './place-record';

/** No gap is this small. */
const NO_MERGE = -1;
const ADJACENT_M = 300;
const MAX_POND_AREA_M2 = 200_000;

/** How far apart two sources can put one feature. IS 50V's point for a long feature can be at its end. */
const FEATURE_RADII_M = { small: 1500, medium: 6000, large: 20_000 };
const SIGHT_RADIUS_M = 3000;
/** A track to a summit or a hut can carry its name from far away. */
const MAPPED_DESTINATION_RADIUS_M = 8000;

/** The largest gap between two parts of one way or river. */
const PART_GAPS_M: Partial<Record<PlaceCategory, number>> = {
  street: 500,
  road: 5000,
  trail: 3000,
  river: 2500,
};

/** Facilities that are sights too, and that IS 50V or another source can have as a feature. */
const LANDMARK_CATEGORIES: PlaceCategory[] = ['church', 'museum', 'pool', 'lighthouse'];
/** Categories that leave open what the place is. */
export const GENERIC_CATEGORIES: PlaceCategory[] = [
  'place',
  'building',
  'protectedArea',
  'viewpoint',
  'attraction',
];

/** Parts of these categories join in chains, whatever their order. */
export function isLinear({ category }: PlaceRecord): boolean {
  return category in PART_GAPS_M;
}

/** A body of water this small can be a bath or a crater rather than a lake. */
export function isPond({ category, shape }: PlaceRecord): boolean {
  return category === 'lake' && shape.areaM2 < MAX_POND_AREA_M2;
}

/** True for a crater together with the pond in it. */
export function isCraterLake(records: PlaceRecord[]): boolean {
  return records.some(isPond) && records.some(({ category }) => category === 'volcano');
}

function getFeatureRadiusM({ sizeClass, signals }: PlaceRecord): number {
  return FEATURE_RADII_M[signals.includes('region') ? 'medium' : (sizeClass ?? 'small')];
}

function getFeaturePairRadiusM(target: PlaceRecord, record: PlaceRecord): number {
  if (record.source === 'municipalities') return ADJACENT_M;
  if (target.role === 'town') return record.category === 'place' ? FEATURE_RADII_M.small : NO_MERGE;
  const isSameCategory = target.category === record.category;
  if (isSameCategory && target.shape.lengthM > 0 && record.shape.lengthM > 0)
    return PART_GAPS_M[record.category] ?? ADJACENT_M;
  if (isCraterLake([target, record])) return ADJACENT_M;
  const isSameTheme = !target.theme || !record.theme || target.theme === record.theme;
  if (!isSameTheme) return target.category === 'place' || record.category === 'place' ? ADJACENT_M : NO_MERGE;
  // Neighbouring farms often use one minor name for two different things.
  if (target.source === 'placeNames' && target.sizeClass === 'small') return ADJACENT_M;
  return Math.max(getFeatureRadiusM(target), getFeatureRadiusM(record));
}

function getSightRadiusM(target: PlaceRecord, record: PlaceRecord): number {
  if (record.name === '') return target.category === record.category ? ADJACENT_M : NO_MERGE;
  if (target.role === 'facility')
    return LANDMARK_CATEGORIES.includes(target.category) ? ADJACENT_M : NO_MERGE;
  return target.role === 'way' ? NO_MERGE : Math.max(SIGHT_RADIUS_M, getFeatureRadiusM(target));
}

/** A post office or a bicycle stand that has only the name of where it stands is no place of its own. */
function getServiceRadiusM(target: PlaceRecord): number {
  if (target.role === 'way') return NO_MERGE;
  return target.role === 'town' ? FEATURE_RADII_M.small : 1.5 * ADJACENT_M;
}

function getDwellingRadiusM(target: PlaceRecord, record: PlaceRecord): number {
  if (target.role === 'facility' || target.category === 'street') return ADJACENT_M;
  if (target.role === 'way') return NO_MERGE;
  if (target.role === 'town') return SIGHT_RADIUS_M;
  // A mapped farm is not the lake or the mountain that it is named after. A bare address may be a plot there.
  const isMappedFarm = record.source === 'osm' && record.category === 'farm';
  if (target.role === 'feature' && target.category !== 'place')
    return isMappedFarm ? NO_MERGE : 2.5 * ADJACENT_M;
  return FEATURE_RADII_M.small;
}

/** The largest gap at which `record` describes the same real place as its namesake `target`. */
export function getMergeRadiusM(target: PlaceRecord, record: PlaceRecord): number {
  switch (record.role) {
    case 'town':
      return SIGHT_RADIUS_M;
    case 'feature':
      return record.name === '' ? getSightRadiusM(target, record) : getFeaturePairRadiusM(target, record);
    case 'way':
      // The houses of a hamlet are often numbered under its own name.
      if (target.role === 'town' && record.category === 'street') return FEATURE_RADII_M.small;
      if (target.role !== 'way' || record.trailId !== null) return NO_MERGE;
      return PART_GAPS_M[target.category === record.category ? record.category : 'street']!;
    case 'facility': {
      if (record.category === 'service') return getServiceRadiusM(target);
      const isSameLandmark =
        LANDMARK_CATEGORIES.includes(record.category) &&
        ['place', 'hotSpring', 'lake'].includes(target.category);
      return target.category === record.category || isSameLandmark ? 1.5 * ADJACENT_M : NO_MERGE;
    }
    case 'sight':
      return getSightRadiusM(target, record);
    case 'dwelling':
      return getDwellingRadiusM(target, record);
    case 'approach':
      return target.source === 'osm' ? MAPPED_DESTINATION_RADIUS_M : SIGHT_RADIUS_M;
    case 'evidence':
      return 2 * getSightRadiusM(target, record);
  }
}
