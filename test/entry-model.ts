import type { EntryFilter, EntryQuery } from '@/database/database';
import type { TimeRange } from '@/domain/duration';
import { type Entry, isTimerEntry } from '@/domain/entry';
import type { Tombstone } from '@/domain/stored-record';

/** The contents of an entry collection as plain arrays, for comparison with the database. */
export interface EntryModel {
  /** Oldest first. */
  entries: Entry[];
  tombstones: Tombstone[];
}

export const EMPTY_MODEL: EntryModel = { entries: [], tombstones: [] };

export function compareById(first: { id: string }, second: { id: string }): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

function compareByStart(first: Pick<Entry, 'id' | 'startAt'>, second: typeof first): number {
  return first.startAt - second.startAt || compareById(first, second);
}

export function applyWrite(
  model: EntryModel,
  records: Entry[],
  tombstones: Tombstone[],
): EntryModel {
  const items = [...model.entries, ...model.tombstones, ...tombstones, ...records];
  const latestItems = [...new Map(items.map((item) => [item.id, item])).values()];
  return {
    entries: latestItems.filter((item) => 'type' in item).sort(compareByStart),
    tombstones: latestItems.filter((item) => 'deletedAt' in item).sort(compareById),
  };
}

export function filterEntries(entries: readonly Entry[], filter: EntryFilter): Entry[] {
  return entries
    .filter(({ type }) => filter.types?.includes(type) ?? true)
    .filter(({ childId }) => filter.childIds?.includes(childId) ?? true);
}

export function queryEntries(entries: readonly Entry[], query: EntryQuery): Entry[] {
  const { startFrom = -Infinity, startBefore = Infinity, after, limit } = query;
  const direction = query.order === 'oldest-first' ? 1 : -1;
  return filterEntries(entries, query)
    .filter(({ startAt }) => startAt >= startFrom && startAt < startBefore)
    .filter((entry) => !after || direction * compareByStart(entry, after) > 0)
    .sort((first, second) => direction * compareByStart(first, second))
    .slice(0, limit);
}

export function filterOverlapping(entries: readonly Entry[], range: TimeRange): Entry[] {
  return entries.filter((entry) => {
    const runsIntoRange = isTimerEntry(entry) && (entry.endAt ?? Infinity) > range.startAt;
    return entry.startAt < range.endAt && (entry.startAt >= range.startAt || runsIntoRange);
  });
}
