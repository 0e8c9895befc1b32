import { createBytes, FIRST_VERSION, PackageHarness, SECOND_VERSION } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';

jest.useFakeTimers();

const DETAILED_VERSION = { 'heights.grid': createBytes('heights', 2500) };

let harness: PackageHarness;

function downloadBase() {
  return runToCompletion(harness.packages.startDownload('base'));
}

beforeEach(async () => {
  harness = new PackageHarness();
  harness.host.publishPackage('base', FIRST_VERSION);
  harness.host.publishPackage('detailed', DETAILED_VERSION);
  await downloadBase();
  harness.host.requestedChunks.length = 0;
  harness.computedDigests.length = 0;
});

test('a restart restores the installed map without a request', async () => {
  harness.host.catalogRequestCount = 0;
  await runToCompletion(harness.restartProcess());
  expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  expect(harness.host.catalogRequestCount).toBe(0);
});

describe('an update', () => {
  beforeEach(async () => {
    harness.host.publishPackage('base', SECOND_VERSION);
    await runToCompletion(harness.packages.refreshCatalog());
  });

  async function failUpdateHalfway() {
    harness.host.selectFault = () => (harness.host.requestedChunks.length > 3 ? 'cutConnection' : 'none');
    await downloadBase();
  }

  test('is offered with the size of the changed files', () => {
    expect(harness.getMapPackage()).toMatchObject({ state: 'updateAvailable', downloadBytes: 6000 });
  });

  test('requests only the changed files', async () => {
    await downloadBase();
    expect(harness.host.requestedChunks).toHaveLength(6);
  });

  test('switches to the complete new version in one step', async () => {
    const observedVersions: unknown[] = [];
    harness.packages.installed.subscribe(() => observedVersions.push(harness.readInstalledFiles()));
    await downloadBase();
    expect(observedVersions).toEqual([SECOND_VERSION]);
  });

  test('deletes the replaced files', async () => {
    await downloadBase();
    expect(harness.fileSystem.getUsedBytes()).toBe(13_000);
  });

  test('that fails half-way leaves the old map intact', async () => {
    await failUpdateHalfway();
    expect(harness.getMapPackage()).toMatchObject({ state: 'failed', bytesDone: 3000 });
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });

  test('that is cancelled frees its space', async () => {
    await failUpdateHalfway();
    await runToCompletion(harness.packages.cancelDownload('base'));
    expect(harness.fileSystem.getUsedBytes()).toBe(10_000);
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });
});

describe('a damaged file', () => {
  function corruptFile() {
    harness.fileSystem.files.get(harness.getInstalledPath('vector.pmtiles'))![4500] ^= 1;
  }

  function verifyBase() {
    return runToCompletion(harness.packages.verifyPackage('base'));
  }

  test('of the wrong size is found at start', async () => {
    await harness.fileSystem.writeFile(harness.getInstalledPath('places.sqlite'), new Uint8Array(5));
    await runToCompletion(harness.restartProcess());
    expect(harness.getMapPackage().isDamaged).toBe(true);
  });

  test('of the right size is found by verification, and remembered', async () => {
    corruptFile();
    await verifyBase();
    await runToCompletion(harness.restartProcess());
    expect(harness.getMapPackage().isDamaged).toBe(true);
  });

  test('is repaired by requesting only the damaged chunk', async () => {
    corruptFile();
    await verifyBase();
    await downloadBase();
    expect(harness.host.requestedChunks).toHaveLength(1);
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
    expect(harness.getMapPackage().isDamaged).toBe(false);
  });

  test('gets a new path when repaired, so that readers reopen it', async () => {
    const damagedPath = harness.getInstalledPath('vector.pmtiles');
    corruptFile();
    await verifyBase();
    await downloadBase();
    expect(harness.getInstalledPath('vector.pmtiles')).not.toBe(damagedPath);
  });

  test('is not reported for an intact package', async () => {
    await verifyBase();
    expect(harness.getMapPackage().isDamaged).toBe(false);
  });

  test('is searched for once when verification is requested many times', async () => {
    for (let callIndex = 0; callIndex < 100; callIndex += 1) {
      void harness.packages.verifyPackage('base');
      void harness.packages.verifyPackage('base');
      await jest.advanceTimersByTimeAsync(200);
    }
    expect(harness.computedDigests).toHaveLength(10);
  });

  test('is not reported for a package that is deleted during verification', async () => {
    corruptFile();
    void harness.packages.verifyPackage('base');
    await runToCompletion(harness.packages.deletePackage('base'));
    expect(harness.getMapPackage()).toMatchObject({ state: 'notInstalled', isDamaged: false });
  });
});

describe('the Detailed map', () => {
  test('installs beside Base', async () => {
    await runToCompletion(harness.packages.startDownload('detailed'));
    expect(harness.readInstalledFiles('detailed')).toEqual(DETAILED_VERSION);
  });

  test('cannot install without Base', async () => {
    await runToCompletion(harness.packages.deletePackage('base'));
    await expect(harness.packages.startDownload('detailed')).rejects.toThrow('requires package "base"');
  });

  test('can be deleted alone', async () => {
    await runToCompletion(harness.packages.startDownload('detailed'));
    await runToCompletion(harness.packages.deletePackage('detailed'));
    expect(harness.fileSystem.getUsedBytes()).toBe(10_000);
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });

  test('is deleted with Base, even while it downloads', async () => {
    void harness.packages.startDownload('detailed');
    await jest.advanceTimersByTimeAsync(600);
    await runToCompletion(harness.packages.deletePackage('base'));
    expect(harness.packages.installed.getState()).toEqual({ base: null, detailed: null });
    expect(harness.fileSystem.getUsedBytes()).toBe(0);
  });
});
