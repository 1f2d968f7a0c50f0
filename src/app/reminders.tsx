export { RemindersScreen as default } from '@/features/notifications/reminders-screen';
