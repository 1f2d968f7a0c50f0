import type { SqlValue } from '@/services/sqlite-driver';

import { createExpoSqliteConnection, type ExpoDatabase } from './expo-sqlite-connection';

/** Returns a database that logs its calls. A statement returns its parameters, and fails on null. */
function createFakeDatabase() {
  const calls: string[] = [];
  const database: ExpoDatabase = {
    execAsync: async (sql) => void calls.push(`exec ${sql}`),
    closeAsync: async () => void calls.push('close'),
    async prepareAsync(sql) {
      calls.push(`prepare ${sql}`);
      return {
        finalizeAsync: async () => void calls.push(`finalize ${sql}`),
        async executeAsync<Row>(parameters: SqlValue[]) {
          if (parameters.includes(null)) {
            throw new Error('NOT NULL constraint failed');
          }
          return { getAllAsync: async () => parameters as Row[] };
        },
      };
    },
  };
  return { calls, connection: createExpoSqliteConnection(database) };
}

describe('createExpoSqliteConnection', () => {
  it('returns the rows of a statement', async () => {
    const { connection } = createFakeDatabase();

    expect(await connection.query('SELECT ?', [7])).toEqual([7]);
  });

  it('prepares a repeated statement once', async () => {
    const { calls, connection } = createFakeDatabase();

    await connection.query('SELECT ?', [1]);
    await connection.query('SELECT ?', [2]);

    expect(calls).toEqual(['prepare SELECT ?']);
  });

  it('prepares a new statement after a failure', async () => {
    const { calls, connection } = createFakeDatabase();
    await expect(connection.query('SELECT ?', [null])).rejects.toThrow('NOT NULL');

    await connection.query('SELECT ?', [1]);

    expect(calls).toEqual(['prepare SELECT ?', 'finalize SELECT ?', 'prepare SELECT ?']);
  });

  it('finalizes its statements before it closes the database', async () => {
    const { calls, connection } = createFakeDatabase();
    await connection.query('SELECT 1', []);

    await connection.close();

    expect(calls).toEqual(['prepare SELECT 1', 'finalize SELECT 1', 'close']);
  });
});
