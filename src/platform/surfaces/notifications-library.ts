import type * as ExpoNotifications from 'expo-notifications';

/** The part of expo-notifications that the adapters use. It includes no push function. */
export interface NotificationsLibrary extends Pick<
  typeof ExpoNotifications,
  | 'addNotificationResponseReceivedListener'
  | 'cancelScheduledNotificationAsync'
  | 'clearLastNotificationResponse'
  | 'dismissNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'getPermissionsAsync'
  | 'getPresentedNotificationsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
> {
  AndroidImportance: Pick<typeof ExpoNotifications.AndroidImportance, 'LOW' | 'HIGH'>;
  SchedulableTriggerInputTypes: Pick<typeof ExpoNotifications.SchedulableTriggerInputTypes, 'DATE'>;
}

export const TIMER_CHANNEL_ID = 'timers';
export const REMINDER_CHANNEL_ID = 'reminders';

/** Creates Android's channels, which must exist before a prompt or a notification. iOS has none. */
export async function createChannels(library: NotificationsLibrary): Promise<void> {
  await library.setNotificationChannelAsync(TIMER_CHANNEL_ID, {
    name: 'Running timers',
    importance: library.AndroidImportance.LOW,
    showBadge: false,
  });
  await library.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: library.AndroidImportance.HIGH,
  });
}
