import type { NotificationPermissionsStatus } from 'expo-notifications';
import type { Linking } from 'react-native';

import type { NotificationAccess, NotificationPermission } from '@/services/surface-services';

import { createChannels, type NotificationsLibrary } from './notifications-library';

/** Android 12, the first version that delays the alarms of an app without the exact-alarm setting. */
const EXACT_ALARM_API_LEVEL = 31;

/** Android reports the status `denied` before its first prompt, so `status` is not usable. */
function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'requestable' : 'denied';
}

/** `androidApiLevel` is null on iOS. */
export function createNotificationAccess(
  library: NotificationsLibrary,
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>,
  androidApiLevel: number | null,
): NotificationAccess {
  const hasAlarmSettings = androidApiLevel !== null && androidApiLevel >= EXACT_ALARM_API_LEVEL;
  return {
    getPermission: async () => toPermission(await library.getPermissionsAsync()),
    async requestPermission() {
      await createChannels(library);
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await library.requestPermissionsAsync(request));
    },
    openSettings: () => linking.openSettings(),
    openAlarmSettings: hasAlarmSettings
      ? () => linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
