import { zipSync } from 'fflate';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PackageFiles } from '@/test/fakes/fake-map-host';

const PLACEHOLDER_FILE = zipSync({ 'sprite.json': new Uint8Array(1) });

/** Adds a placeholder for each other file that the installer requires of a Base package. */
export function completeBaseFiles(files: PackageFiles): PackageFiles {
  return {
    ...Object.fromEntries(Object.values(BASE_FILES).map((name) => [name, PLACEHOLDER_FILE])),
    ...files,
  };
}
