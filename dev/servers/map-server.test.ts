import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getChunkPath, MAX_CHUNK_BYTES } from '@/core/packages/catalog';
import { DEFAULT_DOWNLOAD_POLICY } from '@/core/packages/download-policy';
import { createPackageManager } from '@/core/packages/package-manager';
import { writeHostDirectory } from '@/map-builder/pipeline/host-directory';
import { createBytes } from '@/test/support/package-harness';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { createTestAdapters } from '@/test/support/test-adapters';
import { startMapServer, type MapServer } from './map-server';
import { FAULT_CONTROL_PATH } from './map-server-faults';

const FILE_NAME = 'vector.pmtiles';

let server: MapServer;
let firstChunkPath: string;

async function publishFile(bytes: Uint8Array) {
  const hostDirectory = createTemporaryDirectory();
  const filePath = join(createTemporaryDirectory(), FILE_NAME);
  writeFileSync(filePath, bytes);
  const [entry] = await writeHostDirectory(
    hostDirectory,
    [{ id: 'base', filePaths: [filePath], statistics: {} }],
    {
      isSample: true,
      demResolutionM: 100,
      sources: [],
    },
  );
  return { hostDirectory, entry };
}

function createClient() {
  const { adapters, rootDirectory } = createTestAdapters({ serverUrl: server.url });
  return {
    rootDirectory,
    packages: createPackageManager(adapters, {
      ...DEFAULT_DOWNLOAD_POLICY,
      requiredFileNames: {},
      retryDelaysMs: [1],
    }),
  };
}

beforeEach(async () => {
  const { hostDirectory, entry } = await publishFile(createBytes('first', 50_000));
  firstChunkPath = getChunkPath(entry.files[0].sha256);
  server = await startMapServer({ hostDirectory });
});

afterEach(() => server.close());

test("installs a builder's file of several chunks from a new host directory, byte for byte", async () => {
  const expected = createBytes('second', MAX_CHUNK_BYTES + 1_500_000);
  server.setHostDirectory((await publishFile(expected)).hostDirectory);
  const { packages, rootDirectory } = createClient();
  await packages.startDownload('base');
  const actual = readFileSync(join(rootDirectory, packages.installed.getState().base!.filePaths[FILE_NAME]));
  expect(actual.equals(expected)).toBe(true);
});

test('keeps serving the chunks of an earlier host directory', async () => {
  server.setHostDirectory(createTemporaryDirectory());
  const response = await fetch(`${server.url}/${firstChunkPath}`);
  expect((await response.arrayBuffer()).byteLength).toBe(50_000);
});

test.each([
  ['cutConnection', 'network'],
  ['serverError', 'network'],
  ['corruptBytes', 'checksumMismatch'],
  ['captivePortal', 'captivePortal'],
] as const)('fault %s fails a download with reason %s', async (fault, reason) => {
  const { packages } = createClient();
  await packages.refreshCatalog();
  server.setFault(fault);
  await packages.startDownload('base');
  expect(packages.getPackageStore('base').getState().download?.status).toEqual({ type: 'failed', reason });
});

test('switches the fault through the control endpoint', async () => {
  await fetch(`${server.url}${FAULT_CONTROL_PATH}/serverError`, { method: 'PUT' });
  expect((await fetch(`${server.url}/${firstChunkPath}`)).status).toBe(500);
});
