import { computeRowOffsets } from '@/map-builder/routing/row-offsets';
import { countDeadEndVertices, findDeadEndStart } from './dead-ends';

function createArcs(upwardNeighbors: number[][]) {
  return {
    vertexFirstArcs: computeRowOffsets(upwardNeighbors),
    arcHeads: Int32Array.from(upwardNeighbors.flat()),
  };
}

/** The upward neighbours of a contracted cycle of the vertices from `firstVertex` to `lastVertex`. */
function createCycle(firstVertex: number, lastVertex: number): number[][] {
  const length = lastVertex - firstVertex - 1;
  return [...Array.from({ length }, (_, index) => [firstVertex + index + 1, lastVertex]), [lastVertex], []];
}

/** A spur (0) and a loop (1 and 2) on a long cycle. */
const SPUR_AND_LOOP = createArcs([[2], [2, 50], [50], ...createCycle(3, 500)]);

test('a spur and a small loop are dead ends, and a long cycle is not', () => {
  expect(countDeadEndVertices(SPUR_AND_LOOP)).toBe(3);
});

test('a loop whose ranks are not a range is not counted', () => {
  expect(countDeadEndVertices(createArcs([[60], [3, 50], [70], [50], ...createCycle(4, 500)]))).toBe(1);
});

test('each vertex of a dead end gives its lowest rank', () => {
  expect([0, 1, 2].map((vertex) => findDeadEndStart(SPUR_AND_LOOP, vertex))).toEqual([0, 1, 1]);
});
