import type { SqliteConnection } from '@/services/sqlite-driver';

import { NewerDatabaseError } from './database';
import { executeAtomically, truncateWriteAheadLog } from './sqlite-storage/shared-connection';
import { buildDeleteAllSql, type Table } from './sqlite-storage/table';

/** Stored in `PRAGMA user_version`. Increment it when an earlier release would misread the file. */
const DATABASE_VERSION = 1;

/** Refuses a file from a later release before any write, then applies the durability settings. */
export async function prepareDatabaseFile(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > DATABASE_VERSION) {
    throw new NewerDatabaseError(storedVersion, DATABASE_VERSION);
  }
  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
  );
  // The default on both phones. Elsewhere, a bulk write would copy its pages to a temporary file.
  await connection.execute('PRAGMA temp_store = MEMORY');
  if (storedVersion < DATABASE_VERSION) {
    await connection.execute(`PRAGMA user_version = ${DATABASE_VERSION}`);
  }
  await truncateWriteAheadLog(connection);
}

/** Deletes every row of `tables` in one transaction. */
export async function eraseTables(
  connection: SqliteConnection,
  tables: readonly Table[],
): Promise<void> {
  await executeAtomically(connection, tables.map(buildDeleteAllSql).join(';\n'));
  await truncateWriteAheadLog(connection);
}
