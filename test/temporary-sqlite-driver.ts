import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqliteDriver, SqlValue } from '@/services/sqlite-driver';

import { createNodeSqliteDriver } from './node-sqlite-driver';

/** While a flag is true, every operation of that kind rejects. */
export interface SqliteFaults {
  failOpen: boolean;
  /** A write reads the stored revision first, so it fails too. */
  failReads: boolean;
  failWrites: boolean;
}

export interface TemporarySqliteDriver extends SqliteDriver {
  filePath: string;
  faults: SqliteFaults;
}

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** Returns a driver for a new file, which is removed after the test file's last test. */
export function createTemporarySqliteDriver(): TemporarySqliteDriver {
  const directory = mkdtempSync(join(tmpdir(), 'newborn-test-'));
  temporaryDirectories.push(directory);
  const filePath = join(directory, 'newborn.db');
  const faults: SqliteFaults = { failOpen: false, failReads: false, failWrites: false };

  function injectFault(sql: string): void {
    if (faults.failReads && sql.startsWith('SELECT')) {
      throw new Error('injected read failure: disk I/O error');
    }
    if (faults.failWrites && /^(INSERT|DELETE)/.test(sql)) {
      throw new Error('injected write failure: disk I/O error');
    }
  }

  return {
    filePath,
    faults,
    async open() {
      if (faults.failOpen) {
        throw new Error('injected open failure: unable to open database file');
      }
      const connection = await createNodeSqliteDriver(filePath).open();
      return {
        async execute(sql) {
          injectFault(sql);
          await connection.execute(sql);
        },
        async query<Row>(sql: string, parameters: readonly SqlValue[]) {
          injectFault(sql);
          return connection.query<Row>(sql, parameters);
        },
        close: connection.close,
      };
    },
  };
}
