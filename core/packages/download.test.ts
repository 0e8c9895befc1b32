import { CHUNK_BYTES, SLICE_DELAY_MS } from '@/test/fakes/fake-map-host';
import { FIRST_VERSION, PackageHarness, SECOND_VERSION } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';
import { DEFAULT_DOWNLOAD_POLICY } from './download-policy';

jest.useFakeTimers();

const CHUNK_DURATION_MS = 2 * SLICE_DELAY_MS;

let harness: PackageHarness;
let chunkHashes: string[];

beforeEach(() => {
  jest.clearAllTimers();
  harness = new PackageHarness();
  const { files } = harness.host.publishPackage('base', FIRST_VERSION);
  chunkHashes = files.flatMap(({ chunks }) => chunks.map(({ sha256 }) => sha256));
});

function downloadBase() {
  return runToCompletion(harness.packages.startDownload('base'));
}

/** Leaves four chunks verified and four in transfer. */
async function downloadFirstChunks(options?: { allowMobileData: boolean }) {
  void harness.packages.startDownload('base', options);
  await jest.advanceTimersByTimeAsync(CHUNK_DURATION_MS + 1);
}

async function setNetworkType(...networkTypes: ('wifi' | 'cellular' | 'none')[]) {
  for (const networkType of networkTypes) harness.networkType.setState(networkType);
  await jest.runAllTimersAsync();
}

function countRequests(sha256: string) {
  return harness.host.requestedChunks.filter((requested) => requested === sha256).length;
}

describe('a download', () => {
  test('installs the published bytes', async () => {
    await downloadBase();
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });

  test('passes through downloading and verifying', async () => {
    const states = new Set<string>();
    harness.packages.getPackageStore('base').subscribe(() => states.add(harness.getMapPackage().state));
    await downloadBase();
    expect([...states]).toEqual(['notInstalled', 'downloading', 'verifying', 'installed']);
  });

  test('leaves no temporary files', async () => {
    await downloadBase();
    expect(harness.fileSystem.getUsedBytes()).toBe(10_000);
  });

  test('queues several chunks at once', async () => {
    void harness.packages.startDownload('base');
    await jest.advanceTimersByTimeAsync(1);
    expect(harness.host.requestedChunks).toHaveLength(DEFAULT_DOWNLOAD_POLICY.concurrentChunkCount);
  });

  test('requests each chunk once when it is started twice', async () => {
    void harness.packages.startDownload('base');
    await downloadBase();
    expect(harness.host.requestedChunks).toHaveLength(10);
  });

  test('reports its speed and the time left', async () => {
    await downloadFirstChunks();
    expect(harness.getMapPackage()).toMatchObject({ bytesDone: 4000, bytesPerSecond: 4000, remainingS: 1.5 });
  });

  test('installs a file whose chunks are identical', async () => {
    const files = { 'heights.grid': new Uint8Array(3 * CHUNK_BYTES).fill(7) };
    harness.host.publishPackage('base', files);
    await downloadBase();
    expect(harness.readInstalledFiles()).toEqual(files);
  });
});

describe('pausing', () => {
  beforeEach(async () => {
    await downloadFirstChunks();
    await runToCompletion(harness.packages.pauseDownload('base'));
  });

  test('keeps the verified chunks', async () => {
    await downloadBase();
    expect(chunkHashes.slice(0, 4).map(countRequests)).toEqual([1, 1, 1, 1]);
  });

  test('lasts through a restart', async () => {
    await runToCompletion(harness.restartProcess());
    expect(harness.getMapPackage()).toMatchObject({ state: 'paused', bytesDone: 4000 });
  });

  test('lasts through a network change', async () => {
    await setNetworkType('none', 'wifi');
    expect(harness.getMapPackage().state).toBe('paused');
  });

  test('recovers from recorded writes that never reached the disk', async () => {
    harness.fileSystem.files.forEach((bytes) => bytes.fill(0));
    await downloadBase();
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });
});

describe('interruptions', () => {
  test('a resume immediately after a pause completes the download', async () => {
    await downloadFirstChunks();
    void harness.packages.pauseDownload('base');
    await downloadBase();
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });

  test('cancelling a running download frees its space', async () => {
    await downloadFirstChunks();
    await runToCompletion(harness.packages.cancelDownload('base'));
    expect(harness.getMapPackage().state).toBe('notInstalled');
    expect(harness.fileSystem.getUsedBytes()).toBe(0);
  });

  test('continues from 70 % after the connection drops and the app is killed', async () => {
    const remainingHashes = chunkHashes.slice(7);
    harness.host.selectFault = (sha256) => (remainingHashes.includes(sha256) ? 'cutConnection' : 'none');
    void harness.packages.startDownload('base');
    await jest.advanceTimersByTimeAsync(3 * CHUNK_DURATION_MS);
    jest.clearAllTimers();
    harness.host.selectFault = () => 'none';
    harness.host.requestedChunks.length = 0;

    await runToCompletion(harness.restartProcess());

    expect(harness.host.requestedChunks).toEqual(remainingHashes);
    expect(harness.readInstalledFiles()).toEqual(FIRST_VERSION);
  });

  test.each(['corruptBytes', 'cutConnection', 'stall', 'serverError'] as const)(
    'requests only the affected chunk again after %s',
    async (fault) => {
      harness.host.selectFault = (sha256) =>
        sha256 === chunkHashes[2] && countRequests(sha256) === 1 ? fault : 'none';
      await downloadBase();
      expect(chunkHashes.map(countRequests)).toEqual([1, 1, 2, 1, 1, 1, 1, 1, 1, 1]);
    },
  );

  test('does not time out a slow chunk that keeps receiving bytes', async () => {
    harness.host.selectFault = () => 'slow';
    await downloadBase();
    expect(harness.host.requestedChunks).toHaveLength(10);
  });

  test('does not time out chunks while the app is in the background', async () => {
    harness.host.selectFault = () => 'stall';
    await downloadFirstChunks();
    harness.appState.setState('background');
    await jest.advanceTimersByTimeAsync(10 * DEFAULT_DOWNLOAD_POLICY.stallTimeoutMs);
    expect(harness.host.requestedChunks).toHaveLength(4);
  });

  test('doubles the delay before each retry', async () => {
    const timesMs: number[] = [];
    harness.host.selectFault = (sha256) => {
      if (sha256 === chunkHashes[0]) timesMs.push(Date.now());
      return 'serverError';
    };
    await downloadBase();
    expect(timesMs.map((timeMs) => (timeMs - timesMs[0]) / 1000)).toEqual([0, 1, 3, 7, 15, 31]);
  });
});

describe('lasting faults', () => {
  test.each([
    ['corruptBytes', 'checksumMismatch'],
    ['cutConnection', 'network'],
    ['stall', 'network'],
    ['captivePortal', 'captivePortal'],
  ] as const)('%s fails with reason %s', async (fault, reason) => {
    harness.host.selectFault = () => fault;
    await downloadBase();
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'failed', reason });
  });

  test('recognises a login page that is larger than the chunk', async () => {
    harness.host.loginPage += ' '.repeat(10 * CHUNK_BYTES);
    harness.host.selectFault = () => 'captivePortal';
    await downloadBase();
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'failed', reason: 'captivePortal' });
  });

  test('a retry moves to a version published meanwhile, and keeps the files that they share', async () => {
    harness.host.selectFault = (sha256) => (sha256 === chunkHashes[9] ? 'serverError' : 'none');
    await downloadBase();
    harness.host.publishPackage('base', SECOND_VERSION);
    await downloadBase();
    expect(harness.readInstalledFiles()).toEqual(SECOND_VERSION);
    expect(countRequests(chunkHashes[0])).toBe(1);
  });

  test('returning to the app after signing in to a portal resumes the download', async () => {
    harness.host.selectFault = () => 'captivePortal';
    await downloadBase();
    harness.appState.setState('background');
    harness.host.selectFault = () => 'none';
    harness.appState.setState('active');
    await jest.runAllTimersAsync();
    expect(harness.getMapPackage().state).toBe('installed');
  });
});

describe('network type', () => {
  test('pauses when the network is lost', async () => {
    await downloadFirstChunks();
    await setNetworkType('none');
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'paused', reason: 'offline' });
  });

  test('resumes when the network returns', async () => {
    await downloadFirstChunks();
    await setNetworkType('none');
    await setNetworkType('wifi');
    expect(harness.getMapPackage().state).toBe('installed');
  });

  test('finishes verification without a network', async () => {
    harness.packages.getPackageStore('base').subscribe(({ download }) => {
      if (download?.status.type === 'verifying') harness.networkType.setState('none');
    });
    await downloadBase();
    expect(harness.getMapPackage().state).toBe('installed');
  });

  test('requests no chunk on mobile data without consent', async () => {
    await setNetworkType('cellular');
    await downloadBase();
    expect(harness.host.requestedChunks).toEqual([]);
  });

  test('pauses and asks when Wi-Fi changes to mobile data', async () => {
    await downloadFirstChunks();
    await setNetworkType('cellular');
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'paused', reason: 'mobileData' });
  });

  test('keeps consent to mobile data through a loss of signal', async () => {
    await setNetworkType('cellular');
    await downloadFirstChunks({ allowMobileData: true });
    await setNetworkType('none', 'cellular');
    expect(harness.getMapPackage().state).toBe('installed');
  });

  test('asks again after a period on Wi-Fi', async () => {
    await setNetworkType('cellular');
    await downloadFirstChunks({ allowMobileData: true });
    await setNetworkType('wifi', 'cellular');
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'paused', reason: 'mobileData' });
  });
});

describe('free space', () => {
  test('refuses to start with less than the size plus 10 %', async () => {
    harness.fileSystem.capacityBytes = 10_999;
    await downloadBase();
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'failed', reason: 'insufficientSpace' });
    expect(harness.host.requestedChunks).toEqual([]);
  });

  test('installs within the size plus 10 %', async () => {
    harness.fileSystem.capacityBytes = 11_001;
    await downloadBase();
    expect(harness.getMapPackage().state).toBe('installed');
  });

  test('reports a disk that fills during the download', async () => {
    await downloadFirstChunks();
    harness.fileSystem.capacityBytes = 4200;
    await jest.runAllTimersAsync();
    expect(harness.getMapPackage().downloadStatus).toEqual({ type: 'failed', reason: 'insufficientSpace' });
  });

  test('cancelling works on a full disk', async () => {
    await downloadFirstChunks();
    harness.fileSystem.capacityBytes = harness.fileSystem.getUsedBytes();
    await runToCompletion(harness.packages.cancelDownload('base'));
    await runToCompletion(harness.restartProcess());
    expect(harness.getMapPackage().state).toBe('notInstalled');
  });
});
