import type { StageStatistics } from '@/map-builder/pipeline/stage';

/** National data matches 99 %. */
const MIN_MATCHED_PERCENT = 80;

/** A closure affects a route only through a segment that the routing stage has matched to its roads. */
export function checkRoadSegments({ matchedSegmentPercent }: StageStatistics): string[] {
  const percent = matchedSegmentPercent ?? 0;
  return percent >= MIN_MATCHED_PERCENT
    ? []
    : [
        `${percent} % of the road segments' length matches a road; expected at least ${MIN_MATCHED_PERCENT} %`,
      ];
}
