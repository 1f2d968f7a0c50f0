import type { Database } from '@/database/database';
import type { Entry, EntryDraft } from '@/domain/entry';
import type { ImportRecord } from '@/file-formats/import/import-result';
import { type ProgressListener, runBatches } from '@/file-formats/run-batches';

import { visitEntryPages } from '../visit-entry-pages';
import type { ChildTarget } from './child-choices';
import { getLocalEventKey } from './event-keys';
import { deriveEntryId, getUndoMarkerId } from './import-ids';

/** The records that have one portable event key. Their drafts have their final `childId`. */
export interface EventGroup {
  eventKey: string;
  /** Null for the parent's entries. */
  target: ChildTarget | null;
  records: ImportRecord[];
}

export interface NewEntry {
  id: string;
  draft: EntryDraft;
  /** The time of the tombstone that this entry replaces, which its `updatedAt` must exceed. */
  deletedAt: number | null;
}

export interface EntrySelection {
  newEntries: NewEntry[];
  /** Entries that the user has deleted on this phone. They are not added again. */
  deletedCount: number;
}

interface StoredIndex {
  ids: Set<string>;
  entriesByLocalKey: Map<string, Entry[]>;
  deletionTimesById: Map<string, number>;
  /** The entries of a removed child are deleted at the same instant as the child. */
  childRemovalTimes: Set<number>;
}

function appendToMap<Item>(map: Map<string, Item[]>, key: string, item: Item): void {
  const items = map.get(key) ?? [];
  items.push(item);
  map.set(key, items);
}

async function readStoredIndex(database: Database): Promise<StoredIndex> {
  const ids = new Set<string>();
  const entriesByLocalKey = new Map<string, Entry[]>();
  await visitEntryPages(database, {}, (entries) => {
    for (const entry of entries) {
      appendToMap(entriesByLocalKey, getLocalEventKey(entry), entry);
      ids.add(entry.id);
    }
  });
  const tombstones = await database.entries.findTombstones();
  const deletionTimesById = new Map(tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const childTombstones = await database.children.findTombstones();
  const childRemovalTimes = new Set(childTombstones.map(({ deletedAt }) => deletedAt));
  return { ids, entriesByLocalKey, deletionTimesById, childRemovalTimes };
}

/** Excludes the tombstones left by an undone import, and by the removal of a child. */
function isDeletedByUser(id: string, target: ChildTarget | null, stored: StoredIndex): boolean {
  const deletedAt = stored.deletionTimesById.get(id);
  if (deletedAt === undefined) {
    return false;
  }
  const isUndone = stored.deletionTimesById.has(getUndoMarkerId(deletedAt));
  if (isUndone || stored.childRemovalTimes.has(deletedAt)) {
    return false;
  }
  return target === null || (!target.isNew && deletedAt >= target.child.createdAt);
}

/**
 * Overlapping files repeat each other's rows, whereas identical rows of one file are separate
 * events. Returns the records that have an id, and the others from the file that has the most.
 */
function selectDistinctRecords(records: readonly ImportRecord[]): ImportRecord[] {
  const recordsByFileName = new Map<string, ImportRecord[]>();
  for (const record of records.filter(({ entryId }) => entryId === null)) {
    appendToMap(recordsByFileName, record.fileName, record);
  }
  const longestList = [...recordsByFileName.values()].reduce(
    (longest, list) => (list.length >= longest.length ? list : longest),
    [],
  );
  return [...longestList, ...records.filter(({ entryId }) => entryId !== null)];
}

function hasSameValues(draft: EntryDraft, entry: Entry): boolean {
  const entryValues = new Map(Object.entries(entry));
  return Object.entries(draft).every(([field, value]) => entryValues.get(field) === value);
}

/** Returns `count` of `records`, avoiding those whose exact values one of `entries` already has. */
function selectUnmatchedRecords(
  records: readonly ImportRecord[],
  entries: readonly Entry[],
  count: number,
): ImportRecord[] {
  const remainingRecords = [...records];
  for (const entry of entries) {
    const index = remainingRecords.findIndex(({ draft }) => hasSameValues(draft, entry));
    if (index !== -1 && remainingRecords.length > count) {
      remainingRecords.splice(index, 1);
    }
  }
  return remainingRecords.slice(-count);
}

/**
 * A group needs one entry per distinct record. Each stored entry of the event, however it was
 * created or edited, and each one that the user deleted, counts toward that number.
 */
function selectFromGroup(group: EventGroup, stored: StoredIndex): EntrySelection {
  const records = selectDistinctRecords(group.records);
  const ids = records.map(({ entryId }, index) => entryId ?? deriveEntryId(group.eventKey, index));
  const absentIds = ids.filter((id) => !stored.ids.has(id));
  const freeIds = new Set(absentIds.filter((id) => !isDeletedByUser(id, group.target, stored)));
  const deletedCount = absentIds.length - freeIds.size;

  const localKeys = [...new Set(records.map(({ draft }) => getLocalEventKey(draft)))];
  const matches = localKeys.flatMap((key) => stored.entriesByLocalKey.get(key) ?? []);
  const groupIds = new Set(ids);
  const newCount = freeIds.size - matches.filter(({ id }) => !groupIds.has(id)).length;
  if (newCount <= 0) {
    return { newEntries: [], deletedCount };
  }

  const candidates = records.filter(({ entryId }) => entryId === null || freeIds.has(entryId));
  const freeDerivedIds = ids.filter(
    (id, index) => records[index]?.entryId === null && freeIds.has(id),
  );
  const newEntries = selectUnmatchedRecords(candidates, matches, newCount).flatMap(
    ({ draft, entryId }, index) => {
      const id = entryId ?? freeDerivedIds[index];
      return id === undefined
        ? []
        : [{ id, draft, deletedAt: stored.deletionTimesById.get(id) ?? null }];
    },
  );
  return { newEntries, deletedCount };
}

/** Returns the records of `groups` that the database does not have yet, with their ids. */
export async function selectNewEntries(
  database: Database,
  groups: readonly EventGroup[],
  onProgress?: ProgressListener,
): Promise<EntrySelection> {
  const stored = await readStoredIndex(database);
  const selections: EntrySelection[] = [];
  await runBatches(
    groups,
    (batch) => batch.forEach((group) => selections.push(selectFromGroup(group, stored))),
    onProgress,
  );
  return {
    newEntries: selections.flatMap(({ newEntries }) => newEntries),
    deletedCount: selections.reduce((sum, { deletedCount }) => sum + deletedCount, 0),
  };
}
