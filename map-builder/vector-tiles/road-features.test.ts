import { MIN_TILE_ZOOM, type TileLayerName } from '@/core/map-style/tile-schema';
import { classifyNetwork, mergeWayParts } from '@/map-builder/routing/way-classification';
import {
  createNetworkSources,
  createSegment,
  createWay,
  type NetworkFixture,
} from '@/test/support/synthetic-network';
import { createRoadFeatures } from './road-features';

const POINTS = '0,0 5000,0 10000,0';
const FORD_NODE = { point: [5000, 0], tags: { ford: 'yes' } };

async function createFeatures(layerName: TileLayerName, fixture: NetworkFixture) {
  const sources = createNetworkSources(fixture);
  const features = createRoadFeatures(sources.osm, mergeWayParts(await classifyNetwork(sources)));
  return features.filter(({ layer }) => layer === layerName);
}

test('an F-road that is tagged secondary is drawn as an F-road from country zoom', async () => {
  const roads = await createFeatures('roads', {
    ways: [createWay('Road', POINTS, { highway: 'secondary', ref: 'F26' })],
  });
  expect(roads).toMatchObject([{ properties: { class: 'fRoad' }, minZoom: MIN_TILE_ZOOM }]);
});

test('a highland section without an F in its number is drawn as an F-road', async () => {
  const roads = await createFeatures('roads', {
    ways: [createWay('Kjalvegur', POINTS, { ref: '35' })],
    segments: [createSegment('91313', POINTS, '35')],
  });
  expect(roads).toMatchObject([{ properties: { class: 'fRoad' } }]);
});

test('consecutive ways of one road become one line', async () => {
  const ways = [createWay('Road', '0,0 1000,0'), createWay('Road', '2000,0 1000,0')];
  expect(await createFeatures('roads', { ways })).toHaveLength(1);
});

test('a member of a hiking route is marked', async () => {
  const roads = await createFeatures('roads', {
    ways: [createWay('Path', POINTS, { highway: 'path' })],
    relations: [{ tags: { route: 'hiking' }, members: [['', 'Path']] }],
  });
  expect(roads).toMatchObject([{ properties: { class: 'path', isHikingRoute: true } }]);
});

test('a long track appears before a short one', async () => {
  const ways = [
    createWay('Long', POINTS, { highway: 'track' }),
    createWay('Short', '0,500 100,500', { highway: 'track' }),
  ];
  expect(await createFeatures('roads', { ways })).toMatchObject([{ minZoom: 8 }, { minZoom: 12 }]);
});

test('F-roads, tracks and paths get a line for their name, and other roads do not', async () => {
  const ways = [
    createWay('Sprengisandsleið', POINTS, { ref: 'F26' }),
    createWay('Laugavegur', '0,500 5000,500', { highway: 'path' }),
    createWay('Hringvegur', '0,900 5000,900', { highway: 'trunk' }),
  ];
  expect((await createFeatures('routeNames', { ways })).map(({ properties }) => properties)).toEqual([
    { class: 'fRoad', name: 'Sprengisandsleið' },
    { class: 'path', name: 'Laugavegur' },
  ]);
});

test('shields carry the normalized road number', async () => {
  const shields = await createFeatures('roadShields', {
    ways: [createWay('Road', POINTS, { ref: 'f 208' })],
  });
  expect(new Set(shields.map(({ properties }) => properties.number))).toEqual(new Set(['F208']));
});

test('a ford moves the first shield along the road without delaying it', async () => {
  const ways = [createWay('Road', POINTS, { ref: 'F208' })];
  const [withoutFord, withFord] = await Promise.all(
    [[], [FORD_NODE]].map(async (nodes) => {
      const shields = await createFeatures('roadShields', { ways, nodes });
      return shields.sort((first, second) => first.minZoom - second.minZoom)[0];
    }),
  );
  expect(withFord.geometry).not.toEqual(withoutFord.geometry);
  expect(withFord.minZoom).toBe(withoutFord.minZoom);
});

test.each([
  ['node', {}, [FORD_NODE]],
  ['way', { ford: 'yes' }, []],
  ['way that holds a ford node', { ford: 'yes' }, [FORD_NODE]],
])('a ford %s gets one marker', async (_, tags, nodes) => {
  expect(await createFeatures('fords', { ways: [createWay('Road', POINTS, tags)], nodes })).toHaveLength(1);
});
