import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { getBounds, type Bounds, type Coordinate } from '@/core/geo/lat-lon';

/** The straight piece between two consecutive coordinates of a line. */
export interface LinePiece<Line> {
  line: Line;
  from: Coordinate;
  to: Coordinate;
}

/** The projection of a point on a piece. */
export interface Projection<Line> {
  line: Line;
  coordinate: Coordinate;
  distanceM: number;
  bearingDeg: number;
  /** The point lies before the line's start or after its end. */
  isBeyondEnd: boolean;
}

export interface LineIndex<Line> {
  findPieces(bounds: Bounds): LinePiece<Line>[];
  /** The nearest point of each line within `radiusM`, nearest first. */
  projectPoint(point: Coordinate, radiusM: number): Projection<Line>[];
}

export function createLineIndex<Line extends { coordinates: Coordinate[] }>(lines: Line[]): LineIndex<Line> {
  const pieces = lines.flatMap((line) =>
    line.coordinates.slice(1).map((to, index) => ({ line, from: line.coordinates[index]!, to })),
  );
  if (pieces.length === 0) return { findPieces: () => [], projectPoint: () => [] };

  const tree = new Flatbush(pieces.length);
  for (const { from, to } of pieces) tree.add(...getBounds([from, to]));
  tree.finish();

  function findPieces(bounds: Bounds): LinePiece<Line>[] {
    return tree.search(...bounds).map((index) => pieces[index]!);
  }

  function projectPoint(point: Coordinate, radiusM: number): Projection<Line>[] {
    const ruler = new CheapRuler(point[1], 'meters');
    const projections = new Map<Line, Projection<Line>>();
    for (const { line, from, to } of findPieces(ruler.bufferPoint(point, radiusM))) {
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

  return { findPieces, projectPoint };
}
