import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import { openRouter } from '@/core/routing/router';
import { SAMPLE_MAP } from '@/dev/paths';
import { describeHighlandTrips } from '@/test/support/highland-trips';
import { buildGraphBytes } from '@/test/support/synthetic-network';
import { createStageContext } from '@/test/support/synthetic-sources';
import { runStage } from './stage';

async function buildSampleGraph() {
  const context = createStageContext(SAMPLE_MAP.sourcesDirectory);
  const statistics = await runStage(context);
  return { statistics, bytes: await readFile(join(context.outputDirectory, BASE_FILES.routingGraph)) };
}

let sample: Awaited<ReturnType<typeof buildSampleGraph>>;

beforeAll(async () => {
  sample = await buildSampleGraph();
});

test('the same sources give the same bytes', async () => {
  expect((await buildSampleGraph()).bytes.equals(sample.bytes)).toBe(true);
});

test('the share of matched segment length is reported', () => {
  expect(sample.statistics.matchedSegmentPercent).toBeGreaterThanOrEqual(97);
});

test('a build from other sources than the sample fails when a listed highland section is missing', async () => {
  const context = createStageContext(SAMPLE_MAP.sourcesDirectory);
  await expect(runStage({ ...context, manifest: { ...context.manifest, isSample: false } })).rejects.toThrow(
    /road-segments.*no segment has the base id 91386/,
  );
});

test('an extract without roads is rejected', async () => {
  await expect(buildGraphBytes({ ways: [] })).rejects.toThrow('the extract has no roads or paths');
});

describeHighlandTrips(() => openRouter(sample.bytes));
