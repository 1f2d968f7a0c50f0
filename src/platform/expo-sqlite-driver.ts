import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver } from '@/services/sqlite-driver';

import { createExpoSqliteConnection } from './expo-sqlite-connection';

const DATABASE_FILE_NAME = 'newborn.db';

/** Returns a driver for the file in `directory`, or in expo-sqlite's default directory. */
export function createExpoSqliteDriver(directory?: string): SqliteDriver {
  return {
    async open() {
      return createExpoSqliteConnection(await openDatabaseAsync(DATABASE_FILE_NAME, {}, directory));
    },
  };
}
