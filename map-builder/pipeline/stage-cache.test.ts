import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { openStageCache } from './stage-cache';

/** Runs a build that creates five entries of one stage, oldest first, and returns which of them remain. */
async function listRemainingEntries(cacheDirectory: string) {
  const cache = await openStageCache(cacheDirectory);
  const directories: string[] = [];
  for (const timeS of [1, 2, 3, 4, 5]) {
    directories.push(await cache.getOrCreateEntry('terrain', `key-${timeS}`, async () => {}));
    utimesSync(directories.at(-1)!, timeS, timeS);
  }
  await cache.close();
  return directories.map((directory) => existsSync(directory));
}

test("keeps a stage's four most recently used entries", async () => {
  expect(await listRemainingEntries(createTemporaryDirectory())).toEqual([false, true, true, true, true]);
});

test('deletes no entry while another build is running', async () => {
  const cacheDirectory = createTemporaryDirectory();
  await openStageCache(cacheDirectory);
  expect(await listRemainingEntries(cacheDirectory)).not.toContain(false);
});

test('does not keep the output of a failed stage', async () => {
  const cache = await openStageCache(createTemporaryDirectory());
  const writeEntry = jest.fn().mockRejectedValueOnce(new Error('failed'));
  await expect(cache.getOrCreateEntry('terrain', 'key', writeEntry)).rejects.toThrow('failed');
  await cache.getOrCreateEntry('terrain', 'key', writeEntry);
  expect(writeEntry).toHaveBeenCalledTimes(2);
});

test('deletes the temporary files of a killed build', async () => {
  const cacheDirectory = createTemporaryDirectory();
  const exitedProcessId = spawnSync(process.execPath, ['--version']).pid;
  const abandonedDirectory = join(cacheDirectory, `running-builds/${exitedProcessId}-abc`);
  mkdirSync(abandonedDirectory, { recursive: true });
  await openStageCache(cacheDirectory);
  expect(existsSync(abandonedDirectory)).toBe(false);
});
