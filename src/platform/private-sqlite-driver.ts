import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

import type { SqliteDriver } from '@/services/sqlite-driver';

import { createExpoSqliteDriver } from './expo-sqlite-driver';

/**
 * Returns a driver whose file is in a directory that iOS excludes from its backups. On Android,
 * `allowBackup: false` in the app config excludes all of the app's files.
 */
export function createPrivateSqliteDriver(): SqliteDriver {
  const directory = `${DocumentDirectoryPath}/database`;
  return {
    async open() {
      // Succeeds when the directory exists, and sets the attribute again.
      await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      return createExpoSqliteDriver(directory).open();
    },
  };
}
