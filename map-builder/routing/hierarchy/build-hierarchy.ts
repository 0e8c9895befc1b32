import { NONE, type GraphArrays } from '@/core/routing/graph-format';
import type { LinkGraph } from '@/map-builder/routing/link-graph';
import type { Topology } from '@/map-builder/routing/topology';
import { contractGraph, type ArcArrays } from './contraction';
import { computeContractionOrder } from './ordering';

type HierarchyArrays = ArcArrays &
  Pick<GraphArrays, 'nodeVertices' | 'splitLinkEdges' | 'splitLinkTails' | 'splitLinkHeads'>;

export function buildHierarchy(
  { nodeCoordinates }: Topology,
  { vertexNodes, links }: LinkGraph,
): HierarchyArrays {
  const order = computeContractionOrder(
    vertexNodes.map((node) => nodeCoordinates[node]!),
    links,
  );
  const ranks = new Int32Array(vertexNodes.length).fill(NONE);
  order.forEach((vertex, rank) => {
    ranks[vertex] = rank;
  });
  const rankedLinks = links.map(({ tail, head, directedEdge }) => ({
    tail: ranks[tail]!,
    head: ranks[head]!,
    directedEdge,
  }));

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
