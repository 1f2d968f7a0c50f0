import { createRxDatabase, type RxCollection, type RxDatabase } from 'rxdb/plugins/core';

import type { Child } from '@/domain/child';
import type { ContractionSession } from '@/domain/contraction-session';
import type { Entitlement } from '@/domain/entitlement';
import type { Profile } from '@/domain/profile';

import { ENTRY_SCHEMA, type EntryDocument } from './entry-document';
import { RECORD_SCHEMA, type RecordDocument } from './record-document';
import type { SqliteStorage } from './sqlite-storage/sqlite-storage';

interface Collections {
  profile: RxCollection<RecordDocument<Profile>>;
  children: RxCollection<RecordDocument<Child>>;
  contraction_sessions: RxCollection<RecordDocument<ContractionSession>>;
  entries: RxCollection<EntryDocument>;
  entitlement: RxCollection<RecordDocument<Entitlement>>;
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

let openCount = 0;

/** 32-bit FNV-1a. RxDB hashes only schemas here, and its default needs `crypto.subtle`. */
export async function hashSchema(input: string | ArrayBuffer | Blob): Promise<string> {
  if (typeof input !== 'string') {
    throw new TypeError('input must be a string, since no collection has attachments');
  }
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < input.length; index += 1) {
    hash = Math.imul(hash ^ input.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

export async function openRxDatabase(storage: SqliteStorage): Promise<RxDatabase<Collections>> {
  // RxDB requires a name that is unique in the process. The storage does not persist it.
  openCount += 1;
  const rxDatabase = await createRxDatabase<Collections>({
    name: `newborn-${openCount}`,
    storage,
    multiInstance: false,
    hashFunction: hashSchema,
  });
  try {
    await rxDatabase.addCollections({
      profile: { schema: RECORD_SCHEMA },
      children: { schema: RECORD_SCHEMA },
      contraction_sessions: { schema: RECORD_SCHEMA },
      entries: { schema: ENTRY_SCHEMA },
      entitlement: { schema: RECORD_SCHEMA },
    });
  } catch (error) {
    await rxDatabase.close();
    throw error;
  }
  return rxDatabase;
}
