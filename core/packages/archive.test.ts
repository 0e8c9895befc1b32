import { Buffer } from 'node:buffer';
import { zipSync } from 'fflate';
import { createBytes, PackageHarness } from '@/test/support/package-harness';
import { runToCompletion } from '@/test/support/run-timers';

jest.useFakeTimers();

const CONTENT = createBytes('glyphs', 300);
const INVALID_PACKAGE = { type: 'failed', reason: 'invalidPackage' };

async function installArchive(archive: Uint8Array) {
  const harness = new PackageHarness();
  harness.host.publishPackage('base', { 'assets.zip': archive });
  await runToCompletion(harness.packages.startDownload('base'));
  return harness;
}

test('extracts every entry into the directory that filePaths names', async () => {
  const names = [
    'sprites/day@2x.png',
    ...Array.from({ length: 60 }, (_, index) => `glyphs/Sans Bold/${index}.pbf`),
  ];
  const harness = await installArchive(zipSync(Object.fromEntries(names.map((name) => [name, CONTENT]))));
  expect(harness.readInstalledFiles()).toEqual(
    Object.fromEntries(names.map((name) => [`assets.zip/${name}`, CONTENT])),
  );
});

test.each([
  '../outside.pbf',
  'glyphs/../../outside.pbf',
  '/outside.pbf',
  '..\\outside.pbf',
  '%2e%2e/outside.pbf',
])('refuses the entry name "%s"', async (name) => {
  const harness = await installArchive(zipSync({ [name]: CONTENT }));
  expect(harness.getMapPackage().downloadStatus).toEqual(INVALID_PACKAGE);
  expect([...harness.fileSystem.files.keys()].join()).not.toContain('outside');
});

test('refuses an archive that declares an excessive size', async () => {
  const archive = Buffer.from(zipSync({ 'large.pbf': CONTENT }));
  const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(2e9, uncompressedSizeOffset);
  const harness = await installArchive(new Uint8Array(archive));
  expect(harness.getMapPackage().downloadStatus).toEqual(INVALID_PACKAGE);
});

test('refuses a file that is not an archive', async () => {
  const harness = await installArchive(CONTENT);
  expect(harness.getMapPackage().downloadStatus).toEqual(INVALID_PACKAGE);
});

test('restores a missing entry from the stored archive', async () => {
  const harness = await installArchive(zipSync({ 'first.pbf': CONTENT, 'second.pbf': CONTENT }));
  const expected = harness.readInstalledFiles();
  await harness.fileSystem.deletePath(`${harness.getInstalledPath('assets.zip')}/second.pbf`);
  harness.host.requestedChunks.length = 0;

  await runToCompletion(harness.packages.verifyPackage('base'));
  await runToCompletion(harness.packages.startDownload('base'));

  expect(harness.readInstalledFiles()).toEqual(expected);
  expect(harness.host.requestedChunks).toEqual([]);
});
