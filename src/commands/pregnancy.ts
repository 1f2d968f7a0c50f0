import { getLocalDate, type IsoDate } from '@/domain/calendar';
import { getCurrentDueDate, validateDueDate } from '@/domain/pregnancy';
import { PROFILE_ID } from '@/domain/profile';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from './command-runner';
import { updateProfile } from './update-profile';

/**
 * Changes the due date of the pregnancy in progress. Without one, it starts a pregnancy and selects
 * it on Home; existing children are kept.
 */
export async function setDueDate(context: CommandContext, dueDate: IsoDate): Promise<void> {
  const { database, clock, localization } = context;
  const today = getLocalDate(clock.getNow(), localization.getSettings().timeZone);
  const profile = await database.profile.findById(PROFILE_ID);
  const currentDueDate = getCurrentDueDate(profile);
  assertNoIssues(validateDueDate(dueDate, today, currentDueDate));
  if (currentDueDate !== null) {
    await updateProfile(context, { dueDate });
    return;
  }
  const stage = profile?.stage === 'labor' ? 'labor' : 'pregnancy';
  await updateProfile(context, { dueDate, stage, selectedChildId: null });
}
