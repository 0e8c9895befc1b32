import { SLICE_DELAY_MS } from '@/test/fakes/fake-map-host';
import { createBytes, PackageHarness } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';

jest.useFakeTimers();

/** 70 chunks, like a Base map of 560 MB. */
const FILES = { 'vector.pmtiles': createBytes('tiles', 70_000) };

let harness: PackageHarness;

beforeEach(() => {
  jest.clearAllTimers();
  harness = new PackageHarness();
  harness.host.publishPackage('base', FILES);
});

async function startDownloadAndEnterBackground() {
  void harness.packages.startDownload('base');
  await jest.advanceTimersByTimeAsync(1);
  harness.appState.setState('background');
  await jest.advanceTimersByTimeAsync(1);
}

async function finishTransfersWhileSuspended() {
  await startDownloadAndEnterBackground();
  await harness.suspendProcess();
  await jest.runAllTimersAsync();
}

async function enterForeground() {
  harness.resumeProcess();
  harness.appState.setState('active');
  await jest.runAllTimersAsync();
}

describe('entering the background', () => {
  test('queues at most prefetchChunkCount further chunks', async () => {
    harness.policy.prefetchChunkCount = 10;
    await finishTransfersWhileSuspended();
    expect(harness.host.requestedChunks).toHaveLength(harness.policy.concurrentChunkCount + 10);
  });

  test('twice requests each chunk once', async () => {
    await startDownloadAndEnterBackground();
    harness.appState.setState('active');
    harness.appState.setState('background');
    await jest.runAllTimersAsync();
    expect(harness.host.requestedChunks).toHaveLength(70);
  });

  test('queues no chunk that the installed version holds', async () => {
    await runToCompletion(harness.packages.startDownload('base'));
    const bytes = FILES['vector.pmtiles'].slice();
    bytes.set(createBytes('new tiles', 6000));
    harness.host.publishPackage('base', { 'vector.pmtiles': bytes });
    await runToCompletion(harness.packages.refreshCatalog());
    harness.host.requestedChunks.length = 0;

    await finishTransfersWhileSuspended();

    expect(harness.host.requestedChunks).toHaveLength(6);
  });
});

describe('queued requests', () => {
  test('do not time out while they wait for a connection', async () => {
    harness.host.selectFault = () => 'slow';
    await startDownloadAndEnterBackground();
    await enterForeground();
    expect(harness.host.requestedChunks).toHaveLength(70);
  });

  test('are aborted when Wi-Fi changes to mobile data', async () => {
    await startDownloadAndEnterBackground();
    harness.networkType.setState('cellular');
    await jest.advanceTimersByTimeAsync(10 * SLICE_DELAY_MS);
    expect(harness.fileSystem.getUsedBytes()).toBe(0);
  });

  test.each(['corruptBytes', 'cutConnection'] as const)('are repeated after %s', async (fault) => {
    harness.host.selectFault = () => (harness.host.requestedChunks.length === 30 ? fault : 'none');
    await finishTransfersWhileSuspended();
    await enterForeground();
    expect(harness.readInstalledFiles()).toEqual(FILES);
  });
});

describe('a Base map that arrived while the app was suspended', () => {
  test('installs within the size plus 10 %', async () => {
    harness.fileSystem.capacityBytes = 77_001;
    await finishTransfersWhileSuspended();
    await enterForeground();
    expect(harness.readInstalledFiles()).toEqual(FILES);
  });

  test('installs within the size plus 10 % after a restart', async () => {
    harness.fileSystem.capacityBytes = 77_001;
    await finishTransfersWhileSuspended();
    await runToCompletion(harness.restartProcess());
    expect(harness.readInstalledFiles()).toEqual(FILES);
  });

  test.each(['none', 'cellular'] as const)('installs when networkType has become %s', async (networkType) => {
    await finishTransfersWhileSuspended();
    harness.networkType.setState(networkType);
    await enterForeground();
    expect(harness.readInstalledFiles()).toEqual(FILES);
  });

  test('installs without a network after a restart', async () => {
    await finishTransfersWhileSuspended();
    harness.networkType.setState('none');
    await runToCompletion(harness.restartProcess());
    expect(harness.readInstalledFiles()).toEqual(FILES);
  });
});
