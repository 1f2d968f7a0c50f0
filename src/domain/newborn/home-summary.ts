import { type Day, getDay, getLocalDate } from '../calendar';
import type { ChildActivity } from '../child-activity';
import { type DaySummary, getSleepRanges, summarizeDay } from '../day-summary';
import { isInRange, MS_PER_DAY, type TimeRange } from '../duration';
import { type Feed, isFeed } from '../entry';

/** The sleeps and feeds of the 24 hours that end now. */
export interface Rhythm {
  range: TimeRange;
  /** Clipped to `range`, with overlaps merged. */
  sleepRanges: TimeRange[];
  feeds: Feed[];
}

export interface HomeSummary {
  today: DaySummary;
  rhythm: Rhythm;
}

let memoizedToday: { timeZone: string; day: Day } | null = null;

/** Memoized, because computing a day's boundaries takes longer than the rest of the summary. */
function getToday(now: number, timeZone: string): Day {
  if (memoizedToday?.timeZone !== timeZone || !isInRange(now, memoizedToday.day)) {
    memoizedToday = { timeZone, day: getDay(getLocalDate(now, timeZone), timeZone) };
  }
  return memoizedToday.day;
}

/** Returns whether Home has anything to summarize. */
export function hasEntries(activity: ChildActivity): boolean {
  const { recentEntries, lastFeed, lastCompletedSleep, lastDiaper, lastPumpWithAmount } = activity;
  const latestEntries = [lastFeed, lastCompletedSleep, lastDiaper, lastPumpWithAmount];
  return recentEntries.length > 0 || latestEntries.some((entry) => entry !== null);
}

/** Returns the figures of Home that depend on the current time. */
export function summarizeHome(activity: ChildActivity, now: number, timeZone: string): HomeSummary {
  const { recentEntries } = activity;
  const range = { startAt: now - MS_PER_DAY, endAt: now };
  return {
    today: summarizeDay(recentEntries, getToday(now, timeZone), now),
    rhythm: {
      range,
      sleepRanges: getSleepRanges(recentEntries, range, now),
      feeds: recentEntries
        .filter(isFeed)
        .filter(({ startAt }) => startAt >= range.startAt && startAt <= range.endAt),
    },
  };
}
