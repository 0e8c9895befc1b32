import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { readTrailFiles } from './read-trail-files';

const COORDINATES = [
  [-19, 64],
  [-19, 64.01],
];
const LINE = { type: 'LineString', coordinates: COORDINATES.map((position) => [...position, 500]) };
const SEGMENT =
  '<trkseg><trkpt lat="64" lon="-19"><ele>5</ele></trkpt><trkpt lat="64.01" lon="-19"/></trkseg>';
const GPX = `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><name>Þórsmörk</name>${SEGMENT}<trkseg/></trk></gpx>`;

function readSingleFile(fileName: string, content: string | Buffer) {
  const sourcesDirectory = createTemporaryDirectory();
  mkdirSync(join(sourcesDirectory, 'trails/south'), { recursive: true });
  writeFileSync(join(sourcesDirectory, 'trails/south', fileName), content);
  return readTrailFiles(sourcesDirectory);
}

test('the directory is optional', async () => {
  expect(await readTrailFiles(createTemporaryDirectory())).toEqual([]);
});

test.each<[string, string | Buffer]>([
  ['track.GPX', GPX],
  ['byte-order-mark.gpx', `\uFEFF${GPX}`],
  ['latin-1.gpx', Buffer.from(GPX, 'latin1')],
  ['utf-16.gpx', Buffer.from(`\uFEFF${GPX}`, 'utf16le')],
  ['entities.gpx', GPX.replace('Þ', '&#222;')],
  ['Þórsmörk.gpx', '<gpx><rte><rtept lat="64" lon="-19"/><rtept lat="64.01" lon="-19"/></rte></gpx>'],
  ['Þórsmörk.json', JSON.stringify(LINE)],
  [
    'list.geojson',
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{ properties: { NAFN: 'Þórsmörk' }, geometry: LINE }],
    }),
  ],
])('reads %s', async (fileName, content) => {
  expect(await readSingleFile(fileName, content)).toMatchObject([
    { name: 'Þórsmörk', coordinates: COORDINATES, isPartial: false },
  ]);
});

test('does not join segments across a gap', async () => {
  const lines = await readSingleFile('gap.gpx', GPX.replace('<trkseg/>', SEGMENT.replaceAll('-19', '-19.1')));
  expect(lines).toMatchObject([{ isPartial: true }, { isPartial: true }]);
});

test.each(['.DS_Store', 'README.md'])('ignores %s', async (fileName) => {
  expect(await readSingleFile(fileName, 'text')).toEqual([]);
});

test.each([
  ['truncated.gpx', GPX.slice(0, -20), 'invalid XML'],
  ['no-lines.gpx', '<gpx><wpt lat="64" lon="-19"/></gpx>', 'no track'],
  ['decimal-comma.gpx', GPX.replace('64.01', '64,01'), 'lat'],
  ['truncated.geojson', '{"type":', 'JSON'],
  ['swapped.geojson', '{"type":"LineString","coordinates":[[64,-19],[65,-19]]}', 'outside Iceland'],
  ['trail.kml', '<kml/>', 'expected a .gpx'],
])('names the file and the cause for %s', async (fileName, content, cause) => {
  await expect(readSingleFile(fileName, content)).rejects.toThrow(new RegExp(`${fileName}: .*${cause}`, 's'));
});
