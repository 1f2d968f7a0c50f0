import { addDays, type Day, getDay, getDaysEndingOn, type IsoDate } from '../calendar';
import type { Child } from '../child';
import { type DaySummary, summarizeDay } from '../day-summary';
import { isInRange, type TimeRange } from '../duration';
import {
  type Entry,
  filterByType,
  type GrowthMeasurement,
  isFeed,
  type MedicineDose,
  type TemperatureReading,
} from '../entry';
import { findBirthPoint, getGrowthPoints, type GrowthPoint } from './growth';

export const REPORT_DAY_COUNTS = [7, 14] as const;
export type ReportDayCount = (typeof REPORT_DAY_COUNTS)[number];

export interface ReportRequest {
  child: Child;
  dayCount: ReportDayCount;
  today: IsoDate;
  now: number;
  timeZone: string;
}

export interface ReportDay extends DaySummary {
  date: IsoDate;
  longestFeedGapMs: number | null;
}

/** Every list is oldest first. */
export interface Report {
  child: Child;
  createdAt: number;
  /** The period up to and including today, without empty days before the birth. */
  days: ReportDay[];
  birthWeight: GrowthPoint | null;
  /** The weights of the period or, when it has none, the latest weight. */
  weights: GrowthPoint[];
  medicineDoses: MedicineDose[];
  temperatures: TemperatureReading[];
}

function getPeriod({ dayCount, today, timeZone }: ReportRequest, extraDayCount = 0): TimeRange {
  return {
    startAt: getDay(addDays(today, 1 - dayCount - extraDayCount), timeZone).startAt,
    endAt: getDay(today, timeZone).endAt,
  };
}

/** Returns the range of entries that `createReport` needs: the first gap starts a day earlier. */
export function getReportEntryRange(request: ReportRequest): TimeRange {
  return getPeriod(request, 1);
}

/**
 * Returns the longest start-to-start interval that ends on `day`. An interval that spans a whole
 * day without feeds is left out, since that day was not logged.
 */
function getLongestFeedGapMs(
  feedStarts: readonly number[],
  day: Day,
  timeZone: string,
): number | null {
  const previousDayStartAt = getDay(addDays(day.date, -1), timeZone).startAt;
  const gapsMs = feedStarts.flatMap((startAt, index) => {
    const previousStartAt = feedStarts[index - 1] ?? -Infinity;
    return isInRange(startAt, day) && previousStartAt >= previousDayStartAt
      ? [startAt - previousStartAt]
      : [];
  });
  return gapsMs.length > 0 ? Math.max(...gapsMs) : null;
}

function hasLoggedValues({ feedCount, diaperCount, sleepMs }: DaySummary): boolean {
  return feedCount + diaperCount + sleepMs > 0;
}

/** `entries` and `measurements` are the child's, oldest first; `measurements` are all of them. */
export function createReport(
  request: ReportRequest,
  entries: readonly Entry[],
  measurements: readonly GrowthMeasurement[],
): Report {
  const { child, dayCount, today, now, timeZone } = request;
  const period = getPeriod(request);
  const periodEntries = entries.filter(({ startAt }) => isInRange(startAt, period));
  const feedStarts = entries.filter(isFeed).map(({ startAt }) => startAt);
  const days = getDaysEndingOn(today, dayCount, timeZone).map((day) => ({
    ...summarizeDay(entries, day, now),
    date: day.date,
    longestFeedGapMs: getLongestFeedGapMs(feedStarts, day, timeZone),
  }));
  const allWeights = getGrowthPoints(measurements, 'weightGrams');
  const periodWeights = allWeights.filter(({ entry }) => isInRange(entry.startAt, period));
  return {
    child,
    createdAt: now,
    days: days.filter(
      (day) => day.date >= child.birthDate || day.date === today || hasLoggedValues(day),
    ),
    birthWeight: findBirthPoint(allWeights, child, timeZone),
    weights: periodWeights.length > 0 ? periodWeights : allWeights.slice(-1),
    medicineDoses: filterByType(periodEntries, 'medicine'),
    temperatures: filterByType(periodEntries, 'temperature'),
  };
}
