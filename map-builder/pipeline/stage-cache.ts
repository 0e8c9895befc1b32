import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, utimes } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Enough for the current and the previous build of both the sample and the national map. */
const KEPT_ENTRIES_PER_STAGE = 4;

/** Several processes can share one cache directory. */
export interface StageCache {
  /** Returns the entry's directory. On a miss, `writeEntry` fills a temporary one that is then renamed. */
  getOrCreateEntry(
    stageName: string,
    key: string,
    writeEntry: (directory: string) => Promise<void>,
  ): Promise<string>;
  /** Deletes this build's temporary files and, unless another build is running, the oldest entries. */
  close(): Promise<void>;
}

function deleteTree(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

async function deleteAbandonedBuilds(buildsDirectory: string): Promise<void> {
  for (const name of await readdir(buildsDirectory))
    if (!isProcessRunning(Number.parseInt(name, 10))) await deleteTree(join(buildsDirectory, name));
}

async function deleteOldEntries(entriesDirectory: string): Promise<void> {
  for (const stageName of await readdir(entriesDirectory)) {
    const stageDirectory = join(entriesDirectory, stageName);
    if (!statSync(stageDirectory).isDirectory()) continue;
    const paths = (await readdir(stageDirectory)).map((key) => join(stageDirectory, key));
    paths.sort((first, second) => statSync(second).mtimeMs - statSync(first).mtimeMs);
    await Promise.all(paths.slice(KEPT_ENTRIES_PER_STAGE).map(deleteTree));
  }
}

export async function openStageCache(cacheDirectory: string): Promise<StageCache> {
  const entriesDirectory = join(cacheDirectory, 'stage-outputs');
  const buildsDirectory = join(cacheDirectory, 'running-builds');
  await mkdir(entriesDirectory, { recursive: true });
  await mkdir(buildsDirectory, { recursive: true });
  await deleteAbandonedBuilds(buildsDirectory);
  const workDirectory = await mkdtemp(join(buildsDirectory, `${process.pid}-`));

  return {
    async getOrCreateEntry(stageName, key, writeEntry) {
      const directory = join(entriesDirectory, stageName, key);
      if (!existsSync(directory)) {
        const temporaryDirectory = await mkdtemp(join(workDirectory, `${stageName}-`));
        await writeEntry(temporaryDirectory);
        await mkdir(dirname(directory), { recursive: true });
        await rename(temporaryDirectory, directory).catch((error) => {
          // Another build may have finished the same entry in the meantime.
          if (!existsSync(directory)) throw error;
        });
      }
      await utimes(directory, new Date(), new Date());
      return directory;
    },
    async close() {
      await deleteTree(workDirectory);
      if ((await readdir(buildsDirectory)).length === 0) await deleteOldEntries(entriesDirectory);
    },
  };
}
