import type { Database } from 'node-sqlite3-wasm';

const BATCH_SIZE = 5000;

export type Row = (string | number | null)[];

/** Passes rows as JSON in batches, because binding each value through WebAssembly is several times slower. */
export function insertRows(database: Database, tableName: string, rows: Row[]): void {
  const columns = rows[0]?.map((_, columnIndex) => `value ->> ${columnIndex}`);
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(startIndex, startIndex + BATCH_SIZE));
    database.run(`INSERT INTO ${tableName} SELECT ${columns} FROM json_each(?)`, [batch]);
  }
}
