import type { Coordinate } from '@/core/geo/lat-lon';
import { getCoordinateAt, measureLine } from '@/core/geo/measured-line';
import type { EdgeClass } from '@/core/routing/edge-class';
import { FORD_BANK_DELAY_S, SECONDS_PER_M_AT_1_KMH } from '@/core/routing/edge-costs';
import { getEdgeCoordinates, getRoadLabel, type Graph, type RoadLabel } from '@/core/routing/graph';
import { COORDINATE_SCALE } from '@/core/routing/graph-format';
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
  directedEdges: number[];
  /** Where each edge starts in the route's geometry, followed by where the leg ends. */
  pointIndexes: Int32Array;
  /** The distances from the route's start to the same points. */
  distancesFromStartM: Float64Array;
}

/** Appends the travelled part of a leg's first or last edge, and returns its length. */
function appendEdgePart(graph: Graph, path: LegPath, edgeIndex: number, geometry: Coordinate[]): number {
  const directedEdge = path.directedEdges[edgeIndex]!;
  const isLast = edgeIndex === path.directedEdges.length - 1;
  const startM = edgeIndex === 0 ? path.startOffsetM : 0;
  const endM = isLast ? path.endOffsetM : graph.edgeLengthsM[directedEdge >> 1]!;
  const line = measureLine(getEdgeCoordinates(graph, directedEdge));
  if (geometry.length === 0) geometry.push(getCoordinateAt(line, startM));
  line.distancesM.slice(0, -1).forEach((distanceM, index) => {
    if (distanceM > startM && distanceM < endM) geometry.push(line.coordinates[index]!);
  });
  geometry.push(getCoordinateAt(line, endM));
  return endM - startM;
}

/** Appends the leg's points to `geometry`. `legStartM` is the length of the route before the leg. */
function traceLeg(graph: Graph, path: LegPath, geometry: Coordinate[], legStartM: number): LegTrace {
  const { points, edgeFirstPoints, edgeLengthsM } = graph;
  const { directedEdges } = path;
  const scale = COORDINATE_SCALE;
  const lastIndex = directedEdges.length - 1;
  const pointIndexes = new Int32Array(lastIndex + 2);
  const distancesFromStartM = new Float64Array(lastIndex + 2);
  let distanceFromStartM = legStartM;
  pointIndexes[0] = Math.max(0, geometry.length - 1);
  distancesFromStartM[0] = legStartM;

  for (let index = 0; index <= lastIndex; index++) {
    const directedEdge = directedEdges[index]!;
    if (index === 0 || index === lastIndex) {
      distanceFromStartM += appendEdgePart(graph, path, index, geometry);
    } else {
      const edge = directedEdge >> 1;
      const isBackward = directedEdge & 1;
      const firstOffset = edgeFirstPoints[edge]! * 2;
      const lastOffset = edgeFirstPoints[edge + 1]! * 2 - 2;
      const step = isBackward ? -2 : 2;
      const endOffset = isBackward ? firstOffset : lastOffset;
      // The edge's first point is skipped, because the previous edge ended with it.
      for (let offset = isBackward ? lastOffset : firstOffset; offset !== endOffset;) {
        offset += step;
        geometry.push([points[offset]! / scale, points[offset + 1]! / scale]);
      }
      distanceFromStartM += edgeLengthsM[edge]!;
    }
    pointIndexes[index + 1] = geometry.length - 1;
    distancesFromStartM[index + 1] = distanceFromStartM;
  }
  return { directedEdges, pointIndexes, distancesFromStartM };
}

export function traceRoute(graph: Graph, paths: LegPath[]): { geometry: Coordinate[]; legs: LegTrace[] } {
  const geometry: Coordinate[] = [];
  let legStartM = 0;
  const legs = paths.map((path) => {
    const leg = traceLeg(graph, path, geometry, legStartM);
    legStartM = leg.distancesFromStartM[path.directedEdges.length]!;
    return leg;
  });
  return { geometry, legs };
}

function sumWalkingTimeS(graph: Graph, leg: LegTrace, startEdgeIndex: number, endEdgeIndex: number): number {
  let timeS = 0;
  for (let index = startEdgeIndex; index < endEdgeIndex; index++) {
    const directedEdge = leg.directedEdges[index]!;
    const travelledM = leg.distancesFromStartM[index + 1]! - leg.distancesFromStartM[index]!;
    timeS += (graph.walkingTimesS[directedEdge]! * travelledM) / graph.edgeLengthsM[directedEdge >> 1]!;
  }
  return timeS;
}

/** A leg of no length has no runs. */
export function groupEdgeRuns(graph: Graph, leg: LegTrace, context: RoutingContext): EdgeRun[] {
  const { edgeClassIndexes, edgeRoadIndexes } = graph;
  const { directedEdges, pointIndexes, distancesFromStartM } = leg;
  const { vehicle } = context;
  const edgeCount = directedEdges.length;
  const runs: EdgeRun[] = [];
  for (let start = 0, end = 0; start < edgeCount; start = end) {
    const classIndex = edgeClassIndexes[directedEdges[start]! >> 1]!;
    const roadIndex = edgeRoadIndexes[directedEdges[start]! >> 1]!;
    for (end++; end < edgeCount; end++) {
      const edge = directedEdges[end]! >> 1;
      if (edgeClassIndexes[edge] !== classIndex || edgeRoadIndexes[edge] !== roadIndex) break;
    }

    const edgeClass = graph.edgeClasses[classIndex]!;
    const distanceM = distancesFromStartM[end]! - distancesFromStartM[start]!;
    if (distanceM === 0) continue;
    const fordDelayS = edgeClass.isFord ? (end - start) * edgeClass.fordBankCount * FORD_BANK_DELAY_S : 0;
    runs.push({
      startIndex: pointIndexes[start]!,
      endIndex: pointIndexes[end]!,
      distanceFromStartM: distancesFromStartM[start]!,
      distanceM,
      edgeClass,
      road: getRoadLabel(graph, roadIndex),
      restriction: getRestriction(graph, edgeClass, context),
      durationS:
        vehicle === 'foot'
          ? sumWalkingTimeS(graph, leg, start, end)
          : (distanceM * SECONDS_PER_M_AT_1_KMH) / getSpeedKmh(edgeClass, vehicle) + fordDelayS,
    });
  }
  return runs;
}
