import type { LabelClass } from '@/core/map-style/tile-schema';
import { POI_TYPES, type PlaceCategory, type PlaceType } from '@/core/places/place';
import type { LabelRecord } from '@/map-builder/places/label-record';

const CLASSES_BY_THEME: Record<LabelRecord['theme'], LabelClass> = {
  settlement: 'land',
  farm: 'farm',
  business: 'farm',
  land: 'land',
  water: 'water',
  sea: 'sea',
  ice: 'ice',
};

/** Rivers and protected areas are also named along their lines, and an airport is seen by its runway. */
const MAX_IMPORTANCE_BY_CATEGORY: Partial<Record<PlaceCategory, number>> = {
  river: 0,
  protectedArea: 20,
  airport: 20,
  food: 8,
};

/** IS 50V classes old riding routes and grazing commons as large, but neither is a landmark. */
const HISTORIC_ROUTE_NAME = /(leið|vegur|gata|götur|stígur)$/;
const GRAZING_COMMON_NAME = /afrétt(ur|ir)?$/i;
/** Oceans and wide bays have room for a name at country zoom, unlike the fjords of the same size class. */
const OPEN_SEA_NAME = /(haf|flói)$/;

const HIGH_PEAK = { minElevationM: 1200, metersPerPoint: 28, maxBonus: 20 };
/** Fuel is scarce outside the towns, and a driver looks for it at regional zoom. */
const FUEL_IMPORTANCE = 38;

export function classifyLabel({ type, theme }: LabelRecord): LabelClass {
  if ((POI_TYPES as readonly PlaceType[]).includes(type)) return 'poi';
  return type === 'town' || type === 'peak' ? type : CLASSES_BY_THEME[theme];
}

/** Adjusts a place's prominence, which is tuned for search, to its worth on a map. The scale is the same. */
export function computeImportance({
  name,
  type,
  category,
  theme,
  sizeClass,
  elevationM,
  prominence,
}: LabelRecord): number {
  if (category === 'fuel') return FUEL_IMPORTANCE;
  if (type === 'peak') {
    const excessM = Math.max(0, (elevationM ?? 0) - HIGH_PEAK.minElevationM);
    return prominence + Math.min(excessM / HIGH_PEAK.metersPerPoint, HIGH_PEAK.maxBonus);
  }
  if (theme === 'sea' && sizeClass === 'large' && OPEN_SEA_NAME.test(name)) return Math.max(prominence, 72);
  if (category === 'place' && HISTORIC_ROUTE_NAME.test(name)) return Math.min(prominence, 8);
  if (category === 'place' && GRAZING_COMMON_NAME.test(name)) return Math.min(prominence, 30);
  return Math.min(prominence, MAX_IMPORTANCE_BY_CATEGORY[category] ?? Infinity);
}
