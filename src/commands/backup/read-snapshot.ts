import type { Database, RecordCollection } from '@/database/database';
import type { Entry } from '@/domain/entry';
import type { Snapshot } from '@/domain/merge/history';
import type { RecordSet } from '@/domain/merge/record-set';
import type { StoredRecord } from '@/domain/stored-record';
import type { ProgressListener } from '@/file-formats/run-batches';

import type { CommandContext } from '../command-runner';
import { readProfile } from '../read-profile';
import { visitEntryPages } from '../visit-entry-pages';

async function readRecordSet<T extends StoredRecord>(
  collection: RecordCollection<T>,
): Promise<RecordSet<T>> {
  return { records: await collection.findAll(), tombstones: await collection.findTombstones() };
}

async function readEntries(
  database: Database,
  onProgress?: ProgressListener,
): Promise<RecordSet<Entry>> {
  const entryCount = await database.entries.count({});
  const records: Entry[] = [];
  await visitEntryPages(database, {}, (entries) => {
    records.push(...entries);
    onProgress?.(records.length / entryCount);
  });
  return { records, tombstones: await database.entries.findTombstones() };
}

/** Reads everything except the entitlement. Running it as a command makes the result consistent. */
export async function readSnapshot(
  context: CommandContext,
  onProgress?: ProgressListener,
): Promise<Snapshot> {
  const { database } = context;
  return {
    profile: await readProfile(context),
    children: await readRecordSet(database.children),
    sessions: await readRecordSet(database.sessions),
    entries: await readEntries(database, onProgress),
  };
}
