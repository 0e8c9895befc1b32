import { createNetworkSources, parsePoints } from '@/test/support/synthetic-network';
import { createWaterwayFeatures } from './waterway-features';

function listRiverSizes(...reaches: string[]) {
  const ways = reaches.map((points) => ({
    points: parsePoints(points),
    tags: { waterway: 'river', name: 'Laxá' },
  }));
  const features = createWaterwayFeatures(createNetworkSources({ ways }).osm);
  return features.filter(({ layer }) => layer === 'waterways').map(({ properties }) => properties.size);
}

test('reaches on both sides of a lake are sized as one river', () => {
  expect(listRiverSizes('0,0 20000,0', '21000,0 41000,0')).toEqual([3, 3]);
});

test('distant rivers of the same name are sized separately', () => {
  expect(listRiverSizes('0,0 20000,0', '0,90000 100000,90000')).toEqual([2, 4]);
});
