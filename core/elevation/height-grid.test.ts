import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { DETAILED_FILES } from '@/core/packages/package-files';
import { runStage } from '@/map-builder/height-grid/stage';
import { createNodeFileSystem } from '@/map-builder/node-adapters/node-file-system';
import { createStageContext, getLocalCoordinate, writeSyntheticDem } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { openHeightGrid } from './height-grid';
import { BLOCK_SAMPLE_COUNT, decodeBlock, encodeBlock, getBlockElevationM } from './height-grid-format';

let gridBytes: Uint8Array;

function getHillsHeightM(eastM: number, northM: number) {
  return 1900 + 200 * Math.sin(eastM / 300) * Math.cos(northM / 400);
}

async function openGridBytes(bytes: Uint8Array) {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  await fileSystem.writeFile('heights.grid', bytes);
  return { heightGrid: await openHeightGrid(fileSystem, 'heights.grid'), fileSystem };
}

beforeAll(async () => {
  const context = createStageContext(
    await writeSyntheticDem({ cellSizeM: 10, widthM: 6000 }, getHillsHeightM),
  );
  await runStage(context);
  gridBytes = readFileSync(join(context.outputDirectory, DETAILED_FILES.heightGrid));
});

test("returns the DEM's height anywhere, to half a metre", async () => {
  const { heightGrid } = await openGridBytes(gridBytes);
  const offsetM = fc.integer({ min: -2900, max: 2900 });
  const offsets = fc.sample(fc.tuple(offsetM, offsetM), { numRuns: 1000, seed: 1 });
  const elevationsM = await heightGrid.sampleElevations(
    offsets.map((offset) => getLocalCoordinate(...offset)),
  );
  const errorsM = offsets.map((offset, index) => Math.abs(elevationsM[index] - getHillsHeightM(...offset)));
  expect(Math.max(...errorsM)).toBeLessThan(0.5);
});

test('returns 0 at sea and outside the grid', async () => {
  const { heightGrid } = await openGridBytes(gridBytes);
  expect(
    await heightGrid.sampleElevations([getLocalCoordinate(5000, -5000), [-30, 70], [2, 42], [NaN, NaN]]),
  ).toEqual([0, 0, 0, 0]);
});

test('reads a block once for a line that leaves it and returns', async () => {
  const { heightGrid, fileSystem } = await openGridBytes(gridBytes);
  const readFile = jest.spyOn(fileSystem, 'readFile');
  await heightGrid.sampleElevations([
    getLocalCoordinate(0, 0),
    getLocalCoordinate(2000, 0),
    getLocalCoordinate(0, 0),
  ]);
  expect(readFile).toHaveBeenCalledTimes(2);
});

test('does not read a block again for the next line', async () => {
  const { heightGrid, fileSystem } = await openGridBytes(gridBytes);
  await heightGrid.sampleElevations([getLocalCoordinate(0, 0)]);
  const readFile = jest.spyOn(fileSystem, 'readFile');
  await heightGrid.sampleElevations([getLocalCoordinate(0, 0)]);
  expect(readFile).not.toHaveBeenCalled();
});

test.each([-0.25, -70, 63.75, 64, 2109.5])('a block keeps the height %d m', (heightM) => {
  const block = decodeBlock(encodeBlock(new Float32Array(BLOCK_SAMPLE_COUNT ** 2).fill(heightM)));
  expect(getBlockElevationM(block, 3.5, 31.5)).toBe(heightM);
});

test('a block is one standard deflate stream of its Int16 samples', () => {
  const bytes = encodeBlock(new Float32Array(BLOCK_SAMPLE_COUNT ** 2).map((_, index) => index));
  expect(inflateRawSync(bytes)).toHaveLength(2 * BLOCK_SAMPLE_COUNT ** 2);
});

test('rejects a file of another format', async () => {
  await expect(openGridBytes(new Uint8Array(1000))).rejects.toThrow(
    'expected a header that starts with VHG1',
  );
});

test('rejects a truncated file', async () => {
  await expect(openGridBytes(gridBytes.subarray(0, -1))).rejects.toThrow('its index does not match its size');
});
