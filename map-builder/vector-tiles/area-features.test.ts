import { createNetworkSources, parsePoints } from '@/test/support/synthetic-network';
import { classifyArea, createAreaFeatures } from './area-features';

function createSquareFeatures(sideM: number, tags: Record<string, string>) {
  const points = parsePoints(`0,0 ${sideM},0 ${sideM},${sideM} 0,${sideM} 0,0`);
  return createAreaFeatures(createNetworkSources({ ways: [{ points, tags }] }).osm);
}

test.each([
  [{ natural: 'bare_rock', geological: 'volcanic_lava_field' }, 'lava'],
  [{ natural: 'bare_rock' }, 'rock'],
  [{ natural: 'scree' }, 'scree'],
  [{ natural: 'heath' }, 'heath'],
  [{ landuse: 'forest' }, 'wood'],
])('%j is %s', (tags, expected) => {
  expect(classifyArea(tags)).toMatchObject({ layer: 'landCover', properties: { class: expected } });
});

test.each([{ building: 'no' }, { natural: 'constructor' }, { aeroway: 'taxiway' }])(
  '%j is no area',
  (tags) => {
    expect(classifyArea(tags)).toBeNull();
  },
);

test.each([
  [9000, 3],
  [10, 13],
])('a lake of %d m across appears at zoom %d', (sideM, minZoom) => {
  expect(createSquareFeatures(sideM, { natural: 'water' })).toMatchObject([{ layer: 'water', minZoom }]);
});

test('a protected wood is drawn both as a wood and as a protected area', () => {
  const features = createSquareFeatures(1000, { natural: 'wood', leisure: 'nature_reserve' });
  expect(features.map(({ layer }) => layer)).toEqual(['landCover', 'protectedAreas']);
});
