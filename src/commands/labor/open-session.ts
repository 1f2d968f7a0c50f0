import type { ContractionSession } from '@/domain/contraction-session';
import { createActiveSession } from '@/domain/labor/session-rules';

import type { CommandContext } from '../command-runner';
import { enterLaborStage, leaveLaborStage } from './labor-stage';
import { reconcileSession } from './reconcile-session';
import { readCurrentSession } from './session-records';

/**
 * Runs `write` with the current session, which is opened first when there is none. The stage, the
 * session and `write` commit in that order, so a crash leaves at most an empty session. If a step
 * rejects, the earlier steps are reverted.
 */
export async function writeInCurrentSession<Result>(
  context: CommandContext,
  write: (session: ContractionSession) => Promise<Result>,
): Promise<Result> {
  const currentSession = await readCurrentSession(context);
  if (currentSession) {
    return write(currentSession);
  }
  const { pattern } = await enterLaborStage(context);
  const session = createActiveSession(context.createId(), pattern, context.clock.getNow());
  try {
    await context.database.sessions.write([session]);
    return await write(session);
  } catch (error) {
    // The caller must see the original error, even if the revert fails for the same cause.
    await Promise.allSettled([revertOpening(context, session.id)]);
    throw error;
  }
}

async function revertOpening(context: CommandContext, sessionId: string): Promise<void> {
  await reconcileSession(context, sessionId);
  if (!(await readCurrentSession(context))) {
    await leaveLaborStage(context);
  }
}
