import { applyEntryChanges } from '@/domain/editing/apply-changes';
import type { EntryChanges } from '@/domain/editing/entry-changes';
import { validateEntryChanges } from '@/domain/editing/validate-changes';
import { type Contraction, type Entry, filterByType } from '@/domain/entry';
import { isCompleted, validateOpenContractionStart } from '@/domain/labor/contractions';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { addEntry, getEntry, restoreEntry, updateEntry } from '../entries';
import { addMissedContraction } from '../labor/add-missed-contraction';

export interface EntryEdit {
  previousEntry: Entry;
  savedEntry: Entry;
}

export async function saveNewEntry(
  context: CommandContext,
  template: Entry,
  changes: EntryChanges,
): Promise<Entry> {
  const now = context.clock.getNow();
  assertNoIssues(validateEntryChanges(template, changes, now));
  const entry = applyEntryChanges(template, changes, now);
  return entry.type === 'contraction' && isCompleted(entry)
    ? addMissedContraction(context, entry)
    : addEntry(context, entry);
}

async function assertStartsAfterPrevious(
  { database }: CommandContext,
  { sessionId, startAt }: Contraction,
): Promise<void> {
  const contractions = filterByType(await database.entries.findBySession(sessionId), 'contraction');
  assertNoIssues(validateOpenContractionStart(startAt, contractions));
}

/**
 * Applies `changes` to the entry as it is stored now, not as it was when the form opened, so that
 * a timer that was switched or stopped in the meantime stays so.
 */
export async function saveEntryChanges(
  context: CommandContext,
  id: string,
  changes: EntryChanges,
): Promise<EntryEdit> {
  const now = context.clock.getNow();
  const previousEntry = await getEntry(context, id);
  assertNoIssues(validateEntryChanges(previousEntry, changes, now));
  const entry = applyEntryChanges(previousEntry, changes, now);
  const hasMoved = entry.startAt !== previousEntry.startAt;
  if (entry.type === 'contraction' && entry.endAt === null && hasMoved) {
    await assertStartsAfterPrevious(context, entry);
  }
  return { previousEntry, savedEntry: await updateEntry(context, id, entry) };
}

/** Reverts `edit`. Resolves to false, without writing, when the entry has changed again since. */
export async function undoEntryEdit(context: CommandContext, edit: EntryEdit): Promise<boolean> {
  const storedEntry = await context.database.entries.findById(edit.savedEntry.id);
  if (storedEntry?.updatedAt !== edit.savedEntry.updatedAt) {
    return false;
  }
  await restoreEntry(context, edit.previousEntry);
  return true;
}
