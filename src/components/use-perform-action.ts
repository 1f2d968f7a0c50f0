import { useCallback } from 'react';

import { type Confirmation, useConfirmation } from './confirmation-context';
import { playHaptic } from './haptics';

const DEFAULT_FAILURE_MESSAGE = 'Couldn’t save';

type Action = () => Promise<Confirmation | void>;
type PerformAction = (action: Action, failureMessage?: string) => void;

/**
 * Returns the function that runs a one-tap action. Success plays a haptic and shows the
 * confirmation that `action` returns, if any. Failure shows `failureMessage` with a retry.
 */
export function usePerformAction(): PerformAction {
  const { showConfirmation } = useConfirmation();
  return useCallback(
    function performAction(action: Action, failureMessage = DEFAULT_FAILURE_MESSAGE): void {
      action().then(
        (confirmation) => {
          playHaptic('success');
          if (confirmation) {
            showConfirmation(confirmation);
          }
        },
        (error: unknown) => {
          console.warn(error);
          playHaptic('failure');
          showConfirmation({
            kind: 'failure',
            message: failureMessage,
            actions: [
              { label: 'Try again', onPress: () => performAction(action, failureMessage) },
              { label: 'Dismiss', onPress: () => undefined },
            ],
          });
        },
      );
    },
    [showConfirmation],
  );
}
