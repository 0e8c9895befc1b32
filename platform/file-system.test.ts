import '@/test/native-mocks/phone-modules';
import { fileSystem } from './file-system';

test('writes at an offset of a new file without truncating it on the next open', async () => {
  for (const [offset, value] of [
    [2, 7],
    [0, 5],
  ]) {
    const file = await fileSystem.openFile('maps/partial/tiles');
    await file.write(offset, Uint8Array.of(value));
    await file.close();
  }
  expect([...(await fileSystem.readFile('maps/partial/tiles'))]).toEqual([5, 0, 7]);
});

test('returns a short result for a range past the end', async () => {
  await fileSystem.writeFile('range', Uint8Array.of(1, 2, 3));
  expect([...(await fileSystem.readFile('range', { offset: 1, length: 10 }))]).toEqual([2, 3]);
});

test('reports null for the size of a missing file', async () => {
  expect(await fileSystem.getFileSize('missing')).toBeNull();
});

test('deletes a directory tree', async () => {
  await fileSystem.writeFile('tree/child/file', Uint8Array.of(1));
  await fileSystem.deletePath('tree');
  expect(await fileSystem.listDirectory('tree')).toEqual([]);
});

test('keeps files in the directory that is excluded from backups', () => {
  expect(fileSystem.getUri('maps/tiles')).toMatch(/^file:\/\/.+\/varda\/maps\/tiles$/);
});
