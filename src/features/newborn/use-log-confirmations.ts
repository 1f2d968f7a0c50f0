import { deleteEntry, restoreEntry } from '@/commands/entries';
import type { EndedTimer } from '@/commands/newborn/open-timers';
import type { Confirmation, ConfirmationAction } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { useUndoAction } from '@/components/use-undo-action';
import type { BottleFeed, Diaper, Entry, PumpSession } from '@/domain/entry';
import { describeEntry, describeEntryWrite, joinTextParts } from '@/domain/format/entry-text';
import { describeVolume } from '@/domain/newborn/home-text';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';
import { useRunCommand } from '@/state/app-context';
import { useChildren } from '@/state/app-state-hooks';

import { openEditEntrySheet } from './routes';

interface LogConfirmations {
  describeLog: (entry: BottleFeed | PumpSession | Diaper) => Confirmation;
  describeStart: (timer: ChildTimer, onAdjust: () => void) => Confirmation;
  describeEnd: (endedTimer: EndedTimer<ChildTimer>) => Confirmation;
  describeDiscard: (deletedEntry: Entry) => Confirmation;
}

/** Returns the functions that build the confirmation, with Adjust and Undo, of a committed write. */
export function useLogConfirmations(): LogConfirmations {
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const formatter = useFormatter();
  const children = useChildren();

  function createDeleteAction({ id }: Entry): ConfirmationAction {
    return createUndoAction(() => runCommand((context) => deleteEntry(context, id)));
  }

  function createRestoreAction(entry: Entry): ConfirmationAction {
    return createUndoAction(() => runCommand((context) => restoreEntry(context, entry)));
  }

  return {
    describeLog: (entry) => ({
      message: joinTextParts([
        describeEntryWrite(entry, 'saved', children),
        entry.type === 'diaper'
          ? describeEntry(entry, formatter)
          : describeVolume(entry, formatter),
      ]),
      tone: entry.type,
      actions: [
        { label: 'Adjust', onPress: () => openEditEntrySheet(entry) },
        createDeleteAction(entry),
      ],
    }),
    describeStart: (timer, onAdjust) => ({
      message: describeEntryWrite(timer, 'started', children),
      tone: timer.type,
      actions: [{ label: 'Adjust', onPress: onAdjust }, createDeleteAction(timer)],
    }),
    describeEnd: ({ timer, previousTimer }) => ({
      message: joinTextParts([
        describeEntryWrite(timer, 'saved', children),
        describeEntry(timer, formatter),
      ]),
      tone: timer.type,
      actions: [
        { label: 'Adjust', onPress: () => openEditEntrySheet(timer) },
        createRestoreAction(previousTimer),
      ],
    }),
    describeDiscard: (deletedEntry) => ({
      message: describeEntryWrite(deletedEntry, 'discarded', children),
      tone: deletedEntry.type,
      actions: [createRestoreAction(deletedEntry)],
    }),
  };
}
