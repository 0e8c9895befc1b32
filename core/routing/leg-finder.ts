import type { Steps } from '@/core/async/run-steps';
import { createWalkingSearch } from './a-star';
import {
  computeEdgeCosts,
  getCostKey,
  getRestrictionPenaltyPerM,
  type CostContext,
  type EdgeCosts,
} from './edge-costs';
import { getEdgeClass, type Graph } from './graph';
import { createMetricCache } from './hierarchy/metric-cache';
import { createHierarchyQuery } from './hierarchy/query';
import { findLegPath, type LegPath } from './leg-path';
import type { PathSearch } from './path-search';
import type { RoutingContext } from './route';
import type { Endpoint } from './snapping';

/** A re-route continues ahead unless turning around saves more than this. */
const U_TURN_PENALTY_S = 10 * 60;
/** A few metres of a restricted section cost more than this, so a cheaper path need not be searched for one. */
const MIN_RESTRICTED_PATH_COST_S = 5e5;
const MAX_RESTRICTED_LENGTH_RATIO = 1.5;

export interface LegRequest {
  starts: Endpoint[];
  ends: Endpoint[];
  /** The directed edge that the vehicle is moving along. */
  courseEdge?: number;
}

interface LegFinder {
  prepareMetric(context: RoutingContext): void;
  findCheapestPath(request: LegRequest, context: CostContext): Steps<LegPath | null>;
  /** The cheapest path, or a slightly costlier one that a driver would prefer. */
  findPreferredPath(request: LegRequest, context: RoutingContext): Steps<LegPath | null>;
}

function measureRestrictions(
  graph: Graph,
  { directedEdges, startOffsetM, endOffsetM }: LegPath,
  context: RoutingContext,
): { penalty: number; segmentCount: number } {
  const segmentIndexes = new Set<number>();
  let penalty = 0;
  directedEdges.forEach((directedEdge, index) => {
    const edgeClass = getEdgeClass(graph, directedEdge >> 1);
    const penaltyPerM = getRestrictionPenaltyPerM(graph, edgeClass, context);
    if (penaltyPerM === 0) return;
    const endM = index === directedEdges.length - 1 ? endOffsetM : graph.edgeLengthsM[directedEdge >> 1]!;
    penalty += penaltyPerM * (endM - (index === 0 ? startOffsetM : 0));
    segmentIndexes.add(edgeClass.segmentIndex);
  });
  return { penalty, segmentCount: segmentIndexes.size };
}

export function createLegFinder(graph: Graph): LegFinder {
  const metricCache = createMetricCache(graph);
  const queryHierarchy = createHierarchyQuery(graph);
  const searchWalkingPath = createWalkingSearch(graph);
  let walkingCosts: { key: string; costs: EdgeCosts } | null = null;

  function getWalkingCosts(context: CostContext): EdgeCosts {
    const key = getCostKey(context);
    if (walkingCosts?.key !== key) walkingCosts = { key, costs: computeEdgeCosts(graph, context) };
    return walkingCosts.costs;
  }

  function* findCheapestPath({ starts, ends }: LegRequest, context: CostContext): Steps<LegPath | null> {
    const metric = context.vehicle === 'foot' ? null : metricCache.getMetric(context);
    const costs = metric?.costs ?? getWalkingCosts(context);
    const searchPath: PathSearch = function* (sources, targets) {
      return metric
        ? queryHierarchy(metric, sources, targets)
        : yield* searchWalkingPath(costs, sources, targets);
    };
    return yield* findLegPath(graph, { costs, searchPath }, starts, ends);
  }

  function* findPathAhead(request: LegRequest, context: CostContext): Steps<LegPath | null> {
    const path = yield* findCheapestPath(request, context);
    if (request.courseEdge === undefined) return path;
    const blockedEdge = request.courseEdge ^ 1;
    if (!path?.directedEdges.includes(blockedEdge)) return path;
    // Blocking the edge also rules out turning at the next junction and driving back along it.
    const pathAhead = yield* findCheapestPath(request, { ...context, blockedEdge });
    return pathAhead && pathAhead.cost <= path.cost + U_TURN_PENALTY_S ? pathAhead : path;
  }

  /**
   * Where a closure cannot be avoided, the cheapest path takes any lay-by or detour that saves a closed metre.
   * The direct path replaces it if it has no more closed segments and not much more closed length.
   */
  function* findPreferredPath(request: LegRequest, context: RoutingContext): Steps<LegPath | null> {
    const path = yield* findPathAhead(request, context);
    if (!path || context.vehicle === 'foot' || path.cost < MIN_RESTRICTED_PATH_COST_S) return path;
    const minimum = measureRestrictions(graph, path, context);
    if (minimum.penalty === 0) return path;

    const directPath = (yield* findPathAhead(request, { ...context, relaxRestrictions: true }))!;
    const { penalty, segmentCount } = measureRestrictions(graph, directPath, context);
    const isComparable =
      segmentCount <= minimum.segmentCount && penalty <= minimum.penalty * MAX_RESTRICTED_LENGTH_RATIO;
    return isComparable ? directPath : path;
  }

  return {
    prepareMetric(context) {
      if (context.vehicle === 'foot') getWalkingCosts(context);
      else metricCache.getMetric(context);
    },
    findCheapestPath,
    findPreferredPath,
  };
}
