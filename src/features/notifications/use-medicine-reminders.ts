import type { MedicineReminder } from '@/domain/profile';
import { useChildren, useProfile } from '@/state/app-state-hooks';

/** Returns the reminders of the current children, in the order of their times. */
export function useMedicineReminders(): MedicineReminder[] {
  const children = useChildren();
  return useProfile()
    .medicineReminders.filter(({ childId }) => children.some(({ id }) => id === childId))
    .sort((first, second) => first.minuteOfDay - second.minuteOfDay);
}
