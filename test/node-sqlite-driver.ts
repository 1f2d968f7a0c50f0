import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteDriver, SqlValue } from '@/services/sqlite-driver';

function openConnection(filePath: string): SqliteConnection {
  const database = new BetterSqlite(filePath);
  const statementsBySql = new Map<string, BetterSqlite.Statement>();
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async query<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      if (statement.reader) {
        return statement.all(parameters) as Row[];
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

/** Returns a better-sqlite3 driver for `filePath`. It does not depend on Jest. */
export function createNodeSqliteDriver(filePath: string): SqliteDriver {
  return { open: async () => openConnection(filePath) };
}
