import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getBearingDeg, getBearingDeltaDeg } from '@/core/geo/measure';
import { sampleLine } from '@/core/geo/measured-line';
import { createLineIndex, type LineIndex, type Projection } from '@/map-builder/geometry/line-index';
import type { SourceRoadSegment, SourceSegmentLine } from '@/map-builder/road-segments/read-road-segments';
import { cutEdge, getEndKeys, groupByEndKey, groupTouchingEdges, type WayEdge } from './way-edges';
import { getHighwayClass, isRoundabout } from './way-tags';

const SAMPLE_STEP_M = 50;
/** The two sources can differ by this much where a road has been realigned or was traced coarsely. */
export const SAME_NUMBER_TOLERANCE_M = 150;
const OTHER_NUMBER_TOLERANCE_M = 30;
const MAX_ANGLE_DEG = 40;
const MIN_RUN_SAMPLE_COUNT = 3;

export interface SegmentLine extends SourceSegmentLine {
  segment: SourceRoadSegment;
}

interface NumberedEdge extends WayEdge {
  roadNumber: string | null;
}

export interface MatchedEdge extends NumberedEdge {
  segmentLine: SegmentLine | null;
  /** See `assignTwinSegments`. */
  twinSegment?: SourceRoadSegment;
}

interface Indexes {
  segmentLines: LineIndex<SegmentLine>;
  edges: LineIndex<NumberedEdge>;
}

/** Consecutive samples of an edge that match the same segment, or none. */
interface Run {
  segmentLine: SegmentLine | null;
  sampleCount: number;
}

export function indexSegmentLines(segments: SourceRoadSegment[]): LineIndex<SegmentLine> {
  return createLineIndex(segments.flatMap((segment) => segment.lines.map((line) => ({ ...line, segment }))));
}

/** A roundabout also carries the crossing road, which a closure of the segment must not block. */
function canCarrySegment({ way }: WayEdge): boolean {
  const wayType = getHighwayClass(way.tags)?.wayType;
  return (wayType === 'road' || wayType === 'track') && !isRoundabout(way.tags);
}

export function hasSameNumber(edge: NumberedEdge, line: SegmentLine): boolean {
  return edge.roadNumber !== null && edge.roadNumber.replace('F', '') === line.roadNumber?.replace('F', '');
}

function isParallel(firstDeg: number, secondDeg: number): boolean {
  const angleDeg = Math.abs(getBearingDeltaDeg(firstDeg, secondDeg));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_ANGLE_DEG;
}

/** The edge that the segment follows at a point: one with its number if there is any, else the nearest. */
function findCarrierEdge(indexes: Indexes, segmentPoint: Projection<SegmentLine>): NumberedEdge | undefined {
  const nearbyEdges = indexes.edges
    .projectPoint(segmentPoint.coordinate, SAME_NUMBER_TOLERANCE_M)
    .filter(({ bearingDeg, isBeyondEnd }) => !isBeyondEnd && isParallel(bearingDeg, segmentPoint.bearingDeg))
    .map(({ line }) => line);
  return nearbyEdges.find((edge) => hasSameNumber(edge, segmentPoint.line)) ?? nearbyEdges[0];
}

function matchSample(
  indexes: Indexes,
  edge: NumberedEdge,
  from: Coordinate,
  to: Coordinate,
): SegmentLine | null {
  const midpoint: Coordinate = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  const projections = indexes.segmentLines
    .projectPoint(midpoint, edge.roadNumber ? SAME_NUMBER_TOLERANCE_M : OTHER_NUMBER_TOLERANCE_M)
    .filter(({ isBeyondEnd }) => !isBeyondEnd);
  const match =
    projections.find(({ line }) => hasSameNumber(edge, line)) ??
    projections.find(
      (projection) =>
        projection.distanceM <= OTHER_NUMBER_TOLERANCE_M &&
        isParallel(projection.bearingDeg, getBearingDeg(toLatLon(from), toLatLon(to))) &&
        findCarrierEdge(indexes, projection) === edge,
    );
  return match?.line ?? null;
}

function mergeEqualRuns(runs: Run[]): Run[] {
  const mergedRuns: Run[] = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    if (previous && previous.segmentLine?.segment === run.segmentLine?.segment)
      previous.sampleCount += run.sampleCount;
    else mergedRuns.push({ ...run });
  }
  return mergedRuns;
}

/** Gives each run that is too short to be more than noise to its longer neighbour, shortest first. */
function absorbShortRuns(runs: Run[]): Run[] {
  const minSampleCount = Math.min(...runs.map(({ sampleCount }) => sampleCount));
  if (runs.length === 1 || minSampleCount >= MIN_RUN_SAMPLE_COUNT) return runs;
  const index = runs.findIndex(({ sampleCount }) => sampleCount === minSampleCount);
  const [previous, next] = [runs[index - 1], runs[index + 1]];
  const { segmentLine } = (previous?.sampleCount ?? 0) >= (next?.sampleCount ?? 0) ? previous! : next!;
  return absorbShortRuns(mergeEqualRuns(runs.with(index, { segmentLine, sampleCount: minSampleCount })));
}

function matchEdge(indexes: Indexes, edge: NumberedEdge): MatchedEdge[] {
  const points = sampleLine(edge, SAMPLE_STEP_M);
  const samples = points
    .slice(1)
    .map((to, index) => ({ segmentLine: matchSample(indexes, edge, points[index]!, to), sampleCount: 1 }));
  const runs = absorbShortRuns(mergeEqualRuns(samples));
  let sampleIndex = 0;
  const offsetsM = runs.slice(0, -1).map(({ sampleCount }) => {
    sampleIndex += sampleCount;
    return (edge.distanceM * sampleIndex) / samples.length;
  });
  return cutEdge(edge, offsetsM).map((part, index) => ({ ...part, segmentLine: runs[index]!.segmentLine }));
}

/** Where a numbered road leaves a segment's line and rejoins it, the part between belongs to the segment. */
function fillRealignedParts(edges: MatchedEdge[]): void {
  const matchedEdgesByKey = groupByEndKey(edges.filter((edge) => edge.segmentLine));
  const unmatchedEdges = edges.filter(
    (edge) => !edge.segmentLine && edge.roadNumber && canCarrySegment(edge),
  );
  for (const roadNumber of new Set(unmatchedEdges.map((edge) => edge.roadNumber))) {
    for (const group of groupTouchingEdges(unmatchedEdges.filter((edge) => edge.roadNumber === roadNumber))) {
      const adjoiningLines = [...new Set(group.flatMap(getEndKeys))].flatMap(
        (key) =>
          matchedEdgesByKey.get(key)?.find((edge) => edge.roadNumber === roadNumber)?.segmentLine ?? [],
      );
      const segmentCount = new Set(adjoiningLines.map((line) => line.segment)).size;
      if (adjoiningLines.length >= 2 && segmentCount === 1)
        for (const edge of group) edge.segmentLine = adjoiningLines[0]!;
    }
  }
}

/** Ties each edge to the segment that follows it, and cuts the edge where that changes. */
export function matchSegments(edges: NumberedEdge[], segments: SourceRoadSegment[]): MatchedEdge[] {
  const indexes: Indexes = {
    segmentLines: indexSegmentLines(segments),
    edges: createLineIndex(edges.filter(canCarrySegment)),
  };
  const matchedEdges = edges.flatMap((edge) =>
    canCarrySegment(edge) ? matchEdge(indexes, edge) : [{ ...edge, segmentLine: null }],
  );
  fillRealignedParts(matchedEdges);
  return matchedEdges;
}
