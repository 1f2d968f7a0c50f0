import { getSleepRanges } from '../day-summary';
import { isInRange, type TimeRange } from '../duration';
import { type Entry, isOpenTimer } from '../entry';

const UNBOUNDED_RANGE: TimeRange = { startAt: -Infinity, endAt: Infinity };

/**
 * Returns the longest stretch of completed sleep that ended in `period`, or null. A stretch is not
 * split at midnight, and sleeps that overlap or touch form one stretch.
 */
export function findLongestSleep(
  entries: readonly Entry[],
  period: TimeRange,
  now: number,
): TimeRange | null {
  const completedEntries = entries.filter((entry) => !isOpenTimer(entry));
  const stretches = getSleepRanges(completedEntries, UNBOUNDED_RANGE, now)
    // `endAt` is exclusive, so the last millisecond of a stretch decides its period.
    .filter(({ endAt }) => isInRange(endAt - 1, period))
    .sort((first, second) => second.endAt - second.startAt - (first.endAt - first.startAt));
  return stretches[0] ?? null;
}
