import type { LaborPattern } from '@/domain/contraction-session';

import type { CommandContext } from '../command-runner';
import { updateProfile } from '../update-profile';
import { updateSession } from './reconcile-session';
import { readCurrentSession } from './session-records';

/** Sets the pattern of the profile and of the current session. Ended sessions keep theirs. */
export async function changeLaborPattern(
  context: CommandContext,
  pattern: LaborPattern,
): Promise<void> {
  const session = await readCurrentSession(context);
  if (session) {
    await updateSession(context, session, { pattern });
  }
  await updateProfile(context, { pattern });
}
