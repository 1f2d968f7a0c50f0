import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { ReminderSchedule } from '@/domain/surfaces/reminder-schedule';
import type { WidgetTimelineEntry } from '@/domain/surfaces/widget-timeline';

/** `requestable`: the system can still ask. `denied`: only the phone's settings can change it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationAccess {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt if it can, and resolves to the resulting permission. */
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. Null where reminders are always punctual. */
  openAlarmSettings: (() => Promise<void>) | null;
}

/** Each function replaces what an earlier call, also by an earlier process, has delivered. */
export interface SurfacePresenter {
  showTimers: (timers: readonly OngoingTimer[]) => Promise<void>;
  showWidgetTimeline: (timeline: readonly WidgetTimelineEntry[]) => Promise<void>;
  scheduleReminders: (schedule: ReminderSchedule) => Promise<void>;
}

export interface LinkSource {
  /**
   * Calls `listener` with the URL of each tapped notification, widget or Live Activity, including
   * the one that launched the app. Returns the function that unsubscribes it.
   */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}

export interface SurfaceServices {
  notificationAccess: NotificationAccess;
  surfacePresenter: SurfacePresenter;
  linkSource: LinkSource;
}
