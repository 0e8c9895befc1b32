export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Parameters are positional (`?`). */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens a database file of an installed map package for reading. `path` is a FileSystem path. */
  openPackageDatabase(path: string): Promise<SqlConnection>;
  /** Opens or creates a writable database in the app's private storage. */
  openUserDatabase(fileName: string): Promise<SqlConnection>;
}
