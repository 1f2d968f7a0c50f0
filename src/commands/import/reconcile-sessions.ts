import { type Entry, filterByType } from '@/domain/entry';

import type { CommandContext } from '../command-runner';
import { reconcileSession } from '../labor/reconcile-session';

/** Reconciles the session of each contraction in `entries`, which were just written or deleted. */
export async function reconcileSessions(
  context: CommandContext,
  entries: readonly Entry[],
): Promise<void> {
  const sessionIds = new Set(
    filterByType(entries, 'contraction').map(({ sessionId }) => sessionId),
  );
  for (const sessionId of sessionIds) {
    await reconcileSession(context, sessionId);
  }
}
