import { getEdgeClass, getOutgoingEdges, type Graph } from '@/core/routing/graph';
import { DEGREES_PER_BEARING_UNIT, NONE } from '@/core/routing/graph-format';
import type { ManeuverType, Vehicle } from '@/core/routing/route';

const MAX_STRAIGHT_ANGLE_DEG = 25;
const MAX_STRAIGHT_BEARING_UNITS = Math.floor(MAX_STRAIGHT_ANGLE_DEG / DEGREES_PER_BEARING_UNIT);
const MAX_SLIGHT_ANGLE_DEG = 50;
const MIN_SHARP_ANGLE_DEG = 135;
/** Two ways whose directions differ by less than this form a fork. */
const MAX_FORK_ANGLE_DEG = 40;

/** From -180 to 180; positive is to the right. */
function getTurnAngleDeg({ departureBearings }: Graph, fromEdge: number, toEdge: number): number {
  const bearingUnits = (departureBearings[toEdge]! - departureBearings[fromEdge ^ 1]!) & 0xff;
  return bearingUnits * DEGREES_PER_BEARING_UNIT - 180;
}

function getTurnType(angleDeg: number): ManeuverType {
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg <= MAX_STRAIGHT_ANGLE_DEG) return 'straight';
  if (magnitudeDeg <= MAX_SLIGHT_ANGLE_DEG) return angleDeg < 0 ? 'slightLeft' : 'slightRight';
  if (magnitudeDeg < MIN_SHARP_ANGLE_DEG) return angleDeg < 0 ? 'left' : 'right';
  return angleDeg < 0 ? 'sharpLeft' : 'sharpRight';
}

/** Whether a driver sees a way to leave by, whatever the vehicle and the toggles allow. */
export function isVisibleExit(graph: Graph, directedEdge: number): boolean {
  const { wayType, isOneWay } = getEdgeClass(graph, directedEdge >> 1);
  return wayType !== 'path' && !(isOneWay && directedEdge & 1);
}

/**
 * The index of the first edge after `edgeIndex` that does not continue straight along a numbered road.
 * Nearly all junctions of a long route are of that kind, so the loop that skips them calls no function.
 */
export function findNextRoadChange(graph: Graph, directedEdges: number[], edgeIndex: number): number {
  const { departureBearings, edgeClassIndexes, edgeRoadIndexes, edgeClasses } = graph;
  const edgeCount = directedEdges.length;
  let fromEdge = directedEdges[edgeIndex]!;
  const roadIndex = edgeRoadIndexes[fromEdge >> 1];
  if (!edgeClasses[edgeClassIndexes[fromEdge >> 1]!]!.isNumbered) return edgeIndex + 1;
  for (let index = edgeIndex + 1; index < edgeCount; index++) {
    const toEdge = directedEdges[index]!;
    if (
      edgeRoadIndexes[toEdge >> 1] !== roadIndex ||
      edgeClasses[edgeClassIndexes[toEdge >> 1]!]!.isRoundabout
    )
      return index;
    const angle = ((departureBearings[toEdge]! - departureBearings[fromEdge ^ 1]!) & 0xff) - 0x80;
    if (angle > MAX_STRAIGHT_BEARING_UNITS || angle < -MAX_STRAIGHT_BEARING_UNITS) return index;
    fromEdge = toEdge;
  }
  return edgeCount;
}

/** By number where both have one, else by name. */
function isSameRoad({ edgeRoadIndexes, roadStrings }: Graph, firstEdge: number, secondEdge: number): boolean {
  const firstOffset = edgeRoadIndexes[firstEdge >> 1]! * 2;
  const secondOffset = edgeRoadIndexes[secondEdge >> 1]! * 2;
  const firstNumber = roadStrings[firstOffset + 1];
  const secondNumber = roadStrings[secondOffset + 1];
  if (firstNumber !== NONE && secondNumber !== NONE) return firstNumber === secondNumber;
  return roadStrings[firstOffset] !== NONE && roadStrings[firstOffset] === roadStrings[secondOffset];
}

/** The other ways out of the junction that could be mistaken for the route. */
function findCompetingEdges(graph: Graph, fromEdge: number, toEdge: number, vehicle: Vehicle): number[] {
  const from = getEdgeClass(graph, fromEdge >> 1);
  const to = getEdgeClass(graph, toEdge >> 1);
  const staysOnRoad = isSameRoad(graph, fromEdge, toEdge);
  // Nobody leaves the road that they follow for a lesser one, nor any road for a much lesser one.
  const minImportance = Math.min(from.importance, to.importance) - (staysOnRoad ? 0 : 1);
  const isRealTurn = Math.abs(getTurnAngleDeg(graph, fromEdge, toEdge)) > MAX_SLIGHT_ANGLE_DEG;
  return getOutgoingEdges(graph, graph.tailNodes[toEdge]!).filter((otherEdge) => {
    if (otherEdge === toEdge || otherEdge === (fromEdge ^ 1)) return false;
    if (vehicle !== 'foot' && to.wayType !== 'path' && !isVisibleExit(graph, otherEdge)) return false;
    const { importance, isNumbered } = getEdgeClass(graph, otherEdge >> 1);
    return importance >= minImportance || (isRealTurn && (isNumbered || !staysOnRoad));
  });
}

function isJunction({ nodeFirstEdges }: Graph, node: number): boolean {
  return nodeFirstEdges[node + 1]! - nodeFirstEdges[node]! > 2;
}

/** The instruction for going from one edge to the next; null where the way on is obvious. */
export function classifyTurn(
  graph: Graph,
  fromEdge: number,
  toEdge: number,
  vehicle: Vehicle,
): ManeuverType | null {
  if (toEdge === (fromEdge ^ 1)) return 'uTurn';
  if (!isJunction(graph, graph.tailNodes[toEdge]!)) return null;

  const angleDeg = getTurnAngleDeg(graph, fromEdge, toEdge);
  const staysOnRoad = isSameRoad(graph, fromEdge, toEdge);
  const competingEdges = findCompetingEdges(graph, fromEdge, toEdge, vehicle);
  const competingAnglesDeg = competingEdges.map((otherEdge) => getTurnAngleDeg(graph, fromEdge, otherEdge));
  const isStraightest = competingAnglesDeg.every((otherDeg) => Math.abs(otherDeg) > Math.abs(angleDeg));

  if (Math.abs(angleDeg) > MAX_SLIGHT_ANGLE_DEG)
    return staysOnRoad && competingEdges.length === 0 ? null : getTurnType(angleDeg);
  if (
    isStraightest &&
    staysOnRoad &&
    !competingEdges.some((otherEdge) => isSameRoad(graph, fromEdge, otherEdge))
  )
    return null;
  const forkAngleDeg = competingAnglesDeg.find(
    (otherDeg) => Math.abs(otherDeg - angleDeg) < MAX_FORK_ANGLE_DEG,
  );
  if (forkAngleDeg !== undefined) return angleDeg < forkAngleDeg ? 'slightLeft' : 'slightRight';
  return competingEdges.length === 0 || Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG
    ? null
    : getTurnType(angleDeg);
}
