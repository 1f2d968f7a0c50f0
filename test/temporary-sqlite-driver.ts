import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqliteDriver } from '@/services/sqlite-driver';
import { createFaultySqliteDriver, type SqliteFaults } from '@dev/fakes/faulty-sqlite-driver';

import { createNodeSqliteDriver } from './node-sqlite-driver';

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
  return {
    ...createFaultySqliteDriver(createNodeSqliteDriver(filePath), faults),
    filePath,
    faults,
  };
}
