export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** A half-open interval: `startAt` is included and `endAt` is excluded. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** Returns `endAt - startAt`, or 0 when the clock has moved backward past `startAt`. */
export function getElapsedMs(startAt: number, endAt: number): number {
  return Math.max(0, endAt - startAt);
}

export function isInRange(instant: number, range: TimeRange): boolean {
  return instant >= range.startAt && instant < range.endAt;
}
