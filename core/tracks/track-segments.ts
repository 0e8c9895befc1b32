import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { simplifyLine } from '@/core/geo/simplify-line';
import type { TrackPoint } from './track';

/** About the width of the drawn line at the highest zoom that hikers use. */
const LINE_TOLERANCE_M = 2;

export function groupBySegment(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (point.segmentIndex !== points[index - 1]?.segmentIndex) segments.push([]);
    segments[segments.length - 1]!.push(point);
  });
  return segments;
}

/** The points that the map needs to draw the line. */
export function selectLineVertices(points: TrackPoint[]): TrackPoint[] {
  return groupBySegment(points).flatMap((segment) => simplifyLine(segment, LINE_TOLERANCE_M));
}

/** `segments` is indexed by segment index. */
export function extendSegments(segments: Coordinate[][], points: TrackPoint[]): Coordinate[][] {
  const extendedSegments = segments.slice();
  for (const segmentPoints of groupBySegment(points)) {
    const { segmentIndex } = segmentPoints[0]!;
    extendedSegments[segmentIndex] = (segments[segmentIndex] ?? []).concat(segmentPoints.map(toCoordinate));
  }
  return extendedSegments;
}
