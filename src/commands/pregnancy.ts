import type { IsoDate } from '@/domain/calendar';
import { getCurrentDueDate, validateDueDate } from '@/domain/pregnancy';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from './command-runner';
import { getToday } from './get-today';
import { readProfile } from './read-profile';
import { updateProfile } from './update-profile';

/**
 * Changes the due date of the pregnancy in progress. Without one, it starts a pregnancy and selects
 * it on Home; existing children are kept.
 */
export async function setDueDate(context: CommandContext, dueDate: IsoDate): Promise<void> {
  const profile = await readProfile(context);
  const currentDueDate = getCurrentDueDate(profile);
  assertNoIssues(validateDueDate(dueDate, getToday(context), currentDueDate));
  if (currentDueDate !== null) {
    await updateProfile(context, { dueDate });
    return;
  }
  const stage = profile?.stage === 'labor' ? 'labor' : 'pregnancy';
  await updateProfile(context, { dueDate, stage, selectedChildId: null });
}
