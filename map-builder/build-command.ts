import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildMap } from './pipeline/build-map';
import { formatElapsedTime, formatMegabytes } from './pipeline/build-progress';
import { runCommand } from './pipeline/run-command';
import { BuildError } from './pipeline/stage';
import { REPOSITORY_DIRECTORY } from './pipeline/stage-key';
import { STAGES } from './pipeline/stages';

const USAGE = 'Usage: npm run map:build -- --sources DIR --output DIR [--cache DIR]';

runCommand(USAGE, async (signal) => {
  const { values } = parseArgs({
    options: {
      sources: { type: 'string' },
      output: { type: 'string' },
      cache: { type: 'string', default: join(REPOSITORY_DIRECTORY, 'build/cache') },
    },
  });
  if (!values.sources || !values.output) throw new BuildError(USAGE);

  const startMs = performance.now();
  const sourcesDirectory = resolve(values.sources);
  const outputDirectory = resolve(values.output);
  console.log(`Building the map from ${sourcesDirectory}`);
  const entries = await buildMap({
    stages: STAGES,
    modulesDirectory: __dirname,
    sourcesDirectory,
    outputDirectory,
    cacheDirectory: resolve(values.cache),
    signal,
    log: console.log,
  });
  const summaries = entries.map(
    (entry) => `${entry.id} ${entry.version} (${formatMegabytes(entry.sizeBytes)})`,
  );
  console.log(`Wrote ${summaries.join(' and ')} to ${outputDirectory} in ${formatElapsedTime(startMs)}`);
  if (entries.some((entry) => entry.isSample)) console.log('This is a sample map: do not publish it.');
});
