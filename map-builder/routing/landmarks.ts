import FlatQueue from 'flatqueue';
import { getWalkingFactor } from '@/core/routing/edge-costs';
import { LANDMARK_COST_UNIT_S, NONE, type GraphArrays } from '@/core/routing/graph-format';
import { getVehicleBit } from '@/core/routing/vehicles';
import { getHeadNode, type Topology } from './topology';

const LANDMARK_COUNT = 8;
const MAX_STORED_COST = 2 ** 16 - 1;
/** Its multiples spread evenly over any range, which makes the choice of roots repeatable. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface WalkingGraph {
  topology: Topology;
  edgeCosts: Float64Array;
}

interface ShortestPathTree {
  costs: Float64Array;
  parentNodes: Int32Array;
  /** The reached nodes, nearest first. */
  nodes: number[];
}

interface Landmark {
  costsFrom: Float64Array;
  costsTo: Float64Array;
}

/** Dijkstra's algorithm. `direction` 0 gives the paths from `rootNode`, and 1 the paths to it. */
function growTree(
  { topology, edgeCosts }: WalkingGraph,
  rootNode: number,
  direction: 0 | 1,
): ShortestPathTree {
  const nodeCount = topology.nodeKeys.length;
  const costs = new Float64Array(nodeCount).fill(Infinity);
  const parentNodes = new Int32Array(nodeCount).fill(NONE);
  const isSettled = new Uint8Array(nodeCount);
  const nodes: number[] = [];
  const queue = new FlatQueue<number>();
  costs[rootNode] = 0;
  for (let node: number | undefined = rootNode; node !== undefined; node = queue.pop()) {
    if (isSettled[node]) continue;
    isSettled[node] = 1;
    nodes.push(node);
    for (const directedEdge of topology.outgoingEdges[node]!) {
      const neighbor = getHeadNode(topology, directedEdge);
      const cost = costs[node]! + edgeCosts[directedEdge ^ direction]!;
      if (cost >= costs[neighbor]!) continue;
      costs[neighbor] = cost;
      parentNodes[neighbor] = node;
      queue.push(neighbor, cost);
    }
  }
  return { costs, parentNodes, nodes };
}

function selectRoots(nodes: number[]): number[] {
  return Array.from(
    { length: LANDMARK_COUNT },
    (_, index) => nodes[Math.floor((((index + 1) * GOLDEN_RATIO) % 1) * nodes.length)]!,
  );
}

/** The nodes of the largest component that any of a few roots lies in. */
function findMainlandNodes(graph: WalkingGraph): number[] {
  return selectRoots([...graph.topology.nodeKeys.keys()])
    .map((rootNode) => growTree(graph, rootNode, 0).nodes)
    .reduce((largest, nodes) => (nodes.length > largest.length ? nodes : largest))
    .sort((first, second) => first - second);
}

/** The "avoid" heuristic (Goldberg and Werneck): the leaf behind the nodes whose lower bounds are worst so far. */
function selectLandmarkNode(graph: WalkingGraph, rootNode: number, landmarks: Landmark[]): number {
  const { costs, parentNodes, nodes } = growTree(graph, rootNode, 0);
  const subtreeErrors = new Float64Array(costs.length);
  const worstChildren = new Int32Array(costs.length).fill(NONE);
  for (const node of nodes.slice(1).reverse()) {
    let lowerBound = 0;
    for (const { costsFrom, costsTo } of landmarks)
      lowerBound = Math.max(
        lowerBound,
        costsFrom[node]! - costsFrom[rootNode]!,
        costsTo[rootNode]! - costsTo[node]!,
      );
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
  const graph = { topology, edgeCosts };

  const landmarks: Landmark[] = [];
  for (const rootNode of selectRoots(findMainlandNodes(graph))) {
    const node = selectLandmarkNode(graph, rootNode, landmarks);
    landmarks.push({ costsFrom: growTree(graph, node, 0).costs, costsTo: growTree(graph, node, 1).costs });
  }
  return {
    costsFromLandmarks: quantizeCosts(landmarks.map(({ costsFrom }) => costsFrom)),
    costsToLandmarks: quantizeCosts(landmarks.map(({ costsTo }) => costsTo)),
  };
}
