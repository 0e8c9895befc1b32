import { group, sum } from 'd3-array';
import { getCoordinateAt } from '@/core/geo/measured-line';
import type { LineIndex } from '@/map-builder/geometry/line-index';
import type { SourceRoadSegment } from '@/map-builder/road-segments/read-road-segments';
import { hasSameNumber, indexSegmentLines, type MatchedEdge, type SegmentLine } from './segment-matching';
import { getDrivingDirection, isTagSet } from './way-tags';

/** The source draws the two directions of a single tunnel far apart, so that both show on a map. */
const TUNNEL_TOLERANCE_M = 400;
const TWO_WAY_TOLERANCE_M = 30;
const ONE_WAY_TOLERANCE_M = 3;
/** Consecutive segments can overlap a little where they meet. */
const MIN_TWIN_LENGTH_M = 300;

function getToleranceM({ way: { tags } }: MatchedEdge): number {
  if (getDrivingDirection(tags) !== 'both') return ONE_WAY_TOLERANCE_M;
  return isTagSet(tags.tunnel) ? TUNNEL_TOLERANCE_M : TWO_WAY_TOLERANCE_M;
}

function findParallelSegment(
  segmentLines: LineIndex<SegmentLine>,
  edge: MatchedEdge,
): SourceRoadSegment | undefined {
  const projections = segmentLines
    .projectPoint(getCoordinateAt(edge, edge.distanceM / 2), TUNNEL_TOLERANCE_M)
    .filter(({ line, isBeyondEnd }) => !isBeyondEnd && hasSameNumber(edge, line));
  const own = projections.find(({ line }) => line.segment === edge.segmentLine?.segment);
  if (!own) return undefined;
  return projections.find(
    ({ line, distanceM }) =>
      line.segment !== own.line.segment && distanceM <= own.distanceM + getToleranceM(edge),
  )?.line.segment;
}

/** Sets `twinSegment` where one carriageway has a second segment: some roads have one for each direction. */
export function assignTwinSegments(edges: MatchedEdge[], segments: SourceRoadSegment[]): void {
  const segmentLines = indexSegmentLines(segments);
  const edgesBySegmentPair = group(
    edges.filter((edge) => edge.segmentLine),
    (edge) => edge.segmentLine!.segment,
    (edge) => findParallelSegment(segmentLines, edge),
  );
  for (const edgesByTwin of edgesBySegmentPair.values())
    for (const [twinSegment, twinEdges] of edgesByTwin)
      if (sum(twinEdges, (edge) => edge.distanceM) >= MIN_TWIN_LENGTH_M)
        for (const edge of twinEdges) edge.twinSegment = twinSegment;
}
