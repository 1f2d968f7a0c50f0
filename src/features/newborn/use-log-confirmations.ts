import { deleteEntry, restoreEntry } from '@/commands/entries';
import type { Command } from '@/commands/command-runner';
import type { EndedTimer } from '@/commands/newborn/open-timers';
import type { Confirmation, ConfirmationAction } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { usePerformAction } from '@/components/use-perform-action';
import type { BottleFeed, Diaper, Entry, PumpSession } from '@/domain/entry';
import { describeEntry, ENTRY_TYPE_LABELS, joinTextParts } from '@/domain/format/entry-text';
import { describeVolume } from '@/domain/newborn/home-text';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';
import { useRunCommand } from '@/state/app-context';

import { openEditEntrySheet } from './routes';
import { useDistinguishingName } from './use-distinguishing-name';

interface LogConfirmations {
  describeLog: (entry: BottleFeed | PumpSession | Diaper) => Confirmation;
  describeStart: (timer: ChildTimer, onAdjust: () => void) => Confirmation;
  describeEnd: (endedTimer: EndedTimer<ChildTimer>) => Confirmation;
  describeDiscard: (deletedEntry: Entry) => Confirmation;
}

/** Returns the functions that build the confirmation, with Adjust and Undo, of a committed write. */
export function useLogConfirmations(): LogConfirmations {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const formatter = useFormatter();
  const getDistinguishingName = useDistinguishingName();

  function describeWrite(entry: Entry, verb: string): string {
    const name = getDistinguishingName(entry.childId);
    return `${ENTRY_TYPE_LABELS[entry.type]} ${verb}${name === null ? '' : ` for ${name}`}`;
  }

  function createUndoAction(command: Command<unknown>): ConfirmationAction {
    async function undo(): Promise<void> {
      await runCommand(command);
    }
    return { label: 'Undo', onPress: () => performAction(undo, 'Couldn’t undo') };
  }

  return {
    describeLog: (entry) => ({
      message: joinTextParts([
        describeWrite(entry, 'saved'),
        entry.type === 'diaper'
          ? describeEntry(entry, formatter)
          : describeVolume(entry, formatter),
      ]),
      tone: entry.type,
      actions: [
        { label: 'Adjust', onPress: () => openEditEntrySheet(entry) },
        createUndoAction((context) => deleteEntry(context, entry.id)),
      ],
    }),
    describeStart: (timer, onAdjust) => ({
      message: describeWrite(timer, 'started'),
      tone: timer.type,
      actions: [
        { label: 'Adjust', onPress: onAdjust },
        createUndoAction((context) => deleteEntry(context, timer.id)),
      ],
    }),
    describeEnd: ({ timer, previousTimer }) => ({
      message: joinTextParts([describeWrite(timer, 'saved'), describeEntry(timer, formatter)]),
      tone: timer.type,
      actions: [
        { label: 'Adjust', onPress: () => openEditEntrySheet(timer) },
        createUndoAction((context) => restoreEntry(context, previousTimer)),
      ],
    }),
    describeDiscard: (deletedEntry) => ({
      message: describeWrite(deletedEntry, 'discarded'),
      tone: deletedEntry.type,
      actions: [createUndoAction((context) => restoreEntry(context, deletedEntry))],
    }),
  };
}
