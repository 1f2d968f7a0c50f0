import { mkdir } from '@dr.pogodin/react-native-fs';
import { Directory } from 'expo-file-system';
import { createLiveActivity, createWidget, widgetsDirectory } from 'expo-widgets';

import type { SurfacePresenter } from '@/services/surface-services';

import { renderHomeScreenWidget } from './ios/home-screen-widget-layout';
import { createLiveActivityPresenter } from './ios/live-activity-presenter';
import { renderLockScreenWidget } from './ios/lock-screen-widget-layout';
import { renderTimerActivity } from './ios/timer-activity-layout';
import { createIosWidgetPresenter } from './ios/widget-presenter';
import type { NotificationPresenter } from './notification-presenter';
import {
  HOME_SCREEN_WIDGET_NAME,
  LOCK_SCREEN_WIDGET_NAME,
  TIMER_ACTIVITY_NAME,
} from './widget-names';

/** expo-widgets stores timelines in the App Group's defaults, which iCloud would back up. */
function excludeAppGroupFromBackup(): Promise<void> {
  const appGroupDirectory = new Directory(widgetsDirectory).parentDirectory;
  const { uri } = new Directory(appGroupDirectory, 'Library', 'Preferences');
  return mkdir(decodeURIComponent(new URL(uri).pathname), { NSURLIsExcludedFromBackupKey: true });
}

/** The iOS presenter. It is a separate file because its SwiftUI imports exist only on iOS. */
export function createNativePresenter(notifications: NotificationPresenter): SurfacePresenter {
  const widgets = [
    createWidget(HOME_SCREEN_WIDGET_NAME, renderHomeScreenWidget),
    createWidget(LOCK_SCREEN_WIDGET_NAME, renderLockScreenWidget),
  ];
  const activityFactory = createLiveActivity(TIMER_ACTIVITY_NAME, renderTimerActivity);
  return {
    showTimers: createLiveActivityPresenter(activityFactory, notifications.showTimers),
    showWidgetTimeline: createIosWidgetPresenter(widgets, excludeAppGroupFromBackup),
    scheduleReminders: notifications.scheduleReminders,
  };
}
