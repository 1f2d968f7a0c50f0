import type {
  Notification,
  NotificationPermissionsStatus,
  NotificationRequestInput,
  NotificationResponse,
  PermissionStatus,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

import type { NotificationsLibrary } from '@/platform/surfaces/notifications-library';

export function createNotification(identifier: string, url?: string): Notification {
  const texts = { title: null, subtitle: null, body: null, categoryIdentifier: null, sound: null };
  return { date: 0, request: { identifier, content: { ...texts, data: { url } }, trigger: null } };
}

export function createPermissionStatus(
  granted: boolean,
  canAskAgain: boolean,
): NotificationPermissionsStatus {
  const status = (granted ? 'granted' : 'denied') as PermissionStatus;
  return { granted, canAskAgain, status, expires: 'never' };
}

/** Models the system's pending and visible notifications, each keyed by its identifier. */
export function createFakeNotificationsLibrary() {
  const scheduled = new Map<string, NotificationRequestInput>();
  const presented = new Map<string, NotificationRequestInput>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  let lastResponse: NotificationResponse | null = null;

  const library = {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' as SchedulableTriggerInputTypes.DATE },
    setNotificationHandler: jest.fn<
      void,
      Parameters<NotificationsLibrary['setNotificationHandler']>
    >(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => createPermissionStatus(true, true)),
    requestPermissionsAsync: jest.fn(async () => createPermissionStatus(true, true)),
    scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
      const { identifier = 'generated', trigger } = request;
      (trigger && 'date' in trigger ? scheduled : presented).set(identifier, request);
      return identifier;
    }),
    getAllScheduledNotificationsAsync: async () =>
      [...scheduled.keys()].map((identifier) => createNotification(identifier).request),
    getPresentedNotificationsAsync: jest.fn(async () =>
      [...presented.keys()].map((identifier) => createNotification(identifier)),
    ),
    cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    dismissNotificationAsync: async (identifier) => void presented.delete(identifier),
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  } satisfies NotificationsLibrary;

  return {
    library,
    scheduled,
    presented,
    fireScheduledNotifications(): void {
      scheduled.forEach((request, identifier) => presented.set(identifier, request));
      scheduled.clear();
    },
    tapNotification(url: string): void {
      const notification = createNotification('tapped', url);
      const response = { notification, actionIdentifier: 'default' };
      lastResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };
}
