import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { TrailGuide } from '@/core/trails/trail-guide';
import { SAMPLE_MAP } from '@/dev/paths';
import { createStageContext } from '@/test/support/synthetic-sources';
import { openGuideFile } from '@/test/support/trail-fixtures';
import { runStage } from './stage';

async function buildSample() {
  const context = createStageContext(SAMPLE_MAP.sourcesDirectory);
  return { statistics: await runStage(context), path: join(context.outputDirectory, BASE_FILES.trails) };
}

let build: Awaited<ReturnType<typeof buildSample>>;
let trailGuide: TrailGuide;

beforeAll(async () => {
  build = await buildSample();
  trailGuide = await openGuideFile(build.path);
});
afterAll(() => trailGuide.close());

test("counts the sample's 13 hiking routes", () => {
  expect([build.statistics.trailCount, trailGuide.trails.length]).toEqual([13, 13]);
});

test.each([
  ['laugavegur', 'highlands'],
  ['oskjuvegur', 'highlands'],
  ['kristinartindar', 'south'],
  ['thverfellshorn', 'capital'],
  ['glymur', 'west'],
  ['sulur', 'north'],
])('assigns %s to the region %s', async (trailId, region) => {
  expect(await trailGuide.getTrail(trailId)).toMatchObject({ region });
});

test("lists Laugavegur's huts from north to south", async () => {
  const { waypoints } = (await trailGuide.getTrail('laugavegur'))!;
  expect(waypoints.filter(({ type }) => type === 'hut').map(({ name }) => name)).toEqual([
    'Landmannalaugar',
    'Hrafntinnusker',
    'Álftavatn',
    'Hvanngil',
    'Emstrur',
    'Langidalur',
  ]);
});

test('an unknown id gives null', async () => {
  expect(await trailGuide.getTrail('unknown')).toBeNull();
});

test('the same sources give the same bytes', async () => {
  expect(readFileSync((await buildSample()).path).equals(readFileSync(build.path))).toBe(true);
});
