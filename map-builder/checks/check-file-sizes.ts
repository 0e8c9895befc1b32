import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '@/core/packages/catalog';
import { BASE_FILES, DETAILED_FILES } from '@/core/packages/package-files';

const PUBLISHED_FILE_NAMES: string[] = [...Object.values(BASE_FILES), ...Object.values(DETAILED_FILES)];

/** Returns a description of each file that the app would refuse. */
export function checkFileSizes(directoriesByStage: Record<string, string>): string[] {
  return Object.entries(directoriesByStage).flatMap(([stageName, directory]) =>
    readdirSync(directory)
      .filter((name) => PUBLISHED_FILE_NAMES.includes(name))
      .map((name) => ({ name, sizeBytes: statSync(join(directory, name)).size }))
      .filter(({ sizeBytes }) => sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES)
      .map(
        ({ name, sizeBytes }) =>
          `${name} of stage ${stageName} has ${sizeBytes} bytes; expected 1 to ${MAX_FILE_BYTES}`,
      ),
  );
}
