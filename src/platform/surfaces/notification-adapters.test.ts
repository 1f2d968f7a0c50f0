import {
  createFakeNotificationsLibrary,
  createNotification,
  createPermissionStatus,
} from '@test/fake-notifications-library';
import { createReminder, createTimer } from '@test/surface-examples';

import { createLinkSource, type LinkingLibrary } from './link-source';
import { createNotificationAccess } from './notification-access';
import { createNotificationPresenter } from './notification-presenter';

const ONE_REMINDER = { upcoming: [createReminder()], dueIds: [] };

function createFixture() {
  const system = createFakeNotificationsLibrary();
  return { ...system, presenter: createNotificationPresenter(system.library) };
}

describe('showTimers', () => {
  it('posts a silent ongoing notification with its link', async () => {
    const { presenter, presented } = createFixture();

    await presenter.showTimers([createTimer()]);

    expect(presented.get('timer:sleep-1')).toMatchObject({
      content: {
        title: 'Noa is asleep',
        body: 'Since 1:23 PM',
        data: { url: 'newborn://child?childId=child-1' },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: 'timers' },
    });
  });

  it('uses a low-importance channel', async () => {
    const { presenter, library } = createFixture();

    await presenter.showTimers([createTimer()]);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'timers',
      expect.objectContaining({ importance: library.AndroidImportance.LOW }),
    );
  });

  it('removes the notification that an earlier process posted for an ended timer', async () => {
    const { presenter, library, presented } = createFixture();
    await presenter.showTimers([createTimer(), createTimer({ id: 'sleep-2' })]);

    await createNotificationPresenter(library).showTimers([createTimer({ id: 'sleep-2' })]);

    expect([...presented.keys()]).toEqual(['timer:sleep-2']);
  });

  it('removes a notification that the system does not list yet', async () => {
    const { presenter, library, presented } = createFixture();
    await presenter.showTimers([createTimer()]);
    library.getPresentedNotificationsAsync.mockResolvedValue([]);

    await presenter.showTimers([]);

    expect(presented.size).toBe(0);
  });

  it('leaves reminders on the lock screen', async () => {
    const { presenter, presented, fireScheduledNotifications } = createFixture();
    await presenter.scheduleReminders(ONE_REMINDER);
    fireScheduledNotifications();

    await presenter.showTimers([]);

    expect([...presented.keys()]).toEqual(['reminder:feed-1']);
  });

  it('posts nothing without permission', async () => {
    const { presenter, library, presented } = createFixture();
    library.getPermissionsAsync.mockResolvedValue(createPermissionStatus(false, false));

    await presenter.showTimers([createTimer()]);

    expect(presented.size).toBe(0);
  });
});

describe('scheduleReminders', () => {
  it('schedules a reminder for its instant', async () => {
    const { presenter, scheduled } = createFixture();

    await presenter.scheduleReminders({ upcoming: [createReminder({ fireAt: 5000 })], dueIds: [] });

    expect(scheduled.get('reminder:feed-1')?.trigger).toEqual({
      type: 'date',
      date: 5000,
      channelId: 'reminders',
    });
  });

  it('cancels a reminder that has left the schedule', async () => {
    const { presenter, scheduled } = createFixture();
    await presenter.scheduleReminders(ONE_REMINDER);

    await presenter.scheduleReminders({ upcoming: [createReminder({ id: 'feed-2' })], dueIds: [] });

    expect([...scheduled.keys()]).toEqual(['reminder:feed-2']);
  });

  it('keeps a due reminder that the system has delayed', async () => {
    const { presenter, scheduled } = createFixture();
    await presenter.scheduleReminders(ONE_REMINDER);

    await presenter.scheduleReminders({ upcoming: [], dueIds: ['feed-1'] });

    expect([...scheduled.keys()]).toEqual(['reminder:feed-1']);
  });

  it('removes a delivered reminder once it is no longer due', async () => {
    const { presenter, presented, fireScheduledNotifications } = createFixture();
    await presenter.scheduleReminders(ONE_REMINDER);
    fireScheduledNotifications();

    await presenter.scheduleReminders({ upcoming: [], dueIds: [] });

    expect(presented.size).toBe(0);
  });

  it('schedules the others when one reminder is refused', async () => {
    const { presenter, library, scheduled } = createFixture();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('date is in the past'));
    const upcoming = [createReminder(), createReminder({ id: 'feed-2' })];

    await expect(presenter.scheduleReminders({ upcoming, dueIds: [] })).rejects.toThrow(
      'date is in the past',
    );

    expect([...scheduled.keys()]).toEqual(['reminder:feed-2']);
  });
});

describe('the foreground handler', () => {
  it.each([
    ['timer:sleep-1', false],
    ['reminder:feed-1', true],
  ])('lists %s with banner and sound %s', async (identifier, isAlerting) => {
    const handler = createFixture().library.setNotificationHandler.mock.calls[0]?.[0];

    expect(await handler?.handleNotification(createNotification(identifier))).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: isAlerting,
      shouldPlaySound: isAlerting,
    });
  });
});

describe('createNotificationAccess', () => {
  const linking = { openSettings: jest.fn(), sendIntent: jest.fn() };

  it.each([
    [true, true, 'granted'],
    [false, true, 'requestable'],
    [false, false, 'denied'],
  ])(
    'maps granted %s and canAskAgain %s to %s',
    async (granted, canAskAgain, expectedPermission) => {
      const { library } = createFixture();
      library.requestPermissionsAsync.mockResolvedValue(
        createPermissionStatus(granted, canAskAgain),
      );

      const permission = await createNotificationAccess(library, linking, null).requestPermission();

      expect(permission).toBe(expectedPermission);
    },
  );

  it.each([null, 30])('has no alarm setting at Android API level %s', (apiLevel) => {
    const access = createNotificationAccess(createFixture().library, linking, apiLevel);

    expect(access.openAlarmSettings).toBeNull();
  });

  it('opens the alarm setting from Android 12 on', async () => {
    await createNotificationAccess(createFixture().library, linking, 31).openAlarmSettings?.();

    expect(linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
});

describe('createLinkSource', () => {
  function createLinkFixture(launchUrl: string | null = null) {
    const { library, tapNotification } = createFixture();
    const urlListeners = new Set<(event: { url: string }) => void>();
    const linking: LinkingLibrary = {
      getInitialURL: async () => launchUrl,
      addEventListener(_, listener) {
        urlListeners.add(listener);
        return { remove: () => urlListeners.delete(listener) };
      },
    };
    const openUrl = (url: string) => urlListeners.forEach((listener) => listener({ url }));
    return { ...createLinkSource(library, linking), tapNotification, openUrl, listener: jest.fn() };
  }

  it('reports taps on widgets and notifications', () => {
    const { subscribeToLinks, tapNotification, openUrl, listener } = createLinkFixture();
    subscribeToLinks(listener);

    openUrl('newborn://pregnancy');
    tapNotification('newborn://labor');

    expect(listener.mock.calls).toEqual([['newborn://pregnancy'], ['newborn://labor']]);
  });

  it('reports the notification that launched the app once', () => {
    const { subscribeToLinks, tapNotification, listener } = createLinkFixture();
    tapNotification('newborn://labor');

    subscribeToLinks(listener)();
    subscribeToLinks(listener);

    expect(listener.mock.calls).toEqual([['newborn://labor']]);
  });

  it('reports the URL that launched the app', async () => {
    const { subscribeToLinks, listener } = createLinkFixture('newborn://labor');

    subscribeToLinks(listener);
    await Promise.resolve();

    expect(listener.mock.calls).toEqual([['newborn://labor']]);
  });
});
