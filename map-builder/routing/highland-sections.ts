import type { SourceRoadSegment } from '@/map-builder/road-segments/read-road-segments';

/** Base ids of Vegagerðin's segments. A road's number is no test: 26, 35, 208, 578 and 734 have lowland parts. */
const HIGHLAND_SEGMENT_IDS_BY_ROAD = {
  26: ['81305'],
  35: ['91312', '91343', '91313', '91365', '91325'],
  208: ['91304'],
  222: ['91386'],
  336: ['130336'],
  550: ['91317', '91318'],
  551: ['91321'],
  570: ['91323'],
  578: ['91324'],
  734: ['91455', '91456'],
  735: ['130735'],
  756: ['91357', '91458'],
};

const SEASONAL_SEGMENT_IDS_BY_ROAD = {
  26: ['22608'],
  52: ['90417'],
  332: ['91349'],
  608: ['90706'],
  901: ['91333'],
  907: ['91371'],
  910: ['91130', '91131'],
  923: ['119234'],
  936: ['91137'],
  939: ['91211'],
};

/** Highland sections that count as F-roads although their number has no F. */
export const HIGHLAND_SEGMENT_IDS: ReadonlySet<string> = new Set(
  Object.values(HIGHLAND_SEGMENT_IDS_BY_ROAD).flat(),
);

/** Passes and fringe roads that are open to cars, with a warning. */
export const SEASONAL_SEGMENT_IDS: ReadonlySet<string> = new Set(
  Object.values(SEASONAL_SEGMENT_IDS_BY_ROAD).flat(),
);

export function isFRoadSegment({ segmentId, lines }: SourceRoadSegment): boolean {
  return HIGHLAND_SEGMENT_IDS.has(segmentId) || lines.some(({ roadNumber }) => roadNumber?.startsWith('F'));
}

/** A renumbered section would silently open a highland road to cars, so its absence fails the build. */
export function assertListedSegmentsExist(segments: { segmentId: string }[]): void {
  const segmentIds = new Set(segments.map(({ segmentId }) => segmentId));
  const missingIds = [...HIGHLAND_SEGMENT_IDS, ...SEASONAL_SEGMENT_IDS].filter((id) => !segmentIds.has(id));
  if (missingIds.length > 0)
    throw new Error(
      `no segment has the base id ${missingIds.join(', ')}; update map-builder/routing/highland-sections.ts`,
    );
}
