import type { ConfirmationAction } from './confirmation-context';
import { usePerformAction } from './use-perform-action';

/** Returns the function that builds a confirmation's Undo. A rejection of `undo` offers a retry. */
export function useUndoAction(): (undo: () => Promise<unknown>) => ConfirmationAction {
  const performAction = usePerformAction();
  return function createUndoAction(undo) {
    async function runUndo(): Promise<void> {
      await undo();
    }
    return { label: 'Undo', onPress: () => performAction(runUndo, 'Couldn’t undo') };
  };
}
