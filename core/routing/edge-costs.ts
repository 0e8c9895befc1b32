import { millisecondsInDay } from 'date-fns/constants';
import type { EdgeClass } from './edge-class';
import type { Graph } from './graph';
import { NONE } from './graph-format';
import { getRestriction, getStatusRestriction, isClosureFor, isTooRoughFor } from './restrictions';
import type { RoutingContext, Vehicle } from './route';
import {
  canTravelBackward,
  canUseEdgeClass,
  getSpeedKmh,
  getVehicleBit,
  getWayType,
  VEHICLE_RULES,
} from './vehicles';

export const SECONDS_PER_M_AT_1_KMH = 3.6;
/** A motor vehicle slows down at each bank of a ford. */
export const FORD_BANK_DELAY_S = 30;

/** An allowed, numbered F-road costs this share of the vehicle's road speed: 70 km/h for a 4x4. */
const F_ROAD_COSTING_SPEED_SHARE = 70 / 90;
const DESTINATION_ONLY_FACTOR = 5;
/** By a road's importance. Keeps through traffic off streets and farm roads that would save a minute or two. */
const ROAD_PREFERENCE_FACTORS = [1, 1.5, 1.5, 1.3, 1, 1, 1];
const MAIN_ROAD_IMPORTANCE = 5;
const MAIN_ROAD_WALKING_FACTOR = 1.25;
/** A ford for vehicles can be too deep to wade, so a walker goes this much farther for a footbridge. */
const WADING_PENALTY_S = 20 * 60;

// Each of these exceeds the cost of any detour, and the penalties before it.
const FERRY_PENALTY_S = 1e6;
const AVOIDED_FORD_PENALTY_S = 4e6;
const TOO_ROUGH_PENALTY_S_PER_M = 1e5;
const CLOSURE_PENALTY_S_PER_M = 1e7;
const RELAXED_RESTRICTION_FACTOR = 1.5;

export interface CostContext extends RoutingContext {
  /** Makes restricted sections only a little more costly than open ones. */
  relaxRestrictions?: boolean;
  /** A directed edge that must not be used. */
  blockedEdge?: number;
}

/** Costs in seconds, indexed by `2 * class index + direction`. */
export interface EdgeCosts {
  costsPerM: Float64Array;
  /** Applies to the edge's walking time; 0 for motor vehicles. */
  walkingFactors: Float64Array;
  /** Infinity where the edge is excluded. */
  fixedCosts: Float64Array;
  blockedEdge: number;
}

/** Walkers prefer any other way to the shoulder of a main road. */
export function getWalkingFactor({ importance, isTrail }: EdgeClass): number {
  return importance >= MAIN_ROAD_IMPORTANCE && !isTrail ? MAIN_ROAD_WALKING_FACTOR : 1;
}

function isNumberedFRoad({ wayType, isNumbered }: EdgeClass): boolean {
  return wayType === 'fRoad' && isNumbered;
}

function getCostingSpeedKmh(edgeClass: EdgeClass, vehicle: Vehicle): number {
  const speedKmh = getSpeedKmh(edgeClass, vehicle);
  if (!isNumberedFRoad(edgeClass)) return speedKmh;
  return Math.max(speedKmh, VEHICLE_RULES[vehicle].maxSpeedsKmh!.road * F_ROAD_COSTING_SPEED_SHARE);
}

function getDrivingFactor({ wayType, importance, destinationOnlyMask }: EdgeClass, vehicle: Vehicle): number {
  if (destinationOnlyMask & getVehicleBit(vehicle)) return DESTINATION_ONLY_FACTOR;
  return wayType === 'road' ? ROAD_PREFERENCE_FACTORS[importance]! : 1;
}

function getTravelCostPerM(edgeClass: EdgeClass, vehicle: Vehicle): number {
  if (vehicle === 'foot') return 0;
  const { seasonalLengthM } = edgeClass;
  const factor = getDrivingFactor(edgeClass, vehicle);
  const seasonalCost = seasonalLengthM > 0 ? VEHICLE_RULES[vehicle].obstaclePenaltyS / seasonalLengthM : 0;
  return (factor * SECONDS_PER_M_AT_1_KMH) / getCostingSpeedKmh(edgeClass, vehicle) + seasonalCost;
}

/** Above 0 where the edge is a last resort. A road's status does not divert a walker from a hiking route. */
export function getRestrictionPenaltyPerM(
  graph: Graph,
  edgeClass: EdgeClass,
  context: RoutingContext,
): number {
  const { vehicle } = context;
  const ignoresStatus = vehicle === 'foot' && edgeClass.isTrail;
  const restriction = getRestriction(
    graph,
    edgeClass,
    ignoresStatus ? { ...context, roadStatuses: null } : context,
  );
  if (restriction === null) return 0;
  if (isClosureFor(restriction, vehicle)) return CLOSURE_PENALTY_S_PER_M;
  return isTooRoughFor(restriction, vehicle) ? TOO_ROUGH_PENALTY_S_PER_M : 0;
}

function getCostPerM(graph: Graph, edgeClass: EdgeClass, context: CostContext): number {
  const travelCost = getTravelCostPerM(edgeClass, context.vehicle);
  const penalty = getRestrictionPenaltyPerM(graph, edgeClass, context);
  return penalty > 0 && context.relaxRestrictions
    ? travelCost * RELAXED_RESTRICTION_FACTOR
    : travelCost + penalty;
}

/** The road authority's main roads are bridged, so a ford that is mapped on one is a culvert. It is still listed. */
function isOnMainRoad({ wayType, importance, segmentIndex }: EdgeClass): boolean {
  return wayType === 'road' && importance >= MAIN_ROAD_IMPORTANCE && segmentIndex !== NONE;
}

function getFordPenaltyS(edgeClass: EdgeClass, { vehicle, avoidFords }: CostContext): number {
  if (avoidFords) return AVOIDED_FORD_PENALTY_S;
  if (isOnMainRoad(edgeClass)) return 0;
  if (vehicle === 'foot' && getWayType(edgeClass, vehicle) !== 'path') return WADING_PENALTY_S;
  return VEHICLE_RULES[vehicle].obstaclePenaltyS;
}

function getFixedCost(edgeClass: EdgeClass, context: CostContext): number {
  if (edgeClass.wayType === 'ferry') return FERRY_PENALTY_S;
  if (!edgeClass.isFord) return 0;
  // The costing speed of a numbered F-road stands for its whole time, fords included.
  const bankDelayS = isNumberedFRoad(edgeClass) ? 0 : FORD_BANK_DELAY_S;
  return edgeClass.fordBankCount * (bankDelayS + getFordPenaltyS(edgeClass, context) / 2);
}

export function computeEdgeCosts(graph: Graph, context: CostContext): EdgeCosts {
  const length = 2 * graph.edgeClasses.length;
  const costsPerM = new Float64Array(length);
  const walkingFactors = new Float64Array(length);
  const fixedCosts = new Float64Array(length).fill(Infinity);
  graph.edgeClasses.forEach((edgeClass, classIndex) => {
    if (!canUseEdgeClass(edgeClass, context)) return;
    const index = 2 * classIndex;
    costsPerM[index] = costsPerM[index + 1] = getCostPerM(graph, edgeClass, context);
    if (context.vehicle === 'foot')
      walkingFactors[index] = walkingFactors[index + 1] = getWalkingFactor(edgeClass);
    fixedCosts[index] = getFixedCost(edgeClass, context);
    if (canTravelBackward(edgeClass, context.vehicle)) fixedCosts[index + 1] = fixedCosts[index];
  });
  return { costsPerM, walkingFactors, fixedCosts, blockedEdge: context.blockedEdge ?? NONE };
}

export function getEdgeCost(graph: Graph, costs: EdgeCosts, directedEdge: number): number {
  if (directedEdge === costs.blockedEdge) return Infinity;
  const edge = directedEdge >> 1;
  const index = 2 * graph.edgeClassIndexes[edge]! + (directedEdge & 1);
  return (
    graph.edgeLengthsM[edge]! * costs.costsPerM[index]! +
    graph.walkingTimesS[directedEdge]! * costs.walkingFactors[index]! +
    costs.fixedCosts[index]!
  );
}

/** Contexts with equal keys have equal costs. */
export function getCostKey(context: CostContext): string {
  const { vehicle, allowFRoads, allowTracks, avoidFords, relaxRestrictions, blockedEdge, timeMs } = context;
  const usesFRoads = allowFRoads && VEHICLE_RULES[vehicle].canUseFRoads;
  const day = Math.floor(timeMs / millisecondsInDay);
  const parts: unknown[] = [
    vehicle,
    usesFRoads,
    allowTracks,
    avoidFords,
    relaxRestrictions,
    blockedEdge,
    day,
  ];
  context.roadStatuses?.forEach((roadStatus, segmentId) => {
    const restriction = getStatusRestriction(roadStatus);
    if (restriction) parts.push(segmentId, restriction);
  });
  return parts.join();
}
