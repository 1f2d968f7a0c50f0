import { existsSync, readFileSync } from 'node:fs';

import type { Entry } from '@/domain/entry';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { createChild, createDiaper, createProfile, createSession } from '@test/factories';
import { openTemporaryDatabase } from '@test/temporary-database';
import { createTemporarySqliteDriver } from '@test/temporary-sqlite-driver';

import { type Database, NewerDatabaseError } from './database';
import { openDatabase } from './open-database';

function createDiapers(count: number): Entry[] {
  return Array.from({ length: count }, () => createDiaper());
}

/** Returns the bytes of the database and of its write-ahead log. */
function readStoredBytes(filePath: string): string {
  return [filePath, `${filePath}-wal`]
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'latin1'))
    .join('');
}

/** Edits and deletes notes in random order, so that SQLite rebalances pages. */
async function writeAndDeleteNotes({ entries }: Database): Promise<string[]> {
  const random = createSeededRandom('notes');
  const addNote = (entry: Entry) => ({
    ...entry,
    note: `secret-${entry.id}-${'x'.repeat(random.pickItem([0, 0, 0, 50, 200, 1200]))}`,
  });
  const shuffle = (items: Entry[]) => items.sort(() => random.getInteger(-1, 1));
  const storedEntries = createDiapers(3000).map(addNote);
  await entries.write(storedEntries);
  await entries.write(shuffle(storedEntries.filter(() => random.getBoolean(0.5))).map(addNote));
  const deletedIds = shuffle(storedEntries.filter(() => random.getBoolean(0.5))).map(
    ({ id }) => id,
  );
  await entries.write(
    [],
    deletedIds.map((id) => ({ id, deletedAt: 1 })),
  );
  return deletedIds;
}

/** Returns the entry id in each copy of a note of `writeAndDeleteNotes`. */
function findStoredNoteIds(filePath: string): string[] {
  return readStoredBytes(filePath).match(/(?<=secret-)entry-\d+(?=-)/g) ?? [];
}

describe('openDatabase', () => {
  it('returns the stored records after reopening', async () => {
    const driver = createTemporarySqliteDriver();
    const firstDatabase = await openDatabase(driver);
    await firstDatabase.profile.write([createProfile()]);
    await firstDatabase.close();

    const database = await openTemporaryDatabase(driver);

    expect(await database.profile.findAll()).toEqual([createProfile()]);
  });

  it('keeps two open databases apart', async () => {
    const firstDatabase = await openTemporaryDatabase();
    const secondDatabase = await openTemporaryDatabase();

    await firstDatabase.children.write([createChild()]);

    expect(await secondDatabase.children.findAll()).toEqual([]);
  });

  it('refuses a file from a later release and leaves its bytes unchanged', async () => {
    const driver = createTemporarySqliteDriver();
    const connection = await driver.open();
    await connection.execute('CREATE TABLE future (value); PRAGMA user_version = 2');
    await connection.close();
    const initialBytes = readStoredBytes(driver.filePath);

    await expect(openDatabase(driver)).rejects.toThrow(NewerDatabaseError);

    expect(readStoredBytes(driver.filePath)).toBe(initialBytes);
  });

  it.each(['failOpen', 'failReads', 'failWrites'] as const)(
    'succeeds on a retry after %s',
    async (fault) => {
      const driver = createTemporarySqliteDriver();
      driver.faults[fault] = true;
      await expect(openDatabase(driver)).rejects.toThrow('injected');
      driver.faults[fault] = false;

      const database = await openTemporaryDatabase(driver);

      expect(await database.entries.count({})).toBe(0);
    },
  );
});

describe('write', () => {
  it('notifies subscribers once, however many records it has', async () => {
    const database = await openTemporaryDatabase();
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await database.entries.write(createDiapers(1200));

    expect(listener.mock.calls).toEqual([['entries']]);
  });

  it('does not notify a listener that has unsubscribed', async () => {
    const database = await openTemporaryDatabase();
    const listener = jest.fn();
    database.subscribeToChanges(listener)();

    await database.sessions.write([createSession()]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('applies concurrent writes of one record in call order', async () => {
    const { children } = await openTemporaryDatabase();

    await Promise.all(['A', 'B', 'C'].map((name) => children.write([createChild({ name })])));

    expect(await children.findAll()).toEqual([createChild({ name: 'C' })]);
  });

  it('shows a concurrent read none or all of its records', async () => {
    const { entries } = await openTemporaryDatabase();
    const observedCounts = new Set<number>();
    const observeUntilCommitted = async (): Promise<unknown> =>
      observedCounts.add(await entries.count({})).has(2000) || observeUntilCommitted();

    await Promise.all([observeUntilCommitted(), entries.write(createDiapers(2000))]);

    expect([...observedCounts]).toEqual([0, 2000]);
  });

  it('removes the text of deleted entries from the disk', async () => {
    const driver = createTemporarySqliteDriver();
    const deletedIds = await writeAndDeleteNotes(await openTemporaryDatabase(driver));

    const storedNoteIds = new Set(findStoredNoteIds(driver.filePath));

    expect(deletedIds.filter((id) => storedNoteIds.has(id))).toEqual([]);
  });

  it('leaves no stale copy of a note that a later deletion would miss', async () => {
    const driver = createTemporarySqliteDriver();
    await writeAndDeleteNotes(await openTemporaryDatabase(driver));

    const storedNoteIds = findStoredNoteIds(driver.filePath);

    expect(storedNoteIds).toHaveLength(new Set(storedNoteIds).size);
  });
});

describe('erase', () => {
  it('removes records and tombstones, also those read before', async () => {
    const database = await openTemporaryDatabase();
    await database.children.write([createChild()], [{ id: 'child-2', deletedAt: 1 }]);
    await database.children.findAll();

    await database.erase();

    expect(await database.children.findAll()).toEqual([]);
    expect(await database.children.findTombstones()).toEqual([]);
  });

  it('removes the bytes from the disk', async () => {
    const driver = createTemporarySqliteDriver();
    const database = await openTemporaryDatabase(driver);
    await database.children.write([createChild({ name: 'secret' })]);
    await writeAndDeleteNotes(database);

    await database.erase();

    expect(readStoredBytes(driver.filePath).match(/secret|diaper|child-1/)).toBeNull();
  });

  it('notifies subscribers of every collection', async () => {
    const database = await openTemporaryDatabase();
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await database.erase();

    expect(listener.mock.calls.flat()).toEqual([
      'profile',
      'children',
      'sessions',
      'entries',
      'entitlement',
    ]);
  });

  it('removes nothing when it fails', async () => {
    const driver = createTemporarySqliteDriver();
    const database = await openTemporaryDatabase(driver);
    await database.children.write([createChild()]);
    driver.faults.failWrites = true;

    await expect(database.erase()).rejects.toThrow('injected write failure');

    expect(await database.children.findAll()).toEqual([createChild()]);
  });
});
