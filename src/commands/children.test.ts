import { PROFILE_ID } from '@/domain/profile';
import { createCommandContext } from '@test/command-context';
import {
  CHILD_ID,
  createChild,
  createDiaper,
  createProfile,
  createPumpSession,
} from '@test/factories';

import { addChild, removeChild, updateChild } from './children';

describe('addChild', () => {
  it.each([
    [{ name: null, birthDate: '2027-01-12' }, 'birthDate must be between'],
    [{ name: null, birthDate: '1990-01-01' }, 'birthDate must be between'],
    [{ name: 'a'.repeat(41), birthDate: '2027-01-11' }, 'name must have at most 40 characters'],
  ])('rejects %j', async (details, expectedMessage) => {
    const context = await createCommandContext();

    await expect(addChild(context, details)).rejects.toThrow(expectedMessage);
  });
});

describe('updateChild', () => {
  it('is the newest change after the clock has moved backward', async () => {
    const child = createChild();
    const context = await createCommandContext({ children: [child], now: child.updatedAt - 1000 });

    await updateChild(context, CHILD_ID, { name: 'Noah', birthDate: child.birthDate });

    expect(await context.database.children.findAll()).toEqual([
      { ...child, name: 'Noah', updatedAt: child.updatedAt + 1 },
    ]);
  });
});

describe('removeChild', () => {
  it('deletes only the entries of that child', async () => {
    const expectedEntries = [createDiaper({ childId: 'child-2', startAt: 1 }), createPumpSession()];
    const context = await createCommandContext({
      children: [createChild(), createChild({ id: 'child-2' })],
      entries: [createDiaper(), ...expectedEntries],
    });

    await removeChild(context, CHILD_ID);

    expect(await context.database.entries.find({ order: 'oldest-first' })).toEqual(expectedEntries);
  });

  it('deletes the medicine reminders of that child', async () => {
    const reminder = {
      id: 'reminder-1',
      childId: CHILD_ID,
      medicineName: 'Iron',
      minuteOfDay: 540,
    };
    const profile = createProfile({ medicineReminders: [reminder] });
    const context = await createCommandContext({ profile, children: [createChild()] });

    await removeChild(context, CHILD_ID);

    expect(await context.database.profile.findById(PROFILE_ID)).toMatchObject({
      medicineReminders: [],
    });
  });
});
