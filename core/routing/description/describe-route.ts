import { toLatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { REACHED_RADIUS_M } from '@/core/routing/endpoints';
import type { Graph } from '@/core/routing/graph';
import type { LegPath } from '@/core/routing/leg-path';
import { findRequiredOptions } from '@/core/routing/required-options';
import type { Route, RouteLeg, RouteRequest } from '@/core/routing/route';
import { buildManeuvers } from './maneuvers';
import { buildHazards, buildSections, buildSegmentSpans, buildStructureSpans } from './spans';
import { groupEdgeRuns, traceRoute, type EdgeRun } from './trace';
import { buildWarnings } from './warnings';

function sumParts(parts: RouteLeg[]): RouteLeg {
  let distanceM = 0;
  let durationS = 0;
  for (const part of parts) {
    distanceM += part.distanceM;
    durationS += part.durationS;
  }
  return { distanceM, durationS };
}

export function describeRoute(
  graph: Graph,
  paths: LegPath[],
  request: RouteRequest,
  courseEdge?: number,
): Route {
  const { geometry, legs: legTraces } = traceRoute(graph, paths);
  const runs: EdgeRun[] = [];
  const legs = legTraces.map((legTrace) => {
    const legRuns = groupEdgeRuns(graph, legTrace, request);
    runs.push(...legRuns);
    return sumParts(legRuns);
  });

  const gapsM = [0, ...legTraces.map((leg) => leg.pointIndexes[leg.pointIndexes.length - 1]!)].map(
    (pointIndex, index) => getDistanceM(toLatLon(geometry[pointIndex]!), request.waypoints[index]!),
  );
  const warnings = buildWarnings(runs, request);
  gapsM.forEach((distanceM, waypointIndex) => {
    if (distanceM <= REACHED_RADIUS_M) return;
    const requiredOptions = findRequiredOptions(graph, request.waypoints[waypointIndex]!, request);
    warnings.push({ type: 'waypointNotReached', waypointIndex, distanceM, requiredOptions });
  });

  return {
    geometry,
    ...sumParts(legs),
    distanceToDestinationM: gapsM[gapsM.length - 1]!,
    legs,
    sections: buildSections(runs, request.vehicle),
    segmentSpans: buildSegmentSpans(graph, runs, request),
    structureSpans: buildStructureSpans(runs),
    hazards: buildHazards(graph, runs, geometry, request),
    maneuvers: buildManeuvers(graph, legTraces, request.vehicle, courseEdge),
    warnings,
  };
}
