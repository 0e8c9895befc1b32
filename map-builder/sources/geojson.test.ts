import { writeGeoJsonSource } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { readGeoJson } from './geojson';
import type { SourceName } from './source-files';

const POINT = { type: 'Point', coordinates: [-19, 65] };

function createCollection(geometries: (object | null)[], crsName?: string) {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', geometry, properties: { ornefni: 'Þúfa' } })),
    // GeoServer writes this member after the features.
    crs: crsName && { type: 'name', properties: { name: crsName } },
  };
}

function readContent(content: object | string, sourceName: SourceName = 'placeNames') {
  const sourcesDirectory = createTemporaryDirectory();
  writeGeoJsonSource(sourcesDirectory, sourceName, content);
  return readGeoJson(sourcesDirectory, sourceName);
}

test.each([
  ['urn:ogc:def:crs:EPSG::3057', [500_000, 500_000]],
  ['EPSG:8088', [2_700_000, 300_000]],
  ['urn:ogc:def:crs:EPSG::4326', [-19, 65]],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [-19, 65]],
])('converts %s to WGS 84', async (crsName, position) => {
  const [feature] = await readContent(
    createCollection([{ type: 'MultiLineString', coordinates: [[position, position]] }], crsName),
  );
  const expected = [expect.closeTo(-19, 6), expect.closeTo(65, 6)];
  expect(feature.geometry).toEqual({ type: 'MultiLineString', coordinates: [[expected, expected]] });
});

test('leaves out features without a geometry', async () => {
  const features = await readContent(
    createCollection([null, POINT, { type: 'MultiPolygon', coordinates: [] }]),
  );
  expect(features.map((feature) => feature.geometry)).toEqual([POINT]);
});

test('reads indented text with a byte order mark and Windows line endings', async () => {
  const collection = createCollection([POINT]);
  const text = `\uFEFF${JSON.stringify(collection, null, 2)}\n`.replaceAll('\n', '\r\n');
  expect(await readContent(text)).toEqual(collection.features);
});

test('rejects projected coordinates without a crs member', async () => {
  const collection = createCollection([POINT, { type: 'Point', coordinates: [500_000, 500_000] }]);
  await expect(readContent(collection)).rejects.toThrow(
    'feature 1: position [500000,500000] is not in degrees',
  );
});

test('rejects a geometry type that the source cannot have', async () => {
  await expect(readContent(createCollection([POINT]), 'land')).rejects.toThrow(
    'expected a Polygon or MultiPolygon, got Point',
  );
});

test('rejects coordinates that do not match their geometry type', async () => {
  await expect(readContent(createCollection([{ ...POINT, type: 'Polygon' }]))).rejects.toThrow(
    'do not match the geometry type',
  );
});

test('names the position of a syntax error', async () => {
  await expect(readContent('{"type": NaN}')).rejects.toThrow(/Unexpected "N".*position "9"/);
});

test('rejects text that ends early', async () => {
  await expect(readContent(JSON.stringify(createCollection([POINT])).slice(0, -2))).rejects.toThrow(
    'the JSON text is incomplete',
  );
});

test('rejects JSON that is not a feature collection', async () => {
  await expect(readContent({ error: 'busy' })).rejects.toThrow('expected a GeoJSON FeatureCollection');
});
