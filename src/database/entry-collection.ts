import type { FilledMangoQuery } from 'rxdb/plugins/core';

import type { TimeRange } from '@/domain/duration';
import { type Entry, ENTRY_TYPES, type EntryOfType, isTimerEntry } from '@/domain/entry';

import type { EntryCollection, EntryFilter, EntryQuery } from './database';
import {
  ENTRY_INDEXES,
  type EntryDocument,
  LONG_TIMER_THRESHOLD_MS,
  mapEntry,
  mapEntryTombstone,
  NO_ID,
  NO_SORT_KEY,
  OPEN_LAST_AT,
} from './entry-document';
import { cacheRecentEntries } from './recent-entries';
import type { RecordDocument } from './record-document';
import {
  type CollectionContext,
  createRecordCollection,
  getRecords,
  prepareLazyQuery,
  queryDocuments,
  type StorageInstance,
} from './record-collection';

type DocumentQuery = FilledMangoQuery<EntryDocument>;
type Selector = DocumentQuery['selector'];

const OLDEST_FIRST: DocumentQuery['sort'] = [{ startAt: 'asc' }, { id: 'asc' }];
const NEWEST_FIRST: DocumentQuery['sort'] = [{ startAt: 'desc' }, { id: 'desc' }];
const NOT_DELETED: Selector = { _deleted: { $eq: false } };

/** Returns the oldest-first query for `filter`, on the index that starts with its fields. */
function createFilterQuery({ types, childIds }: EntryFilter, selector: Selector): DocumentQuery {
  const query = { selector: { ...NOT_DELETED, ...selector }, sort: OLDEST_FIRST, skip: 0 };
  if (childIds) {
    query.selector.childId = { $in: childIds.map((childId) => childId ?? NO_ID) };
    query.selector.type = { $in: [...(types ?? ENTRY_TYPES)] };
    return { ...query, index: ENTRY_INDEXES.byChildAndType };
  }
  if (types) {
    query.selector.type = { $in: [...types] };
    return { ...query, index: ENTRY_INDEXES.byType };
  }
  return { ...query, index: ENTRY_INDEXES.byStart };
}

/** SQLite seeks on one bound per side, so the cursor replaces the bound that it tightens. */
function createStartSelector(query: EntryQuery): Selector {
  const { startFrom = 0, startBefore = OPEN_LAST_AT, order, after } = query;
  if (after && order === 'newest-first' && after.startAt < startBefore) {
    return {
      startAt: { $gte: startFrom, $lte: after.startAt },
      $or: [{ startAt: { $ne: after.startAt } }, { id: { $lt: after.id } }],
    };
  }
  if (after && order === 'oldest-first' && after.startAt >= startFrom) {
    return {
      startAt: { $gte: after.startAt, $lt: startBefore },
      $or: [{ startAt: { $ne: after.startAt } }, { id: { $gt: after.id } }],
    };
  }
  return { startAt: { $gte: startFrom, $lt: startBefore } };
}

export function createEntryCollection(
  storageInstance: StorageInstance<EntryDocument>,
  context: CollectionContext,
): EntryCollection {
  async function findEntries(query: DocumentQuery): Promise<Entry[]> {
    return getRecords(await queryDocuments(storageInstance, query));
  }

  function findLongTimers(filter: EntryFilter, selector: Selector): Promise<Entry[]> {
    const query = createFilterQuery(filter, { ...selector, isLongTimer: { $eq: true } });
    return findEntries({ ...query, index: ENTRY_INDEXES.byLongTimer });
  }

  /** Only a long timer can start more than the threshold before `range` and still reach it. */
  async function findOverlapping(range: TimeRange, filter: EntryFilter = {}): Promise<Entry[]> {
    const lastAt = { $gte: range.startAt };
    const scanStartAt = range.startAt - LONG_TIMER_THRESHOLD_MS;
    const [earlierTimers, laterEntries] = await Promise.all([
      findLongTimers(filter, { lastAt, startAt: { $lt: scanStartAt } }),
      findEntries(
        createFilterQuery(filter, { lastAt, startAt: { $gte: scanStartAt, $lt: range.endAt } }),
      ),
    ]);
    return earlierTimers.concat(laterEntries);
  }

  return {
    ...createRecordCollection<Entry>(
      storageInstance as StorageInstance<RecordDocument<Entry>>,
      { mapRecord: mapEntry, mapTombstone: mapEntryTombstone },
      context,
    ),
    findOverlapping,
    findRecent: cacheRecentEntries(storageInstance, context, (startAt) =>
      findOverlapping({ startAt, endAt: OPEN_LAST_AT }),
    ),
    find: (query) =>
      findEntries({
        ...createFilterQuery(query, createStartSelector(query)),
        sort: query.order === 'oldest-first' ? OLDEST_FIRST : NEWEST_FIRST,
        limit: query.limit,
      }),
    async count(filter) {
      const query = prepareLazyQuery(storageInstance, createFilterQuery(filter, {}));
      return (await storageInstance.count(query)).count;
    },
    async findOpenTimers() {
      return (await findLongTimers({}, { lastAt: { $eq: OPEN_LAST_AT } })).filter(isTimerEntry);
    },
    findBySession: (sessionId) =>
      findEntries({
        ...createFilterQuery({}, { sessionId: { $eq: sessionId } }),
        index: ENTRY_INDEXES.bySession,
      }),
    async findLastCompleted(type, childId) {
      const [entry] = await findEntries({
        selector: {
          ...NOT_DELETED,
          childId: { $eq: childId ?? NO_ID },
          type: { $eq: type },
          completedSortKey: { $gt: NO_SORT_KEY },
        },
        index: ENTRY_INDEXES.byCompletion,
        sort: [{ completedSortKey: 'desc' }, { id: 'desc' }],
        skip: 0,
        limit: 1,
      });
      return (entry as EntryOfType<typeof type> | undefined) ?? null;
    },
  };
}
