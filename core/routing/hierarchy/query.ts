import type { Graph } from '@/core/routing/graph';
import { NONE } from '@/core/routing/graph-format';
import type { SearchResult, Terminal } from '@/core/routing/path-search';
import { customizeDeadEnd, type Metric } from './customization';
import { unpackArcs } from './unpacking';

/** The labels of one direction of the search, by vertex. */
interface SearchSide {
  /** Added to `2 * arc`: 0 for the forward search, which uses upward weights, and 1 for the backward search. */
  direction: 0 | 1;
  costs: Float64Array;
  /** NONE where the search started. */
  parentVertices: Int32Array;
}

interface Seed {
  vertex: number;
  cost: number;
  terminalIndex: number;
}

type HierarchyQuery = (metric: Metric, sources: Terminal[], targets: Terminal[]) => SearchResult | null;

function findSplitLinks({ splitLinkEdges }: Graph, directedEdge: number): number[] {
  const links: number[] = [];
  for (let link = splitLinkEdges.indexOf(directedEdge); splitLinkEdges[link] === directedEdge; link++)
    links.push(link);
  return links;
}

/** An edge that starts a turn restriction leads to a split vertex, which lacks the forbidden turns. */
function getHeadVertex(graph: Graph, directedEdge: number): number {
  const tailVertex = graph.nodeVertices[graph.tailNodes[directedEdge]!];
  const link = findSplitLinks(graph, directedEdge).find(
    (index) => graph.splitLinkTails[index] === tailVertex,
  );
  return link === undefined
    ? graph.nodeVertices[graph.tailNodes[directedEdge ^ 1]!]!
    : graph.splitLinkHeads[link]!;
}

function getTailVertices(graph: Graph, directedEdge: number): number[] {
  const splitVertices = findSplitLinks(graph, directedEdge).map((link) => graph.splitLinkTails[link]!);
  return [graph.nodeVertices[graph.tailNodes[directedEdge]!]!, ...splitVertices];
}

/** The seeds and their ancestors in the elimination tree, in order of rank. */
function collectSearchSpace({ vertexFirstArcs, arcHeads }: Graph, seeds: Seed[]): Int32Array {
  const vertices = new Set<number>();
  for (let { vertex } of seeds) {
    while (!vertices.has(vertex)) {
      vertices.add(vertex);
      const arc = vertexFirstArcs[vertex]!;
      if (arc < vertexFirstArcs[vertex + 1]!) vertex = arcHeads[arc]!;
    }
  }
  return new Int32Array(vertices).sort();
}

function relaxSearchSpace(graph: Graph, metric: Metric, side: SearchSide, seeds: Seed[]): Int32Array {
  const { vertexFirstArcs, arcHeads, deadEndVertexCount } = graph;
  const { weights } = metric;
  const { direction, costs, parentVertices } = side;
  for (const { vertex, cost } of seeds) {
    costs[vertex] = Math.min(costs[vertex]!, cost);
    parentVertices[vertex] = NONE;
  }
  const vertices = collectSearchSpace(graph, seeds);
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index]!;
    const vertexCost = costs[vertex]!;
    if (vertexCost === Infinity) continue;
    if (vertex < deadEndVertexCount) customizeDeadEnd(graph, metric, vertex);
    const endArc = vertexFirstArcs[vertex + 1]!;
    for (let arc = vertexFirstArcs[vertex]!; arc < endArc; arc++) {
      const head = arcHeads[arc]!;
      const cost = vertexCost + weights[arc * 2 + direction]!;
      if (cost < costs[head]!) {
        costs[head] = cost;
        parentVertices[head] = vertex;
      }
    }
  }
  return vertices;
}

/** The directed arcs from `meetingVertex` down to the seed that reached it. */
function traceToSeed(
  graph: Graph,
  { direction, costs, parentVertices }: SearchSide,
  seeds: Seed[],
  meetingVertex: number,
): { directedArcs: number[]; terminalIndex: number } {
  const directedArcs: number[] = [];
  let vertex = meetingVertex;
  for (let parent = parentVertices[vertex]!; parent !== NONE; parent = parentVertices[vertex]!) {
    directedArcs.push(2 * graph.arcHeads.indexOf(vertex, graph.vertexFirstArcs[parent]) + direction);
    vertex = parent;
  }
  const { terminalIndex } = seeds.find((seed) => seed.vertex === vertex && seed.cost === costs[vertex])!;
  return { directedArcs, terminalIndex };
}

function createSearchSide(graph: Graph, direction: 0 | 1): SearchSide {
  const vertexCount = graph.vertexFirstArcs.length - 1;
  const costs = new Float64Array(vertexCount).fill(Infinity);
  return { direction, costs, parentVertices: new Int32Array(vertexCount) };
}

/** The elimination tree query: both searches relax every ancestor of their seeds, with no priority queue. */
export function createHierarchyQuery(graph: Graph): HierarchyQuery {
  const forward = createSearchSide(graph, 0);
  const backward = createSearchSide(graph, 1);

  return (metric, sources, targets) => {
    const sourceSeeds = sources.map(({ directedEdge, cost }, terminalIndex) => ({
      vertex: getHeadVertex(graph, directedEdge),
      cost,
      terminalIndex,
    }));
    const targetSeeds = targets.flatMap(({ directedEdge, cost }, terminalIndex) =>
      getTailVertices(graph, directedEdge).map((vertex) => ({ vertex, cost, terminalIndex })),
    );
    const forwardVertices = relaxSearchSpace(graph, metric, forward, sourceSeeds);
    const backwardVertices = relaxSearchSpace(graph, metric, backward, targetSeeds);

    let meetingVertex = NONE;
    let cost = Infinity;
    for (const vertex of forwardVertices) {
      const totalCost = forward.costs[vertex]! + backward.costs[vertex]!;
      if (totalCost < cost) {
        cost = totalCost;
        meetingVertex = vertex;
      }
    }

    let result: SearchResult | null = null;
    if (meetingVertex !== NONE) {
      const ascent = traceToSeed(graph, forward, sourceSeeds, meetingVertex);
      const descent = traceToSeed(graph, backward, targetSeeds, meetingVertex);
      const directedEdges = unpackArcs(
        graph,
        metric,
        ascent.directedArcs.reverse().concat(descent.directedArcs),
      );
      result = { cost, sourceIndex: ascent.terminalIndex, targetIndex: descent.terminalIndex, directedEdges };
    }
    for (const vertex of forwardVertices) forward.costs[vertex] = Infinity;
    for (const vertex of backwardVertices) backward.costs[vertex] = Infinity;
    return result;
  };
}
