import { screen } from '@testing-library/react-native';

import { addEntry } from '@/commands/entries';
import { MS_PER_MINUTE } from '@/domain/duration';
import { createBottleFeed, createChild, createMedicineDose, createProfile } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { denyPermission, renderFamily, VITAMIN_PROFILE } from '@test/notification-setup';
import type { RenderedApp } from '@test/render-app';
import {
  actAndFlush,
  enterText,
  findControl,
  pickDateTime,
  pressControl,
} from '@test/user-actions';

function getNextReminder({ services }: RenderedApp) {
  return services.surfacePresenter.reminders.upcoming[0];
}

describe('the feed reminder', () => {
  const feedProfile = createProfile({ stage: 'newborn', feedReminderMinutes: 180 });

  it('is off by default', async () => {
    await renderFamily({ url: '/settings' });

    await pressControl('Reminders, Off');

    expect(await findControl('Feed reminder', 'switch')).not.toBeChecked();
  });

  it('fires at the chosen delay', async () => {
    const app = await renderFamily({ url: '/reminders', entries: [createBottleFeed()] });

    await pressControl('Feed reminder', 'switch');
    await pressControl('2 h 30 min', 'radio');

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-11T14:35'));
  });

  it('is cancelled when turned off', async () => {
    const app = await renderFamily({
      url: '/reminders',
      profile: feedProfile,
      entries: [createBottleFeed()],
    });

    await pressControl('Feed reminder', 'switch');

    expect(getNextReminder(app)).toBeUndefined();
  });

  it('moves when a bottle is logged', async () => {
    const app = await renderFamily({ profile: feedProfile, entries: [createBottleFeed()] });

    await pressControl('Bottle, Log 90 ml');

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-11T17:05'));
  });

  it('follows entries that are written in bulk, as by an import', async () => {
    const app = await renderFamily({ profile: feedProfile });
    const entries = [
      createBottleFeed(),
      createBottleFeed({ startAt: DEFAULT_NOW - 5 * MS_PER_MINUTE }),
    ];

    await actAndFlush(() =>
      app.getRuntime().runCommand(({ database }) => database.entries.write(entries)),
    );

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-11T17:00'));
  });

  it('says that it cannot appear after a refusal', async () => {
    await renderFamily({ url: '/reminders', configureServices: denyPermission });

    await pressControl('Feed reminder', 'switch');

    expect(screen.getByText(/Your reminders can’t appear yet/)).toBeOnTheScreen();
  });

  it('offers the alarm setting on a phone that has one', async () => {
    const openAlarmSettings = jest.fn(async () => undefined);
    await renderFamily({
      url: '/reminders',
      profile: feedProfile,
      configureServices: ({ notificationAccess }) =>
        Object.assign(notificationAccess, { openAlarmSettings }),
    });

    await pressControl('Allow alarms and reminders');

    expect(openAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a medicine reminder', () => {
  it('is added for the chosen twin from an earlier medicine', async () => {
    const app = await renderFamily({
      url: '/reminders',
      children: [createChild(), createChild({ id: 'child-2', name: 'Eli' })],
      entries: [
        createMedicineDose({
          childId: 'child-2',
          name: 'Iron',
          startAt: parseInstant('2027-01-05'),
        }),
      ],
    });

    await pressControl('Add a daily reminder for Eli');
    await pressControl('Iron');
    await pickDateTime('Time', '19:30');
    await pressControl('Save');

    expect(getNextReminder(app)).toMatchObject({
      title: 'Iron for Eli',
      fireAt: parseInstant('2027-01-11T19:30'),
    });
  });

  it('can be changed', async () => {
    await renderFamily({ url: '/reminders', profile: VITAMIN_PROFILE });

    await pressControl('Vitamin D, 6:00 PM');
    await pickDateTime('Time', '08:15');
    await pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^Vitamin D/ })).toEqual([
      await findControl('Vitamin D, 8:15 AM'),
    ]);
  });

  it('can be removed', async () => {
    const app = await renderFamily({ url: '/reminders', profile: VITAMIN_PROFILE });

    await pressControl('Vitamin D, 6:00 PM');
    await pressControl('Remove reminder');

    expect(getNextReminder(app)).toBeUndefined();
  });

  it('is restored by Undo', async () => {
    const app = await renderFamily({ url: '/reminders', profile: VITAMIN_PROFILE });
    await pressControl('Vitamin D, 6:00 PM');
    await pressControl('Remove reminder');

    await pressControl('Undo');

    expect(getNextReminder(app)?.title).toBe('Vitamin D for Noa');
  });

  it.each([
    [' ', 'Enter the medicine’s name.'],
    ['vitamin d', 'This medicine already has a reminder at this time.'],
  ])('refuses the name "%s" at 6 PM', async (name, expectedError) => {
    await renderFamily({ url: '/reminders', profile: VITAMIN_PROFILE });
    await pressControl('Add a daily reminder');
    await enterText('Name', name);
    await pickDateTime('Time', '18:00');

    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    const app = await renderFamily({ url: '/reminders' });
    await pressControl('Add a daily reminder');
    await enterText('Name', 'Iron');
    app.services.sqliteDriver.faults.failWrites = true;

    await pressControl('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Iron')).toBeOnTheScreen();
  });

  it('skips today once the dose is logged', async () => {
    const app = await renderFamily({ profile: VITAMIN_PROFILE });

    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => addEntry(context, createMedicineDose())),
    );

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-12T18:00'));
  });

  it('follows a time zone change on return to the foreground', async () => {
    const app = await renderFamily({ profile: VITAMIN_PROFILE });

    app.services.localization.updateSettings({ timeZone: 'America/Chicago' });
    await app.returnToForeground();

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-11T18:00', 'America/Chicago'));
  });
});
