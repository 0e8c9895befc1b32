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

/** Groups `edges` into connected pieces. Pieces are joined only along mapped ways, never by a straight line. */
export function connectPieces(edges: WayEdge[], network: WalkingNetwork): WayEdge[][] {
  const pieces = groupTouchingEdges(edges);
  for (const piece of pieces.slice(1)) {
    const tree = buildPathTree(network.edgesByKey, piece.flatMap(getEndKeys), {
      maxCost: MAX_CONNECTOR_LENGTH_M,
    });
    const connector = traceConnector(tree, edges.flatMap(getEndKeys));
    if (connector.length > 0) return connectPieces([...edges, ...connector], network);
  }
  return pieces;
}

/** Adds the mapped ways that join two dangling ends of `piece` across the short opening of a loop. */
export function closeLoops(piece: WayEdge[], network: WalkingNetwork): WayEdge[] {
  const danglingEndKeys = [...groupByEndKey(piece)]
    .filter(([, edges]) => edges.length === 1)
    .map(([key]) => key);
  const maxCost = getMaxLoopOpeningM(sum(piece, (edge) => edge.distanceM));
  const connectors = danglingEndKeys.flatMap((key) =>
    traceConnector(buildPathTree(network.edgesByKey, [key], { maxCost }), danglingEndKeys),
  );
  return [...new Set([...piece, ...connectors])];
}
