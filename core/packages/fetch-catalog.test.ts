import { createBytes, FIRST_VERSION, PackageHarness } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';

jest.useFakeTimers();

let harness: PackageHarness;

beforeEach(() => {
  harness = new PackageHarness();
});

async function expectRefusal(reason: string) {
  await runToCompletion(harness.packages.startDownload('base'));
  expect(harness.packages.catalogStatus.getState()).toEqual({ type: 'failed', reason });
  expect(harness.fileSystem.files.size).toBe(0);
}

test.each([
  ['a login page with status 200', 'captivePortal', new Response('\n<!DOCTYPE html><h1>Sign in</h1>')],
  ['status 511', 'captivePortal', new Response('', { status: 511 })],
  ['status 500', 'network', new Response('<html>Error</html>', { status: 500 })],
  ['no response', 'network', null],
  ['truncated JSON', 'invalidPackage', new Response('{"formatVersion":1,"pack')],
  ['no Base package', 'invalidPackage', Response.json({ formatVersion: 1, packages: [] })],
  ['an oversized body', 'invalidPackage', Response.json({ formatVersion: 2, padding: ' '.repeat(1e6) })],
  ['a newer format', 'newerFormat', Response.json({ formatVersion: 2, bundles: [] })],
])('reports %s as %s', async (_description, reason, response) => {
  harness.host.createCatalogResponse = () => response;
  await expectRefusal(reason);
});

test.each(['../user.sqlite', '/map.pmtiles', 'tiles/map.pmtiles', 'tiles\\map.pmtiles', '..', ''])(
  'refuses the file name "%s"',
  async (name) => {
    harness.host.publishPackage('base', { [name]: createBytes('content', 10) });
    await expectRefusal('invalidPackage');
  },
);

test.each([{ checksum: '0'.repeat(64) }, { sizeBytes: 1 }])(
  'refuses an entry with the wrong %j',
  async (fields) => {
    harness.host.publishPackage('base', FIRST_VERSION, fields);
    await expectRefusal('invalidPackage');
  },
);

test('refuses a package that lacks a file needed to draw the map', async () => {
  harness.policy.requiredFileNames = { base: ['contours.pmtiles'] };
  harness.host.publishPackage('base', FIRST_VERSION);
  await expectRefusal('invalidPackage');
});

test('concurrent refreshes share one request', async () => {
  await runToCompletion(Promise.all([harness.packages.refreshCatalog(), harness.packages.refreshCatalog()]));
  expect(harness.host.catalogRequestCount).toBe(1);
});
