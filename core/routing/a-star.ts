import type { Steps } from '@/core/async/run-steps';
import { BucketQueue } from './bucket-queue';
import type { EdgeCosts } from './edge-costs';
import type { Graph } from './graph';
import { LANDMARK_COST_UNIT_S, NONE } from './graph-format';
import { createPotential } from './landmark-potential';
import type { SearchResult, Terminal } from './path-search';

/** Nodes whose keys are this close are scanned together, as in delta-stepping (Meyer and Sanders). */
const BUCKET_WIDTH_S = 15;
const BUCKETS_PER_STEP = 100;

/** The labels of one direction of the search, by node. */
interface SearchSide {
  /** 0 for the forward search and 1 for the backward search, which travels its edges in reverse. */
  direction: 0 | 1;
  terminals: Terminal[];
  costs: Float64Array;
  /** The directed edge by which the search reached the node; NONE where it started. */
  parentEdges: Int32Array;
  isScanned: Uint8Array;
  queue: BucketQueue;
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
    isScanned: new Uint8Array(nodeCount),
    queue: new BucketQueue(),
  };
}

function resetSearchSide(side: SearchSide, terminals: Terminal[]): void {
  side.terminals = terminals;
  side.costs.fill(Infinity);
  side.queue = new BucketQueue();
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
  const getPotential = createPotential(
    graph,
    getTerminalNode(graph, forward.terminals[0]!, 0),
    getTerminalNode(graph, backward.terminals[0]!, 1),
  );
  let bestCost = Infinity;
  let meetingNode = NONE;

  function enqueueNode({ queue, direction }: SearchSide, node: number, cost: number): void {
    const key = direction === 0 ? cost + getPotential(node) : cost - getPotential(node);
    queue.pushNode(node, Math.floor(key / BUCKET_WIDTH_S) * BUCKET_WIDTH_S);
  }

  function updateMeetingNode(node: number): void {
    const cost = forward.costs[node]! + backward.costs[node]!;
    if (cost >= bestCost) return;
    bestCost = cost;
    meetingNode = node;
  }

  /**
   * Nodes of degree two, and every other node of degree three, bypass the queue (Strasser and Zeitz).
   * The order of scans is then not exact, so a node whose cost improves is scanned again.
   */
  function scanBucket(side: SearchSide, { costs: oppositeCosts }: SearchSide): void {
    const { nodeFirstEdges, nodeEdges, tailNodes, walkingTimesS, edgeClassIndexes, edgeLengthsM } = graph;
    const { costsPerM, walkingFactors, fixedCosts } = edgeCosts;
    const { costs, direction, isScanned, parentEdges } = side;
    const infinity = Infinity;
    const nodes = side.queue.popBucket();
    const queuedCount = nodes.length;
    for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
      const node = nodes[nodeIndex]!;
      if (isScanned[node]) continue;
      isScanned[node] = 1;
      const maxUnqueuedDegree = nodeIndex < queuedCount ? 3 : 2;
      const nodeCost = costs[node]!;
      const returnEdge = parentEdges[node]! ^ 1;
      const endIndex = nodeFirstEdges[node + 1]!;
      for (let index = nodeFirstEdges[node]!; index < endIndex; index++) {
        const directedEdge = nodeEdges[index]!;
        if (directedEdge === returnEdge) continue;
        const neighbor = tailNodes[directedEdge ^ 1]!;
        const degree = nodeFirstEdges[neighbor + 1]! - nodeFirstEdges[neighbor]!;
        if (degree === 1 && oppositeCosts[neighbor] === infinity) continue;
        const neighborCost = costs[neighbor]!;
        if (neighborCost <= nodeCost) continue;

        // This is getEdgeCost, inlined because a call is slow without a JIT.
        const edge = directedEdge >> 1;
        const travelledEdge = directedEdge ^ direction;
        const costIndex = edgeClassIndexes[edge]! * 2 + (travelledEdge & 1);
        const edgeCost =
          edgeLengthsM[edge]! * costsPerM[costIndex]! +
          walkingTimesS[travelledEdge]! * walkingFactors[costIndex]! +
          fixedCosts[costIndex]!;
        const cost = nodeCost + edgeCost;
        if (cost >= neighborCost) continue;

        costs[neighbor] = cost;
        parentEdges[neighbor] = directedEdge;
        isScanned[neighbor] = 0;
        if (oppositeCosts[neighbor]! < infinity) updateMeetingNode(neighbor);
        if (degree <= maxUnqueuedDegree) nodes.push(neighbor);
        else enqueueNode(side, neighbor, cost);
      }
    }
  }

  /** The margin is the rounding error of the stored landmark costs. */
  function isSearchComplete(): boolean {
    return forward.queue.getMinKey() + backward.queue.getMinKey() >= bestCost + LANDMARK_COST_UNIT_S;
  }

  for (const side of [forward, backward]) {
    for (const terminal of side.terminals) {
      const node = getTerminalNode(graph, terminal, side.direction);
      if (terminal.cost >= side.costs[node]!) continue;
      side.costs[node] = terminal.cost;
      side.parentEdges[node] = NONE;
      side.isScanned[node] = 0;
      updateMeetingNode(node);
      enqueueNode(side, node, terminal.cost);
    }
  }
  for (let bucketCount = 1; !isSearchComplete(); bucketCount++) {
    if (forward.queue.nodeCount <= backward.queue.nodeCount) scanBucket(forward, backward);
    else scanBucket(backward, forward);
    if (bucketCount % BUCKETS_PER_STEP === 0) yield;
  }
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
