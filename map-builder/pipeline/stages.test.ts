import { join } from 'node:path';
import { build } from 'esbuild';
import { STAGES } from './stages';

/** Every reader passes its source's name to one of these two functions. */
const SOURCE_READ_PATTERN = /\b(?:readSource|readGeoJson)\(\s*[\w.]+,\s*"(\w+)"/g;

// A source that a stage reads without declaring it would leave a stale cache entry in use.
test.each(STAGES)('$name declares exactly the sources that it reads', async ({ name, sources }) => {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, '..', name, 'stage.ts')],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
  });
  const readNames = [...outputFiles[0].text.matchAll(SOURCE_READ_PATTERN)].map((match) => match[1]);
  expect(new Set(sources)).toEqual(new Set(readNames));
});

test('each stage follows its dependencies', () => {
  const names = STAGES.map((stage) => stage.name);
  const misplacedStages = STAGES.filter(({ dependencies }, index) =>
    dependencies.some((name) => !names.slice(0, index).includes(name)),
  );
  expect(misplacedStages).toEqual([]);
});
