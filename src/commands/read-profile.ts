import { type Profile, PROFILE_ID } from '@/domain/profile';

import type { CommandContext } from './command-runner';

export function readProfile({ database }: CommandContext): Promise<Profile | null> {
  return database.profile.findById(PROFILE_ID);
}
