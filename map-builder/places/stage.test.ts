import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PlaceIndex } from '@/core/places/place';
import { SAMPLE_MAP } from '@/dev/paths';
import { TRAIL_SUMMARIES_FILE, type TrailSummary } from '@/map-builder/trails/trail-summary';
import { openIndexFile } from '@/test/support/place-fixtures';
import { describeSearchCases } from '@/test/support/search-cases';
import { createStageContext } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { LABEL_RECORDS_FILE, type LabelRecord } from './label-record';
import { runStage } from './stage';

const TRAIL: TrailSummary = {
  trailId: 'laugavegur',
  name: 'Laugavegur',
  lengthM: 54_000,
  lat: 63.83,
  lon: -19.22,
};

async function buildSample(): Promise<string> {
  const trailsDirectory = createTemporaryDirectory();
  writeFileSync(join(trailsDirectory, TRAIL_SUMMARIES_FILE), JSON.stringify([TRAIL]));
  const context = createStageContext(SAMPLE_MAP.sourcesDirectory, { trails: trailsDirectory });
  await runStage(context);
  return context.outputDirectory;
}

let outputDirectory: string;
let placeIndex: PlaceIndex;

beforeAll(async () => {
  outputDirectory = await buildSample();
  placeIndex = await openIndexFile(join(outputDirectory, BASE_FILES.placeIndex));
});
afterAll(() => placeIndex.close());

describeSearchCases(() => placeIndex);

test('a trail is one row that links to the trail guide', async () => {
  const trails = (await placeIndex.searchPlaces('Laugavegur')).filter(({ type }) => type === 'trail');
  expect(trails).toMatchObject([{ trailId: TRAIL.trailId }]);
});

test('a label record has the id of its place', async () => {
  const labels: LabelRecord[] = JSON.parse(readFileSync(join(outputDirectory, LABEL_RECORDS_FILE), 'utf8'));
  const { id, name, type, lat, lon } = labels.find((label) => label.type === 'hut')!;
  expect(await placeIndex.getPlace(id)).toMatchObject({ name, type, lat, lon });
});

test('the same sources give the same bytes', async () => {
  const [first, second] = [outputDirectory, await buildSample()].map((directory) =>
    readFileSync(join(directory, BASE_FILES.placeIndex)),
  );
  expect(first!.equals(second!)).toBe(true);
});
