import type { Steps } from '@/core/async/run-steps';
import FlatQueue from 'flatqueue';
import type { EdgeCosts } from './edge-costs';
import type { Graph } from './graph';
import { LANDMARK_COST_UNIT_S, NONE } from './graph-format';
import { createPotential } from './landmark-potential';
import type { SearchResult, Terminal } from './path-search';

/** Landmark costs are rounded for storage, and the two queues' keys because integers compare faster. */
const ROUNDING_MARGIN_S = LANDMARK_COST_UNIT_S + 2;
/** The stopping rule is tested once a batch. Scanning past it cannot make the result worse. */
const SCANS_PER_BATCH = 32;
const BATCHES_PER_STEP = 128;

/** The labels of one direction of the search, by node. */
interface SearchSide {
  /** 0 for the forward search and 1 for the backward search, which travels its edges in reverse. */
  direction: 0 | 1;
  terminals: Terminal[];
  costs: Float64Array;
  /** The directed edge by which the search reached the node; NONE where it started. */
  parentEdges: Int32Array;
  isSettled: Uint8Array;
  queue: FlatQueue<number>;
}

type WalkingSearch = (
  edgeCosts: EdgeCosts,
  sources: Terminal[],
  targets: Terminal[],
) => Steps<SearchResult | null>;

function getTerminalNode(graph: Graph, { directedEdge }: Terminal, direction: 0 | 1): number {
  return graph.tailNodes[directedEdge ^ 1 ^ direction]!;
}

function createSearchSide(graph: Graph, direction: 0 | 1): SearchSide {
  const nodeCount = graph.nodeVertices.length;
  return {
    direction,
    terminals: [],
    costs: new Float64Array(nodeCount),
    parentEdges: new Int32Array(nodeCount),
    isSettled: new Uint8Array(nodeCount),
    queue: new FlatQueue<number>(),
  };
}

function resetSearchSide(side: SearchSide, terminals: Terminal[]): void {
  side.terminals = terminals;
  side.costs.fill(Infinity);
  side.queue.clear();
}

/** The edges from `meetingNode` back to the terminal that reached it, each in its direction of travel. */
function traceToTerminal(
  graph: Graph,
  { direction, terminals, costs, parentEdges }: SearchSide,
  meetingNode: number,
): { directedEdges: number[]; terminalIndex: number } {
  const directedEdges: number[] = [];
  let node = meetingNode;
  for (let parentEdge = parentEdges[node]!; parentEdge !== NONE; parentEdge = parentEdges[node]!) {
    directedEdges.push(parentEdge ^ direction);
    node = graph.tailNodes[parentEdge]!;
  }
  const terminalIndex = terminals.findIndex(
    (terminal) => getTerminalNode(graph, terminal, direction) === node && terminal.cost === costs[node],
  );
  return { directedEdges, terminalIndex };
}

function* searchBothSides(
  graph: Graph,
  edgeCosts: EdgeCosts,
  forward: SearchSide,
  backward: SearchSide,
): Steps<SearchResult | null> {
  const { nodeFirstEdges, nodeEdges, tailNodes, walkingTimesS, edgeClassIndexes, edgeLengthsM } = graph;
  const { costsPerM, walkingFactors, fixedCosts } = edgeCosts;
  const getPotential = createPotential(
    graph,
    getTerminalNode(graph, forward.terminals[0]!, 0),
    getTerminalNode(graph, backward.terminals[0]!, 1),
  );
  let bestCost = Infinity;
  let meetingNode = NONE;

  function labelNode(side: SearchSide, node: number, cost: number, parentEdge: number): void {
    side.costs[node] = cost;
    side.parentEdges[node] = parentEdge;
    // Keys are rounded, so a settled node can improve and must then be scanned again.
    side.isSettled[node] = 0;
    side.queue.push(
      node,
      Math.floor(side === forward ? cost + getPotential(node) : cost - getPotential(node)),
    );
    const totalCost = cost + (side === forward ? backward : forward).costs[node]!;
    if (totalCost < bestCost) {
      bestCost = totalCost;
      meetingNode = node;
    }
  }

  function scanNextNode(side: SearchSide, oppositeCosts: Float64Array): void {
    const { costs, direction, isSettled } = side;
    const node = side.queue.pop()!;
    if (isSettled[node]) return;
    isSettled[node] = 1;
    const nodeCost = costs[node]!;
    const endIndex = nodeFirstEdges[node + 1]!;
    for (let index = nodeFirstEdges[node]!; index < endIndex; index++) {
      const directedEdge = nodeEdges[index]!;
      const neighbor = tailNodes[directedEdge ^ 1]!;
      const neighborCost = costs[neighbor]!;
      const timeS = walkingTimesS[directedEdge ^ direction]!;
      // No edge costs less than its walking time, which is quicker to read than its cost.
      if (neighborCost <= nodeCost + timeS) continue;
      const isDeadEnd = nodeFirstEdges[neighbor + 1]! - nodeFirstEdges[neighbor]! === 1;
      if (isDeadEnd && oppositeCosts[neighbor] === Infinity) continue;
      // This is getEdgeCost, inlined because a call is slow without a JIT.
      const edge = directedEdge >> 1;
      const costIndex = 2 * edgeClassIndexes[edge]! + ((directedEdge ^ direction) & 1);
      const edgeCost =
        edgeLengthsM[edge]! * costsPerM[costIndex]! +
        timeS * walkingFactors[costIndex]! +
        fixedCosts[costIndex]!;
      const cost = nodeCost + edgeCost;
      if (cost < neighborCost) labelNode(side, neighbor, cost, directedEdge);
    }
  }

  /** Scans one step's share of nodes, and returns whether the search is complete. */
  function scanNodes(): boolean {
    const forwardQueue = forward.queue;
    const backwardQueue = backward.queue;
    for (let batch = 0; batch < BATCHES_PER_STEP; batch++) {
      if (forwardQueue.length === 0 || backwardQueue.length === 0) return true;
      if (forwardQueue.peekValue()! + backwardQueue.peekValue()! >= bestCost + ROUNDING_MARGIN_S) return true;
      const side = forwardQueue.length <= backwardQueue.length ? forward : backward;
      const oppositeCosts = (side === forward ? backward : forward).costs;
      for (let scan = 0; scan < SCANS_PER_BATCH && side.queue.length > 0; scan++)
        scanNextNode(side, oppositeCosts);
    }
    return false;
  }

  for (const side of [forward, backward]) {
    for (const terminal of side.terminals) {
      const node = getTerminalNode(graph, terminal, side.direction);
      if (terminal.cost < side.costs[node]!) labelNode(side, node, terminal.cost, NONE);
    }
  }
  while (!scanNodes()) yield;
  if (meetingNode === NONE) return null;

  const start = traceToTerminal(graph, forward, meetingNode);
  const end = traceToTerminal(graph, backward, meetingNode);
  return {
    cost: bestCost,
    sourceIndex: start.terminalIndex,
    targetIndex: end.terminalIndex,
    directedEdges: start.directedEdges.reverse().concat(end.directedEdges),
  };
}

/** Bidirectional A* with landmarks (ALT, by Goldberg and Harrelson). The edge costs must be walking costs. */
export function createWalkingSearch(graph: Graph): WalkingSearch {
  const createSides = (): [SearchSide, SearchSide] => [
    createSearchSide(graph, 0),
    createSearchSide(graph, 1),
  ];
  let idleSides: [SearchSide, SearchSide] | null = createSides();

  return function* searchPath(edgeCosts, sources, targets) {
    if (sources.length === 0 || targets.length === 0) return null;
    // A search that starts while another is paused needs its own labels.
    const [forward, backward] = idleSides ?? createSides();
    idleSides = null;
    resetSearchSide(forward, sources);
    resetSearchSide(backward, targets);
    const result = yield* searchBothSides(graph, edgeCosts, forward, backward);
    idleSides = [forward, backward];
    return result;
  };
}
