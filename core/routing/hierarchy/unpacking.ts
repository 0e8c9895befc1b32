import type { Graph } from '@/core/routing/graph';
import type { Metric } from './customization';

/** Replaces each shortcut by the two arcs of its lower triangle, until only directed edges remain. */
export function unpackArcs(graph: Graph, { triangleNumbers }: Metric, directedArcs: number[]): number[] {
  const { arcEdges, arcFirstTriangles, triangleTailArcs, triangleHeadArcs } = graph;
  const directedEdges: number[] = [];
  const stack = [...directedArcs].reverse();
  while (stack.length > 0) {
    let directedArc = stack.pop()!;
    for (let number = triangleNumbers[directedArc]!; number > 0; number = triangleNumbers[directedArc]!) {
      const triangle = arcFirstTriangles[directedArc >> 1]! + number - 1;
      const isDownward = directedArc & 1;
      // The path descends to the triangle's lowest vertex, then ascends from it.
      stack.push(isDownward ? triangleTailArcs[triangle]! : triangleHeadArcs[triangle]!);
      directedArc = (isDownward ? triangleHeadArcs[triangle]! : triangleTailArcs[triangle]!) + 1;
    }
    directedEdges.push(arcEdges[directedArc]!);
  }
  return directedEdges;
}
