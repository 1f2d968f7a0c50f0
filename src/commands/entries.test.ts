import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createBottleFeed, createSleep } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createNewbornData, createTwinsData } from '@test/newborn-data';

import { removeChild } from './children';
import { addEntry, deleteEntry, restoreEntry, updateEntry } from './entries';

const BOTTLE_DRAFT = {
  type: 'bottle',
  childId: CHILD_ID,
  startAt: DEFAULT_NOW,
  amountMl: 90,
  contents: 'formula',
  note: null,
} as const;
const OPEN_SLEEP_DRAFT = {
  type: 'sleep',
  childId: CHILD_ID,
  startAt: DEFAULT_NOW,
  endAt: null,
  note: null,
} as const;

describe('addEntry', () => {
  it('stores the draft with an id and the current time', async () => {
    const context = await createCommandContext(createNewbornData());

    const { id } = await addEntry(context, BOTTLE_DRAFT);

    expect(await context.database.entries.findAll()).toEqual([
      { ...BOTTLE_DRAFT, id, updatedAt: DEFAULT_NOW },
    ]);
  });

  it.each([
    [{ ...BOTTLE_DRAFT, amountMl: 620 }, 'amountMl', 'out-of-range'],
    [{ ...BOTTLE_DRAFT, startAt: DEFAULT_NOW + 1 }, 'startAt', 'in-future'],
    [{ ...OPEN_SLEEP_DRAFT, endAt: DEFAULT_NOW - 1 }, 'endAt', 'before-start'],
  ])('rejects %j at %s as %s and stores nothing', async (draft, field, code) => {
    const context = await createCommandContext(createNewbornData());

    await expect(addEntry(context, draft)).rejects.toMatchObject({ issues: [{ field, code }] });
    expect(await context.database.entries.findAll()).toEqual([]);
  });

  it('rejects a second open sleep of one child', async () => {
    const context = await createCommandContext(createNewbornData([createSleep({ endAt: null })]));

    await expect(addEntry(context, OPEN_SLEEP_DRAFT)).rejects.toMatchObject({
      issues: [{ code: 'conflict' }],
    });
  });

  it('allows an open sleep for each twin', async () => {
    const context = await createCommandContext(createTwinsData([createSleep({ endAt: null })]));

    await addEntry(context, { ...OPEN_SLEEP_DRAFT, childId: 'child-2' });

    expect(await context.database.entries.findOpenTimers()).toHaveLength(2);
  });
});

describe('updateEntry', () => {
  it('replaces the values and keeps the id and the importId', async () => {
    const bottle = createBottleFeed({ importId: 'import-1' });
    const context = await createCommandContext(createNewbornData([bottle]));

    await updateEntry(context, bottle.id, BOTTLE_DRAFT);

    expect(await context.database.entries.findAll()).toEqual([
      { ...BOTTLE_DRAFT, id: bottle.id, importId: 'import-1', updatedAt: DEFAULT_NOW },
    ]);
  });

  it('advances updatedAt after the clock has moved backward', async () => {
    const bottle = createBottleFeed();
    const now = parseInstant('2027-01-10T09:00');
    const context = await createCommandContext({ ...createNewbornData([bottle]), now });

    const entry = await updateEntry(context, bottle.id, { ...bottle, amountMl: 60 });

    expect(entry.updatedAt).toBe(bottle.updatedAt + 1);
  });

  it('rejects an unknown id', async () => {
    const context = await createCommandContext(createNewbornData());

    await expect(updateEntry(context, 'unknown', BOTTLE_DRAFT)).rejects.toThrow(
      'no entry has id unknown',
    );
  });
});

describe('deleteEntry', () => {
  it('leaves only a tombstone', async () => {
    const bottle = createBottleFeed();
    const context = await createCommandContext(createNewbornData([bottle]));

    await deleteEntry(context, bottle.id);

    expect(await context.database.entries.findAll()).toEqual([]);
    expect(await context.database.entries.findTombstones()).toEqual([
      { id: bottle.id, deletedAt: DEFAULT_NOW },
    ]);
  });
});

describe('restoreEntry', () => {
  it('undoes a deletion as a change that is newer than the tombstone', async () => {
    const bottle = createBottleFeed();
    const context = await createCommandContext(createNewbornData([bottle]));

    await restoreEntry(context, await deleteEntry(context, bottle.id));

    expect(await context.database.entries.findAll()).toEqual([
      { ...bottle, updatedAt: DEFAULT_NOW + 1 },
    ]);
  });

  it('undoes an update', async () => {
    const bottle = createBottleFeed({ amountMl: 90 });
    const context = await createCommandContext(createNewbornData([bottle]));
    await updateEntry(context, bottle.id, { ...bottle, amountMl: 60 });

    await restoreEntry(context, bottle);

    expect(await context.database.entries.findById(bottle.id)).toMatchObject({ amountMl: 90 });
  });

  it('rejects an open sleep when another has started since', async () => {
    const sleep = createSleep({ endAt: null });
    const context = await createCommandContext(createNewbornData([sleep]));
    const deletedSleep = await deleteEntry(context, sleep.id);
    await addEntry(context, OPEN_SLEEP_DRAFT);

    await expect(restoreEntry(context, deletedSleep)).rejects.toMatchObject({
      issues: [{ code: 'conflict' }],
    });
  });

  it('rejects an entry whose child has been removed since', async () => {
    const bottle = createBottleFeed();
    const context = await createCommandContext(createNewbornData([bottle]));
    const deletedBottle = await deleteEntry(context, bottle.id);
    await removeChild(context, CHILD_ID);

    await expect(restoreEntry(context, deletedBottle)).rejects.toThrow('no child has childId');
    expect(await context.database.entries.findAll()).toEqual([]);
  });
});
