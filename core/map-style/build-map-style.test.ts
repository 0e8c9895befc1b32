import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { OVERLAY_SLOTS } from '@/core/map/map-view';
import { buildTestStyle } from '@/test/support/map-style-fixtures';
import { listUnsupportedUsages } from '@/test/support/native-style-support';
import { PLACE_LAYER_IDS, type MapStyleOptions } from './build-map-style';

const HUT = { class: 'poi', type: 'hut', minZoom: 8 };

function listLayerIds(options?: Partial<MapStyleOptions>) {
  return buildTestStyle(options).layers.map(({ id }) => id);
}

function findLabelLayers(properties: object, zoom: number, options?: Partial<MapStyleOptions>) {
  return buildTestStyle(options).layers.filter(
    (layer) =>
      layer['source-layer'] === 'labels' &&
      featureFilter(layer.filter, 'filter').filter({ zoom }, { type: 1, properties }),
  );
}

describe.each(['day', 'night'] as const)('the %s style', (theme) => {
  test.each([false, true])('is valid with isTerrain3d %s', (isTerrain3d) => {
    expect(validateStyleMin(buildTestStyle({ theme, isTerrain3d }))).toEqual([]);
  });

  test('is valid with the Base map alone', () => {
    expect(validateStyleMin(buildTestStyle({ theme, detailed: null }))).toEqual([]);
  });

  test('uses nothing that the pinned MapLibre Native versions lack', () => {
    expect(listUnsupportedUsages(buildTestStyle({ theme }))).toEqual([]);
  });
});

test.each([
  ['text-overlap', { type: 'symbol', layout: { 'text-overlap': 'always' } }],
  ['line-dasharray', { type: 'line', paint: { 'line-dasharray': ['get', 'dashes'] } }],
  ['global-state', { type: 'line', filter: ['global-state', 'isVisible'] }],
])('the support check reports the web-only use of %s', (name, layer) => {
  const style = { version: 8, sources: {}, layers: [{ id: 'probe', ...layer }] };
  expect(listUnsupportedUsages(style)).toEqual([`probe: ${name}`]);
});

test('every resource is a local file', () => {
  const { glyphs, sprite, sources } = buildTestStyle({ isTerrain3d: true });
  const urls = [glyphs, sprite, ...Object.values(sources).map(({ url }) => url)];
  expect(urls.filter((url) => !/^(pmtiles:\/\/)?file:\/\/\/maps\/(base|detailed)\//.test(url))).toEqual([]);
});

test('the overlay slots are in their declared order', () => {
  expect(listLayerIds().filter((id) => id.startsWith('slot-'))).toEqual(OVERLAY_SLOTS);
});

test.each([
  ['hillshade', 'slot-surface'],
  ['sea', 'slot-surface'],
  ['slot-surface', 'roads-hikingRoute-casing'],
  ['roads-trunk-fill', 'slot-road-status'],
  ['slot-track', 'contour-labels'],
  ['place-farms', 'street-names'],
  ['place-major-areas', 'fords'],
  ['place-huts', 'slot-marker'],
])('%s lies below %s', (lowerId, upperId) => {
  expect(listLayerIds().filter((id) => id === lowerId || id === upperId)).toEqual([lowerId, upperId]);
});

test('every pressable layer exists', () => {
  expect(listLayerIds()).toEqual(expect.arrayContaining(PLACE_LAYER_IDS));
});

test('switching contours off removes their lines and labels', () => {
  expect(listLayerIds({ showContours: false }).filter((id) => id.startsWith('contour'))).toEqual([]);
});

test('cliffs are the only layer that the Detailed map adds', () => {
  const baseIds = listLayerIds({ detailed: null });
  expect(listLayerIds().filter((id) => !baseIds.includes(id))).toEqual(['cliffs']);
});

test('the hillshade reads the Detailed terrain when that is installed', () => {
  const { layers, sources } = buildTestStyle();
  expect(sources[layers.find(({ type }) => type === 'hillshade').source].url).toContain('/detailed/');
});

test.each([false, true])('terrain and sky follow isTerrain3d %s', (isTerrain3d) => {
  const style = buildTestStyle({ isTerrain3d });
  expect(['terrain' in style, 'sky' in style]).toEqual([isTerrain3d, isTerrain3d]);
});

test('no label can displace the name of a hut', () => {
  expect(findLabelLayers(HUT, 8)).toMatchObject([
    { layout: { 'text-allow-overlap': true, 'text-optional': false } },
  ]);
});

test('a label is not drawn below its first zoom', () => {
  expect(findLabelLayers(HUT, 7)).toEqual([]);
});

test('a hidden POI type is not drawn', () => {
  expect(findLabelLayers(HUT, 8, { hiddenPoiTypes: ['hut'] })).toEqual([]);
});

describe.each([3, 6, 7, 10])('with minZoom %d', (minZoom) => {
  test.each(['town', 'farm', 'land', 'water', 'sea', 'ice', 'peak'])(
    'exactly one layer draws a %s label',
    (labelClass) => {
      expect(findLabelLayers({ class: labelClass, type: 'place', minZoom }, 10)).toHaveLength(1);
    },
  );
});
