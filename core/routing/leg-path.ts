import type { Steps } from '@/core/async/run-steps';
import { getEdgeCost, type EdgeCosts } from './edge-costs';
import { getOutgoingEdges, type Graph } from './graph';
import type { PathSearch } from './path-search';
import { getTailPosition, type Endpoint } from './snapping';

export interface LegPath {
  cost: number;
  /** At least one. The first and the last may be travelled only in part. */
  directedEdges: number[];
  /** Where the leg starts on its first edge and ends on its last, in the direction of travel. */
  startOffsetM: number;
  endOffsetM: number;
  start: Endpoint;
  end: Endpoint;
}

/** An endpoint on one usable direction of an edge. */
interface DirectedEndpoint {
  endpoint: Endpoint;
  directedEdge: number;
  /** In the direction of travel. */
  offsetM: number;
  costFromTail: number;
  costToHead: number;
}

/** An endpoint at a junction lies on every edge of that junction. */
function toDirectedEndpoints(graph: Graph, costs: EdgeCosts, endpoint: Endpoint): DirectedEndpoint[] {
  const isAtEnd = endpoint.offsetM === graph.edgeLengthsM[endpoint.edge];
  const positions =
    isAtEnd || endpoint.offsetM === 0
      ? getOutgoingEdges(graph, graph.tailNodes[2 * endpoint.edge + Number(isAtEnd)]!).map((directedEdge) =>
          getTailPosition(graph, directedEdge),
        )
      : [endpoint];

  const directedEndpoints: DirectedEndpoint[] = [];
  for (const position of positions) {
    const lengthM = graph.edgeLengthsM[position.edge]!;
    for (const directedEdge of [2 * position.edge, 2 * position.edge + 1]) {
      const edgeCost = getEdgeCost(graph, costs, directedEdge);
      if (edgeCost === Infinity) continue;
      const offsetM = directedEdge & 1 ? lengthM - position.offsetM : position.offsetM;
      const costFromTail = edgeCost * (offsetM / lengthM);
      directedEndpoints.push({
        endpoint,
        directedEdge,
        offsetM,
        costFromTail,
        costToHead: edgeCost - costFromTail,
      });
    }
  }
  return directedEndpoints;
}

/** Drops a first or last edge of which the leg travels nothing. */
function createLegPath(
  graph: Graph,
  source: DirectedEndpoint,
  target: DirectedEndpoint,
  { cost, directedEdges }: Pick<LegPath, 'cost' | 'directedEdges'>,
): LegPath {
  let startOffsetM = source.offsetM;
  let endOffsetM = target.offsetM;
  if (directedEdges.length > 1 && startOffsetM === graph.edgeLengthsM[source.directedEdge >> 1]) {
    directedEdges.shift();
    startOffsetM = 0;
  }
  if (directedEdges.length > 1 && endOffsetM === 0) {
    directedEdges.pop();
    endOffsetM = graph.edgeLengthsM[directedEdges[directedEdges.length - 1]! >> 1]!;
  }
  return { cost, directedEdges, startOffsetM, endOffsetM, start: source.endpoint, end: target.endpoint };
}

/** The cheapest path from any of `starts` to any of `ends`; null when there is none. */
export function* findLegPath(
  graph: Graph,
  { costs, searchPath }: { costs: EdgeCosts; searchPath: PathSearch },
  starts: Endpoint[],
  ends: Endpoint[],
): Steps<LegPath | null> {
  const sources = starts.flatMap((endpoint) => toDirectedEndpoints(graph, costs, endpoint));
  const targets = ends.flatMap((endpoint) => toDirectedEndpoints(graph, costs, endpoint));
  const result = yield* searchPath(
    sources.map(({ directedEdge, endpoint, costToHead }) => ({
      directedEdge,
      cost: endpoint.cost + costToHead,
    })),
    targets.map(({ directedEdge, endpoint, costFromTail }) => ({
      directedEdge,
      cost: endpoint.cost + costFromTail,
    })),
  );

  let path: LegPath | null = null;
  if (result) {
    const source = sources[result.sourceIndex]!;
    const target = targets[result.targetIndex]!;
    const directedEdges = [source.directedEdge].concat(result.directedEdges, target.directedEdge);
    path = createLegPath(graph, source, target, { cost: result.cost, directedEdges });
  }

  // The search runs between junctions, so it misses a path that stays within one edge.
  for (const source of sources) {
    for (const target of targets) {
      if (source.directedEdge !== target.directedEdge || source.offsetM > target.offsetM) continue;
      const cost = source.endpoint.cost + target.endpoint.cost + (target.costFromTail - source.costFromTail);
      if (!path || cost <= path.cost)
        path = createLegPath(graph, source, target, { cost, directedEdges: [source.directedEdge] });
    }
  }
  return path;
}
