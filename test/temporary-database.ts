import type { Database } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import type { SqliteDriver } from '@/services/sqlite-driver';

import { createTemporarySqliteDriver } from './temporary-sqlite-driver';

const openDatabases: Database[] = [];

afterEach(() => Promise.all(openDatabases.splice(0).map((database) => database.close())));

/** Opens a database, by default on a new file, that is closed after the test. */
export async function openTemporaryDatabase(
  sqliteDriver: SqliteDriver = createTemporarySqliteDriver(),
): Promise<Database> {
  const database = await openDatabase(sqliteDriver);
  openDatabases.push(database);
  return database;
}
