import { BUSINESS_CATEGORIES } from '@/core/places/category-match';
import { getPlaceType, type PlaceCategory } from '@/core/places/place';
import type { LabelRecord } from './label-record';
import type { IndexedPlace, PlaceRecord } from './place-record';

const LINE_CATEGORIES: PlaceCategory[] = ['street', 'road', 'trail'];
const BUILDING_CATEGORIES: PlaceCategory[] = ['farm', 'building', 'church'];

function selectTheme({ category, theme }: PlaceRecord): LabelRecord['theme'] {
  if (category === 'town') return 'settlement';
  if (BUILDING_CATEGORIES.includes(category)) return 'farm';
  return BUSINESS_CATEGORIES.includes(category) ? 'business' : (theme ?? 'land');
}

/** A place's index in `places` is its id. */
export function listLabelRecords(places: IndexedPlace[]): LabelRecord[] {
  return places.flatMap(({ record, prominence }, placeId) => {
    const { name, category, elevationM, sizeClass, shape } = record;
    if (
      LINE_CATEGORIES.includes(category) ||
      (name === '' && getPlaceType(category) === 'place') ||
      record.source === 'municipalities' ||
      record.role === 'evidence'
    )
      return [];
    return {
      id: String(placeId),
      name,
      type: getPlaceType(category),
      category,
      lat: Number(shape.position.lat.toFixed(5)),
      lon: Number(shape.position.lon.toFixed(5)),
      elevationM,
      prominence,
      theme: selectTheme(record),
      sizeClass,
    };
  });
}
