import { greatest, max } from 'd3-array';
import type { PlaceCategory } from '@/core/places/place';
import { joinShapes, type Shape } from '@/map-builder/geometry/shapes';
import { GENERIC_CATEGORIES, isCraterLake, isLinear, isPond } from './merge-rules';
import type { PlaceRecord } from './place-record';

function describesPlace({ role, category }: PlaceRecord): boolean {
  return role !== 'evidence' && role !== 'approach' && category !== 'service';
}

/** A specific category beats a generic one. Among generic ones, the later in the list says more. */
function getSpecificity({ category }: PlaceRecord): number {
  const genericIndex = GENERIC_CATEGORIES.indexOf(category);
  return genericIndex < 0 ? GENERIC_CATEGORIES.length : genericIndex;
}

function selectCategory(records: PlaceRecord[]): PlaceCategory {
  const founder = records[0]!;
  const isAttraction = records.some(({ category }) => category === 'attraction');
  if (isCraterLake(records)) return 'volcano';
  // A name in -laug is taken for a hot spring only while no source says that it is a built pool.
  const isPool = records.some(({ category }) => category === 'pool');
  if (isPool && founder.source === 'placeNames' && founder.category === 'hotSpring') return 'pool';
  if (isAttraction && isPond(founder)) return 'attraction';
  const isMinorLandName = founder.theme === 'land' && founder.sizeClass === 'small' && !isAttraction;
  const candidates = records.filter((record) => {
    if (record === founder) return true;
    // A house, a reserve or a viewpoint that is named after a landform does not change what the landform is.
    if (record.role === 'dwelling')
      return (
        founder.role === 'dwelling' ||
        (isMinorLandName && record.source === 'osm' && record.category === 'farm')
      );
    if (record.role === 'sight') return record.category === 'attraction' || founder.role === 'sight';
    return describesPlace(record);
  });
  return greatest(candidates, getSpecificity)!.category;
}

function combineShapes(records: PlaceRecord[]): Shape {
  const founder = records[0]!;
  const parts = records.filter(
    (record) =>
      record === founder ||
      (record.source === founder.source &&
        record.role === founder.role &&
        (isLinear(record) || record.shape.areaM2 > 0)),
  );
  const shape = joinShapes(parts.map((part) => part.shape));
  const features = records.filter(({ role, source }) => role === 'feature' && source !== 'municipalities');
  // IS 50V's point is only somewhere on the feature, whereas a mapped attraction is where visitors go.
  const isImprecise = founder.source === 'placeNames' || founder.category === 'protectedArea';
  const attraction = isImprecise ? records.find((record) => record.category === 'attraction') : undefined;
  return {
    position: attraction?.shape.position ?? shape.position,
    boxes: shape.boxes,
    lengthM: Math.max(shape.lengthM, max(features, (feature) => feature.shape.lengthM) ?? 0),
    areaM2: Math.max(shape.areaM2, max(features, (feature) => feature.shape.areaM2) ?? 0),
  };
}

/** Combines the records of one real place. The first one founded the place. */
export function combineRecords(records: PlaceRecord[]): PlaceRecord {
  const founder = records[0]!;
  if (records.length === 1) return founder;
  const descriptions = records.filter((record) => record === founder || describesPlace(record));
  const official = descriptions.find(({ source }) => source === 'placeNames');
  const signals = new Set(records.flatMap((record) => record.signals));
  if (founder.role === 'feature' && records.some(({ role }) => role === 'dwelling')) signals.add('address');
  return {
    ...founder,
    name: official?.name ?? founder.name,
    otherNames: [...new Set(descriptions.flatMap(({ name, otherNames }) => [name, ...otherNames]))],
    category: selectCategory(records),
    shape: combineShapes(records),
    theme: founder.theme ?? official?.theme ?? null,
    sizeClass: official?.sizeClass ?? null,
    elevationM:
      descriptions.find(({ elevationM, role }) => elevationM !== null && role === founder.role)?.elevationM ??
      null,
    signals: [...signals],
    houses: records.flatMap((record) => record.houses),
  };
}
