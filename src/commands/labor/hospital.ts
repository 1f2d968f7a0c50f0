import type { CommandContext } from '../command-runner';
import { writeInCurrentSession } from './open-session';
import { updateSession } from './reconcile-session';
import { readCurrentSession } from './session-records';

/** Stops the timing and ends the open contraction. It works before any contraction is timed. */
export async function arriveAtHospital(context: CommandContext): Promise<void> {
  await writeInCurrentSession(context, (session) => {
    const endedAt = session.endedAt ?? context.clock.getNow();
    return updateSession(context, session, { status: 'hospital', endedAt });
  });
}

/** Makes a hospital session active again, for a parent who was sent home. */
export async function resumeSession(context: CommandContext): Promise<void> {
  const session = await readCurrentSession(context);
  if (session) {
    await updateSession(context, session, { status: 'active' });
  }
}
