import type { Database } from '@/database/database';
import type { Entry } from '@/domain/entry';
import { type ProgressListener, runBatches } from '@/file-formats/run-batches';

import { removeChild } from '../children';
import type { CommandContext, CommandRunner } from '../command-runner';
import { visitEntryPages } from '../visit-entry-pages';
import { getUndoMarkerId, isImportedChildId } from './import-ids';
import { reconcileSessions } from './reconcile-sessions';

/**
 * Each tombstone is just later than the version that it deletes. In a backup merge it then does
 * not delete a later version of that id, such as the partner's own import or the original entry.
 */
async function deleteEntries(context: CommandContext, entries: readonly Entry[]): Promise<void> {
  const tombstones = entries.map(({ id, updatedAt }) => ({ id, deletedAt: updatedAt + 1 }));
  const deletionTimes = [...new Set(tombstones.map(({ deletedAt }) => deletedAt))];
  const markers = deletionTimes.map((deletedAt) => ({ id: getUndoMarkerId(deletedAt), deletedAt }));
  await context.database.entries.write([], [...tombstones, ...markers]);
  await reconcileSessions(context, entries);
}

async function removeEmptyImportedChildren(
  context: CommandContext,
  entries: readonly Entry[],
): Promise<void> {
  const { database } = context;
  const childIds = new Set(entries.map(({ childId }) => childId));
  const children = await database.children.findAll();
  for (const { id } of children.filter(({ id }) => childIds.has(id) && isImportedChildId(id))) {
    const remainingEntries = await database.entries.find({
      childIds: [id],
      order: 'oldest-first',
      limit: 1,
    });
    if (remainingEntries.length === 0) {
      await removeChild(context, id);
    }
  }
}

/**
 * Deletes the entries that have `importId`, edited or not, and then each of their children that an
 * import created and that has no other entries. An interrupted undo can be run again.
 */
export async function undoImport(
  { database, runCommand }: { database: Database; runCommand: CommandRunner },
  importId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const entries: Entry[] = [];
  await visitEntryPages(database, {}, (page) => {
    entries.push(...page.filter((entry) => entry.importId === importId));
  });
  await runBatches(
    entries,
    (batch) => runCommand((context) => deleteEntries(context, batch)),
    onProgress,
  );
  await runCommand((context) => removeEmptyImportedChildren(context, entries));
}
