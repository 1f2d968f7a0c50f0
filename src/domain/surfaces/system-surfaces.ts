import type { AppData } from '../app-data';
import { getLocalDate } from '../calendar';
import type { Formatter } from '../format/formatter';
import { deriveOngoingTimers, type OngoingTimer } from './ongoing-timers';
import { deriveReminderSchedule, type ReminderSchedule } from './reminder-schedule';
import {
  deriveWidgetTimeline,
  EMPTY_WIDGET_CONTENT,
  type WidgetTimelineEntry,
} from './widget-timeline';

/** Everything that the operating system shows for the app while the app is not in front. */
export interface SystemSurfaces {
  timers: OngoingTimer[];
  widgetTimeline: WidgetTimelineEntry[];
  reminders: ReminderSchedule;
}

/**
 * Derives every surface from the current data alone, so an edit, a deletion, an import and a
 * relaunch need no handling of their own. Recent medicine doses are part of `data.activities`.
 */
export function deriveSystemSurfaces(
  data: AppData,
  formatter: Formatter,
  now: number,
): SystemSurfaces {
  const { profile } = data;
  if (profile === null) {
    return {
      timers: [],
      widgetTimeline: [{ startAt: 0, content: EMPTY_WIDGET_CONTENT }],
      reminders: { upcoming: [], dueIds: [] },
    };
  }
  const today = getLocalDate(now, formatter.timeZone);
  return {
    timers: profile.areNotificationsEnabled ? deriveOngoingTimers(data, formatter, today) : [],
    widgetTimeline: deriveWidgetTimeline(data, profile, formatter, today),
    reminders: deriveReminderSchedule(data, profile, formatter, now),
  };
}
