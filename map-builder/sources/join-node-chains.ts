/**
 * Joins sequences of nodes that share an end node into the longest sequences possible, reversing them where
 * needed. A sequence stops growing once it closes into a ring. Nodes are equal when their keys are.
 */
export function joinNodeChains<Node>(
  chains: Node[][],
  getKey: (node: Node) => unknown = (node) => node,
): Node[][] {
  const unusedChains = new Set(chains.filter((chain) => chain.length > 1));
  const chainsByEndKey = new Map<unknown, Node[][]>();
  for (const chain of unusedChains) {
    for (const key of [getKey(chain[0]!), getKey(chain.at(-1)!)]) {
      if (!chainsByEndKey.has(key)) chainsByEndKey.set(key, []);
      chainsByEndKey.get(key)!.push(chain);
    }
  }

  function extendTail(nodes: Node[]): Node[] {
    const headKey = getKey(nodes[0]!);
    for (let tailKey = getKey(nodes.at(-1)!); tailKey !== headKey; tailKey = getKey(nodes.at(-1)!)) {
      const next = chainsByEndKey.get(tailKey)!.find((chain) => unusedChains.has(chain));
      if (!next) break;
      unusedChains.delete(next);
      const continuation = getKey(next[0]!) === tailKey ? next : [...next].reverse();
      for (const node of continuation.slice(1)) nodes.push(node);
    }
    return nodes;
  }

  const joinedChains: Node[][] = [];
  for (const chain of unusedChains) {
    unusedChains.delete(chain);
    joinedChains.push(extendTail(extendTail([...chain]).reverse()).reverse());
  }
  return joinedChains;
}
