import { router } from 'expo-router';

import { deleteEntry, type RestorableEntry, restoreEntry } from '@/commands/entries';
import { endContraction, startContraction } from '@/commands/labor/time-contraction';
import type { Confirmation, ConfirmationAction } from '@/components/confirmation-context';
import { useUndoAction } from '@/components/use-undo-action';
import type { Contraction } from '@/domain/entry';
import { formatStopwatch } from '@/domain/format/duration-text';
import { getDurationMs } from '@/domain/labor/contractions';
import { useRunCommand } from '@/state/app-context';

export function openContractionEditor(id: string): void {
  router.push({ pathname: '/edit-entry', params: { id } });
}

interface ContractionActions {
  /** `onAdjust` runs for the confirmation's Adjust, while the contraction is open. */
  recordStart: (tappedAt: number, onAdjust: () => void) => Promise<Confirmation>;
  recordEnd: (openContraction: Contraction, endAt: number) => Promise<Confirmation>;
  removeContraction: (contraction: Contraction) => Promise<Confirmation>;
}

/** Each action runs its command and resolves to the confirmation to show. */
export function useContractionActions(): ContractionActions {
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();

  function createRestoreAction(entry: RestorableEntry): ConfirmationAction {
    return createUndoAction(() => runCommand((context) => restoreEntry(context, entry)));
  }

  return {
    async recordStart(tappedAt, onAdjust) {
      const { id } = await runCommand((context) => startContraction(context, tappedAt));
      const undoAction = createUndoAction(() => runCommand((context) => deleteEntry(context, id)));
      return {
        message: 'Contraction started',
        tone: 'contraction',
        actions: [{ label: 'Adjust', onPress: onAdjust }, undoAction],
      };
    },
    async recordEnd(openContraction, endAt) {
      const { id } = openContraction;
      const contraction = await runCommand((context) => endContraction(context, id, endAt));
      if (!contraction) {
        return { message: 'Too short to count', kind: 'information', tone: 'contraction' };
      }
      return {
        message: `Saved · ${formatStopwatch(getDurationMs(contraction))} long`,
        tone: 'contraction',
        actions: [
          { label: 'Adjust', onPress: () => openContractionEditor(id) },
          createRestoreAction(openContraction),
        ],
      };
    },
    async removeContraction({ id }) {
      const deletedEntry = await runCommand((context) => deleteEntry(context, id));
      return {
        message: 'Contraction deleted',
        tone: 'contraction',
        actions: [createRestoreAction(deletedEntry)],
      };
    },
  };
}
