import type { Child } from '../child';
import { type Entry, isOpenTimer } from '../entry';
import { getCanonicalIds } from './child-identity';
import type { Snapshot } from './history';
import { type MergeChoices, mergeSnapshots } from './merge-snapshots';
import { getRecordSetChanges, indexById } from './record-set';

export interface RecordList {
  children: Child[];
  /** Newest first. */
  entries: Entry[];
}

/** What opening a backup would do to this phone. */
export interface MergePreview {
  addedChildren: Child[];
  addedEntries: Entry[];
  changedEntryCount: number;
  /** Timers that are running on this phone and would be ended. */
  endedTimerCount: number;
  /** On this phone now, and deleted later in the backup. */
  deleted: RecordList;
  /** In the backup, and deleted later on this phone. */
  revivable: RecordList;
}

function sortNewestFirst(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => second.startAt - first.startAt);
}

export function previewMerge(
  local: Snapshot,
  incoming: Snapshot,
  choices: MergeChoices,
): MergePreview {
  const merged = mergeSnapshots(local, incoming, choices);
  const allChildren = [...local.children.records, ...incoming.children.records];
  const canonicalIds = getCanonicalIds(allChildren, choices.childMatches);
  const localEntries = indexById(local.entries.records);
  const mergedEntries = indexById(merged.entries.records);
  const localTombstones = indexById(local.entries.tombstones);
  const writtenEntries = getRecordSetChanges(local.entries, merged.entries).records;

  function isAmong({ id }: Child, children: readonly Child[]): boolean {
    return children.some((child) => canonicalIds.get(child.id) === canonicalIds.get(id));
  }

  function isRevivableChild(child: Child): boolean {
    const tombstone = local.children.tombstones.find(({ id }) => id === child.id);
    return (
      (tombstone?.deletedAt ?? -Infinity) >= child.updatedAt &&
      !isAmong(child, local.children.records)
    );
  }

  function isEndedTimer(entry: Entry): boolean {
    const localEntry = localEntries.get(entry.id);
    return localEntry !== undefined && isOpenTimer(localEntry) && !isOpenTimer(entry);
  }

  return {
    addedChildren: merged.children.records.filter(
      (child) => !isAmong(child, local.children.records),
    ),
    addedEntries: writtenEntries.filter(({ id }) => !localEntries.has(id)),
    changedEntryCount: writtenEntries.filter(
      (entry) =>
        entry.updatedAt > (localEntries.get(entry.id)?.updatedAt ?? Infinity) &&
        !isEndedTimer(entry),
    ).length,
    endedTimerCount: writtenEntries.filter(isEndedTimer).length,
    deleted: {
      children: local.children.records.filter((child) => !isAmong(child, merged.children.records)),
      entries: sortNewestFirst(local.entries.records.filter(({ id }) => !mergedEntries.has(id))),
    },
    revivable: {
      children: incoming.children.records.filter(isRevivableChild),
      entries: sortNewestFirst(
        incoming.entries.records.filter(
          ({ id, updatedAt }) => (localTombstones.get(id)?.deletedAt ?? -Infinity) >= updatedAt,
        ),
      ),
    },
  };
}
