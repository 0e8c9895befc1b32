import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeAreaExtract } from '@/test/support/encode-osm-pbf';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { readOsm } from './osm';
import { SOURCE_FILES } from './source-files';

function encodeNodes(nodeIds: number[]) {
  return encodeAreaExtract(new Map(nodeIds.map((nodeId, index) => [nodeId, [-19 - index, 65]])), {});
}

function readContent(content: Uint8Array | string) {
  const sourcesDirectory = createTemporaryDirectory();
  writeFileSync(join(sourcesDirectory, SOURCE_FILES.osm), content);
  return readOsm(sourcesDirectory);
}

test('finds a node whose id exceeds 32 bits', async () => {
  const osm = await readContent(encodeNodes([5, 2 ** 33 + 5, 2 ** 34]));
  expect(osm.getNodeCoordinate(2 ** 33 + 5)).toEqual([-20, 65]);
});

test('rejects nodes that are not sorted by id', async () => {
  await expect(readContent(encodeNodes([1, 3, 2]))).rejects.toThrow('node 2 is out of order');
});

test.each([
  ['a truncated extract', encodeNodes([1, 2, 3]).subarray(0, -10)],
  ['OSM XML', '<?xml version="1.0"?><osm></osm>'],
])('rejects %s', async (_, content) => {
  await expect(readContent(content)).rejects.toThrow('iceland.osm.pbf: expected a complete OSM PBF file');
});
