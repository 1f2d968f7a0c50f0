import type { CommandContext } from '../command-runner';
import { leaveLaborStage } from './labor-stage';
import { updateSession } from './reconcile-session';
import { readCurrentSession } from './session-records';

/** Ends the current session, if any, and its open contraction. The stage does not change. */
export async function endCurrentSession(context: CommandContext): Promise<void> {
  const session = await readCurrentSession(context);
  if (session) {
    const endedAt = session.endedAt ?? context.clock.getNow();
    await updateSession(context, session, { status: 'ended', endedAt });
  }
}

export async function endSessionAndLeaveLabor(context: CommandContext): Promise<void> {
  await endCurrentSession(context);
  await leaveLaborStage(context);
}
