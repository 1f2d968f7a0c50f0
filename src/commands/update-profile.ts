import { createDefaultProfile, type Profile, PROFILE_ID, type ProfileChanges } from '@/domain/profile';
import { getNextUpdatedAt } from '@/domain/stored-record';

import type { CommandContext } from './command-runner';

/** Applies `changes` to the profile, which is created with its defaults when none is stored. */
export async function updateProfile(
  { database, clock, localization }: CommandContext,
  changes: ProfileChanges,
): Promise<Profile> {
  const now = clock.getNow();
  const storedProfile = await database.profile.findById(PROFILE_ID);
  const profile = storedProfile
    ? { ...storedProfile, ...changes, updatedAt: getNextUpdatedAt(storedProfile, now) }
    : { ...createDefaultProfile(localization.getSettings(), now), ...changes };
  await database.profile.write([profile]);
  return profile;
}
