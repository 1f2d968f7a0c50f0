import type { RxCollection } from 'rxdb/plugins/core';
import { Subject } from 'rxjs';

import type { StoredRecord } from '@/domain/stored-record';
import type { SqliteDriver } from '@/services/sqlite-driver';

import type { CollectionName, Database } from './database';
import { eraseTables, prepareDatabaseFile } from './database-file';
import { createEntryCollection } from './entry-collection';
import { createRecordCollection, type WriteCoordinator } from './record-collection';
import { createRecordMapper, type RecordDocument } from './record-document';
import { openRxDatabase } from './rx-database';
import { shareConnection, type SharedConnection } from './sqlite-storage/shared-connection';
import { createSqliteStorage, type SqliteStorage } from './sqlite-storage/sqlite-storage';
import { describeTable } from './sqlite-storage/table';
import { createTaskQueue } from './task-queue';

const COLLECTION_NAMES: readonly CollectionName[] = [
  'profile',
  'children',
  'sessions',
  'entries',
  'entitlement',
];

async function createDatabase(
  storage: SqliteStorage,
  withConnection: SharedConnection,
): Promise<Database> {
  const rxDatabase = await openRxDatabase(storage);
  const enqueueWrite = createTaskQueue();
  const changes = new Subject<CollectionName>();
  let pendingClose: Promise<void> | null = null;

  function createWriteCoordinator(name: CollectionName): WriteCoordinator {
    return { enqueueWrite, onCommit: () => changes.next(name) };
  }

  function createCollection<T extends StoredRecord>(
    name: CollectionName,
    { storageInstance }: RxCollection<RecordDocument<T>>,
  ) {
    const mapper = createRecordMapper<T>();
    return createRecordCollection(storageInstance, mapper, createWriteCoordinator(name));
  }

  async function eraseCollections(): Promise<void> {
    const collections: RxCollection[] = Object.values(rxDatabase.collections);
    const tables = collections.map(({ name, schema }) => describeTable(name, schema.jsonSchema));
    await withConnection((connection) => eraseTables(connection, tables));
    COLLECTION_NAMES.forEach((name) => changes.next(name));
  }

  async function closeDatabase(): Promise<void> {
    changes.complete();
    await rxDatabase.close();
    await withConnection((connection) => connection.close());
  }

  return {
    profile: createCollection('profile', rxDatabase.profile),
    children: createCollection('children', rxDatabase.children),
    sessions: createCollection('sessions', rxDatabase.contraction_sessions),
    entitlement: createCollection('entitlement', rxDatabase.entitlement),
    entries: createEntryCollection(
      rxDatabase.entries.storageInstance,
      createWriteCoordinator('entries'),
    ),
    subscribeToChanges(listener) {
      const subscription = changes.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    erase: () => enqueueWrite(eraseCollections),
    close: () => (pendingClose ??= enqueueWrite(closeDatabase)),
  };
}

/**
 * Opens the app's database, creating it on first use. Rejects, with the connection closed, when it
 * cannot be read. `wrapStorage` adds an RxDB storage plugin, such as schema validation.
 */
export async function openDatabase(
  sqliteDriver: SqliteDriver,
  wrapStorage: (storage: SqliteStorage) => SqliteStorage = (storage) => storage,
): Promise<Database> {
  const withConnection = shareConnection(await sqliteDriver.open());
  try {
    await withConnection(prepareDatabaseFile);
    return await createDatabase(wrapStorage(createSqliteStorage(withConnection)), withConnection);
  } catch (error) {
    await withConnection((connection) => connection.close());
    throw error;
  }
}
