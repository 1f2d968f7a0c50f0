import type { IsoDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entry';
import type { HistoryDay } from '@/domain/history-day';

export interface EntryItem {
  kind: 'entry';
  key: string;
  entry: Entry;
  /** The day under which the entry is listed. */
  date: IsoDate;
  /** True for a sleep that is listed under a later day than the one on which it started. */
  isContinued: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryItem =
  { kind: 'top'; key: string } | { kind: 'day'; key: string; day: HistoryDay } | EntryItem;

function createDayItems(day: HistoryDay): HistoryItem[] {
  const isContinued = day.continuedSleep !== null;
  const entries = day.continuedSleep ? [day.continuedSleep] : day.entries;
  const entryItems = entries.map((entry, index): EntryItem => ({
    kind: 'entry',
    key: `${day.date}/${entry.id}`,
    entry,
    date: day.date,
    isContinued,
    isFirstOfDay: index === 0,
    isLastOfDay: index === entries.length - 1,
  }));
  return [{ kind: 'day', key: day.date, day }, ...entryItems];
}

/**
 * The list keeps its first visible item in place when items are inserted above it. The `top` item
 * is that item at the top of the newest day, so that a new day appears instead of staying hidden.
 */
export function createHistoryItems(
  days: readonly HistoryDay[],
  hasNewerDays: boolean,
): HistoryItem[] {
  const dayItems = days.flatMap(createDayItems);
  return hasNewerDays ? dayItems : [{ kind: 'top', key: 'top' }, ...dayItems];
}
