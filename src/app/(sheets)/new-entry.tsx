export { NewEntrySheet as default } from '@/features/entry-editor/new-entry-sheet';
