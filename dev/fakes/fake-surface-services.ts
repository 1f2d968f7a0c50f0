import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { ReminderSchedule } from '@/domain/surfaces/reminder-schedule';
import type { WidgetTimelineEntry } from '@/domain/surfaces/widget-timeline';
import type {
  LinkSource,
  NotificationAccess,
  NotificationPermission,
  SurfacePresenter,
  SurfaceServices,
} from '@/services/surface-services';

export interface FakeNotificationAccess extends NotificationAccess {
  permission: NotificationPermission;
  /** The permission after the system's prompt has been answered. */
  promptResult: NotificationPermission;
  openSettingsCount: number;
}

/** Holds the latest delivery of each kind. */
export interface FakeSurfacePresenter extends SurfacePresenter {
  timers: readonly OngoingTimer[];
  widgetTimeline: readonly WidgetTimelineEntry[];
  reminders: ReminderSchedule;
}

export interface FakeLinkSource extends LinkSource {
  /** Before the app has subscribed, `url` is held as the link that launched it. */
  emitLink: (url: string) => void;
}

export interface FakeSurfaceServices extends SurfaceServices {
  notificationAccess: FakeNotificationAccess;
  surfacePresenter: FakeSurfacePresenter;
  linkSource: FakeLinkSource;
}

function createFakeNotificationAccess(promptResult: NotificationPermission) {
  const access: FakeNotificationAccess = {
    permission: 'requestable',
    promptResult,
    openSettingsCount: 0,
    getPermission: async () => access.permission,
    async requestPermission() {
      if (access.permission === 'requestable') {
        access.permission = access.promptResult;
      }
      return access.permission;
    },
    async openSettings() {
      access.openSettingsCount += 1;
    },
    openAlarmSettings: null,
  };
  return access;
}

function createFakeSurfacePresenter() {
  const presenter: FakeSurfacePresenter = {
    timers: [],
    widgetTimeline: [],
    reminders: { upcoming: [], dueIds: [] },
    async showTimers(timers) {
      presenter.timers = timers;
    },
    async showWidgetTimeline(timeline) {
      presenter.widgetTimeline = timeline;
    },
    async scheduleReminders(schedule) {
      presenter.reminders = schedule;
    },
  };
  return presenter;
}

function createFakeLinkSource(): FakeLinkSource {
  const listeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  return {
    subscribeToLinks(listener) {
      listeners.add(listener);
      launchUrls.splice(0).forEach((url) => listener(url));
      return () => listeners.delete(listener);
    },
    emitLink(url) {
      if (listeners.size === 0) {
        launchUrls.push(url);
      }
      listeners.forEach((listener) => listener(url));
    },
  };
}

/** Returns in-memory services that use no native module. */
export function createFakeSurfaceServices(
  promptResult: NotificationPermission = 'granted',
): FakeSurfaceServices {
  return {
    notificationAccess: createFakeNotificationAccess(promptResult),
    surfacePresenter: createFakeSurfacePresenter(),
    linkSource: createFakeLinkSource(),
  };
}
