import type { SqliteConnection } from '@/services/sqlite-driver';

import { createTaskQueue } from '../task-queue';

/** Gives `task` exclusive use of the connection, so no caller reads another's open transaction. */
export type SharedConnection = <Result>(
  task: (connection: SqliteConnection) => Promise<Result>,
) => Promise<Result>;

export function shareConnection(connection: SqliteConnection): SharedConnection {
  const enqueueTask = createTaskQueue();
  return (task) => enqueueTask(() => task(connection));
}

export async function runInTransaction(
  connection: SqliteConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.execute('BEGIN');
  try {
    await task();
    await connection.execute('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then fails,
    // and its error must not replace the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

export function executeAtomically(connection: SqliteConnection, sql: string): Promise<void> {
  return runInTransaction(connection, () => connection.execute(sql));
}

/**
 * Empties the write-ahead log, which holds earlier versions of deleted rows. It never rejects: the
 * deletion is already committed, and the next launch repeats a checkpoint that failed.
 */
export async function truncateWriteAheadLog(connection: SqliteConnection): Promise<void> {
  await Promise.allSettled([connection.execute('PRAGMA wal_checkpoint(TRUNCATE)')]);
}
