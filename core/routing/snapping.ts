import { toLatLon, type LatLon } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import { getEdgeCoordinates, type Graph } from './graph';
import { COORDINATE_SCALE } from './graph-format';

const METERS_PER_DEGREE = 111_195;
const METERS_PER_UNIT = METERS_PER_DEGREE / COORDINATE_SCALE;
/** A point this close to an end of its edge is at the junction. */
const JUNCTION_RADIUS_M = 0.3;

interface EdgePosition {
  edge: number;
  /** From the edge's first point. */
  offsetM: number;
}

/** A position at which a route can start or end for a waypoint. */
export interface Endpoint extends EdgePosition {
  /** What choosing this endpoint adds to the route's cost. */
  cost: number;
}

export interface Snap extends EdgePosition {
  point: LatLon;
  /** From the snapped point to the edge. */
  distanceM: number;
  /** The edge's forward bearing at the position. */
  bearingDeg: number;
}

export type EdgeFilter = (edge: number) => boolean;

/** A point in the graph's units. Multiplying by `lonScale` makes a unit of longitude as long as one of latitude. */
interface LocalOrigin {
  x: number;
  y: number;
  lonScale: number;
}

interface Projection {
  edge: number;
  /** In units of latitude. */
  squaredDistance: number;
  /** The index, within the edge, of the point before the projection. */
  pointIndex: number;
  fraction: number;
}

export function getTailPosition(graph: Graph, directedEdge: number): EdgePosition {
  const edge = directedEdge >> 1;
  return { edge, offsetM: directedEdge & 1 ? graph.edgeLengthsM[edge]! : 0 };
}

function toLocalOrigin({ lat, lon }: LatLon): LocalOrigin {
  return { x: lon * COORDINATE_SCALE, y: lat * COORDINATE_SCALE, lonScale: Math.cos((lat * Math.PI) / 180) };
}

function projectOnEdge({ points, edgeFirstPoints }: Graph, origin: LocalOrigin, edge: number): Projection {
  const { x, y, lonScale } = origin;
  const firstPoint = edgeFirstPoints[edge]!;
  const endPoint = edgeFirstPoints[edge + 1]!;
  const nearest = { edge, squaredDistance: Infinity, pointIndex: 0, fraction: 0 };
  let fromX = (points[firstPoint * 2]! - x) * lonScale;
  let fromY = points[firstPoint * 2 + 1]! - y;
  for (let point = firstPoint + 1; point < endPoint; point++) {
    const deltaX = (points[point * 2]! - x) * lonScale - fromX;
    const deltaY = points[point * 2 + 1]! - y - fromY;
    const ratio = -(fromX * deltaX + fromY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    const fraction = ratio <= 0 ? 0 : ratio >= 1 ? 1 : ratio;
    const projectedX = fromX + fraction * deltaX;
    const projectedY = fromY + fraction * deltaY;
    const squaredDistance = projectedX * projectedX + projectedY * projectedY;
    if (squaredDistance < nearest.squaredDistance) {
      nearest.squaredDistance = squaredDistance;
      nearest.pointIndex = point - 1 - firstPoint;
      nearest.fraction = fraction;
    }
    fromX += deltaX;
    fromY += deltaY;
  }
  return nearest;
}

function toSnap(graph: Graph, { edge, squaredDistance, pointIndex, fraction }: Projection): Snap {
  const line = measureLine(getEdgeCoordinates(graph, 2 * edge).slice(0, pointIndex + 2));
  const { coordinates, distancesM } = line;
  const lengthM = graph.edgeLengthsM[edge]!;
  let offsetM = distancesM[pointIndex]! + fraction * (distancesM[pointIndex + 1]! - distancesM[pointIndex]!);
  if (offsetM < JUNCTION_RADIUS_M) offsetM = 0;
  else if (offsetM > lengthM - JUNCTION_RADIUS_M) offsetM = lengthM;
  return {
    edge,
    offsetM,
    point: toLatLon(getCoordinateAt(line, offsetM)),
    distanceM: Math.sqrt(squaredDistance) * METERS_PER_UNIT,
    bearingDeg: getBearingDeg(toLatLon(coordinates[pointIndex]!), toLatLon(coordinates[pointIndex + 1]!)),
  };
}

/** Projections on the accepted edges within `radius` units of latitude, nearest first. */
function projectWithin(
  graph: Graph,
  origin: LocalOrigin,
  radius: number,
  isAccepted: EdgeFilter,
): Projection[] {
  const { x, y, lonScale } = origin;
  const squaredRadius = radius * radius;

  function isCandidate(edge: number, minX: number, minY: number, maxX: number, maxY: number): boolean {
    if (!isAccepted(edge)) return false;
    const gapX = Math.max(minX - x, x - maxX, 0) * lonScale;
    const gapY = Math.max(minY - y, y - maxY, 0);
    return gapX * gapX + gapY * gapY <= squaredRadius;
  }

  return graph.edgeTree
    .search(x - radius / lonScale, y - radius, x + radius / lonScale, y + radius, isCandidate)
    .map((edge) => projectOnEdge(graph, origin, edge))
    .filter(({ squaredDistance }) => squaredDistance <= squaredRadius)
    .sort((first, second) => first.squaredDistance - second.squaredDistance);
}

/** The nearest position on each accepted edge within `radiusM`, nearest first. */
export function findNearbySnaps(
  graph: Graph,
  point: LatLon,
  radiusM: number,
  isAccepted: EdgeFilter,
): Snap[] {
  return projectWithin(graph, toLocalOrigin(point), radiusM / METERS_PER_UNIT, isAccepted).map((projection) =>
    toSnap(graph, projection),
  );
}

/** The nearest position on an accepted edge; null when there is none within `radiusM`. */
export function snapToEdge(
  graph: Graph,
  point: LatLon,
  radiusM: number,
  isAccepted: EdgeFilter,
): Snap | null {
  const origin = toLocalOrigin(point);
  const maxRadius = radiusM / METERS_PER_UNIT;
  // The index measures to bounds, in degrees, so its nearest edge gives only an upper limit on the distance.
  const [nearbyEdge] = graph.edgeTree.neighbors(
    origin.x,
    origin.y,
    1,
    maxRadius / origin.lonScale,
    isAccepted,
  );
  if (nearbyEdge === undefined) return null;
  const radius = Math.min(maxRadius, Math.sqrt(projectOnEdge(graph, origin, nearbyEdge).squaredDistance) + 1);
  const [nearest] = projectWithin(graph, origin, radius, isAccepted);
  return nearest ? toSnap(graph, nearest) : null;
}
