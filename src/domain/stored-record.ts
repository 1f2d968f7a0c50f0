/** Fields that every persisted record has. Instants are integer epoch milliseconds. */
export interface StoredRecord {
  id: string;
  updatedAt: number;
}

/** All that is retained of a deleted record. */
export interface Tombstone {
  id: string;
  deletedAt: number;
}

/**
 * Returns the timestamp for a change to `record`. It always exceeds `record.updatedAt`, so that
 * the change still wins a backup merge after the clock has moved backward.
 */
export function getNextUpdatedAt(record: StoredRecord, now: number): number {
  return Math.max(now, record.updatedAt + 1);
}

export function createTombstone(record: StoredRecord, now: number): Tombstone {
  return { id: record.id, deletedAt: getNextUpdatedAt(record, now) };
}

/** Returns a serialization that does not depend on the order in which fields were assigned. */
export function serializeRecord(record: object): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

export function areRecordsEqual<T extends object>(first: T, second: T): boolean {
  const fields = Object.keys(first) as (keyof T)[];
  const isShallowEqual =
    fields.length === Object.keys(second).length &&
    fields.every((field) => first[field] === second[field]);
  return isShallowEqual || serializeRecord(first) === serializeRecord(second);
}
