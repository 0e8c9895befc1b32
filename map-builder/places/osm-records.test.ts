import type { OsmTags } from '@/map-builder/sources/osm';
import { listOsmRecords } from './osm-records';
import type { PlaceRecord } from './place-record';

function convertNode(tags: OsmTags): PlaceRecord[] {
  return listOsmRecords({
    taggedNodes: [{ id: 2 ** 33, coordinate: [-19, 64], tags }],
    ways: new Map(),
    relations: [],
    getNodeCoordinate: () => null,
  });
}

test.each([
  [{ tourism: 'wilderness_hut' }, 'hut'],
  [{ natural: 'hot_spring' }, 'hotSpring'],
  [{ man_made: 'lighthouse' }, 'lighthouse'],
  [{ waterway: 'waterfall', tourism: 'attraction' }, 'waterfall'],
  [{ leisure: 'sports_centre', sport: 'swimming' }, 'pool'],
  [{ amenity: 'charging_station' }, 'charger'],
  [{ natural: 'spring' }, 'place'],
])('%j is a %s', (tags, category) => {
  expect(convertNode({ ...tags, name: 'Varða' })).toMatchObject([{ category }]);
});

test('other names and airport codes are kept', () => {
  const tags = {
    aeroway: 'aerodrome',
    name: 'Vörðuvöllur',
    'name:en': 'Cairn Field',
    alt_name: 'Varða;Völlur',
    iata: 'VRD',
  };
  expect(convertNode(tags)).toMatchObject([{ otherNames: ['Cairn Field', 'Varða', 'Völlur', 'VRD'] }]);
});

test.each([
  ['1491', 1491],
  ['914,4 m', 914],
  ['3000 ft', null],
])('the height %s is read as %s', (ele, elevationM) => {
  expect(convertNode({ natural: 'peak', name: 'Varða', ele })).toMatchObject([{ elevationM }]);
});

test('an attraction is also known without its English category words', () => {
  expect(convertNode({ tourism: 'attraction', name: 'Vörðuhellir Lava Cave' })).toMatchObject([
    { otherNames: ['vorduhellir'] },
  ]);
});

test('a hut without a name is kept', () => {
  expect(convertNode({ tourism: 'alpine_hut' })).toMatchObject([{ name: '', category: 'hut' }]);
});

test('a bus shelter is not a shelter', () => {
  expect(convertNode({ amenity: 'shelter', shelter_type: 'public_transport' })).toEqual([]);
});
