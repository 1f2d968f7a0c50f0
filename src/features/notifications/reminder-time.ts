import { getWallClockInstant } from '@/domain/calendar';

/** No time zone skips an hour on this date, so every minute of the day exists. */
const REFERENCE_DATE = '2026-01-15';

/** Returns an instant that shows `minuteOfDay` in a time picker or formatter for `timeZone`. */
export function getDisplayInstant(minuteOfDay: number, timeZone: string): number {
  return getWallClockInstant(REFERENCE_DATE, minuteOfDay, timeZone);
}
