import { useProfile } from '@/state/app-state-hooks';

import { useMedicineReminders } from './use-medicine-reminders';

export function useHasReminders(): boolean {
  const { feedReminderMinutes } = useProfile();
  return useMedicineReminders().length > 0 || feedReminderMinutes !== null;
}
