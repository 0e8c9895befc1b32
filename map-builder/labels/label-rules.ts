import { ICELAND_CENTER, toCoordinate, type LatLon } from '@/core/geo/lat-lon';
import { LABEL_TYPOGRAPHY } from '@/core/map-style/label-typography';
import { ALWAYS_LABELLED_TYPES, type LabelClass, type LabelSide } from '@/core/map-style/tile-schema';
import type { PlaceType } from '@/core/places/place';
import type { LabelRecord } from '@/map-builder/places/label-record';
import type { LabelCandidate, PlacementRules } from './assign-min-zooms';
import { estimateLabelBox, estimateTextExtent, type LabelText, type TextExtent } from './label-box';
import { classifyLabel, computeImportance, isServiceType } from './label-importance';
import type { LabelContext } from './label-context';

interface PlaceLabel extends LabelCandidate, LabelText, TextExtent {
  placeId: string;
  type: PlaceType;
  /** Labels with a higher priority are placed first. */
  priority: number;
  isAlwaysLabelled: boolean;
  isService: boolean;
}

/** The minimum importance that justifies a label at each zoom, where there is room for it. */
const MIN_IMPORTANCE_BY_ZOOM: Record<LabelClass, Record<number, number>> = {
  town: { 3: 95, 4: 76, 5: 66, 6: 60, 7: 50, 8: 0 },
  ice: { 4: 90, 5: 70, 6: 57, 7: 50, 8: 35, 9: 20, 10: 0 },
  sea: { 5: 65, 6: 50, 8: 25, 10: 8, 11: 0 },
  water: { 6: 65, 7: 52, 8: 34, 9: 22, 10: 10, 11: 1, 12: 0 },
  land: { 6: 62, 7: 42, 8: 25, 9: 12, 10: 8, 11: 0 },
  peak: { 6: 64, 7: 52, 8: 36, 9: 25, 10: 0 },
  poi: { 6: 80, 7: 66, 8: 52, 9: 35, 10: 24, 11: 15, 12: 0 },
  farm: { 9: 40, 10: 18, 11: 10, 12: 0 },
};
const PRIORITY_BONUSES = { town: 100, iceCap: 60, hut: 50, service: 25, glacier: 15, sight: 10, peak: 10 };

/** The minimum importance of ranks 0, 1 and 2. */
const RANK_THRESHOLDS = { town: [95, 78, 62], default: [75, 50, 25] };
const MAX_MAJOR_RANK = 1;

/** Huts compete with other names from their earliest zoom, and collide only with other huts from `guaranteed`. */
export const HUT_ZOOMS = { hut: 7, shelter: 8, guaranteed: 9 };
const BUSINESS_MIN_ZOOM = 12;
const MAX_COUNTRY_ZOOM = 5;
/** From this zoom an area's name does not block a POI. The renderer moves the name instead. */
const POI_OVER_AREA_MIN_ZOOM = 11;
/** In a town, these would otherwise fill the space that the names of districts and streets need. */
const URBAN_MIN_ZOOMS = { poi: 11, minorSight: 14, minorBuilding: 15 };
const MIN_LANDMARK_BUILDING_IMPORTANCE = 30;

const GAPS_PT = {
  byRank: [2, 5, 13, 17],
  townByRank: [2, 2, 9, 9],
  hut: 8,
  poi: 2,
  samePoiType: 34,
  sameName: 90,
};

const ICON_LABEL_SIDES: LabelSide[] = ['east', 'west', 'south', 'north'];
const WEST_COAST_LON = -21.5;

export function hasIcon(labelClass: LabelClass): boolean {
  return LABEL_TYPOGRAPHY[labelClass].iconSizePt > 0;
}

function getSeawardSide({ lat, lon }: LatLon): LabelSide {
  if (lat > ICELAND_CENTER.lat) return 'north';
  return lon < WEST_COAST_LON ? 'west' : 'south';
}

function getEarliestZoom(
  { type, name, theme }: LabelRecord,
  labelClass: LabelClass,
  importance: number,
): number {
  if (name && (type === 'hut' || type === 'shelter')) return HUT_ZOOMS[type];
  if (labelClass === 'farm' && theme === 'business') return BUSINESS_MIN_ZOOM;
  const thresholds = Object.entries(MIN_IMPORTANCE_BY_ZOOM[labelClass]);
  const [zoom] = thresholds.find(([, minImportance]) => importance >= minImportance)!;
  return Number(zoom);
}

function getUrbanMinZoom({ type }: LabelRecord, { labelClass, rank }: LabelText, importance: number): number {
  if (labelClass === 'poi')
    return isServiceType(type) || rank <= MAX_MAJOR_RANK ? URBAN_MIN_ZOOMS.poi : URBAN_MIN_ZOOMS.minorSight;
  return labelClass === 'farm' && importance < MIN_LANDMARK_BUILDING_IMPORTANCE
    ? URBAN_MIN_ZOOMS.minorBuilding
    : 0;
}

function getPriorityBonus(type: PlaceType, { labelClass, rank }: LabelText): number {
  if (ALWAYS_LABELLED_TYPES.includes(type)) return PRIORITY_BONUSES.hut;
  if (labelClass === 'poi') return isServiceType(type) ? PRIORITY_BONUSES.service : PRIORITY_BONUSES.sight;
  if (labelClass === 'ice')
    return rank <= MAX_MAJOR_RANK ? PRIORITY_BONUSES.iceCap : PRIORITY_BONUSES.glacier;
  return labelClass === 'town' || labelClass === 'peak' ? PRIORITY_BONUSES[labelClass] : 0;
}

function listSides(
  record: LabelRecord,
  { labelClass, rank }: LabelText,
  earliestZoom: number,
  context: LabelContext,
): LabelSide[] {
  // At country zoom a town's name extends over the sea, where it covers no land.
  if (labelClass === 'town' && earliestZoom <= MAX_COUNTRY_ZOOM)
    return [getSeawardSide(record), 'east', 'south', 'north'];
  if (labelClass === 'poi' && context.hasServiceToEast) return ['west', ...ICON_LABEL_SIDES];
  if (hasIcon(labelClass)) return ICON_LABEL_SIDES;
  return rank <= MAX_MAJOR_RANK ? ['center', 'north', 'south'] : ['center'];
}

export function createPlaceLabel(record: LabelRecord, context: LabelContext): PlaceLabel {
  const { id: placeId, name, type } = record;
  const labelClass = classifyLabel(record);
  const importance = computeImportance(record);
  const thresholds = labelClass === 'town' ? RANK_THRESHOLDS.town : RANK_THRESHOLDS.default;
  const rank = thresholds.filter((minImportance) => importance < minImportance).length;
  const text = { name, labelClass, rank, elevationM: labelClass === 'peak' ? record.elevationM : null };
  const isAlwaysLabelled = ALWAYS_LABELLED_TYPES.includes(type);
  const earliestZoom = Math.max(
    getEarliestZoom(record, labelClass, importance),
    context.isUrban ? getUrbanMinZoom(record, text, importance) : 0,
  );
  return {
    placeId,
    type,
    ...text,
    ...estimateTextExtent(text),
    priority: importance + getPriorityBonus(type, text),
    isAlwaysLabelled,
    isService: isServiceType(type),
    coordinate: toCoordinate(record),
    earliestZoom,
    sides: listSides(record, text, earliestZoom, context),
    reservesSpace: rank <= MAX_MAJOR_RANK,
  };
}

function getGapPt(label: PlaceLabel, neighbor: PlaceLabel, zoom: number): number | null {
  if (label.isAlwaysLabelled) {
    if (neighbor.isAlwaysLabelled) return GAPS_PT.hut;
    return zoom < HUT_ZOOMS.guaranteed ? GAPS_PT.poi : null;
  }
  if (label.labelClass === 'town') return GAPS_PT.townByRank[label.rank]!;
  // A service's icon is informative even where its name is a repetition.
  if (!label.isService && label.name !== '' && label.name === neighbor.name) return GAPS_PT.sameName;
  if (label.labelClass !== 'poi') return GAPS_PT.byRank[label.rank]!;
  if (zoom >= POI_OVER_AREA_MIN_ZOOM && !hasIcon(neighbor.labelClass)) return null;
  return label.type === neighbor.type ? GAPS_PT.samePoiType : GAPS_PT.poi;
}

export const PLACE_RULES: PlacementRules<PlaceLabel> = {
  getBox: estimateLabelBox,
  getGapPt,
  maxGapPt: GAPS_PT.sameName,
};
