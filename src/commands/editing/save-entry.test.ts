import { MS_PER_MINUTE } from '@/domain/duration';
import { createEntryTemplate } from '@/domain/editing/entry-template';
import { createCommandContext } from '@test/command-context';
import { createNewbornData, createTwinsData, TWIN_ID } from '@test/newborn-data';
import {
  CHILD_ID,
  createBottleFeed,
  createContraction,
  createProfile,
  createSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { getEntry } from '../entries';
import { endSleep } from '../newborn/sleep';
import { saveEntryChanges, saveNewEntry, undoEntryEdit } from './save-entry';

describe('saveNewEntry', () => {
  it('adds a contraction that has just ended to the current session', async () => {
    const session = createSession();
    const context = await createCommandContext({
      profile: createProfile({ stage: 'labor' }),
      sessions: [session],
      entries: [createContraction()],
    });
    const template = createEntryTemplate('contraction', {
      initialAt: DEFAULT_NOW,
      childId: null,
      lastBottleWithAmount: null,
      lastPumpWithAmount: null,
      medicineName: '',
    })!;

    const { id } = await saveNewEntry(context, template, { durationMs: 65_000 });

    expect(await getEntry(context, id)).toMatchObject({
      sessionId: session.id,
      startAt: DEFAULT_NOW - 65_000,
      endAt: DEFAULT_NOW,
    });
  });
});

describe('saveEntryChanges', () => {
  it('writes nothing when a change is invalid', async () => {
    const bottle = createBottleFeed();
    const context = await createCommandContext(createNewbornData([bottle]));

    const save = saveEntryChanges(context, bottle.id, { amountMl: 620, note: 'Hungry' });

    await expect(save).rejects.toThrow('amountMl must be between 0 and 500, received 620');
    expect(await getEntry(context, bottle.id)).toEqual(bottle);
  });

  it('does not bring back an entry that has been deleted', async () => {
    const context = await createCommandContext(createNewbornData());

    const save = saveEntryChanges(context, 'deleted', { note: 'Hungry' });

    await expect(save).rejects.toThrow('no entry has id deleted');
  });

  it('refuses to move a running sleep to a child who is already asleep', async () => {
    const sleep = createSleep({ endAt: null });
    const twinSleep = createSleep({ childId: TWIN_ID, endAt: null });
    const context = await createCommandContext(createTwinsData([sleep, twinSleep]));

    const save = saveEntryChanges(context, sleep.id, { childId: TWIN_ID });

    await expect(save).rejects.toMatchObject({ issues: [{ field: 'childId', code: 'conflict' }] });
  });

  it('refuses to start the open contraction before the previous one ended', async () => {
    const previousContraction = createContraction({ startAt: DEFAULT_NOW - 5 * MS_PER_MINUTE });
    const openContraction = createContraction({ startAt: DEFAULT_NOW, endAt: null });
    const context = await createCommandContext({
      sessions: [createSession()],
      entries: [previousContraction, openContraction],
    });

    const save = saveEntryChanges(context, openContraction.id, {
      startAt: previousContraction.startAt,
    });

    await expect(save).rejects.toMatchObject({ issues: [{ field: 'startAt', code: 'conflict' }] });
  });
});

describe('undoEntryEdit', () => {
  it('restores the previous values', async () => {
    const bottle = createBottleFeed({ amountMl: 90 });
    const context = await createCommandContext(createNewbornData([bottle]));
    const edit = await saveEntryChanges(context, bottle.id, { amountMl: 120 });

    await undoEntryEdit(context, edit);

    expect(await getEntry(context, bottle.id)).toMatchObject({ amountMl: 90 });
  });

  it('does not restart a timer that was stopped after the edit', async () => {
    const sleep = createSleep({ endAt: null });
    const context = await createCommandContext(createNewbornData([sleep]));
    const edit = await saveEntryChanges(context, sleep.id, { note: 'In the car' });
    await endSleep(context, CHILD_ID);

    const isUndone = await undoEntryEdit(context, edit);

    expect(isUndone).toBe(false);
    expect(await getEntry(context, sleep.id)).toMatchObject({ endAt: DEFAULT_NOW });
  });
});
