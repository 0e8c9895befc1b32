import { toCoordinate } from '@/core/geo/lat-lon';
import { ALWAYS_LABELLED_TYPES, type LabelClass } from '@/core/map-style/tile-schema';
import { POI_TYPES, type PlaceType } from '@/core/places/place';
import type { LabelRecord } from '@/map-builder/places/label-record';
import type { LabelCandidate, SpacingRule } from './assign-min-zooms';

export interface PlaceLabel extends LabelCandidate {
  record: LabelRecord;
  labelClass: LabelClass;
  rank: number;
  isAlwaysLabelled: boolean;
}

/** The least prominence that justifies a label at each zoom, where there is room for it. */
const MIN_PROMINENCE_BY_ZOOM: Record<LabelClass, Record<number, number>> = {
  town: { 3: 95, 4: 70, 5: 60, 6: 50, 8: 40, 9: 0 },
  ice: { 4: 80, 5: 70, 6: 60, 7: 50, 8: 35, 9: 20, 10: 0 },
  sea: { 4: 75, 5: 65, 6: 50, 7: 40, 8: 30, 9: 20, 11: 0 },
  water: { 6: 70, 7: 55, 8: 40, 9: 25, 10: 15, 11: 0 },
  land: { 6: 65, 7: 50, 8: 35, 9: 20, 10: 10, 11: 0 },
  peak: { 6: 70, 7: 55, 8: 40, 9: 25, 10: 0 },
  poi: { 7: 70, 8: 55, 9: 40, 10: 25, 11: 15, 12: 0 },
  farm: { 10: 20, 11: 10, 12: 0 },
};

/** The least prominence of ranks 0, 1 and 2. */
const RANK_THRESHOLDS = { town: [95, 78, 60], default: [75, 50, 28] };

/** Huts compete with other names from `earliest`, and yield only to other huts from `guaranteed`. */
export const HUT_ZOOMS = { earliest: 7, guaranteed: 9 };
const BUSINESS_MIN_ZOOM = 12;
/** Below this zoom a river is named along its line only. */
const RIVER_MIN_ZOOM = 12;

const CHARACTER_WIDTH_PT = 6;
const MAX_LINE_CHARACTERS = 18;
const LINE_HEIGHT_PT = 14;
const ICON_SIZE_PT = 20;
const GAPS_PT_BY_RANK = [6, 12, 20, 30];

const CLASSES_BY_THEME: Record<LabelRecord['theme'], LabelClass> = {
  settlement: 'land',
  farm: 'farm',
  business: 'farm',
  land: 'land',
  water: 'water',
  sea: 'sea',
  ice: 'ice',
};

function classifyLabel({ type, theme }: LabelRecord): LabelClass {
  if ((POI_TYPES as readonly PlaceType[]).includes(type)) return 'poi';
  return type === 'town' || type === 'peak' ? type : CLASSES_BY_THEME[theme];
}

function getEarliestZoom(record: LabelRecord, labelClass: LabelClass): number {
  const [zoom] = Object.entries(MIN_PROMINENCE_BY_ZOOM[labelClass]).find(
    ([, least]) => record.prominence >= least,
  )!;
  if (record.category === 'river') return RIVER_MIN_ZOOM;
  return labelClass === 'farm' && record.theme === 'business' ? BUSINESS_MIN_ZOOM : Number(zoom);
}

export function createPlaceLabel(record: LabelRecord): PlaceLabel {
  const labelClass = classifyLabel(record);
  const isAlwaysLabelled = ALWAYS_LABELLED_TYPES.includes(record.type);
  const thresholds = labelClass === 'town' ? RANK_THRESHOLDS.town : RANK_THRESHOLDS.default;
  const lineCount = Math.ceil(record.name.length / MAX_LINE_CHARACTERS) + (labelClass === 'peak' ? 1 : 0);
  const iconSizePt = labelClass === 'poi' ? ICON_SIZE_PT : 0;
  return {
    record,
    labelClass,
    isAlwaysLabelled,
    rank: thresholds.filter((least) => record.prominence < least).length,
    coordinate: toCoordinate(record),
    earliestZoom: isAlwaysLabelled ? HUT_ZOOMS.earliest : getEarliestZoom(record, labelClass),
    widthPt: Math.min(record.name.length, MAX_LINE_CHARACTERS) * CHARACTER_WIDTH_PT + iconSizePt,
    heightPt: Math.max(lineCount * LINE_HEIGHT_PT, iconSizePt),
  };
}

export function compareLabelPriority(first: PlaceLabel, second: PlaceLabel): number {
  return first.earliestZoom - second.earliestZoom || second.record.prominence - first.record.prominence;
}

export const PLACE_SPACING: SpacingRule<PlaceLabel> = {
  getGapPt(label, neighbour, zoom) {
    if (label.isAlwaysLabelled) return neighbour.isAlwaysLabelled || zoom < HUT_ZOOMS.guaranteed ? 4 : null;
    return GAPS_PT_BY_RANK[label.rank]!;
  },
  maxGapPt: Math.max(...GAPS_PT_BY_RANK),
};
