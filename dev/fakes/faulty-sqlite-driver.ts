import type { SqliteDriver, SqlValue } from '@/services/sqlite-driver';

/** While a flag is true, every operation of that kind rejects. */
export interface SqliteFaults {
  failOpen: boolean;
  /** A write reads the stored revision first, so it fails too. */
  failReads: boolean;
  failWrites: boolean;
}

/** Wraps `driver`. `faults` is read at each operation, so the caller can change it at any time. */
export function createFaultySqliteDriver(driver: SqliteDriver, faults: SqliteFaults): SqliteDriver {
  function injectFault(sql: string): void {
    if (faults.failReads && sql.startsWith('SELECT')) {
      throw new Error('injected read failure: disk I/O error');
    }
    if (faults.failWrites && /^(INSERT|DELETE)/.test(sql)) {
      throw new Error('injected write failure: disk I/O error');
    }
  }

  return {
    async open() {
      if (faults.failOpen) {
        throw new Error('injected open failure: unable to open database file');
      }
      const connection = await driver.open();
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
