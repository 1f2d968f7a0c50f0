import type { RxCollection } from 'rxdb/plugins/core';
import { Subject } from 'rxjs';

import type { SqliteDriver } from '@/services/sqlite-driver';

import type { CollectionName, Database } from './database';
import { eraseTables, prepareDatabaseFile } from './database-file';
import { createEntryCollection } from './entry-collection';
import type { CollectionContext } from './record-collection';
import { openRxDatabase } from './rx-database';
import { createSmallCollection } from './small-collection';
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
  const { profile, children, contraction_sessions, entries, entitlement } = rxDatabase.collections;
  const enqueueWrite = createTaskQueue();
  const changes = new Subject<CollectionName>();
  const erasures = new Subject<void>();
  let pendingClose: Promise<void> | null = null;

  function createContext(name: CollectionName): CollectionContext {
    return { enqueueWrite, erasures, onCommit: () => changes.next(name) };
  }

  async function eraseCollections(): Promise<void> {
    const collections: RxCollection[] = Object.values(rxDatabase.collections);
    const tables = collections.map(({ name, schema }) => describeTable(name, schema.jsonSchema));
    await withConnection((connection) => eraseTables(connection, tables));
    erasures.next();
    COLLECTION_NAMES.forEach((name) => changes.next(name));
  }

  async function closeDatabase(): Promise<void> {
    changes.complete();
    await rxDatabase.close();
    await withConnection((connection) => connection.close());
  }

  return {
    profile: createSmallCollection(profile.storageInstance, createContext('profile')),
    children: createSmallCollection(children.storageInstance, createContext('children')),
    sessions: createSmallCollection(
      contraction_sessions.storageInstance,
      createContext('sessions'),
    ),
    entitlement: createSmallCollection(entitlement.storageInstance, createContext('entitlement')),
    entries: createEntryCollection(entries.storageInstance, createContext('entries')),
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
