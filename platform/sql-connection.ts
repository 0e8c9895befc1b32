import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '@/core/adapters';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
