import { assertNoIssues, validateNotInFuture } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { writeInCurrentSession } from './open-session';
import { updateSession } from './reconcile-session';
import { readCurrentSession } from './session-records';

/** Stores or corrects the time. Waters can break before any contraction, so it may open a session. */
export async function recordWatersBroke(
  context: CommandContext,
  watersBrokeAt: number,
): Promise<void> {
  assertNoIssues(validateNotInFuture('watersBrokeAt', watersBrokeAt, context.clock.getNow()));
  await writeInCurrentSession(context, (session) =>
    updateSession(context, session, { watersBrokeAt }),
  );
}

export async function clearWatersBroke(context: CommandContext): Promise<void> {
  const session = await readCurrentSession(context);
  if (session) {
    await updateSession(context, session, { watersBrokeAt: null });
  }
}
