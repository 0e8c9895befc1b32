import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { createTestAdapters } from '@/test/support/test-adapters';
import { DEFAULT_DOWNLOAD_POLICY } from './download-policy';
import { holdWakeLockDuringDownloads } from './download-wake-lock';
import { createPackageManager } from './package-manager';

async function startDownload() {
  const { adapters, phone } = createTestAdapters();
  const host = new FakeMapHost();
  host.publishPackage('base', { 'map.bin': new Uint8Array(10) });
  const packages = createPackageManager(
    { ...adapters, http: host.createHttpClient(adapters.fileSystem, 0) },
    { ...DEFAULT_DOWNLOAD_POLICY, requiredFileNames: {} },
  );
  holdWakeLockDuringDownloads(packages, adapters.device);
  await packages.refreshCatalog();
  const completion = packages.startDownload('base');
  return { packages, completion, getWakeLockCount: () => phone.store.getState().wakeLockCount };
}

test('keeps the screen on until the package is installed', async () => {
  const { completion, getWakeLockCount } = await startDownload();
  expect(getWakeLockCount()).toBe(1);

  await completion;

  expect(getWakeLockCount()).toBe(0);
});

test('lets the screen turn off while the download is paused', async () => {
  const { packages, getWakeLockCount } = await startDownload();

  await packages.pauseDownload('base');

  expect(getWakeLockCount()).toBe(0);
});
