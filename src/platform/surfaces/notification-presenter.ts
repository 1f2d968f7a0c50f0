import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { Reminder } from '@/domain/surfaces/reminder-schedule';
import type { SurfacePresenter } from '@/services/surface-services';

import {
  createChannels,
  type NotificationsLibrary,
  REMINDER_CHANNEL_ID,
  TIMER_CHANNEL_ID,
} from './notifications-library';

const TIMER_PREFIX = 'timer:';
const REMINDER_PREFIX = 'reminder:';

export type NotificationPresenter = Pick<SurfacePresenter, 'showTimers' | 'scheduleReminders'>;

function findObsolete(identifiers: string[], prefix: string, currentIds: string[]): string[] {
  const currentIdentifiers = new Set(currentIds.map((id) => prefix + id));
  return [...new Set(identifiers)].filter(
    (identifier) => identifier.startsWith(prefix) && !currentIdentifiers.has(identifier),
  );
}

/** Like `Promise.all`, but no operation is still running when it rejects. */
async function waitForAll(operations: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

export function createNotificationPresenter(library: NotificationsLibrary): NotificationPresenter {
  // The system lists a notification only some time after it is posted, which Undo can precede.
  let postedTimerIdentifiers: string[] = [];

  // Without a handler, a notification that arrives while the app is in front is discarded.
  library.setNotificationHandler({
    async handleNotification({ request }) {
      const isReminder = request.identifier.startsWith(REMINDER_PREFIX);
      return {
        shouldShowList: true,
        shouldShowBanner: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  async function getPresentedIdentifiers(): Promise<string[]> {
    const notifications = await library.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  }

  /** Posting an identifier again replaces its notification. */
  async function postIfPermitted<Item>(
    items: readonly Item[],
    postItem: (item: Item) => Promise<string>,
  ): Promise<void> {
    if (items.length > 0 && (await library.getPermissionsAsync()).granted) {
      await createChannels(library);
      await waitForAll(items.map(postItem));
    }
  }

  function postTimer({ id, title, detail, url }: OngoingTimer): Promise<string> {
    return library.scheduleNotificationAsync({
      identifier: TIMER_PREFIX + id,
      content: {
        title,
        body: detail,
        data: { url },
        sound: false,
        sticky: true,
        autoDismiss: false,
        interruptionLevel: 'passive',
      },
      trigger: { channelId: TIMER_CHANNEL_ID },
    });
  }

  function postReminder({ id, title, body, url, fireAt }: Reminder): Promise<string> {
    return library.scheduleNotificationAsync({
      identifier: REMINDER_PREFIX + id,
      content: { title, body, data: { url }, sound: true },
      trigger: {
        type: library.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }

  return {
    async showTimers(timers) {
      const currentIds = timers.map(({ id }) => id);
      const identifiers = [...postedTimerIdentifiers, ...(await getPresentedIdentifiers())];
      await waitForAll(
        findObsolete(identifiers, TIMER_PREFIX, currentIds).map((identifier) =>
          library.dismissNotificationAsync(identifier),
        ),
      );
      postedTimerIdentifiers = currentIds.map((id) => TIMER_PREFIX + id);
      await postIfPermitted(timers, postTimer);
    },

    async scheduleReminders({ upcoming, dueIds }) {
      // A due reminder is not cancelled, because Android may not have delivered it yet.
      const currentIds = [...dueIds, ...upcoming.map(({ id }) => id)];
      const requests = await library.getAllScheduledNotificationsAsync();
      const scheduledIdentifiers = requests.map(({ identifier }) => identifier);
      const presentedIdentifiers = await getPresentedIdentifiers();
      await waitForAll([
        ...findObsolete(scheduledIdentifiers, REMINDER_PREFIX, currentIds).map((identifier) =>
          library.cancelScheduledNotificationAsync(identifier),
        ),
        ...findObsolete(presentedIdentifiers, REMINDER_PREFIX, currentIds).map((identifier) =>
          library.dismissNotificationAsync(identifier),
        ),
      ]);
      // A force stop cancels Android's alarms but leaves them in `requests`, so none is skipped.
      await postIfPermitted(upcoming, postReminder);
    },
  };
}
