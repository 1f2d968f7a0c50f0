import { DateTime } from 'luxon';

import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE, type TimeRange } from './duration';
import { getZone } from './time-zone';

/** A calendar date in `YYYY-MM-DD` form. String order equals chronological order. */
export type IsoDate = string;

/** One local calendar day. It lasts 23 or 25 hours at a daylight saving transition. */
export interface Day extends TimeRange {
  date: IsoDate;
}

function formatUtcDate(instant: number): IsoDate {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && DateTime.fromISO(text, { zone: 'utc' }).isValid;
}

export function getLocalDate(instant: number, timeZone: string): IsoDate {
  return formatUtcDate(instant + getZone(timeZone).offset(instant) * MS_PER_MINUTE);
}

export function isSameLocalDate(
  firstInstant: number,
  secondInstant: number,
  timeZone: string,
): boolean {
  return getLocalDate(firstInstant, timeZone) === getLocalDate(secondInstant, timeZone);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative when reversed. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getStartOfDay(date: IsoDate, timeZone: string): number {
  const midnight = DateTime.fromISO(date, { zone: getZone(timeZone) });
  // Midnight occurs twice where daylight saving time ends at 01:00.
  return Math.min(...midnight.getPossibleOffsets().map((dateTime) => dateTime.toMillis()));
}

export function getDay(date: IsoDate, timeZone: string): Day {
  return {
    date,
    startAt: getStartOfDay(date, timeZone),
    endAt: getStartOfDay(addDays(date, 1), timeZone),
  };
}

/** Returns `dayCount` consecutive days, oldest first, of which the last is `lastDate`. */
export function getDaysEndingOn(lastDate: IsoDate, dayCount: number, timeZone: string): Day[] {
  return Array.from({ length: dayCount }, (_, index) =>
    getDay(addDays(lastDate, index + 1 - dayCount), timeZone),
  );
}

/** Returns the instant at which the wall clock in `timeZone` reads `minuteOfDay` on `date`. */
export function getWallClockInstant(date: IsoDate, minuteOfDay: number, timeZone: string): number {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return DateTime.fromISO(date, { zone: getZone(timeZone) })
    .set({ hour, minute })
    .toMillis();
}

export function getMinuteOfDay(instant: number, timeZone: string): number {
  const { hour, minute } = DateTime.fromMillis(instant, { zone: getZone(timeZone) });
  return hour * MINUTES_PER_HOUR + minute;
}
