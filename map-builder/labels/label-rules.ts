import { ICELAND_CENTER, toCoordinate, type LatLon } from '@/core/geo/lat-lon';
import { ALWAYS_LABELLED_TYPES, type LabelClass, type LabelSide } from '@/core/map-style/tile-schema';
import type { LabelRecord } from '@/map-builder/places/label-record';
import type { LabelCandidate, SpacingRule } from './assign-min-zooms';
import { classifyLabel, computeImportance } from './label-importance';

interface PlaceLabel extends LabelCandidate {
  record: LabelRecord;
  labelClass: LabelClass;
  rank: number;
  /** Labels with a higher priority get their room first. */
  priority: number;
  isAlwaysLabelled: boolean;
}

/** The least importance that justifies a label at each zoom, where there is room for it. */
const MIN_IMPORTANCE_BY_ZOOM: Record<LabelClass, Record<number, number>> = {
  town: { 3: 95, 4: 76, 5: 66, 6: 60, 7: 50, 8: 0 },
  ice: { 4: 90, 5: 70, 6: 57, 7: 50, 8: 35, 9: 20, 10: 0 },
  sea: { 5: 65, 6: 50, 8: 25, 10: 8, 11: 0 },
  water: { 6: 65, 7: 52, 8: 34, 9: 22, 10: 10, 11: 1, 12: 0 },
  land: { 6: 62, 7: 50, 8: 25, 9: 12, 10: 5, 11: 0 },
  peak: { 6: 64, 7: 52, 8: 36, 9: 25, 10: 0 },
  poi: { 7: 68, 8: 52, 9: 35, 10: 24, 11: 15, 12: 0 },
  farm: { 9: 40, 10: 18, 11: 10, 12: 0 },
};
const PRIORITY_BONUSES: Partial<Record<LabelClass, number>> = { town: 15, poi: 12 };

/** The least importance of ranks 0, 1 and 2. */
const RANK_THRESHOLDS = { town: [95, 78, 62], default: [75, 50, 25] };

/** Huts compete with other names from their earliest zoom, and yield only to other huts from `guaranteed`. */
export const HUT_ZOOMS = { hut: 7, shelter: 8, guaranteed: 9 };
const BUSINESS_MIN_ZOOM = 12;

const CHARACTER_WIDTH_PT = 5.8;
const MAX_LINE_CHARACTERS = 18;
const LINE_HEIGHT_PT = 14;
const ICON_SIZE_PT = 20;
const GAPS_PT = { byRank: [6, 12, 18, 23], town: 5, hut: 10, poi: 2, samePoiType: 40 };

const WEST_COAST_LON = -21.5;

/** At country zoom a town's name points out to sea, where it covers no land. */
export function getSeawardSide({ lat, lon }: LatLon): LabelSide {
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
  const [zoom] = Object.entries(MIN_IMPORTANCE_BY_ZOOM[labelClass]).find(([, least]) => importance >= least)!;
  return Number(zoom);
}

function estimateBox(
  record: LabelRecord,
  labelClass: LabelClass,
): Pick<LabelCandidate, 'widthPt' | 'heightPt' | 'offsetPt'> {
  const widthPt = Math.min(record.name.length, MAX_LINE_CHARACTERS) * CHARACTER_WIDTH_PT;
  const heightPt = Math.ceil(record.name.length / MAX_LINE_CHARACTERS) * LINE_HEIGHT_PT;
  switch (labelClass) {
    case 'poi':
      return { widthPt: widthPt + ICON_SIZE_PT, heightPt: Math.max(heightPt, ICON_SIZE_PT) };
    case 'peak':
      return { widthPt, heightPt: heightPt + LINE_HEIGHT_PT };
    case 'town': {
      const offsetsPt = { north: { x: 0, y: -8 }, south: { x: 0, y: 8 }, west: { x: -widthPt / 2, y: 0 } };
      return { widthPt, heightPt: heightPt + 8, offsetPt: offsetsPt[getSeawardSide(record)] };
    }
    default:
      return { widthPt, heightPt };
  }
}

export function createPlaceLabel(record: LabelRecord): PlaceLabel {
  const labelClass = classifyLabel(record);
  const importance = computeImportance(record);
  const thresholds = labelClass === 'town' ? RANK_THRESHOLDS.town : RANK_THRESHOLDS.default;
  return {
    record,
    labelClass,
    rank: thresholds.filter((least) => importance < least).length,
    priority: importance + (PRIORITY_BONUSES[labelClass] ?? 0),
    isAlwaysLabelled: ALWAYS_LABELLED_TYPES.includes(record.type),
    coordinate: toCoordinate(record),
    earliestZoom: getEarliestZoom(record, labelClass, importance),
    ...estimateBox(record, labelClass),
  };
}

export const PLACE_SPACING: SpacingRule<PlaceLabel> = {
  getGapPt(label, neighbor, zoom) {
    if (label.isAlwaysLabelled)
      return neighbor.isAlwaysLabelled || zoom < HUT_ZOOMS.guaranteed ? GAPS_PT.hut : null;
    if (label.labelClass === 'poi')
      return label.record.type === neighbor.record.type ? GAPS_PT.samePoiType : GAPS_PT.poi;
    return label.labelClass === 'town' ? GAPS_PT.town : GAPS_PT.byRank[label.rank]!;
  },
  maxGapPt: GAPS_PT.samePoiType,
};
