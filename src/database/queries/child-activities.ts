import type { Child } from '@/domain/child';
import type { ChildActivity } from '@/domain/child-activity';
import { MS_PER_HOUR } from '@/domain/duration';
import {
  type Entry,
  type EntryOfType,
  type EntryType,
  type Feed,
  filterByType,
  isFeed,
  isOpenTimer,
  type PumpSession,
} from '@/domain/entry';

import type { Database } from '../database';
import { getCompletedSortKey } from '../entry-document';

const RECENT_DURATION_MS = 25 * MS_PER_HOUR;

/** One child's or the parent's entries that reach `startAt` or later, oldest first. */
interface RecentHistory {
  childId: string | null;
  startAt: number;
  entries: Entry[];
}

/** Equals `database.entries.findLastCompleted`, without a query when the result is in `recent`. */
async function findLastCompleted<Type extends EntryType>(
  database: Database,
  recent: RecentHistory,
  type: Type,
): Promise<EntryOfType<Type> | null> {
  let lastEntry: EntryOfType<Type> | null = null;
  // An entry that sorts before `recent.startAt` may be followed by one that is not in `recent`.
  let lastSortKey = recent.startAt;
  for (const entry of filterByType(recent.entries, type)) {
    const sortKey = getCompletedSortKey(entry);
    const winsTie = sortKey === lastSortKey && lastEntry !== null && entry.id > lastEntry.id;
    if (sortKey !== null && (sortKey > lastSortKey || winsTie)) {
      lastEntry = entry;
      lastSortKey = sortKey;
    }
  }
  return lastEntry ?? database.entries.findLastCompleted(type, recent.childId);
}

async function findLastFeed(database: Database, recent: RecentHistory): Promise<Feed | null> {
  const recentFeed = recent.entries.findLast(isFeed);
  if (recentFeed && recentFeed.startAt >= recent.startAt) {
    return recentFeed;
  }
  const feeds = await database.entries.find({
    types: ['nursing', 'bottle'],
    childIds: [recent.childId],
    order: 'newest-first',
    limit: 1,
  });
  return feeds.find(isFeed) ?? null;
}

async function readChildActivity(
  database: Database,
  recent: RecentHistory & { childId: string },
  lastPumpWithAmount: PumpSession | null,
): Promise<ChildActivity> {
  const openTimers = recent.entries.filter(isOpenTimer);
  return {
    childId: recent.childId,
    recentEntries: recent.entries,
    openNursing: filterByType(openTimers, 'nursing').at(-1) ?? null,
    openSleep: filterByType(openTimers, 'sleep').at(-1) ?? null,
    lastFeed: await findLastFeed(database, recent),
    lastCompletedNursing: await findLastCompleted(database, recent, 'nursing'),
    lastCompletedSleep: await findLastCompleted(database, recent, 'sleep'),
    lastDiaper: await findLastCompleted(database, recent, 'diaper'),
    lastBottleWithAmount: await findLastCompleted(database, recent, 'bottle'),
    lastPumpWithAmount,
  };
}

/** Returns one activity per child. Entries after `now` count, since the clock may have moved back. */
export async function readChildActivities(
  database: Database,
  children: readonly Child[],
  now: number,
): Promise<ChildActivity[]> {
  if (children.length === 0) {
    return [];
  }
  const startAt = now - RECENT_DURATION_MS;
  const entries = await database.entries.findRecent(startAt);
  function selectRecentHistory<ChildId extends string | null>(childId: ChildId) {
    return { childId, startAt, entries: entries.filter((entry) => entry.childId === childId) };
  }
  const lastPump = await findLastCompleted(database, selectRecentHistory(null), 'pump');
  return Promise.all(
    children.map(({ id }) => readChildActivity(database, selectRecentHistory(id), lastPump)),
  );
}
