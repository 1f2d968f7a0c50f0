import { countDaysBetween, getLocalDate, type IsoDate, isSameLocalDate } from '../calendar';
import type { LocaleSettings } from '../locale-settings';

const DATE_STYLE_OPTIONS = {
  /** "Mon" */
  weekday: { weekday: 'short' },
  /** "Apr 2" */
  short: { month: 'short', day: 'numeric' },
  /** "Fri, Apr 2" */
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Apr 2, 2027" */
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** "April 2" */
  long: { month: 'long', day: 'numeric' },
  /** "April 2, 2027" */
  longWithYear: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLE_OPTIONS;

export interface DateFormatter {
  timeZone: string;
  /** "2:05 PM" or "14:05" */
  formatTime: (instant: number) => string;
  /** "2 PM" or "14:00" */
  formatHour: (instant: number) => string;
  formatDate: (date: IsoDate, style: DateStyle) => string;
  /** "Today", "Yesterday", "Fri, Apr 2" or, in another year, "Apr 2, 2026" */
  formatRelativeDate: (date: IsoDate, now: number) => string;
  /** "Today, 2:05 PM" */
  formatDateTime: (instant: number, now: number) => string;
  /** "2:05 PM" today, and `formatDateTime` on another day. */
  formatRecentTime: (instant: number, now: number) => string;
  /** "Apr 2, 2:05 PM", for text that is read on a later day. */
  formatDatedTime: (instant: number) => string;
}

export function createDateFormatter(settings: LocaleSettings): DateFormatter {
  const { languageTag, timeZone, uses24HourClock } = settings;
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is created once, on first use.
  const formatsByName = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(name: string, options: Intl.DateTimeFormatOptions, instant: number) {
    const format = formatsByName.get(name) ?? new Intl.DateTimeFormat(languageTag, options);
    formatsByName.set(name, format);
    // The bundled fonts have no glyph for U+202F, which ICU puts before "AM" and "PM".
    return format.format(instant).replace(/\u202f/g, ' ');
  }

  function formatTime(instant: number): string {
    const options = { timeZone, hourCycle, hour: 'numeric', minute: '2-digit' } as const;
    return formatInstant('time', options, instant);
  }

  function formatHour(instant: number): string {
    return uses24HourClock
      ? formatTime(instant)
      : formatInstant('hour', { timeZone, hourCycle, hour: 'numeric' }, instant);
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    const options = { ...DATE_STYLE_OPTIONS[style], timeZone: 'UTC' };
    return formatInstant(style, options, Date.parse(date));
  }

  function formatRelativeDate(date: IsoDate, now: number): string {
    const today = getLocalDate(now, timeZone);
    const daysAgo = countDaysBetween(date, today);
    if (daysAgo === 0) {
      return 'Today';
    }
    if (daysAgo === 1) {
      return 'Yesterday';
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'shortWithWeekday' : 'shortWithYear');
  }

  function formatDateTime(instant: number, now: number): string {
    return `${formatRelativeDate(getLocalDate(instant, timeZone), now)}, ${formatTime(instant)}`;
  }

  function formatRecentTime(instant: number, now: number): string {
    return isSameLocalDate(instant, now, timeZone)
      ? formatTime(instant)
      : formatDateTime(instant, now);
  }

  function formatDatedTime(instant: number): string {
    return `${formatDate(getLocalDate(instant, timeZone), 'short')}, ${formatTime(instant)}`;
  }

  return {
    timeZone,
    formatTime,
    formatHour,
    formatDate,
    formatRelativeDate,
    formatDateTime,
    formatRecentTime,
    formatDatedTime,
  };
}
