import { greatest, max } from 'd3-array';
import type { PlaceCategory } from '@/core/places/place';
import { joinShapes, type Shape } from '@/map-builder/geometry/shapes';
import { GENERIC_CATEGORIES, isCraterLake, isLinear, isPond } from './merge-rules';
import type { PlaceRecord } from './place-record';

function describesPlace({ role, category }: PlaceRecord): boolean {
  return role !== 'evidence' && role !== 'approach' && category !== 'service';
}

/** Highest for a specific category. Among generic ones, it increases with the index in the list. */
function getSpecificity({ category }: PlaceRecord): number {
  const genericIndex = GENERIC_CATEGORIES.indexOf(category);
  return genericIndex < 0 ? GENERIC_CATEGORIES.length : genericIndex;
}

function selectCategory(records: PlaceRecord[]): PlaceCategory {
  const seed = records[0]!;
  const isAttraction = records.some(({ category }) => category === 'attraction');
  if (isCraterLake(records)) return 'volcano';
  // A name in -laug is taken for a hot spring only while no source says that it is a built pool.
  const isPool = records.some(({ category }) => category === 'pool');
  if (isPool && seed.source === 'placeNames' && seed.category === 'hotSpring') return 'pool';
  if (isAttraction && isPond(seed)) return 'attraction';
  const isMinorLandName = seed.theme === 'land' && seed.sizeClass === 'small' && !isAttraction;
  const candidates = records.filter((record) => {
    if (record === seed) return true;
    // A house, a reserve or a viewpoint that is named after a landform does not change what the landform is.
    if (record.role === 'dwelling')
      return (
        seed.role === 'dwelling' || (isMinorLandName && record.source === 'osm' && record.category === 'farm')
      );
    if (record.role === 'sight') return record.category === 'attraction' || seed.role === 'sight';
    return describesPlace(record);
  });
  return greatest(candidates, getSpecificity)!.category;
}

function combineShapes(records: PlaceRecord[]): Shape {
  const seed = records[0]!;
  const parts = records.filter(
    (record) =>
      record === seed ||
      (record.source === seed.source &&
        record.role === seed.role &&
        (isLinear(record) || record.shape.areaM2 > 0)),
  );
  const shape = joinShapes(parts.map((part) => part.shape));
  const features = records.filter(({ role, source }) => role === 'feature' && source !== 'municipalities');
  // IS 50V's point is only somewhere on the feature, whereas a mapped attraction is where visitors go.
  const isImprecise = seed.source === 'placeNames' || seed.category === 'protectedArea';
  const attraction = isImprecise ? records.find((record) => record.category === 'attraction') : undefined;
  return {
    position: attraction?.shape.position ?? shape.position,
    boxes: shape.boxes,
    lengthM: Math.max(shape.lengthM, max(features, (feature) => feature.shape.lengthM) ?? 0),
    areaM2: Math.max(shape.areaM2, max(features, (feature) => feature.shape.areaM2) ?? 0),
  };
}

/** Combines the records of one real place. The first one is the seed of their cluster. */
export function combineRecords(records: PlaceRecord[]): PlaceRecord {
  const seed = records[0]!;
  if (records.length === 1) return seed;
  const descriptions = records.filter((record) => record === seed || describesPlace(record));
  const official = descriptions.find(({ source }) => source === 'placeNames');
  const signals = new Set(records.flatMap((record) => record.signals));
  if (seed.role === 'feature' && records.some(({ role }) => role === 'dwelling')) signals.add('address');
  return {
    ...seed,
    name: official?.name ?? seed.name,
    otherNames: [...new Set(descriptions.flatMap(({ name, otherNames }) => [name, ...otherNames]))],
    category: selectCategory(records),
    shape: combineShapes(records),
    theme: seed.theme ?? official?.theme ?? null,
    sizeClass: official?.sizeClass ?? null,
    elevationM:
      descriptions.find(({ elevationM, role }) => elevationM !== null && role === seed.role)?.elevationM ??
      null,
    signals: [...signals],
    houses: records.flatMap((record) => record.houses),
  };
}
