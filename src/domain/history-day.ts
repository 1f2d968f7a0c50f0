import { type Day, getLocalDate, type IsoDate } from './calendar';
import { type DaySummary, summarizeDay } from './day-summary';
import { isInRange, MS_PER_SECOND } from './duration';
import { type Entry, type EntryType, filterByType, getEffectiveEndAt, type Sleep } from './entry';
import { formatCount } from './format/count-text';
import { formatDuration } from './format/duration-text';
import { joinTextParts } from './format/entry-text';
import type { Formatter } from './format/formatter';

export interface HistoryDay {
  date: IsoDate;
  /** The entries of the listed type that start on this day, newest first. */
  entries: Entry[];
  /** When `entries` is empty, the sleep from an earlier day that accounts for `summary.sleepMs`. */
  continuedSleep: Sleep | null;
  /** The totals of every type, whichever type is listed. */
  summary: DaySummary;
  contractionCount: number;
}

export function includesSleep(listedType: EntryType | null): boolean {
  return listedType === null || listedType === 'sleep';
}

/** `overlappingEntries` must hold, oldest first, every entry that starts on `day` or runs into it. */
export function createHistoryDay(
  overlappingEntries: readonly Entry[],
  day: Day,
  listedType: EntryType | null,
  now: number,
): HistoryDay {
  const startedEntries = overlappingEntries.filter(({ startAt }) => isInRange(startAt, day));
  const entries = startedEntries.filter(({ type }) => listedType === null || type === listedType);
  const [lastEndingSleep] = filterByType(overlappingEntries, 'sleep').sort(
    (first, second) => getEffectiveEndAt(second, now) - getEffectiveEndAt(first, now),
  );
  const listsContinuedSleep = entries.length === 0 && includesSleep(listedType);
  return {
    date: day.date,
    entries: entries.reverse(),
    continuedSleep: listsContinuedSleep ? (lastEndingSleep ?? null) : null,
    summary: summarizeDay(overlappingEntries, day, now),
    contractionCount: filterByType(startedEntries, 'contraction').length,
  };
}

function hasChildTotals({ summary }: HistoryDay): boolean {
  return summary.feedCount > 0 || summary.sleepMs > 0 || summary.diaperCount > 0;
}

function describePumpTotal({ summary }: HistoryDay, formatter: Formatter): string | null {
  return summary.pumpMl > 0 ? `${formatter.formatVolume(summary.pumpMl)} pumped` : null;
}

function describeContractionCount({ contractionCount }: HistoryDay): string | null {
  return contractionCount > 0 ? formatCount(contractionCount, 'contraction') : null;
}

/**
 * Returns the child's nonzero totals, such as "6 feeds · 9 h 20 min · 6 diapers", or the parent's
 * on a day without any.
 */
export function describeDayTotals(day: HistoryDay, formatter: Formatter): string {
  if (!hasChildTotals(day)) {
    return joinTextParts([describeContractionCount(day), describePumpTotal(day, formatter)]);
  }
  const { feedCount, sleepMs, diaperCount } = day.summary;
  if (feedCount === 0 && diaperCount === 0) {
    return `${formatDuration(sleepMs)} asleep`;
  }
  return joinTextParts([
    feedCount > 0 ? formatCount(feedCount, 'feed') : null,
    sleepMs > 0 ? formatDuration(sleepMs) : null,
    diaperCount > 0 ? formatCount(diaperCount, 'diaper') : null,
  ]);
}

/** Returns the day's total for `listedType` where `describeDayTotals` does not include it. */
export function describeTypeTotal(
  day: HistoryDay,
  listedType: EntryType | null,
  formatter: Formatter,
): string | null {
  const { nursingSeconds, bottleMl, wetCount, dirtyCount } = day.summary;
  switch (listedType) {
    case 'nursing':
      return `${formatDuration(nursingSeconds * MS_PER_SECOND)} nursing`;
    case 'bottle':
      return `${formatter.formatVolume(bottleMl)} by bottle`;
    case 'pump':
      return hasChildTotals(day) ? describePumpTotal(day, formatter) : null;
    case 'diaper':
      return `${wetCount} wet · ${dirtyCount} dirty`;
    case 'contraction':
      return hasChildTotals(day) ? describeContractionCount(day) : null;
    default:
      return null;
  }
}

/** Returns "Continued from Jan 9 · until 6:15 AM". The end is named only on the day it falls on. */
export function describeContinuedSleep(sleep: Sleep, date: IsoDate, formatter: Formatter): string {
  const { timeZone, formatDate, formatTime } = formatter;
  const { startAt, endAt } = sleep;
  const endsOnDate = endAt !== null && getLocalDate(endAt, timeZone) === date;
  return joinTextParts([
    `Continued from ${formatDate(getLocalDate(startAt, timeZone), 'short')}`,
    endsOnDate ? `until ${formatTime(endAt)}` : null,
  ]);
}
