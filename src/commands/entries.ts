import type { ContractionSession } from '@/domain/contraction-session';
import { type Entry, type EntryDraft, isOpenTimer } from '@/domain/entry';
import { validateEntry, validateEntryValues } from '@/domain/entry-validation';
import { createTombstone, getNextUpdatedAt, type StoredRecord } from '@/domain/stored-record';
import { assertNoIssues, ValidationError } from '@/domain/validation';

import { getChild } from './children';
import type { CommandContext } from './command-runner';
import { reconcileSession } from './labor/reconcile-session';
import { restoreSession } from './labor/restore-session';

/** What `restoreEntry` needs: the entry, and the session that its deletion left empty, if any. */
export type RestorableEntry = Entry & { discardedSession?: ContractionSession };

async function assertNoOtherOpenTimer({ database }: CommandContext, entry: Entry): Promise<void> {
  if (!isOpenTimer(entry)) {
    return;
  }
  const openTimers = await database.entries.findOpenTimers();
  const conflictingTimer = openTimers.find(
    ({ id, type, childId }) => id !== entry.id && type === entry.type && childId === entry.childId,
  );
  if (conflictingTimer) {
    const message = `childId ${entry.childId} already has the open ${entry.type} ${conflictingTimer.id}`;
    throw new ValidationError([{ field: 'childId', code: 'conflict', message }]);
  }
}

/** An Undo or an open form can outlive its child, and nothing would show an entry without one. */
async function assertChildExists(context: CommandContext, { childId }: Entry): Promise<void> {
  if (childId !== null) {
    await getChild(context, childId);
  }
}

async function writeEntry(context: CommandContext, entry: Entry): Promise<void> {
  await assertChildExists(context, entry);
  await assertNoOtherOpenTimer(context, entry);
  await context.database.entries.write([entry]);
  if (entry.type === 'contraction') {
    await reconcileSession(context, entry.sessionId);
  }
}

export async function getEntry({ database }: CommandContext, id: string): Promise<Entry> {
  const entry = await database.entries.findById(id);
  if (!entry) {
    throw new Error(`no entry has id ${id}`);
  }
  return entry;
}

export async function addEntry<Draft extends EntryDraft>(
  context: CommandContext,
  draft: Draft,
): Promise<Draft & StoredRecord> {
  const now = context.clock.getNow();
  assertNoIssues(validateEntry(draft, now));
  const entry = { ...draft, id: context.createId(), updatedAt: now };
  await writeEntry(context, entry);
  return entry;
}

/** Replaces the values of the entry that has `id` with `draft`. */
export async function updateEntry<Draft extends EntryDraft>(
  context: CommandContext,
  id: string,
  draft: Draft,
): Promise<Draft & StoredRecord> {
  const now = context.clock.getNow();
  const storedEntry = await getEntry(context, id);
  assertNoIssues(validateEntry(draft, now, storedEntry));
  const entry = { ...storedEntry, ...draft, id, updatedAt: getNextUpdatedAt(storedEntry, now) };
  await writeEntry(context, entry);
  return entry;
}

/** Deletes the entry that has `id` and returns the value to pass to `restoreEntry` for Undo. */
export async function deleteEntry(context: CommandContext, id: string): Promise<RestorableEntry> {
  const entry = await getEntry(context, id);
  const tombstone = createTombstone(entry, context.clock.getNow());
  await context.database.entries.write([], [tombstone]);
  const deletedEntry = { ...entry, updatedAt: tombstone.deletedAt };
  const discardedSession =
    entry.type === 'contraction' ? await reconcileSession(context, entry.sessionId) : null;
  return discardedSession ? { ...deletedEntry, discardedSession } : deletedEntry;
}

/** Undoes a deletion or an update by storing `previousEntry` again as the newest change. */
export async function restoreEntry(
  context: CommandContext,
  { discardedSession, ...previousEntry }: RestorableEntry,
): Promise<void> {
  assertNoIssues(validateEntryValues(previousEntry));
  const storedEntry = await context.database.entries.findById(previousEntry.id);
  const updatedAt = getNextUpdatedAt(storedEntry ?? previousEntry, context.clock.getNow());
  const entry = { ...previousEntry, updatedAt };
  if (entry.type === 'contraction' && discardedSession) {
    entry.sessionId = await restoreSession(context, discardedSession);
  }
  await writeEntry(context, entry);
}
