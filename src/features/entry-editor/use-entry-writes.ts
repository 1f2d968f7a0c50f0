import { router } from 'expo-router';

import { saveEntryChanges, saveNewEntry, undoEntryEdit } from '@/commands/editing/save-entry';
import { deleteEntry, restoreEntry } from '@/commands/entries';
import { type ConfirmationAction, useConfirmation } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { useUndoAction } from '@/components/use-undo-action';
import type { EntryChanges } from '@/domain/editing/entry-changes';
import { isEntryTemplate } from '@/domain/editing/entry-template';
import type { Entry } from '@/domain/entry';
import { describeEntry, describeEntryWrite, joinTextParts } from '@/domain/format/entry-text';
import { useRunCommand } from '@/state/app-context';
import { useChildren } from '@/state/app-state-hooks';

interface EntryWrites {
  /** Stores the template or stored `entry` with `changes`, and resolves to the stored result. */
  saveEntry: (entry: Entry, changes: EntryChanges) => Promise<Entry>;
  removeEntry: (entry: Entry) => Promise<void>;
}

/** Returns the editor's writes. Each shows a confirmation with Undo once it has committed. */
export function useEntryWrites(): EntryWrites {
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showConfirmation } = useConfirmation();
  const formatter = useFormatter();
  const children = useChildren();

  function confirmSave(entry: Entry, actions: ConfirmationAction[]): void {
    const message = joinTextParts([
      describeEntryWrite(entry, 'saved', children),
      describeEntry(entry, formatter),
    ]);
    showConfirmation({ message, tone: entry.type, actions });
  }

  async function addEntry(template: Entry, changes: EntryChanges): Promise<Entry> {
    const entry = await runCommand((context) => saveNewEntry(context, template, changes));
    const { id } = entry;
    confirmSave(entry, [
      { label: 'Adjust', onPress: () => router.push({ pathname: '/edit-entry', params: { id } }) },
      createUndoAction(() => runCommand((context) => deleteEntry(context, id))),
    ]);
    return entry;
  }

  async function changeEntry({ id }: Entry, changes: EntryChanges): Promise<Entry> {
    const edit = await runCommand((context) => saveEntryChanges(context, id, changes));
    confirmSave(edit.savedEntry, [
      createUndoAction(async () => {
        const isUndone = await runCommand((context) => undoEntryEdit(context, edit));
        if (!isUndone) {
          showConfirmation({
            kind: 'information',
            message: 'Not undone – the entry has changed again since',
          });
        }
      }),
    ]);
    return edit.savedEntry;
  }

  async function removeEntry({ id }: Entry): Promise<void> {
    const deletedEntry = await runCommand((context) => deleteEntry(context, id));
    showConfirmation({
      message: describeEntryWrite(deletedEntry, 'deleted', children),
      tone: deletedEntry.type,
      actions: [
        createUndoAction(() => runCommand((context) => restoreEntry(context, deletedEntry))),
      ],
    });
  }

  return {
    saveEntry: (entry, changes) =>
      isEntryTemplate(entry) ? addEntry(entry, changes) : changeEntry(entry, changes),
    removeEntry,
  };
}
