import { MINUTES_PER_HOUR } from '../duration';
import { MAXIMUM_MEDICINE_TEXT_LENGTH } from '../entry-validation';
import { isSameMedicine } from '../medicine-name';
import type { MedicineReminder } from '../profile';
import { validateLength, validateRange, type ValidationIssue } from '../validation';

export type MedicineReminderDraft = Omit<MedicineReminder, 'id'>;

/** With iOS's limit on pending notifications, this many reminders are scheduled five days ahead. */
export const MAXIMUM_MEDICINE_REMINDER_COUNT = 12;

const MINUTE_OF_DAY_RANGE = { minimum: 0, maximum: 24 * MINUTES_PER_HOUR - 1 };

export function validateMedicineReminder(
  draft: MedicineReminderDraft,
  otherReminders: readonly MedicineReminder[],
): ValidationIssue[] {
  const { childId, medicineName, minuteOfDay } = draft;
  if (medicineName.trim() === '') {
    return [{ field: 'medicineName', code: 'required', message: 'medicineName must not be blank' }];
  }
  const duplicate = otherReminders.find(
    (reminder) =>
      reminder.childId === childId &&
      reminder.minuteOfDay === minuteOfDay &&
      isSameMedicine(reminder.medicineName, medicineName),
  );
  if (duplicate) {
    const message = `reminder ${duplicate.id} already has this medicineName and minuteOfDay ${minuteOfDay}`;
    return [{ field: 'minuteOfDay', code: 'conflict', message }];
  }
  return [
    ...validateLength('medicineName', medicineName, MAXIMUM_MEDICINE_TEXT_LENGTH),
    ...validateRange('minuteOfDay', minuteOfDay, MINUTE_OF_DAY_RANGE),
    ...validateRange('reminderCount', otherReminders.length + 1, {
      minimum: 1,
      maximum: MAXIMUM_MEDICINE_REMINDER_COUNT,
    }),
  ];
}
