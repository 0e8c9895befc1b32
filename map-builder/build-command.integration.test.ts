import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CATALOG_PATH } from '@/core/packages/catalog';
import { ROOT_DIRECTORY, SAMPLE_MAP } from '@/dev/paths';
import { NO_DATA, writeSyntheticDem } from '@/test/support/synthetic-sources';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

/** Builds with an empty cache. */
function runBuildCommand(sourcesDirectory: string) {
  const directory = createTemporaryDirectory();
  const outputDirectory = join(directory, 'host');
  const options = ['--sources', sourcesDirectory, '--output', outputDirectory, '--cache', directory];
  const { status, stderr } = spawnSync('npm', ['run', '-s', 'map:build', '--', ...options], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  return { status, stderr, outputDirectory };
}

function copySampleSources() {
  const sourcesDirectory = createTemporaryDirectory();
  cpSync(SAMPLE_MAP.sourcesDirectory, sourcesDirectory, { recursive: true });
  return sourcesDirectory;
}

test('the same sources give the same bytes', () => {
  // The catalog holds the SHA-256 of every chunk.
  const [first, second] = [SAMPLE_MAP.sourcesDirectory, copySampleSources()].map((sourcesDirectory) =>
    JSON.parse(readFileSync(join(runBuildCommand(sourcesDirectory).outputDirectory, CATALOG_PATH), 'utf8')),
  );
  expect(second).toEqual(first);
});

test('a map that fails its checks is not published', async () => {
  const sourcesDirectory = copySampleSources();
  cpSync(await writeSyntheticDem({ cellSizeM: 500, widthM: 10_000 }, () => NO_DATA), sourcesDirectory, {
    recursive: true,
  });
  const { status, stderr, outputDirectory } = runBuildCommand(sourcesDirectory);
  expect(stderr).toContain(
    'The map failed its checks and was not published:\n  - the contours layer is empty',
  );
  expect([status, existsSync(outputDirectory)]).toEqual([1, false]);
});
