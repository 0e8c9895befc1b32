import type { GraphArrays } from '@/core/routing/graph-format';

// A dead end is a biconnected component that is joined to the higher ranks at no more than one vertex: one edge
// of a driveway, or a whole car park. Its vertices are a range of ranks, and only the last has fewer than two arcs.

/** A query customizes the dead ends that it starts or ends in, which limits their size. */
const MAX_DEAD_END_VERTEX_COUNT = 100;

type UpwardArcs = Pick<GraphArrays, 'vertexFirstArcs' | 'arcHeads'>;

/** The number of lowest ranks that belong to dead ends. It stops at a component whose ranks are not a range. */
export function countDeadEndVertices({ vertexFirstArcs, arcHeads }: UpwardArcs): number {
  const vertexCount = vertexFirstArcs.length - 1;
  let count = 0;
  let highestParent = 0;
  let endArc = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const firstArc = endArc;
    endArc = vertexFirstArcs[vertex + 1]!;
    if (endArc - firstArc <= 1) {
      if (highestParent > vertex) break;
      count = vertex + 1;
    } else {
      if (vertex - count >= MAX_DEAD_END_VERTEX_COUNT) break;
      highestParent = Math.max(highestParent, arcHeads[firstArc]!);
    }
  }
  return count;
}

/** The lowest rank of the dead end that `vertex` belongs to. */
export function findDeadEndStart({ vertexFirstArcs }: UpwardArcs, vertex: number): number {
  let startVertex = vertex;
  while (startVertex > 0 && vertexFirstArcs[startVertex]! - vertexFirstArcs[startVertex - 1]! > 1)
    startVertex--;
  return startVertex;
}
