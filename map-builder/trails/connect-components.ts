import { least, sum } from 'd3-array';
import {
  getEndKeys,
  groupByEndKey,
  groupTouchingEdges,
  type NodeKey,
  type WayEdge,
} from '@/map-builder/routing/way-edges';
import { buildPathTree, tracePath, type PathTree } from './shortest-paths';
import { getMaxLoopOpeningM } from './trail-line';
import type { WalkingNetwork } from './walking-network';

/** A footbridge, a car park or a stretch of road often lacks the trail's name. */
const MAX_CONNECTOR_LENGTH_M = 400;

/** The path to the nearest of `keys` that is not a start of `tree`; empty when the tree reaches none. */
function traceConnector(tree: PathTree, keys: NodeKey[]): WayEdge[] {
  const reachedKeys = keys.filter((key) => tree.get(key)?.edge);
  const nearestKey = least(reachedKeys, (key) => tree.get(key)!.cost);
  return nearestKey === undefined ? [] : tracePath(tree, nearestKey);
}

/** Groups `edges` into connected components. Components are joined only along mapped ways, never by a straight line. */
export function connectComponents(edges: WayEdge[], network: WalkingNetwork): WayEdge[][] {
  const components = groupTouchingEdges(edges);
  for (const component of components.slice(1)) {
    const tree = buildPathTree(network.edgesByKey, component.flatMap(getEndKeys), {
      maxCost: MAX_CONNECTOR_LENGTH_M,
    });
    const connector = traceConnector(tree, edges.flatMap(getEndKeys));
    if (connector.length > 0) return connectComponents([...edges, ...connector], network);
  }
  return components;
}

/** Adds the mapped ways that join two dangling ends of `component` across the short opening of a loop. */
export function closeLoops(component: WayEdge[], network: WalkingNetwork): WayEdge[] {
  const danglingEndKeys = [...groupByEndKey(component)]
    .filter(([, edges]) => edges.length === 1)
    .map(([key]) => key);
  const maxCost = getMaxLoopOpeningM(sum(component, (edge) => edge.distanceM));
  const connectors = danglingEndKeys.flatMap((key) =>
    traceConnector(buildPathTree(network.edgesByKey, [key], { maxCost }), danglingEndKeys),
  );
  return [...new Set([...component, ...connectors])];
}
