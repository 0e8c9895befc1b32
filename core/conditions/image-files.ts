import { chunk } from 'es-toolkit/array';
import type { FileSystem } from '@/core/adapters';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';

/** Deletion is synchronous on the phone. */
const DELETE_BATCH_SIZE = 20;

/** Deletes the files of `directory` that no record refers to. */
export async function deleteUnusedImages(
  fileSystem: FileSystem,
  directory: string,
  records: { imagePath: string }[],
): Promise<void> {
  const usedPaths = new Set(records.map(({ imagePath }) => imagePath));
  try {
    const paths = (await fileSystem.listDirectory(directory)).map((name) => `${directory}/${name}`);
    const unusedPaths = paths.filter((path) => !usedPaths.has(path));
    for (const batch of chunk(unusedPaths, DELETE_BATCH_SIZE)) {
      await Promise.all(batch.map((path) => fileSystem.deletePath(path)));
      await yieldToEventLoop();
    }
  } catch {
    // The remaining files only take space, and the next refresh deletes them.
  }
}
