import type { ContractionSession } from '@/domain/contraction-session';
import { getNextUpdatedAt } from '@/domain/stored-record';

import type { CommandContext } from '../command-runner';
import { readProfile } from '../read-profile';
import { enterLaborStage } from './labor-stage';
import { readCurrentSession } from './session-records';

/**
 * Stores `discardedSession` again, for the Undo of its last contraction's deletion, and returns the
 * id of the session to which that contraction now belongs. An active session does not reopen after
 * the birth, or beside a session that was opened since.
 */
export async function restoreSession(
  context: CommandContext,
  discardedSession: ContractionSession,
): Promise<string> {
  const updatedAt = getNextUpdatedAt(discardedSession, context.clock.getNow());
  const session = { ...discardedSession, updatedAt };
  if (session.status === 'active') {
    const currentSession = await readCurrentSession(context);
    if (currentSession) {
      return currentSession.id;
    }
    const profile = await readProfile(context);
    if (profile?.stage === 'newborn') {
      session.status = 'ended';
    } else {
      await enterLaborStage(context);
    }
  }
  await context.database.sessions.write([session]);
  return session.id;
}
