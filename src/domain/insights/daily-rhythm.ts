import type { Day, IsoDate } from '../calendar';
import { getSleepRanges } from '../day-summary';
import { isInRange, MS_PER_DAY, MS_PER_MINUTE, type TimeRange } from '../duration';
import { type Entry, type Feed, isFeed } from '../entry';
import { getZone } from '../time-zone';

/** A position is a wall-clock time as a fraction of 24 hours: 0.25 is 06:00 on every day. */
export interface SleepSpan extends TimeRange {
  startPosition: number;
  endPosition: number;
}

export interface RhythmDay {
  date: IsoDate;
  sleeps: SleepSpan[];
  feeds: { type: Feed['type']; startAt: number; position: number }[];
}

function getClockPosition(instant: number, date: IsoDate, timeZone: string): number {
  const wallClockMs = instant + getZone(timeZone).offset(instant) * MS_PER_MINUTE;
  return (wallClockMs - Date.parse(date)) / MS_PER_DAY;
}

function getSleepSpan(range: TimeRange, day: Day, timeZone: string): SleepSpan {
  const startPosition = getClockPosition(range.startAt, day.date, timeZone);
  const endPosition =
    range.endAt === day.endAt ? 1 : getClockPosition(range.endAt, day.date, timeZone);
  if (endPosition > startPosition) {
    return { ...range, startPosition, endPosition };
  }
  // The clocks went back during this sleep, so its end reads no later than its start.
  const durationFraction = (range.endAt - range.startAt) / MS_PER_DAY;
  return { ...range, startPosition, endPosition: Math.min(1, startPosition + durationFraction) };
}

/** Returns the sleeps and feeds of `day` by wall-clock time, so that rows of any length align. */
export function getRhythmDay(
  entries: readonly Entry[],
  day: Day,
  now: number,
  timeZone: string,
): RhythmDay {
  const feeds = entries.filter(isFeed).filter(({ startAt }) => isInRange(startAt, day));
  return {
    date: day.date,
    sleeps: getSleepRanges(entries, day, now).map((range) => getSleepSpan(range, day, timeZone)),
    feeds: feeds.map(({ type, startAt }) => ({
      type,
      startAt,
      position: getClockPosition(startAt, day.date, timeZone),
    })),
  };
}
