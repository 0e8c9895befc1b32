import type { Coordinate } from '@/core/geo/lat-lon';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import type { EdgeClass } from '@/core/routing/edge-class';
import { FORD_BANK_DELAY_S, SECONDS_PER_M_AT_1_KMH } from '@/core/routing/edge-costs';
import { getEdgeCoordinates, getRoadLabel, type Graph, type RoadLabel } from '@/core/routing/graph';
import { COORDINATE_SCALE, NONE } from '@/core/routing/graph-format';
import type { LegPath } from '@/core/routing/leg-path';
import { getRestriction, type Restriction } from '@/core/routing/restrictions';
import type { RouteSpan, RoutingContext } from '@/core/routing/route';
import { getSpeedKmh } from '@/core/routing/vehicles';

/** Consecutive edges of one class and one road. A route has several times fewer runs than edges. */
export interface EdgeRun extends RouteSpan {
  edgeClass: EdgeClass;
  road: RoadLabel;
  restriction: Restriction;
  durationS: number;
}

export interface LegTrace {
  path: LegPath;
  runs: EdgeRun[];
  /** Where each edge starts in the route's geometry, followed by where the leg ends. */
  pointIndexes: number[];
  /** The distances from the route's start to the same points. */
  distancesFromStartM: number[];
}

/** Leaves out the edge's first point, which the previous edge ended with. */
function appendEdge({ points, edgeFirstPoints }: Graph, directedEdge: number, geometry: Coordinate[]): void {
  const scale = COORDINATE_SCALE;
  const firstOffset = edgeFirstPoints[directedEdge >> 1]! * 2;
  const lastOffset = edgeFirstPoints[(directedEdge >> 1) + 1]! * 2 - 2;
  if (directedEdge & 1) {
    for (let offset = lastOffset - 2; offset >= firstOffset; offset -= 2)
      geometry.push([points[offset]! / scale, points[offset + 1]! / scale]);
  } else {
    for (let offset = firstOffset + 2; offset <= lastOffset; offset += 2)
      geometry.push([points[offset]! / scale, points[offset + 1]! / scale]);
  }
}

function appendEdgePart(
  coordinates: Coordinate[],
  startM: number,
  endM: number,
  geometry: Coordinate[],
): void {
  const line = measureLine(coordinates);
  if (geometry.length === 0) geometry.push(getCoordinateAt(line, startM));
  line.distancesM.forEach((distanceM, index) => {
    if (distanceM > startM && distanceM < endM && index < coordinates.length - 1)
      geometry.push(coordinates[index]!);
  });
  geometry.push(getCoordinateAt(line, endM));
}

/** Appends the leg's points to `geometry`. `legStartM` is the length of the route before the leg. */
function traceLeg(
  graph: Graph,
  path: LegPath,
  context: RoutingContext,
  { geometry, legStartM }: { geometry: Coordinate[]; legStartM: number },
): LegTrace {
  const { edgeLengthsM, edgeClassIndexes, edgeRoadIndexes, walkingTimesS } = graph;
  const { directedEdges, startOffsetM, endOffsetM } = path;
  const isWalking = context.vehicle === 'foot';
  const lastIndex = directedEdges.length - 1;
  const runs: EdgeRun[] = [];
  const pointIndexes = [Math.max(0, geometry.length - 1)];
  const distancesFromStartM = [legStartM];

  function addRun(startEdgeIndex: number, endEdgeIndex: number, walkingTimeS: number): void {
    const edge = directedEdges[startEdgeIndex]! >> 1;
    const edgeClass = graph.edgeClasses[edgeClassIndexes[edge]!]!;
    const distanceFromStartM = distancesFromStartM[startEdgeIndex]!;
    const distanceM = distancesFromStartM[endEdgeIndex]! - distanceFromStartM;
    if (distanceM === 0) return;
    const fordDelayS = (endEdgeIndex - startEdgeIndex) * edgeClass.fordBankCount * FORD_BANK_DELAY_S;
    runs.push({
      startIndex: pointIndexes[startEdgeIndex]!,
      endIndex: pointIndexes[endEdgeIndex]!,
      distanceFromStartM,
      distanceM,
      edgeClass,
      road: getRoadLabel(graph, edgeRoadIndexes[edge]!),
      restriction: getRestriction(graph, edgeClass, context),
      durationS: isWalking
        ? walkingTimeS
        : (distanceM * SECONDS_PER_M_AT_1_KMH) / getSpeedKmh(edgeClass, context.vehicle) + fordDelayS,
    });
  }

  let distanceFromStartM = legStartM;
  let runStartIndex = 0;
  let runWalkingTimeS = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const directedEdge = directedEdges[index]!;
    const edge = directedEdge >> 1;
    let lengthM = edgeLengthsM[edge]!;
    if (index > 0 && index < lastIndex) {
      appendEdge(graph, directedEdge, geometry);
    } else {
      const startM = index === 0 ? startOffsetM : 0;
      const endM = index === lastIndex ? endOffsetM : lengthM;
      appendEdgePart(getEdgeCoordinates(graph, directedEdge), startM, endM, geometry);
      lengthM = endM - startM;
    }
    if (isWalking) runWalkingTimeS += (walkingTimesS[directedEdge]! * lengthM) / edgeLengthsM[edge]!;
    distanceFromStartM += lengthM;
    pointIndexes.push(geometry.length - 1);
    distancesFromStartM.push(distanceFromStartM);

    const nextEdge = index < lastIndex ? directedEdges[index + 1]! >> 1 : NONE;
    if (
      edgeClassIndexes[nextEdge] !== edgeClassIndexes[edge] ||
      edgeRoadIndexes[nextEdge] !== edgeRoadIndexes[edge]
    ) {
      addRun(runStartIndex, index + 1, runWalkingTimeS);
      runStartIndex = index + 1;
      runWalkingTimeS = 0;
    }
  }
  return { path, runs, pointIndexes, distancesFromStartM };
}

export function traceRoute(
  graph: Graph,
  paths: LegPath[],
  context: RoutingContext,
): { geometry: Coordinate[]; legs: LegTrace[] } {
  const geometry: Coordinate[] = [];
  let legStartM = 0;
  const legs = paths.map((path) => {
    const leg = traceLeg(graph, path, context, { geometry, legStartM });
    legStartM = leg.distancesFromStartM[path.directedEdges.length]!;
    return leg;
  });
  return { geometry, legs };
}
