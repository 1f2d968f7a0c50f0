export { MedicineReminderSheet as default } from '@/features/notifications/medicine-reminder-sheet';
