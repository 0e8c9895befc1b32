import { zipSync } from 'fflate';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { installPackages } from './install-packages';
import { createTestAdapters } from './test-adapters';

/** Test adapters with an installed Base package whose files hold no data. */
export async function createEnvironmentWithMap(phone?: Partial<PhoneInputs>) {
  const environment = createTestAdapters({ phone });
  const host = new FakeMapHost();
  const placeholder = zipSync({ 'sprite.json': new Uint8Array(1) });
  host.publishPackage(
    'base',
    Object.fromEntries(Object.values(BASE_FILES).map((name) => [name, placeholder])),
  );
  const http = host.createHttpClient(environment.adapters.fileSystem, 0);
  await installPackages({ ...environment.adapters, http }, ['base']);
  return environment;
}
