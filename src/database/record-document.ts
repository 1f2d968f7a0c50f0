import type { RxJsonSchema } from 'rxdb/plugins/core';

import type { StoredRecord, Tombstone } from '@/domain/stored-record';

/** What RxDB stores for a record. A deleted document has `deletedAt` in place of `record`. */
export interface RecordDocument<T extends StoredRecord> {
  id: string;
  record?: T;
  deletedAt?: number;
}

/** Converts the records and tombstones of one collection to the documents of its schema. */
export interface DocumentMapper<T extends StoredRecord> {
  mapRecord: (record: T) => RecordDocument<T>;
  mapTombstone: (tombstone: Tombstone) => RecordDocument<T>;
}

export const ID_SCHEMA = { type: 'string', maxLength: 200 } as const;

/** The schema of every collection that is only read whole or by id. */
export const RECORD_SCHEMA: RxJsonSchema<RecordDocument<StoredRecord>> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_SCHEMA,
    record: {
      type: 'object',
      properties: { id: ID_SCHEMA, updatedAt: { type: 'integer' } },
      required: ['id', 'updatedAt'],
    },
    deletedAt: { type: 'integer' },
  },
  required: ['id'],
};

export function createRecordMapper<T extends StoredRecord>(): DocumentMapper<T> {
  return {
    mapRecord: (record) => ({ id: record.id, record }),
    mapTombstone: ({ id, deletedAt }) => ({ id, deletedAt }),
  };
}
