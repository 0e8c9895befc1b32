import { sumBy } from 'es-toolkit/math';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { foldName } from '@/core/places/fold-name';
import { toSearchKey } from '@/core/places/search-key';
import { createIcelandicSortKey } from './icelandic-order';
import { REGION_IDS, type RegionId, type TrailListItem } from './trail';

export const DURATION_CLASSES = ['short', 'halfDay', 'fullDay', 'multiDay'] as const;
export const TRAIL_FEATURES = ['loop', 'huts', 'noFords'] as const;
export const SORT_ORDERS = ['name', 'nearest', 'shortest', 'longest', 'quickest', 'mostAscent'] as const;

export type DurationClass = (typeof DURATION_CLASSES)[number];
export type TrailFeature = (typeof TRAIL_FEATURES)[number];
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface TrailFilter {
  query: string;
  /** A trail must be in one of these, unless there are none. */
  durations: DurationClass[];
  /** A trail must have all of these. */
  features: TrailFeature[];
}

interface RegionSummary {
  region: RegionId;
  trailCount: number;
  lengthM: number;
}

export const EMPTY_FILTER: TrailFilter = { query: '', durations: [], features: [] };

const MAX_WALK_MINUTES: Record<DurationClass, number> = {
  short: 120,
  halfDay: 300,
  fullDay: 600,
  multiDay: Infinity,
};

const FEATURE_PREDICATES: Record<TrailFeature, (trail: TrailListItem) => boolean> = {
  loop: ({ isLoop }) => isLoop,
  huts: ({ hutCount }) => hutCount > 0,
  noFords: ({ fordCount }) => fordCount === 0,
};

const SORT_KEYS: Record<SortOrder, (trail: TrailListItem, origin: LatLon) => number | string> = {
  name: ({ name }) => createIcelandicSortKey(name),
  nearest: ({ trailhead }, origin) => getDistanceM(origin, trailhead),
  shortest: ({ lengthM }) => lengthM,
  longest: ({ lengthM }) => -lengthM,
  quickest: ({ walkMinutes }) => walkMinutes,
  mostAscent: ({ ascentM }) => -ascentM,
};

function getDurationClass({ walkMinutes }: TrailListItem): DurationClass {
  return DURATION_CLASSES.find((durationClass) => walkMinutes <= MAX_WALK_MINUTES[durationClass])!;
}

function createSearchText({ name, otherNames, startName, endName }: TrailListItem): string {
  return [name, ...otherNames, startName, endName].map((text) => text && toSearchKey(foldName(text))).join();
}

/** Folds the names once, and returns a function that filters `trails` and keeps their order. */
export function indexTrails(trails: TrailListItem[]): (filter: TrailFilter) => TrailListItem[] {
  const searchTexts = trails.map(createSearchText);
  return ({ query, durations, features }) => {
    const queryKeys = foldName(query).split(' ').map(toSearchKey);
    return trails.filter(
      (trail, index) =>
        queryKeys.every((key) => searchTexts[index]!.includes(key)) &&
        (durations.length === 0 || durations.includes(getDurationClass(trail))) &&
        features.every((feature) => FEATURE_PREDICATES[feature](trail)),
    );
  };
}

/** `origin` is the point that the order `nearest` measures from. */
export function sortTrails(trails: TrailListItem[], order: SortOrder, origin: LatLon): TrailListItem[] {
  return trails
    .map((trail) => ({ trail, key: SORT_KEYS[order](trail, origin) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ trail }) => trail);
}

export function selectRegionTrails(trails: TrailListItem[], region: RegionId | 'all'): TrailListItem[] {
  return region === 'all' ? trails : trails.filter((trail) => trail.region === region);
}

/** Leaves out the regions that have no trail. */
export function summarizeRegions(trails: TrailListItem[]): RegionSummary[] {
  return REGION_IDS.map((region) => {
    const regionTrails = selectRegionTrails(trails, region);
    const lengthM = sumBy(regionTrails, (trail) => trail.lengthM);
    return { region, trailCount: regionTrails.length, lengthM };
  }).filter(({ trailCount }) => trailCount > 0);
}
