import '@/test/native-mocks/phone-modules';
import { fileSystem } from './file-system';
import { sqlDriver } from './sql-driver';

test('does not create an empty database in place of a missing package file', async () => {
  await expect(sqlDriver.openPackageDatabase('places.sqlite')).rejects.toThrow(
    'places.sqlite does not exist',
  );
});

test('refuses a write to a package database', async () => {
  await fileSystem.writeFile('trails.sqlite', new Uint8Array());
  const connection = await sqlDriver.openPackageDatabase('trails.sqlite');
  await expect(connection.executeScript('CREATE TABLE notes (text)')).rejects.toThrow('readonly');
});
