import { zipSync } from 'fflate';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeMapHost, type PackageFiles } from '@/test/fakes/fake-map-host';
import { installPackages } from './install-packages';
import { createTestAdapters } from './test-adapters';

const PLACEHOLDER_FILE = zipSync({ 'sprite.json': new Uint8Array(1) });

/** Adds a placeholder for each other file that the installer requires of a Base package. */
export function completeBaseFiles(files: PackageFiles = {}): PackageFiles {
  return {
    ...Object.fromEntries(Object.values(BASE_FILES).map((name) => [name, PLACEHOLDER_FILE])),
    ...files,
  };
}

/** Test adapters with an installed Base package whose files hold no data. */
export async function createEnvironmentWithMap(phone?: Partial<PhoneInputs>) {
  const environment = createTestAdapters({ phone });
  const host = new FakeMapHost();
  host.publishPackage('base', completeBaseFiles());
  const http = host.createHttpClient(environment.adapters.fileSystem, 0);
  await installPackages({ ...environment.adapters, http }, ['base']);
  return environment;
}
