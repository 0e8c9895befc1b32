import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlValue } from '@/core/adapters';
import { createSqlConnection } from './sql-connection';

/** Like a native statement, it returns the rows for the parameters that were bound last. */
function createFakeStatement() {
  let boundParameters: SqlValue[] = [];
  return {
    async executeAsync(parameters: SqlValue[]) {
      boundParameters = parameters;
      return { getAllAsync: async () => boundParameters };
    },
  };
}

function createConnection() {
  const prepareAsync = jest.fn(async () => createFakeStatement());
  return { prepareAsync, connection: createSqlConnection({ prepareAsync } as unknown as SQLiteDatabase) };
}

test('a repeated query is compiled once', async () => {
  const { connection, prepareAsync } = createConnection();

  await connection.queryRows('SELECT ?', [1]);
  await connection.queryRows('SELECT ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent queries with the same SQL each get their own rows', async () => {
  const { connection } = createConnection();
  await connection.queryRows('SELECT ?', [0]);

  const results = await Promise.all([1, 2].map((value) => connection.queryRows('SELECT ?', [value])));

  expect(results).toEqual([[1], [2]]);
});
