/**
 * Joins sequences of node ids that share an end node into the longest sequences possible, reversing them where
 * needed. A sequence stops growing once it closes into a ring.
 */
export function joinNodeChains(chains: number[][]): number[][] {
  const unusedChains = new Set(chains.filter((chain) => chain.length > 1));
  const chainsByEndNode = new Map<number, number[][]>();
  for (const chain of unusedChains) {
    for (const nodeId of [chain[0]!, chain.at(-1)!]) {
      if (!chainsByEndNode.has(nodeId)) chainsByEndNode.set(nodeId, []);
      chainsByEndNode.get(nodeId)!.push(chain);
    }
  }

  function extendTail(nodeIds: number[]): number[] {
    while (nodeIds[0] !== nodeIds.at(-1)) {
      const tailId = nodeIds.at(-1)!;
      const next = chainsByEndNode.get(tailId)!.find((chain) => unusedChains.has(chain));
      if (!next) break;
      unusedChains.delete(next);
      const continuation = next[0] === tailId ? next : [...next].reverse();
      for (const nodeId of continuation.slice(1)) nodeIds.push(nodeId);
    }
    return nodeIds;
  }

  const joinedChains: number[][] = [];
  for (const chain of unusedChains) {
    unusedChains.delete(chain);
    joinedChains.push(extendTail(extendTail([...chain]).reverse()).reverse());
  }
  return joinedChains;
}
