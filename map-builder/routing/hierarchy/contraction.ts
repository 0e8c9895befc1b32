import { NONE, type GraphArrays } from '@/core/routing/graph-format';
import type { Link } from '@/map-builder/routing/link-graph';
import { computeRowOffsets } from '@/map-builder/routing/row-offsets';

export type ArcArrays = Pick<
  GraphArrays,
  'vertexFirstArcs' | 'arcHeads' | 'arcEdges' | 'arcFirstTriangles' | 'triangleTailArcs' | 'triangleHeadArcs'
>;

/** Contracting a vertex joins its higher neighbours. It is enough to add them to the lowest of them. */
export function computeUpwardNeighbors(vertexCount: number, links: Link[]): number[][] {
  const neighborSets = Array.from({ length: vertexCount }, () => new Set<number>());
  for (const { tail, head } of links) neighborSets[Math.min(tail, head)]!.add(Math.max(tail, head));
  return neighborSets.map((neighborSet) => {
    const neighbors = [...neighborSet].sort((first, second) => first - second);
    for (const neighbor of neighbors.slice(1)) neighborSets[neighbors[0]!]!.add(neighbor);
    return neighbors;
  });
}

/** Builds the hierarchy's arcs and their lower triangles. The vertices of `links` are numbered by rank. */
export function contractGraph(vertexCount: number, links: Link[]): ArcArrays {
  const upwardNeighbors = computeUpwardNeighbors(vertexCount, links);
  const vertexFirstArcs = computeRowOffsets(upwardNeighbors);
  const arcHeads = Int32Array.from(upwardNeighbors.flat());

  function findArc(lowerVertex: number, higherVertex: number): number {
    return vertexFirstArcs[lowerVertex]! + upwardNeighbors[lowerVertex]!.indexOf(higherVertex);
  }

  const arcEdges = new Int32Array(2 * arcHeads.length).fill(NONE);
  for (const { tail, head, directedEdge } of links)
    arcEdges[tail < head ? 2 * findArc(tail, head) : 2 * findArc(head, tail) + 1] = directedEdge;

  const trianglesByArc = Array.from(arcHeads, (): { tailArc: number; headArc: number }[] => []);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const endArc = vertexFirstArcs[vertex + 1]!;
    for (let tailArc = vertexFirstArcs[vertex]!; tailArc < endArc; tailArc++)
      for (let headArc = tailArc + 1; headArc < endArc; headArc++)
        trianglesByArc[findArc(arcHeads[tailArc]!, arcHeads[headArc]!)]!.push({ tailArc, headArc });
  }
  const triangles = trianglesByArc.flat();
  return {
    vertexFirstArcs,
    arcHeads,
    arcEdges,
    arcFirstTriangles: computeRowOffsets(trianglesByArc),
    triangleTailArcs: Int32Array.from(triangles, ({ tailArc }) => 2 * tailArc),
    triangleHeadArcs: Int32Array.from(triangles, ({ headArc }) => 2 * headArc),
  };
}
