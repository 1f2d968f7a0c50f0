import { useEffect } from 'react';

import { useConfirmation } from '@/components/confirmation-context';
import { useRuntime } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';

/** Tells the user that the screen may be out of date after the in-memory state failed to refresh. */
export function ReadErrorNotice(): null {
  const { refreshState } = useRuntime();
  const { showConfirmation } = useConfirmation();
  const readError = useAppState((state) => state.readError);

  useEffect(() => {
    if (readError === null) {
      return;
    }
    console.warn(readError);
    showConfirmation({
      kind: 'failure',
      message: 'Couldn’t load your latest entries. What you saved is safe.',
      actions: [{ label: 'Try again', onPress: refreshState }],
    });
  }, [readError, refreshState, showConfirmation]);

  return null;
}
