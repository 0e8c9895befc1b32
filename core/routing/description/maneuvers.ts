import { getEdgeClass, getOutgoingEdges, getRoadLabel, type Graph } from '@/core/routing/graph';
import type { Maneuver, ManeuverType, Vehicle } from '@/core/routing/route';
import type { LegTrace } from './trace';
import { classifyTurn, findNextRoadChange, isVisibleExit } from './turns';

/** A slip lane and the turn at its end are one instruction when they lie this close together. */
const MAX_COMPOUND_TURN_LENGTH_M = 40;

/** From the gentlest to the sharpest. */
const TURN_SIDES: ManeuverType[][] = [
  ['straight', 'slightLeft', 'left', 'sharpLeft'],
  ['straight', 'slightRight', 'right', 'sharpRight'],
];
const FULL_TURN_INDEX = 2;

/** A roundabout or a ramp is announced by the road that it leads to. */
function findAnnouncedEdge(graph: Graph, directedEdges: number[], startIndex: number): number {
  let index = Math.min(startIndex, directedEdges.length - 1);
  for (; index < directedEdges.length - 1; index++) {
    const { isRamp, isRoundabout } = getEdgeClass(graph, directedEdges[index]! >> 1);
    if (!isRoundabout && !isRamp) break;
  }
  return directedEdges[index]! >> 1;
}

/** `edgeIndex` is the index of the leg's edge that follows the maneuver. */
function createManeuver(graph: Graph, leg: LegTrace, edgeIndex: number, type: ManeuverType): Maneuver {
  const edge = findAnnouncedEdge(graph, leg.directedEdges, edgeIndex);
  const { name, roadNumber } = getRoadLabel(graph, graph.edgeRoadIndexes[edge]!);
  return {
    type,
    distanceFromStartM: leg.distancesFromStartM[edgeIndex]!,
    roadName: name,
    roadNumber,
    exitNumber: null,
    lengthM: 0,
  };
}

/** Null when the leg ends on the roundabout. */
function findRoundaboutExit(
  graph: Graph,
  directedEdges: number[],
  entryIndex: number,
): { exitIndex: number; exitNumber: number } | null {
  let exitNumber = 1;
  for (let index = entryIndex + 1; index < directedEdges.length; index++) {
    const directedEdge = directedEdges[index]!;
    if (!getEdgeClass(graph, directedEdge >> 1).isRoundabout) return { exitIndex: index, exitNumber };
    exitNumber += getOutgoingEdges(graph, graph.tailNodes[directedEdge]!).filter(
      (arm) => !getEdgeClass(graph, arm >> 1).isRoundabout && isVisibleExit(graph, arm),
    ).length;
  }
  return null;
}

/** Null for turns to opposite sides, and for two full turns, of which one instruction would describe only half. */
function combineTurnTypes(first: ManeuverType, second: ManeuverType): ManeuverType | null {
  const side = TURN_SIDES.find((types) => types.includes(first) && types.includes(second));
  if (!side) return null;
  const indexes = [side.indexOf(first), side.indexOf(second)];
  return Math.min(...indexes) < FULL_TURN_INDEX ? side[Math.max(...indexes)]! : null;
}

function appendTurn(maneuvers: Maneuver[], turn: Maneuver): void {
  const previous = maneuvers[maneuvers.length - 1];
  const isAdjacent =
    previous && turn.distanceFromStartM - previous.distanceFromStartM <= MAX_COMPOUND_TURN_LENGTH_M;
  const type = isAdjacent && combineTurnTypes(previous.type, turn.type);
  if (type)
    maneuvers[maneuvers.length - 1] = {
      ...previous,
      type,
      roadName: turn.roadName,
      roadNumber: turn.roadNumber,
    };
  else maneuvers.push(turn);
}

function buildLegManeuvers(graph: Graph, leg: LegTrace, vehicle: Vehicle): Maneuver[] {
  const { directedEdges } = leg;
  const maneuvers: Maneuver[] = [];
  const departure = createManeuver(graph, leg, 0, 'depart');

  let index = findNextRoadChange(graph, directedEdges, 0);
  for (; index < directedEdges.length; index = findNextRoadChange(graph, directedEdges, index)) {
    const fromEdge = directedEdges[index - 1]!;
    const toEdge = directedEdges[index]!;
    const to = getEdgeClass(graph, toEdge >> 1);
    if (to.isRoundabout) {
      const entryIndex = getEdgeClass(graph, fromEdge >> 1).isRoundabout ? index - 1 : index;
      const exit = findRoundaboutExit(graph, directedEdges, entryIndex);
      if (!exit) break;
      maneuvers.push({
        ...createManeuver(graph, leg, entryIndex, 'roundabout'),
        exitNumber: exit.exitNumber,
        lengthM: leg.distancesFromStartM[exit.exitIndex]! - leg.distancesFromStartM[entryIndex]!,
      });
      index = exit.exitIndex;
    } else if (to.wayType === 'ferry') {
      if (getEdgeClass(graph, fromEdge >> 1).wayType !== 'ferry')
        maneuvers.push(createManeuver(graph, leg, index, 'ferry'));
    } else {
      const type = classifyTurn(graph, fromEdge, toEdge, vehicle);
      const { roadNumber } = getRoadLabel(graph, graph.edgeRoadIndexes[toEdge >> 1]!);
      const previous = maneuvers[maneuvers.length - 1] ?? departure;
      const hasNewNumber = !to.isRamp && roadNumber !== null && roadNumber !== previous.roadNumber;
      if (type || hasNewNumber) appendTurn(maneuvers, createManeuver(graph, leg, index, type ?? 'straight'));
    }
  }
  return maneuvers;
}

/** `courseEdge` is the directed edge that the vehicle is moving along at the start, if any. */
export function buildManeuvers(
  graph: Graph,
  legs: LegTrace[],
  vehicle: Vehicle,
  courseEdge?: number,
): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  let arrivalEdge = courseEdge;
  legs.forEach((leg, legIndex) => {
    const { directedEdges, distancesFromStartM } = leg;
    maneuvers.push(createManeuver(graph, leg, 0, legIndex === 0 ? 'depart' : 'viaPoint'));
    if (distancesFromStartM[0] === distancesFromStartM[directedEdges.length]) return;
    if (arrivalEdge !== undefined && arrivalEdge !== directedEdges[0]) {
      const type = classifyTurn(graph, arrivalEdge, directedEdges[0]!, vehicle);
      if (type) maneuvers.push(createManeuver(graph, leg, 0, type));
    }
    maneuvers.push(...buildLegManeuvers(graph, leg, vehicle));
    arrivalEdge = directedEdges[directedEdges.length - 1];
  });
  const lastLeg = legs[legs.length - 1]!;
  maneuvers.push(createManeuver(graph, lastLeg, lastLeg.directedEdges.length, 'arrive'));
  return maneuvers;
}
