import type { SqliteConnection, SqlValue } from '@/services/sqlite-driver';

/** The part of expo-sqlite's `SQLiteStatement` that the connection uses. */
export interface ExpoStatement {
  executeAsync: <Row>(parameters: SqlValue[]) => Promise<{ getAllAsync: () => Promise<Row[]> }>;
  finalizeAsync: () => Promise<void>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the connection uses. */
export interface ExpoDatabase {
  execAsync: (sql: string) => Promise<void>;
  prepareAsync: (sql: string) => Promise<ExpoStatement>;
  closeAsync: () => Promise<void>;
}

/**
 * Adapts `database`, whose caller runs one statement at a time. Prepared statements are cached,
 * which saves two native round trips per query. Values are always parameters, so the cache is
 * bounded by the number of query shapes.
 */
export function createExpoSqliteConnection(database: ExpoDatabase): SqliteConnection {
  const statementsBySql = new Map<string, ExpoStatement>();
  return {
    execute: (sql) => database.execAsync(sql),
    async query<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result = await statement.executeAsync<Row>([...parameters]);
        return await result.getAllAsync();
      } catch (error) {
        // A failed statement reports its error again when it is reset or finalized, so a retry
        // must prepare a new one.
        statementsBySql.delete(sql);
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
    },
    async close() {
      for (const statement of statementsBySql.values()) {
        await statement.finalizeAsync();
      }
      statementsBySql.clear();
      await database.closeAsync();
    },
  };
}
