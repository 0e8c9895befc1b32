import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlDriver, SqlValue } from '@/core/adapters';

function createNodeSqlConnection(database: Database): SqlConnection {
  return {
    executeScript: async (sql) => database.exec(sql),
    async runStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: async () => database.close(),
  };
}

export function createNodeSqlDriver(rootDirectory: string): SqlDriver {
  return {
    openPackageDatabase: async (path) =>
      createNodeSqlConnection(new Database(join(rootDirectory, path), { readOnly: true })),
    openUserDatabase: async (fileName) =>
      createNodeSqlConnection(new Database(join(rootDirectory, fileName))),
  };
}
