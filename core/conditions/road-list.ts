import { foldName } from '@/core/places/fold-name';
import { deduplicateNotices, listClosedSegmentIds, type RoadNotice, type RoadReport } from './road-records';
import type { RoadSegment } from './road-segments';

export const ROAD_GROUPS = ['closed', 'impassable', 'difficult', 'notices', 'unknown', 'open'] as const;
export type RoadGroup = (typeof ROAD_GROUPS)[number];

export type RoadListItem = {
  key: string;
  group: RoadGroup;
  roadName: string;
  /** Null when the installed map has no line for the road. */
  segment: RoadSegment | null;
} & ({ type: 'report'; report: RoadReport } | { type: 'notice'; notice: RoadNotice });

export interface RoadListSection {
  group: RoadGroup;
  data: RoadListItem[];
}

export interface RoadFilter {
  query: string;
  isFRoadsOnly: boolean;
  group: RoadGroup | null;
}

export const EMPTY_ROAD_FILTER: RoadFilter = { query: '', isFRoadsOnly: false, group: null };

/** A road number in a folded query: `208`, `f208`, `f 208` or `road 1`. */
const ROAD_NUMBER_PATTERN = /(?:\b(?:road|route|vegur|thjodvegur) )?(?:\bf ?|\b)(\d+)\b/;
const UNNUMBERED_SORT_KEY = 100_000;

/** Names are folded on the first search, not when the list opens. */
const searchTexts = new WeakMap<RoadListItem, string>();

function getSearchText(item: RoadListItem): string {
  if (!searchTexts.has(item)) {
    const texts = item.type === 'report' ? [item.report.note] : [item.notice.title, item.notice.text];
    const description = texts.flatMap(({ is, en }) => [is, en]).join(' ');
    searchTexts.set(item, foldName(`${item.roadName} ${item.segment?.name ?? ''} ${description}`));
  }
  return searchTexts.get(item)!;
}

function getDigits(roadNumber: string): string {
  return roadNumber.replace('F', '');
}

/**
 * Joins the feeds to the map's segments, in order of road number. A closure notice replaces its segment's
 * report, which can still describe the surface as clear.
 */
export function createRoadListItems(
  reports: RoadReport[],
  notices: RoadNotice[],
  segments: RoadSegment[],
): RoadListItem[] {
  const segmentsById = new Map<string | null, RoadSegment>(
    segments.map((segment) => [segment.segmentId, segment]),
  );
  const namesById = new Map<string | null, string>(reports.map(({ segmentId, name }) => [segmentId, name]));

  function describeRoad(segmentId: string | null): Pick<RoadListItem, 'roadName' | 'segment'> {
    const segment = segmentsById.get(segmentId) ?? null;
    return { segment, roadName: namesById.get(segmentId) || (segment?.name ?? '') };
  }

  const closedSegmentIds = new Set(listClosedSegmentIds(notices));
  const noticeItems = deduplicateNotices(notices).map((notice): RoadListItem => ({
    type: 'notice',
    notice,
    key: `notice-${notice.id}`,
    group: notice.isClosure ? 'closed' : 'notices',
    ...describeRoad(notice.segmentId),
  }));
  const reportItems = reports
    .filter(({ segmentId }) => !closedSegmentIds.has(segmentId))
    .map((report): RoadListItem => ({
      type: 'report',
      report,
      key: report.segmentId,
      group: report.status,
      ...describeRoad(report.segmentId),
    }));
  return [...reportItems, ...noticeItems]
    .map((item) => ({
      item,
      sortKey: Number(getDigits(item.segment?.roadNumbers[0] ?? '')) || UNNUMBERED_SORT_KEY,
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * The F is ignored, because one road can have sections of both kinds. When no road has exactly that number,
 * the user is probably still typing it, so it matches as a prefix.
 */
function filterByRoadNumber(items: RoadListItem[], digits: string): RoadListItem[] {
  function selectItems(isMatch: (roadDigits: string) => boolean): RoadListItem[] {
    return items.filter(({ segment }) => segment?.roadNumbers.map(getDigits).some(isMatch));
  }
  const exactMatches = selectItems((roadDigits) => roadDigits === digits);
  return exactMatches.length > 0 ? exactMatches : selectItems((roadDigits) => roadDigits.startsWith(digits));
}

export function filterRoadListItems(
  items: RoadListItem[],
  { query, isFRoadsOnly }: Omit<RoadFilter, 'group'>,
): RoadListItem[] {
  const foldedQuery = foldName(query);
  const digits = ROAD_NUMBER_PATTERN.exec(foldedQuery)?.[1];
  const words = foldedQuery.replace(ROAD_NUMBER_PATTERN, '').split(' ').filter(Boolean);
  return (digits ? filterByRoadNumber(items, digits) : items)
    .filter(({ segment }) => !isFRoadsOnly || segment?.isFRoad)
    .filter((item) => words.every((word) => getSearchText(item).includes(word)));
}

/** Closures come first. Empty groups are left out. */
export function groupRoadListItems(items: RoadListItem[]): RoadListSection[] {
  return ROAD_GROUPS.map((group) => ({ group, data: items.filter((item) => item.group === group) })).filter(
    ({ data }) => data.length > 0,
  );
}
