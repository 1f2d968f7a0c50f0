import { DateTime } from 'luxon';

import { deleteEntry, updateEntry } from '@/commands/entries';
import { createCommandContext, type TestOptions } from '@test/command-context';
import {
  CHILD_ID,
  createBottleFeed,
  createChild,
  createMedicineDose,
  createNursingFeed,
  createProfile,
  createPumpSession,
} from '@test/factories';
import { parseInstant } from '@test/instants';
import { deriveSurfaces, readSurfaces } from '@test/surface-data';

import type { MedicineReminder } from '../profile';
import type { SystemSurfaces } from './system-surfaces';

const twins = [createChild(), createChild({ id: 'child-2', name: 'Eli' })];
const feedOptions = {
  profile: createProfile({ stage: 'newborn', feedReminderMinutes: 180 }),
  children: twins,
};

function createDailyReminder(hour: number, childId = CHILD_ID): MedicineReminder {
  return { id: `reminder-${hour}`, childId, medicineName: 'Vitamin D', minuteOfDay: hour * 60 };
}

function createMedicineOptions(...medicineReminders: MedicineReminder[]): TestOptions {
  return { profile: createProfile({ stage: 'newborn', medicineReminders }), children: twins };
}

/** Returns the first `count` upcoming times on New York's clock. */
function getFireTimes({ reminders }: SystemSurfaces, count = Infinity): string[] {
  return reminders.upcoming
    .slice(0, count)
    .map(({ fireAt }) =>
      DateTime.fromMillis(fireAt, { zone: 'America/New_York' }).toFormat('MM-dd HH:mm'),
    );
}

describe('the reminder schedule', () => {
  it.each(['pregnancy', 'labor', 'newborn'] as const)(
    'is empty by default in %s',
    async (stage) => {
      const entries = [createBottleFeed(), createMedicineDose()];

      const surfaces = await deriveSurfaces({
        profile: createProfile({ stage }),
        children: twins,
        entries,
      });

      expect(surfaces.reminders).toEqual({ upcoming: [], dueIds: [] });
    },
  );

  it('keeps the 64 earliest reminders, which is the limit of iOS', async () => {
    const reminders = Array.from({ length: 12 }, (_, index) => createDailyReminder(index));

    const fireTimes = getFireTimes(await deriveSurfaces(createMedicineOptions(...reminders)));

    expect([fireTimes.length, fireTimes.at(-1)]).toEqual([64, '01-17 03:00']);
  });
});

describe('the feed reminder', () => {
  it('fires the chosen time after the last feed began', async () => {
    const { reminders } = await deriveSurfaces({ ...feedOptions, entries: [createNursingFeed()] });

    expect(reminders.upcoming).toMatchObject([
      {
        fireAt: parseInstant('2027-01-11T15:05'),
        title: '3 h since Noa’s last feed',
        body: 'It began at 12:05 PM. The left side is next.',
        url: 'newborn://child?childId=child-1',
      },
    ]);
  });

  it('is not moved by pumping or by a feed added for an earlier time', async () => {
    const entries = [
      createNursingFeed(),
      createPumpSession({ startAt: parseInstant('2027-01-11T14:00') }),
      createBottleFeed({ startAt: parseInstant('2027-01-11T11:30') }),
    ];

    expect(getFireTimes(await deriveSurfaces({ ...feedOptions, entries }))).toEqual([
      '01-11 15:05',
    ]);
  });

  it('follows an edit of the last feed', async () => {
    const bottle = createBottleFeed();
    const context = await createCommandContext({ ...feedOptions, entries: [bottle] });

    await updateEntry(context, bottle.id, { ...bottle, startAt: parseInstant('2027-01-11T13:00') });

    expect(getFireTimes(await readSurfaces(context))).toEqual(['01-11 16:00']);
  });

  it('returns to the previous feed when the last is deleted', async () => {
    const lastBottle = createBottleFeed({ startAt: parseInstant('2027-01-11T14:00') });
    const entries = [createBottleFeed(), lastBottle];
    const context = await createCommandContext({ ...feedOptions, entries });

    await deleteEntry(context, lastBottle.id);

    expect(getFireTimes(await readSurfaces(context))).toEqual(['01-11 15:05']);
  });

  it('is due, not scheduled again, after its time has passed', async () => {
    const entries = [createBottleFeed({ startAt: parseInstant('2027-01-11T09:00') })];

    const { reminders } = await deriveSurfaces({ ...feedOptions, entries });

    expect(reminders).toEqual({ upcoming: [], dueIds: ['feed:child-1:1799686800000'] });
  });

  it('is separate for each twin', async () => {
    const entries = [createBottleFeed(), createBottleFeed({ childId: 'child-2' })];

    const { reminders } = await deriveSurfaces({ ...feedOptions, entries });

    expect(reminders.upcoming.map(({ title }) => title)).toEqual([
      '3 h since Noa’s last feed',
      '3 h since Eli’s last feed',
    ]);
  });
});

describe('a medicine reminder', () => {
  it('names the medicine and the child, and links to the form', async () => {
    const { reminders } = await deriveSurfaces(createMedicineOptions(createDailyReminder(18)));

    expect(reminders.upcoming[0]).toMatchObject({
      title: 'Vitamin D for Noa',
      url: 'newborn://medicine?childId=child-1&medicineName=Vitamin+D',
    });
  });

  it('is scheduled for the next 30 days', async () => {
    const fireTimes = getFireTimes(
      await deriveSurfaces(createMedicineOptions(createDailyReminder(9))),
    );

    expect([fireTimes.length, fireTimes[0], fireTimes.at(-1)]).toEqual([
      30,
      '01-12 09:00',
      '02-10 09:00',
    ]);
  });

  it.each([
    ['skips today after a dose this morning', {}, '01-12 18:00'],
    ['matches the name in another letter case', { name: 'vitamin d ' }, '01-12 18:00'],
    ['ignores another medicine', { name: 'Iron' }, '01-11 18:00'],
    ['ignores the twin’s dose', { childId: 'child-2' }, '01-11 18:00'],
    ['ignores yesterday’s late dose', { startAt: parseInstant('2027-01-10T23:30') }, '01-11 18:00'],
  ])('%s', async (_, doseValues, expectedTime) => {
    const entries = [
      createMedicineDose({ startAt: parseInstant('2027-01-11T05:00'), ...doseValues }),
    ];

    const surfaces = await deriveSurfaces({
      ...createMedicineOptions(createDailyReminder(18)),
      entries,
    });

    expect(getFireTimes(surfaces, 1)).toEqual([expectedTime]);
  });

  it('fires today again when the dose is deleted', async () => {
    const dose = createMedicineDose();
    const options = createMedicineOptions(createDailyReminder(18));
    const context = await createCommandContext({ ...options, entries: [dose] });

    await deleteEntry(context, dose.id);

    expect(getFireTimes(await readSurfaces(context), 1)).toEqual(['01-11 18:00']);
  });

  it('keeps the evening reminder after the morning dose', async () => {
    const options = createMedicineOptions(createDailyReminder(8), createDailyReminder(20));
    const entries = [createMedicineDose({ startAt: parseInstant('2027-01-11T08:10') })];

    expect(getFireTimes(await deriveSurfaces({ ...options, entries }), 1)).toEqual(['01-11 20:00']);
  });

  it('counts a dose just before midnight for a reminder just after it', async () => {
    const now = parseInstant('2027-01-11T23:50');
    const options = { ...createMedicineOptions(createDailyReminder(1)), now };

    const surfaces = await deriveSurfaces({
      ...options,
      entries: [createMedicineDose({ startAt: now })],
    });

    expect(getFireTimes(surfaces, 1)).toEqual(['01-13 01:00']);
  });

  it('keeps its wall-clock time across daylight saving', async () => {
    const now = parseInstant('2027-03-13T08:00');

    const surfaces = await deriveSurfaces({
      ...createMedicineOptions(createDailyReminder(9)),
      now,
    });

    expect(getFireTimes(surfaces, 2)).toEqual(['03-13 09:00', '03-14 09:00']);
  });

  it('follows the phone to another time zone', async () => {
    const context = await createCommandContext(createMedicineOptions(createDailyReminder(18)));

    context.localization.updateSettings({ timeZone: 'America/Chicago' });

    expect(getFireTimes(await readSurfaces(context), 1)).toEqual(['01-11 19:00']);
  });

  it('continues for an older child during a pregnancy', async () => {
    const profile = createProfile({
      dueDate: '2027-03-22',
      medicineReminders: [createDailyReminder(18)],
    });

    expect(getFireTimes(await deriveSurfaces({ profile, children: twins }), 1)).toEqual([
      '01-11 18:00',
    ]);
  });

  it('ends when its child is removed', async () => {
    const surfaces = await deriveSurfaces(
      createMedicineOptions(createDailyReminder(18, 'removed')),
    );

    expect(getFireTimes(surfaces)).toEqual([]);
  });
});
