import { FIRST_VERSION, PackageHarness, SECOND_VERSION } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';
import { createPackageResource } from './package-resource';

jest.useFakeTimers();

let harness: PackageHarness;

function createResource(open: (path: string) => Promise<string>, close?: () => Promise<void>) {
  return createPackageResource(harness.packages, {
    packageId: 'base',
    fileName: 'places.sqlite',
    open,
    close,
  });
}

async function installUpdate() {
  harness.host.publishPackage('base', SECOND_VERSION);
  await runToCompletion(harness.packages.refreshCatalog());
  await runToCompletion(harness.packages.startDownload('base'));
}

beforeEach(async () => {
  harness = new PackageHarness();
  harness.host.publishPackage('base', FIRST_VERSION);
  await runToCompletion(harness.packages.startDownload('base'));
});

test('closes a file that an update replaces', async () => {
  const close = jest.fn();
  const oldPath = await createResource(async (path) => path, close).load();
  await installUpdate();
  expect(close.mock.calls).toEqual([[oldPath]]);
});

test('opens a file again after a failure', async () => {
  const resource = createResource(
    jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue('index'),
  );
  await expect(resource.load()).rejects.toThrow('busy');
  expect(await resource.load()).toBe('index');
});

test('keeps the new file open when the replaced one fails to open late', async () => {
  let rejectOldFile = (_error: Error) => {};
  const open = jest.fn().mockReturnValueOnce(new Promise((_resolve, reject) => (rejectOldFile = reject)));
  const resource = createResource(open);
  const oldLoad = resource.load();
  await installUpdate();
  await resource.load();

  rejectOldFile(new Error('deleted'));
  await expect(oldLoad).rejects.toThrow('deleted');
  await resource.load();

  expect(open).toHaveBeenCalledTimes(2);
});
