import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';

/** The straight segment between two consecutive coordinates of a line. */
export interface LineSegment<Line> {
  line: Line;
  from: Coordinate;
  to: Coordinate;
}

/** The projection of a point on a line. */
export interface Projection<Line> {
  line: Line;
  coordinate: Coordinate;
  distanceM: number;
  bearingDeg: number;
  /** The point lies before the line's start or after its end. */
  isBeyondEnd: boolean;
}

export interface LineIndex<Line> {
  findLineSegments(bounds: Bounds): LineSegment<Line>[];
  /** The nearest point of each line within `radiusM`, nearest first. */
  projectPoint(point: Coordinate, radiusM: number): Projection<Line>[];
}

export function createLineIndex<Line extends { coordinates: Coordinate[] }>(lines: Line[]): LineIndex<Line> {
  const segments = lines.flatMap((line) =>
    line.coordinates.slice(1).map((to, index) => ({ line, from: line.coordinates[index]!, to })),
  );
  if (segments.length === 0) return { findLineSegments: () => [], projectPoint: () => [] };

  const tree = new Flatbush(segments.length);
  for (const { from, to } of segments) tree.add(...getBounds([from, to]));
  tree.finish();

  function findLineSegments(bounds: Bounds): LineSegment<Line>[] {
    return tree.search(...bounds).map((index) => segments[index]!);
  }

  function projectPoint(point: Coordinate, radiusM: number): Projection<Line>[] {
    const ruler = new CheapRuler(point[1], 'meters');
    const projections = new Map<Line, Projection<Line>>();
    for (const { line, from, to } of findLineSegments(ruler.bufferPoint(point, radiusM))) {
      const distanceM = ruler.pointToSegmentDistance(point, from, to);
      if (distanceM > (projections.get(line)?.distanceM ?? radiusM)) continue;
      const { point: coordinate, t: fraction } = ruler.pointOnLine([from, to], point);
      const isBeyondEnd =
        (fraction === 0 && from === line.coordinates[0]) ||
        (fraction === 1 && to === line.coordinates.at(-1));
      projections.set(line, {
        line,
        coordinate,
        distanceM,
        bearingDeg: ruler.bearing(from, to),
        isBeyondEnd,
      });
    }
    return [...projections.values()].sort((first, second) => first.distanceM - second.distanceM);
  }

  return { findLineSegments, projectPoint };
}
