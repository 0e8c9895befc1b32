import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getSegmentId, getSegmentName, type Graph } from '@/core/routing/graph';
import { NONE } from '@/core/routing/graph-format';
import { getEffectiveSegmentIndex, getSegmentRestriction } from '@/core/routing/restrictions';
import type {
  Hazard,
  RouteSection,
  RouteSpan,
  RoutingContext,
  SegmentSpan,
  Vehicle,
} from '@/core/routing/route';
import { getWayType } from '@/core/routing/vehicles';
import type { EdgeRun } from './trace';

/** Roundabouts and junction lanes belong to no segment, yet do not interrupt one. */
const MAX_SEGMENT_GAP_M = 300;

function toSpan({ startIndex, endIndex, distanceFromStartM, distanceM }: RouteSpan): RouteSpan {
  return { startIndex, endIndex, distanceFromStartM, distanceM };
}

function extendSpan(span: RouteSpan, run: RouteSpan): void {
  span.endIndex = run.endIndex;
  span.distanceM = run.distanceFromStartM + run.distanceM - span.distanceFromStartM;
}

function isWithinSegmentGap(span: RouteSpan, run: RouteSpan): boolean {
  return run.distanceFromStartM - span.distanceFromStartM - span.distanceM <= MAX_SEGMENT_GAP_M;
}

/** A numbered road is one section whatever its names, and a roundabout belongs to the road before it. */
export function buildSections(runs: EdgeRun[], vehicle: Vehicle): RouteSection[] {
  const sections: RouteSection[] = [];
  let section: RouteSection | undefined;
  for (const run of runs) {
    const { name, roadNumber } = run.road;
    const wayType = getWayType(run.edgeClass, vehicle);
    const isSameRoad = section?.roadNumber === roadNumber && (roadNumber !== null || section.name === name);
    if (section?.wayType === wayType && (isSameRoad || run.edgeClass.isRoundabout)) {
      extendSpan(section, run);
      section.durationS += run.durationS;
      if (isSameRoad) section.name ??= name;
    } else {
      section = { ...toSpan(run), roadNumber, name, wayType, durationS: run.durationS };
      sections.push(section);
    }
  }
  return sections;
}

export function buildSegmentSpans(
  graph: Graph,
  runs: EdgeRun[],
  { roadStatuses }: RoutingContext,
): SegmentSpan[] {
  const spans: SegmentSpan[] = [];
  let previousSegmentIndex = NONE;
  for (const run of runs) {
    const segmentIndex = getEffectiveSegmentIndex(graph, run.edgeClass, roadStatuses);
    if (segmentIndex === NONE) continue;
    if (segmentIndex === previousSegmentIndex && isWithinSegmentGap(spans[spans.length - 1]!, run)) {
      extendSpan(spans[spans.length - 1]!, run);
      continue;
    }
    previousSegmentIndex = segmentIndex;
    const segmentId = getSegmentId(graph, segmentIndex);
    const roadStatus = roadStatuses?.get(segmentId);
    const { startIndex, endIndex, distanceFromStartM, distanceM } = run;
    spans.push({
      startIndex,
      endIndex,
      distanceFromStartM,
      distanceM,
      segmentId,
      roadNumber: run.road.roadNumber,
      name: getSegmentName(graph, segmentIndex),
      status: roadStatus?.status ?? 'unknown',
      isMountainVehiclesOnly: roadStatus?.isMountainVehiclesOnly ?? false,
    });
  }
  return spans;
}

/** Groups the runs that follow each other without a gap. */
function groupAdjacentRuns(runs: EdgeRun[]): { span: RouteSpan; runs: EdgeRun[] }[] {
  const groups: { span: RouteSpan; runs: EdgeRun[] }[] = [];
  for (const run of runs) {
    const group = groups[groups.length - 1];
    if (group?.span.endIndex === run.startIndex) {
      extendSpan(group.span, run);
      group.runs.push(run);
    } else {
      groups.push({ span: toSpan(run), runs: [run] });
    }
  }
  return groups;
}

export function buildStructureSpans(runs: EdgeRun[]): RouteSpan[] {
  const structureRuns = runs.filter(
    ({ edgeClass }) => edgeClass.isBridge || edgeClass.isTunnel || edgeClass.wayType === 'ferry',
  );
  return groupAdjacentRuns(structureRuns).map(({ span }) => span);
}

function listFords(graph: Graph, runs: EdgeRun[], geometry: Coordinate[]): Hazard[] {
  return groupAdjacentRuns(runs.filter((run) => run.edgeClass.isFord)).map((ford) => ({
    ...ford.span,
    ...toLatLon(geometry[ford.span.startIndex]!),
    type: 'ford',
    name: ford.runs.map((run) => graph.getString(run.edgeClass.riverNameIndex)).find(Boolean) ?? null,
    segmentId: null,
  }));
}

function listClosures(
  graph: Graph,
  runs: EdgeRun[],
  geometry: Coordinate[],
  context: RoutingContext,
): Hazard[] {
  const closures: Hazard[] = [];
  for (const run of runs) {
    const type = run.restriction;
    if (type !== 'closed' && type !== 'impassable') continue;
    const segmentIndex = getEffectiveSegmentIndex(graph, run.edgeClass, context.roadStatuses);
    const isReported = getSegmentRestriction(graph, segmentIndex, context.roadStatuses) === type;
    const segmentId = isReported ? getSegmentId(graph, segmentIndex) : null;
    const previous = closures[closures.length - 1];
    if (previous?.segmentId === segmentId && isWithinSegmentGap(previous, run)) {
      extendSpan(previous, run);
    } else {
      const name = (isReported ? getSegmentName(graph, segmentIndex) : null) ?? run.road.name;
      closures.push({ ...toSpan(run), ...toLatLon(geometry[run.startIndex]!), type, name, segmentId });
    }
  }
  return closures;
}

export function buildHazards(
  graph: Graph,
  runs: EdgeRun[],
  geometry: Coordinate[],
  context: RoutingContext,
): Hazard[] {
  return [...listClosures(graph, runs, geometry, context), ...listFords(graph, runs, geometry)].sort(
    (first, second) => first.distanceFromStartM - second.distanceFromStartM,
  );
}
