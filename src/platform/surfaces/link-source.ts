import type { NotificationResponse } from 'expo-notifications';

import type { LinkSource } from '@/services/surface-services';

import type { NotificationsLibrary } from './notifications-library';

/** The part of React Native's `Linking` that reports taps on widgets and Live Activities. */
export interface LinkingLibrary {
  getInitialURL: () => Promise<string | null | undefined>;
  addEventListener: (
    type: 'url',
    listener: (event: { url: string }) => void,
  ) => { remove: () => void };
}

export function createLinkSource(
  notifications: NotificationsLibrary,
  linking: LinkingLibrary,
): LinkSource {
  return {
    subscribeToLinks(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        const url = response?.notification.request.content.data?.url;
        if (typeof url === 'string') {
          // Otherwise the next subscriber would receive this tap again.
          notifications.clearLastNotificationResponse();
          listener(url);
        }
      }

      const subscriptions = [
        notifications.addNotificationResponseReceivedListener(handleResponse),
        linking.addEventListener('url', ({ url }) => listener(url)),
      ];
      handleResponse(notifications.getLastNotificationResponse());
      // Android can start a new activity, with a new launch URL, in a process that is still alive.
      linking.getInitialURL().then((url) => url && listener(url), console.warn);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
