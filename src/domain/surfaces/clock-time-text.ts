import { countDaysBetween, getLocalDate, type IsoDate } from '../calendar';
import { DAYS_PER_WEEK } from '../duration';
import type { DateFormatter } from '../format/date-formatter';

/**
 * Returns `instant` as it reads on `displayDate`: "2:05 PM" on the same day, "Mon 2:05 PM" on the
 * six days after it, and "Jan 11" on any other day.
 */
export function formatClockTime(
  instant: number,
  displayDate: IsoDate,
  formatter: DateFormatter,
): string {
  const date = getLocalDate(instant, formatter.timeZone);
  const elapsedDayCount = countDaysBetween(date, displayDate);
  if (elapsedDayCount === 0) {
    return formatter.formatTime(instant);
  }
  if (elapsedDayCount > 0 && elapsedDayCount < DAYS_PER_WEEK) {
    return `${formatter.formatDate(date, 'weekday')} ${formatter.formatTime(instant)}`;
  }
  return formatter.formatDate(date, 'short');
}
