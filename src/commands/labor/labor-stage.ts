import type { Profile } from '@/domain/profile';

import type { CommandContext } from '../command-runner';
import { readProfile } from '../read-profile';
import { updateProfile } from '../update-profile';

/** Also deselects an older child, so that Home shows the pregnancy and its live session. */
export function enterLaborStage(context: CommandContext): Promise<Profile> {
  return updateProfile(context, { stage: 'labor', selectedChildId: null });
}

/** Returns the stage from labor to pregnancy. Any other stage is left as it is. */
export async function leaveLaborStage(context: CommandContext): Promise<void> {
  const profile = await readProfile(context);
  if (profile?.stage === 'labor') {
    await updateProfile(context, { stage: 'pregnancy' });
  }
}
