import type { Database } from '@/database/database';
import { type Entry, isOpenTimer } from '@/domain/entry';
import type { Snapshot } from '@/domain/merge/history';
import { type MergeChoices, mergeSnapshots } from '@/domain/merge/merge-snapshots';
import { getRecordSetChanges, type RecordSet } from '@/domain/merge/record-set';
import { type ProgressListener, runBatches, WRITE_BATCH_SIZE } from '@/file-formats/run-batches';

import type { CommandContext } from '../command-runner';
import { readSnapshot } from './read-snapshot';

/** Open timers are written last and together, so that no interruption leaves two of one kind. */
async function writeEntries(
  database: Database,
  changes: RecordSet<Entry>,
  onProgress?: ProgressListener,
): Promise<void> {
  const completedEntries = changes.records.filter((entry) => !isOpenTimer(entry));
  await runBatches(
    completedEntries,
    (batch) => database.entries.write(batch),
    onProgress,
    WRITE_BATCH_SIZE,
  );
  await runBatches(changes.tombstones, (batch) => database.entries.write([], batch));
  await database.entries.write(changes.records.filter(isOpenTimer));
}

/**
 * Merges `backup` into the database. Children and sessions are stored before the entries that refer
 * to them and deleted after, so an interruption leaves a valid state that a second run completes.
 */
export async function restoreBackup(
  context: CommandContext,
  backup: Snapshot,
  choices: MergeChoices,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database } = context;
  const local = await readSnapshot(context);
  const merged = mergeSnapshots(local, backup, choices);
  const childChanges = getRecordSetChanges(local.children, merged.children);
  const sessionChanges = getRecordSetChanges(local.sessions, merged.sessions);

  await database.children.write(childChanges.records);
  await database.sessions.write(sessionChanges.records);
  await writeEntries(database, getRecordSetChanges(local.entries, merged.entries), onProgress);
  await database.sessions.write([], sessionChanges.tombstones);
  await database.profile.write(merged.profile ? [merged.profile] : []);
  await database.children.write([], childChanges.tombstones);
}
