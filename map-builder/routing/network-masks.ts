import { NONE } from '@/core/routing/graph-format';
import { VEHICLES } from '@/core/routing/route';
import {
  canTravelBackward,
  canUseEdgeClass,
  getNetworkBit,
  UNRESTRICTED_NETWORK_BIT,
} from '@/core/routing/vehicles';
import { buildUnrestrictedGraph, type Link, type LinkGraph } from './link-graph';
import type { Topology } from './topology';

/** Adjacency lists as linked lists of link indexes. */
interface Adjacency {
  firstLinks: Int32Array;
  nextLinks: Int32Array;
  heads: Int32Array;
}

function buildAdjacency(vertexCount: number, links: Link[], isReversed: boolean): Adjacency {
  const firstLinks = new Int32Array(vertexCount).fill(NONE);
  const nextLinks = new Int32Array(links.length);
  const heads = new Int32Array(links.length);
  links.forEach((link, index) => {
    const tail = isReversed ? link.head : link.tail;
    heads[index] = isReversed ? link.tail : link.head;
    nextLinks[index] = firstLinks[tail]!;
    firstLinks[tail] = index;
  });
  return { firstLinks, nextLinks, heads };
}

/** Searches from each of `roots` in turn, consuming `adjacency`. */
function searchDepthFirst(
  { firstLinks, nextLinks, heads }: Adjacency,
  roots: Iterable<number>,
): { postorder: number[]; rootsByVertex: Int32Array } {
  const rootsByVertex = new Int32Array(firstLinks.length).fill(NONE);
  const postorder: number[] = [];
  for (const root of roots) {
    if (rootsByVertex[root] !== NONE) continue;
    const stack = [root];
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1]!;
      rootsByVertex[vertex] = root;
      const link = firstLinks[vertex]!;
      if (link === NONE) {
        postorder.push(stack.pop()!);
        continue;
      }
      firstLinks[vertex] = nextLinks[link]!;
      if (rootsByVertex[heads[link]!] === NONE) stack.push(heads[link]!);
    }
  }
  return { postorder, rootsByVertex };
}

/** Kosaraju's algorithm. Each vertex is labelled with one vertex of its component. */
function findStrongComponents(vertexCount: number, links: Link[]): Int32Array {
  const adjacency = buildAdjacency(vertexCount, links, false);
  const { postorder } = searchDepthFirst(adjacency, adjacency.firstLinks.keys());
  return searchDepthFirst(buildAdjacency(vertexCount, links, true), postorder.reverse()).rootsByVertex;
}

/** The links of the strongly connected component with the greatest length on land. */
function findLargestComponent({ edges }: Topology, { vertexNodes, links }: LinkGraph): Link[] {
  const components = findStrongComponents(vertexNodes.length, links);
  const innerLinks = links.filter(({ tail, head }) => components[tail] === components[head]);
  const lengthsM = new Float64Array(vertexNodes.length);
  let largest = 0;
  for (const { tail, directedEdge } of innerLinks) {
    const { wayType, distanceM } = edges[directedEdge >> 1]!;
    const component = components[tail]!;
    if (wayType !== 'ferry') lengthsM[component]! += distanceM;
    if (lengthsM[component]! > lengthsM[largest]!) largest = component;
  }
  return innerLinks.filter(({ tail }) => components[tail] === largest);
}

/** For each edge, a bit for each combination of vehicle and toggles whose network it belongs to. */
export function computeNetworkMasks(topology: Topology, drivingGraph: LinkGraph): Int32Array {
  const masks = new Int32Array(topology.edges.length);
  const unrestrictedGraph = buildUnrestrictedGraph(topology);

  function markNetwork(networkBit: number, graph: LinkGraph): void {
    for (const { directedEdge } of findLargestComponent(topology, graph))
      masks[directedEdge >> 1]! |= networkBit;
  }

  markNetwork(UNRESTRICTED_NETWORK_BIT, unrestrictedGraph);
  const edgeClasses = topology.edges.map((edge) => edge.edgeClass);
  const allOptions = VEHICLES.flatMap((vehicle) =>
    [false, true].flatMap((allowFRoads) =>
      [false, true].map((allowTracks) => ({ vehicle, allowFRoads, allowTracks })),
    ),
  );
  for (const options of allOptions) {
    const { vertexNodes, links } = options.vehicle === 'foot' ? unrestrictedGraph : drivingGraph;
    const usableLinks = links.filter(({ directedEdge }) => {
      const edgeClass = edgeClasses[directedEdge >> 1]!;
      const isDirectionAllowed = !(directedEdge & 1) || canTravelBackward(edgeClass, options.vehicle);
      return isDirectionAllowed && canUseEdgeClass(edgeClass, options);
    });
    markNetwork(getNetworkBit(options), { vertexNodes, links: usableLinks });
  }
  return masks;
}
