import type { CommandContext } from '@/commands/command-runner';
import type { Database } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import type { LocaleSettings } from '@/domain/locale-settings';
import { type StoredData, writeStoredData } from '@dev/stored-data';

import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeLocalization, type FakeLocalization } from './fake-localization';
import { DEFAULT_NOW } from './instants';
import { createSequentialId } from './sequential-id';
import { createTemporarySqliteDriver } from './temporary-sqlite-driver';

export interface TestCommandContext extends CommandContext {
  clock: FakeClock;
  localization: FakeLocalization;
}

export interface TestOptions extends StoredData {
  now?: number;
  localeSettings?: Partial<LocaleSettings>;
}

const openDatabases: Database[] = [];

/** Runs after each test. A property test calls it after each run, since RxDB limits open collections. */
export async function closeCommandContexts(): Promise<void> {
  await Promise.all(openDatabases.splice(0).map((database) => database.close()));
}

afterEach(closeCommandContexts);

/** Returns a context on a new SQLite file that holds the records in `options`. */
export async function createCommandContext(options: TestOptions = {}): Promise<TestCommandContext> {
  const database = await openDatabase(createTemporarySqliteDriver());
  openDatabases.push(database);
  await writeStoredData(database, options);
  return {
    database,
    clock: createFakeClock(options.now ?? DEFAULT_NOW),
    localization: createFakeLocalization(options.localeSettings),
    createId: createSequentialId,
  };
}
