import { isInRange, type TimeRange } from './duration';
import { type Entry, getEffectiveEndAt } from './entry';
import { getNursingSeconds } from './nursing-sides';

export interface DaySummary {
  feedCount: number;
  nursingSeconds: number;
  bottleMl: number;
  pumpMl: number;
  sleepMs: number;
  diaperCount: number;
  wetCount: number;
  dirtyCount: number;
}

/** Returns the sleeps in `entries` clipped to `range`, oldest first, with overlaps merged. */
export function getSleepRanges(
  entries: readonly Entry[],
  range: TimeRange,
  now: number,
): TimeRange[] {
  const clippedRanges = entries
    .filter((entry) => entry.type === 'sleep')
    .map((sleep) => ({
      startAt: Math.max(sleep.startAt, range.startAt),
      endAt: Math.min(getEffectiveEndAt(sleep, now), range.endAt),
    }))
    .filter(({ startAt, endAt }) => endAt > startAt)
    .sort((first, second) => first.startAt - second.startAt);

  const mergedRanges: TimeRange[] = [];
  for (const clippedRange of clippedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && clippedRange.startAt <= previousRange.endAt) {
      previousRange.endAt = Math.max(previousRange.endAt, clippedRange.endAt);
    } else {
      mergedRanges.push(clippedRange);
    }
  }
  return mergedRanges;
}

/**
 * Returns the totals of `day` for one child's `entries`, which may extend beyond the day. Sleep is
 * split at the day's boundaries; every other entry belongs to the day on which it starts.
 */
export function summarizeDay(entries: readonly Entry[], day: TimeRange, now: number): DaySummary {
  const summary: DaySummary = {
    feedCount: 0,
    nursingSeconds: 0,
    bottleMl: 0,
    pumpMl: 0,
    sleepMs: 0,
    diaperCount: 0,
    wetCount: 0,
    dirtyCount: 0,
  };
  for (const { startAt, endAt } of getSleepRanges(entries, day, now)) {
    summary.sleepMs += endAt - startAt;
  }
  for (const entry of entries.filter(({ startAt }) => isInRange(startAt, day))) {
    switch (entry.type) {
      case 'nursing':
        summary.feedCount += 1;
        summary.nursingSeconds += getNursingSeconds(entry, now);
        break;
      case 'bottle':
        summary.feedCount += 1;
        summary.bottleMl += entry.amountMl ?? 0;
        break;
      case 'pump':
        summary.pumpMl += entry.totalMl ?? 0;
        break;
      case 'diaper':
        summary.diaperCount += 1;
        summary.wetCount += entry.kind === 'dirty' ? 0 : 1;
        summary.dirtyCount += entry.kind === 'wet' ? 0 : 1;
        break;
    }
  }
  return summary;
}
