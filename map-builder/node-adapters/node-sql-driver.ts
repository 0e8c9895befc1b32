import { join } from 'node:path';
import { Database, type Statement } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlDriver, SqlValue } from '@/core/adapters';

function createNodeSqlConnection(database: Database): SqlConnection {
  // As on a phone, each query is compiled once.
  const statementsBySql = new Map<string, Statement>();

  async function queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      return statement.all(parameters) as Row[];
    } catch (error) {
      // The library cannot reuse a statement that has failed.
      statementsBySql.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    async runStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    queryRows,
    async close() {
      for (const statement of statementsBySql.values()) statement.finalize();
      statementsBySql.clear();
      database.close();
    },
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
