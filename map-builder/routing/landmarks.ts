import { greatest, maxIndex, sort, sum } from 'd3-array';
import { getWalkingFactor } from '@/core/routing/edge-costs';
import { LANDMARK_COST_UNIT_S, NONE, type GraphArrays } from '@/core/routing/graph-format';
import { getVehicleBit } from '@/core/routing/vehicles';
import { buildShortestPathTree, type ShortestPathTree, type WeightedGraph } from './shortest-path-tree';
import type { Topology } from './topology';

const LANDMARK_COUNT = 8;
const CANDIDATE_COUNT = 24;
const TRIP_COUNT_PER_ROOT = 500;
const MAX_STORED_COST = 2 ** 16 - 1;
/** Its multiples spread evenly over any range, which makes the choice of nodes repeatable. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface Landmark {
  costsFrom: Float64Array;
  costsTo: Float64Array;
}

interface Trip {
  fromNode: number;
  toNode: number;
  cost: number;
}

function sampleNodes(nodes: number[], maxCount: number): number[] {
  return Array.from(
    { length: Math.min(maxCount, nodes.length) },
    (_, index) => nodes[Math.floor((((index + 1) * GOLDEN_RATIO) % 1) * nodes.length)]!,
  );
}

function getLowerBound({ costsFrom, costsTo }: Landmark, fromNode: number, toNode: number): number {
  return Math.max(0, costsFrom[toNode]! - costsFrom[fromNode]!, costsTo[fromNode]! - costsTo[toNode]!);
}

/** The nodes of the largest component that any of a few roots lies in. */
function findLargestComponentNodes(graph: WeightedGraph): number[] {
  const rootNodes = sampleNodes([...graph.topology.nodeKeys.keys()], LANDMARK_COUNT);
  const components = rootNodes.map((rootNode) => buildShortestPathTree(graph, rootNode, 0).nodes);
  return sort(greatest(components, (nodes) => nodes.length)!);
}

/** The "avoid" heuristic (Goldberg and Werneck): the leaf behind the nodes whose lower bounds are worst so far. */
function findCandidateNode({ costs, parentNodes, nodes }: ShortestPathTree, landmarks: Landmark[]): number {
  const rootNode = nodes[0]!;
  const subtreeErrors = new Float64Array(costs.length);
  const worstChildren = new Int32Array(costs.length).fill(NONE);
  for (const node of nodes.slice(1).reverse()) {
    let lowerBound = 0;
    for (const landmark of landmarks)
      lowerBound = Math.max(lowerBound, getLowerBound(landmark, rootNode, node));
    subtreeErrors[node]! += costs[node]! - lowerBound;

    const parent = parentNodes[node]!;
    const sibling = worstChildren[parent]!;
    subtreeErrors[parent]! += subtreeErrors[node]!;
    if (sibling === NONE || subtreeErrors[node]! > subtreeErrors[sibling]!) worstChildren[parent] = node;
  }
  let leaf = rootNode;
  while (worstChildren[leaf] !== NONE) leaf = worstChildren[leaf]!;
  return leaf;
}

/** Greedy maximum coverage: each landmark is the candidate that most improves the bounds of sample trips. */
function selectBestCandidates(candidates: Landmark[], trips: Trip[]): Landmark[] {
  const sharesByCandidate = candidates.map((candidate) =>
    trips.map(({ fromNode, toNode, cost }) => getLowerBound(candidate, fromNode, toNode) / cost),
  );
  let bestShares = trips.map(() => 0);
  return Array.from({ length: LANDMARK_COUNT }, () => {
    const combinedShares = sharesByCandidate.map((shares) =>
      shares.map((share, tripIndex) => Math.max(share, bestShares[tripIndex]!)),
    );
    const index = maxIndex(combinedShares, (shares) => sum(shares));
    bestShares = combinedShares[index]!;
    return candidates[index]!;
  });
}

function selectLandmarks(graph: WeightedGraph): Landmark[] {
  const nodes = findLargestComponentNodes(graph);
  const candidates: Landmark[] = [];
  const trips: Trip[] = [];
  for (const fromNode of sampleNodes(nodes, CANDIDATE_COUNT)) {
    const tree = buildShortestPathTree(graph, fromNode, 0);
    const node = findCandidateNode(tree, candidates);
    candidates.push({
      costsFrom: buildShortestPathTree(graph, node, 0).costs,
      costsTo: buildShortestPathTree(graph, node, 1).costs,
    });
    for (const toNode of sampleNodes(nodes, TRIP_COUNT_PER_ROOT))
      if (tree.costs[toNode]! > 0) trips.push({ fromNode, toNode, cost: tree.costs[toNode]! });
  }
  return selectBestCandidates(candidates, trips);
}

function quantizeCosts(costsByLandmark: Float64Array[]): Uint16Array {
  const storedCosts = new Uint16Array(costsByLandmark.length * costsByLandmark[0]!.length);
  costsByLandmark.forEach((costs, index) => {
    const units = costs.map((cost) => Math.min(MAX_STORED_COST, Math.floor(cost / LANDMARK_COST_UNIT_S)));
    storedCosts.set(units, index * costs.length);
  });
  return storedCosts;
}

/**
 * Lower bounds for the walking search. They hold under any options, because toggles and penalties only raise
 * costs. Ferries are left out: their penalty exceeds any stored cost.
 */
export function computeLandmarkCosts(
  topology: Topology,
  walkingTimesS: Float32Array,
): Pick<GraphArrays, 'costsFromLandmarks' | 'costsToLandmarks'> {
  const edgeCosts = Float64Array.from(walkingTimesS, (timeS, directedEdge) => {
    const { edgeClass } = topology.edges[directedEdge >> 1]!;
    const isWalkable = edgeClass.vehicleMask & getVehicleBit('foot') && edgeClass.wayType !== 'ferry';
    return isWalkable ? timeS * getWalkingFactor(edgeClass) : Infinity;
  });
  const landmarks = selectLandmarks({ topology, edgeCosts });
  return {
    costsFromLandmarks: quantizeCosts(landmarks.map(({ costsFrom }) => costsFrom)),
    costsToLandmarks: quantizeCosts(landmarks.map(({ costsTo }) => costsTo)),
  };
}
