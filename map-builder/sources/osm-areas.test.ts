import { createNetworkSources, createWay, type RelationFixture } from '@/test/support/synthetic-network';
import { assembleOsmAreas } from './osm-areas';

const WAYS = [
  createWay('South-east', '0,0 1000,0 1000,1000'),
  createWay('North-west', '0,0 0,1000 1000,1000'),
  createWay('Island', '100,100 900,100 900,900 100,900 100,100'),
  createWay('Pond', '200,200 800,200 800,800 200,800 200,200'),
  createWay('Islet', '400,400 500,400 500,500 400,500 400,400'),
];
const OUTLINE: RelationFixture['members'] = [
  ['outer', 'South-east'],
  ['outer', 'North-west'],
];

function assembleLake(members: RelationFixture['members']) {
  const relations = [{ tags: { type: 'multipolygon', natural: 'water' }, members }];
  return assembleOsmAreas(
    createNetworkSources({ ways: WAYS, relations }).osm,
    (tags) => tags.natural === 'water',
  );
}

test('only closed ways become areas', () => {
  const areas = assembleOsmAreas(createNetworkSources({ ways: WAYS }).osm, () => true);
  expect(areas.map(({ tags }) => tags.name)).toEqual(['Island', 'Pond', 'Islet']);
});

test('ways that run in opposite directions join into one ring', () => {
  expect(assembleLake(OUTLINE)[0].areaM2 / 1e6).toBeCloseTo(1, 1);
});

test('each hole goes to the innermost ring around it', () => {
  const [lake] = assembleLake([...OUTLINE, ['inner', 'Island'], ['outer', 'Pond'], ['inner', 'Islet']]);
  expect(lake.geometry.coordinates.map((rings) => rings.length)).toEqual([2, 2]);
});

test('a ring with a missing member is dropped', () => {
  expect(assembleLake([OUTLINE[0], ['outer', 'Outside the extract']])).toEqual([]);
});
