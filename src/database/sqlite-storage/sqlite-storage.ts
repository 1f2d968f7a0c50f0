import {
  ensureRxStorageInstanceParamsAreCorrect,
  RXDB_VERSION,
  type RxStorage,
} from 'rxdb/plugins/core';

import { executeAtomically, type SharedConnection } from './shared-connection';
import { type SqliteStorageInternals, SqliteStorageInstance } from './storage-instance';
import { buildCreateSql, describeTable } from './table';

export type SqliteStorage = RxStorage<SqliteStorageInternals, unknown>;

/** Returns an RxStorage that holds one RxDB database in the file behind `withConnection`. */
export function createSqliteStorage(withConnection: SharedConnection): SqliteStorage {
  return {
    name: 'indexed-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      ensureRxStorageInstanceParamsAreCorrect(parameters);
      const table = describeTable(parameters.collectionName, parameters.schema);
      await withConnection((connection) => executeAtomically(connection, buildCreateSql(table)));
      return new SqliteStorageInstance(parameters, { table, withConnection });
    },
  };
}
