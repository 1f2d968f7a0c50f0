import type { Command } from '@/commands/command-runner';
import { addEntry, deleteEntry, updateEntry } from '@/commands/entries';
import { logDiaper } from '@/commands/newborn/quick-log';
import { startSleep } from '@/commands/newborn/sleep';
import { updateProfile } from '@/commands/update-profile';
import type { Database } from '@/database/database';
import { MS_PER_DAY } from '@/domain/duration';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/entry-validation';

import { CHILD_ID, createChild, createDiaper, createProfile } from '../factories';
import { createRuntimeServices, startTemporaryRuntime } from '../temporary-runtime';

const DIAPER = createDiaper();
const FAMILY = {
  profile: createProfile({ stage: 'newborn' }),
  children: [createChild()],
  entries: [DIAPER],
};
const LONG_NOTE = 'x'.repeat(MAXIMUM_NOTE_LENGTH);
const UNLIMITED_PAGE_COUNT = 1_000_000;

const COMMANDS: [name: string, command: Command<unknown>][] = [
  ['logDiaper', (context) => logDiaper(context, CHILD_ID, 'dirty')],
  ['startSleep', (context) => startSleep(context, CHILD_ID)],
  ['updateEntry', (context) => updateEntry(context, DIAPER.id, { ...DIAPER, kind: 'both' })],
  ['deleteEntry', (context) => deleteEntry(context, DIAPER.id)],
  ['updateProfile', (context) => updateProfile(context, { theme: 'dark' })],
];

/** Each needs more than the free space of the file's existing pages. */
const LARGE_COMMANDS: [name: string, command: Command<unknown>][] = [
  ['addEntry', (context) => addEntry(context, { ...DIAPER, note: LONG_NOTE })],
  ['updateEntry', (context) => updateEntry(context, DIAPER.id, { ...DIAPER, note: LONG_NOTE })],
  [
    'a write of several statements',
    ({ database }) => database.entries.write(Array.from({ length: 3000 }, () => createDiaper())),
  ],
];

async function readContents({ profile, entries }: Database) {
  return {
    profile: await profile.findById(FAMILY.profile.id),
    entries: await entries.findAll(),
    tombstones: await entries.findTombstones(),
  };
}

const INITIAL_CONTENTS = { profile: FAMILY.profile, entries: [DIAPER], tombstones: [] };

async function startFamilyRuntime() {
  const services = await createRuntimeServices(FAMILY);
  const connection = await services.sqliteDriver.open();
  const sqliteDriver = { open: async () => connection };
  const runtime = await startTemporaryRuntime({ ...services, sqliteDriver });
  return {
    runtime,
    clock: services.clock,
    faults: services.sqliteDriver.faults,
    /** SQLite raises a `pageCount` below the file's size to that size. */
    limitFileSize: (pageCount: number) =>
      connection.execute(`PRAGMA max_page_count = ${pageCount}`),
  };
}

describe.each(['failWrites', 'failReads'] as const)('with %s', (fault) => {
  it.each(COMMANDS)('%s rejects and saves nothing', async (_name, command) => {
    const { runtime, faults } = await startFamilyRuntime();
    faults[fault] = true;

    await expect(runtime.runCommand(command)).rejects.toThrow('injected');

    faults[fault] = false;
    expect(await readContents(runtime.database)).toEqual(INITIAL_CONTENTS);
  });

  it.each(COMMANDS)('%s leaves the state in memory unchanged', async (_name, command) => {
    const { runtime, faults } = await startFamilyRuntime();
    const initialState = runtime.store.getState();
    faults[fault] = true;

    await Promise.allSettled([runtime.runCommand(command)]);
    faults[fault] = false;
    await runtime.refreshState();

    expect(runtime.store.getState()).toEqual(initialState);
  });

  it.each(COMMANDS)('%s succeeds on a retry', async (_name, command) => {
    const { runtime, faults } = await startFamilyRuntime();
    faults[fault] = true;
    await Promise.allSettled([runtime.runCommand(command)]);
    faults[fault] = false;

    await runtime.runCommand(command);

    expect(await readContents(runtime.database)).not.toEqual(INITIAL_CONTENTS);
  });
});

describe('on a full disk', () => {
  it.each(LARGE_COMMANDS)('%s rejects and saves nothing', async (_name, command) => {
    const { runtime, limitFileSize } = await startFamilyRuntime();
    await limitFileSize(1);

    await expect(runtime.runCommand(command)).rejects.toMatchObject({ code: 'SQLITE_FULL' });

    expect(await readContents(runtime.database)).toEqual(INITIAL_CONTENTS);
  });

  it.each(LARGE_COMMANDS)('%s succeeds once there is space', async (_name, command) => {
    const { runtime, limitFileSize } = await startFamilyRuntime();
    await limitFileSize(1);
    await Promise.allSettled([runtime.runCommand(command)]);
    await limitFileSize(UNLIMITED_PAGE_COUNT);

    await runtime.runCommand(command);

    expect(await readContents(runtime.database)).not.toEqual(INITIAL_CONTENTS);
  });

  it('a write whose first statements fit is rolled back whole', async () => {
    const { runtime, limitFileSize } = await startFamilyRuntime();
    const { entries } = runtime.database;
    // Room for about 2,000 entries.
    await limitFileSize(500);

    await Promise.allSettled([entries.write(Array.from({ length: 6000 }, () => createDiaper()))]);

    expect(await entries.count({})).toBe(1);
  });
});

describe('a failed read of the state in memory', () => {
  async function failStateRead() {
    const { runtime, clock, faults } = await startFamilyRuntime();
    faults.failReads = true;
    clock.advance(2 * MS_PER_DAY);
    await runtime.refreshState();
    return { runtime, faults };
  }

  it('sets readError and keeps the last data', async () => {
    const { runtime } = await failStateRead();

    expect(runtime.store.getState()).toMatchObject({
      readError: { message: 'injected read failure: disk I/O error' },
      activities: [{ lastDiaper: DIAPER }],
    });
  });

  it('is cleared by a retry', async () => {
    const { runtime, faults } = await failStateRead();
    faults.failReads = false;

    await runtime.refreshState();

    expect(runtime.store.getState().readError).toBeNull();
  });
});
