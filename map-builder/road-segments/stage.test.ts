import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { decodeRoadSegments, getSegmentLines } from '@/core/conditions/road-segments';
import { BASE_FILES } from '@/core/packages/package-files';
import { SOURCE_FILES } from '@/map-builder/sources/source-files';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { runStage } from './stage';

function createFeature(properties: object, lons = [-20, -19.95, -19.9]) {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: lons.map((lon) => [lon, 64, 0]) },
    properties: {
      IDBUTUR: 123450036,
      STUTTNAFNLEIDAR: 'Þverárheiði',
      VEGNR: '12',
      NAKVAEMNIFERLIS: 0,
      ...properties,
    },
  };
}

async function buildSegments(...features: object[]) {
  const directory = createTemporaryDirectory();
  writeFileSync(
    join(directory, SOURCE_FILES.roadSegments),
    gzipSync(JSON.stringify({ type: 'FeatureCollection', features })),
  );
  await runStage({ sourcesDirectory: directory, outputDirectory: directory });
  return decodeRoadSegments(readFileSync(join(directory, BASE_FILES.roadSegments)));
}

test('stores a segment under its base id, with its name', async () => {
  expect(await buildSegments(createFeature({}))).toMatchObject([
    { segmentId: '12345', name: 'Þverárheiði', isFRoad: false },
  ]);
});

test('keeps one level of detail, simplified and without heights', async () => {
  const [segment] = await buildSegments(createFeature({}), createFeature({ NAKVAEMNIFERLIS: 2 }));
  expect(getSegmentLines(segment).map((line) => line.join(' '))).toEqual(['-20,64 -19.9,64']);
});

test('lists the longest road first, and leaves out missing numbers', async () => {
  const [segment] = await buildSegments(
    createFeature({}),
    createFeature({ VEGNR: '34' }, [-19.9, -19]),
    createFeature({ VEGNR: '0000' }),
    createFeature({ VEGNR: null }),
  );
  expect(segment.roadNumbers).toEqual(['34', '12']);
});

test.each([
  ['an F in its number', { VEGNR: 'F12' }],
  ['the id of a highland section', { IDBUTUR: 913130040, VEGNR: '35' }],
])('a segment with %s is an F-road', async (_, properties) => {
  expect(await buildSegments(createFeature(properties))).toMatchObject([{ isFRoad: true }]);
});

test('names the source file when a feature has no id', async () => {
  await expect(buildSegments(createFeature({ IDBUTUR: null }))).rejects.toThrow(SOURCE_FILES.roadSegments);
});
