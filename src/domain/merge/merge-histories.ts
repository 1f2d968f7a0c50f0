import { filterByType } from '../entry';
import type { StoredRecord } from '../stored-record';
import { applyCanonicalIds, type CanonicalIds, unifyChildren } from './child-identity';
import type { History } from './history';
import { addRecords, mergeRecordSets, type RecordSet, reviveRecords } from './record-set';
import { endConflictingSessions, endConflictingTimers, recomputeSessions } from './timer-conflicts';

/** Merges `recordSets`, but keeps a deleted record that a surviving entry refers to. */
function mergeReferencedRecords<T extends StoredRecord>(
  recordSets: RecordSet<T>[],
  referencedIds: ReadonlySet<string | null>,
): RecordSet<T> {
  const merged = mergeRecordSets(...recordSets);
  const latest = mergeRecordSets(...recordSets.map(({ records }) => ({ records, tombstones: [] })));
  const referencedRecords = latest.records.filter(({ id }) => referencedIds.has(id));
  return addRecords(merged, reviveRecords(referencedRecords, merged.tombstones));
}

function resolveTimerConflicts({ children, sessions, entries }: History): History {
  const endedSessions = addRecords(
    sessions,
    endConflictingSessions(sessions.records, entries.records, children.records),
  );
  const endedEntries = addRecords(
    entries,
    endConflictingTimers(entries.records, endedSessions.records),
  );
  return {
    children,
    sessions: addRecords(
      endedSessions,
      recomputeSessions(endedSessions.records, endedEntries.records),
    ),
    entries: endedEntries,
  };
}

/** Returns the union of two histories. The result is the same with the arguments swapped. */
export function mergeHistories(
  first: History,
  second: History,
  canonicalIds: CanonicalIds,
): History {
  const entries = mergeRecordSets(
    applyCanonicalIds(first.entries, canonicalIds),
    applyCanonicalIds(second.entries, canonicalIds),
  );
  const childIds = new Set(entries.records.map(({ childId }) => childId));
  const sessionIds = new Set(
    filterByType(entries.records, 'contraction').map(({ sessionId }) => sessionId),
  );
  const childSets = [
    unifyChildren([...first.children.records, ...second.children.records], canonicalIds),
    { records: [], tombstones: [...first.children.tombstones, ...second.children.tombstones] },
  ];
  return resolveTimerConflicts({
    children: mergeReferencedRecords(childSets, childIds),
    sessions: mergeReferencedRecords([first.sessions, second.sessions], sessionIds),
    entries,
  });
}
