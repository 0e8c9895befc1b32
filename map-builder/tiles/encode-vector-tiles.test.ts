import { sliceFeatures, type TileFeature } from './encode-vector-tiles';
import { getTileBounds } from './tile-address';

function createFord(minZoom: number, coordinates = [-19.1, 64.1]): TileFeature {
  return {
    layer: 'fords',
    properties: { isOnRoad: true },
    minZoom,
    geometry: { type: 'Point', coordinates },
  };
}

function listZooms(feature: TileFeature) {
  return new Set([...sliceFeatures([feature], { minZoom: 3, maxZoom: 9 })].map(({ zoom }) => zoom));
}

test('a feature is in every zoom from its first', () => {
  expect(listZooms(createFord(6))).toEqual(new Set([6, 7, 8, 9]));
});

test('the highest zoom holds the features of the zooms beyond it', () => {
  expect(listZooms(createFord(14))).toEqual(new Set([9]));
});

test('a feature at the edge of a block is also in the buffer of its neighbour', () => {
  const [west, south, , north] = getTileBounds({ zoom: 8, x: 114, y: 68 });
  const tiles = [
    ...sliceFeatures([createFord(8, [west + 0.001, (south + north) / 2])], { minZoom: 8, maxZoom: 8 }),
  ];
  expect(tiles.map(({ x }) => x)).toEqual([113, 114]);
});
