import type { Adapters } from '@/core/adapters';
import { createFakePhone, type FakePhone, type PhoneInputs } from '@/dev/fakes/fake-phone';
import { createFetchHttpClient } from '@/dev/fakes/fetch-http-client';
import { createNodeFileSystem } from '@/map-builder/node-adapters/node-file-system';
import { createNodeSqlDriver } from '@/map-builder/node-adapters/node-sql-driver';
import { InMemoryKeyValueStore } from '@/test/fakes/in-memory-key-value-store';
import { createTemporaryDirectory } from './temporary-directory';

interface TestAdapterOptions {
  phone?: Partial<PhoneInputs>;
  /** A local server that the test has started. Without one, every request is rejected. */
  serverUrl?: string;
}

async function rejectRequest(): Promise<never> {
  throw new Error('Unexpected request: createTestAdapters was called without serverUrl');
}

/** A fake phone with real files and real SQLite in a temporary directory. */
export function createTestAdapters({ phone: inputs, serverUrl }: TestAdapterOptions = {}): {
  adapters: Adapters;
  phone: FakePhone;
  rootDirectory: string;
} {
  const rootDirectory = createTemporaryDirectory();
  const phone = createFakePhone(inputs);
  const fileSystem = createNodeFileSystem(rootDirectory);
  const adapters: Adapters = {
    ...phone.adapters,
    mapHostUrl: serverUrl ?? '',
    fileSystem,
    sql: createNodeSqlDriver(rootDirectory),
    keyValueStore: new InMemoryKeyValueStore(),
    http: serverUrl
      ? createFetchHttpClient({
          fileSystem,
          networkType: phone.adapters.networkType,
          providerServerUrl: serverUrl,
        })
      : { fetch: rejectRequest, downloadFile: rejectRequest },
  };
  return { adapters, phone, rootDirectory };
}
