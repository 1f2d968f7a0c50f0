export { DueDateSheet as default } from '@/features/pregnancy/due-date-sheet';
