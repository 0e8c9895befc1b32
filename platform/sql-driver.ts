import type { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlDriver } from '@/core/adapters';
import { getFile, prepareFile } from './file-system';
import { createSqlConnection } from './sql-connection';

async function openDatabaseFile(file: File): Promise<SqlConnection> {
  return createSqlConnection(
    await openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri),
  );
}

export const sqlDriver: SqlDriver = {
  async openPackageDatabase(path) {
    const file = getFile(path);
    // expo-sqlite has no read-only mode, and would create an empty database in place of a missing one.
    if (!file.exists) throw new Error(`Package database ${path} does not exist`);
    const connection = await openDatabaseFile(file);
    await connection.executeScript('PRAGMA query_only = ON');
    return connection;
  },
  openUserDatabase: async (fileName) => openDatabaseFile(prepareFile(fileName)),
};
