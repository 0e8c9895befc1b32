import type { PlaceCategory } from '@/core/places/place';
import { createPointIndex } from '@/map-builder/geometry/point-index';
import type { Localities } from './localities';
import type { PlaceRecord } from './place-record';

const SAME_SITE_RADIUS_M = 200;

function isSameKind(first: PlaceCategory, second: PlaceCategory): boolean {
  return first === second || (first === 'shelter' && second === 'hut');
}

/** Drops shelters in towns, which are bus shelters, and unnamed points beside a named one of their kind. */
export function removeRedundantPlaces(records: PlaceRecord[], localities: Localities): PlaceRecord[] {
  const unnamedCategories = new Set(
    records.filter(({ name }) => name === '').map(({ category }) => category),
  );
  const findNamedRecords = createPointIndex(
    records.filter(
      ({ name, category }) => name !== '' && (unnamedCategories.has(category) || category === 'hut'),
    ),
    ({ shape }) => shape.position,
  );
  return records.filter(({ name, category, shape: { position } }) => {
    if (category === 'shelter' && localities.isInTown(position)) return false;
    return (
      name !== '' ||
      !findNamedRecords(position, SAME_SITE_RADIUS_M).some((other) => isSameKind(category, other.category))
    );
  });
}
