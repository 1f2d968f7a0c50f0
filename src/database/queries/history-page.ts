import {
  addDays,
  type Day,
  getDay,
  getLocalDate,
  getStartOfDay,
  type IsoDate,
} from '@/domain/calendar';
import { getSleepRanges } from '@/domain/day-summary';
import type { TimeRange } from '@/domain/duration';
import type { EntryType } from '@/domain/entry';
import { INSTANT_RANGE } from '@/domain/entry-validation';
import { createHistoryDay, type HistoryDay, includesSleep } from '@/domain/history-day';

import type { Database, EntryFilter } from '../database';

/** A page ends with the day on which it reaches this many entries. */
const PAGE_ENTRY_COUNT = 50;
/** Bounds a page of a rare type, since each day's totals need all of that day's entries. */
const MAXIMUM_PAGE_DAY_COUNT = 7;

export interface HistoryScope {
  /** The child whose entries are listed with the parent's, or null for the parent's only. */
  childId: string | null;
  /** Null lists every type. */
  type: EntryType | null;
  timeZone: string;
}

export interface HistoryPageQuery extends HistoryScope {
  now: number;
  /** The newest date that the page may hold. Null starts at the newest day with entries. */
  lastDate: IsoDate | null;
}

export interface HistoryPage {
  /** Whole days, newest first. Days with nothing to list are skipped. */
  days: HistoryDay[];
  /** The nearest date before the page that has something to list. */
  olderDate: IsoDate | null;
  /** The nearest date after the page that has something to list. */
  newerDate: IsoDate | null;
}

type ScopeAtInstant = HistoryScope & { now: number };

function getOwnerFilter({ childId }: HistoryScope): EntryFilter {
  return { childIds: childId === null ? [null] : [childId, null] };
}

function getEntryFilter(scope: HistoryScope): EntryFilter {
  return { ...getOwnerFilter(scope), types: scope.type === null ? undefined : [scope.type] };
}

async function findListedSleepRanges(
  database: Database,
  scope: ScopeAtInstant,
  range: TimeRange,
): Promise<TimeRange[]> {
  if (scope.childId === null || !includesSleep(scope.type) || range.endAt <= range.startAt) {
    return [];
  }
  const filter = { childIds: [scope.childId], types: ['sleep' as const] };
  return getSleepRanges(await database.entries.findOverlapping(range, filter), range, scope.now);
}

/** Returns the latest date before the day boundary `startBefore` that has something to list. */
async function findOlderDate(
  database: Database,
  scope: ScopeAtInstant,
  startBefore: number,
): Promise<IsoDate | null> {
  const [entry] = await database.entries.find({
    ...getEntryFilter(scope),
    startBefore,
    order: 'newest-first',
    limit: 1,
  });
  if (!entry) {
    return null;
  }
  const day = getDay(getLocalDate(entry.startAt, scope.timeZone), scope.timeZone);
  // No entry starts in this range, but a sleep can run into it.
  const range = { startAt: day.endAt, endAt: startBefore };
  const lastSleepRange = (await findListedSleepRanges(database, scope, range)).at(-1);
  return lastSleepRange ? getLocalDate(lastSleepRange.endAt - 1, scope.timeZone) : day.date;
}

/** Returns the earliest date after `date` that has something to list. */
async function findNewerDate(
  database: Database,
  scope: ScopeAtInstant,
  date: IsoDate,
): Promise<IsoDate | null> {
  const nextDay = getDay(addDays(date, 1), scope.timeZone);
  if ((await findListedSleepRanges(database, scope, nextDay)).length > 0) {
    return nextDay.date;
  }
  const [entry] = await database.entries.find({
    ...getEntryFilter(scope),
    startFrom: nextDay.startAt,
    order: 'oldest-first',
    limit: 1,
  });
  return entry ? getLocalDate(entry.startAt, scope.timeZone) : null;
}

/** Reads one page of days, starting at `firstDate` and following `findNextDate`. */
async function readDays(
  database: Database,
  scope: ScopeAtInstant,
  firstDate: IsoDate | null,
  findNextDate: (day: Day) => Promise<IsoDate | null>,
): Promise<{ days: HistoryDay[]; nextDate: IsoDate | null }> {
  const days: HistoryDay[] = [];
  let entryCount = 0;
  let date = firstDate;
  while (date !== null && entryCount < PAGE_ENTRY_COUNT && days.length < MAXIMUM_PAGE_DAY_COUNT) {
    const day = getDay(date, scope.timeZone);
    const entries = await database.entries.findOverlapping(day, getOwnerFilter(scope));
    const historyDay = createHistoryDay(entries, day, scope.type, scope.now);
    days.push(historyDay);
    entryCount += historyDay.entries.length;
    date = await findNextDate(day);
  }
  return { days, nextDate: date };
}

/** Returns the page that ends on `query.lastDate`. Its cost is independent of the history's size. */
export async function readHistoryPage(
  database: Database,
  query: HistoryPageQuery,
): Promise<HistoryPage> {
  const { lastDate, timeZone } = query;
  const startBefore =
    lastDate === null ? INSTANT_RANGE.maximum : getStartOfDay(addDays(lastDate, 1), timeZone);
  const newestDate = await findOlderDate(database, query, startBefore);
  const { days, nextDate } = await readDays(database, query, newestDate, (day) =>
    findOlderDate(database, query, day.startAt),
  );
  const newerDate = lastDate === null ? null : await findNewerDate(database, query, lastDate);
  return { days, olderDate: nextDate, newerDate };
}

/** Returns the page that begins on `firstDate`, for paging toward today. */
export async function readNewerHistoryPage(
  database: Database,
  scope: ScopeAtInstant,
  firstDate: IsoDate,
): Promise<HistoryPage> {
  const oldestDate = await findNewerDate(database, scope, addDays(firstDate, -1));
  const { days, nextDate } = await readDays(database, scope, oldestDate, (day) =>
    findNewerDate(database, scope, day.date),
  );
  const olderDate = await findOlderDate(database, scope, getStartOfDay(firstDate, scope.timeZone));
  return { days: days.reverse(), olderDate, newerDate: nextDate };
}
