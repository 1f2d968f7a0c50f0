import { merge } from 'rxjs';

import type { StoredRecord } from '@/domain/stored-record';

import type { RecordCollection } from './database';
import {
  type CollectionContext,
  createRecordCollection,
  type StorageInstance,
} from './record-collection';
import { createRecordMapper, type RecordDocument } from './record-document';

/** Returns a collection of a few records, whose `findAll` queries only after a change. */
export function createSmallCollection<T extends StoredRecord>(
  storageInstance: StorageInstance<RecordDocument<T>>,
  context: CollectionContext,
): RecordCollection<T> {
  const collection = createRecordCollection(storageInstance, createRecordMapper<T>(), context);
  let cachedRecords: T[] | null = null;

  merge(storageInstance.changeStream(), context.erasures).subscribe(() => {
    cachedRecords = null;
  });

  return {
    ...collection,
    // In the write queue, no write can commit between the query and the assignment of its result.
    findAll: () =>
      context.enqueueWrite(async () => {
        cachedRecords ??= await collection.findAll();
        return [...cachedRecords];
      }),
  };
}
