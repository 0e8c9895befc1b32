import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { fetchSources } from './fetch/fetch-sources';
import { DEM_RESOLUTIONS_M, getSourceUrls } from './fetch/source-urls';
import { runCommand } from './pipeline/run-command';
import { BuildError } from './pipeline/stage';
import { REPOSITORY_DIRECTORY } from './pipeline/stage-key';

const RETRY_DELAY_MS = 1000;
const USAGE = `Usage: npm run map:fetch -- [--output DIR] [--dem-resolution ${DEM_RESOLUTIONS_M.join('|')}] [--refresh]`;

runCommand(USAGE, async (signal) => {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: join(REPOSITORY_DIRECTORY, 'build/sources') },
      'dem-resolution': { type: 'string', default: '20' },
      refresh: { type: 'boolean', default: false },
    },
  });
  const demResolutionM = DEM_RESOLUTIONS_M.find(
    (resolutionM) => resolutionM === Number.parseFloat(values['dem-resolution']),
  );
  if (!demResolutionM)
    throw new BuildError(
      `--dem-resolution must be one of ${DEM_RESOLUTIONS_M.join(', ')} (metres), got ${values['dem-resolution']}`,
    );

  const outputDirectory = resolve(values.output);
  await fetchSources({
    urls: getSourceUrls(demResolutionM),
    outputDirectory,
    shouldRefresh: values.refresh,
    retryDelayMs: RETRY_DELAY_MS,
    signal,
    log: console.log,
  });
  console.log(`The sources are in ${outputDirectory}`);
});
