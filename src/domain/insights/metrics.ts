import type { Day, IsoDate } from '../calendar';
import { summarizeDay } from '../day-summary';
import { isInRange } from '../duration';
import { type Entry, filterByType } from '../entry';

export type Metric = 'sleepMs' | 'feedCount' | 'diaperCount' | 'bottleMl' | 'pumpMl';

/** A value is null, never zero, on a day that has no entry for its metric. */
export interface DayMetrics extends Record<Metric, number | null> {
  date: IsoDate;
  nursingCount: number;
  bottleCount: number;
  wetCount: number;
  dirtyCount: number;
}

/** `entries` may extend beyond `day`. A bottle or a pump session without an amount has no volume. */
export function getDayMetrics(entries: readonly Entry[], day: Day, now: number): DayMetrics {
  const summary = summarizeDay(entries, day, now);
  const startedEntries = entries.filter(({ startAt }) => isInRange(startAt, day));
  const bottles = filterByType(startedEntries, 'bottle');
  const hasBottleAmount = bottles.some(({ amountMl }) => amountMl !== null);
  const hasPumpAmount = filterByType(startedEntries, 'pump').some(
    ({ totalMl }) => totalMl !== null,
  );
  const hasSleep = summary.sleepMs > 0 || filterByType(startedEntries, 'sleep').length > 0;
  return {
    date: day.date,
    sleepMs: hasSleep ? summary.sleepMs : null,
    feedCount: summary.feedCount > 0 ? summary.feedCount : null,
    diaperCount: summary.diaperCount > 0 ? summary.diaperCount : null,
    bottleMl: hasBottleAmount ? summary.bottleMl : null,
    pumpMl: hasPumpAmount ? summary.pumpMl : null,
    nursingCount: summary.feedCount - bottles.length,
    bottleCount: bottles.length,
    wetCount: summary.wetCount,
    dirtyCount: summary.dirtyCount,
  };
}

/** Returns the mean of `metric` over the `days` that have a value, or null when none has. */
export function getAverage(days: readonly DayMetrics[], metric: Metric): number | null {
  const values = days.flatMap((day) => day[metric] ?? []);
  if (values.length === 0) {
    return null;
  }
  return values.reduce((total, value) => total + value, 0) / values.length;
}
