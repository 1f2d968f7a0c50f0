import { screen } from '@testing-library/react-native';

import { addEntry } from '@/commands/entries';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import {
  CHILD_ID,
  createBottleFeed,
  createChild,
  createMedicineDose,
  createProfile,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/render-app';
import type { TestServices } from '@test/test-services';
import {
  actAndFlush,
  enterText,
  findControl,
  pickDateTime,
  pressControl,
} from '@test/user-actions';

const vitaminReminder = {
  id: 'reminder-1',
  childId: CHILD_ID,
  medicineName: 'Vitamin D',
  minuteOfDay: 1080,
};
const enabledProfile = createProfile({ stage: 'newborn', areNotificationsEnabled: true });
const vitaminProfile = createProfile({ stage: 'newborn', medicineReminders: [vitaminReminder] });
const openSleep = createSleep({ endAt: null });

function renderFamily(options: RenderAppOptions): Promise<RenderedApp> {
  return renderApp({
    profile: createProfile({ stage: 'newborn' }),
    children: [createChild()],
    ...options,
  });
}

function denyPermission({ notificationAccess }: TestServices): void {
  notificationAccess.promptResult = 'denied';
}

function getTimerTitles({ services }: RenderedApp): string[] {
  return services.surfacePresenter.timers.map(({ title }) => title);
}

function getNextReminder({ services }: RenderedApp) {
  return services.surfacePresenter.reminders.upcoming[0];
}

describe('the timer notification', () => {
  it('appears when a sleep starts', async () => {
    const app = await renderFamily({ profile: enabledProfile });

    await pressControl('Sleep, Tap to start');

    expect(getTimerTitles(app)).toEqual(['Noa is asleep']);
  });

  it('disappears when the sleep ends', async () => {
    const app = await renderFamily({ profile: enabledProfile, entries: [openSleep] });

    await pressControl('Sleep, Tap to end');

    expect(getTimerTitles(app)).toEqual([]);
  });

  it('is posted again after a relaunch', async () => {
    const app = await renderFamily({ profile: enabledProfile, entries: [openSleep] });
    app.services.surfacePresenter.timers = [];

    await app.relaunch({ afterMs: MS_PER_HOUR });

    expect(getTimerTitles(app)).toEqual(['Noa is asleep']);
  });

  it('is posted again on return to the foreground', async () => {
    const app = await renderFamily({ profile: enabledProfile, entries: [openSleep] });
    app.services.surfacePresenter.timers = [];

    await app.returnToForeground();

    expect(getTimerTitles(app)).toEqual(['Noa is asleep']);
  });

  it('does not prevent a log when every adapter fails', async () => {
    const failDelivery = () => Promise.reject(new Error('injected delivery failure'));
    const app = await renderFamily({
      profile: enabledProfile,
      configureServices: ({ surfacePresenter }) =>
        Object.assign(surfacePresenter, {
          showTimers: failDelivery,
          showWidgetTimeline: failDelivery,
          scheduleReminders: failDelivery,
        }),
    });

    await pressControl('Sleep, Tap to start');

    expect(await app.readEntries()).toMatchObject([{ type: 'sleep', endAt: null }]);
  });
});

describe('the widgets', () => {
  function getPanels({ services }: RenderedApp) {
    return services.surfacePresenter.widgetTimeline.flatMap(({ content }) => content.panels);
  }

  it('show a log while notifications are off', async () => {
    const app = await renderFamily({});

    await pressControl('Wet');

    expect(getPanels(app)[0]?.lockScreenLines[2]).toBe('Diaper 2:05 PM');
  });

  it('are cleared by "Stop pregnancy updates"', async () => {
    const app = await renderApp({
      url: '/settings',
      profile: createProfile({ dueDate: '2027-03-22' }),
    });

    await pressControl('Stop pregnancy updates');

    expect(getPanels(app)).toEqual([]);
  });

  it('are cleared with the timers and reminders when the database is erased', async () => {
    const profile = { ...vitaminProfile, areNotificationsEnabled: true };
    const app = await renderFamily({ profile, entries: [openSleep] });

    await actAndFlush(() => app.getRuntime().runCommand(({ database }) => database.erase()));

    expect([getPanels(app), getTimerTitles(app), getNextReminder(app)]).toEqual([
      [],
      [],
      undefined,
    ]);
  });
});

describe('the Notifications switch', () => {
  it('asks for permission and shows the running timer', async () => {
    const app = await renderFamily({ url: '/settings', entries: [openSleep] });

    await pressControl('Notifications', 'switch');

    expect(app.services.notificationAccess.permission).toBe('granted');
    expect(getTimerTitles(app)).toEqual(['Noa is asleep']);
  });

  it('removes the running timer when turned off', async () => {
    const app = await renderFamily({
      url: '/settings',
      profile: enabledProfile,
      entries: [openSleep],
    });

    await pressControl('Notifications', 'switch');

    expect(getTimerTitles(app)).toEqual([]);
  });

  it('leads to the phone’s settings after a refusal', async () => {
    const app = await renderFamily({ url: '/settings', configureServices: denyPermission });
    await pressControl('Notifications', 'switch');

    await pressControl('Open phone settings');

    expect(screen.getByText(/choose Notifications and allow them for Newborn/)).toBeOnTheScreen();
    expect(app.services.notificationAccess.openSettingsCount).toBe(1);
  });

  it('drops the explanation when the user returns with the permission granted', async () => {
    const app = await renderFamily({ url: '/settings', configureServices: denyPermission });
    await pressControl('Notifications', 'switch');

    app.services.notificationAccess.permission = 'granted';
    await app.returnToForeground();

    expect(screen.queryByText('Notifications aren’t allowed')).toBeNull();
  });

  it('offers the prompt when a restored profile has notifications on', async () => {
    const app = await renderFamily({ url: '/settings', profile: enabledProfile });

    await pressControl('Allow notifications');

    expect(app.services.notificationAccess.permission).toBe('granted');
  });
});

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
    await renderFamily({ url: '/reminders', profile: vitaminProfile });

    await pressControl('Vitamin D, 6:00 PM');
    await pickDateTime('Time', '08:15');
    await pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^Vitamin D/ })).toEqual([
      await findControl('Vitamin D, 8:15 AM'),
    ]);
  });

  it('can be removed', async () => {
    const app = await renderFamily({ url: '/reminders', profile: vitaminProfile });

    await pressControl('Vitamin D, 6:00 PM');
    await pressControl('Remove reminder');

    expect(getNextReminder(app)).toBeUndefined();
  });

  it('is restored by Undo', async () => {
    const app = await renderFamily({ url: '/reminders', profile: vitaminProfile });
    await pressControl('Vitamin D, 6:00 PM');
    await pressControl('Remove reminder');

    await pressControl('Undo');

    expect(getNextReminder(app)?.title).toBe('Vitamin D for Noa');
  });

  it.each([
    [' ', 'Enter the name of the medicine'],
    ['vitamin d', 'This medicine already has a reminder at this time'],
  ])('refuses the name "%s" at 6 PM', async (name, expectedError) => {
    await renderFamily({ url: '/reminders', profile: vitaminProfile });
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
    const app = await renderFamily({ profile: vitaminProfile });

    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => addEntry(context, createMedicineDose())),
    );

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-12T18:00'));
  });

  it('follows a time zone change on return to the foreground', async () => {
    const app = await renderFamily({ profile: vitaminProfile });

    app.services.localization.updateSettings({ timeZone: 'America/Chicago' });
    await app.returnToForeground();

    expect(getNextReminder(app)?.fireAt).toBe(parseInstant('2027-01-11T18:00', 'America/Chicago'));
  });
});
