import {
  areRecordsEqual,
  serializeRecord,
  type StoredRecord,
  type Tombstone,
} from '../stored-record';

/** The contents of one collection. An id occurs at most once across both arrays. */
export interface RecordSet<T extends StoredRecord> {
  records: readonly T[];
  tombstones: readonly Tombstone[];
}

/** Returns the record with the later change. A tie is broken by content, so order is irrelevant. */
export function selectLaterRecord<T extends Pick<StoredRecord, 'updatedAt'>>(
  first: T,
  second: T,
): T {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  if (areRecordsEqual(first, second)) {
    return first;
  }
  return serializeRecord(first) > serializeRecord(second) ? first : second;
}

export function indexById<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** For each id, keeps the latest change in any of `recordSets`. A deletion wins a tie. */
export function mergeRecordSets<T extends StoredRecord>(
  ...recordSets: RecordSet<T>[]
): RecordSet<T> {
  const recordsById = new Map<string, T>();
  const tombstonesById = new Map<string, Tombstone>();
  for (const { records, tombstones } of recordSets) {
    for (const record of records) {
      recordsById.set(record.id, selectLaterRecord(recordsById.get(record.id) ?? record, record));
    }
    for (const tombstone of tombstones) {
      if (tombstone.deletedAt > (tombstonesById.get(tombstone.id)?.deletedAt ?? -Infinity)) {
        tombstonesById.set(tombstone.id, tombstone);
      }
    }
  }
  for (const { id, deletedAt } of [...tombstonesById.values()]) {
    const isDeleted = deletedAt >= (recordsById.get(id)?.updatedAt ?? -Infinity);
    (isDeleted ? recordsById : tombstonesById).delete(id);
  }
  return { records: [...recordsById.values()], tombstones: [...tombstonesById.values()] };
}

/** Returns the `candidates` that `tombstones` would delete, dated just after their deletion. */
export function reviveRecords<T extends StoredRecord>(
  candidates: readonly T[],
  tombstones: readonly Tombstone[],
): T[] {
  const tombstonesById = indexById(tombstones);
  return candidates.flatMap((record) => {
    const deletedAt = tombstonesById.get(record.id)?.deletedAt ?? -Infinity;
    return deletedAt >= record.updatedAt ? [{ ...record, updatedAt: deletedAt + 1 }] : [];
  });
}

export function addRecords<T extends StoredRecord>(
  recordSet: RecordSet<T>,
  records: readonly T[],
): RecordSet<T> {
  return records.length === 0 ? recordSet : mergeRecordSets(recordSet, { records, tombstones: [] });
}

/** Returns the writes that turn `stored` into `expected`, which must include each of its ids. */
export function getRecordSetChanges<T extends StoredRecord>(
  stored: RecordSet<T>,
  expected: RecordSet<T>,
): RecordSet<T> {
  const storedRecords = indexById(stored.records);
  const storedTombstones = indexById(stored.tombstones);
  return {
    records: expected.records.filter((record) => {
      const storedRecord = storedRecords.get(record.id);
      return !storedRecord || !areRecordsEqual(storedRecord, record);
    }),
    tombstones: expected.tombstones.filter(
      ({ id, deletedAt }) => storedTombstones.get(id)?.deletedAt !== deletedAt,
    ),
  };
}
