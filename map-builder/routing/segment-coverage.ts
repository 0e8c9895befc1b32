import { measureLine, sampleLine } from '@/core/geo/measured-line';
import { createLineIndex } from '@/map-builder/geometry/line-index';
import type { SourceRoadSegment } from '@/map-builder/road-segments/read-road-segments';
import { SAME_NUMBER_TOLERANCE_M, type MatchedEdge } from './segment-matching';

const SAMPLE_STEP_M = 200;

/** The share of the segments' length, from 0 to 1, that has an edge of the same segment beside it. */
export function computeMatchedShare(edges: MatchedEdge[], segments: SourceRoadSegment[]): number {
  const edgeIndex = createLineIndex(edges.filter((edge) => edge.segmentLine));
  let totalM = 0;
  let matchedM = 0;
  for (const segment of segments) {
    for (const { coordinates } of segment.lines) {
      const line = measureLine(coordinates);
      const points = sampleLine(line, SAMPLE_STEP_M);
      const matchedPoints = points.filter((point) =>
        edgeIndex
          .projectPoint(point, SAME_NUMBER_TOLERANCE_M)
          .some(({ line: edge }) => edge.segmentLine?.segment === segment || edge.twinSegment === segment),
      );
      totalM += line.distanceM;
      matchedM += (line.distanceM * matchedPoints.length) / points.length;
    }
  }
  return totalM === 0 ? 0 : matchedM / totalM;
}
