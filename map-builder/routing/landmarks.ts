import FlatQueue from 'flatqueue';
import { getWalkingFactor } from '@/core/routing/edge-costs';
import { LANDMARK_COST_UNIT_S, type GraphArrays } from '@/core/routing/graph-format';
import { getNetworkBit, getVehicleBit } from '@/core/routing/vehicles';
import { getHeadNode, type Topology } from './topology';

const LANDMARK_COUNT = 8;
const MAX_STORED_COST = 2 ** 16 - 1;

type LandmarkArrays = Pick<GraphArrays, 'costsFromLandmarks' | 'costsToLandmarks'>;

/** Dijkstra's algorithm. `direction` 0 gives the costs from `startNode`, and 1 the costs to it. */
function computeNodeCosts(
  topology: Topology,
  edgeCosts: Float64Array,
  startNode: number,
  direction: 0 | 1,
): Float64Array {
  const costs = new Float64Array(topology.nodeKeys.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  costs[startNode] = 0;
  for (let node: number | undefined = startNode; node !== undefined; node = queue.pop()) {
    for (const directedEdge of topology.outgoingEdges[node]!) {
      const neighbor = getHeadNode(topology, directedEdge);
      const cost = costs[node]! + edgeCosts[directedEdge ^ direction]!;
      if (cost >= costs[neighbor]!) continue;
      costs[neighbor] = cost;
      queue.push(neighbor, cost);
    }
  }
  return costs;
}

function findFarthestNode(costs: Float64Array): number {
  return costs.indexOf(
    costs.reduce((maxCost, cost) => (cost < Infinity ? Math.max(maxCost, cost) : maxCost), 0),
  );
}

function quantizeCosts(costs: Float64Array): Float64Array {
  return costs.map((cost) => Math.min(MAX_STORED_COST, Math.floor(cost / LANDMARK_COST_UNIT_S)));
}

/**
 * Lower bounds for the walking search, from landmarks chosen farthest first. They hold under any options,
 * because toggles and penalties only raise costs. Ferries are left out: their penalty exceeds any stored cost.
 */
export function computeLandmarkCosts(
  topology: Topology,
  { walkingTimesS, edgeNetworkMasks }: Pick<GraphArrays, 'walkingTimesS' | 'edgeNetworkMasks'>,
): LandmarkArrays {
  const edgeCosts = Float64Array.from(walkingTimesS, (timeS, directedEdge) => {
    const { edgeClass } = topology.edges[directedEdge >> 1]!;
    const isWalkable = edgeClass.vehicleMask & getVehicleBit('foot') && edgeClass.wayType !== 'ferry';
    return isWalkable ? timeS * getWalkingFactor(edgeClass) : Infinity;
  });

  // The most important road of the walking network is on the mainland.
  const networkBit = getNetworkBit({ vehicle: 'foot', allowFRoads: true, allowTracks: true });
  const importances = topology.edges.map(({ edgeClass }, edge) =>
    edgeNetworkMasks[edge]! & networkBit ? edgeClass.importance : -1,
  );
  const seedEdge = importances.indexOf(importances.reduce((first, second) => Math.max(first, second)));

  const nodeCount = topology.nodeKeys.length;
  const costsFromLandmarks = new Uint16Array(LANDMARK_COUNT * nodeCount);
  const costsToLandmarks = new Uint16Array(LANDMARK_COUNT * nodeCount);
  let nearestCosts = computeNodeCosts(topology, edgeCosts, topology.tailNodes[2 * seedEdge]!, 0);
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const landmark = findFarthestNode(nearestCosts);
    const costs = computeNodeCosts(topology, edgeCosts, landmark, 0);
    costsFromLandmarks.set(quantizeCosts(costs), index * nodeCount);
    costsToLandmarks.set(
      quantizeCosts(computeNodeCosts(topology, edgeCosts, landmark, 1)),
      index * nodeCount,
    );
    nearestCosts = index === 0 ? costs : nearestCosts.map((cost, node) => Math.min(cost, costs[node]!));
  }
  return { costsFromLandmarks, costsToLandmarks };
}
