import type { Entry } from '@/domain/entry';

import { type EntryDocument, getLastAt } from './entry-document';
import type { CollectionContext, StorageInstance } from './record-collection';

type FindRecent = (startAt: number) => Promise<Entry[]>;

function compareByStart(first: Entry, second: Entry): number {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

/**
 * Memoizes `queryRecent` and keeps its result current from RxDB's change events, so that the read
 * after a write needs no native round trip. An earlier `startAt` than the last one queries again.
 */
export function cacheRecentEntries(
  storageInstance: StorageInstance<EntryDocument>,
  { enqueueWrite, erasures }: CollectionContext,
  queryRecent: FindRecent,
): FindRecent {
  let cachedStartAt = Infinity;
  let cachedEntries: Entry[] = [];

  storageInstance.changeStream().subscribe(({ events }) => {
    const changedIds = new Set(events.map(({ documentId }) => documentId));
    cachedEntries = cachedEntries.filter(({ id }) => !changedIds.has(id));
    for (const { documentData } of events) {
      if (documentData.record && documentData.lastAt >= cachedStartAt) {
        cachedEntries.push({ ...documentData.record });
      }
    }
  });
  erasures.subscribe(() => {
    cachedEntries = [];
  });

  // In the write queue, no write can commit between the query and the assignment of its result.
  return (startAt) =>
    enqueueWrite(async () => {
      cachedEntries =
        startAt < cachedStartAt
          ? await queryRecent(startAt)
          : cachedEntries.filter((entry) => getLastAt(entry) >= startAt).sort(compareByStart);
      cachedStartAt = startAt;
      return [...cachedEntries];
    });
}
