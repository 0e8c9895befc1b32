import { chunk } from 'es-toolkit/array';
import type { Database } from 'node-sqlite3-wasm';

const BATCH_SIZE = 5000;

export type Row = (string | number | null)[];

/** Passes rows as JSON in batches, because binding each value through WebAssembly is several times slower. */
export function insertRows(database: Database, tableName: string, rows: Row[]): void {
  const columns = rows[0]?.map((_, columnIndex) => `value ->> ${columnIndex}`);
  for (const batch of chunk(rows, BATCH_SIZE)) {
    database.run(`INSERT INTO ${tableName} SELECT ${columns} FROM json_each(?)`, [JSON.stringify(batch)]);
  }
}
