import type { MedicineReminder } from '@/domain/profile';
import {
  type MedicineReminderDraft,
  validateMedicineReminder,
} from '@/domain/surfaces/medicine-reminder';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from './command-runner';
import { readProfile } from './read-profile';
import { updateProfile } from './update-profile';

/** Returns the stored reminders except `excludedId` and those of removed children. */
async function readOtherReminders(
  context: CommandContext,
  excludedId: string,
): Promise<MedicineReminder[]> {
  const profile = await readProfile(context);
  const childIds = new Set((await context.database.children.findAll()).map(({ id }) => id));
  return (profile?.medicineReminders ?? []).filter(
    ({ id, childId }) => id !== excludedId && childIds.has(childId),
  );
}

/** Adds a reminder, or replaces the one that has `id`. */
export async function saveMedicineReminder(
  context: CommandContext,
  draft: MedicineReminderDraft,
  id = context.createId(),
): Promise<void> {
  const otherReminders = await readOtherReminders(context, id);
  assertNoIssues(validateMedicineReminder(draft, otherReminders));
  const reminder = { ...draft, id, medicineName: draft.medicineName.trim() };
  await updateProfile(context, { medicineReminders: [...otherReminders, reminder] });
}

export async function removeMedicineReminder(context: CommandContext, id: string): Promise<void> {
  await updateProfile(context, { medicineReminders: await readOtherReminders(context, id) });
}
