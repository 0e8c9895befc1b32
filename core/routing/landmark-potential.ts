import type { Graph } from './graph';
import { LANDMARK_COST_UNIT_S } from './graph-format';

const ACTIVE_BOUND_COUNT = 4;

/** By the triangle inequality, `sign * (costs[a] - costs[b])` is a lower bound on the cost from `a` to `b`. */
interface LandmarkBound {
  costs: Uint16Array;
  sign: 1 | -1;
  sourceValue: number;
  targetValue: number;
}

/** The bounds that are tightest for the whole trip. */
function selectActiveBounds(graph: Graph, sourceNode: number, targetNode: number): LandmarkBound[] {
  const nodeCount = graph.nodeVertices.length;
  const bounds: LandmarkBound[] = [];
  for (const sign of [1, -1] as const) {
    const landmarkCosts = sign === 1 ? graph.costsToLandmarks : graph.costsFromLandmarks;
    for (let offset = 0; offset < landmarkCosts.length; offset += nodeCount) {
      const costs = landmarkCosts.subarray(offset, offset + nodeCount);
      bounds.push({
        costs,
        sign,
        sourceValue: sign * costs[sourceNode]!,
        targetValue: sign * costs[targetNode]!,
      });
    }
  }
  const getTripBound = (bound: LandmarkBound): number => bound.sourceValue - bound.targetValue;
  return bounds
    .sort((first, second) => getTripBound(second) - getTripBound(first))
    .slice(0, ACTIVE_BOUND_COUNT);
}

/**
 * The forward search's potential: half the difference between a lower bound to the target and one from the source.
 * The backward search uses its negative. It is consistent to within one LANDMARK_COST_UNIT_S.
 */
export function createPotential(
  graph: Graph,
  sourceNode: number,
  targetNode: number,
): (node: number) => number {
  const bounds = selectActiveBounds(graph, sourceNode, targetNode);
  const scale = LANDMARK_COST_UNIT_S / 2;
  return (node) => {
    let costAhead = 0;
    let costBehind = 0;
    for (let index = 0; index < ACTIVE_BOUND_COUNT; index++) {
      const { costs, sign, sourceValue, targetValue } = bounds[index]!;
      const value = sign * costs[node]!;
      if (value - targetValue > costAhead) costAhead = value - targetValue;
      if (sourceValue - value > costBehind) costBehind = sourceValue - value;
    }
    return (costAhead - costBehind) * scale;
  };
}
