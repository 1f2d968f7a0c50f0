import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import { build } from 'esbuild';

import { openDatabase } from '@/database/open-database';
import { MS_PER_DAY } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { DEFAULT_NOW } from '../instants';
import {
  createTemporarySqliteDriver,
  type TemporarySqliteDriver,
} from '../temporary-sqlite-driver';
import type { WriterOptions } from './writer-process';

const FILE_COUNT = 10;
const KILLS_PER_FILE = 10;
/** More than one SQL statement holds. */
const BULK_ENTRY_COUNT = 501;
/** Covers the launch, including the creation of a new file, and the first commands. */
const MAXIMUM_STATEMENT_INDEX = 90;
const PROJECT_DIRECTORY = join(__dirname, '../..');

const bundlePath = join(dirname(createTemporarySqliteDriver().filePath), 'writer-process.cjs');

beforeAll(() =>
  build({
    entryPoints: [join(__dirname, 'writer-process.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  }),
);

/** Runs the writer until it is killed, and returns the entries that it acknowledged. */
async function runWriter(options: WriterOptions, killAfterEntryCount: number): Promise<Entry[]> {
  const writer = spawn(process.execPath, [bundlePath, JSON.stringify(options)], {
    env: { ...process.env, NODE_PATH: join(PROJECT_DIRECTORY, 'node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const entries: Entry[] = [];
  createInterface(writer.stdout).on('line', (line) => {
    if (entries.push(JSON.parse(line) as Entry) === killAfterEntryCount) {
      writer.kill('SIGKILL');
    }
  });
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return entries;
}

async function assertSurvived(driver: TemporarySqliteDriver, acknowledgedEntries: Entry[]) {
  const database = await openDatabase(driver);
  const storedEntries = await database.entries.findByIds(acknowledgedEntries.map(({ id }) => id));
  const bulkEntryCount = await database.entries.count({ types: ['medicine'] });
  await database.close();
  // The command in progress at the kill may have committed a later version of an entry.
  const lostEntries = acknowledgedEntries.filter(
    ({ id, updatedAt }) =>
      !storedEntries.some((entry) => entry.id === id && entry.updatedAt >= updatedAt),
  );
  expect(lostEntries).toEqual([]);
  expect(bulkEntryCount % BULK_ENTRY_COUNT).toBe(0);
}

async function assertIntegrity(driver: TemporarySqliteDriver): Promise<void> {
  const connection = await driver.open();
  expect(await connection.query('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  await connection.close();
}

/**
 * Kills a writer on one file repeatedly: between two SQL statements, or from outside after a number
 * of entries, when the signal can also arrive in the middle of a statement.
 */
async function killWriterRepeatedly(fileSeed: string, killer: 'writer' | 'test'): Promise<void> {
  const driver = createTemporarySqliteDriver();
  const random = createSeededRandom(`${fileSeed}:${killer}`);
  const acknowledgedEntries: Entry[] = [];
  for (let killIndex = 0; killIndex < KILLS_PER_FILE; killIndex += 1) {
    const options = {
      filePath: driver.filePath,
      seed: random.createId(),
      now: DEFAULT_NOW + killIndex * MS_PER_DAY,
      bulkEntryCount: BULK_ENTRY_COUNT,
      killStatementIndex: killer === 'writer' ? random.getInteger(0, MAXIMUM_STATEMENT_INDEX) : -1,
    };
    const killAfterEntryCount = killer === 'test' ? random.getInteger(1, 10) : -1;
    acknowledgedEntries.push(...(await runWriter(options, killAfterEntryCount)));
    await assertSurvived(driver, acknowledgedEntries);
  }
  await assertIntegrity(driver);
}

describe(`killing a writing process at ${2 * FILE_COUNT * KILLS_PER_FILE} seeded points`, () => {
  it.each(Array.from({ length: FILE_COUNT }, (_, index) => `seed-${index}`))(
    'loses no acknowledged entry with %s',
    async (fileSeed) => {
      await Promise.all([
        killWriterRepeatedly(fileSeed, 'writer'),
        killWriterRepeatedly(fileSeed, 'test'),
      ]);
    },
  );
});
