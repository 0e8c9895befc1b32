import { chunk } from 'es-toolkit/array';
import type { SqlValue } from '@/core/adapters';
import type { Transaction } from './user-database';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

/** Inserts with multi-row statements. `target` is a table with its column list: `table (a, b)`. */
export async function insertRows(
  transaction: Transaction,
  target: string,
  rows: SqlValue[][],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const placeholders = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await transaction.runStatement(`INSERT OR REPLACE INTO ${target} VALUES ${placeholders}`, batch.flat());
  }
}
