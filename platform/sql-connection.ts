import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/core/adapters';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  // Compiling a search takes as long as running it. `closeAsync` finalizes these statements.
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();

  async function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    // A statement holds a cursor, so concurrent queries cannot share one.
    const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } finally {
      idleStatements.push(statement);
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows,
    close: () => database.closeAsync(),
  };
}
