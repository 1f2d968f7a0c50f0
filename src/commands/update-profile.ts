import { createDefaultProfile, type Profile, type ProfileChanges } from '@/domain/profile';
import { getNextUpdatedAt } from '@/domain/stored-record';

import type { CommandContext } from './command-runner';
import { readProfile } from './read-profile';

/** Applies `changes` to the profile, which is created with its defaults when none is stored. */
export async function updateProfile(
  context: CommandContext,
  changes: ProfileChanges,
): Promise<Profile> {
  const { database, clock, localization } = context;
  const now = clock.getNow();
  const storedProfile = await readProfile(context);
  const profile = storedProfile
    ? { ...storedProfile, ...changes, updatedAt: getNextUpdatedAt(storedProfile, now) }
    : { ...createDefaultProfile(localization.getSettings(), now), ...changes };
  await database.profile.write([profile]);
  return profile;
}
