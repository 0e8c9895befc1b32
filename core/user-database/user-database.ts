import { Mutex } from 'async-mutex';
import type { Adapters, SqlConnection, SqlDriver } from '@/core/adapters';
import { MIGRATIONS } from './migrations';

export const USER_DATABASE_FILE_NAME = 'user.db';

export type Transaction = Pick<SqlConnection, 'runStatement' | 'queryRows'>;

/** The database of tracks and plans. It opens on first use; after a failure, the next call tries again. */
export interface UserDatabase extends Transaction {
  /** `runStatements` must use only its argument: a call to the database itself would deadlock. */
  runTransaction<Result>(runStatements: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** The database could not be opened. Its file is left as it was. */
export class DatabaseOpenError extends Error {
  readonly reason: 'unreadable' | 'newerVersion';

  constructor(reason: DatabaseOpenError['reason'], detail: string) {
    super(`Cannot open ${USER_DATABASE_FILE_NAME}: ${detail}`);
    this.reason = reason;
  }
}

/** FULL syncs each commit, because a cold battery cuts out without a shutdown. */
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function runAtomically<Result>(
  connection: SqlConnection,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await runStatements(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row!.user_version;
  if (storedVersion > migrations.length) {
    const detail = `schema version ${storedVersion} is newer than the supported ${migrations.length}`;
    throw new DatabaseOpenError('newerVersion', detail);
  }
  await connection.executeScript(CONNECTION_SETTINGS);
  for (let version = storedVersion; version < migrations.length; version++) {
    const script = `${migrations[version]}; PRAGMA user_version = ${version + 1}`;
    await runAtomically(connection, () => connection.executeScript(script));
  }
}

async function openConnection(sql: SqlDriver, migrations: readonly string[]): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await sql.openUserDatabase(USER_DATABASE_FILE_NAME);
    await migrateSchema(connection, migrations);
    return connection;
  } catch (error) {
    await connection?.close().catch(() => undefined);
    throw error instanceof DatabaseOpenError ? error : new DatabaseOpenError('unreadable', String(error));
  }
}

export function createUserDatabase({ sql }: Pick<Adapters, 'sql'>, migrations = MIGRATIONS): UserDatabase {
  const mutex = new Mutex();
  let sharedConnection: SqlConnection | undefined;

  /** There is one connection, so a statement outside the mutex would join another caller's transaction. */
  function runExclusive<Result>(
    runOperation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      sharedConnection ??= await openConnection(sql, migrations);
      return runOperation(sharedConnection);
    });
  }

  return {
    runStatement: (statement, parameters) =>
      runExclusive((connection) => connection.runStatement(statement, parameters)),
    queryRows: (statement, parameters) =>
      runExclusive((connection) => connection.queryRows(statement, parameters)),
    runTransaction: (runStatements) => runExclusive((connection) => runAtomically(connection, runStatements)),
  };
}
