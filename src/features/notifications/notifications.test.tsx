import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/duration';
import { createProfile, createSleep } from '@test/factories';
import { denyPermission, renderFamily, VITAMIN_PROFILE } from '@test/notification-setup';
import { renderApp, type RenderedApp } from '@test/render-app';
import { actAndFlush, pressControl } from '@test/user-actions';

const enabledProfile = createProfile({ stage: 'newborn', areNotificationsEnabled: true });
const openSleep = createSleep({ endAt: null });

function getTimerTitles({ services }: RenderedApp): string[] {
  return services.surfacePresenter.timers.map(({ title }) => title);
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
    const profile = { ...VITAMIN_PROFILE, areNotificationsEnabled: true };
    const app = await renderFamily({ profile, entries: [openSleep] });

    await actAndFlush(() => app.getRuntime().runCommand(({ database }) => database.erase()));

    expect(getPanels(app)).toEqual([]);
    expect(app.services.surfacePresenter).toMatchObject({
      timers: [],
      reminders: { upcoming: [] },
    });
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
