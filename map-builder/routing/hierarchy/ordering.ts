import { least, max } from 'd3-array';
import type { Coordinate } from '@/core/geo/lat-lon';
import type { Link } from '@/map-builder/routing/link-graph';
import { findMinVertexCut } from './min-vertex-cut';

/** Eliminating a vertex with up to three neighbours adds no more arcs than it removes. */
const MAX_LOW_DEGREE = 3;
/** The shares of a cell's vertices, at each end of a direction, that the candidate separators divide. */
const TERMINAL_SHARES = [0.1, 0.25, 0.4];
/** East, north and both diagonals, as weights of longitude and latitude at Iceland's latitude. */
const DIRECTIONS: Coordinate[] = [
  [1, 0],
  [0, 1],
  [0.43, 1],
  [-0.43, 1],
];

/**
 * Removes dead ends, then chains, then three-way junctions, which together are most of a road network.
 * Each round takes an independent set of vertices, which keeps the elimination tree shallow.
 */
function eliminateLowDegreeVertices(neighbors: Set<number>[]): { order: number[]; coreVertices: number[] } {
  const order: number[] = [];
  const remainingVertices = new Set(neighbors.keys());

  function eliminateVertex(vertex: number): number[] {
    const adjacentVertices = [...neighbors[vertex]!];
    for (const neighbor of adjacentVertices) {
      neighbors[neighbor]!.delete(vertex);
      for (const other of adjacentVertices) if (other !== neighbor) neighbors[neighbor]!.add(other);
    }
    remainingVertices.delete(vertex);
    order.push(vertex);
    return adjacentVertices;
  }

  /** Returns whether any vertex was eliminated. */
  function runEliminationRound(maxDegree: number): boolean {
    const previousCount = order.length;
    const queue = [...remainingVertices];
    for (const vertex of queue)
      if (remainingVertices.has(vertex) && neighbors[vertex]!.size <= 1)
        queue.push(...eliminateVertex(vertex));

    const deferredVertices = new Set<number>();
    for (let degree = 2; degree <= maxDegree; degree++)
      for (const vertex of remainingVertices)
        if (neighbors[vertex]!.size === degree && !deferredVertices.has(vertex))
          for (const neighbor of eliminateVertex(vertex)) deferredVertices.add(neighbor);
    return order.length > previousCount;
  }

  let maxDegree = 2;
  while (maxDegree <= MAX_LOW_DEGREE) if (!runEliminationRound(maxDegree)) maxDegree++;
  return { order, coreVertices: [...remainingVertices] };
}

function findConnectedCells(neighbors: Set<number>[], vertices: number[]): number[][] {
  const unvisitedVertices = new Set(vertices);
  const cells: number[][] = [];
  for (const firstVertex of unvisitedVertices) {
    unvisitedVertices.delete(firstVertex);
    const cell = [firstVertex];
    for (const vertex of cell)
      for (const neighbor of neighbors[vertex]!) if (unvisitedVertices.delete(neighbor)) cell.push(neighbor);
    cells.push(cell);
  }
  return cells;
}

function removeVertices(cell: number[], vertices: Set<number>): number[] {
  return cell.filter((vertex) => !vertices.has(vertex));
}

/** Inertial flow (Schild and Sommer): the sparsest cut between the two ends of the cell along any direction. */
function findSeparator(neighbors: Set<number>[], coordinates: Coordinate[], cell: number[]): Set<number> {
  const cellIndexes = new Map(cell.map((vertex, index) => [vertex, index]));
  const cellNeighbors = cell.map((vertex) =>
    [...neighbors[vertex]!]
      .map((neighbor) => cellIndexes.get(neighbor))
      .filter((index) => index !== undefined),
  );
  const terminalCounts = TERMINAL_SHARES.map((share) => Math.ceil(cell.length * share));
  const separators = DIRECTIONS.flatMap(([lonWeight, latWeight]) => {
    const positions = cell.map(
      (vertex) => coordinates[vertex]![0] * lonWeight + coordinates[vertex]![1] * latWeight,
    );
    const sorted = [...cell.keys()].sort((first, second) => positions[first]! - positions[second]!);
    return terminalCounts
      .map((count) => findMinVertexCut(cellNeighbors, sorted.slice(0, count), sorted.slice(-count)))
      .map((cut) => new Set(cut.map((index) => cell[index]!)));
  });
  return least(separators, (separator) => {
    const subcells = findConnectedCells(neighbors, removeVertices(cell, separator));
    return separator.size / (cell.length - (max(subcells, ({ length }) => length) ?? 0));
  })!;
}

/** Nested dissection: each separator follows the cells that it divides. */
function orderByDissection(
  neighbors: Set<number>[],
  coordinates: Coordinate[],
  vertices: number[],
): number[] {
  return findConnectedCells(neighbors, vertices).flatMap((cell) => {
    if (cell.length <= 2) return cell;
    const separator = findSeparator(neighbors, coordinates, cell);
    return [...orderByDissection(neighbors, coordinates, removeVertices(cell, separator)), ...separator];
  });
}

/** The vertices in order of contraction. The order depends on no costs, so it serves every vehicle. */
export function computeContractionOrder(coordinates: Coordinate[], links: Link[]): number[] {
  const neighbors = coordinates.map(() => new Set<number>());
  for (const { tail, head } of links) {
    neighbors[tail]!.add(head);
    neighbors[head]!.add(tail);
  }
  const hasLinks = neighbors.map(({ size }) => size > 0);
  const { order, coreVertices } = eliminateLowDegreeVertices(neighbors);
  return [
    ...order.filter((vertex) => hasLinks[vertex]),
    ...orderByDissection(neighbors, coordinates, coreVertices),
  ];
}
