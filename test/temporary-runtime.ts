import { openDatabase } from '@/database/open-database';
import { type AppRuntime, type RuntimeServices, startAppRuntime } from '@/state/app-runtime';
import { type StoredData, writeStoredData } from '@dev/stored-data';

import { createFakeClock } from './fake-clock';
import { createFakeLocalization } from './fake-localization';
import { DEFAULT_NOW } from './instants';
import { createSequentialId } from './sequential-id';
import { createTemporarySqliteDriver } from './temporary-sqlite-driver';

const openRuntimes: AppRuntime[] = [];

afterEach(() => Promise.all(openRuntimes.splice(0).map((runtime) => runtime.close())));

/** Returns services whose new database file holds `data`. */
export async function createRuntimeServices(data: StoredData = {}) {
  const sqliteDriver = createTemporarySqliteDriver();
  const database = await openDatabase(sqliteDriver);
  await writeStoredData(database, data);
  await database.close();
  return {
    sqliteDriver,
    clock: createFakeClock(DEFAULT_NOW),
    localization: createFakeLocalization(),
    createId: createSequentialId,
  };
}

/** Starts a runtime that is closed after the test. */
export async function startTemporaryRuntime(services: RuntimeServices): Promise<AppRuntime> {
  const runtime = await startAppRuntime(services);
  openRuntimes.push(runtime);
  return runtime;
}
