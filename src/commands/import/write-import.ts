import type { Child } from '@/domain/child';
import { MS_PER_DAY } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import { type ProgressListener, runBatches, WRITE_BATCH_SIZE } from '@/file-formats/run-batches';

import type { CommandContext, CommandRunner } from '../command-runner';
import { readProfile } from '../read-profile';
import { updateProfile } from '../update-profile';
import type { ImportPlan } from './plan-import';
import { reconcileSessions } from './reconcile-sessions';
import type { NewEntry } from './select-new-entries';

/**
 * Two phones that import one file store the same ids. Backdating keeps their imports in order, and
 * lets any edit or deletion win a backup merge against a copy that was imported after it.
 */
const IMPORT_BACKDATE_MS = 20 * 365 * MS_PER_DAY;

/** A record that replaces a tombstone must be the later change in a backup merge. */
function getUpdatedAt(changedAt: number, deletedAt: number | null | undefined): number {
  return Math.max(changedAt, (deletedAt ?? 0) + 1);
}

async function writeNewChildren(
  { database, clock }: CommandContext,
  children: readonly Child[],
): Promise<void> {
  const changedAt = clock.getNow() - IMPORT_BACKDATE_MS;
  const storedChildren = await database.children.findAll();
  const tombstones = await database.children.findTombstones();
  const newChildren = children
    .filter((child) => !storedChildren.some(({ id }) => id === child.id))
    .map((child) => {
      const tombstone = tombstones.find(({ id }) => id === child.id);
      return { ...child, updatedAt: getUpdatedAt(changedAt, tombstone?.deletedAt) };
    });
  await database.children.write(newChildren);
}

/** Creates the profile, and makes Home show `firstChild` unless it shows a pregnancy or a child. */
async function prepareProfile(
  context: CommandContext,
  firstChild: Child | undefined,
): Promise<void> {
  const profile = await readProfile(context);
  const hasNeutralHome = !profile || (profile.stage === 'pregnancy' && profile.dueDate === null);
  if (hasNeutralHome && firstChild) {
    await updateProfile(context, { stage: 'newborn', selectedChildId: firstChild.id });
  } else if (!profile) {
    await updateProfile(context, {});
  }
}

async function writeEntries(
  context: CommandContext,
  { importId, source }: ImportPlan,
  newEntries: readonly NewEntry[],
): Promise<void> {
  const { database, clock } = context;
  // This app's own entries keep their ids, so even an imported original must win a backup merge.
  const changedAt = source === 'newborn' ? 0 : clock.getNow() - IMPORT_BACKDATE_MS;
  const entries: Entry[] = newEntries.map(({ id, draft, deletedAt }) => ({
    ...draft,
    id,
    importId,
    updatedAt: getUpdatedAt(changedAt, deletedAt),
  }));
  // After a failure, the same plan is written again from its start.
  const storedEntries = await database.entries.findByIds(entries.map(({ id }) => id));
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  await database.entries.write(entries.filter(({ id }) => !storedIds.has(id)));
  await reconcileSessions(context, entries);
}

/**
 * Writes `plan`: children, then the profile, then entries. Each batch is a command of its own, so
 * other commands run in between, and an interruption leaves a valid state from which to run again.
 */
export async function writeImport(
  runCommand: CommandRunner,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const children = plan.children
    .filter(({ newEntryCount }) => newEntryCount > 0)
    .map(({ child }) => child);
  await runCommand(async (context) => {
    await writeNewChildren(context, children);
    await prepareProfile(context, children[0]);
  });
  // In start order, a batch changes only adjacent pages of the indexes on `startAt`.
  const newEntries = [...plan.newEntries].sort(
    (first, second) => first.draft.startAt - second.draft.startAt,
  );
  await runBatches(
    newEntries,
    (batch) => runCommand((context) => writeEntries(context, plan, batch)),
    onProgress,
    WRITE_BATCH_SIZE,
  );
}
