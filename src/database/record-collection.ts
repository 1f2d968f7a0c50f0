import {
  type BulkWriteRow,
  ensureNotFalsy,
  type FilledMangoQuery,
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  getQueryPlan,
  type PreparedQuery,
  type RxStorageInstance,
} from 'rxdb/plugins/core';
import type { Observable } from 'rxjs';

import type { StoredRecord, Tombstone } from '@/domain/stored-record';

import type { RecordCollection } from './database';
import type { DocumentMapper, RecordDocument } from './record-document';
import type { TaskQueue } from './task-queue';

/**
 * Collections use `RxCollection.storageInstance` rather than `RxQuery` and `RxDocument`. Without
 * `FinalizationRegistry`, which Hermes lacks, RxDB's document cache never releases a document that
 * it has read, and its query cache repeats a failed read's error until the database is reopened.
 */
export type StorageInstance<Document> = RxStorageInstance<Document, unknown, unknown>;

export interface CollectionContext {
  /** Serializes writes, so that the revisions that a write has read are current when it commits. */
  enqueueWrite: TaskQueue;
  onCommit: () => void;
  /** Emits after `Database.erase`, which bypasses RxDB's change events. */
  erasures: Observable<void>;
}

export function getRecords<T extends StoredRecord>(documents: readonly RecordDocument<T>[]): T[] {
  return documents.map(({ record }) => ensureNotFalsy(record));
}

/** Like RxDB's `prepareQuery`, but the plan, which the SQLite storage never reads, is lazy. */
export function prepareLazyQuery<Document>(
  { schema }: StorageInstance<Document>,
  query: FilledMangoQuery<Document>,
): PreparedQuery<Document> {
  return {
    query,
    get queryPlan() {
      return getQueryPlan(schema, query);
    },
  };
}

export async function queryDocuments<Document>(
  storageInstance: StorageInstance<Document>,
  query: FilledMangoQuery<Document>,
): Promise<Document[]> {
  const { documents } = await storageInstance.query(prepareLazyQuery(storageInstance, query));
  return documents;
}

function addMetadata<Document extends object>(document: Document, isDeleted: boolean) {
  return Object.assign(document, {
    _deleted: isDeleted,
    _attachments: {},
    _meta: getDefaultRxDocumentMeta(),
    _rev: getDefaultRevision(),
  });
}

export function createRecordCollection<T extends StoredRecord>(
  storageInstance: StorageInstance<RecordDocument<T>>,
  { mapRecord, mapTombstone }: DocumentMapper<T>,
  { enqueueWrite, onCommit }: CollectionContext,
): RecordCollection<T> {
  async function findByIds(ids: readonly string[]): Promise<T[]> {
    return getRecords(await storageInstance.findDocumentsById([...ids], false));
  }

  function findDocuments(isDeleted: boolean): Promise<RecordDocument<T>[]> {
    const selector = { _deleted: { $eq: isDeleted } };
    return queryDocuments(storageInstance, { selector, sort: [{ id: 'asc' }], skip: 0 });
  }

  async function createWriteRows(records: readonly T[], tombstones: readonly Tombstone[]) {
    // When an id occurs twice, the later record wins, and a record wins over a tombstone.
    const rowsById = new Map<string, BulkWriteRow<RecordDocument<T>>>();
    for (const tombstone of tombstones) {
      rowsById.set(tombstone.id, { document: addMetadata(mapTombstone(tombstone), true) });
    }
    for (const record of records) {
      rowsById.set(record.id, { document: addMetadata(mapRecord(record), false) });
    }
    for (const previous of await storageInstance.findDocumentsById([...rowsById.keys()], true)) {
      ensureNotFalsy(rowsById.get(previous.id)).previous = previous;
    }
    return [...rowsById.values()];
  }

  return {
    findByIds,
    findById: async (id) => (await findByIds([id]))[0] ?? null,
    findAll: async () => getRecords(await findDocuments(false)),
    async findTombstones() {
      const documents = await findDocuments(true);
      return documents.map(({ id, deletedAt = 0 }) => ({ id, deletedAt }));
    },
    async write(records, tombstones = []) {
      if (records.length === 0 && tombstones.length === 0) {
        return;
      }
      await enqueueWrite(async () => {
        const rows = await createWriteRows(records, tombstones);
        const [error] = (await storageInstance.bulkWrite(rows, 'record-write')).error;
        if (error) {
          const message = `write of id ${error.documentId} failed with status ${error.status}`;
          throw new Error(message, { cause: error });
        }
        onCommit();
      });
    },
  };
}
