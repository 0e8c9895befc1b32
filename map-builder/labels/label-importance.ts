import { BADGE_POI_TYPES } from '@/core/map-style/artwork';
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

/** Rivers and protected areas are also named along their lines, and an airport is identified by its runway. */
const MAX_IMPORTANCE_BY_CATEGORY: Partial<Record<PlaceCategory, number>> = {
  river: 0,
  protectedArea: 20,
  airport: 20,
  food: 8,
};

/** IS 50V's size class follows extent, which overrates these kinds of name. None of them is a landmark. */
const MAX_IMPORTANCE_BY_NAME = [
  // Old riding routes and power lines.
  { pattern: /(leið|vegur|gata|götur|stígur|slóð|lína( \d)?)$/, maxImportance: 8 },
  // Gullies.
  { pattern: /gil$/, maxImportance: 20 },
  // Grazing commons.
  { pattern: /afrétt(ur|ir)?$/i, maxImportance: 30 },
];
/** Oceans and wide bays are large enough for a name at country zoom, unlike the fjords of the same size class. */
const OPEN_SEA_NAME = /(haf|flói)$/;

const HIGH_PEAK = { minElevationM: 1200, metersPerPoint: 28, maxBonus: 20 };
/** Search ranks a much-visited hill or cove above a mountain or a fjord, which an overview must show first. */
const MAX_HILL_IMPORTANCE = 60;
const MAX_COVE_IMPORTANCE = 45;
/** Fuel is scarce outside the towns, and a driver looks for it at regional zoom. */
const FUEL_IMPORTANCE = 38;

export function isServiceType(type: PlaceType): boolean {
  return (BADGE_POI_TYPES as PlaceType[]).includes(type);
}

export function classifyLabel({ type, category, theme, elevationM }: LabelRecord): LabelClass {
  if ((POI_TYPES as readonly PlaceType[]).includes(type)) return 'poi';
  // Such a point is the centre of a crater or a caldera, often in a lake, and not a summit.
  if (category === 'volcano' && elevationM === null) return 'land';
  return type === 'town' || type === 'peak' ? type : CLASSES_BY_THEME[theme];
}

/** Adjusts a place's prominence, which is tuned for search, to its importance on a map. The scale is the same. */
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
    if (excessM === 0 && sizeClass !== 'large') return Math.min(prominence, MAX_HILL_IMPORTANCE);
    return prominence + Math.min(excessM / HIGH_PEAK.metersPerPoint, HIGH_PEAK.maxBonus);
  }
  if (theme === 'sea' && sizeClass === 'large' && OPEN_SEA_NAME.test(name)) return Math.max(prominence, 72);
  if (theme === 'sea' && sizeClass !== 'large') return Math.min(prominence, MAX_COVE_IMPORTANCE);
  const isLandform = type === 'place' && theme === 'land';
  const nameLimit = isLandform ? MAX_IMPORTANCE_BY_NAME.find(({ pattern }) => pattern.test(name)) : undefined;
  return Math.min(prominence, nameLimit?.maxImportance ?? MAX_IMPORTANCE_BY_CATEGORY[category] ?? Infinity);
}
