import { sort } from 'd3-array';
import { NONE, type GraphArrays } from '@/core/routing/graph-format';
import type { Link, LinkGraph } from '@/map-builder/routing/link-graph';
import type { Topology } from '@/map-builder/routing/topology';
import { computeUpwardNeighbors, contractGraph, type ArcArrays } from './contraction';
import { computeContractionOrder } from './ordering';

type HierarchyArrays = ArcArrays &
  Pick<GraphArrays, 'nodeVertices' | 'splitLinkEdges' | 'splitLinkTails' | 'splitLinkHeads'>;

/** Renumbers the vertices by their index in `order`. */
function rankVertices(
  { vertexNodes, links }: LinkGraph,
  order: number[],
): { ranks: Int32Array; rankedLinks: Link[] } {
  const ranks = new Int32Array(vertexNodes.length).fill(NONE);
  order.forEach((vertex, rank) => {
    ranks[vertex] = rank;
  });
  const rankedLinks = links.map(({ tail, head, directedEdge }) => ({
    tail: ranks[tail]!,
    head: ranks[head]!,
    directedEdge,
  }));
  return { ranks, rankedLinks };
}

/**
 * Makes each biconnected component a range of ranks, without changing the elimination tree.
 * Dead ends that contain loops then precede the through roads, like other dead ends.
 */
function groupByComponent(linkGraph: LinkGraph, order: number[]): number[] {
  const upwardNeighbors = computeUpwardNeighbors(order.length, rankVertices(linkGraph, order).rankedLinks);
  const rootRanks = new Int32Array(order.length);
  for (let rank = order.length - 1; rank >= 0; rank--) {
    const neighbors = upwardNeighbors[rank]!;
    rootRanks[rank] = neighbors.length <= 1 ? rank : rootRanks[neighbors[0]!]!;
  }
  return sort(order.keys(), (rank) => rootRanks[rank]).map((rank) => order[rank]!);
}

export function buildHierarchy({ nodeCoordinates }: Topology, linkGraph: LinkGraph): HierarchyArrays {
  const coordinates = linkGraph.vertexNodes.map((node) => nodeCoordinates[node]!);
  const order = groupByComponent(linkGraph, computeContractionOrder(coordinates, linkGraph.links));
  const { ranks, rankedLinks } = rankVertices(linkGraph, order);

  const nodeCount = nodeCoordinates.length;
  const splitLinks = rankedLinks
    .filter(({ tail, head }) => order[tail]! >= nodeCount || order[head]! >= nodeCount)
    .sort((first, second) => first.directedEdge - second.directedEdge);
  return {
    ...contractGraph(order.length, rankedLinks),
    nodeVertices: ranks.slice(0, nodeCount),
    splitLinkEdges: Int32Array.from(splitLinks, (link) => link.directedEdge),
    splitLinkTails: Int32Array.from(splitLinks, (link) => link.tail),
    splitLinkHeads: Int32Array.from(splitLinks, (link) => link.head),
  };
}
