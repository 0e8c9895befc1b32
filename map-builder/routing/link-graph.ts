import { getVehicleBit } from '@/core/routing/vehicles';
import { getHeadNode, type Topology } from './topology';
import type { EdgeSequence } from './turn-restrictions';

/** A directed edge between two vertices. A turn restriction gives an edge several links. */
export interface Link {
  tail: number;
  head: number;
  directedEdge: number;
}

/** Vertex `n` is node `n`. The split vertices follow the nodes. */
export interface LinkGraph {
  vertexNodes: number[];
  links: Link[];
}

/** Every edge in both directions, without turn restrictions. */
export function buildUnrestrictedGraph(topology: Topology): LinkGraph {
  return {
    vertexNodes: [...topology.nodeKeys.keys()],
    links: Array.from(topology.tailNodes, (tail, directedEdge) => ({
      tail,
      head: getHeadNode(topology, directedEdge),
      directedEdge,
    })),
  };
}

function isDrivable({ edges }: Topology, directedEdge: number): boolean {
  const { vehicleMask, isOneWay } = edges[directedEdge >> 1]!.edgeClass;
  return (vehicleMask & ~getVehicleBit('foot')) !== 0 && !(isOneWay && directedEdge & 1);
}

/**
 * The edges that any motor vehicle can use. Each proper prefix of a forbidden sequence leads to a vertex split
 * off from the node at its end, and that vertex has no link for the edge that would complete the sequence.
 */
export function buildDrivingGraph(topology: Topology, forbiddenSequences: EdgeSequence[]): LinkGraph {
  const vertexNodes = [...topology.nodeKeys.keys()];
  const vertexPrefixes = new Map<number, EdgeSequence>();
  const verticesByPrefix = new Map<string, number>();
  for (const sequence of forbiddenSequences) {
    if (!sequence.every((directedEdge) => isDrivable(topology, directedEdge))) continue;
    for (let length = 1; length < sequence.length; length++) {
      const prefix = sequence.slice(0, length);
      if (verticesByPrefix.has(String(prefix))) continue;
      verticesByPrefix.set(String(prefix), vertexNodes.length);
      vertexPrefixes.set(vertexNodes.length, prefix);
      vertexNodes.push(getHeadNode(topology, prefix.at(-1)!));
    }
  }

  const forbiddenKeys = new Set(forbiddenSequences.map(String));
  const links: Link[] = [];
  vertexNodes.forEach((node, tail) => {
    for (const directedEdge of topology.outgoingEdges[node]!) {
      if (!isDrivable(topology, directedEdge)) continue;
      const sequence = [...(vertexPrefixes.get(tail) ?? []), directedEdge];
      const suffixKeys = sequence.map((_, index) => String(sequence.slice(index)));
      if (suffixKeys.some((key) => forbiddenKeys.has(key))) continue;
      const prefixKey = suffixKeys.find((key) => verticesByPrefix.has(key));
      const head = prefixKey ? verticesByPrefix.get(prefixKey)! : getHeadNode(topology, directedEdge);
      links.push({ tail, head, directedEdge });
    }
  });
  return { vertexNodes, links };
}
