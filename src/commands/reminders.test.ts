import { type MedicineReminder, PROFILE_ID } from '@/domain/profile';
import { createCommandContext, type TestCommandContext } from '@test/command-context';
import { CHILD_ID, createChild, createProfile } from '@test/factories';

import { removeMedicineReminder, saveMedicineReminder } from './reminders';

const draft = { childId: CHILD_ID, medicineName: 'Vitamin D', minuteOfDay: 540 };
const reminder = { ...draft, id: 'reminder-1' };

function createContext(medicineReminders: MedicineReminder[]): Promise<TestCommandContext> {
  return createCommandContext({
    profile: createProfile({ medicineReminders }),
    children: [createChild()],
  });
}

async function readReminders({ database }: TestCommandContext) {
  return (await database.profile.findById(PROFILE_ID))?.medicineReminders;
}

describe('saveMedicineReminder', () => {
  it('adds a reminder with a trimmed name', async () => {
    const context = await createContext([]);

    await saveMedicineReminder(context, { ...draft, medicineName: ' Iron ' });

    expect(await readReminders(context)).toMatchObject([
      { medicineName: 'Iron', minuteOfDay: 540 },
    ]);
  });

  it('replaces the reminder that has the id', async () => {
    const context = await createContext([reminder]);

    await saveMedicineReminder(context, { ...draft, minuteOfDay: 600 }, 'reminder-1');

    expect(await readReminders(context)).toEqual([{ ...reminder, minuteOfDay: 600 }]);
  });

  it.each([
    [{ medicineName: ' ' }, 'medicineName must not be blank'],
    [{ medicineName: 'x'.repeat(121) }, 'medicineName must have at most 120 characters'],
    [{ minuteOfDay: 1440 }, 'minuteOfDay must be between 0 and 1439'],
    [{ medicineName: 'vitamin d' }, 'reminder reminder-1 already has this medicineName'],
  ])('rejects invalid draft %#', async (changes, expectedMessage) => {
    const context = await createContext([reminder]);

    await expect(saveMedicineReminder(context, { ...draft, ...changes })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('rejects a thirteenth reminder', async () => {
    const context = await createContext(
      Array.from({ length: 12 }, (_, index) => ({ ...draft, id: `${index}`, minuteOfDay: index })),
    );

    await expect(saveMedicineReminder(context, draft)).rejects.toThrow('received 13');
  });
});

describe('removeMedicineReminder', () => {
  it('keeps the other reminders', async () => {
    const context = await createContext([reminder, { ...draft, id: 'reminder-2', minuteOfDay: 0 }]);

    await removeMedicineReminder(context, 'reminder-2');

    expect(await readReminders(context)).toEqual([reminder]);
  });
});
