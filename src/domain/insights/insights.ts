import {
  addDays,
  type Day,
  getDay,
  getDaysEndingOn,
  getLocalDate,
  type IsoDate,
} from '../calendar';
import type { TimeRange } from '../duration';
import { type Entry, getEffectiveEndAt, isTimerEntry } from '../entry';
import { getRhythmDay, type RhythmDay } from './daily-rhythm';
import { findLongestSleep } from './longest-sleep';
import { type DayMetrics, getAverage, getDayMetrics, type Metric } from './metrics';

export const PERIOD_DAY_COUNTS = [7, 30] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export interface InsightsOptions {
  dayCount: PeriodDayCount;
  birthDate: IsoDate;
  now: number;
  timeZone: string;
}

export interface Trend {
  /** Null when no day of the period counts toward an average. */
  average: number | null;
  previousAverage: number | null;
}

export interface Insights {
  /** Oldest first. The last item is today. */
  days: DayMetrics[];
  /** One item per item of `days`. */
  rhythm: RhythmDay[];
  trends: Record<Metric, Trend>;
  longestSleep: TimeRange | null;
}

function getPeriodRange(lastDate: IsoDate, dayCount: number, timeZone: string): TimeRange {
  return {
    startAt: getDay(addDays(lastDate, 1 - dayCount), timeZone).startAt,
    endAt: getDay(lastDate, timeZone).endAt,
  };
}

/** Returns the range whose entries `calculateInsights` needs: the period and the one before it. */
export function getInsightsRange({ dayCount, now, timeZone }: InsightsOptions): TimeRange {
  return getPeriodRange(getLocalDate(now, timeZone), 2 * dayCount, timeZone);
}

/** Returns each of `days` with the entries that touch it, so that a day's passes stay short. */
function groupEntriesByDay(entries: readonly Entry[], days: readonly Day[], now: number) {
  const groups = days.map((day) => ({ day, entries: [] as Entry[] }));
  for (const entry of entries) {
    const endAt = isTimerEntry(entry) ? getEffectiveEndAt(entry, now) : entry.startAt;
    for (const group of groups) {
      if (entry.startAt < group.day.endAt && endAt >= group.day.startAt) {
        group.entries.push(entry);
      }
    }
  }
  return groups;
}

/** `entries` holds one child's entries and the parent's pump sessions. */
export function calculateInsights(entries: readonly Entry[], options: InsightsOptions): Insights {
  const { dayCount, birthDate, now, timeZone } = options;
  const today = getLocalDate(now, timeZone);
  const groups = groupEntriesByDay(entries, getDaysEndingOn(today, 2 * dayCount, timeZone), now);
  const metricsOfBothPeriods = groups.map((group) => getDayMetrics(group.entries, group.day, now));
  const previousDays = metricsOfBothPeriods.slice(0, dayCount);
  const days = metricsOfBothPeriods.slice(dayCount);

  function isAveraged({ date }: DayMetrics): boolean {
    return date >= birthDate && date < today;
  }

  function getTrend(metric: Metric): Trend {
    return {
      average: getAverage(days.filter(isAveraged), metric),
      previousAverage: getAverage(previousDays.filter(isAveraged), metric),
    };
  }

  return {
    days,
    rhythm: groups
      .slice(dayCount)
      .map((group) => getRhythmDay(group.entries, group.day, now, timeZone)),
    trends: {
      sleepMs: getTrend('sleepMs'),
      feedCount: getTrend('feedCount'),
      diaperCount: getTrend('diaperCount'),
      bottleMl: getTrend('bottleMl'),
      pumpMl: getTrend('pumpMl'),
    },
    longestSleep: findLongestSleep(entries, getPeriodRange(today, dayCount, timeZone), now),
  };
}

export function hasData({ days }: Insights, metric: Metric): boolean {
  return days.some((day) => day[metric] !== null);
}
