import { NONE } from '@/core/routing/graph-format';

/** Arc `a ^ 1` is the reverse of arc `a`. */
interface FlowNetwork {
  arcsByNode: number[][];
  heads: number[];
  residualCapacities: number[];
}

function addArc(network: FlowNetwork, tail: number, head: number, capacity: number): void {
  network.arcsByNode[tail]!.push(network.heads.length);
  network.arcsByNode[head]!.push(network.heads.length + 1);
  network.heads.push(head, tail);
  network.residualCapacities.push(capacity, 0);
}

/** For each node that the residual network reaches from `source`, the arc that leads to it. */
function searchBreadthFirst(
  { arcsByNode, heads, residualCapacities }: FlowNetwork,
  source: number,
): Int32Array {
  const parentArcs = new Int32Array(arcsByNode.length).fill(NONE);
  const queue = [source];
  for (const node of queue) {
    for (const arc of arcsByNode[node]!) {
      const head = heads[arc]!;
      if (residualCapacities[arc] === 0 || parentArcs[head] !== NONE || head === source) continue;
      parentArcs[head] = arc;
      queue.push(head);
    }
  }
  return parentArcs;
}

/**
 * The fewest vertices whose removal leaves no path from `sources` to `sinks`, by the Edmonds–Karp algorithm.
 * Vertex `v` becomes an arc of capacity 1 from node `2v` to node `2v + 1`.
 */
export function findMinVertexCut(neighbors: number[][], sources: number[], sinks: number[]): number[] {
  const source = 2 * neighbors.length;
  const sink = source + 1;
  const unlimitedCapacity = neighbors.length + 1;
  const arcsByNode = Array.from({ length: sink + 1 }, (): number[] => []);
  const network: FlowNetwork = { arcsByNode, heads: [], residualCapacities: [] };
  neighbors.forEach((adjacentVertices, vertex) => {
    addArc(network, 2 * vertex, 2 * vertex + 1, 1);
    for (const neighbor of adjacentVertices) addArc(network, 2 * vertex + 1, 2 * neighbor, unlimitedCapacity);
  });
  for (const vertex of sources) addArc(network, source, 2 * vertex, unlimitedCapacity);
  for (const vertex of sinks) addArc(network, 2 * vertex + 1, sink, unlimitedCapacity);

  let parentArcs = searchBreadthFirst(network, source);
  while (parentArcs[sink] !== NONE) {
    for (let node = sink; node !== source; node = network.heads[parentArcs[node]! ^ 1]!) {
      network.residualCapacities[parentArcs[node]!]!--;
      network.residualCapacities[parentArcs[node]! ^ 1]!++;
    }
    parentArcs = searchBreadthFirst(network, source);
  }
  return [...neighbors.keys()].filter(
    (vertex) => parentArcs[2 * vertex] !== NONE && parentArcs[2 * vertex + 1] === NONE,
  );
}
