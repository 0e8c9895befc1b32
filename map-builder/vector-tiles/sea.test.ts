import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { parsePoints } from '@/test/support/synthetic-network';
import { subtractLandFromSea } from './sea';

function isSea(landRings: string[], point: number[]) {
  const land = landRings.map((ring) => ({ type: 3, geometry: [parsePoints(ring)], tags: {} }));
  const { layers } = subtractLandFromSea({ zoom: 10, x: 0, y: 0, layers: land.length > 0 ? { land } : {} });
  return layers.sea.some(({ geometry }) =>
    booleanPointInPolygon(point, { type: 'Polygon', coordinates: geometry }),
  );
}

const ISLAND = '1000,1000 3000,1000 3000,3000 1000,3000 1000,1000';

test('a tile without land is all sea', () => {
  expect(isSea([], [2000, 2000])).toBe(true);
});

test('an island is a hole in the sea', () => {
  expect([isSea([ISLAND], [2000, 2000]), isSea([ISLAND], [5000, 2000])]).toEqual([false, true]);
});

test('both lobes of a self-crossing coastline are land', () => {
  const rings = ['1000,1000 3000,3000 3000,1000 1000,3000 1000,1000'];
  expect([isSea(rings, [1200, 2000]), isSea(rings, [2800, 2000])]).toEqual([false, false]);
});

test('the overlap of two land polygons is land', () => {
  expect(isSea([ISLAND, '2000,2000 4000,2000 4000,4000 2000,4000 2000,2000'], [2500, 2500])).toBe(false);
});
