import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createChild, createProfile } from '@test/factories';

import type { CommandContext } from './command-runner';
import { setDueDate } from './pregnancy';

function readProfile({ database }: CommandContext) {
  return database.profile.findById(PROFILE_ID);
}

function createNewbornContext() {
  return createCommandContext({
    profile: createProfile({ stage: 'newborn', selectedChildId: CHILD_ID }),
    children: [createChild()],
  });
}

describe('setDueDate', () => {
  it('creates the profile on a fresh install', async () => {
    const context = await createCommandContext();

    await setDueDate(context, '2027-03-22');

    expect(await readProfile(context)).toMatchObject({ stage: 'pregnancy', dueDate: '2027-03-22' });
  });

  it.each(['2027-01-15', null])(
    'keeps the labor stage when the due date was %s',
    async (dueDate) => {
      const context = await createCommandContext({
        profile: createProfile({ stage: 'labor', dueDate }),
      });

      await setDueDate(context, '2027-01-20');

      expect(await readProfile(context)).toMatchObject({ stage: 'labor', dueDate: '2027-01-20' });
    },
  );

  it('starts and selects a new pregnancy in the newborn stage', async () => {
    const context = await createNewbornContext();

    await setDueDate(context, '2027-09-01');

    expect(await readProfile(context)).toMatchObject({ stage: 'pregnancy', selectedChildId: null });
  });

  it('keeps the children when a new pregnancy starts', async () => {
    const context = await createNewbornContext();

    await setDueDate(context, '2027-09-01');

    expect(await context.database.children.findAll()).toEqual([createChild()]);
  });

  it('keeps an older child selected when the due date changes', async () => {
    const profile = createProfile({ dueDate: '2027-09-01', selectedChildId: CHILD_ID });
    const context = await createCommandContext({ profile, children: [createChild()] });

    await setDueDate(context, '2027-09-03');

    expect(await readProfile(context)).toMatchObject({ selectedChildId: CHILD_ID });
  });

  it('stores nothing for a date out of range', async () => {
    const context = await createCommandContext();

    await expect(setDueDate(context, '2027-11-08')).rejects.toThrow('received 2027-11-08');

    expect(await readProfile(context)).toBeNull();
  });
});
