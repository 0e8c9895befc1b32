import type { EdgeCosts } from '@/core/routing/edge-costs';
import type { Graph } from '@/core/routing/graph';
import { NONE } from '@/core/routing/graph-format';
import { findDeadEndStart } from './dead-ends';

/** The weights of a customizable contraction hierarchy (Dibbelt, Strasser and Wagner), by directed arc. */
export interface Metric {
  costs: EdgeCosts;
  weights: Float64Array;
  /** What gave each weight: 0 for the arc's own edge, or the one-based number of a lower triangle. */
  triangleNumbers: Uint16Array;
}

/**
 * Basic customization. Arcs are stored in order of rank, so an arc's lower triangles are final before it is read.
 * The loop calls no function and reads no global, because both are slow without a JIT.
 */
function customizeArcs(graph: Graph, metric: Metric, startArc: number, endArc: number): void {
  const { arcEdges, arcFirstTriangles, triangleTailArcs, triangleHeadArcs } = graph;
  const { edgeClassIndexes, edgeLengthsM } = graph;
  const { weights, triangleNumbers } = metric;
  const { costsPerM, fixedCosts, blockedEdge } = metric.costs;
  const infinity = Infinity;

  let triangle = arcFirstTriangles[startArc]!;
  for (let arc = startArc; arc < endArc; arc++) {
    const upArc = arc * 2;
    const downArc = upArc + 1;
    const upEdge = arcEdges[upArc]!;
    const downEdge = arcEdges[downArc]!;
    const edge = (upEdge < 0 ? downEdge : upEdge) >> 1;
    let upWeight = infinity;
    let downWeight = infinity;
    if (edge >= 0) {
      // Driving costs the same in each direction that the arc has an edge for.
      const index = edgeClassIndexes[edge]! * 2;
      const cost = edgeLengthsM[edge]! * costsPerM[index]! + fixedCosts[index]!;
      if (upEdge >= 0 && upEdge !== blockedEdge) upWeight = cost;
      if (downEdge >= 0 && downEdge !== blockedEdge) downWeight = cost;
    }

    const endTriangle = arcFirstTriangles[arc + 1]!;
    if (triangle < endTriangle) {
      let upNumber = 0;
      let downNumber = 0;
      for (let number = 1; triangle < endTriangle; triangle++, number++) {
        const tailArc = triangleTailArcs[triangle]!;
        const headArc = triangleHeadArcs[triangle]!;
        const upCandidate = weights[tailArc + 1]! + weights[headArc]!;
        if (upCandidate < upWeight) {
          upWeight = upCandidate;
          upNumber = number;
        }
        const downCandidate = weights[headArc + 1]! + weights[tailArc]!;
        if (downCandidate < downWeight) {
          downWeight = downCandidate;
          downNumber = number;
        }
      }
      triangleNumbers[upArc] = upNumber;
      triangleNumbers[downArc] = downNumber;
    }
    weights[upArc] = upWeight;
    weights[downArc] = downWeight;
  }
}

/** Dead ends are a third of all arcs. Only a query that starts or ends in one needs its weights. */
export function customizeDeadEnd(graph: Graph, metric: Metric, vertex: number): void {
  const { vertexFirstArcs } = graph;
  customizeArcs(
    graph,
    metric,
    vertexFirstArcs[findDeadEndStart(graph, vertex)]!,
    vertexFirstArcs[vertex + 1]!,
  );
}

export function customizeMetric(graph: Graph, costs: EdgeCosts): Metric {
  const { length } = graph.arcEdges;
  const metric = { costs, weights: new Float64Array(length), triangleNumbers: new Uint16Array(length) };
  customizeArcs(graph, metric, graph.vertexFirstArcs[graph.deadEndVertexCount]!, graph.arcHeads.length);
  return metric;
}

export function findChangedClasses(previous: EdgeCosts, next: EdgeCosts): number[] {
  const classIndexes: number[] = [];
  for (let index = 0; index < next.fixedCosts.length; index += 2) {
    // Motor vehicles share their one-way rules, so the forward direction decides.
    if (
      previous.costsPerM[index] !== next.costsPerM[index] ||
      previous.fixedCosts[index] !== next.fixedCosts[index]
    )
      classIndexes.push(index >> 1);
  }
  return classIndexes;
}

/** An edge's cost affects only the arcs of its two vertices and of their ancestors in the elimination tree. */
function markAffectedVertices(graph: Graph, previous: EdgeCosts, next: EdgeCosts): Uint8Array {
  const { vertexFirstArcs, arcHeads, classFirstEdges, nodeVertices, tailNodes } = graph;
  const isAffected = new Uint8Array(vertexFirstArcs.length);
  const isEdgeChanged = new Uint8Array(graph.edgeLengthsM.length);

  function markAncestors(startVertex: number): void {
    for (let vertex = startVertex; isAffected[vertex] === 0;) {
      isAffected[vertex] = 1;
      const arc = vertexFirstArcs[vertex]!;
      if (arc < vertexFirstArcs[vertex + 1]!) vertex = arcHeads[arc]!;
    }
  }

  function markEdges(startEdge: number, endEdge: number): void {
    isEdgeChanged.fill(1, startEdge, endEdge);
    for (let edge = startEdge; edge < endEdge; edge++) {
      const tail = nodeVertices[tailNodes[edge * 2]!]!;
      const head = nodeVertices[tailNodes[edge * 2 + 1]!]!;
      markAncestors(tail < head ? tail : head);
    }
  }

  for (const index of findChangedClasses(previous, next))
    markEdges(classFirstEdges[index]!, classFirstEdges[index + 1]!);
  for (const { blockedEdge } of [previous, next])
    if (blockedEdge !== NONE) markEdges(blockedEdge >> 1, (blockedEdge >> 1) + 1);
  graph.splitLinkEdges.forEach((directedEdge, index) => {
    if (isEdgeChanged[directedEdge >> 1])
      markAncestors(Math.min(graph.splitLinkTails[index]!, graph.splitLinkHeads[index]!));
  });
  return isAffected;
}

/** Partial customization: changes `metric` to `costs` in place, recomputing only the arcs that can differ. */
export function updateMetric(graph: Graph, metric: Metric, costs: EdgeCosts): void {
  const isAffected = markAffectedVertices(graph, metric.costs, costs);
  metric.costs = costs;
  let startVertex = isAffected.indexOf(1, graph.deadEndVertexCount);
  while (startVertex >= 0) {
    // The array has one more element than there are vertices, so every range has an end.
    const endVertex = isAffected.indexOf(0, startVertex);
    customizeArcs(graph, metric, graph.vertexFirstArcs[startVertex]!, graph.vertexFirstArcs[endVertex]!);
    startVertex = isAffected.indexOf(1, endVertex);
  }
}
