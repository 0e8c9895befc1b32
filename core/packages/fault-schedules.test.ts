import { hash } from 'node:crypto';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { MAP_SERVER_FAULTS } from '@/dev/servers/map-server-faults';
import type { PackageFiles } from '@/test/fakes/fake-map-host';
import { createBytes, FIRST_VERSION, PackageHarness, SECOND_VERSION } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';

jest.useFakeTimers();

const GLYPHS = createBytes('glyphs', 700);
const SPRITES = createBytes('sprites', 900);
const NEW_VERSION = {
  ...SECOND_VERSION,
  'assets.zip': zipSync({ 'glyphs.pbf': GLYPHS, 'sprites.png': SPRITES }, { mtime: '2026-01-15' }),
};
const NEW_CONTENT = { ...SECOND_VERSION, 'assets.zip/glyphs.pbf': GLYPHS, 'assets.zip/sprites.png': SPRITES };

const DEVICE_FAULTS = ['kill', 'fullDisk', 'offline', 'mobileData', 'pause'] as const;

const REASONS_BY_FAULT: Record<string, string> = {
  stall: 'network',
  cutConnection: 'network',
  serverError: 'network',
  corruptBytes: 'checksumMismatch',
  captivePortal: 'captivePortal',
  fullDisk: 'insufficientSpace',
};
const MAX_STEP_COUNT = 200;

const scheduleArbitrary = fc.record({
  isUpdate: fc.boolean(),
  /** Runs of consecutive chunk requests that meet the same fault. */
  serverFaults: fc.array(
    fc.record({
      fault: fc.constantFrom('none', ...MAP_SERVER_FAULTS),
      requestCount: fc.constantFrom(1, 1, 2, 3, 5, 30),
    }),
    { maxLength: 6 },
  ),
  /** Each occurs `accessCount` storage accesses after the previous one. */
  deviceFaults: fc.array(
    fc.record({
      fault: fc.constantFrom('kill', 'kill', ...DEVICE_FAULTS),
      accessCount: fc.integer({ min: 1, max: 120 }),
      freeBytes: fc.constantFrom(0, 300, 1500),
    }),
    { minLength: 1, maxLength: 8 },
  ),
});

const SCHEDULES = fc.sample(scheduleArbitrary, { seed: 112, numRuns: 200, unbiased: true });
type Schedule = (typeof SCHEDULES)[number];

function hashFiles(files: PackageFiles) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, hash('sha256', bytes)]));
}

async function createHarness(isUpdate: boolean) {
  const harness = new PackageHarness();
  harness.host.publishPackage('base', FIRST_VERSION);
  if (isUpdate) await runToCompletion(harness.packages.startDownload('base'));
  harness.host.publishPackage('base', NEW_VERSION);
  await runToCompletion(harness.packages.refreshCatalog());
  return harness;
}

/** Returns the list that collects each request for a chunk that had already been verified. */
function injectFaults(harness: PackageHarness, schedule: Schedule) {
  const { fileSystem, networkType, host } = harness;
  const repeatedRequests: string[] = [];
  const serverFaults = schedule.serverFaults.flatMap(({ fault, requestCount }) =>
    Array(requestCount).fill(fault),
  );
  const deviceFaults = [...schedule.deviceFaults];
  let accessCount = 0;

  host.selectFault = (sha256) => {
    if (harness.computedDigests.includes(sha256)) repeatedRequests.push(sha256);
    return serverFaults.shift() ?? 'none';
  };
  harness.onStorageAccess = () => {
    accessCount += 1;
    if (accessCount !== deviceFaults[0]?.accessCount) return;
    accessCount = 0;
    const { fault, freeBytes } = deviceFaults.shift()!;
    if (fault === 'kill') harness.killProcess();
    if (fault === 'fullDisk') fileSystem.capacityBytes = fileSystem.getUsedBytes() + freeBytes;
    if (fault === 'offline') networkType.setState('none');
    if (fault === 'mobileData') networkType.setState('cellular');
    if (fault === 'pause') void harness.packages.pauseDownload('base');
  };
  return repeatedRequests;
}

/**
 * Acts as a user who reopens the app, returns to Wi-Fi, frees space and retries until the download installs.
 * After every step, the installed map must be the complete old or new version. Returns the failure reasons seen.
 */
async function runDownload(harness: PackageHarness) {
  const intactVersions = [harness.readInstalledFiles(), NEW_CONTENT].map(hashFiles);
  const failureReasons: string[] = [];
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    const { state, downloadStatus } = harness.getMapPackage();
    if (downloadStatus?.type === 'failed') {
      failureReasons.push(downloadStatus.reason);
      if (downloadStatus.reason === 'insufficientSpace') harness.fileSystem.capacityBytes = 1e9;
    }

    if (harness.process.isKilled) void harness.restartProcess().then(harness.packages.refreshCatalog);
    else if (harness.networkType.getState() !== 'wifi') harness.networkType.setState('wifi');
    else if (state === 'installed') return failureReasons;
    else void harness.packages.startDownload('base');

    await jest.runAllTimersAsync();
    if (!harness.process.isKilled)
      expect(intactVersions).toContainEqual(hashFiles(harness.readInstalledFiles()));
  }
  throw new Error(
    `Expected state installed after ${MAX_STEP_COUNT} steps, got ${harness.getMapPackage().state}`,
  );
}

async function checkSchedule(schedule: Schedule) {
  const harness = await createHarness(schedule.isUpdate);
  const repeatedRequests = injectFaults(harness, schedule);
  const possibleReasons = [...schedule.serverFaults, ...schedule.deviceFaults].map(
    ({ fault }) => REASONS_BY_FAULT[fault],
  );

  const failureReasons = await runDownload(harness);

  expect(failureReasons.filter((reason) => !possibleReasons.includes(reason))).toEqual([]);
  expect(repeatedRequests).toEqual([]);
  expect(hashFiles(harness.readInstalledFiles())).toEqual(hashFiles(NEW_CONTENT));
  // The archive is kept beside its extracted entries.
  expect(harness.fileSystem.files.size).toBe(Object.keys(NEW_CONTENT).length + 1);
}

test.each(SCHEDULES)(
  'fault schedule %# ends byte-identical and never loses the installed map',
  checkSchedule,
);

test('an update survives a kill at every storage access', async () => {
  const harness = await createHarness(true);
  let totalAccessCount = 0;
  harness.onStorageAccess = () => (totalAccessCount += 1);
  await runDownload(harness);
  expect(totalAccessCount).toBeGreaterThan(100);

  for (let accessCount = 1; accessCount <= totalAccessCount; accessCount += 1) {
    await checkSchedule({
      isUpdate: true,
      serverFaults: [],
      deviceFaults: [{ fault: 'kill', accessCount, freeBytes: 0 }],
    });
  }
});
