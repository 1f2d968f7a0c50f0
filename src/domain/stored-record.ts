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
