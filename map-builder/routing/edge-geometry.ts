import Flatbush from 'flatbush';
import { getBounds, toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import { getCoordinateAt, measureLine, type MeasuredLine } from '@/core/geo/measured-line';
import { simplifyCoordinates } from '@/core/geo/simplify-line';
import { COORDINATE_SCALE, DEGREES_PER_BEARING_UNIT, type GraphArrays } from '@/core/routing/graph-format';
import { computeRowOffsets } from './row-offsets';

const SIMPLIFICATION_TOLERANCE_M = 2;
/** A bearing over this length describes the way out of a junction better than its first piece does. */
const BEARING_BASELINE_M = 20;
/** Positions along an edge are divided by its length, which must not be 0. */
const MIN_EDGE_LENGTH_M = 0.01;

type GeometryArrays = Pick<
  GraphArrays,
  'departureBearings' | 'edgeLengthsM' | 'edgeFirstPoints' | 'points' | 'edgeTreeBytes'
>;

/** Simplifies a line, and converts it to the graph's integer units. */
function toGraphPoints(coordinates: Coordinate[]): Coordinate[] {
  return simplifyCoordinates(coordinates, SIMPLIFICATION_TOLERANCE_M).map(([lon, lat]) => [
    Math.round(lon * COORDINATE_SCALE),
    Math.round(lat * COORDINATE_SCALE),
  ]);
}

function measureLengthM(points: Coordinate[]): number {
  const { distanceM } = measureLine(points.map(([x, y]) => [x / COORDINATE_SCALE, y / COORDINATE_SCALE]));
  return Math.max(distanceM, MIN_EDGE_LENGTH_M);
}

function measureBearing(line: MeasuredLine, fromM: number, toM: number): number {
  const bearingDeg = getBearingDeg(
    toLatLon(getCoordinateAt(line, fromM)),
    toLatLon(getCoordinateAt(line, toM)),
  );
  return Math.round(bearingDeg / DEGREES_PER_BEARING_UNIT);
}

export function buildEdgeGeometry(edges: MeasuredLine[]): GeometryArrays {
  const pointsByEdge = edges.map((edge) => toGraphPoints(edge.coordinates));
  const edgeTree = new Flatbush(edges.length, undefined, Int32Array);
  for (const points of pointsByEdge) edgeTree.add(...getBounds(points));
  edgeTree.finish();

  const bearings = edges.flatMap((edge) => [
    measureBearing(edge, 0, BEARING_BASELINE_M),
    measureBearing(edge, edge.distanceM, edge.distanceM - BEARING_BASELINE_M),
  ]);
  return {
    departureBearings: Uint8Array.from(bearings),
    edgeLengthsM: Float32Array.from(pointsByEdge, measureLengthM),
    edgeFirstPoints: computeRowOffsets(pointsByEdge),
    points: Int32Array.from(pointsByEdge.flat(2)),
    edgeTreeBytes: new Uint8Array(edgeTree.data),
  };
}
